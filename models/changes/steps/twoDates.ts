// A change may give two dates in place of the task's days. The server then stores the days between them beside the
// dates, and those replace the days of the change's week that are not done.
import { daysIn, inOrder, without, type Days } from '../../plan/days';
import { taskDaysOf } from '../../plan/taskDays';
import type { Activity, Calendar, Week } from '../../types';
import { rulesKnownTo } from '../newWeekStart';
import { givesResult, hasTwoDates, setsWeek, type Step } from './step';

function replacedDays(activity: Activity, step: Step, calendar: Calendar): Days {
  const { done, leftOver, dismissed, passed, planned, promised } = taskDaysOf(activity, step.atWeek, calendar);
  const notDoneIn = (week: Week): Days => without(daysIn(activity.days, week, rulesKnownTo(step, calendar)), done);
  const seen = step.week ? notDoneIn(step.week) : [];
  if (seen.length > 0 && activity.committedWeek) return seen;
  // Somebody has moved the work since, and it must not be in both places.
  if (activity.committedWeek) return promised.length > 0 ? promised : notDoneIn(activity.committedWeek);
  return [...leftOver, ...dismissed, ...passed, ...planned];
}

/** The step with all the days that it leaves the task. */
export function withAllDays(activity: Activity, step: Step, calendar: Calendar): Step {
  const { set, week } = step;
  if (!hasTwoDates(set) || !set.days) return step;
  const days = inOrder([...without(activity.days, replacedDays(activity, step, calendar)), ...set.days]);
  const promises = week && !setsWeek(set) && !givesResult(set);
  return { ...step, set: { ...set, days, ...(promises && { committedWeek: week }) } };
}
