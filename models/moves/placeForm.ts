import { countedIn } from '../plan/taskDays';
import { promiseFor } from '../plan/promises';
import type { Week } from '../types';
import { daysToCarry, lengthToMove, type Task } from './moveDays';
import type { Destination } from './moveTypes';
import { replanWeek, suggestStart } from './suggestions';

/** `carry` re-plans a miss with the days that are left. */
export type PlaceMode = 'move' | 'carry' | 'duplicate';

/** Where the form starts. A card starts where it is, so that a new lane alone changes nothing else. */
export function firstOffer(mode: PlaceMode, task: Task, shownWeek: Week): Required<Destination> {
  const { activity, week, calendar } = task;
  const card = promiseFor(activity, week);
  const length = mode === 'duplicate' ? (card ?? activity).days.length || 1 : lengthToMove(task);
  if (card && !card.left && mode !== 'carry') return { start: card.plannedStart, length };
  const missed = daysToCarry(task).at(-1);
  const into = missed ? replanWeek(activity, countedIn(activity, missed, calendar), calendar, task) : shownWeek;
  return { start: suggestStart(task, into), length };
}
