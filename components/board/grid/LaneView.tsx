import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { View } from '@/components/ui/base/plain';
import { colors } from '@/constants/theme';
import { useProjectState, useSetup } from '@/hooks/useProject';
import type { ColumnSpan } from '@/models/board/bars';
import { stretchesAt } from '@/models/board/drop';
import { isPicked } from '@/models/board/selection';
import { freeCellsOf, overlaps, type PlacedCard, type PlacedLane, spanBox } from '@/models/board/layout';

import { ActivityCard } from '../cards/ActivityCard';
import { useBoardTools } from '../BoardContext';
import type { FaceOf } from '../cards/cardFace';
import { EmptyDay } from './EmptyDay';
import { LaneLabel } from './LaneLabel';
import type { Geometry } from '../metrics';
import type { DrawnPart } from '../scroll/useDrawnPart';
import { laneWords } from './spacing';

export interface LaneViewProps extends DrawnPart {
  placed: PlacedLane;
  geometry: Geometry;
  faceOf: FaceOf;
  dayNames: readonly string[];
  /** A card to draw even out of view: a browser ends a touch whose element has gone. */
  heldKey: string | null;
  chosenColumn: number | null;
  /** Left out where the user may change nothing. */
  onAdd?: (laneId: string, column: number) => void;
}

const idOf = ({ bar }: PlacedCard): string => bar.activity.id;

/** `from` and `to` count from the lane's own top. */
export const LaneView = memo(function LaneView(props: LaneViewProps): ReactElement {
  const { placed, geometry, faceOf, dayNames, heldKey, chosenColumn, onAdd } = props;
  const { from, to, left, right, wholeFrom, wholeTo, settled } = props;
  const { lane, top, height, cards } = placed;
  const { edges, sideways, dayWidth, density, laneHead, isLookahead } = geometry;
  const { t, selection } = useBoardTools();
  const { project } = useSetup();
  const words = laneWords(lane, geometry, t);
  const pendingIds = useProjectState(
    useShallow((state) => (state.pendingIds.size > 0 ? cards.map(idOf).filter((id) => state.pendingIds.has(id)) : [])),
  );
  const selected = useStore(
    selection,
    useShallow(({ picks }) => picks && new Set(lane.bars.filter((bar) => isPicked(bar, picks)))),
  );
  const takesWork = Boolean(onAdd) && settled && !selected;
  const freeCells = useMemo(
    () => (takesWork ? freeCellsOf(placed, laneHead, edges) : []),
    [takesWork, placed, laneHead, edges],
  );
  const isDrawn = (card: PlacedCard): boolean =>
    (overlaps(card, from, to) && card.left + card.width > left && card.left < right) || card.bar.key === heldKey;

  /** A long card's words keep to those of its days that are wholly in view. */
  const partInView = ({ first, last }: ColumnSpan): { slide: number; inView: number } => {
    const start = Math.min(Math.max(wholeFrom, edges[first]), edges[last]);
    const end = Math.max(Math.min(wholeTo, edges[last + 1]), start + dayWidth);
    return { slide: start - edges[first], inView: end - start - density.gap };
  };

  const drawCard = ({ bar, ...box }: PlacedCard): ReactElement => (
    <ActivityCard
      key={bar.key}
      {...box}
      {...(sideways && !isLookahead && bar.last > bar.first && partInView(bar))}
      face={faceOf(bar)}
      geometry={geometry}
      pending={pendingIds.includes(bar.activity.id)}
      inHand={bar.key === heldKey}
      selected={selected?.has(bar)}
      stretches={Boolean(onAdd) && !selected && stretchesAt('finish', bar, project)}
    />
  );

  const action = selected ? 'select' : onAdd ? 'add' : null;
  return (
    <View role="group" aria-label={words.name} testID="lane" style={[styles.lane, { top, height }]}>
      <LaneLabel {...words} id={lane.id} colour={lane.colour} {...{ top, height, geometry, action }} />
      {onAdd &&
        freeCells
          .filter((cell) => overlaps(cell, from, to) && edges[cell.column + 1] > left && edges[cell.column] < right)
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
