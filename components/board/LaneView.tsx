import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { overlaps, type PlacedCard, type PlacedLane, spanBox } from '@/models/board/layout';

import { ActivityCard } from './ActivityCard';
import { useBoardTools } from './BoardContext';
import type { FaceOf } from './cardFace';
import { EmptyDay } from './EmptyDay';
import { LaneLabel } from './LaneLabel';
import type { Geometry } from './metrics';
import { View } from './plain';
import type { DrawnPart } from './scroll/useDrawnPart';
import { fitOnBoard, laneWords } from './spacing';

export interface LaneViewProps extends Pick<DrawnPart, 'hiddenDays' | 'settled'> {
  placed: PlacedLane;
  geometry: Geometry;
  faceOf: FaceOf;
  dayNames: readonly string[];
  /** The part of the lane to draw, from its top. */
  from: number;
  to: number;
  /** A card to draw even out of view: a browser ends a touch whose element has gone. */
  keepId: string | null;
  chosenColumn: number | null;
  onAdd?: (laneId: string, column?: number) => void;
}

export const LaneView = memo(function LaneView(props: LaneViewProps): ReactElement {
  const { placed, geometry, faceOf, dayNames, from, to, hiddenDays, settled, keepId, chosenColumn, onAdd } = props;
  const { lane, top, height, cards, freeCells } = placed;
  const { edges, fitted, gap } = geometry;
  const { t } = useBoardTools();
  const words = laneWords(lane, geometry, t);

  const drawCard = (card: PlacedCard): ReactElement => {
    const { first, last, left, width } = card;
    const face = faceOf(card.commitment);
    const slide = Math.max(edges[Math.min(hiddenDays, last)] - edges[first], 0);
    return (
      <View key={face.id} style={[styles.slot, { left, top: card.top, width, height: card.height }]}>
        <ActivityCard
          face={face}
          fit={fitOnBoard(face, width, geometry)}
          when={first === last ? dayNames[first] : `${dayNames[first]} – ${dayNames[last]}`}
          {...(!fitted && last > first && { left, width, slide })}
        />
      </View>
    );
  };

  return (
    <View role="group" aria-label={words.name} testID="lane" style={[styles.lane, { top, height }]}>
      <LaneLabel {...words} id={lane.id} colour={lane.colour} {...{ top, height, geometry, onAdd }} />
      {onAdd &&
        settled &&
        freeCells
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
      {cards.filter((card) => overlaps(card, from, to) || card.commitment.activity.id === keepId).map(drawCard)}
    </View>
  );
});

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  slot: { position: 'absolute' },
});
