import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { type BoardLayout, type Box, type Point } from '@/models/board/layout';

import { CARD, type Geometry } from '../metrics';
import { useViewHeight } from './useFirstView';

/** Each step paints the lanes again, so it adds a few rows of cards at once. */
const STEP = 200;
const DRAWN_AHEAD = 240;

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
  const [step, setStep] = useState(0);
  useEffect(
    () =>
      offset.subscribe(({ y }, before) => {
        const next = Math.floor(y / STEP);
        if (next !== Math.floor(before.y / STEP)) startTransition(() => setStep(next));
      }),
    [offset],
  );
  const top = firstView?.top ?? step * STEP;
  const to = top + useViewHeight();
  // A shorter week pulls the scroll position back, and is drawn before the scroller has said so.
  const from = Math.min(top, Math.max(layout.height - useWindowDimensions().height, 0));
  if (!firstView) {
    return {
      from: from - DRAWN_AHEAD,
      to: to + STEP + DRAWN_AHEAD,
      left: 0,
      right: Infinity,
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
