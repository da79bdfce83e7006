import type { Days } from '../plan/days';
import { WORK_FIELDS, type DetailField } from '../plan/fields';
import { isCutShort, promiseFor, staysMissed } from '../plan/promises';
import type { Activity, ActivitySet, Draft, Reason, Span, Week } from '../types';

export type ActivityDraft = Draft<'activity'>;

/** New work's promise. Without an owner the draft is refused with `owner_required`. */
export type Placement = { week: Week; ownerId: string | null } & (Span | { days: Days });

export type Details = Pick<Activity, 'title' | 'companyId' | 'locationId'> & Partial<Pick<Activity, DetailField>>;
export type Editable = Partial<Pick<Activity, DetailField | 'ownerId'>>;
/** New work may have dates: its days, or the first and the last of them. */
export type NewValues = Editable & Partial<Pick<Activity, 'days' | keyof Span>>;

export const draft = (
  targetId: string,
  week: Week | null,
  set: ActivitySet,
  reason?: Reason | null,
): ActivityDraft => ({
  kind: 'activity',
  targetId,
  week,
  set,
  ...(reason && { reason }),
});

/** Without a placement the new activity is in the backlog, where its days and owner are optional. */
export function create(id: string, values: Details & NewValues, placement?: Placement): ActivityDraft {
  if (!placement) return draft(id, null, values);
  const { week, ...promised } = placement;
  return draft(id, null, { ...values, ...promised, status: 'committed', committedWeek: week });
}

export function duplicate(id: string, original: Activity, placement?: Placement, other?: NewValues): ActivityDraft {
  const work = Object.fromEntries(WORK_FIELDS.map((field) => [field, original[field]])) as Details;
  return create(id, { ...work, ...other }, placement);
}

/** Those of the values that differ from the activity's. */
export function changedValues(seen: Activity, values: Editable): Editable {
  const changed = (Object.keys(values) as (keyof Editable)[]).filter((field) => values[field] !== seen[field]);
  return Object.fromEntries(changed.map((field) => [field, values[field]]));
}

/**
 * Writes only the values that differ from `seen`; null when none does. For a form, `seen` is the activity as it was
 * when the form was filled, so that a save does not overwrite what others changed meanwhile.
 */
export function edit(seen: Activity, values: Editable): ActivityDraft | null {
  const set = changedValues(seen, values);
  return Object.keys(set).length > 0 ? draft(seen.id, seen.committedWeek, set) : null;
}

/** For that week's promise, the later open ones and the rest. */
export const handTo = (activity: Activity, week: Week | null, ownerId: string): ActivityDraft =>
  draft(activity.id, week, { ownerId });

/** Covers that week's card as `activity` has it. With `allDone`, the task's other days from that week on are dropped. */
export function complete(activity: Activity, week: Week, { allDone = false } = {}): ActivityDraft {
  const card = promiseFor(activity, week);
  const isMissed = card && staysMissed(card);
  const set: ActivitySet = {
    status: 'complete',
    ...(card && { cardDays: card.days }),
    ...(isMissed && { cutShort: true }),
    ...(allDone && { allDone }),
  };
  return draft(activity.id, week, set, card?.cutShort);
}

export function incomplete(activity: Activity, week: Week, reason: Reason): ActivityDraft {
  const card = promiseFor(activity, week);
  return draft(activity.id, week, { status: 'incomplete', ...(card && { cardDays: card.days }) }, reason);
}

/** Another reason for a miss. One that was cut short takes it without being marked, since its days may yet be done. */
export function correctReason(activity: Activity, week: Week, reason: Reason): ActivityDraft {
  const card = promiseFor(activity, week);
  const isOnlyCutShort = card && isCutShort(card) && !card.reason;
  return isOnlyCutShort ? draft(activity.id, week, { cutShort: true }, reason) : incomplete(activity, week, reason);
}

/** Clears that week's outcome and reason. */
export const reopen = (activity: Activity, week: Week): ActivityDraft =>
  draft(activity.id, week, { status: 'committed' });

export const remove = (activity: Activity): ActivityDraft =>
  draft(activity.id, activity.committedWeek, { deleted: true });

export const restore = (activity: Activity): ActivityDraft =>
  draft(activity.id, activity.committedWeek, { deleted: false });

export const attach = (activity: Activity, id: string): ActivityDraft => draft(activity.id, null, { attach: [id] });
export const detach = (activity: Activity, id: string): ActivityDraft => draft(activity.id, null, { detach: [id] });
