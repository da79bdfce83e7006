import { addDays, columnOf, daysBetween, daysOf, lastDayOf } from '../plan/weeks';
import type { Activity, Day, Span, Week, WeekRules } from '../types';

export function lengthInDays({ plannedStart, plannedFinish }: Pick<Activity, keyof Span>): number {
  return plannedStart && plannedFinish ? daysBetween(plannedStart, plannedFinish) + 1 : 1;
}

/** A card keeps its length, cut at the week's end. */
export function spanFrom(start: Day, days: number, week: Week, calendar: WeekRules): Span {
  const finish = addDays(start, Math.min(days, 7) - 1);
  const last = lastDayOf(week, calendar);
  return { plannedStart: start, plannedFinish: finish < last ? finish : last };
}

/**
 * The days to offer when an activity is committed to a week: its own dates if they start in it, else the same weekday
 * as in the week that it comes from, else the first day. A running week offers no day before today.
 */
export function suggestSpan(activity: Activity, week: Week, calendar: WeekRules, today: Day): Span {
  const days = daysOf(week, calendar);
  const { plannedStart, committedWeek } = activity;
  const column = plannedStart && committedWeek ? columnOf(plannedStart, committedWeek, calendar) : 0;
  const start =
    plannedStart && days.includes(plannedStart) ? plannedStart : days[Math.max(column, days.indexOf(today))];
  return spanFrom(start, lengthInDays(activity), week, calendar);
}
