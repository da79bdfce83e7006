import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { type BoardLayout, type Box, type Point } from '@/models/board/layout';

import { CARD, type Geometry } from '../metrics';
import { useViewHeight } from './useFirstView';

/** Each step paints the lanes again, so it adds a few rows of cards at once. */
const WEEK = { step: 200, ahead: 240 };
/** A row of the lookahead holds many more cards, and on a phone most of them lie to the side. */
const LOOKAHEAD = { step: 100, ahead: 150 };

export interface DrawnPart {
  /** The stretch of the lanes to draw. */
  from: number;
  to: number;
  /** The same from side to side. */
  left: number;
  right: number;
  /** Where the days that are wholly in view begin and end. */
  wholeFrom: number;
  wholeTo: number;
  /** False while only the first view is drawn. */
  settled: boolean;
}

export function useDrawnPart(
  offset: StoreApi<Point>,
  layout: BoardLayout,
  { viewWidth, isLookahead }: Geometry,
  firstView: Box | null,
): DrawnPart {
  // The lookahead's days pass too quickly to draw the lanes again for each.
  const edges = isLookahead ? [0] : layout.edges;
  const wholeFrom = useStore(offset, ({ x }) => edges.find((edge) => edge >= (firstView?.left ?? x) - CARD.padX) ?? 0);
  const wholeTo = useStore(offset, ({ x }) => {
    const right = (firstView?.left ?? x) + viewWidth + CARD.padX;
    return Math.max(...edges.filter((edge) => edge <= right));
  });
  const { step, ahead } = isLookahead ? LOOKAHEAD : WEEK;
  const [corner, setCorner] = useState<Point>({ x: 0, y: 0 });
  useEffect(() => {
    const stepped = (at: number): number => at - (at % step);
    let last: Point | undefined;
    const follow = ({ x, y }: Point): void => {
      const next = { x: isLookahead ? stepped(x) : 0, y: stepped(y) };
      if (next.x === last?.x && next.y === last.y) return;
      last = next;
      startTransition(() => setCorner((now) => (now.x === next.x && now.y === next.y ? now : next)));
    };
    follow(offset.getState());
    return offset.subscribe(follow);
  }, [offset, step, isLookahead]);
  const top = firstView?.top ?? corner.y;
  const to = top + useViewHeight();
  // A shorter week pulls the scroll position back, and is drawn before the scroller has said so.
  const from = Math.min(top, Math.max(layout.height - useWindowDimensions().height, 0));
  if (!firstView) {
    return {
      from: from - ahead,
      to: to + step + ahead,
      left: corner.x - ahead,
      right: isLookahead ? corner.x + viewWidth + step + ahead : Infinity,
      wholeFrom,
      wholeTo,
      settled: true,
    };
  }
  const { left, width } = firstView;
  return {
    from,
    to,
    left,
    right: left + width,
    wholeFrom,
    wholeTo,
    settled: false,
  };
}
