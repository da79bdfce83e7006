// An activity as releases 0.1.0 and 0.2.0 had it: in one week at a time, between two dates.
import type { Day, Instant, Outcome, Reason, Status, Week } from '../types';

export type TwoDates = { plannedStart: Day; plannedFinish: Day };

export type TwoDatePromise = TwoDates & {
  week: Week;
  ownerId: string;
  companyId: string;
  outcome: Outcome | null;
  reason: Reason | null;
  enteredIn: Week;
  heldAtEnd: boolean;
  withdrawn: boolean;
  resultCleared: boolean;
  cutShort: Reason | null;
  doneIn: Week | null;
  cameBackFrom: Week | null;
  firm: boolean;
  firmAt: Instant;
  firmDates: TwoDates | null;
  slipped: boolean;
  slippedDays: number;
  slipReason: Reason | null;
  addedAfter: boolean;
};

export type TwoDateFields = {
  title: string;
  description: string | null;
  companyId: string;
  locationId: string;
  wbsId: string | null;
  crewSize: number | null;
  reference: string | null;
  continues: string | null;
  dismissedMiss: Week | null;
  status: Status;
  committedWeek: Week | null;
  plannedStart: Day | null;
  plannedFinish: Day | null;
  ownerId: string | null;
  deleted: boolean;
};

export type TwoDateSet = Partial<TwoDateFields & { cutShort: true }>;

export type TwoDateConflict = {
  changeId: string;
  by: string;
  deviceId?: string;
  lostTo: string;
  arisenAt: Instant;
  week: Week | null;
  set: TwoDateSet;
  reason: Reason | null;
  isUndo?: boolean;
};

export type TwoDateActivity = TwoDateFields & {
  id: string;
  promises: readonly TwoDatePromise[];
  doneIn: Week | null;
  unmade?: boolean;
  conflicts: readonly TwoDateConflict[];
  updatedAt: Instant;
  updatedBy: string;
  rev: string | null;
};

export const BLANK_ACTIVITY: TwoDateActivity = {
  ...{ id: '', title: '', description: null, companyId: '', locationId: '', wbsId: null, crewSize: null },
  ...{ reference: null, continues: null, dismissedMiss: null, status: 'backlog', committedWeek: null },
  ...{ plannedStart: null, plannedFinish: null, ownerId: null, deleted: false, promises: [], doneIn: null },
  ...{ conflicts: [], updatedAt: 0, updatedBy: '', rev: null },
};

export const BLANK_PROMISE: TwoDatePromise = {
  ...{ week: '', plannedStart: '', plannedFinish: '', ownerId: '', companyId: '', outcome: null, reason: null },
  ...{ enteredIn: '', heldAtEnd: false, withdrawn: false, resultCleared: false, cutShort: null, doneIn: null },
  ...{ cameBackFrom: null, firm: false, firmAt: 0, firmDates: null, slipped: false, slippedDays: 0 },
  ...{ slipReason: null, addedAfter: false },
};

/** What a chunk of version 2 leaves unsaid of a promise. */
export const mirroringPromise = (activity: TwoDateActivity): TwoDatePromise => ({
  ...BLANK_PROMISE,
  week: activity.committedWeek ?? '',
  plannedStart: activity.plannedStart ?? '',
  plannedFinish: activity.plannedFinish ?? '',
  ownerId: activity.ownerId ?? '',
  companyId: activity.companyId,
  outcome: activity.status === 'complete' || activity.status === 'incomplete' ? activity.status : null,
});

export const promiseIn = (activity: TwoDateActivity, week: Week | null | undefined): TwoDatePromise | undefined =>
  activity.promises.find((promise) => promise.week === week);

/** Sets the status, dates and owner from the promise for the activity's week, and ends a `doneIn` that has no ground. */
export function mirrored(activity: TwoDateActivity): TwoDateActivity {
  for (const holder of [activity, ...activity.promises]) {
    if (holder.doneIn && promiseIn(activity, holder.doneIn)?.outcome !== 'complete') holder.doneIn = null;
  }
  const promise = promiseIn(activity, activity.committedWeek);
  activity.status = promise ? (promise.outcome ?? 'committed') : 'backlog';
  if (promise) {
    activity.plannedStart = promise.plannedStart;
    activity.plannedFinish = promise.plannedFinish;
    activity.ownerId = promise.ownerId;
  }
  return activity;
}
