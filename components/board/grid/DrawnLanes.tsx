import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Lane } from '@/models/board/lanes';
import { type BoardLayout, type Box, overlaps, type Point } from '@/models/board/layout';

import { useBoardTools } from '../BoardContext';
import { LaneView, type LaneViewProps } from './LaneView';
import { useDrawnPart } from '../scroll/useDrawnPart';

interface Props extends Pick<LaneViewProps, 'geometry' | 'faceOf' | 'dayNames' | 'onAdd'> {
  layout: BoardLayout;
  offset: StoreApi<Point>;
  firstView: Box | null;
  addingTo: string | null;
  addingOn: number | null;
  mayAddTo(lane: Lane): boolean;
}

/** The lanes that are near the viewport. Scrolling redraws nothing above this. */
export function DrawnLanes(props: Props): ReactElement[] {
  const { layout, offset, firstView, geometry, faceOf, dayNames, addingTo, addingOn, mayAddTo, onAdd } = props;
  const inHand = useStore(useBoardTools().drag.state, ({ lifted }) => lifted?.held ?? null);
  const { from, to, ...part } = useDrawnPart(offset, layout, geometry, firstView);
  const heldFrom = inHand?.from?.lane.id;
  return layout.lanes
    .filter((placed) => overlaps(placed, from, to) || placed.lane.id === heldFrom)
    .map((placed) => {
      const { lane, top, height } = placed;
      return (
        <LaneView
          key={lane.id}
          {...{ ...part, placed, geometry, faceOf, dayNames }}
          from={Math.max(from - top, 0)}
          to={Math.min(to - top, height)}
          heldKey={inHand?.from && lane.id === heldFrom ? inHand.from.barKey : null}
          chosenColumn={lane.id === addingTo ? addingOn : null}
          onAdd={mayAddTo(lane) ? onAdd : undefined}
        />
      );
    });
}
