// An open promise's days are its task's days in that week. These keep them so, and say what a loss of days means.
import { sameItems } from '../../lists';
import { daysAfter, daysIn, inOrder, without, type Days } from '../../plan/days';
import { blanks } from '../../plan/fields';
import { projectDayAt } from '../../plan/weeks';
import { isCutShort, isOpen } from '../../plan/promises';
import type { Calendar, Week, WeekPromise } from '../../types';
import { setDays, slipTo, startFirstHour } from './firmness';
import { reasonOf, type Step, type Working } from './step';

export const endsInThePast = (days: Days, step: Step, calendar: Calendar): boolean =>
  days[days.length - 1] < (step.atDay ?? projectDayAt(step.at, calendar));

/** A promise that nobody has made yet: it has `left` until a move or a result says otherwise. */
export function addPromise(activity: Working, week: Week, days: Days, step: Step): WeekPromise {
  const { companyId, locationId, crewSize } = activity;
  const ownerId = activity.ownerId ?? step.by;
  const promise = {
    ...blanks.promise,
    week,
    ownerId,
    companyId,
    locationId,
    crewSize,
    enteredIn: step.atWeek,
    left: true,
  };
  setDays(promise, days);
  startFirstHour(promise, step.at);
  const later = activity.promises.findIndex((each) => each.week > week);
  activity.promises.splice(later === -1 ? activity.promises.length : later, 0, promise);
  return promise;
}

function cutShort(promise: WeekPromise, step: Step): void {
  if (!isCutShort(promise)) promise.cutFrom = promise.days.length;
  promise.cutShort ??= reasonOf(step);
}

/** Only a firm promise of the running week leaves a trace: a miss if the move says so, and otherwise a withdrawal. */
export function leave(promise: WeekPromise, step: Step): void {
  promise.left = true;
  if (!promise.firm || promise.week !== step.atWeek) return;
  if (step.reason || step.set.carries?.includes(promise.week)) cutShort(promise, step);
  else promise.withdrawn = true;
}

/** After a move. `before` are the days that the task had. */
export function takeShare(promise: WeekPromise, { days }: Working, before: Days, step: Step, calendar: Calendar): void {
  const { week } = promise;
  const share = daysIn(days, week, calendar);
  if (share.length === 0) return leave(promise, step);
  if (share.length >= promise.cutFrom && promise.cutFrom > 0) Object.assign(promise, { cutFrom: 0, cutShort: null });
  if (sameItems(share, promise.days)) return;
  if (!promise.firm) {
    promise.addedAfter = endsInThePast(share, step, calendar);
    return setDays(promise, share);
  }
  // Days that are carried in are a new promise beside the old one, whichever of the two was made first.
  if (step.set.carries && without(promise.days, share).length === 0) return setDays(promise, share);

  const isShorter = share.length < daysIn(before, week, calendar).length;
  const hasMoreLater = daysAfter(days, week, calendar).length > daysAfter(before, week, calendar).length;
  if (isShorter && hasMoreLater) cutShort(promise, step);
  slipTo(promise, share, reasonOf(step));
}

/** For a promise whose result has been taken back, and whose work may have gone on meanwhile. `before` as above. */
export function takeShareAgain(
  promise: WeekPromise,
  activity: Working,
  before: Days,
  step: Step,
  calendar: Calendar,
): void {
  const had = inOrder([...without(before, daysAfter(before, promise.week, calendar)), ...promise.days]);
  takeShare(promise, activity, had, step, calendar);
}

/** After a Complete has taken days or given them back, which is no slip and no withdrawal. */
export function shareQuietly(activity: Working, thisWeek: Week, calendar: Calendar): void {
  for (const promise of activity.promises) {
    if (!isOpen(promise, thisWeek)) continue;
    const share = daysIn(activity.days, promise.week, calendar);
    if (share.length === 0) promise.left = true;
    else if (!sameItems(share, promise.days)) {
      setDays(promise, share);
      if (!promise.slipped) promise.firmDays = null;
    }
  }
}
