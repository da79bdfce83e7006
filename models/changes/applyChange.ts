import { DETAIL_FIELDS } from './drafts';
import { isDeletable, promiseFor } from '../ppc/promises';
import type { Activity, ActivitySet, LoggedChange, Reason, Reassignment, Week, WeekPromise } from '../types';

/** What one step of the replay needs of a change, whether it is on the server's log or in a device's queue. */
export type Step = Pick<LoggedChange<'activity'>, 'targetId' | 'week' | 'set' | 'reason' | 'at' | 'atWeek' | 'by'>;

export const isMove = (set: ActivitySet): boolean => set.committedWeek !== undefined;
export const writesOutcome = (set: ActivitySet): boolean => set.status !== undefined && !isMove(set);

/** Whether a change needs a promise to be there already: it gives an outcome, or edits dates or owner in a week. */
export const writesToPromise = ({ set, week }: Pick<Step, 'set' | 'week'>): boolean =>
  writesOutcome(set) ||
  (!isMove(set) && Boolean(week) && (set.plannedStart !== undefined || set.ownerId !== undefined));

/** The week whose promise a change writes to; null is the backlog. */
export const weekWritten = ({ set, week }: Pick<Step, 'set' | 'week'>): Week | null =>
  (isMove(set) ? set.committedWeek : week) ?? null;

/** Complete moves too: done work belongs where it was done. */
export const setsWeek = (set: ActivitySet): boolean => isMove(set) || set.status === 'complete';

export function blankActivity(id: string): Activity {
  return {
    id,
    title: '',
    description: null,
    companyId: '',
    locationId: '',
    wbsId: null,
    crewSize: null,
    committedWeek: null,
    status: 'backlog',
    plannedStart: null,
    plannedFinish: null,
    ownerId: null,
    promises: [],
    conflicts: [],
    deleted: false,
    updatedAt: 0,
    updatedBy: '',
    rev: null,
  };
}

/** A copy that the step may write to, promises included. */
type Working = Activity & { promises: WeekPromise[] };

/** Field by field: every step makes a copy, and a spread is slow on objects from so many sources. */
const workingCopyOf = (activity: Activity): Working => ({
  id: activity.id,
  title: activity.title,
  description: activity.description,
  companyId: activity.companyId,
  locationId: activity.locationId,
  wbsId: activity.wbsId,
  crewSize: activity.crewSize,
  committedWeek: activity.committedWeek,
  status: activity.status,
  plannedStart: activity.plannedStart,
  plannedFinish: activity.plannedFinish,
  ownerId: activity.ownerId,
  promises: activity.promises.map((promise) => ({
    week: promise.week,
    plannedStart: promise.plannedStart,
    plannedFinish: promise.plannedFinish,
    ownerId: promise.ownerId,
    companyId: promise.companyId,
    outcome: promise.outcome,
    reason: promise.reason,
    enteredIn: promise.enteredIn,
    heldAtEnd: promise.heldAtEnd,
    withdrawn: promise.withdrawn,
  })),
  conflicts: activity.conflicts,
  deleted: activity.deleted,
  updatedAt: activity.updatedAt,
  updatedBy: activity.updatedBy,
  rev: activity.rev,
});

function leaveWeek(activity: Working, during: Week): void {
  const promise = promiseFor(activity, activity.committedWeek);
  if (!promise) return;
  if (during === promise.week) promise.withdrawn = true;
  // Work that was dropped on a week already past was not in it when it ended.
  if (during > promise.week && promise.enteredIn <= promise.week) promise.heldAtEnd = true;
}

