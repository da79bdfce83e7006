import { startTransition, useDeferredValue, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { columnAt, type Edges, type Point } from '@/models/board/layout';

import { CARD } from '../metrics';

/** Small steps add a row of cards at a time, which fits in a frame. */
const STEP = 80;
const DRAWN_AHEAD = 240;
/** The least of the window's height that the header, tool bar, day heads and tabs take. */
const AROUND_LANES = 200;

export interface DrawnPart {
  /** The stretch of the lanes to draw. */
  from: number;
  to: number;
  /** How many days have scrolled out of view on the left, wholly or partly. */
  hiddenDays: number;
  /** False for the first frame of a new subject, which draws only what can be seen. */
  settled: boolean;
}

export function useDrawnPart(offset: StoreApi<Point>, edges: Edges, contentHeight: number, subject: string): DrawnPart {
  const hiddenDays = useStore(offset, ({ x }) => (x > CARD.padX ? columnAt(edges, x - CARD.padX) + 1 : 0));
  const [step, setStep] = useState(0);
  useEffect(
    () =>
      offset.subscribe(({ y }, before) => {
        const next = Math.floor(y / STEP);
        if (next !== Math.floor(before.y / STEP)) startTransition(() => setStep(next));
      }),
    [offset],
  );
  const { height } = useWindowDimensions();
  // A shorter week pulls the scroll position back, and is drawn before the scroller has said so.
  const top = Math.min(step * STEP, Math.max(contentHeight - height / 2, 0));
  const bottom = top + STEP + height - AROUND_LANES;
  const settled = useDeferredValue(subject, '') === subject;
  const ahead = settled ? DRAWN_AHEAD : 0;
  return { from: top - ahead, to: bottom + ahead, hiddenDays, settled };
}
