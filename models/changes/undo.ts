import { applyChange, blankActivity } from './applyChange';
import * as moves from './drafts';
import type { ActivityDraft } from './drafts';
import { promiseFor } from '../ppc/promises';
import type { Activity, Conflict } from '../types';

function outcomesBack(before: Activity, after: Activity): ActivityDraft[] {
  return after.promises.flatMap(({ week, outcome, reason }) => {
    const earlier = promiseFor(before, week);
    const sameReason = earlier?.reason?.category === reason?.category && earlier?.reason?.note === reason?.note;
    if ((earlier?.outcome ?? null) === outcome && sameReason) return [];
    if (earlier?.reason) return moves.incomplete(after, week, earlier.reason);
    return earlier?.outcome ? moves.complete(after, week) : moves.reopen(after, week);
  });
}

/** The drafts that take back whatever turned `before` into `after`. Without `before`, the activity was just made. */
export function undoDrafts(before: Activity | undefined, after: Activity): ActivityDraft[] {
  const outcomes = outcomesBack(before ?? blankActivity(after.id), after);
  if (!before) {
    const out = after.committedWeek ? [moves.toBacklog(after)] : [];
    return [...outcomes, ...out, moves.remove({ ...after, committedWeek: null })];
  }
  if (before.deleted !== after.deleted) return [after.deleted ? moves.restore(after) : moves.remove(after)];

  // Putting "complete" back moves the activity, so the rest starts from where the outcomes leave it.
  const stamp = { at: after.updatedAt, atWeek: '', by: after.updatedBy };
  const now = outcomes.reduce((activity, draft) => applyChange(activity, { ...draft, ...stamp }, []), after);
  const details = Object.fromEntries(moves.DETAIL_FIELDS.map((field) => [field, before[field]]));
  const { plannedStart, plannedFinish, ownerId } = before;
  const promise = promiseFor(before, before.committedWeek);
  const rest = promise
    ? [moves.place(now, pickPlacement(promise), details)]
    : now.committedWeek
      ? [moves.toBacklog({ ...now, plannedStart, plannedFinish, ownerId }), moves.edit(now, details)]
      : [moves.edit(now, { ...details, plannedStart, plannedFinish, ownerId })];
  return [...outcomes, ...rest.filter((draft) => draft !== null)];
}

function pickPlacement({ week, plannedStart, plannedFinish, ownerId }: moves.Placement): moves.Placement {
  return { week, plannedStart, plannedFinish, ownerId };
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
  const move = promise ? moves.place(activity, pickPlacement(promise)) : moves.toBacklog(activity);
  return { ...draft, week: activity.committedWeek, set: { ...move?.set, ...set } };
}
