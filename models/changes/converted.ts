// A change that an earlier release took is not judged again, which would alter past figures. The migration has stored
// with it what it did, in today's terms, and the replay only assigns that. A move or a result that was still
// queued at the upgrade may come before it, though, and from there on the task is judged by today's rules.
import { daysIn, weeksOf } from '../plan/days';
import { isCutShort, isOpen, lastingStanding, promiseFor } from '../plan/promises';
import type { Activity, Calendar, Conflict, HistoryEvent, LoggedChange, Week, WeekPromise } from '../types';
import { setDays } from './steps/firmness';
import { withMirror } from './steps/mirror';
import { addPromise } from './steps/shares';
import { isMove, marks, workingCopyOf, type Step, type Working } from './steps/step';

/** The values that one step of the old replay altered, and what it wrote in the history. */
export interface Patch {
  fields?: Partial<Omit<Activity, 'promises'>>;
  promises?: Record<Week, Partial<WeekPromise>>;
  event?: Pick<HistoryEvent, 'week' | 'edits'>;
}

export interface Converted extends Patch {
  conflicts?: Conflict[];
  /** An Incomplete that only held the reason of the move after it. */
  explainsMove?: true;
  /** On a task's first change: what each deletion of a company did to it, by the id of that change. */
  reassigned?: Record<string, Patch>;
  /** The week of the upgrade, on the changes of a task that had a promise for that week or a later one. */
  upgradedIn?: Week;
}

function patchPromise(activity: Working, week: Week, values: Partial<WeekPromise>, step: Step): void {
  const promise = promiseFor(activity, week) ?? (values.days && addPromise(activity, week, values.days, step));
  if (!promise) return;
  Object.assign(promise, values);
  setDays(promise, promise.days);
}

export function applyPatch(before: Activity, patch: Patch, step: Step, calendar: Calendar): Activity {
  const activity = Object.assign(workingCopyOf(before), patch.fields, { updatedAt: step.at, updatedBy: step.by });
  for (const [week, values] of Object.entries(patch.promises ?? {})) patchPromise(activity, week, values, step);
  return withMirror(activity, step.atWeek, calendar);
}

/** Whether the patches after this change no longer fit, if the earlier release did not know of it or of its Undo. */
export const upsetsPatches = ({ set }: Step): boolean => isMove(set) || marks(set) || set.deleted !== undefined;

/** Under today's rules, a move's reason replaces no result. */
export const isNeedless = ({ converted, week }: LoggedChange<'activity'>, before: Activity): boolean =>
  Boolean(converted?.explainsMove && promiseFor(before, week)?.outcome);

/**
 * After a task's last converted change. A new start day, before the upgrade or since, may have put days of an open
 * promise in another week, which is then promised too. Weeks that had ended by the upgrade stay as they were.
 */
export function withWeeksCutAnew(before: Activity, last: LoggedChange<'activity'>, calendar: Calendar): Activity {
  const from = last.converted?.upgradedIn;
  if (!from || !calendar.startChanges) return before;
  const activity = workingCopyOf(before);
  for (const promise of before.promises) {
    if (promise.week < from || !isOpen(promise, from) || isCutShort(promise)) continue;
    const weeks = weeksOf(promise.days, calendar);
    if (weeks.every((week) => week === promise.week) || weeks[0] < from) continue;
    patchPromise(activity, promise.week, { left: true }, last);
    for (const week of weeks) {
      const other = week !== promise.week && promiseFor(before, week);
      if (other && lastingStanding(other)) continue;
      const { ownerId, enteredIn, firm, firmAt } = promise;
      const values = { ownerId, enteredIn, firm, firmAt, left: false, days: daysIn(promise.days, week, calendar) };
      patchPromise(activity, week, { ...values, ...(!promise.slipped && { firmDays: null }) }, last);
    }
  }
  return withMirror(activity, last.atWeek, calendar);
}
