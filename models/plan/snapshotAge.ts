import type { Instant } from '../types';

const STALE_AFTER_MS = 7 * 86_400_000;

/** A snapshot's age is the time since the last successful sync. */
export const isStale = (syncedAt: Instant | null, now: Instant): boolean =>
  syncedAt !== null && now - syncedAt > STALE_AFTER_MS;

/** An open project asks the server at least once a minute. */
const FRESH_FOR_MS = 90_000;

/** Whether a sync that succeeded then still counts as "just now". */
export const isFresh = (confirmedAt: Instant | null, now: Instant): boolean =>
  confirmedAt !== null && Math.abs(now - confirmedAt) < FRESH_FOR_MS;
