// What each of a task's days stands for.
import { isCutShort, isDone, isFixed, lastingStanding, promiseFor } from './promises';
import type { Activity, Day, Week, WeekPromise, WeekRules } from '../types';
import { daysIn, type Days } from './days';
import { weekOf } from './weeks';

export interface TaskDays {
  done: Day[];
  /** In a week whose promise is open. */
  promised: Day[];
  /** In a week with no promise that has yet to end. */
  planned: Day[];
  /** In a week that ended with no promise. They are taken as worked. */
  passed: Day[];
  /** Promised and not done, or held up by a constraint. They wait among the misses until they are carried or dismissed. */
  leftOver: Day[];
  dismissed: Day[];
  /** What stayed of a promise that was cut short, once its week has ended. They too are taken as worked. */
  stayed: Day[];
}

const isAnsweredFor = (promise: WeekPromise | undefined): boolean =>
  Boolean(promise && !promise.doneIn && lastingStanding(promise));

/** The week that answers for a day. That is its own, except that a card of release 0.1.0 may lie outside its week. */
export function countedIn(activity: Activity, day: Day, rules: WeekRules): Week {
  const week = weekOf(day, rules);
  if (isAnsweredFor(promiseFor(activity, week))) return week;
  return activity.promises.find((each) => isAnsweredFor(each) && each.days.includes(day))?.week ?? week;
}

export const weeksCounting = (activity: Activity, days: Days, rules: WeekRules): Week[] => [
  ...new Set(days.map((day) => countedIn(activity, day, rules))),
];

function kindOf(day: Day, activity: Activity, thisWeek: Week, rules: WeekRules): keyof TaskDays {
  if (activity.promises.some((each) => isDone(each) && each.days.includes(day))) return 'done';
  const week = countedIn(activity, day, rules);
  const promise = promiseFor(activity, week);
  const notDone = week <= (activity.dismissedMiss ?? '') ? 'dismissed' : 'leftOver';
  if (!promise || !isAnsweredFor(promise)) {
    return week >= thisWeek ? 'planned' : activity.heldDays?.includes(day) ? notDone : 'passed';
  }
  if (!isFixed(promise, thisWeek) && week >= thisWeek) return promise.left ? 'planned' : 'promised';
  if (isCutShort(promise) && !promise.outcome && !promise.reason && !promise.left) return 'stayed';
  return notDone;
}

export function taskDaysOf(activity: Activity, thisWeek: Week, rules: WeekRules): TaskDays {
  const days: TaskDays = { done: [], promised: [], planned: [], passed: [], leftOver: [], dismissed: [], stayed: [] };
  for (const day of activity.days) days[kindOf(day, activity, thisWeek, rules)].push(day);
  return days;
}

/** The days left over that no promise covers: a constraint held them up. None while a miss is left over too. */
export function heldOverOf(activity: Activity, { leftOver }: TaskDays, rules: WeekRules): Day[] {
  return leftOver.some((day) => isAnsweredFor(promiseFor(activity, countedIn(activity, day, rules)))) ? [] : leftOver;
}

/** The week whose Complete finishes the task: its last, if all its days there are done. */
export function finishedIn({ days, promises }: Activity, rules: WeekRules): Week | null {
  const last = promises.find((promise) => isDone(promise) && promise.days.includes(days[days.length - 1]));
  return last && daysIn(days, last.week, rules).every((day) => last.days.includes(day)) ? last.week : null;
}

/** No move plans a day in a week that has a result, or whose promise has ended. */
export function isClosedFor(activity: Activity, week: Week, thisWeek: Week): boolean {
  const promise = promiseFor(activity, week);
  if (!promise) return false;
  const mayComeBack = promise.left && !promise.outcome && !promise.reason && !isCutShort(promise);
  return isFixed(promise, thisWeek) && !mayComeBack;
}
