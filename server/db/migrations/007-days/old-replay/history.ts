import { promiseIn, type TwoDateActivity } from '@/models/packed/twoDates';
import type { FieldEdit, HistoryEvent, HistoryField } from '@/models/types';
import { DETAIL_FIELDS, weekWritten, writesOutcome, type Step } from './change';

export type Described = Pick<HistoryEvent, 'week' | 'edits'>;

export const asText = (value: unknown): string => (value === null || value === undefined ? '' : String(value));

function editsOf(before: TwoDateActivity, after: TwoDateActivity, step: Pick<Step, 'set' | 'week'>): FieldEdit[] {
  const edits: FieldEdit[] = [];
  const compare = (field: HistoryField, from: unknown, to: unknown): void => {
    if (from !== to && asText(from) !== asText(to))
      edits.push({ field, from: asText(from), to: asText(to), lost: false });
  };
  if (before.title === '') compare('created', '', after.title);
  else for (const field of DETAIL_FIELDS) compare(field, before[field], after[field]);
  for (const field of ['committedWeek', 'plannedStart', 'plannedFinish', 'ownerId'] as const)
    compare(field, before[field], after[field]);

  const [was, is] = [promiseIn(before, step.week), promiseIn(after, step.week)];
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

export const describeStep = (
  before: TwoDateActivity,
  after: TwoDateActivity,
  step: Pick<Step, 'set' | 'week'>,
): Described => ({ week: weekWritten(step), edits: editsOf(before, after, step) });
