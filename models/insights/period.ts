import { addWeeks, daysOf, lastDayOf } from '../plan/weeks';
import { insightWeeks } from './counts';
import type { Week, WeekRules } from '../types';

/** `2027-01` */
export type Month = `${number}-${number}`;

/** Last week, the last 12 weeks and the whole job. */
export const NAMED_PERIODS = ['lastWeek', 'recent', 'job'] as const;

export type Period = (typeof NAMED_PERIODS)[number] | Month;

export interface Timeline {
  /** Every week that has a promise, oldest first. */
  promisedWeeks: readonly Week[];
  thisWeek: Week;
  rules: WeekRules;
}

/** A week is never divided: it belongs to the month of its middle day. */
function monthOf(week: Week, rules: WeekRules): Month {
  const last = lastDayOf(week, rules);
  // Listing the days of a whole job is slow, and even of 13 days the middle one is only six before the last.
  const days = Number(last.slice(8)) > 6 ? [last] : daysOf(week, rules);
  return days[Math.floor(days.length / 2)].slice(0, 7) as Month;
}

function jobWeeks({ promisedWeeks: [first], thisWeek }: Timeline): Week[] {
  const weeks: Week[] = [];
  for (let week = first; week && week < thisWeek; week = addWeeks(week, 1)) weeks.push(week);
  return [...weeks, thisWeek];
}

/** This month and every earlier one that has a promise, latest first. */
export function monthsOf({ promisedWeeks, thisWeek, rules }: Timeline): Month[] {
  const begun = [...promisedWeeks.filter((week) => week < thisWeek), thisWeek];
  return [...new Set(begun.map((week) => monthOf(week, rules)))].reverse();
}

/** Oldest first, never empty for a month of `monthsOf`, and never past this week. */
export function weeksOf(period: Period, timeline: Timeline): Week[] {
  if (period === 'lastWeek') return [addWeeks(timeline.thisWeek, -1)];
  if (period === 'recent') return insightWeeks(timeline.thisWeek);
  const weeks = jobWeeks(timeline);
  return period === 'job' ? weeks : weeks.filter((week) => monthOf(week, timeline.rules) === period);
}
