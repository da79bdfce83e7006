import { addWeeks, daysBetween, weekOf } from '../plan/weeks';
import type { WorkCalendar } from '../plan/workingDays';
import { promiseFor } from '../ppc/promises';
import type { Activity, Day, Span, Week } from '../types';
import { joinedRemainder, type PlanView } from './remainders';
import { lengthOf, runFrom, shiftedTo, spanOf, type Split, splitAtWeekEnd, suggestStart } from './spans';

/**
 * Where work is to start; null is the backlog. Without a finish it keeps its length. Either way it takes along the
 * remainder that is joined to it, and is split again where it runs past the week's end.
 */
export type Destination = { week: Week; plannedStart: Day; plannedFinish?: Day } | null;
export type LaneChange = Partial<Pick<Activity, 'companyId' | 'locationId'>>;

/** The card and the remainder that is joined to it, as one stretch from that day. */
export function wholeFrom(start: Day, activity: Activity, plan: PlanView): Span {
  const calendar = plan.setup.project;
  const remainder = joinedRemainder(activity, plan);
  if (!remainder) return shiftedTo(start, activity, calendar);
  return runFrom(start, lengthOf(activity, calendar) + lengthOf(remainder, calendar), calendar);
}

/** The days that the work would take from that start. From its own, as in a change of lane, they stay as they are. */
export function previewMove(activity: Activity, plannedStart: Day, plan: PlanView): Split {
  const remainder = plannedStart === activity.plannedStart && joinedRemainder(activity, plan);
  if (!remainder) return splitAtWeekEnd(wholeFrom(plannedStart, activity, plan), plan.setup.project);
  return { week: activity.committedWeek as Week, promised: spanOf(activity as Span), rest: spanOf(remainder) };
}

/** A week keeps its result, so work that came back to it would not be open again. */
export function hasResultIn(activity: Activity, week: Week): boolean {
  const promise = promiseFor(activity, week);
  return Boolean(promise && (promise.outcome ?? promise.cutShort));
}

const FAR_DAYS = 7;

/** For backlog work with dates that somebody chose: those that only came along from an earlier promise mean nothing. */
export function isFarFrom({ committedWeek, plannedStart, promises }: Activity, day: Day): boolean {
  if (committedWeek || !plannedStart || promises.some((promise) => promise.plannedStart === plannedStart)) return false;
  return Math.abs(daysBetween(plannedStart, day)) >= FAR_DAYS;
}

/** Where an activity goes in `week` unless the user says otherwise. */
export const suggestDestination = (
  activity: Activity,
  week: Week,
  calendar: WorkCalendar,
  today: Day,
): NonNullable<Destination> => ({ week, plannedStart: suggestStart(activity, week, calendar, today) });

/** The week after a miss, or the running one when that week is already over too. */
export function replanWeek(missedWeek: Week, thisWeek: Week): Week {
  const following = addWeeks(missedWeek, 1);
  return following > thisWeek ? following : thisWeek;
}

/**
 * The week to which Commit takes backlog work: that of its own dates, unless they are past or it has left that week
 * for good, or else the one shown on the board.
 */
export function commitWeek(activity: Activity, shownWeek: Week, thisWeek: Week, calendar: WorkCalendar): Week {
  const own = activity.plannedStart && weekOf(activity.plannedStart, calendar);
  if (own && own >= thisWeek && !promiseFor(activity, own)) return own;
  let week = shownWeek;
  while (hasResultIn(activity, week)) week = replanWeek(week, thisWeek);
  return week;
}
