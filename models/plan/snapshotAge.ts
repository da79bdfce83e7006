import type { Instant } from '../types';

const STALE_AFTER_MS = 7 * 86_400_000;

/** A snapshot's age is the time since the last successful sync. */
export const isStale = (syncedAt: Instant | null, now: Instant): boolean =>
  syncedAt !== null && now - syncedAt > STALE_AFTER_MS;
