// Where work goes unless the user says otherwise.
import { daysIn } from '../plan/days';
import { countedIn, isClosedFor, taskDaysOf } from '../plan/taskDays';
import { addWeeks, daysBetween, daysOf, weekdayOf, weekOf } from '../plan/weeks';
import { isWorkingDay, workingDaysIn, type WorkCalendar } from '../plan/workingDays';
import type { Activity, Calendar, Day, Week } from '../types';
import { daysToCarry, daysToMove, type Task } from './moveDays';
import type { Moment, Move } from './moveTypes';

type Today = Pick<Moment, 'today' | 'thisWeek'>;

/** The week's first working day that is not past, if it has one left. */
export const firstOpenDay = (week: Week, calendar: WorkCalendar, today: Day): Day | undefined =>
  workingDaysIn(week, calendar).find((day) => day >= today);

/**
 * The day to offer when work goes to a week: its own if that is in the week, else the weekday on which its card
 * starts, else the first working day. A running week offers no other day before today.
 */
export function suggestStart(task: Task, week: Week): Day {
  const { calendar, today } = task;
  const days = daysOf(week, calendar);
  const isCarried = daysToCarry(task).length > 0;
  const [own] = isCarried ? [] : daysToMove(task);
  if (days.includes(own)) return own;
  const left = days.includes(today) ? days.filter((day) => day >= today) : days;
  const sameWeekday = own && task.week && left.find((day) => weekdayOf(day) === weekdayOf(own));
  return sameWeekday || (left.find((day) => isWorkingDay(day, calendar)) ?? left[0]);
}

/** The first week from `from` on that has a working day left and no result of the task. */
export function firstOpenWeek(activity: Activity, from: Week, calendar: Calendar, { today, thisWeek }: Today): Week {
  let week = from > thisWeek ? from : thisWeek;
  while (!firstOpenDay(week, calendar, today) || isClosedFor(activity, week, thisWeek)) week = addWeeks(week, 1);
  return week;
}

/** The week to which a miss is re-planned. */
export const replanWeek = (activity: Activity, missedWeek: Week, calendar: Calendar, moment: Today): Week =>
  firstOpenWeek(activity, addWeeks(missedWeek, 1), calendar, moment);

/** What "Commit" does for a task in the backlog: it promises its next days where they lie, and other work the shown week. */
export function commitMove(activity: Activity, shownWeek: Week, calendar: Calendar, moment: Today): Move {
  const task: Task = { ...moment, activity, week: null, calendar };
  const leftOver = daysToCarry(task).at(-1);
  const { planned } = taskDaysOf(activity, moment.thisWeek, calendar);
  if (!leftOver && planned.length > 0) {
    const into = daysIn(planned, shownWeek, calendar).length > 0 ? shownWeek : weekOf(planned[0], calendar);
    return { kind: 'commit', activity, week: null, into };
  }
  const earliest = leftOver ? addWeeks(countedIn(activity, leftOver, calendar), 1) : shownWeek;
  const isShownOpen = earliest <= shownWeek && !isClosedFor(activity, shownWeek, moment.thisWeek);
  const week = isShownOpen ? shownWeek : firstOpenWeek(activity, earliest, calendar, moment);
  return { kind: 'place', activity, week: null, to: { start: suggestStart(task, week) } };
}

const FAR_DAYS = 7;

/** For backlog work with days that somebody chose: those that an earlier promise left behind mean nothing. */
export const isFarFrom = ({ promises, days }: Activity, day: Day): boolean =>
  promises.length === 0 && days.length > 0 && Math.abs(daysBetween(days[0], day)) >= FAR_DAYS;
