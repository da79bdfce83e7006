import { slicesOf } from '@/models/lists';
import { cursorOf, seqOf } from '@/models/changes/cursor';
import { replay, type Replayed } from '@/models/changes/replay';
import type { LoggedChange, Reassignment } from '@/models/types';
import { compiledOnce } from '../db/compiled';
import type { Db } from '../db/tables';
import type { Access } from '../projects/access';
import { joinedJson, parseJoined, ROWS_PER_INSERT, selectInSlices } from '../db/slices';
import type { PlanTables } from './tables';

/** With its first answer, which a retry gets again. */
export type StoredChange = LoggedChange & { rev: string; lost: boolean };
export type Logs = Map<string, StoredChange[]>;

export const cursorAt = ({ seq, tag }: Access): string => cursorOf(seq, tag);

export function replayStored(log: readonly StoredChange[], reassignments: readonly Reassignment[]): Replayed {
  const replayed = replay(log as readonly LoggedChange<'activity'>[], reassignments);
  replayed.activity.rev = log[log.length - 1].rev;
  return replayed;
}

const selectChanges = (db: Db, projectId: string) =>
  db.selectFrom('changes').select(joinedJson('body')).where('project_id', '=', projectId);

const selectByTarget = compiledOnce((db, projectId: string, ids: string[]) =>
  selectChanges(db, projectId).where('target_id', 'in', ids),
);
const selectById = compiledOnce((db, projectId: string, ids: string[]) =>
  selectChanges(db, projectId).where('id', 'in', ids),
);
const selectTags = compiledOnce((db, projectId: string, numbers: number[]) =>
  db.selectFrom('changes').select(['seq', 'tag']).where('project_id', '=', projectId).where('seq', 'in', numbers),
);
const insertRows = compiledOnce((db, rows: PlanTables['changes'][]) => db.insertInto('changes').values(rows));

/** Each target's changes in order of arrival, up to a change number. Changes never alter, so this needs no lock. */
export async function readLogs(
  db: Db,
  projectId: string,
  targetIds: Iterable<string>,
  upToSeq = Infinity,
): Promise<Logs> {
  const changes = await selectInSlices(targetIds, (ids) =>
    selectByTarget(db, projectId, ids).then(parseJoined<StoredChange>),
  );
  const logs: Logs = new Map();
  for (const change of changes.sort((a, b) => a.seq - b.seq)) {
    if (change.seq > upToSeq) break;
    const log = logs.get(change.targetId);
    if (log) log.push(change);
    else logs.set(change.targetId, [change]);
  }
  return logs;
}

export async function readChangesById(
  db: Db,
  projectId: string,
  ids: Iterable<string>,
): Promise<Map<string, StoredChange>> {
  const changes = await selectInSlices(ids, (slice) =>
    selectById(db, projectId, slice).then(parseJoined<StoredChange>),
  );
  return new Map(changes.map((change) => [change.id, change]));
}

/** Those of these cursors and revs that name a change of this database. */
export async function knownCursors(
  db: Db,
  { project, seq, tag }: Access,
  cursors: readonly string[],
): Promise<Set<string>> {
  const known = new Set([cursorOf(0, ''), cursorOf(seq, tag)]);
  const rows = await selectInSlices(cursors.filter((cursor) => !known.has(cursor)).map(seqOf), (numbers) =>
    selectTags(db, project.id, numbers),
  );
  for (const row of rows) known.add(cursorOf(row.seq, row.tag));
  return known;
}

export async function activitiesThatNamed(db: Db, projectId: string, companyIds: string[]): Promise<string[]> {
  const rows = await selectInSlices(companyIds, (ids) =>
    db
      .selectFrom('changes')
      .select('target_id')
      .where('project_id', '=', projectId)
      .where('company_id', 'in', ids)
      .execute(),
  );
  return [...new Set(rows.map((row) => row.target_id))];
}

export async function appendChanges(
  db: Db,
  projectId: string,
  tag: string,
  changes: readonly StoredChange[],
): Promise<void> {
  for (const slice of slicesOf(changes, ROWS_PER_INSERT)) {
    const rows = slice.map((change) => ({
      project_id: projectId,
      seq: change.seq,
      id: change.id,
      tag,
      target_id: change.targetId,
      company_id: (change.kind === 'activity' && change.set.companyId) || null,
      body: JSON.stringify(change),
    }));
    await insertRows(db, rows);
  }
}
