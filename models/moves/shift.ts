import { taskDaysOf } from '../plan/taskDays';
import { addWorkingDays } from '../plan/workingDays';
import { isOpen, promiseFor } from '../plan/promises';
import type { Activity, Week } from '../types';
import type { Move, MoveContext } from './moveTypes';

/**
 * Moves work `count` working days later, or earlier when that is negative: the open card of `week` with what follows it,
 * or without a week the days that nobody has promised and that are not past. Null when there is no such work.
 */
export function shiftMove(activity: Activity, week: Week | null, count: number, context: MoveContext): Move | null {
  const { plan, today, thisWeek } = context;
  const calendar = plan.setup.project;
  if (week) {
    const promise = promiseFor(activity, week);
    if (!promise || !isOpen(promise, thisWeek)) return null;
    return { kind: 'place', activity, week, to: { start: addWorkingDays(promise.plannedStart, count, calendar) } };
  }
  const { planned } = taskDaysOf(activity, thisWeek, calendar);
  // Work that should have begun moves whole, if that brings it to today or later.
  const isWhole = planned.length > 0 && addWorkingDays(planned[0], count, calendar) >= today;
  const from = isWhole ? planned[0] : planned.find((day) => day >= today);
  if (!from) return null;
  return { kind: 'schedule', activity, week, from, to: { start: addWorkingDays(from, count, calendar) } };
}
