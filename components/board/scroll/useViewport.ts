import { type RefObject, startTransition, useCallback, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { columnAt, type Edges, type Point } from '@/models/board/layout';

import { CARD } from '../metrics';
import type { ScrollerHandle } from './types';

/** Small steps add a row of cards at a time, which fits in a frame. */
const STEP = 64;
const DRAWN_ABOVE = 256;
/** The window is taller than the board by its header, tool bar and tabs, so about this much more is drawn below too. */
const DRAWN_BELOW = 64;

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

export function useViewport(edges: Edges, contentHeight: number): Viewport {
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
  return { scroller, offset, onScroll, hiddenDays, from: top - DRAWN_ABOVE, to: top + height + DRAWN_BELOW };
}
