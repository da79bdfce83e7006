import { setImmediate as nextTurn } from 'node:timers/promises';
import { slicesOf } from '@/models/lists';
import { rulesOf } from '@/models/changes/applySetupChange';
import { seqOf } from '@/models/changes/cursor';
import type { Setup } from '@/models/types';
import type { Db } from '../../db/tables';
import type { Access } from '../../projects/access';
import { knownCursors, readLogs, replayStored, type ReplayedLog } from './log';

export const ROWS_PER_PAGE = 250;

/** A page takes some milliseconds. In a list of several, other people's requests get their turn after each. */
export async function* inPages<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (const page of slicesOf(items, ROWS_PER_PAGE)) {
    yield page;
    if (items.length > ROWS_PER_PAGE) await nextTurn();
  }
}

/** Runs reads that must agree with each other. */
export const inOneView = <Result>(db: Db, read: (trx: Db) => Promise<Result>): Promise<Result> =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);

/** The change number of a cursor, or undefined for one that this database never gave out. */
export async function seqOfKnown(db: Db, access: Access, cursor: string): Promise<number | undefined> {
  return (await knownCursors(db, access, [cursor])).has(cursor) ? seqOf(cursor) : undefined;
}

/**
 * The activities with their history, as they were at change number `seq`, which is when `setup` was read.
 * The log never alters, so a slow reader holds no lock and still gets one moment's plan.
 */
export async function* replayInPages(
  db: Db,
  setup: Pick<Setup, 'project' | 'companies'>,
  ids: readonly string[],
  seq: number,
): AsyncGenerator<ReplayedLog[]> {
  const rules = rulesOf(setup);
  for await (const page of inPages(ids)) {
    const logs = await readLogs(db, setup.project.id, page, seq);
    yield page.map((id) => replayStored(logs.get(id) ?? [], rules));
  }
}
