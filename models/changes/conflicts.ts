import { daysIn, datesOf, weeksOf, without } from '../plan/days';
import { canChangeResult, canMark } from '../plan/rights';
import { isClosedFor } from '../plan/taskDays';
import { missReasonOf, promiseFor, reasonDetails } from '../plan/promises';
import type { Activity, ActivitySet, Conflict, Instant, Member, Reason, Setup, Week } from '../types';
import { applyChange } from './applyChange';
import { rulesOf } from './applySetupChange';
import { checkChange } from './checkChange';
import { draft, type ActivityDraft } from './drafts';
import { startsOf } from './newWeekStart';
import { hasTwoDates, isMove, marks, setsWeek, weekWritten } from './steps/step';

type Value = ActivitySet[Exclude<keyof ActivitySet, 'said'>];
type Values = Record<string, Value>;

export interface ContestedField {
  field: string;
  /** What the losing change wrote. */
  mine: Value;
  /** What stands now. */
  current: Value;
}

const reasonFields = (reason: Reason | null | undefined): Values => ({
  reason: reason?.category ?? null,
  ...reasonDetails(reason),
});

/** Parts of a move or a result that tell how it is to apply, and are no values of the activity. */
const COMMANDS = ['carries', 'asked', 'keepsPromises', 'cardDays', 'allDone', 'cutShort'];
export const isCommand = (field: string): boolean => COMMANDS.includes(field);

/** The activity's values as a change that wrote `set` would have to find them to have nothing left to do. */
function standingValues(activity: Activity, { week, set }: Conflict): Values {
  const promise = promiseFor(activity, weekWritten({ week, set }));
  const isLinked = (id: string): boolean => activity.waitsFor.some((link) => link.id === id);
  const links = { attach: set.attach?.filter(isLinked), detach: set.detach?.filter((id) => !isLinked(id)) };
  const values: Values = { ...(activity as unknown as Values), ...links };
  // An outcome is compared with that of its own week.
  if (marks(set))
    return { ...values, status: promise?.outcome ?? 'committed', ...reasonFields(promise && missReasonOf(promise)) };
  if (set.committedWeek === null) return values;
  if (!promise || promise.left || promise.doneIn) return values;
  return { ...values, ...datesOf(promise.days), ownerId: promise.ownerId, committedWeek: promise.week };
}

/** Both values of each field in which a lost change differs from the activity. Empty once it has been put back. */
export function contestedFields(activity: Activity, conflict: Conflict): ContestedField[] {
  const { set, reason } = conflict;
  const standing = standingValues(activity, conflict);
  const written: Values = {
    ...(activity.deleted && { deleted: false }),
    ...(set as Values),
    ...(marks(set) && set.status !== 'complete' && reasonFields(reason)),
  };
  const unshown = [...COMMANDS, ...(isMove(set) ? ['status', 'dismissedMiss'] : []), hasTwoDates(set) && 'days'];
  return Object.entries(written)
    .map(([field, mine]) => ({ field, mine, current: standing[field] }))
    .filter(({ field, mine, current }) => !unshown.includes(field) && String(mine) !== String(current));
}

export interface PutBackContext {
  setup: Setup;
  me: Member;
  now: Instant;
  thisWeek: Week;
}

/**
 * The lost part of a change as a new and therefore later one. Null where it would not restore all of it, or would
 * plan days that are over.
 */
export function putBack(activity: Activity, conflict: Conflict, context: PutBackContext): ActivityDraft | null {
  const { setup, me, now, thisWeek } = context;
  const { week, set, reason, isUndo } = conflict;
  if (isUndo) return null;
  // Dates for a week that the task has left can only stand again with their promise.
  const promises = week && hasTwoDates(set) && !setsWeek(set) && { status: 'committed' as const, committedWeek: week };
  const again = { ...draft(activity.id, week, { ...set, ...promises }, reason), starts: startsOf(setup.project) };
  const checked = checkChange(again, { setup, member: me, activity });
  if (checked.problem) return null;

  const forCompany = (me.role === 'lastPlanner' && me.companyId) || undefined;
  const step = { ...checked.draft, at: now, atWeek: thisWeek, by: me.userId, forCompany };
  const after = applyChange(activity, step, rulesOf(setup));
  const isOver = (each: Week): boolean => each < thisWeek || isClosedFor(activity, each, thisWeek);
  const promised = again.set.committedWeek;
  // A carry with fewer days left keeps the first ones as worked, which plans nothing.
  const planned = weeksOf(without(after.days, activity.days), setup.project).filter(
    (each) => each > (set.dismissedMiss ?? ''),
  );
  const plansThePast =
    isMove(set) &&
    (planned.some(isOver) || (promised && isOver(promised) && daysIn(after.days, promised, setup.project).length > 0));
  return plansThePast || contestedFields(after, conflict).length > 0 ? null : again;
}

/** What keeps a lost change from standing, where that is more than somebody's later value. */
export function causeOfLoss(
  activity: Activity,
  { set, week }: Conflict,
  { setup, me, thisWeek }: Omit<PutBackContext, 'now'>,
): 'complete' | 'otherCompany' | 'weekEnded' | undefined {
  const promise = promiseFor(activity, week);
  if (isMove(set)) return activity.finished || promise?.outcome === 'complete' ? 'complete' : undefined;
  if (!marks(set) || !promise) return undefined;
  if (!canMark(setup, me, promise)) return 'otherCompany';
  const hasResult = promise.outcome ?? missReasonOf(promise);
  return hasResult && !canChangeResult(setup, me, promise, thisWeek) ? 'weekEnded' : undefined;
}
