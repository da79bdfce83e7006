import {
  BLANK_PROMISE,
  mirrored,
  promiseIn,
  type TwoDateActivity,
  type TwoDatePromise,
} from '@/models/packed/twoDates';
import { dayAt } from '@/models/plan/weeks';
import type { Calendar, Reason, Reassignment, Week } from '@/models/types';
import { DETAIL_FIELDS, isMove, setsWeek, weekWritten, writesOutcome, type Rules, type Step } from './change';
import { firmUp, judgeDates, startFirstHour } from './firmness';

/** A copy that the step may write to, promises included. */
type Working = TwoDateActivity & { promises: TwoDatePromise[] };

function leaveWeek(activity: TwoDateActivity, { atWeek, result }: Step): void {
  const promise = promiseIn(activity, activity.committedWeek);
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
  let promise = promiseIn(activity, week);
  if (!promise) activity.promises.push((promise = { ...BLANK_PROMISE, week, companyId: activity.companyId }));
  if (activity.doneIn === week) activity.doneIn = null;
  if (!promise.outcome) promise.doneIn = activity.doneIn;
  promise.cameBackFrom = isMove(step.set) ? null : left;
  promise.enteredIn = step.atWeek;
  if (step.atWeek <= week) promise.withdrawn = promise.resultCleared = false;
  startFirstHour(promise, step.at);
}

/** While a promise is open it counts for whichever company holds the activity. */
function creditOpenPromise(activity: TwoDateActivity, during: Week): void {
  const promise = promiseIn(activity, activity.committedWeek);
  if (promise && !promise.outcome && during <= promise.week) promise.companyId = activity.companyId;
}

const reasonOf = ({ reason }: Step): Reason | null =>
  reason ? { category: reason.category, note: reason.note ?? null } : null;

function writeDatesAndOwner(activity: TwoDateActivity, step: Step, calendar: Calendar): void {
  const { plannedStart, plannedFinish, ownerId } = step.set;
  const promise = promiseIn(activity, activity.committedWeek);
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

function writeOutcome(activity: TwoDateActivity, promise: TwoDatePromise, step: Step): void {
  const { status } = step.set;
  const outcome = status === 'complete' || status === 'incomplete' ? status : null;
  // Otherwise taking back a miss alone would lift the week's PPC.
  if (promise.outcome && !outcome && activity.committedWeek !== promise.week) promise.resultCleared = true;
  promise.outcome = outcome;
  promise.reason = outcome === 'incomplete' ? reasonOf(step) : null;
  if (outcome) firmUp(promise, step);
}

/** Follows a deleted company to the one that took over its work. */
function successorOf(companyId: string, reassignments: readonly Reassignment[]): string {
  const next = reassignments.find(({ from }) => from === companyId);
  return next ? successorOf(next.to, reassignments) : companyId;
}

const counts = ({ outcome, heldAtEnd, resultCleared, cutShort }: TwoDatePromise): boolean =>
  Boolean(outcome || heldAtEnd || resultCleared || cutShort);

/**
 * A part that can no longer apply (dates for a
 * week since left, a delete of what has since counted) does nothing here; `Losses` records it.
 */
export function applyChange(before: TwoDateActivity, step: Step, { calendar, reassignments }: Rules): TwoDateActivity {
  if (step.backlogOnly && before.committedWeek) return before;
  const { set, atWeek } = step;
  const activity: Working = { ...before, promises: before.promises.map((promise) => ({ ...promise })) };
  const week = weekWritten(step);
  const moves = setsWeek(set) && week !== before.committedWeek && (isMove(set) || Boolean(promiseIn(before, week)));

  const held = promiseIn(activity, before.committedWeek);
  if (held) firmUp(held, step);
  const cut = set.cutShort && promiseIn(activity, step.week);
  if (cut) cut.cutShort = reasonOf(step);

  if (moves) leaveWeek(activity, step);
  for (const field of DETAIL_FIELDS) if (set[field] !== undefined) (activity[field] as unknown) = set[field];
  activity.companyId = successorOf(activity.companyId, reassignments);
  // The company is credited before an outcome closes the promise, and again after a reopening.
  if (moves) enterWeek(activity, week, step);
  creditOpenPromise(activity, atWeek);
  if (week === activity.committedWeek) writeDatesAndOwner(activity, step, calendar);

  const judged = writesOutcome(set) && promiseIn(activity, week);
  if (judged) {
    writeOutcome(activity, judged, step);
    creditOpenPromise(activity, atWeek);
  }

  // Any edit after a delete restores the activity.
  activity.deleted = set.deleted === true && activity.committedWeek === null && !activity.promises.some(counts);
  activity.updatedAt = step.at;
  activity.updatedBy = step.by;
  return mirrored(activity);
}

/** A company's deletion as a step of the replay. Returns the same object when the activity is not that company's. */
export function applyReassignment(activity: TwoDateActivity, event: Reassignment, rules: Rules): TwoDateActivity {
  if (activity.companyId !== event.from) return activity;
  const step: Step = { targetId: activity.id, set: {}, at: event.at, atWeek: event.atWeek, by: event.by };
  return { ...applyChange(activity, step, rules), deleted: activity.deleted };
}
