import { memo, type ReactElement, useMemo } from 'react';
import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { PressTarget, View } from '@/components/ui/base/plain';
import { colors, radius } from '@/constants/theme';
import { type Box, spanBox } from '@/models/board/layout';

import { BarContent } from './BarContent';
import { barFitOf } from './barFit';
import { useBoardTools } from '../BoardContext';
import { CardContent } from './CardContent';
import { CardEnds, withEnds } from './CardEnds';
import { type CardFace } from './cardFace';
import { joinParts } from '@/models/text';
import { fitOf, frameWidth } from './cardFit';
import { CardSurface, plainSurface, stretchesShown } from './CardSurface';
import { BAR, CARD, type Geometry } from '../metrics';
import { Pinned } from '../scroll/Pinned';

interface Drawn {
  face: CardFace;
  geometry: Geometry;
  /** Where the card begins on the board. */
  left: number;
  pending?: boolean;
  /** Left out unless work is being selected. */
  selected?: boolean;
  stretches?: boolean;
}

interface Drawing {
  style: StyleProp<ViewStyle>;
  /** Null when the card's own background is all that it needs. */
  surface: ReactElement | null;
  words: ReactElement;
  /** For a bar of the lookahead that is far longer than its words: how much of it they need. */
  needs?: number;
}

function draw({ face, geometry, left, pending, selected, stretches }: Drawn): Drawing {
  const { edges, density, isLookahead, oneLine, dayWidth } = geometry;
  const bar = spanBox(edges, face.bar, density.gap / 2);
  const barFit = isLookahead ? barFitOf(face, bar.width, geometry) : null;
  const fills = new Set(stretchesShown(face, edges).map(({ fill }) => fill));
  const isPlain = fills.size === 1 && !barFit?.beside;
  const isAfter = Boolean(barFit?.beside) && bar.left === left;
  const before = isAfter ? bar.width : barFit?.beside ? 0 : (face.stripe?.width ?? 0);
  const after = barFit?.beside && !isAfter ? bar.width : 0;
  const padding = { paddingHorizontal: face.padX, paddingVertical: oneLine ? 0 : density.padY };
  const frame = isPlain
    ? [padding, plainSurface(face), stretches && withEnds, selected && styles.selected]
    : [styles.layered, padding, { paddingLeft: face.padX + before, paddingRight: face.padX + after }];
  const needs = barFit ? barFit.wordsWidth + frameWidth(face) : Infinity;
  return {
    style: [styles.card, frame, barFit && oneLine && styles.centred, Boolean(barFit?.beside) && styles.withWordsBeside],
    surface: isPlain ? null : (
      <CardSurface {...{ face, edges, selected, stretches }} left={bar.left - left} width={bar.width} />
    ),
    words: barFit ? (
      <BarContent face={face} fit={barFit} />
    ) : (
      <CardContent {...{ face, pending, selected }} fit={fitOf(face, bar.width, geometry)} />
    ),
    needs: needs + 2 * dayWidth < bar.width ? needs : undefined,
  };
}

interface Props extends Box, Drawn {
  inHand: boolean;
  /** For a long card on a week that scrolls sideways: how much of it is out of view on the left, and how much in view. */
  slide?: number;
  inView?: number;
}

export const ActivityCard = memo(function ActivityCard(props: Props): ReactElement {
  const { face, geometry, pending, inHand, stretches, selected, left, top, width, height } = props;
  const { t, drag, pressCard } = useBoardTools();
  // Being pushed down by a neighbour does not redraw it.
  const { style, surface, words, needs } = useMemo(
    () => draw({ face, geometry, left, pending, selected, stretches }),
    [face, geometry, left, pending, selected, stretches],
  );
  const inView = props.inView ?? (geometry.sideways ? needs : undefined);
  const slide = props.slide ?? width - (inView ?? width);
  // A bar has no room among its words to say that it is selected or unsent.
  const hasCorner = geometry.isLookahead && (selected || pending);
  const barEnd = geometry.edges[face.bar.last + 1];
  // The company's colour slides along with the words, once the card's own edge is out of view.
  const stripe = props.slide && face.stripe ? [styles.slidingStripe, { borderLeftColor: face.stripe.colour }] : null;
  return (
    <PressTarget
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      testID={face.isOutline ? 'outline' : 'card'}
      aria-label={joinParts([face.spoken(), pending && t('board.card.pending')], ', ')}
      onPress={() => drag.isTap() && pressCard(face)}
      style={[
        style,
        inView === undefined && !surface && !hasCorner && styles.clipped,
        inHand && styles.inHand,
        { left, top, width, height },
      ]}
    >
      {surface}
      {inView === undefined ? (
        words
      ) : (
        <Pinned
          x={{ from: left, room: slide, inset: face.padX }}
          style={[
            !geometry.isLookahead && styles.sliding,
            stripe,
            { width: inView - frameWidth(face) + (stripe ? CARD.stripe : 0) },
          ]}
        >
          {words}
        </Pinned>
      )}
      {hasCorner && (
        <View style={[styles.corner, { left: barEnd - left - BAR.icon }]}>
          <Icon name={selected ? 'checkbox' : 'cloud-upload-outline'} size={BAR.icon} color={colors.primary} />
        </View>
      )}
      {stretches && !surface && <CardEnds />}
    </PressTarget>
  );
});

/** The card in the hand. Its words start where they can be read, although `hidden` px of it are off the screen. */
export function LiftedCard({ hidden, ...drawn }: Drawn & { hidden: number }): ReactElement {
  const { style, surface, words } = draw(drawn);
  return (
    <View style={[style, styles.lifted, hidden > 0 && { paddingLeft: drawn.face.padX + hidden }]}>
      {surface}
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', borderRadius: radius.sm },
  // Keeps its surface above the lane.
  layered: { zIndex: 0 },
  // The tint says which bar the words belong to.
  withWordsBeside: { justifyContent: 'center', backgroundColor: `${colors.page}b3` },
  centred: { justifyContent: 'center' },
  // For a browser that is set to draw text larger than it was measured.
  clipped: Platform.select({ web: { overflow: 'clip' as 'hidden' }, default: {} }),
  sliding: { flex: 1 },
  slidingStripe: { borderLeftWidth: CARD.stripe - CARD.gap, paddingLeft: CARD.gap },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.primary}, 0 0 0 1px ${colors.primary}` },
  corner: { position: 'absolute', top: -3, borderRadius: 2, backgroundColor: colors.surface },
  inHand: { opacity: 0.3 },
  lifted: { inset: 0 },
});
