import { HISTORY_FIELDS, type FieldEdit, type HistoryEvent } from '../types';
import { ColumnReader, ColumnWriter } from './columns';
import { Dictionary, MalformedData, wordAt, wordOrNull } from './dictionary';
import { packIds, unpackIds, type PackedIds } from './ids';

/** The history of some activities. */
export interface PackedHistories {
  words: string[];
  /** A column for each activity. Texts are numbers in `words`, and a lost field is negative. */
  events: string[];
  ids: PackedIds;
}

/** Keys of the numbers that are written as steps. */
const [SEQ, AT] = [0, 1];

function packEvents(events: readonly HistoryEvent[], { numberOf }: Dictionary): string {
  const column = new ColumnWriter();
  for (const { seq, at, by, arrivedAt, week, edits } of events) {
    column.addNear(seq ?? 0, SEQ);
    column.addNear(at, AT);
    column.add(arrivedAt === null ? 0 : arrivedAt - at);
    column.add(numberOf(by));
    column.add(numberOf(week));
    column.add(edits.length);
    for (const { field, from, to, lost } of edits) {
      column.addSigned((HISTORY_FIELDS.indexOf(field) + 1) * (lost ? -1 : 1));
      column.add(numberOf(from || null));
      column.add(numberOf(to || null));
    }
  }
  return column.text;
}

export function packHistories(
  histories: readonly (readonly [id: string, events: readonly HistoryEvent[]])[],
): PackedHistories {
  const dictionary = new Dictionary();
  return {
    words: dictionary.words,
    events: histories.map(([, events]) => packEvents(events, dictionary)),
    ids: packIds(histories.map(([id]) => id)),
  };
}

function unpackEvents(text: string, words: readonly string[]): HistoryEvent[] {
  const column = new ColumnReader(text);
  const events: HistoryEvent[] = [];
  while (!column.isAtEnd) {
    const [seq, at, delay] = [column.nextNear(SEQ), column.nextNear(AT), column.next()];
    const [by, week] = [wordAt(words, column.next()), wordOrNull(words, column.next())];
    const edits: FieldEdit[] = [];
    for (let left = column.next(); left > 0; left--) {
      const field = column.nextSigned();
      edits.push({
        field: wordAt(HISTORY_FIELDS, Math.abs(field)),
        from: wordOrNull(words, column.next()) ?? '',
        to: wordOrNull(words, column.next()) ?? '',
        lost: field < 0,
      });
    }
    events.push({ seq, at, by, arrivedAt: delay ? at + delay : null, week, edits });
  }
  return events;
}

/** Reads one activity's events when called, since most are never looked at. */
export type LazyHistory = () => HistoryEvent[];

export function indexHistories({ ids, events, words }: PackedHistories): [id: string, LazyHistory][] {
  const activityIds = unpackIds(ids);
  if (activityIds.length !== events.length) throw new MalformedData('Columns differ in length');
  return activityIds.map((id, row) => [id, () => unpackEvents(events[row], words)]);
}
