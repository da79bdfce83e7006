import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { View } from '@/components/ui/plain';
import { colors } from '@/constants/theme';
import { useProjectState } from '@/hooks/useProject';
import { freeCellsOf, overlaps, type PlacedCard, type PlacedLane, spanBox } from '@/models/board/layout';

import { ActivityCard } from './ActivityCard';
import { useBoardTools } from './BoardContext';
import type { FaceOf } from './cardFace';
import { EmptyDay } from './EmptyDay';
import { LaneLabel } from './LaneLabel';
import type { Geometry } from './metrics';
import type { DrawnPart } from './scroll/useDrawnPart';
import { fitOnBoard, laneWords } from './spacing';

export interface LaneViewProps extends DrawnPart {
  placed: PlacedLane;
  geometry: Geometry;
  faceOf: FaceOf;
  dayNames: readonly string[];
  /** A card to draw even out of view: a browser ends a touch whose element has gone. */
  keepId: string | null;
  chosenColumn: number | null;
  onAdd?: (laneId: string, column?: number) => void;
}

const idOf = ({ commitment }: PlacedCard): string => commitment.activity.id;

/** `from` and `to` count from the lane's own top. */
export const LaneView = memo(function LaneView(props: LaneViewProps): ReactElement {
  const { placed, geometry, faceOf, dayNames, keepId, chosenColumn, onAdd } = props;
  const { from, to, firstDay, lastDay, hiddenDays, settled } = props;
  const { lane, top, height, cards } = placed;
  const { edges, fitted, gap } = geometry;
  const { t } = useBoardTools();
  const words = laneWords(lane, geometry, t);
  const pendingIds = useProjectState(useShallow((state) => cards.map(idOf).filter((id) => state.pendingIds.has(id))));
  const isDrawn = (card: PlacedCard): boolean =>
    (overlaps(card, from, to) && card.last >= firstDay && card.first <= lastDay) || idOf(card) === keepId;

  const drawCard = (card: PlacedCard): ReactElement => {
    const { first, last, left, width } = card;
    const face = faceOf(card.commitment);
    const slide = Math.max(edges[Math.min(hiddenDays, last)] - edges[first], 0);
    return (
      <ActivityCard
        key={face.id}
        {...{ left, width, top: card.top, height: card.height }}
        pending={pendingIds.includes(face.id)}
        inHand={face.id === keepId}
        face={face}
        fit={fitOnBoard(face, width, geometry)}
        when={first === last ? dayNames[first] : `${dayNames[first]} – ${dayNames[last]}`}
        slide={!fitted && last > first ? slide : undefined}
      />
    );
  };

  return (
    <View role="group" aria-label={words.name} testID="lane" style={[styles.lane, { top, height }]}>
      <LaneLabel {...words} id={lane.id} colour={lane.colour} {...{ top, height, geometry, onAdd }} />
      {onAdd &&
        settled &&
        freeCellsOf(placed, geometry.laneHead)
          .filter((cell) => overlaps(cell, from, to))
          .map(({ column, ...cell }) => (
            <EmptyDay
              key={`${column} ${cell.top}`}
              {...spanBox(edges, { first: column, last: column }, gap / 2)}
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
  lane: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
});
