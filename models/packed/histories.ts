import type { Static } from '@sinclair/typebox';
import type * as packed from '../schemas/packed';
import type { FieldEdit, HistoryEvent, HistoryField } from '../types';
import { ColumnReader, ColumnWriter } from './columns';
import { Dictionary, MalformedData, wordAt, wordOrNull } from './dictionary';
import { FIRST_HISTORY_FIELDS } from './firstVersion';
import { packIds, unpackIds } from './ids';

export type PackedHistories = Static<typeof packed.PackedHistories>;

/** Keys of the numbers that are written as steps. */
const [SEQ, AT] = [0, 1];

function packEvents(events: readonly HistoryEvent[], { numberOf }: Dictionary, fields: Dictionary): string {
  const column = new ColumnWriter();
  for (const { seq, at, by, arrivedAt, week, edits, undone } of events) {
    column.addNear(seq ?? 0, SEQ);
    column.addNear(at, AT);
    column.add(arrivedAt === null ? 0 : arrivedAt - at);
    column.add(numberOf(by));
    column.add(numberOf(week));
    column.addSigned(undone ? -edits.length : edits.length);
    for (const { field, from, to, lost } of edits) {
      column.addSigned(fields.numberOf(field) * (lost ? -1 : 1));
      column.add(numberOf(from || null));
      column.add(numberOf(to || null));
    }
  }
  return column.text;
}

export function packHistories(
  histories: readonly (readonly [id: string, events: readonly HistoryEvent[]])[],
): PackedHistories {
  const [dictionary, fields] = [new Dictionary(), new Dictionary()];
  return {
    version: 2,
    fields: fields.words,
    words: dictionary.words,
    events: histories.map(([, events]) => packEvents(events, dictionary, fields)),
    ids: packIds(histories.map(([id]) => id)),
  };
}

function unpackEvents(
  text: string,
  { version, words, fields = FIRST_HISTORY_FIELDS }: PackedHistories,
): HistoryEvent[] {
  const column = new ColumnReader(text);
  const events: HistoryEvent[] = [];
  while (!column.isAtEnd) {
    const [seq, at, delay] = [column.nextNear(SEQ), column.nextNear(AT), column.next()];
    const [by, week] = [wordAt(words, column.next()), wordOrNull(words, column.next())];
    const edits: FieldEdit[] = [];
    // Negative for a change that was undone.
    const count = version ? column.nextSigned() : column.next();
    for (let left = Math.abs(count); left > 0; left--) {
      const field = column.nextSigned();
      edits.push({
        field: wordAt(fields, Math.abs(field)) as HistoryField,
        from: wordOrNull(words, column.next()) ?? '',
        to: wordOrNull(words, column.next()) ?? '',
        lost: field < 0,
      });
    }
    events.push({ seq, at, by, arrivedAt: delay ? at + delay : null, week, edits, ...(count < 0 && { undone: true }) });
  }
  return events;
}

/** Reads one activity's events when called, since most are never looked at. */
export type LazyHistory = () => HistoryEvent[];

export function indexHistories(histories: PackedHistories): [id: string, LazyHistory][] {
  const { ids, events } = histories;
  const activityIds = unpackIds(ids);
  if (activityIds.length !== events.length) throw new MalformedData('Columns differ in length');
  return activityIds.map((id, row) => [id, () => unpackEvents(events[row], histories)]);
}
