import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { radius } from '@/constants/theme';
import { useProjectState } from '@/hooks/useProject';

import { useBoardTools } from './BoardContext';
import { CardContent, cardSurface } from './CardContent';
import { type CardFace, type CardFit, joinParts } from './cardFace';
import { CARD } from './metrics';
import { Pressable } from './plain';
import { Pinned } from './scroll/Pinned';

interface Props {
  face: CardFace;
  fit: CardFit | null;
  /** Its days in words, for a screen reader. A card in the backlog has none. */
  when?: string;
  /** For a long card on a board that scrolls sideways: its place, and how far its text may slide to stay in view. */
  left?: number;
  width?: number;
  slide?: number;
}

/** Fills the box that its parent gives it, so that being pushed along by a neighbour does not redraw it. */
export const ActivityCard = memo(function ActivityCard({ face, fit, when, ...sliding }: Props): ReactElement {
  const { t, drag, openActivity } = useBoardTools();
  const pending = useProjectState((state) => state.pendingIds.has(face.id));
  const inHand = useStore(drag.state, ({ lifted }) => !face.faded && lifted?.face.id === face.id);
  const { title, status, note, place, code, owner } = face;
  const { left = 0, width = 0, slide } = sliding;
  const textWidth = width - (slide ?? 0) - 2 * CARD.padX - (face.stripe ? CARD.stripe : 0) - (face.faded ? 2 : 0);
  const content = <CardContent face={face} fit={fit} pending={pending} />;
  return (
    <Pressable
      role="button"
      testID={when ? 'card' : 'backlog-card'}
      aria-label={joinParts([title, status, note, when, place, code, owner, pending && t('board.card.pending')], ', ')}
      onPress={() => drag.isTap() && openActivity(face.id)}
      style={({ pressed }) => [
        cardStyles.card,
        fit && cardStyles.tall,
        cardSurface(face),
        inHand ? styles.inHand : pressed && styles.pressed,
      ]}
    >
      {slide !== undefined ? (
        <Pinned x={{ from: left, room: slide, inset: CARD.padX }} style={[styles.sliding, { width: textWidth }]}>
          {content}
        </Pinned>
      ) : (
        content
      )}
    </Pressable>
  );
});

export const cardStyles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: CARD.padX, borderRadius: radius.sm, boxShadow: '0 1px 1px rgba(0, 0, 0, 0.1)' },
  tall: { paddingVertical: CARD.padY },
});

const styles = StyleSheet.create({
  sliding: { flex: 1 },
  pressed: { opacity: 0.6 },
  inHand: { opacity: 0.3 },
});
