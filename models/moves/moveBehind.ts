import type { Move, MoveContext } from './moveTypes';
import { shiftMove } from './shift';
import { canEditWorkOf } from '../plan/rights';
import { heldOverOf, taskDaysOf } from '../plan/taskDays';
import { addDays } from '../plan/weeks';
import { addWorkingDays } from '../plan/workingDays';
import type { Activity } from '../types';

function moveOf(activity: Activity, count: number, context: MoveContext): Move | null {
  const { plan, today, thisWeek } = context;
  const calendar = plan.setup.project;
  const days = taskDaysOf(activity, thisWeek, calendar);
  const [held] = heldOverOf(activity, days, calendar);
  if (!held) return shiftMove(activity, null, count, context);
  const [wanted, earliest] = [addWorkingDays(held, count, calendar), addWorkingDays(addDays(today, -1), 1, calendar)];
  return count > 0
    ? { kind: 'schedule', activity, week: null, to: { start: wanted > earliest ? wanted : earliest } }
    : null;
}

/**
 * "Move its tasks", by `count` working days. Only unpromised days move: a promise is its owner's word, and is changed on
 * its own card. Days that were held up in an ended week come along, to today or later.
 */
export const movesBehind = (tasks: readonly Activity[], count: number, context: MoveContext): Move[] =>
  tasks
    .filter(({ companyId }) => canEditWorkOf(context.plan.setup, context.me, companyId))
    .flatMap((activity) => moveOf(activity, count, context) ?? []);
