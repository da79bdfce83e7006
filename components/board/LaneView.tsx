import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { View } from '@/components/ui/plain';
import { colors } from '@/constants/theme';
import { useProjectState } from '@/hooks/useProject';
import { freeCellsOf, overlaps, type PlacedCard, type PlacedLane, spanBox } from '@/models/board/layout';

import { ActivityCard } from './ActivityCard';
import { useBoardTools } from './BoardContext';
import type { FaceOf } from './cardFace';
import { fitOf } from './cardFit';
import { EmptyDay } from './EmptyDay';
import { LaneLabel } from './LaneLabel';
import type { Geometry } from './metrics';
import type { DrawnPart } from './scroll/useDrawnPart';
import { laneWords } from './spacing';

export interface LaneViewProps extends DrawnPart {
  placed: PlacedLane;
  geometry: Geometry;
  faceOf: FaceOf;
  dayNames: readonly string[];
  /** A card to draw even out of view: a browser ends a touch whose element has gone. */
  keepId: string | null;
  chosenColumn: number | null;
  /** Left out where the user may change nothing. */
  onAdd?: (laneId: string, column: number) => void;
}

const idOf = ({ commitment }: PlacedCard): string => commitment.activity.id;

/** `from` and `to` count from the lane's own top. */
export const LaneView = memo(function LaneView(props: LaneViewProps): ReactElement {
  const { placed, geometry, faceOf, dayNames, keepId, chosenColumn, onAdd } = props;
  const { from, to, firstDay, lastDay, wholeFrom, wholeTo, settled } = props;
  const { lane, top, height, cards } = placed;
  const { edges, sideways, dayWidth, density } = geometry;
  const { t, selectedIds } = useBoardTools();
  const words = laneWords(lane, t);
  const pendingIds = useProjectState(useShallow((state) => cards.map(idOf).filter((id) => state.pendingIds.has(id))));
  const selected = useStore(
    selectedIds,
    useShallow(({ ids }) => ids && new Set(cards.map(idOf).filter((id) => ids.has(id)))),
  );
  const isDrawn = (card: PlacedCard): boolean =>
    (overlaps(card, from, to) && card.last >= firstDay && card.first <= lastDay) || idOf(card) === keepId;

  /** A long card's words keep to those of its days that are wholly in view. */
  const partInView = ({ first, last }: PlacedCard): { slide: number; inView: number } => {
    const start = Math.min(Math.max(wholeFrom, edges[first]), edges[last]);
    const end = Math.max(Math.min(wholeTo, edges[last + 1]), start + dayWidth);
    return { slide: start - edges[first], inView: end - start - density.gap };
  };

  const drawCard = (card: PlacedCard): ReactElement => {
    const { first, last, left, width, commitment } = card;
    const face = faceOf(commitment);
    return (
      <ActivityCard
        key={face.id}
        {...{ face, left, width, top: card.top, height: card.height }}
        {...(sideways && last > first && partInView(card))}
        pending={pendingIds.includes(face.id)}
        inHand={face.id === keepId}
        selected={selected?.has(face.id)}
        stretches={Boolean(onAdd) && !selected && commitment.standing === 'open'}
        fit={fitOf(face, width, geometry)}
        padY={density.padY}
        when={first === last ? dayNames[first] : `${dayNames[first]} – ${dayNames[last]}`}
      />
    );
  };

  const action = selected ? 'select' : onAdd ? 'add' : null;
  return (
    <View role="group" aria-label={words.name} testID="lane" style={[styles.lane, { top, height }]}>
      <LaneLabel {...words} id={lane.id} colour={lane.colour} {...{ top, height, geometry, action }} />
      {onAdd &&
        settled &&
        !selected &&
        freeCellsOf(placed, geometry.laneHead, edges)
          .filter((cell) => overlaps(cell, from, to))
          .map(({ column, ...cell }) => (
            <EmptyDay
              key={`${column} ${cell.top}`}
              {...spanBox(edges, { first: column, last: column }, density.gap / 2)}
              top={cell.top + 2}
              height={cell.height - 4}
              laneId={lane.id}
              laneName={words.name}
              column={column}
              dayName={dayNames[column]}
              chosen={column === chosenColumn && cell.top + cell.height === height}
              onAdd={onAdd}
            />
          ))}
      {cards.filter(isDrawn).map(drawCard)}
    </View>
  );
});

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderBottomColor: colors.gridLine },
});
