import type { Activity, Day, Instant, Reason, Week, WeekPromise } from '../types';

export const promiseFor = (activity: Activity, week: Week | null | undefined): WeekPromise | undefined =>
  activity.promises.find((promise) => promise.week === week);

/**
 * How a promise counts. `incomplete` and `unmarked` are both misses; an unmarked one still needs its reason.
 * `done` was completed in an earlier week, and counts as nothing here.
 */
export type Standing = 'complete' | 'incomplete' | 'unmarked' | 'open' | 'withdrawn' | 'done';

export const isMiss = (standing: Standing): boolean => standing === 'incomplete' || standing === 'unmarked';

/** Until it is firm, a promise moves or leaves with no question and no trace. */
export const isFirm = (promise: WeekPromise, now: Instant, thisWeek: Week): boolean =>
  promise.firm || promise.outcome !== null || (now >= promise.firmAt && thisWeek >= promise.week);

export const missReasonOf = (promise: WeekPromise): Reason | null => promise.reason ?? promise.cutShort;

/** How a promise counts for as long as its week has not ended. Null when it counts as nothing and is not shown. */
export function lastingStanding(activity: Activity, promise: WeekPromise): Standing | null {
  if (activity.deleted) return null;
  if (promise.doneIn) return activity.committedWeek === promise.week ? 'done' : null;
  if (promise.cutShort) return 'incomplete';
  if (promise.outcome) return promise.outcome;
  if (activity.committedWeek === promise.week) return 'open';
  if (promise.heldAtEnd || promise.resultCleared) return 'unmarked';
  return promise.withdrawn ? 'withdrawn' : null;
}

/** An open promise is missed once its week has ended. `thisWeek` is read in the project's zone. */
export const standingNow = (standing: Standing, week: Week, thisWeek: Week): Standing =>
  standing === 'open' && week < thisWeek ? 'unmarked' : standing;

export function standingOf(activity: Activity, promise: WeekPromise, thisWeek: Week): Standing | null {
  const standing = lastingStanding(activity, promise);
  return standing && standingNow(standing, promise.week, thisWeek);
}

/** One activity as one week saw it: a card on that week's board, a row in Commitments, a unit of PPC. */
export interface Commitment {
  activity: Activity;
  promise: WeekPromise;
  standing: Standing;
  /** The activity has since gone to another week or to the backlog. */
  movedOn: boolean;
}

export function commitmentsIn(activities: Iterable<Activity>, week: Week, thisWeek: Week): Commitment[] {
  const commitments: Commitment[] = [];
  for (const activity of activities) {
    const promise = promiseFor(activity, week);
    const standing = promise && standingOf(activity, promise, thisWeek);
    if (standing) commitments.push({ activity, promise, standing, movedOn: activity.committedWeek !== week });
  }
  return commitments;
}

/** Work due today is not overdue until the project's day has ended. */
export const isOverdue = ({ standing, promise }: Commitment, today: Day): boolean =>
  standing === 'unmarked' || (standing === 'open' && promise.plannedFinish < today);

export const isDeletable = (activity: Activity): boolean =>
  activity.committedWeek === null &&
  !activity.promises.some(
    ({ outcome, heldAtEnd, resultCleared, cutShort }) => outcome || heldAtEnd || resultCleared || cutShort,
  );
