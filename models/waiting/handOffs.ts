// A hand-off only warns. Nothing moves unless somebody moves it.
import type { Move, MoveContext } from '../moves/moveTypes';
import { previewMove } from '../moves/planMove';
import { canEditWorkOf } from '../plan/rights';
import { heldOverOf, taskDaysOf } from '../plan/taskDays';
import { addWorkingDays } from '../plan/workingDays';
import type { Activity, Day, Setup, Week } from '../types';
import { daysStillToDo, isWaiting } from './constraints';
import { tasksBehind, tasksFollowedBy, type ActivityOf } from './links';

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

type LinkedPlan = Plan & { backlog(): readonly Activity[] };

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
