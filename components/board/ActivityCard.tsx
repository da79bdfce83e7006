import { memo, type ReactElement, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PressTarget, View } from '@/components/ui/plain';
import { radius } from '@/constants/theme';
import type { Box } from '@/models/board/layout';

import { useBoardTools } from './BoardContext';
import { CardContent, cardSurface } from './CardContent';
import { type CardFace, type CardFit, joinParts } from './cardFace';
import { CARD } from './metrics';
import { Pinned } from './scroll/Pinned';

interface Props extends Box {
  face: CardFace;
  fit: CardFit | null;
  pending: boolean;
  inHand: boolean;
  /** Its days in words, for a screen reader. A card in the backlog has none. */
  when?: string;
  /** For a long card on a board that scrolls sideways: how far its text may slide to stay in view. */
  slide?: number;
}

export const ActivityCard = memo(function ActivityCard(props: Props): ReactElement {
  const { face, fit, pending, inHand, when, slide, left, top, width, height } = props;
  const { t, drag, openActivity } = useBoardTools();
  const { title, status, note, place, code, owner } = face;
  const textWidth = width - (slide ?? 0) - 2 * CARD.padX - (face.stripe ? CARD.stripe : 0) - (face.faded ? 2 : 0);
  // Being pushed along by a neighbour does not redraw it.
  const content = useMemo(() => <CardContent face={face} fit={fit} pending={pending} />, [face, fit, pending]);
  return (
    <PressTarget
      role="button"
      testID={when ? 'card' : 'backlog-card'}
      aria-label={joinParts([title, status, note, when, place, code, owner, pending && t('board.card.pending')], ', ')}
      onPress={() => drag.isTap() && openActivity(face.id)}
      style={[
        cardStyles.card,
        fit && cardStyles.tall,
        cardSurface(face),
        slide === undefined && styles.clipped,
        inHand && styles.inHand,
        { left, top, width, height },
      ]}
    >
      {slide !== undefined ? (
        <Pinned x={{ from: left, room: slide, inset: CARD.padX }} style={[styles.sliding, { width: textWidth }]}>
          {content}
        </Pinned>
      ) : (
        content
      )}
    </PressTarget>
  );
});

/** The card in the hand. Its text starts where it can be read, although `hidden` px of it are off the screen. */
export function LiftedCard({ face, fit, hidden = 0 }: Pick<Props, 'face' | 'fit'> & { hidden?: number }): ReactElement {
  return (
    <View
      style={[
        cardStyles.card,
        fit && cardStyles.tall,
        cardSurface(face),
        { inset: 0, paddingLeft: CARD.padX + hidden },
      ]}
    >
      <CardContent face={face} fit={fit} pending={false} />
    </View>
  );
}

const cardStyles = StyleSheet.create({
  card: {
    position: 'absolute',
    paddingHorizontal: CARD.padX,
    borderRadius: radius.sm,
    boxShadow: '0 1px 1px rgba(0, 0, 0, 0.1)',
  },
  tall: { paddingVertical: CARD.padY },
});

const styles = StyleSheet.create({
  // For a browser that is set to draw text larger than it was measured.
  clipped: Platform.select({ web: { overflow: 'clip' as 'hidden' }, default: {} }),
  sliding: { flex: 1 },
  inHand: { opacity: 0.3 },
});
