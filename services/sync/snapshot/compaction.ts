import { compareText, idsOf } from '@/models/lists';
import { packActivities } from '@/models/packed/activities';
import { chunksOf, lastWeekOf, ROWS_PER_CHUNK } from '@/models/packed/chunks';
import { continued, packHistories, type LazyHistory, type PackedHistories } from '@/models/packed/histories';
import type { Activity, Week } from '@/models/types';
import type { ChunkRef, Head, SnapshotStore } from '../../storage/snapshotStore';
import type { Replica } from './replica';

/** Of those that are whole. */
export const historiesFor = (
  ids: readonly string[],
  historyOf: (id: string) => LazyHistory | undefined,
): PackedHistories =>
  packHistories(
    ids.flatMap((id) => {
      const history = historyOf(id);
      return history?.from === 0 ? [[id, history] as const] : [];
    }),
  );

/** Chunk names sort by week, so that the oldest history is the first to make room. */
export const chunkName = (rows: readonly Activity[], headName: string, index: number): string =>
  `${lastWeekOf(rows[0])}/${headName}-${index}`;

export interface Compacted {
  chunks: ChunkRef[];
  chunkIds: Map<string, string[]>;
  historyFits: boolean;
}

/**
 * Writes new chunks in place of those that the journal has touched; the others stay as they are. Nothing counts until
 * the caller writes a head that names them. The replica must be whole.
 */
export async function compact(
  replica: Replica,
  head: Head,
  newName: string,
  store: SnapshotStore,
  thisWeek: Week,
): Promise<Compacted> {
  const idsIn = (chunk: ChunkRef): string[] => replica.chunkIds.get(chunk.name) ?? [];
  // Small chunks are merged too, or each compaction would leave one more.
  const isStale = (chunk: ChunkRef): boolean =>
    idsIn(chunk).length < ROWS_PER_CHUNK / 2 || idsIn(chunk).some((id) => replica.journaled.has(id));
  const stale = head.chunks.filter(isStale);
  const untouched = head.chunks.filter((chunk) => !stale.includes(chunk));

  const rows = [...new Set([...stale.flatMap(idsIn), ...replica.journaled.keys()])]
    .map((id) => replica.activities.get(id) as Activity)
    .map((activity) => ({ activity, lastWeek: lastWeekOf(activity) }))
    .sort((a, b) => compareText(a.lastWeek, b.lastWeek));

  const chunkIds = new Map(untouched.map((chunk) => [chunk.name, idsIn(chunk)]));
  const written: ChunkRef[] = [];
  for (const cut of chunksOf(rows, thisWeek)) {
    const slice = cut.map(({ activity }) => activity);
    const packed = packActivities(slice);
    const chunk = { name: chunkName(slice, newName, written.length), weeks: packed.weeks };
    await store.writeChunk(chunk, JSON.stringify(packed));
    chunkIds.set(chunk.name, idsOf(slice));
    written.push(chunk);
  }

  const histories = new Map<string, LazyHistory | undefined>();
  for (const chunk of stale) for (const [id, history] of await store.readHistories(chunk)) histories.set(id, history);
  for (const [id, history] of replica.journaled) histories.set(id, history && continued(histories.get(id), history));
  const hadAll = rows.every(({ activity }) => histories.get(activity.id)?.from === 0);
  // On a full phone the old history must go before the new fits. A kill here costs history, which the server has.
  await store.removeHistories(stale);
  const fits = await store.writeHistories(written, (chunk) =>
    historiesFor(chunkIds.get(chunk.name) ?? [], (id) => histories.get(id)),
  );

  const chunks = [...untouched, ...written].sort((a, b) => compareText(a.name, b.name));
  return { chunks, chunkIds, historyFits: hadAll && fits };
}
