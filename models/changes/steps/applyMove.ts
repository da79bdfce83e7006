import { sameItems } from '../../lists';
import { daysIn } from '../../plan/days';
import { isClosedFor } from '../../plan/taskDays';
import { isCutShort, isFixed, isOpen, missReasonOf, promiseFor, standingOf } from '../../plan/promises';
import type { Calendar, Week, WeekPromise } from '../../types';
import { markAlreadyDone, writeAroundDone } from './doneDays';
import { setDays, startFirstHour } from './firmness';
import { addPromise, endsInThePast, leave, takeShare } from './shares';
import { reasonOf, type Step, type Working } from './step';

function make(promise: WeekPromise, activity: Working, step: Step, calendar: Calendar): void {
  const share = daysIn(activity.days, promise.week, calendar);
  if (isClosedFor(activity, promise.week, step.atWeek)) return;
  if (share.length > 0 && promise.doneIn) {
    // It counted as nothing, so it has no days to slip from.
    Object.assign(promise, { doneIn: null, firmDays: null, slipped: false, slippedDays: 0, slipReason: null });
    setDays(promise, share);
  }
  if (!promise.left || (share.length === 0 && !promise.doneIn)) return;
  promise.left = false;
  promise.enteredIn = step.atWeek;
  if (step.atWeek <= promise.week) promise.withdrawn = false;
  if (!promise.firm) promise.addedAfter = endsInThePast(share.length > 0 ? share : promise.days, step, calendar);
  startFirstHour(promise, step.at);
  activity.status = 'committed';
}

/** The promise for the week, which is added if the days that the move's author saw give it any. */
function promiseToMake(activity: Working, step: Step, calendar: Calendar): WeekPromise | undefined {
  const week = step.set.committedWeek;
  if (!week) return undefined;
  const days = daysIn(step.set.days ?? activity.overruled?.days ?? activity.days, week, calendar);
  const share = days.length > 0 ? days : daysIn(activity.days, week, calendar);
  return promiseFor(activity, week) ?? (share.length > 0 ? addPromise(activity, week, share, step) : undefined);
}

/** "To backlog" takes back the promise of the card, and the later open ones. */
function takeBack(activity: Working, step: Step): void {
  for (const promise of activity.promises) {
    if (promise.week < (step.week ?? '') || promise.left) continue;
    if (isFixed(promise, step.atWeek) && !promise.doneIn) {
      if (promise.outcome === 'incomplete' && promise.week >= step.atWeek) promise.left = true;
      continue;
    }
    // Its days stay in the week, so they are left over at once, and cannot come back as those of a push can.
    if (step.reason && promise.firm && promise.week === step.atWeek && !missReasonOf(promise)) {
      Object.assign(promise, { reason: reasonOf(step), left: true });
    } else leave(promise, step);
  }
  activity.status = 'backlog';
}

/** A move's reason goes only to a miss that has no result and no reason. */
function explain(activity: Working, weeks: readonly Week[], step: Step): void {
  for (const promise of activity.promises) {
    if (!weeks.includes(promise.week) || standingOf(promise, step.atWeek) !== 'unmarked') continue;
    promise[isCutShort(promise) ? 'cutShort' : 'reason'] = reasonOf(step);
  }
}

/** Writes the task's days, promises a week or takes promises back. */
export function applyMove(activity: Working, step: Step, calendar: Calendar): void {
  const { days, committedWeek, carries = [] } = step.set;
  const before = activity.days;
  const promise = promiseToMake(activity, step, calendar);
  if (days) {
    writeAroundDone(activity, days, calendar);
    activity.overruled = sameItems(days, activity.days) ? null : { days, reason: reasonOf(step) };
  }
  if (promise) make(promise, activity, step, calendar);
  if (committedWeek === null) takeBack(activity, step);
  for (const each of activity.promises)
    if (isOpen(each, step.atWeek)) takeShare(each, activity, before, step, calendar);
  explain(activity, carries, step);
}

/** A move of a finished task whose author did not know that. Its promise shows as already done. */
export function overruleMove(activity: Working, step: Step, calendar: Calendar): void {
  const promise = promiseToMake(activity, step, calendar);
  if (step.set.days) activity.overruled = { days: step.set.days, reason: reasonOf(step) };
  markAlreadyDone(activity, calendar);
  if (promise?.doneIn) make(promise, activity, step, calendar);
}
