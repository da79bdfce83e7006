import { blanks, DETAIL_FIELDS } from '../plan/fields';
import { dayAt } from '../plan/weeks';
import { isDeletable, promiseFor } from '../ppc/promises';
import type { Activity, ActivitySet, Calendar, LoggedChange, Reason, Reassignment, Week, WeekPromise } from '../types';
import { firmUp, judgeDates, startFirstHour } from './firmness';

/** What one step of the replay needs of a change, whether it is on the server's log or in a device's queue. */
export interface Step extends Pick<
  LoggedChange<'activity'>,
  'targetId' | 'week' | 'set' | 'reason' | 'backlogOnly' | 'at' | 'atWeek' | 'atDay' | 'by'
> {
  /** Its author had not seen the result of the week that it leaves: they saw none, or one that was later undone. */
  result?: 'unseen' | 'undone';
}

/** What the replay of an activity needs from its project. */
export interface Rules {
  calendar: Calendar;
  reassignments: readonly Reassignment[];
}

export const isMove = (set: ActivitySet): boolean => set.committedWeek !== undefined;
export const writesOutcome = (set: ActivitySet): boolean => set.status !== undefined && !isMove(set);

/** Whether a change needs a promise to be there already: it gives an outcome, or edits dates or owner in a week. */
export const writesToPromise = ({ set, week }: Pick<Step, 'set' | 'week'>): boolean =>
  writesOutcome(set) ||
  set.cutShort === true ||
  (!isMove(set) && Boolean(week) && (set.plannedStart !== undefined || set.ownerId !== undefined));

/** The week whose promise a change writes to; null is the backlog. */
export const weekWritten = ({ set, week }: Pick<Step, 'set' | 'week'>): Week | null =>
  (isMove(set) ? set.committedWeek : week) ?? null;

/** Complete moves too: done work belongs where it was done. */
export const setsWeek = (set: ActivitySet): boolean => isMove(set) || set.status === 'complete';

export const blankActivity = (id: string): Activity => ({ ...blanks.activity, id });

/** A copy that the step may write to, promises included. */
type Working = Activity & { promises: WeekPromise[] };

function leaveWeek(activity: Working, { atWeek, result }: Step): void {
  const promise = promiseFor(activity, activity.committedWeek);
  if (!promise || promise.doneIn) return;
  if (result && promise.outcome === 'complete') activity.doneIn = promise.week;
  if (result === 'undone' && !promise.outcome) promise.resultCleared = true;
  if (atWeek === promise.week && promise.firm) promise.withdrawn = true;
  // Work that was dropped on a week already past was not in it when it ended.
  if (atWeek > promise.week && promise.enteredIn <= promise.week) promise.heldAtEnd = true;
}

function enterWeek(activity: Working, week: Week | null, step: Step): void {
  const left = activity.committedWeek;
  activity.committedWeek = week;
  if (week === null) return;
  let promise = promiseFor(activity, week);
  if (!promise) activity.promises.push((promise = { ...blanks.promise, week, companyId: activity.companyId }));
  if (activity.doneIn === week) activity.doneIn = null;
  if (!promise.outcome) promise.doneIn = activity.doneIn;
  promise.cameBackFrom = isMove(step.set) ? null : left;
  promise.enteredIn = step.atWeek;
  if (step.atWeek <= week) promise.withdrawn = promise.resultCleared = false;
  startFirstHour(promise, step.at);
}

/** While a promise is open it counts for whichever company holds the activity. */
function creditOpenPromise(activity: Working, during: Week): void {
  const promise = promiseFor(activity, activity.committedWeek);
  if (promise && !promise.outcome && during <= promise.week) promise.companyId = activity.companyId;
}

const reasonOf = ({ reason }: Step): Reason | null =>
  reason ? { category: reason.category, note: reason.note ?? null } : null;

