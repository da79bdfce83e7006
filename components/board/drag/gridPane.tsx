import type { StoreApi } from 'zustand/vanilla';

import { dayTargetAt, edgeSpeed } from '@/models/board/drop';
import { type BoardLayout, cardAt, columnAt, laneAt, type Point } from '@/models/board/layout';
import type { Activity } from '@/models/types';

import { LiftedCard } from '../ActivityCard';
import type { FaceOf } from '../cardFace';
import type { Geometry } from '../metrics';
import { fitOnBoard } from '../spacing';
import type { Pane } from './createDrag';

interface Parts {
  layout: BoardLayout;
  geometry: Geometry;
  offset: StoreApi<Point>;
  scrollTo(offset: Point): void;
  faceOf: FaceOf;
  mayMove(activity: Activity): boolean;
}

/** The lanes as a pane of the drag. */
export function gridPane({ layout, geometry, offset, scrollTo, faceOf, mayMove }: Parts): Pane {
  const { dayHead, fitted } = geometry;
  // Over the day heads, the lane just below them is meant.
  const inLayout = ({ x, y }: Point): Point => ({
    x: x + offset.getState().x,
    y: Math.max(y - dayHead, 0) + offset.getState().y,
  });
  return {
    cardAt(local) {
      const point = inLayout(local);
      const placed = local.y > dayHead ? laneAt(layout, point.y) : undefined;
      const card = placed && cardAt(placed, point);
      if (!card || card.commitment.movedOn || !mayMove(card.commitment.activity)) return null;
      const { first, last, left, top, width, height, commitment } = card;
      const face = faceOf(commitment);
      return {
        drawing: (
          <LiftedCard
            face={face}
            fit={fitOnBoard(face, width, geometry)}
            hidden={Math.max(offset.getState().x - left, 0)}
          />
        ),
        box: { left: left - offset.getState().x, top: dayHead + placed.top + top - offset.getState().y, width, height },
        held: {
          activity: commitment.activity,
          days: last - first + 1,
          grip: columnAt(layout.edges, point.x) - first,
          from: { laneId: placed.lane.id, first, standing: commitment.standing },
        },
      };
    },
    targetAt: (local, held) => dayTargetAt(layout, inLayout(local), held),
    scrollNear({ x, y }, { width, height }, ms) {
      const across = fitted ? 0 : edgeSpeed(x, 0, width);
      const down = edgeSpeed(y, dayHead, height);
      if (ms > 0 && (across || down)) {
        const onward = (from: number, speed: number): number =>
          Math.max(from + Math.sign(speed) * Math.ceil(Math.abs(speed) * ms), 0);
        scrollTo({ x: onward(offset.getState().x, across), y: onward(offset.getState().y, down) });
      }
      return across !== 0 || down !== 0;
    },
  };
}
