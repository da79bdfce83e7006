import { slicesOf } from '../lists';
import type { Activity, Week } from '../types';
import { addWeeks } from '../plan/weeks';

/** Some hundred rows to a stored value read ten times faster than a key each, and compress better. */
export const ROWS_PER_CHUNK = 500;

export const NO_WEEK = 'none';

/** Sorting by this puts one week's activities in few chunks. Those never committed come last. */
export const lastWeekOf = (activity: Activity): string =>
  activity.promises.reduce((last, { week }) => (week > last ? week : last), '') || NO_WEEK;

/**
 * Cuts rows that are sorted by their last week. A cold start shows this week, or by then the next, so each of the two
 * has chunks of its own and little else is unpacked.
 */
export function chunksOf<Row extends { lastWeek: string }>(rows: readonly Row[], thisWeek: Week): Row[][] {
  const starts = [0, 1, 2].map((count) => addWeeks(thisWeek, count));
  const sections: Row[][] = [[], ...starts.map(() => [])];
  for (const row of rows) sections[starts.filter((start) => start <= row.lastWeek).length].push(row);
  return sections.flatMap((section) => [...slicesOf(section, ROWS_PER_CHUNK)]);
}
