import * as moves from '../changes/drafts';
import type { ActivityDraft, Editable } from '../changes/drafts';
import { addWorkingDays } from '../plan/workingDays';
import { type Commitment, lastingStanding } from '../ppc/promises';
import type { Activity, Setup, Span, Week } from '../types';
import { lengthOf, runFrom, type Split } from './spans';

/** What a move reads of the plan. */
export interface PlanView {
  setup: Setup;
  /** Finds deleted activities too. */
  activity(id: string): Activity | undefined;
}

/** A remainder that counts in no week, so that a move of the part before it may still change it. */
export type WaitingRemainder = Activity & Span;

/** The id of the task's first activity, which every later part names. */
export const taskOf = ({ id, continues }: Activity): string => continues ?? id;

/** An id has at most 64 characters, and a script may have used them all. */
const LONGEST_STEM = 48;

function stemOf(taskId: string): string {
  if (taskId.length <= LONGEST_STEM) return taskId;
  const digest = [...taskId].reduce((sum, character) => (sum * 131 + character.charCodeAt(0)) % 2 ** 45, 0);
  return taskId.slice(0, LONGEST_STEM - 9) + digest.toString(36);
}

/**
 * The same on every device, so that two of them splitting one task make one remainder. `week` is that of the part
 * that is promised. `turn` counts on from a remainder that has itself been promised since.
 */
export const remainderId = (taskId: string, week: Week, turn = 0): string =>
  `${stemOf(taskId)}_${week}${turn > 0 ? `_${turn}` : ''}`;

/** In order of `turn`, deleted ones included. */
function remaindersOf(activity: Activity, week: Week, plan: PlanView): Activity[] {
  const found: Activity[] = [];
  for (;;) {
    const next = plan.activity(remainderId(taskOf(activity), week, found.length));
    if (!next) return found;
    found.push(next);
  }
}

const isWaiting = (remainder: Activity): remainder is WaitingRemainder =>
  !remainder.deleted &&
  Boolean(remainder.plannedStart && remainder.plannedFinish) &&
  remainder.promises.every((promise) => lastingStanding(remainder, promise) === null);

/** Whether the rest of this card's work lies past its week. */
export const continues = ({ activity, promise }: Pick<Commitment, 'activity' | 'promise'>, plan: PlanView): boolean =>
  remaindersOf(activity, promise.week, plan).some(({ id, deleted }) => !deleted && id !== activity.id);

/** The remainder that follows on directly, and so moves with the card as one piece of work. */
export function joinedRemainder(activity: Activity, plan: PlanView): WaitingRemainder | undefined {
  const { committedWeek, plannedFinish, status } = activity;
  if (!committedWeek || !plannedFinish || status === 'complete') return;
  const nextDay = addWorkingDays(plannedFinish, 1, plan.setup.project);
  return remaindersOf(activity, committedWeek, plan)
    .filter(isWaiting)
    .find(({ plannedStart }) => plannedStart > plannedFinish && plannedStart <= nextDay);
}

/** Its days went back to the card, so there is nothing of it to restore. */
export const wasRejoined = ({ continues, deleted, plannedStart }: Activity): boolean =>
  deleted && Boolean(continues) && !plannedStart;

const unlessPromised = (drafts: (ActivityDraft | null)[]): ActivityDraft[] =>
  drafts.flatMap((draft) => (draft ? [{ ...draft, backlogOnly: true as const }] : []));

export const rejoinDrafts = (remainder: Activity): ActivityDraft[] =>
  unlessPromised([moves.edit(remainder, { plannedStart: null, plannedFinish: null }), moves.remove(remainder)]);

export const remainderDraft = (id: string, part: Activity, rest: Span): ActivityDraft => ({
  ...moves.duplicate(id, part, undefined, { ...rest, ownerId: part.ownerId, continues: taskOf(part) }),
  backlogOnly: true,
});

export const adjustDrafts = (remainder: Activity, values: Editable): ActivityDraft[] =>
  unlessPromised([moves.edit(remainder, values)]);

/**
 * Puts days that ran past a week's end in the backlog. They lengthen a remainder that waits there already, and never
 * touch one that is promised: a further one then follows it. `part` is the promised activity, as the move leaves it.
 */
export function overflowDrafts(part: Activity, { week, rest }: Split, plan: PlanView): ActivityDraft[] {
  if (!rest) return [];
  const calendar = plan.setup.project;
  const days = lengthOf(rest, calendar);
  const known = remaindersOf(part, week, plan);
  const others = known.filter(({ id }) => id !== part.id);
  const waiting = others.find(isWaiting);
  if (waiting)
    return adjustDrafts(waiting, runFrom(waiting.plannedStart, lengthOf(waiting, calendar) + days, calendar));

  const lastPromised = others.reduce(
    (last, { deleted, plannedFinish }) => (!deleted && plannedFinish && plannedFinish > last ? plannedFinish : last),
    '',
  );
  const span =
    lastPromised < rest.plannedStart ? rest : runFrom(addWorkingDays(lastPromised, 1, calendar), days, calendar);
  const reusable = others.find(({ deleted, promises }) => deleted && promises.length === 0);
  return [remainderDraft(reusable?.id ?? remainderId(taskOf(part), week, known.length), part, span)];
}

/** The drafts of one split stand or fall together. */
export const asOne = (drafts: ActivityDraft[], together: string): ActivityDraft[] =>
  drafts.length > 1 ? drafts.map((draft) => ({ ...draft, together })) : drafts;
