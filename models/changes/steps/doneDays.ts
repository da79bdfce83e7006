// Done days are always among a task's days, and done work is never promised twice.
import { daysIn, inOrder, without, type Days } from '../../plan/days';
import { finishedIn } from '../../plan/taskDays';
import { isDone } from '../../plan/promises';
import type { Day, Week, WeekRules } from '../../types';
import type { Working } from './step';

/** A promise after the week that finished the task is already done. */
export function markAlreadyDone(activity: Working, rules: WeekRules): void {
  const week = finishedIn(activity, rules);
  if (week) for (const promise of activity.promises) if (promise.week > week) promise.doneIn ??= week;
}

/** Gives the task these days. Where they lack done ones, as many others come off their end. */
export function writeAroundDone(activity: Working, written: Days, rules: WeekRules): void {
  let days = written;
  const done: Day[] = [];
  for (const promise of activity.promises) {
    if (!isDone(promise)) continue;
    done.push(...promise.days);
    const lacking = without(promise.days, days);
    if (lacking.length === 0) continue;
    const taken = without(days, done).slice(-lacking.length);
    days = inOrder([...without(days, taken), ...lacking]);
    for (const later of activity.promises) {
      const hasLostAll = daysIn(taken, later.week, rules).length > 0 && daysIn(days, later.week, rules).length === 0;
      if (later.week > promise.week && hasLostAll) later.doneIn ??= promise.week;
    }
  }
  activity.days = days;
  markAlreadyDone(activity, rules);
}

/**
 * Late Completes, one after another, may each take only a part of a later complete card. Once the weeks before that
 * card hold as many done days as the task was last given, it is already done.
 */
export function dropDoneTwice(activity: Working, week: Week): void {
  const length = activity.overruled?.days.length ?? Infinity;
  let done = 0;
  for (const promise of activity.promises.filter(isDone)) {
    if (promise.week > week && done >= length) {
      promise.doneIn = week;
      activity.days = without(activity.days, promise.days);
    } else done += promise.days.length;
  }
}
