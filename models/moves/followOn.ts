import { canEditWorkOf } from '../plan/rights';
import { taskDaysOf } from '../plan/taskDays';
import { addWorkingDays } from '../plan/workingDays';
import type { Activity, Day } from '../types';
import { daysStillToDo } from '../waiting/constraints';
import { tasksBehind } from '../waiting/links';
import type { Move, MoveContext, PlanView } from './moveTypes';
import { previewMove } from './planMove';

type LinkedPlan = PlanView & { backlog(): readonly Activity[] };

/** Everything that follows from these tasks, each after all that it follows. A circle is cut where it closes. */
function inOrderOfWork(moved: readonly Activity[], plan: LinkedPlan): Activity[] {
  const seen = new Set<string>();
  const lastFirst: Activity[] = [];
  // With a stack of its own, since a schedule's chain can be thousands of tasks long.
  const stack = moved.map((activity) => ({ activity, isOpened: false }));
  for (let top = stack.pop(); top; top = stack.pop()) {
    const { activity, isOpened } = top;
    if (isOpened) lastFirst.push(activity);
    if (isOpened || seen.has(activity.id)) continue;
    seen.add(activity.id);
    stack.push(
      { activity, isOpened: true },
      ...tasksBehind(activity.id, plan).map((each) => ({ activity: each, isOpened: false })),
    );
  }
  return lastFirst.reverse();
}

export interface FollowOn {
  moves: Move[];
  /** Those that start too early and stay: their days are promised, or not the user's to edit. */
  left: Activity[];
}

/** "Move what follows too", once `moved` are in the plan with their new days. */
export function followOn(moved: readonly Activity[], context: MoveContext & { plan: LinkedPlan }): FollowOn {
  const { plan, me, thisWeek, today } = context;
  const { setup } = plan;
  if (moved.every(({ id }) => tasksBehind(id, plan).length === 0)) return { moves: [], left: [] };
  const lastDayOf = (activity: Activity): Day => daysStillToDo(activity, thisWeek, setup).at(-1) ?? '';
  const newEnds = new Map(moved.map((activity) => [activity.id, lastDayOf(activity)]));
  const result: FollowOn = { moves: [], left: [] };

  for (const activity of inOrderOfWork(moved, plan)) {
    const end = activity.waitsFor.reduce(
      (last, { id }) => ((newEnds.get(id) ?? '') > last ? newEnds.get(id)! : last),
      '',
    );
    const [start] = daysStillToDo(activity, thisWeek, setup);
    if (newEnds.has(activity.id) || !start || end <= start) continue;
    const next = addWorkingDays(end, 1, setup.project);
    const move: Move = { kind: 'schedule', activity, week: null, to: { start: next > today ? next : today } };
    const isFree =
      taskDaysOf(activity, thisWeek, setup.project).planned[0] === start &&
      canEditWorkOf(setup, me, activity.companyId);
    const preview = isFree && previewMove(move, context);
    if (!preview || typeof preview === 'string') result.left.push(activity);
    else {
      result.moves.push(move);
      newEnds.set(activity.id, lastDayOf(preview.after));
    }
  }
  return result;
}
