import { compareText } from '../lists';
import { inOrder, type Days } from '../plan/days';
import { constraintOf, listOf, live } from '../plan/setup';
import { taskDaysOf } from '../plan/taskDays';
import { weekOf } from '../plan/weeks';
import { addWorkingDays } from '../plan/workingDays';
import type { Activity, Constraint, Day, Setup, Week } from '../types';
import { tasksBehind } from './links';

export const isOpenConstraint = ({ cleared, deleted }: Constraint): boolean => !cleared && !deleted;

/** Cleared ones too. */
export const constraintsOf = (activity: Activity, setup: Setup): Constraint[] =>
  activity.waitsFor.flatMap(({ id }) => constraintOf(setup, id) ?? []).filter(({ deleted }) => !deleted);

export const openConstraintsOf = (activity: Activity, setup: Setup): Constraint[] =>
  activity.finished ? [] : constraintsOf(activity, setup).filter(isOpenConstraint);

export const isWaiting = (activity: Activity, setup: Setup): boolean => openConstraintsOf(activity, setup).length > 0;

/** The task with the days on which it could not be worked. Returns the same object when it has none. */
export function withHeldDays(setup: Setup, activity: Activity): Activity {
  if (activity.waitsFor.length === 0 || activity.finished) return activity;
  const isHeld = (day: Day): boolean =>
    activity.waitsFor.some(({ id, since }) => {
      const constraint = constraintOf(setup, id);
      return (
        constraint?.deleted === false && day < (constraint.clearedOn ?? '~') && weekOf(day, setup.project) >= since
      );
    });
  const heldDays = activity.days.filter(isHeld);
  return heldDays.length > 0 ? { ...activity, heldDays } : activity;
}

/** Promised, planned and left over. */
export function daysStillToDo(activity: Activity, thisWeek: Week, setup: Setup): Days {
  if (activity.finished) return [];
  const { leftOver, promised, planned } = taskDaysOf(activity, thisWeek, setup.project);
  return inOrder([...leftOver, ...promised, ...planned]);
}

export interface ConstraintRow {
  constraint: Constraint;
  /** The unfinished tasks behind it, earliest first. */
  tasks: Activity[];
  /** The date that was typed, or else the working day before its first task starts. */
  neededBy: Day | null;
}

export interface ConstraintSource {
  setup: Setup;
  backlog(): readonly Activity[];
}

export function constraintRowOf(constraint: Constraint, plan: ConstraintSource, thisWeek: Week): ConstraintRow {
  const { setup } = plan;
  const dated = tasksBehind(constraint.id, plan)
    .map((activity) => ({ activity, start: daysStillToDo(activity, thisWeek, setup)[0] ?? '~' }))
    .sort((a, b) => compareText(a.start, b.start) || compareText(a.activity.title, b.activity.title));
  const start = dated[0]?.start ?? '~';
  const neededBy = constraint.neededBy ?? (start === '~' ? null : addWorkingDays(start, -1, setup.project));
  return { constraint, tasks: dated.map(({ activity }) => activity), neededBy };
}

const rowsOf = (constraints: readonly Constraint[], plan: ConstraintSource, thisWeek: Week): ConstraintRow[] =>
  constraints
    .map((constraint) => constraintRowOf(constraint, plan, thisWeek))
    .sort(
      (a, b) => compareText(a.neededBy ?? '~', b.neededBy ?? '~') || a.constraint.createdAt - b.constraint.createdAt,
    );

/** By the date on which they are needed, so late ones come first, and those with no date last. */
export const openConstraintRows = (plan: ConstraintSource, thisWeek: Week): ConstraintRow[] =>
  rowsOf(listOf(plan.setup, 'constraint').filter(isOpenConstraint), plan, thisWeek);

/** The same, with the cleared ones among them. */
export const constraintRows = (plan: ConstraintSource, thisWeek: Week): ConstraintRow[] =>
  rowsOf(live(listOf(plan.setup, 'constraint')), plan, thisWeek);
