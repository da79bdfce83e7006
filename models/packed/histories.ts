import type { Static } from '@sinclair/typebox';
import { groupBy, joined } from '../lists';
import type * as packed from '../schemas/packed';
import type { HistoryEvent, HistoryField } from '../types';
import { MalformedData } from './dictionary';
import { readFirstHistory } from './firstVersion';
import { packIds, unpackIds } from './ids';
import { packTable, tableOf, unpackTable, type Columns, type Row } from './table';

export type PackedHistories = Static<typeof packed.PackedHistories>;

/** One activity's events. They are unpacked when read, since most are never looked at. */
export interface LazyHistory {
  /** How many events come before these. With 0 the history is whole. */
  from: number;
  read(): HistoryEvent[];
}

const BLANK_HISTORY = { from: 0, events: 0 };
const BLANK_EVENT = {
  seq: 0,
  at: 0,
  arrivedAt: null as number | null,
  by: '',
  week: null as string | null,
  undone: false,
  edits: 0,
};
const BLANK_EDIT = { field: '' as HistoryField, from: '', to: '', lost: false };

export function packHistories(histories: readonly (readonly [id: string, LazyHistory])[]): PackedHistories {
  const lists = histories.map(([, { read }]) => read());
  const all = joined(lists);
  const events = all.map(({ seq, at, arrivedAt, by, week, undone = false, edits }) => {
    // The app shows it to the minute, and events that arrived in one minute then share a word.
    arrivedAt &&= arrivedAt - (arrivedAt % 60_000);
    return { seq: seq ?? 0, at, arrivedAt, by, week, undone, edits: edits.length };
  });
  const counts = histories.map(([, { from }], row) => ({ from, events: lists[row].length }));
  const edits = joined(all.map((event) => event.edits));
  return {
    version: 2,
    ids: packIds(histories.map(([id]) => id)),
    histories: packTable(tableOf(counts, BLANK_HISTORY), BLANK_HISTORY),
    events: packTable(tableOf(events, BLANK_EVENT), BLANK_EVENT),
    edits: packTable(tableOf(edits, BLANK_EDIT), BLANK_EDIT, { to: 'field' }),
  };
}

/** Far more than a chunk or a difference holds. It keeps a damaged count from filling memory. */
const MOST_ROWS = 5_000_000;

/** A list of rows for each count. */
function unpackLists<Blank extends object>(columns: Columns, blank: Blank, counts: readonly number[]): Blank[][] {
  if (counts.reduce((sum, count) => sum + count, 0) > MOST_ROWS) throw new MalformedData('Too many rows');
  const lists = counts.map((length) => Array.from({ length }, () => ({ ...blank })));
  unpackTable(columns, joined(lists) as Row[]);
  return lists;
}

export function indexHistories(packed: PackedHistories): [id: string, LazyHistory][] {
  const ids = unpackIds(packed.ids);
  if (packed.version !== 2) return ids.map((id, row) => [id, { from: 0, read: () => readFirstHistory(packed, row) }]);

  const [histories] = unpackLists(packed.histories, BLANK_HISTORY, [ids.length]);
  let lists: HistoryEvent[][] | undefined;
  const unpackAll = (): HistoryEvent[][] => {
    const events = unpackLists(
      packed.events,
      BLANK_EVENT,
      histories.map((history) => history.events),
    );
    const edits = unpackLists(
      packed.edits,
      BLANK_EDIT,
      joined(events).map((event) => event.edits),
    );
    let next = 0;
    return events.map((list) =>
      list.map(({ undone, ...event }) => ({ ...event, edits: edits[next++], ...(undone && { undone }) })),
    );
  };
  return ids.map((id, row) => [id, { from: histories[row].from, read: () => (lists ??= unpackAll())[row] }]);
}

/** How many activities' histories it holds. */
export const countHistories = ({ ids }: PackedHistories): number => ids.kinds.length;

/** A history with what a later difference has sent of it. */
export function continued(earlier: LazyHistory | undefined, later: LazyHistory): LazyHistory {
  if (!earlier || earlier.from >= later.from) return later;
  return { from: earlier.from, read: () => [...earlier.read().slice(0, later.from - earlier.from), ...later.read()] };
}

/** A whole plan's history goes to a device that has the ids already, so it names them by their first characters. */
export const shortIdOf = (id: string): string => id.slice(0, 6);

/** The name of each of those ids: its short one, unless another id shares that. */
export function shortIdsOf(ids: readonly string[]): (id: string) => string {
  const byShortId = groupBy(ids, shortIdOf);
  return (id) => (byShortId.get(shortIdOf(id))?.length === 1 ? shortIdOf(id) : id);
}
