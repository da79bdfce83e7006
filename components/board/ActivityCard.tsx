import { memo, type ReactElement, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PressTarget, View } from '@/components/ui/plain';
import { colors, radius } from '@/constants/theme';
import type { Box } from '@/models/board/layout';

import { useBoardTools } from './BoardContext';
import { CardContent, cardSurface } from './CardContent';
import { CardEnds, withEnds } from './CardEnds';
import { type CardFace, joinParts } from './cardFace';
import { type CardFit, frameWidth } from './cardFit';
import { CARD } from './metrics';
import { Pinned } from './scroll/Pinned';

interface Drawn {
  face: CardFace;
  fit: CardFit | null;
  padY: number;
}

interface Props extends Box, Drawn {
  pending: boolean;
  inHand: boolean;
  stretches: boolean;
  /** Left out unless cards are being selected. */
  selected?: boolean;
  /** Its days in words, for a screen reader. */
  when: string;
  /** For a long card on a board that scrolls sideways: how much of it is out of view on the left, and how much in view. */
  slide?: number;
  inView?: number;
}

export const ActivityCard = memo(function ActivityCard(props: Props): ReactElement {
  const { face, fit, padY, pending, inHand, stretches, selected, when, slide = 0, inView } = props;
  const { left, top, width, height } = props;
  const { t, drag, pressCard } = useBoardTools();
  const { title, label, marks, place, code, crew, owner } = face;
  const notes = marks.map(({ text }) => text).filter((text) => text !== label);
  const people = crew !== null && t('board.crew', { count: crew });
  const words = [title, label, ...notes, when, place, code, people, owner, pending && t('board.card.pending')];
  // The company's colour slides along with the words, once the card's own edge is out of view.
  const stripe = slide > 0 && face.stripe ? [styles.slidingStripe, { borderLeftColor: face.stripe }] : null;
  // Being pushed along by a neighbour does not redraw it.
  const content = useMemo(() => <CardContent {...{ face, fit, pending, selected }} />, [face, fit, pending, selected]);
  return (
    <PressTarget
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      testID="card"
      aria-label={joinParts(words, ', ')}
      onPress={() => drag.isTap() && pressCard(face.id)}
      style={[
        styles.card,
        fit && { paddingVertical: padY },
        cardSurface(face),
        inView === undefined && styles.clipped,
        stretches && withEnds,
        selected && styles.selected,
        inHand && styles.inHand,
        { left, top, width, height },
      ]}
    >
      {inView === undefined ? (
        content
      ) : (
        <Pinned
          x={{ from: left, room: slide, inset: CARD.padX }}
          style={[styles.sliding, stripe, { width: inView - frameWidth(face) + (stripe ? CARD.stripe : 0) }]}
        >
          {content}
        </Pinned>
      )}
      {stretches && <CardEnds />}
    </PressTarget>
  );
});

/** The card in the hand. Its words start where they can be read, although `hidden` px of it are off the screen. */
export const LiftedCard = ({ face, fit, padY, hidden }: Drawn & { hidden: number }): ReactElement => (
  <View
    style={[
      styles.card,
      fit && { paddingVertical: padY },
      cardSurface(face),
      { inset: 0, paddingLeft: CARD.padX + hidden },
    ]}
  >
    <CardContent face={face} fit={fit} />
  </View>
);

const styles = StyleSheet.create({
  card: { position: 'absolute', paddingHorizontal: CARD.padX, borderRadius: radius.sm },
  // For a browser that is set to draw text larger than it was measured.
  clipped: Platform.select({ web: { overflow: 'clip' as 'hidden' }, default: {} }),
  sliding: { flex: 1 },
  slidingStripe: { borderLeftWidth: CARD.stripe - CARD.gap, paddingLeft: CARD.gap },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.primary}, 0 0 0 1px ${colors.primary}` },
  inHand: { opacity: 0.3 },
});
