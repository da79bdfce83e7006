import { type RefObject, startTransition, useCallback, useDeferredValue, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { columnAt, type Edges, type Point } from '@/models/board/layout';

import { CARD } from '../metrics';
import type { ScrollerHandle } from './types';

/** Small steps add a row of cards at a time, which fits in a frame. */
const STEP = 64;
const DRAWN_AHEAD = 256;
/** The least of the window's height that the header, tool bar, day heads and tabs take. */
const AROUND_LANES = 200;

export interface Viewport {
  scroller: RefObject<ScrollerHandle | null>;
  /** Current at every moment, unlike the rest, which changes in steps. */
  offset: RefObject<Point>;
  onScroll(offset: Partial<Point>): void;
  /** The stretch of the lanes to draw. */
  from: number;
  to: number;
  hiddenDays: number;
}

/** When `subject` changes, what is in view is drawn first, and the cards just outside it a moment later. */
export function useViewport(edges: Edges, contentHeight: number, subject: string): Viewport {
  const scroller = useRef<ScrollerHandle>(null);
  const offset = useRef<Point>({ x: 0, y: 0 });
  const [step, setStep] = useState(0);
  const [hiddenDays, setHiddenDays] = useState(0);
  const onScroll = useCallback(
    (next: Partial<Point>) => {
      const { x, y } = Object.assign(offset.current, next);
      setHiddenDays(x > CARD.padX ? columnAt(edges, x - CARD.padX) + 1 : 0);
      startTransition(() => setStep(Math.floor(y / STEP)));
    },
    [edges],
  );
  const { height } = useWindowDimensions();
  // A shorter week pulls the scroll position back, and is drawn before the scroller has said so.
  const top = Math.min(step * STEP, Math.max(contentHeight - height / 2, 0));
  const ahead = useDeferredValue(subject, '') === subject ? DRAWN_AHEAD : 0;
  const bottom = top + STEP + height - AROUND_LANES;
  return { scroller, offset, onScroll, hiddenDays, from: top - ahead, to: bottom + ahead };
}
