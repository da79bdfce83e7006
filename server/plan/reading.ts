import { setImmediate as nextTurn } from 'node:timers/promises';
import { slicesOf } from '@/models/lists';
import { rulesOf } from '@/models/changes/applySetupChange';
import { seqOf } from '@/models/changes/cursor';
import type { Replayed } from '@/models/changes/replay';
import type { Setup } from '@/models/types';
import type { Db } from '../db/tables';
import type { Access } from '../projects/access';
import { knownCursors, readLogs, replayStored } from './log';

/** A page takes some milliseconds, after which other people's edits get their turn. */
const ACTIVITIES_PER_PAGE = 250;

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
  setup: Setup,
  ids: readonly string[],
  seq: number,
): AsyncGenerator<Replayed[]> {
  const rules = rulesOf(setup);
  for (const page of slicesOf(ids, ACTIVITIES_PER_PAGE)) {
    const logs = await readLogs(db, setup.project.id, page, seq);
    yield page.map((id) => replayStored(logs.get(id) ?? [], rules));
    await nextTurn();
  }
}
