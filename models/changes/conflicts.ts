import { promiseFor } from '../ppc/promises';
import type { Activity, ActivitySet, Conflict, Reason } from '../types';
import { isMove, writesOutcome } from './applyChange';
import { place, toBacklog, type ActivityDraft } from './drafts';

type Value = ActivitySet[keyof ActivitySet];

export interface ContestedField {
  field: string;
  /** What the losing change wrote. */
  mine: Value;
  /** What stands now. */
  current: Value;
}

const reasonFields = (reason: Reason | null | undefined): Record<string, Value> => ({
  reason: reason?.category ?? null,
  reasonNote: reason?.note ?? null,
});

/** Both values of each field in which a lost change differs from the activity. Empty once it has been put back. */
export function contestedFields(activity: Activity, { week, set, reason }: Conflict): ContestedField[] {
  const promise = isMove(set) ? undefined : promiseFor(activity, week);
  // An outcome is compared with that of its own week, which the activity may since have left.
  const outcome = promise && { status: promise.outcome ?? 'committed', ...reasonFields(promise.reason) };
  const standing: Record<string, unknown> = { ...activity, ...outcome };
  const written: Record<string, Value> = {
    ...(activity.deleted && { deleted: false }),
    ...set,
    ...(set.status === 'complete' && { committedWeek: week }),
    ...(writesOutcome(set) && reasonFields(reason)),
  };
  return Object.entries(written)
    .map(([field, mine]) => ({ field, mine, current: standing[field] as Value }))
    .filter(({ mine, current }) => mine !== current);
}

/** Makes the lost part of a change again, as a new and therefore later one. */
export function putBack(activity: Activity, { week, set, reason }: Conflict): ActivityDraft {
  const draft: ActivityDraft = { kind: 'activity', targetId: activity.id, week, set, ...(reason && { reason }) };
  const editsWeekSinceLeft =
    week !== activity.committedWeek &&
    set.committedWeek === undefined &&
    set.status === undefined &&
    (set.plannedStart !== undefined || set.ownerId !== undefined);
  if (!editsWeekSinceLeft) return draft;

  // Those dates or that owner can only stand again in their own week.
  const promise = promiseFor(activity, week);
  const move = promise ? place(activity, promise) : toBacklog(activity);
  return { ...draft, week: activity.committedWeek, set: { ...move?.set, ...set } };
}