function writeDatesAndOwner(activity: Working, step: Step, calendar: Calendar): void {
  const { plannedStart, plannedFinish, ownerId } = step.set;
  const promise = promiseFor(activity, activity.committedWeek);
  if (promise && plannedStart && plannedFinish) {
    judgeDates(
      promise,
      { plannedStart, plannedFinish },
      { today: step.atDay ?? dayAt(step.at, calendar.timeZone), reason: reasonOf(step) },
      calendar,
    );
  }
  const holder = promise ?? activity;
  if (plannedStart !== undefined) holder.plannedStart = plannedStart;
  if (plannedFinish !== undefined) holder.plannedFinish = plannedFinish;
  if (ownerId !== undefined) holder.ownerId = ownerId;
}

function writeOutcome(activity: Working, promise: WeekPromise, step: Step): void {
  const { status } = step.set;
  const outcome = status === 'complete' || status === 'incomplete' ? status : null;
  // Otherwise taking back a miss alone would lift the week's PPC.
  if (promise.outcome && !outcome && activity.committedWeek !== promise.week) promise.resultCleared = true;
  promise.outcome = outcome;
  promise.reason = outcome === 'incomplete' ? reasonOf(step) : null;
  if (outcome) firmUp(promise, step);
}

/** Sets the status, dates and owner from the promise for the activity's week, and ends a `doneIn` that has no ground. */
export function mirrorPromise(activity: Activity): Activity {
  for (const holder of [activity, ...activity.promises]) {
    if (holder.doneIn && promiseFor(activity, holder.doneIn)?.outcome !== 'complete') holder.doneIn = null;
  }
  const promise = promiseFor(activity, activity.committedWeek);
  activity.status = promise ? (promise.outcome ?? 'committed') : 'backlog';
  if (promise) {
    activity.plannedStart = promise.plannedStart;
    activity.plannedFinish = promise.plannedFinish;
    activity.ownerId = promise.ownerId;
  }
  return activity;
}

/** Follows a deleted company to the one that took over its work. */
export function successorOf(companyId: string, reassignments: readonly Reassignment[]): string {
  const next = reassignments.find(({ from }) => from === companyId);
  return next ? successorOf(next.to, reassignments) : companyId;
}

/**
 * One step of the replay, for a change that `checkChange` has passed. A part that can no longer apply (dates for a
 * week since left, a delete of what has since counted) does nothing here; `Losses` records it.
 */
export function applyChange(before: Activity, step: Step, { calendar, reassignments }: Rules): Activity {
  if (step.backlogOnly && before.committedWeek) return before;
  const { set, atWeek } = step;
  const activity: Working = { ...before, promises: before.promises.map((promise) => ({ ...promise })) };
  const week = weekWritten(step);
  const moves = setsWeek(set) && week !== before.committedWeek && (isMove(set) || Boolean(promiseFor(before, week)));

  const held = promiseFor(activity, before.committedWeek);
  if (held) firmUp(held, step);
  const cut = set.cutShort && promiseFor(activity, step.week);
  if (cut) cut.cutShort = reasonOf(step);

  if (moves) leaveWeek(activity, step);
  for (const field of DETAIL_FIELDS) if (set[field] !== undefined) (activity[field] as unknown) = set[field];
  activity.companyId = successorOf(activity.companyId, reassignments);
  // The company is credited before an outcome closes the promise, and again after a reopening.
  if (moves) enterWeek(activity, week, step);
  creditOpenPromise(activity, atWeek);
  if (week === activity.committedWeek) writeDatesAndOwner(activity, step, calendar);

  const judged = writesOutcome(set) && promiseFor(activity, week);
  if (judged) {
    writeOutcome(activity, judged, step);
    creditOpenPromise(activity, atWeek);
  }

  // Any edit after a delete restores the activity.
  activity.deleted = set.deleted === true && isDeletable(activity);
  activity.updatedAt = step.at;
  activity.updatedBy = step.by;
  return mirrorPromise(activity);
}

/** A company's deletion as a step of the replay. Returns the same object when the activity is not that company's. */
export function applyReassignment(activity: Activity, event: Reassignment, rules: Rules): Activity {
  if (activity.companyId !== event.from) return activity;
  const step: Step = { targetId: activity.id, set: {}, at: event.at, atWeek: event.atWeek, by: event.by };
  return { ...applyChange(activity, step, rules), deleted: activity.deleted };
}
