import type { PlanView } from '../moves/moveTypes';
import { weekOf } from '../plan/weeks';
import { type Commitment, isMiss, isOverdue, missReasonOf } from '../plan/promises';
import type { Activity, Day } from '../types';
import { openConstraintsOf } from '../waiting/constraints';
import { brokenHandOffsOf, type HandOffTrouble } from '../waiting/handOffs';

/** The one thing that a card or a row says beside its title and place. The rest is in the activity. */
export interface Mark {
  kind: 'miss' | 'overdue' | 'constraint' | HandOffTrouble | 'done' | 'withdrawn' | 'continues';
  /** For a miss, its reason's category, once it has one. Else the name of the constraint, or of the task that it follows. */
  detail?: string;
}

/** A bar, or a row of the backlog. */
export interface Marked {
  activity: Activity;
  cards: readonly Commitment[];
  continues: boolean;
  /** A bar's, week by week. */
  parts?: readonly { card?: Commitment }[];
}

export interface MarkContext {
  plan: PlanView;
  today: Day;
}

type MarkRule = (work: Marked, context: MarkContext) => Mark | false | undefined;

/** A card that has its result waits for nothing, whatever holds up the rest of its task. */
const mayWait = ({ activity, parts }: Marked): boolean =>
  activity.waitsFor.length > 0 &&
  !activity.deleted &&
  (parts?.some(({ card }) => !card || card.standing === 'open') ?? true);

/** Most urgent first. */
const RULES: readonly MarkRule[] = [
  ({ cards }) => {
    const miss = cards.filter(({ standing }) => isMiss(standing)).at(-1);
    return miss && { kind: 'miss', detail: missReasonOf(miss.promise)?.category };
  },
  ({ cards }, { today }) => cards.some((card) => isOverdue(card, today)) && { kind: 'overdue' },
  (work, { plan }) => {
    const [first] = mayWait(work) ? openConstraintsOf(work.activity, plan.setup) : [];
    return first && { kind: 'constraint', detail: first.name };
  },
  (work, { plan, today }) => {
    const [first] = mayWait(work) ? brokenHandOffsOf(work.activity, plan, weekOf(today, plan.setup.project)) : [];
    return first && { kind: first.trouble, detail: first.follows.title };
  },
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
