import { randomBytes } from 'node:crypto';
import { Fifo } from 'toad-cache';
import type { Rules } from '@/models/changes/steps/step';
import { groupBy, slicesOf } from '@/models/lists';
import { cursorOf, seqOf } from '@/models/changes/cursor';
import { replay, type Replayed } from '@/models/changes/replay';
import type { LoggedChange } from '@/models/types';
import type { Db } from '../../db/tables';
import type { Access } from '../../projects/access';
import { joinedJson, parseJoined, ROWS_PER_INSERT, selectInSlices } from '../../db/slices';

export type StoredChange = LoggedChange & { rev: string };
export type ReplayedLog = Replayed & { log: readonly StoredChange[] };
export type Logs = Map<string, StoredChange[]>;

/** The cursor at which this process last left each project. */
const lastWritten = new Fifo<string>(10_000);

/**
 * No number may be given out twice with one tag, also after a restore. So a tag is kept only by a process that goes on
 * from just where it stopped. Tags that repeat take no room in a download.
 */
export const tagAfter = (access: Access): string =>
  lastWritten.get(access.project.id) === cursorAt(access) ? access.tag : randomBytes(4).toString('base64url');

export const cursorAt = ({ seq, tag }: Access): string => cursorOf(seq, tag);

export function replayStored(log: readonly StoredChange[], rules: Rules): ReplayedLog {
  const { activity, history, ignored } = replay(log as readonly LoggedChange<'activity'>[], rules);
  activity.rev = log[log.length - 1].rev;
  return { activity, history, ignored, log };
}

const CHANGES_PER_PAGE = 2_000;
const inOrderOfArrival = (a: StoredChange, b: StoredChange): number => a.seq - b.seq;

const selectChanges = (db: Db, projectId: string) =>
  db.selectFrom('changes').select(joinedJson('body')).where('project_id', '=', projectId);

/** Each target's changes in order of arrival, up to a change number. Changes never alter, so this needs no lock. */
export async function readLogs(
  db: Db,
  projectId: string,
  targetIds: Iterable<string>,
  upToSeq = Infinity,
): Promise<Logs> {
  const changes = await selectInSlices(targetIds, (ids) =>
    selectChanges(db, projectId)
      .where('target_id', 'in', ids)
      .execute()
      .then(parseJoined<StoredChange>),
  );
  return groupBy(changes.filter(({ seq }) => seq <= upToSeq).sort(inOrderOfArrival), ({ targetId }) => targetId);
}

/** The whole log, in order of arrival. */
export async function* logInPages(db: Db, projectId: string): AsyncGenerator<StoredChange> {
  for (let after = 0; ; after += CHANGES_PER_PAGE) {
    const page = selectChanges(db, projectId)
      .where('seq', '>', after)
      .where('seq', '<=', after + CHANGES_PER_PAGE);
    const changes = parseJoined<StoredChange>(await page.execute());
    if (changes.length === 0) return;
    yield* changes.sort(inOrderOfArrival);
  }
}

export async function readChangesById(
  db: Db,
  projectId: string,
  ids: Iterable<string>,
): Promise<Map<string, StoredChange>> {
  const changes = await selectInSlices(ids, (slice) =>
    selectChanges(db, projectId)
      .where('id', 'in', slice)
      .execute()
      .then(parseJoined<StoredChange>),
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
    db
      .selectFrom('changes')
      .select(['seq', 'tag'])
      .where('project_id', '=', project.id)
      .where('seq', 'in', numbers)
      .execute(),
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

/** Resolves to how many bytes the log has grown by. */
export async function appendChanges(
  db: Db,
  projectId: string,
  tag: string,
  changes: readonly StoredChange[],
): Promise<number> {
  let bytes = 0;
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
    await db.insertInto('changes').values(rows).execute();
    for (const { body } of rows) bytes += Buffer.byteLength(body);
  }
  lastWritten.set(projectId, changes[changes.length - 1].rev);
  return bytes;
}
