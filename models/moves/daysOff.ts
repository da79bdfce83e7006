import { taskDaysOf } from '../plan/taskDays';
import { weekOf } from '../plan/weeks';
import type { Activity, Day, Draft, Project } from '../types';
import type { Move, MoveContext } from './moveTypes';

export const closeDay = ({ id }: Pick<Project, 'id'>, day: Day): Draft => ({
  kind: 'project',
  targetId: id,
  set: { closeDays: [day] },
});

/** It moves nothing back. */
export const openDay = ({ id }: Pick<Project, 'id'>, day: Day): Draft => ({
  kind: 'project',
  targetId: id,
  set: { openDays: [day] },
});

/** A push for each task that is still to be worked on that day, promised or not. */
export function pushesOff(day: Day, unfinished: readonly Activity[], { plan, thisWeek }: MoveContext): Move[] {
  const calendar = plan.setup.project;
  return unfinished
    .filter(({ days }) => days.includes(day))
    .flatMap((activity): Move[] => {
      const { promised, planned } = taskDaysOf(activity, thisWeek, calendar);
      if (promised.includes(day)) return [{ kind: 'push', activity, week: weekOf(day, calendar), day }];
      return planned.includes(day) ? [{ kind: 'push', activity, week: null, day }] : [];
    });
}
