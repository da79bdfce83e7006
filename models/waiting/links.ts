// A task waits for constraints and for other tasks. Both are ids in its `waitsFor`.
import type { Activity } from '../types';

export type ActivityOf = (id: string) => Activity | undefined;

export const waitsFor = (activity: Activity, id: string): boolean => activity.waitsFor.some((link) => link.id === id);

/** A deleted task holds nothing up. Its links stay, and count again once it is restored. */
export const tasksFollowedBy = (activity: Activity, activityOf: ActivityOf): Activity[] =>
  activity.waitsFor.flatMap(({ id }) => activityOf(id) ?? []).filter(({ deleted }) => !deleted);

const waitingByList = new WeakMap<readonly Activity[], Map<string, Activity[]>>();

/** The unfinished tasks that wait for a constraint or a task. */
export function tasksBehind(id: string, plan: { backlog(): readonly Activity[] }): readonly Activity[] {
  const unfinished = plan.backlog();
  let byId = waitingByList.get(unfinished);
  if (!byId) {
    waitingByList.set(unfinished, (byId = new Map<string, Activity[]>()));
    for (const activity of unfinished) {
      if (activity.finished) continue;
      for (const link of activity.waitsFor) (byId.get(link.id) ?? byId.set(link.id, []).get(link.id)!).push(activity);
    }
  }
  return byId.get(id) ?? [];
}

/** The circle that waiting for these would close, from `activity` back to it. */
export function circleThrough(
  activity: Activity,
  ids: readonly string[],
  activityOf: ActivityOf,
): Activity[] | undefined {
  // Each task that has been reached, with the one that waits for it. A Map's loop also visits what it adds.
  const reachedFrom = new Map<string, Activity>(ids.map((id) => [id, activity]));
  for (const [id, follower] of reachedFrom) {
    if (id === activity.id) {
      const circle = [activity];
      for (let each = follower; each !== activity; each = reachedFrom.get(each.id)!) circle.push(each);
      return [...circle, activity].reverse();
    }
    const task = activityOf(id);
    if (task?.deleted === false)
      for (const link of task.waitsFor) if (!reachedFrom.has(link.id)) reachedFrom.set(link.id, task);
  }
}
