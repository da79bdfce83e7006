import { inOrder, type Days } from '../../plan/days';
import { copyActivity } from '../../plan/fields';
import { finishedIn, taskDaysOf } from '../../plan/taskDays';
import { isFixed } from '../../plan/promises';
import type { Activity, Week, WeekRules } from '../../types';

/** The first open promise, or else the latest. None after "To backlog". */
function mirrored({ promises, status }: Activity, thisWeek: Week): Activity['promises'][number] | undefined {
  const shown = promises.filter(({ left, doneIn }) => !left && !doneIn);
  return shown.find((promise) => !isFixed(promise, thisWeek)) ?? (status === 'backlog' ? undefined : shown.at(-1));
}

function daysToDo(activity: Activity, thisWeek: Week, rules: WeekRules): Days {
  if (activity.promises.length === 0) return activity.days;
  const { leftOver, dismissed, passed, planned } = taskDaysOf(activity, thisWeek, rules);
  return inOrder([...leftOver, ...dismissed, ...passed, ...planned]);
}

/** Writes the fields that follow from its days and promises. `activity` must be the caller's own copy. */
export function writeMirror(activity: Activity, thisWeek: Week, rules: WeekRules): Activity {
  const promise = mirrored(activity, thisWeek);
  const days = promise?.days ?? daysToDo(activity, thisWeek, rules);
  activity.finished = finishedIn(activity, rules) !== null;
  activity.status = promise ? (promise.outcome ?? (promise.reason ? 'incomplete' : 'committed')) : 'backlog';
  activity.committedWeek = promise?.week ?? null;
  activity.plannedStart = days[0] ?? null;
  activity.plannedFinish = days.at(-1) ?? null;
  return activity;
}

export const withMirror = (activity: Activity, thisWeek: Week, rules: WeekRules): Activity =>
  writeMirror(copyActivity(activity), thisWeek, rules);
