import type { StoreApi } from 'zustand/vanilla';

import { dayTargetAt, edgeSpeed, heldAt } from '@/models/board/drop';
import { type BoardLayout, cardAt, laneAt, type Point } from '@/models/board/layout';
import type { WorkCalendar } from '@/models/plan/workingDays';
import type { Activity } from '@/models/types';

import { LiftedCard } from '../cards/ActivityCard';
import type { FaceOf } from '../cards/cardFace';
import type { Geometry } from '../metrics';
import type { Pane } from './createDrag';

interface Parts {
  layout: BoardLayout;
  geometry: Geometry;
  offset: StoreApi<Point>;
  scrollTo(offset: Point): void;
  faceOf: FaceOf;
  calendar: WorkCalendar;
  mayMove(activity: Activity): boolean;
}

/** The lanes as a pane of the drag. */
export function gridPane({ layout, geometry, offset, scrollTo, faceOf, calendar, mayMove }: Parts): Pane {
  const { dayHead, sideways } = geometry;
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
      if (!card || card.bar.lead.card?.movedOn || !mayMove(card.bar.activity)) return null;
      const { bar, left, top, width, height } = card;
      const { x, y } = offset.getState();
      return {
        drawing: <LiftedCard face={faceOf(bar)} geometry={geometry} left={left} hidden={Math.max(x - left, 0)} />,
        box: { left: left - x, top: dayHead + placed.top + top - y, width, height },
        held: heldAt(point.x, bar, placed.lane, layout.edges, calendar),
      };
    },
    targetAt: (local, held) => dayTargetAt(layout, inLayout(local), held),
    scrollNear({ x, y }, { width, height }, ms) {
      const across = sideways ? edgeSpeed(x, 0, width) : 0;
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
