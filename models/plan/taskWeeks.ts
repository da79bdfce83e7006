// One task as its sheet shows it.
import { type Commitment, commitmentOf } from './promises';
import type { Activity, Week, WeekRules } from '../types';
import { daysIn, type Days } from './days';
import { countedIn, taskDaysOf, weeksCounting } from './taskDays';

export interface TaskWeek {
  week: Week;
  /** The card's, or the task's in a week that has no card. */
  days: Days;
  card?: Commitment;
}

/** Every week in which the task has a day or a card, in order. */
export function weeksOfTask(activity: Activity, thisWeek: Week, rules: WeekRules): TaskWeek[] {
  const weeks = new Set([
    ...weeksCounting(activity, activity.days, rules),
    ...activity.promises.map(({ week }) => week),
  ]);
  return [...weeks].sort().flatMap((week) => {
    const card = commitmentOf(activity, week, thisWeek);
    const days = card?.promise.days ?? daysIn(activity.days, week, rules);
    return days.length > 0 ? { week, days, card } : [];
  });
}

/** That week's card, or else the miss that waits, or else the present promise. None for a week that is yet to be promised. */
export function cardToShow(activity: Activity, week: Week, thisWeek: Week, rules: WeekRules): Commitment | undefined {
  const own = commitmentOf(activity, week, thisWeek);
  const { leftOver, planned } = taskDaysOf(activity, thisWeek, rules);
  if (own || daysIn(planned, week, rules).length > 0) return own;
  const missed = activity.finished ? undefined : leftOver.at(-1);
  return commitmentOf(activity, missed ? countedIn(activity, missed, rules) : activity.committedWeek, thisWeek);
}
