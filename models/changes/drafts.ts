import { WORK_FIELDS, type DetailField } from '../plan/fields';
import type { Activity, ActivitySet, Draft, Reason, Span, Week } from '../types';

export type ActivityDraft = Draft<'activity'>;

/** Where work goes: days of a week, for an owner. Without an owner the draft is refused with `owner_required`. */
export interface Placement extends Span {
  week: Week;
  ownerId: string | null;
}

export type Details = Pick<Activity, 'title' | 'companyId' | 'locationId'> & Partial<Pick<Activity, DetailField>>;
export type Editable = Partial<Pick<Activity, DetailField | keyof Span | 'ownerId'>>;

const draft = (targetId: string, week: Week | null, set: ActivitySet, reason?: Reason): ActivityDraft => ({
  kind: 'activity',
  targetId,
  week,
  set,
  ...(reason && { reason }),
});

function commitment({ week, plannedStart, plannedFinish, ownerId }: Placement): ActivitySet {
  return { status: 'committed', committedWeek: week, plannedStart, plannedFinish, ownerId };
}

/** Without a placement the new activity is in the backlog, where its dates and owner are optional. */
export const create = (id: string, details: Details & Editable, placement?: Placement): ActivityDraft =>
  draft(id, null, { ...details, ...(placement && commitment(placement)) });

export function duplicate(id: string, original: Activity, placement?: Placement, other?: Editable): ActivityDraft {
  const work = Object.fromEntries(WORK_FIELDS.map((field) => [field, original[field]])) as Details;
  return create(id, { ...work, ...other }, placement);
}

/**
 * Writes only the values that differ from `seen`; null when none does. For a form, `seen` is the activity as it was
 * when the form was filled, so that a save does not overwrite what others changed meanwhile.
 */
export function edit(seen: Activity, values: Editable): ActivityDraft | null {
  const wanted = { ...seen, ...values };
  const changed = (Object.keys(values) as (keyof Editable)[]).filter((field) => values[field] !== seen[field]);
  const set: ActivitySet = Object.fromEntries(changed.map((field) => [field, values[field]]));
  if ('plannedStart' in set || 'plannedFinish' in set) {
    set.plannedStart = wanted.plannedStart;
    set.plannedFinish = wanted.plannedFinish;
  }
  return changed.length > 0 ? draft(seen.id, seen.committedWeek, set) : null;
}

/** Commits, re-plans, or moves within the week; `other` may change the lane too. Null when nothing would change. */
export function place(activity: Activity, placement: Placement, other: Editable = {}): ActivityDraft | null {
  const { week, plannedStart, plannedFinish, ownerId } = placement;
  if (week === activity.committedWeek) return edit(activity, { ...other, plannedStart, plannedFinish, ownerId });
  return draft(activity.id, activity.committedWeek, { ...edit(activity, other)?.set, ...commitment(placement) });
}

export function toBacklog({ id, committedWeek, plannedStart, plannedFinish, ownerId }: Activity): ActivityDraft {
  return draft(id, committedWeek, { status: 'backlog', committedWeek: null, plannedStart, plannedFinish, ownerId });
}

/** `week` is the week of the card that was tapped, which the activity may since have left. */
export const complete = (activity: Activity, week: Week): ActivityDraft =>
  draft(activity.id, week, { status: 'complete' });

export const incomplete = (activity: Activity, week: Week, reason: Reason): ActivityDraft =>
  draft(activity.id, week, { status: 'incomplete' }, reason);

/** Clears that week's outcome and reason. */
export const reopen = (activity: Activity, week: Week): ActivityDraft =>
  draft(activity.id, week, { status: 'committed' });

export const remove = (activity: Activity): ActivityDraft =>
  draft(activity.id, activity.committedWeek, { deleted: true });

export const restore = (activity: Activity): ActivityDraft =>
  draft(activity.id, activity.committedWeek, { deleted: false });
