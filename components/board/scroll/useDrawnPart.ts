import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { type BoardLayout, type Box, columnAt, type Point } from '@/models/board/layout';

import { CARD } from '../metrics';
import { useViewHeight } from './useFirstView';

/** Each step paints the lanes again, so it adds a few rows of cards at once. */
const STEP = 200;
const DRAWN_AHEAD = 240;

export interface DrawnPart {
  /** The stretch of the lanes to draw. */
  from: number;
  to: number;
  /** The days to draw. */
  firstDay: number;
  lastDay: number;
  /** How many days have scrolled out of view on the left, wholly or partly. */
  hiddenDays: number;
  /** False while only the first view is drawn. */
  settled: boolean;
}

export function useDrawnPart(offset: StoreApi<Point>, layout: BoardLayout, firstView: Box | null): DrawnPart {
  const { edges } = layout;
  const hiddenDays = useStore(offset, ({ x }) => {
    const left = (firstView?.left ?? x) - CARD.padX;
    return left > 0 ? columnAt(edges, left) + 1 : 0;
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
      firstDay: 0,
      lastDay: 6,
      hiddenDays,
      settled: true,
    };
  }
  const { left, width } = firstView;
  return {
    from,
    to,
    firstDay: columnAt(edges, left),
    lastDay: columnAt(edges, left + width),
    hiddenDays,
    settled: false,
  };
}
