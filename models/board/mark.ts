import type { PlanView } from '../moves/moveTypes';
import { type Commitment, isMiss, isOverdue, missReasonOf } from '../ppc/promises';
import type { Activity, Day } from '../types';

/** The one thing that a card or a row says beside its title and place. The rest is in the activity. */
export interface Mark {
  kind: 'miss' | 'overdue' | 'done' | 'withdrawn' | 'continues';
  /** For a miss, its reason's category, once it has one. */
  detail?: string;
}

/** A bar, or a row of the backlog. */
export interface Marked {
  activity: Activity;
  cards: readonly Commitment[];
  continues: boolean;
}

export interface MarkContext {
  plan: PlanView;
  today: Day;
}

type MarkRule = (work: Marked, context: MarkContext) => Mark | false | undefined;

/** Most urgent first. */
const RULES: readonly MarkRule[] = [
  ({ cards }) => {
    const miss = cards.filter(({ standing }) => isMiss(standing)).at(-1);
    return miss && { kind: 'miss', detail: missReasonOf(miss.promise)?.category };
  },
  ({ cards }, { today }) => cards.some((card) => isOverdue(card, today)) && { kind: 'overdue' },
  ({ cards }) => cards.some(({ standing }) => standing === 'done') && { kind: 'done' },
  ({ cards }) => cards.some(({ standing }) => standing === 'withdrawn') && { kind: 'withdrawn' },
  ({ continues }) => continues && { kind: 'continues' },
];

export function markOf(work: Marked, context: MarkContext): Mark | null {
  for (const rule of RULES) {
    const mark = rule(work, context);
    if (mark) return mark;
  }
  return null;
}

export const isSameMark = (a: Mark | null, b: Mark | null): boolean => a?.kind === b?.kind && a?.detail === b?.detail;
