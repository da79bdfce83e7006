import type { Commitment } from './promises';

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
}

/** Pass the commitments of several weeks for their joint PPC: it divides the totals. */
export function tally(commitments: Iterable<Pick<Commitment, 'standing'> & { count?: number }>): Tally {
  const counts = { complete: 0, incomplete: 0, unmarked: 0, open: 0, withdrawn: 0 };
  for (const { standing, count = 1 } of commitments) counts[standing] += count;
  const { complete, incomplete, unmarked, open, withdrawn } = counts;
  const committed = complete + incomplete + unmarked;
  return { committed, completed: complete, ppc: committed ? complete / committed : null, open, withdrawn, unmarked };
}

/** Rounded to the nearest whole percent, but 100% only when all was done and 0% only when nothing was. */
export function formatPpc({ committed, completed }: Pick<Tally, 'committed' | 'completed'>): string {
  if (committed === 0) return '—';
  const percent = Math.round((100 * completed) / committed);
  return `${Math.min(Math.max(percent, completed > 0 ? 1 : 0), completed < committed ? 99 : 100)}%`;
}
