import { useEffect, useReducer } from 'react';

import type { Instant } from '@/models/types';

const TICK_MS = 30_000;

/** Reads the clock at each redraw, and redraws often enough to keep "5 minutes ago" true. */
export function useNow(clock: { now(): Instant }): Instant {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.now();
}
