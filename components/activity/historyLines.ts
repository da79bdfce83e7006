import type { TFunction } from 'i18next';

import type { FieldText } from '@/hooks/useFieldText';
import type { FieldEdit, HistoryEvent } from '@/models/types';

export interface HistoryLine {
  text: string;
  /** Says that it did not take effect. */
  warning: string | null;
}

const MARKINGS = { complete: 'complete', incomplete: 'incomplete', committed: 'reopened' } as const;

/** Null for a status or a date that another line about the move already tells. */
function sentence(t: TFunction, text: FieldText, event: HistoryEvent, edit: FieldEdit): string | null {
  const values = {
    field: text.name(edit.field),
    from: text.value(edit.field, edit.from),
    to: text.value(edit.field, edit.to),
  };
  const isDate = edit.field === 'plannedStart' || edit.field === 'plannedFinish';
  if (isDate && event.edits.some(({ field }) => field === 'days')) return null;
  if (edit.field === 'created') return t('activity.history.created', values);
  if (edit.field === 'undone') return t('activity.history.undid', { at: values.to });
  if (edit.field === 'deleted') return t(edit.to === 'true' ? 'activity.history.deleted' : 'activity.history.restored');
  if (edit.field === 'cleared') return t(edit.to === 'true' ? 'waiting.history.cleared' : 'waiting.history.reopened');
  if (edit.field === 'committedWeek') {
    return t(`activity.history.${!edit.to ? 'toBacklog' : edit.from ? 'replanned' : 'committed'}`, values);
  }
  if (edit.field === 'status') {
    const moved = event.edits.some(({ field }) => field === 'committedWeek');
    if (moved && (edit.to === 'committed' || edit.to === 'backlog')) return null;
    const marking = MARKINGS[edit.to as keyof typeof MARKINGS];
    if (!moved && marking && event.week) return t(`activity.history.${marking}`, { week: text.week(event.week) });
  }
  return t(`activity.history.${!edit.from ? 'set' : edit.to ? 'changed' : 'cleared'}`, values);
}

/** What one change did, in plain words. */
export function historyLines(t: TFunction, text: FieldText, event: HistoryEvent): HistoryLine[] {
  return event.edits.flatMap((edit) => {
    const worded = sentence(t, text, event, edit);
    const warning = edit.lost ? t(`activity.history.${edit.field === 'undone' ? 'undoLost' : 'lost'}`) : null;
    return worded ? { text: worded, warning } : [];
  });
}
