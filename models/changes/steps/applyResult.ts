import { sameItems } from '../../lists';
import { daysAfter, daysIn, inOrder, without, type Days } from '../../plan/days';
import { finishedIn } from '../../plan/taskDays';
import { isCutShort, isDone, isOpen, promiseFor } from '../../plan/promises';
import type { Calendar, Week, WeekPromise } from '../../types';
import { dropDoneTwice, markAlreadyDone, writeAroundDone } from './doneDays';
import { firmUp, setDays, slipTo } from './firmness';
import { addPromise, shareQuietly, takeShareAgain } from './shares';
import { reasonOf, type Step, type Working } from './step';

function fixDays(promise: WeekPromise, days: Days): void {
  if (!promise.firm) setDays(promise, days);
  else if (!sameItems(days, promise.days)) slipTo(promise, days, null);
}

/** Complete covers the card as its author saw it: those days, and cut short or not. */
function complete(promise: WeekPromise, activity: Working, step: Step, calendar: Calendar): void {
  const { cardDays = promise.days, cutShort, allDone } = step.set;
  const [before, cutFor] = [activity.days, promise.cutShort];
  const wasComplete = promise.outcome === 'complete';
  // Two people may have seen the same work on different days. It is done once.
  const more = without(cardDays, promise.days).slice(0, Math.max(cardDays.length - promise.days.length, 0));
  const days = wasComplete ? inOrder([...promise.days, ...more]) : cardDays;
  fixDays(promise, days);
  if (!cutShort) Object.assign(promise, { cutShort: null, cutFrom: 0 });
  else if (!isCutShort(promise) && !wasComplete)
    Object.assign(promise, { cutShort: reasonOf(step), cutFrom: days.length + 1 });
  Object.assign(promise, { outcome: 'complete', reason: null, left: false });
  if (promise.doneIn) return;

  writeAroundDone(activity, before, calendar);
  if (!sameItems(before, activity.days)) dropDoneTwice(activity, promise.week);
  if (allDone) {
    const later = activity.promises.filter((each) => isDone(each) && each.week > promise.week);
    const kept = [...days, ...later.flatMap((each) => each.days)];
    const dropped = [
      ...daysIn(activity.days, promise.week, calendar),
      ...daysAfter(activity.days, promise.week, calendar),
    ];
    writeAroundDone(activity, without(activity.days, without(dropped, kept)), calendar);
  }
  if (!sameItems(before, activity.days)) activity.overruled ??= { days: before, reason: cutFor };
  activity.status = 'complete';
  shareQuietly(activity, step.atWeek, calendar);
}

/** Takes the result away, and gives back what a Complete took from the task's days. */
function clear(promise: WeekPromise, activity: Working, step: Step, calendar: Calendar): void {
  const { week } = promise;
  const { overruled, days: before } = activity;
  const wasDone = isDone(promise);
  const hadGone = promise.left && promise.outcome && !promise.withdrawn && !promise.doneIn && !isCutShort(promise);
  Object.assign(promise, { outcome: null, reason: null }, hadGone && { cutFrom: promise.days.length });
  for (const each of activity.promises) if (each.doneIn === week) each.doneIn = promise.doneIn;
  const givesBack = wasDone && overruled && !finishedIn(activity, calendar);
  writeAroundDone(activity, givesBack ? overruled.days : before, calendar);
  if (givesBack && sameItems(overruled.days, activity.days)) activity.overruled = null;

  // Its work may have gone on meanwhile. That leaves a miss, or taking back a result alone would lift PPC.
  const set = promise.withdrawn ? {} : { carries: [week] };
  const move = { ...step, set, reason: givesBack ? overruled.reason : null };
  if (isOpen(promise, step.atWeek)) takeShareAgain(promise, activity, before, move, calendar);
  shareQuietly(activity, step.atWeek, calendar);
}

/** Gives, replaces or clears the result of one week. */
export function applyResult(activity: Working, step: Step, calendar: Calendar): void {
  const { status, cardDays, ownerId } = step.set;
  const week = step.week as Week;
  // Its author saw a promise, although others had by then moved every day away.
  const promise = promiseFor(activity, week) ?? (cardDays && addPromise(activity, week, cardDays, step));
  if (!promise) return;
  if (ownerId) promise.ownerId = ownerId;
  markAlreadyDone(activity, calendar);

  if (status === 'complete') complete(promise, activity, step, calendar);
  else if (status === 'committed') clear(promise, activity, step, calendar);
  else {
    const { days, cutShort, cutFrom } = promise;
    if (promise.outcome === 'complete') clear(promise, activity, step, calendar);
    Object.assign(promise, { outcome: 'incomplete', reason: reasonOf(step), cutShort, cutFrom });
    fixDays(promise, cardDays ?? days);
  }
  if (promise.outcome) firmUp(promise, step);
}
