import { idsOf, sameItems } from '../lists';
import { datesOf, plainRun, without, type Days } from '../plan/days';
import { DETAIL_FIELDS } from '../plan/fields';
import { missReasonOf, promiseFor, reasonDetails } from '../plan/promises';
import type { Activity, FieldEdit, HistoryEvent, HistoryField, Instant, Week } from '../types';
import { setsWeek, weekWritten, writesOutcome, type Step } from './steps/step';

/** A change that took longer than this to reach the server shows when it arrived. */
const LATE_AFTER_MS = 5 * 60_000;

/** A list of days or ids has commas between them. */
export const asText = (value: unknown): string => (value === null || value === undefined ? '' : String(value));

const isPlainRun = (days: Days): boolean => sameItems(days, plainRun(days[0] ?? null, days.at(-1) ?? null));

const isPromised = (activity: Activity, week: Week | null | undefined): boolean =>
  promiseFor(activity, week)?.left === false;

function editsOf(before: Activity, after: Activity, step: Pick<Step, 'set' | 'week'>): FieldEdit[] {
  const edits: FieldEdit[] = [];
  const compare = (field: HistoryField, from: unknown, to: unknown): void => {
    if (from !== to && asText(from) !== asText(to) && !edits.some((edit) => edit.field === field))
      edits.push({ field, from: asText(from), to: asText(to), lost: false });
  };
  if (before.title === '') compare('created', '', after.title);
  else for (const field of DETAIL_FIELDS) compare(field, before[field], after[field]);

  const week = weekWritten(step);
  if (setsWeek(step.set) && !week) compare('committedWeek', step.week ?? before.committedWeek, null);
  if (setsWeek(step.set) && isPromised(after, week) && !isPromised(before, week)) {
    compare('committedWeek', step.week === week ? null : step.week, week);
  }
  if (before.days !== after.days) {
    const [was, is] = [datesOf(before.days), datesOf(after.days)];
    compare('plannedStart', was.plannedStart, is.plannedStart);
    compare('plannedFinish', was.plannedFinish, is.plannedFinish);
    // The two dates say it all, unless there are gaps or days off.
    if (!isPlainRun(before.days) || !isPlainRun(after.days)) compare('days', before.days, after.days);
  }
  compare('ownerId', before.ownerId, after.ownerId);

  if (writesOutcome(step.set)) {
    const [was, is] = [promiseFor(before, week), promiseFor(after, week)];
    compare('ownerId', was?.ownerId ?? is?.ownerId, is?.ownerId);
    compare('status', was?.outcome ?? 'committed', is?.outcome ?? 'committed');
  } else if (setsWeek(step.set)) compare('status', before.status, after.status);
  for (const is of after.promises) {
    const was = promiseFor(before, is.week);
    if (is.slipReason && !is.cutShort) compare('slipReason', was?.slipReason?.category, is.slipReason.category);
    compare('cutShort', was?.cutShort?.category, is.cutShort?.category);
    compare('reason', was?.reason?.category, is.reason?.category);
    const [from, to] = [was && (missReasonOf(was) ?? was.slipReason), missReasonOf(is) ?? is.slipReason];
    if (from === to || !(from ?? to)) continue;
    const [had, has] = [reasonDetails(from), reasonDetails(to)];
    for (const field of Object.keys(has) as (keyof typeof has)[]) compare(field, had[field], has[field]);
  }
  if (before.waitsFor !== after.waitsFor) {
    const [was, is] = [idsOf(before.waitsFor), idsOf(after.waitsFor)];
    compare('attach', '', without(is, was));
    compare('detach', '', without(was, is));
  }
  compare('deleted', before.deleted, after.deleted);
  return edits;
}

type Stamped = Pick<Step, 'set' | 'week' | 'at' | 'by'> & { seq?: number; receivedAt?: Instant };

export function eventOf(step: Stamped, edits: FieldEdit[]): HistoryEvent {
  const { seq = null, at, by, receivedAt = at } = step;
  const arrivedAt = receivedAt - at > LATE_AFTER_MS ? receivedAt : null;
  return { seq, at, by, arrivedAt, week: weekWritten(step), edits };
}

export const describeStep = (before: Activity, after: Activity, step: Stamped): HistoryEvent =>
  eventOf(step, editsOf(before, after, step));

/** `targetAt` is when the change that it names was made. */
export const describeUndo = (undo: Stamped, targetAt: Instant, lost: boolean): HistoryEvent =>
  eventOf(undo, [{ field: 'undone', from: '', to: new Date(targetAt).toISOString(), lost }]);
