import { isPlanner } from '../plan/rights';
import { isFirm, lastingStanding, promiseFor } from '../ppc/promises';
import type { Activity, Day, Instant, Member, Week, WeekPromise } from '../types';

/** continue: it stays, and a copy goes there. missed: it moves, with a reason. withdrawn: it moves, uncounted. */
export type LeaveChoice = 'continue' | 'missed' | 'withdrawn';

/** `today` and `thisWeek` are read in the project's zone. */
export interface Moment {
  now: Instant;
  today: Day;
  thisWeek: Week;
}

/** The activity's present promise, if a move could still spoil it: it is firm, counts, and has no result yet. */
export function promiseAtStake(activity: Activity, { now, thisWeek }: Moment): WeekPromise | undefined {
  const promise = promiseFor(activity, activity.committedWeek);
  return promise && lastingStanding(activity, promise) === 'open' && isFirm(promise, now, thisWeek)
    ? promise
    : undefined;
}

export function slipsTo(activity: Activity, finish: Day, moment: Moment): boolean {
  const promise = promiseAtStake(activity, moment);
  return promise !== undefined && finish > promise.plannedFinish;
}

/** What to ask before an activity leaves its week. Empty when it moves freely. */
export function leaveChoices(activity: Activity, member: Member, moment: Moment): LeaveChoice[] {
  const promise = promiseAtStake(activity, moment);
  // Work that was dropped on a week already past counts as nothing there once it leaves.
  if (!promise || (promise.enteredIn > promise.week && !promise.heldAtEnd)) return [];
  const mayWithdraw = promise.week === moment.thisWeek && (promise.plannedFinish >= moment.today || isPlanner(member));
  return mayWithdraw ? ['continue', 'missed', 'withdrawn'] : ['continue', 'missed'];
}
