// A hand-off only warns. Nothing moves unless somebody moves it.
import { heldOverOf, taskDaysOf } from '../plan/taskDays';
import type { Activity, Day, Setup, Week } from '../types';
import { daysStillToDo, isWaiting } from './constraints';
import { tasksFollowedBy, type ActivityOf } from './links';

/** late: the task that it follows ends after it starts. */
export type HandOffTrouble = 'missed' | 'late' | 'waiting';

export interface BrokenHandOff {
  follows: Activity;
  trouble: HandOffTrouble;
}

interface Plan {
  setup: Setup;
  activity: ActivityOf;
}

/** Work that is finished or taken as worked holds nothing up. */
function troubleWith(before: Activity, start: Day, setup: Setup, thisWeek: Week): HandOffTrouble | undefined {
  const days = daysStillToDo(before, thisWeek, setup);
  if (days.length === 0 && before.days.length > 0) return undefined;
  const kinds = taskDaysOf(before, thisWeek, setup.project);
  const isHeld = heldOverOf(before, kinds, setup.project).length > 0 && isWaiting(before, setup);
  if (kinds.leftOver.length > 0 && !isHeld) return 'missed';
  if (days[days.length - 1] > start) return 'late';
  return isWaiting(before, setup) ? 'waiting' : undefined;
}

export function brokenHandOffsOf(
  activity: Activity,
  { setup, activity: activityOf }: Plan,
  thisWeek: Week,
): BrokenHandOff[] {
  const followed = tasksFollowedBy(activity, activityOf);
  const [start] = followed.length > 0 ? daysStillToDo(activity, thisWeek, setup) : [];
  return (start ? followed : []).flatMap((follows) => {
    const trouble = troubleWith(follows, start, setup, thisWeek);
    return trouble ? { follows, trouble } : [];
  });
}
