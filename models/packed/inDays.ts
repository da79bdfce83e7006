// Turns what releases 0.1.0 and 0.2.0 stored into today's tasks. Each promise goes on counting as it did, but for work
// that was counted as complete twice.
import { withMirror } from '../changes/steps/mirror';
import { daysOfSpan, inOrder, spanOf } from '../plan/days';
import { blanks } from '../plan/fields';
import type { WorkCalendar } from '../plan/workingDays';
import { isDone } from '../plan/promises';
import type { Activity, Week, WeekPromise } from '../types';
import type { TwoDateActivity, TwoDatePromise } from './twoDates';

export const countsAsComplete = ({ outcome, cutShort, doneIn }: TwoDatePromise): boolean =>
  outcome === 'complete' && !cutShort && !doneIn;

function promiseInDays(old: TwoDatePromise, of: TwoDateActivity, thisWeek: Week, calendar: WorkCalendar): WeekPromise {
  const { heldAtEnd, resultCleared, firmDates, cameBackFrom: _, ...kept } = old;
  const { week } = old;
  const days = daysOfSpan(old, calendar);
  const isCurrent = of.committedWeek === week;
  const sawWeekEnd = heldAtEnd || (resultCleared && week < thisWeek);
  const left = !isCurrent && (old.doneIn !== null || !(old.outcome || sawWeekEnd));
  const firstComplete = countsAsComplete(old) && of.promises.find(countsAsComplete)?.week;
  return {
    ...blanks.promise,
    ...kept,
    days,
    ...spanOf(days),
    // Every week showed the activity's own.
    locationId: of.locationId,
    crewSize: of.crewSize,
    enteredIn: sawWeekEnd && old.enteredIn > week ? week : old.enteredIn,
    left,
    withdrawn: old.withdrawn && !of.deleted,
    // A cut's days went to another activity and cannot come back, so this only marks a miss that needs its reason.
    cutFrom: left && resultCleared && !old.cutShort ? days.length : 0,
    doneIn: firstComplete && firstComplete !== week ? firstComplete : old.doneIn,
    firmDays: firmDates && daysOfSpan(firmDates, calendar),
  };
}

/** `thisWeek` is that of the activity's last change. The parts of a split stay separate tasks. */
export function inDays(given: TwoDateActivity, thisWeek: Week, calendar: WorkCalendar): Activity {
  const old = { ...given, promises: [...given.promises].sort((a, b) => (a.week < b.week ? -1 : 1)) };
  const { doneIn, unmade, ...fields } = old;
  const kept = { ...fields, ...(unmade && { creationUndone: true }) };
  const promises = old.promises.map((promise) => promiseInDays(promise, old, thisWeek, calendar));
  const current = promises.find(({ week }) => week === old.committedWeek);
  const planned = current?.days ?? daysOfSpan(old, calendar);
  const isAlreadyDone = Boolean(current ? current.doneIn : doneIn);
  const done = promises.filter(isDone).flatMap(({ days }) => days);
  const days = inOrder([...done, ...(isAlreadyDone ? [] : planned)]);
  const overruled = isAlreadyDone ? { days: planned, reason: null } : null;
  const status = isAlreadyDone ? 'complete' : old.status;
  return withMirror({ ...blanks.activity, ...kept, promises, days, overruled, status }, thisWeek, calendar);
}
