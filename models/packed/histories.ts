import { HISTORY_FIELDS, type FieldEdit, type HistoryEvent } from '../types';
import { Dictionary, MalformedData, wordAt, wordOrNull } from './dictionary';

/**
 * The history of some activities. An event is `[seq, at, by, delay, week]`, then `[field, from, to]` for each edit;
 * texts are numbers in `words`, and a lost field is negative.
 */
export interface PackedHistories {
  words: string[];
  id: string[];
  events: number[][][];
}

const EVENT_HEAD = 5;

export function packHistories(
  histories: Iterable<readonly [id: string, events: readonly HistoryEvent[]]>,
): PackedHistories {
  const { words, numberOf } = new Dictionary();
  const packed: PackedHistories = { words, id: [], events: [] };
  const packEvent = ({ seq, at, by, arrivedAt, week, edits }: HistoryEvent): number[] => {
    const numbers = [seq ?? 0, at, numberOf(by), arrivedAt === null ? 0 : arrivedAt - at, numberOf(week)];
    for (const { field, from, to, lost } of edits) {
      numbers.push((HISTORY_FIELDS.indexOf(field) + 1) * (lost ? -1 : 1), numberOf(from || null), numberOf(to || null));
    }
    return numbers;
  };
  for (const [id, events] of histories) {
    packed.id.push(id);
    packed.events.push(events.map(packEvent));
  }
  return packed;
}

function unpackEvent(numbers: number[], words: string[]): HistoryEvent {
  const [seq, at, by, delay, week] = numbers;
  const edits: FieldEdit[] = [];
  for (let index = EVENT_HEAD; index < numbers.length; index += 3) {
    edits.push({
      field: wordAt(HISTORY_FIELDS, Math.abs(numbers[index])),
      from: wordOrNull(words, numbers[index + 1]) ?? '',
      to: wordOrNull(words, numbers[index + 2]) ?? '',
      lost: numbers[index] < 0,
    });
  }
  return { seq, at, by: wordAt(words, by), arrivedAt: delay ? at + delay : null, week: wordOrNull(words, week), edits };
}

/** Reads one activity's events when called, since most are never looked at. */
export type LazyHistory = () => HistoryEvent[];

export function indexHistories({ id, events, words }: PackedHistories): [id: string, LazyHistory][] {
  if (id.length !== events.length) throw new MalformedData('Columns differ in length');
  return id.map((activityId, row) => [activityId, () => events[row].map((event) => unpackEvent(event, words))]);
}