function enterWeek(activity: Working, week: Week | null, { set, atWeek }: Step): void {
  activity.committedWeek = week;
  if (week === null) return;
  const promise = promiseFor(activity, week);
  if (promise) {
    promise.enteredIn = atWeek;
    if (atWeek <= week) promise.withdrawn = false;
    return;
  }
  activity.promises.push({
    week,
    plannedStart: set.plannedStart as string,
    plannedFinish: set.plannedFinish as string,
    ownerId: set.ownerId as string,
    companyId: activity.companyId,
    outcome: null,
    reason: null,
    enteredIn: atWeek,
    heldAtEnd: false,
    withdrawn: false,
  });
}

/** While a promise is open it counts for whichever company holds the activity. */
function creditOpenPromise(activity: Working, during: Week): void {
  const promise = promiseFor(activity, activity.committedWeek);
  if (promise && !promise.outcome && during <= promise.week) promise.companyId = activity.companyId;
}

function writeDatesAndOwner(activity: Working, set: ActivitySet): void {
  const holder = promiseFor(activity, activity.committedWeek) ?? activity;
  if (set.plannedStart !== undefined) holder.plannedStart = set.plannedStart;
  if (set.plannedFinish !== undefined) holder.plannedFinish = set.plannedFinish;
  if (set.ownerId !== undefined) holder.ownerId = set.ownerId;
}

const reasonOf = ({ reason }: Step): Reason | null =>
  reason ? { category: reason.category, note: reason.note ?? null } : null;

/** Sets the status, dates and owner from the promise for the activity's week. */
export function mirrorPromise(activity: Activity): Activity {
  const promise = promiseFor(activity, activity.committedWeek);
  activity.status = promise ? (promise.outcome ?? 'committed') : 'backlog';
  if (promise) {
    activity.plannedStart = promise.plannedStart;
    activity.plannedFinish = promise.plannedFinish;
    activity.ownerId = promise.ownerId;
  }
  return activity;
}

/** Follows a deleted company to the one that took over its work. */
function successorOf(companyId: string, reassignments: readonly Reassignment[]): string {
  const next = reassignments.find(({ from }) => from === companyId);
  return next ? successorOf(next.to, reassignments) : companyId;
}

/**
 * One step of the replay, for a change that `checkChange` has passed. A part that can no longer apply (dates for a
 * week since left, a delete of what has since counted) does nothing here; `Losses` records it.
 */
export function applyChange(before: Activity, step: Step, reassignments: readonly Reassignment[]): Activity {
  const { set, atWeek } = step;
  const activity = workingCopyOf(before);
  const week = weekWritten(step);
  const moves = setsWeek(set) && week !== before.committedWeek && (isMove(set) || Boolean(promiseFor(before, week)));

  if (moves) leaveWeek(activity, atWeek);
  for (const field of DETAIL_FIELDS) if (set[field] !== undefined) (activity[field] as unknown) = set[field];
  activity.companyId = successorOf(activity.companyId, reassignments);
  // The company is credited before an outcome closes the promise, and again after Undo has reopened it.
  if (moves) enterWeek(activity, week, step);
  creditOpenPromise(activity, atWeek);
  if (week === activity.committedWeek) writeDatesAndOwner(activity, set);

  const judged = writesOutcome(set) && promiseFor(activity, week);
  if (judged) {
    judged.outcome = set.status === 'complete' || set.status === 'incomplete' ? set.status : null;
    judged.reason = set.status === 'incomplete' ? reasonOf(step) : null;
    creditOpenPromise(activity, atWeek);
  }

  // Any edit after a delete restores the activity.
  activity.deleted = set.deleted === true && isDeletable(activity);
  activity.updatedAt = step.at;
  activity.updatedBy = step.by;
  return mirrorPromise(activity);
}

/** A company's deletion as a step of the replay. Returns the same object when the activity is not that company's. */
export function applyReassignment(activity: Activity, event: Reassignment, all: readonly Reassignment[]): Activity {
  if (activity.companyId !== event.from) return activity;
  const step: Step = { targetId: activity.id, set: {}, at: event.at, atWeek: event.atWeek, by: event.by };
  return { ...applyChange(activity, step, all), deleted: activity.deleted };
}
