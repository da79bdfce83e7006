import { isPlanner } from '../plan/rights';
import { promiseFor } from '../ppc/promises';
import type { Activity, Day, Member, Week } from '../types';

/** continue: it stays, and a copy goes there. missed: it moves, with a reason. withdrawn: it moves, uncounted. */
export type LeaveChoice = 'continue' | 'missed' | 'withdrawn';

/** What to ask before an activity leaves its week. Empty when it moves freely. */
export function leaveChoices(activity: Activity, member: Member, today: Day, thisWeek: Week): LeaveChoice[] {
  const promise = promiseFor(activity, activity.committedWeek);
  if (!promise || promise.outcome || promise.week > thisWeek) return [];
  const mayWithdraw = promise.week === thisWeek && (promise.plannedFinish >= today || isPlanner(member));
  return mayWithdraw ? ['continue', 'missed', 'withdrawn'] : ['continue', 'missed'];
}
