import type { Instant } from '@/models/types';

/** Times read from `from` on may be ahead by up to `size`. */
export interface Jump {
  from: Instant;
  size: number;
}

/** How far a measurement over a slow line can be out. */
export const SLACK_MS = 30_000;

/**
 * Shares the error that a measurement has found among the jumps that came before it. A sleep and a clock that was set
 * forward look alike, so the smallest jump that can hold the error takes it. What none can hold was there from `since`.
 */
export function jumpsBehindError(jumps: readonly Jump[], error: number, since: Instant): Jump[] {
  // A clock set back hides only in a sleep, or while the app is closed. Without either it is the server's that moved.
  if (error < 0) return jumps.slice(-1).map(({ from }) => ({ from, size: error }));
  const bySize = [...jumps].reverse().sort((a, b) => a.size - b.size);
  const fitting = bySize.find(({ size }) => size + SLACK_MS >= error);
  const largest = bySize.pop();
  if (fitting || !largest) return [{ from: fitting?.from ?? since, size: error }];
  const others = jumps.filter((jump) => jump !== largest);
  return [largest, ...jumpsBehindError(others, error - largest.size, since)];
}

/** How far ahead a time was read. */
export const errorAt = (falseJumps: readonly Jump[], at: Instant): number =>
  falseJumps.reduce((sum, { from, size }) => sum + (at >= from ? size : 0), 0);
