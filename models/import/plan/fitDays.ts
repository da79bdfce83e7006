// A row's days, laid around those that an import must leave alone.
import { sameItems } from '../../lists';
import { type Days, inOrder, without } from '../../plan/days';
import { isClosedFor, taskDaysOf } from '../../plan/taskDays';
import { firstDayOf, weekOf } from '../../plan/weeks';
import type { Day, Setup, Week } from '../../types';
import type { ImportRow } from './entries';
import type { Task } from './tasks';

export interface Now {
  setup: Setup;
  thisWeek: Week;
}

interface Settled {
  /** Promised, done or left over, or in an earlier part of a stored split. */
  settled: Days;
  leftOver: boolean;
  /** The weeks that can be given no day. */
  closed: ReadonlySet<Week>;
}

const NEVER_PROMISED: Settled = { settled: [], leftOver: false, closed: new Set() };

export function settledDaysOf({ activity, parts }: Task, { setup, thisWeek }: Now): Settled {
  if (parts.length === 1 && activity.promises.length === 0) return NEVER_PROMISED;
  const closed = new Set(
    parts.flatMap((part) =>
      part.promises
        .filter(({ left, doneIn, outcome, week }) => (!left && !doneIn) || outcome || isClosedFor(part, week, thisWeek))
        .map(({ week }) => week),
    ),
  );
  // Days that a constraint held up were never promised, so they follow the file.
  const { leftOver } = taskDaysOf({ ...activity, heldDays: undefined }, thisWeek, setup.project);
  const settled = inOrder([
    ...parts.slice(0, -1).flatMap(({ days }) => days),
    ...activity.days.filter((day) => closed.has(weekOf(day, setup.project))),
    ...leftOver,
  ]);
  return { settled, leftOver: leftOver.length > 0, closed };
}

/**
 * The task's days if it followed the file. Its settled days count toward the file's length, and take the place of the
 * file's first days, so that the finish is the file's.
 */
export function fitted(wanted: Days, task: Task, now: Now): Days {
  if (task.activity.finished) return task.days;
  const { settled, closed } = settledDaysOf(task, now);
  if (settled.length === 0 && closed.size === 0) return wanted;
  const free = without(wanted, settled).filter((day) => !closed.has(weekOf(day, now.setup.project)));
  const lacking = wanted.length - settled.length;
  return inOrder([...settled, ...(lacking > 0 ? free.slice(-lacking) : [])]);
}

/**
 * A lookahead that rolls on shows a running task without the days of the weeks that have ended. They are still part
 * of its length, or the days done would be counted against those that remain.
 */
export function withDaysRolledOff({ days, row }: ImportRow, before: Days, sheetStart: Day, task: Task, now: Now): Days {
  if (days.length === 0 || before.length === 0 || before[0] >= days[0]) return days;
  const weekStart = firstDayOf(now.thisWeek, now.setup.project);
  const ended = before.filter((day) => day < weekStart && day < days[0]);
  const rest = before.slice(ended.length);
  if (sameItems(rest, days)) return before;
  // Only a grid cannot show what lies before it. A row as long as before has moved as a whole.
  if (!row.days || rest.length === 0 || days.length === before.length) return days;
  const { leftOver } = taskDaysOf(task.activity, now.thisWeek, now.setup.project);
  const worked = without(ended, leftOver).filter((day) => day < sheetStart && task.days.includes(day));
  return [...worked, ...days];
}
