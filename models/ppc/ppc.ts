import type { WeekPromise } from '../types';
import { isMiss, type Standing } from '../plan/promises';

export interface Tally {
  /** PPC's denominator: complete plus missed. */
  committed: number;
  completed: number;
  /** From 0 to 1, or null when nothing counts. */
  ppc: number | null;
  open: number;
  withdrawn: number;
  /** Misses that have no reason yet. They are part of `committed`. */
  unmarked: number;
  /** Those that are not misses as well. */
  slipped: number;
  addedAfter: number;
  /** Complete, and neither slipped nor added after. */
  kept: number;
  /** Complete, missed or withdrawn, and not added after. */
  keptOf: number;
  /** `kept` ÷ `keptOf`, or null when nothing counts. */
  keptAsPromised: number | null;
}

/** One promise, or `count` of them that count alike. */
export interface Counted {
  standing: Standing;
  promise: Pick<WeekPromise, 'slipped' | 'addedAfter'>;
  count?: number;
}

/** A miss is not counted again among the slips. */
export const countsAsSlip = ({ standing, promise }: Counted): boolean =>
  promise.slipped && standing !== 'done' && !isMiss(standing);

/** Pass the commitments of several weeks for their joint PPC: it divides the totals. */
export function tally(commitments: Iterable<Counted>): Tally {
  const counts = { complete: 0, incomplete: 0, unmarked: 0, open: 0, withdrawn: 0 };
  const marks = { slipped: 0, addedAfter: 0, kept: 0, keptOf: 0 };
  for (const { standing, promise, count = 1 } of commitments) {
    if (standing === 'done') continue;
    counts[standing] += count;
    if (countsAsSlip({ standing, promise })) marks.slipped += count;
    if (promise.addedAfter) marks.addedAfter += count;
    if (promise.addedAfter || standing === 'open') continue;
    marks.keptOf += count;
    if (standing === 'complete' && !promise.slipped) marks.kept += count;
  }
  const { complete: completed, incomplete, unmarked, open, withdrawn } = counts;
  const committed = completed + incomplete + unmarked;
  const ppc = committed ? completed / committed : null;
  const keptAsPromised = marks.keptOf ? marks.kept / marks.keptOf : null;
  return { committed, completed, ppc, open, withdrawn, unmarked, ...marks, keptAsPromised };
}

/** Rounded to the nearest whole percent, but 100% only when all was done and 0% only when nothing was. */
export function percentOf({ committed, completed }: Pick<Tally, 'committed' | 'completed'>): number | null {
  if (committed === 0) return null;
  const percent = Math.round((100 * completed) / committed);
  return Math.min(Math.max(percent, completed > 0 ? 1 : 0), completed < committed ? 99 : 100);
}

export function formatPpc(figures: Pick<Tally, 'committed' | 'completed'>): string {
  const percent = percentOf(figures);
  return percent === null ? '—' : `${percent}%`;
}
