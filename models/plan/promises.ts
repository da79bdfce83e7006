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

/** The promise no longer follows its task. Work that is added to an ended week does until it is marked. */
export const isFixed = ({ outcome, reason, week, enteredIn }: WeekPromise, thisWeek: Week): boolean =>
  outcome !== null || reason !== null || (week < thisWeek && enteredIn <= week);

/** Its days are the task's days in its week. */
export const isOpen = (promise: WeekPromise, thisWeek: Week): boolean =>
  !promise.left && !promise.doneIn && !isFixed(promise, thisWeek);

export const isCutShort = ({ cutShort, cutFrom }: WeekPromise): boolean => cutShort !== null || cutFrom > 0;

/** A Complete of its card leaves it a miss. One that left whole and with no reason gets all its days back instead. */
export const staysMissed = ({ cutShort, cutFrom, days }: WeekPromise): boolean =>
  cutShort !== null || cutFrom > days.length;

/** Its days are done, although it is a miss if it was cut short. */
export const isDone = ({ outcome, doneIn }: WeekPromise): boolean => outcome === 'complete' && !doneIn;

export const missReasonOf = (promise: WeekPromise): Reason | null => promise.reason ?? promise.cutShort;

/** What a reason says beside its category, by the names that history and notices give each part. */
export const reasonDetails = (
  reason: Reason | null | undefined,
): Record<'reasonNote' | 'reasonConstraint' | 'reasonCompany', string | null> => ({
  reasonNote: reason?.note ?? null,
  reasonConstraint: reason?.constraintId ?? null,
  reasonCompany: reason?.companyId ?? null,
});

/** Equal for two reasons that say the same. */
export const reasonKey = (reason: Reason | null | undefined): string =>
  reason ? JSON.stringify([reason.category, reasonDetails(reason)]) : '';

/** Equal for two promises that have the same result, reason and note. */
export function resultOf(promise: WeekPromise | undefined): string {
  return `${promise?.outcome ?? ''}/${reasonKey(promise && missReasonOf(promise))}`;
}

/** How a promise counts for as long as its week has not ended. Null when it counts as nothing and is not shown. */
export function lastingStanding(promise: WeekPromise): Standing | null {
  if (promise.doneIn) return promise.left ? null : 'done';
  if (missReasonOf(promise)) return 'incomplete';
  if (promise.cutFrom > 0) return 'unmarked';
  if (promise.outcome) return promise.outcome;
  if (!promise.left) return 'open';
  return promise.withdrawn ? 'withdrawn' : null;
}

/** An open promise is missed once its week has ended. `thisWeek` is read in the project's zone. */
export const standingNow = (standing: Standing, week: Week, thisWeek: Week): Standing =>
  standing === 'open' && week < thisWeek ? 'unmarked' : standing;

export function standingOf(promise: WeekPromise, thisWeek: Week): Standing | null {
  const standing = lastingStanding(promise);
  return standing && standingNow(standing, promise.week, thisWeek);
}

/** One task as one week saw it: a card on that week's board, a row in Commitments, a unit of PPC. */
export interface Commitment {
  activity: Activity;
  promise: WeekPromise;
  standing: Standing;
  /** Its work has since gone to another week or to the backlog. */
  movedOn: boolean;
}

export function commitmentOf(activity: Activity, week: Week | null, thisWeek: Week): Commitment | undefined {
  const promise = promiseFor(activity, week);
  const standing = promise && standingOf(promise, thisWeek);
  if (!standing) return undefined;
  const movedOn = promise.left || (standing !== 'done' && !activity.days.includes(promise.plannedFinish));
  return { activity, promise, standing, movedOn };
}

export function commitmentsIn(activities: Iterable<Activity>, week: Week, thisWeek: Week): Commitment[] {
  const commitments: Commitment[] = [];
  for (const activity of activities) {
    const commitment = commitmentOf(activity, week, thisWeek);
    if (commitment) commitments.push(commitment);
  }
  return commitments;
}

/** The task has days after this card's. */
export const continues = ({ activity, promise, movedOn }: Commitment): boolean =>
  !movedOn && activity.days[activity.days.length - 1] > promise.plannedFinish;

/** Work due today is not overdue until the project's day has ended. */
export const isOverdue = ({ standing, promise }: Commitment, today: Day): boolean =>
  standing === 'unmarked' || (standing === 'open' && promise.plannedFinish < today);

export const isDeletable = (activity: Activity): boolean =>
  activity.promises.every((promise) => (lastingStanding(promise) ?? 'withdrawn') === 'withdrawn');

/** Whether the backlog may have to list it, now or once a week has ended. */
export const mayNeedPlanning = ({ finished, status }: Activity): boolean => !finished || status === 'backlog';

/** Work that was done in another week, or has left unfinished, brings nobody. */
export const bringsCrew = ({ standing, movedOn }: Commitment): boolean =>
  standing !== 'done' && (!movedOn || standing === 'complete');

/** It has a card in that week or a later one, whose company, place and crew would follow the task's. */
export const isPromisedFrom = ({ promises }: Activity, week: Week): boolean =>
  promises.some((each) => each.week >= week && (isOpen(each, week) || Boolean(each.outcome)));
