import { datesOf, inOrder, spanOf } from '../../plan/days';
import { copyActivity } from '../../plan/fields';
import { finishedIn, taskDaysOf } from '../../plan/taskDays';
import { isFixed } from '../../plan/promises';
import type { Activity, Week, WeekRules } from '../../types';

/** The first open promise, or else the latest. None after "To backlog". */
function mirrored({ promises, status }: Activity, thisWeek: Week): Activity['promises'][number] | undefined {
  const shown = promises.filter(({ left, doneIn }) => !left && !doneIn);
  return shown.find((promise) => !isFixed(promise, thisWeek)) ?? (status === 'backlog' ? undefined : shown.at(-1));
}

/** The activity with the fields that follow from its days and promises. */
export function withMirror(activity: Activity, thisWeek: Week, rules: WeekRules): Activity {
  const finished = finishedIn(activity, rules) !== null;
  const promise = mirrored(activity, thisWeek);
  if (promise) {
    const status = promise.outcome ?? (promise.reason ? 'incomplete' : 'committed');
    return Object.assign(
      copyActivity(activity),
      { finished, status, committedWeek: promise.week },
      spanOf(promise.days),
    );
  }
  const days = activity.promises.length > 0 && taskDaysOf(activity, thisWeek, rules);
  const toDo = days ? inOrder([...days.leftOver, ...days.dismissed, ...days.passed, ...days.planned]) : activity.days;
  return Object.assign(copyActivity(activity), { finished, status: 'backlog', committedWeek: null }, datesOf(toDo));
}
