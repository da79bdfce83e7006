import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable, Text, View } from '@/components/ui/plain';
import { colors, space } from '@/constants/theme';

import { useBoardTools } from './BoardContext';
import { joinParts } from './cardFace';
import { DETAIL, type Geometry, LANE, TITLE } from './metrics';
import { Pinned } from './scroll/Pinned';
import { labelHeight, labelPadding, type LaneWords } from './spacing';

interface Props extends LaneWords {
  id: string;
  colour: string | null;
  top: number;
  height: number;
  geometry: Geometry;
  /** Left out where the user may add nothing. */
  onAdd?: (laneId: string) => void;
}

/** The lane's name and PPC: beside it when the week fits, else in a strip above it. Either stays in view. */
export const LaneLabel = memo(function LaneLabel(props: Props): ReactElement {
  const { id, name, figures, colour, top, height, geometry, onAdd } = props;
  const { t } = useBoardTools();
  const { fitted, edges, dayHead, laneHead, viewWidth, contentWidth } = geometry;
  const stripe = { borderLeftColor: colour ?? colors.primary };
  const words = (
    <>
      <Text numberOfLines={fitted ? undefined : 1} style={styles.name}>
        {name}
      </Text>
      <Text testID="lane-ppc" numberOfLines={fitted ? undefined : 1} style={styles.figures}>
        {figures}
      </Text>
    </>
  );
  if (!fitted) {
    return (
      <Pinned
        x={{ from: 0, room: contentWidth - viewWidth, inset: 0 }}
        y={{ from: top, room: height - laneHead, inset: dayHead }}
        style={[styles.strip, stripe, { width: viewWidth, height: laneHead }]}
      >
        {words}
      </Pinned>
    );
  }
  const label = (
    <Pinned
      y={{ from: top, room: height - labelHeight(props, geometry), inset: dayHead }}
      style={{ paddingVertical: labelPadding(geometry) }}
    >
      {words}
    </Pinned>
  );
  const side = [styles.side, stripe, { width: edges[0] }];
  if (!onAdd) return <View style={side}>{label}</View>;
  return (
    <Pressable
      role="button"
      aria-label={joinParts([t('board.add.toLane', { lane: name }), figures], ', ')}
      onPress={() => onAdd(id)}
      style={({ pressed }) => [side, pressed && styles.pressed]}
    >
      {label}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  side: { flex: 1, paddingLeft: LANE.padX, borderLeftWidth: LANE.stripe },
  strip: {
    zIndex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: LANE.padX,
    borderLeftWidth: LANE.stripe,
    backgroundColor: colors.surfaceAlt,
  },
  name: { ...TITLE, flexShrink: 1, fontWeight: '700', color: colors.text },
  figures: { ...DETAIL, color: colors.textSecondary },
  pressed: { backgroundColor: colors.badge },
});
