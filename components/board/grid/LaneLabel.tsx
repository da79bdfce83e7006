import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable, PressTarget, Text, View } from '@/components/ui/base/plain';
import { colors, space } from '@/constants/theme';

import { useBoardTools } from '../BoardContext';
import { joinParts } from '@/models/text';
import { DETAIL, type Geometry, LANE, TITLE } from '../metrics';
import { Pinned } from '../scroll/Pinned';
import { labelHeight, labelPadding, type LaneWords } from './spacing';

interface Props extends LaneWords {
  id: string;
  colour: string | null;
  top: number;
  height: number;
  geometry: Geometry;
  /** What a tap on it does. */
  action: 'add' | 'select' | null;
}

/** The lane's name and PPC: beside it when there is room, else in a strip above it. Either stays in view. */
export const LaneLabel = memo(function LaneLabel(props: Props): ReactElement {
  const { id, name, figures, colour, top, height, geometry, action } = props;
  const { t, pressLane } = useBoardTools();
  const { namesBeside, edges, dayHead, laneHead, viewWidth, contentWidth } = geometry;
  const stripe = { borderLeftColor: colour ?? colors.gridLine };
  const words = (
    <>
      <Text numberOfLines={namesBeside ? undefined : 1} style={styles.name}>
        {name}
      </Text>
      {!geometry.isLookahead && (
        <Text testID="lane-ppc" numberOfLines={namesBeside ? undefined : 1} style={styles.figures}>
          {figures}
        </Text>
      )}
    </>
  );
  const verb = t(action === 'select' ? 'board.select.lane' : 'board.add.toLane', { lane: name });
  const button = {
    role: 'button',
    'aria-label': joinParts([verb, figures], ', '),
    onPress: () => pressLane(id),
  } as const;
  if (!namesBeside) {
    return (
      <Pinned
        x={{ from: 0, room: contentWidth - viewWidth, inset: 0 }}
        y={{ from: top, room: height - laneHead, inset: dayHead }}
        style={[styles.strip, stripe, { width: viewWidth, height: laneHead }]}
      >
        {action === 'select' ? (
          <PressTarget {...button} style={styles.inStrip}>
            {words}
          </PressTarget>
        ) : (
          <View style={styles.inStrip}>{words}</View>
        )}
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
  if (!action) return <View style={side}>{label}</View>;
  return (
    <Pressable {...button} style={({ pressed }) => [side, pressed && styles.pressed]}>
      {label}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  side: { flex: 1, paddingLeft: LANE.padX, borderLeftWidth: LANE.stripe },
  strip: { zIndex: 2, borderLeftWidth: LANE.stripe, backgroundColor: colors.surfaceAlt },
  inStrip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: LANE.padX },
  name: { ...TITLE, flexShrink: 1, fontWeight: '700', color: colors.text },
  figures: { ...DETAIL, color: colors.textSecondary },
  pressed: { backgroundColor: colors.badge },
});
