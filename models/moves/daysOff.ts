import { type Days, without } from '../plan/days';
import { taskDaysOf } from '../plan/taskDays';
import { weekOf } from '../plan/weeks';
import type { Activity, Day, Draft, Project, Week, WeekRules } from '../types';
import type { Move, MoveContext } from './moveTypes';

/** An ended week keeps its days off as they were. */
export const isClosable = (day: Day, rules: WeekRules, thisWeek: Week): boolean => weekOf(day, rules) >= thisWeek;

export const closeDay = ({ id }: Pick<Project, 'id'>, day: Day): Draft<'project'> => ({
  kind: 'project',
  targetId: id,
  set: { closeDays: [day] },
});

/** It moves nothing back. */
export const openDay = ({ id }: Project, day: Day): Draft<'project'> => ({
  kind: 'project',
  targetId: id,
  set: { openDays: [day] },
});

/** A push for each task that is still to be worked on that day or days, promised or not. */
export function pushesOff(off: Day | Days, unfinished: readonly Activity[], { plan, thisWeek }: MoveContext): Move[] {
  const calendar = plan.setup.project;
  const closed = [off].flat();
  const isClosed = (day: Day): boolean => closed.includes(day);
  return unfinished
    .filter(({ days, finished }) => !finished && days.some(isClosed))
    .flatMap((activity): Move[] => {
      const { promised, planned } = taskDaysOf(activity, thisWeek, calendar);
      const promisedDay = promised.find(isClosed);
      const day = promisedDay ?? planned.find(isClosed);
      const week = promisedDay ? weekOf(promisedDay, calendar) : null;
      return day ? [{ kind: 'push', activity, week, day, alsoOff: without(closed, [day]) }] : [];
    });
}
