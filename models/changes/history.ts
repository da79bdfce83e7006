import { weekWritten, writesOutcome, type Step } from './applyChange';
import { DETAIL_FIELDS, PLACE_FIELDS } from '../plan/fields';
import { promiseFor } from '../ppc/promises';
import type { Activity, FieldEdit, HistoryEvent, HistoryField, Instant } from '../types';

/** A change that took longer than this to reach the server shows when it arrived. */
const LATE_AFTER_MS = 5 * 60_000;

export const asText = (value: unknown): string => (value === null || value === undefined ? '' : String(value));

function editsOf(before: Activity, after: Activity, step: Pick<Step, 'set' | 'week'>): FieldEdit[] {
  const edits: FieldEdit[] = [];
  const compare = (field: HistoryField, from: unknown, to: unknown): void => {
    if (from !== to && asText(from) !== asText(to))
      edits.push({ field, from: asText(from), to: asText(to), lost: false });
  };
  if (before.title === '') compare('created', '', after.title);
  else for (const field of DETAIL_FIELDS) compare(field, before[field], after[field]);
  for (const field of PLACE_FIELDS) compare(field, before[field], after[field]);

  const [was, is] = [promiseFor(before, step.week), promiseFor(after, step.week)];
  if (is?.slipReason) compare('slipReason', was?.slipReason?.category, is.slipReason.category);
  compare('cutShort', was?.cutShort?.category, is?.cutShort?.category);
  if (writesOutcome(step.set)) {
    compare('status', was?.outcome ?? 'committed', is?.outcome ?? 'committed');
    compare('reason', was?.reason?.category, is?.reason?.category);
    compare('reasonNote', was?.reason?.note, is?.reason?.note);
  } else {
    compare('status', before.status, after.status);
  }
  compare('deleted', before.deleted, after.deleted);
  return edits;
}

type Stamped = Pick<Step, 'set' | 'week' | 'at' | 'by'> & { seq?: number; receivedAt?: Instant };

function eventOf(step: Stamped, edits: FieldEdit[]): HistoryEvent {
  const { seq = null, at, by, receivedAt = at } = step;
  const arrivedAt = receivedAt - at > LATE_AFTER_MS ? receivedAt : null;
  return { seq, at, by, arrivedAt, week: weekWritten(step), edits };
}

export const describeStep = (before: Activity, after: Activity, step: Stamped): HistoryEvent =>
  eventOf(step, editsOf(before, after, step));

/** `targetAt` is when the change that it names was made. */
export const describeUndo = (undo: Stamped, targetAt: Instant, lost: boolean): HistoryEvent =>
  eventOf(undo, [{ field: 'undone', from: '', to: new Date(targetAt).toISOString(), lost }]);
