// Works out again, from the log alone, everything else that is stored of a plan.
import { randomUUID } from 'node:crypto';
import { replaySetupRow, rulesOf } from '@/models/changes/applySetupChange';
import { cursorOf } from '@/models/changes/cursor';
import { slicesOf } from '@/models/lists';
import { settleLocations } from '@/models/plan/setup';
import { weekAt } from '@/models/plan/weeks';
import type { Instant, Setup, SetupKind } from '@/models/types';
import { IDS_PER_QUERY } from '../../db/slices';
import type { Db } from '../../db/tables';
import { lockProject, requireMember } from '../../projects/access';
import { readActivities, readUsage } from './activity-rows';
import { ActivityWrites, type Revision } from './activity-writes';
import { appendChanges, logInPages, tagAfter, readLogs, replayStored, type StoredChange } from './log';
import { writeSetup } from './setup-rows';

export type OnProgress = (project: string, done: number, total: number) => void;

/** Replays those activities, and gives each that comes out otherwise than it is stored. */
export async function replayAgain(db: Db, setup: Setup, ids: readonly string[]): Promise<Revision[]> {
  const rules = rulesOf(setup);
  const stored = await readActivities(db, setup.project.id, ids);
  return [...(await readLogs(db, setup.project.id, ids))]
    .map(([id, log]) => ({ before: stored.get(id), after: replayStored(log, rules).activity }))
    .filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
}

/** One pass over the log. The project's own fields are not rebuilt: their first values are in no change. */
async function readPlan(trx: Db, empty: Setup): Promise<{ setup: Setup; activityIds: string[]; logBytes: number }> {
  const activityIds = new Set<string>();
  const rowLogs = new Map<string, (StoredChange & { kind: SetupKind })[]>();
  let [setup, logBytes] = [empty, 0];
  for await (const change of logInPages(trx, empty.project.id)) {
    // What an upgrade has added to the log must not fill a project.
    logBytes += Buffer.byteLength(JSON.stringify({ ...change, converted: undefined }));
    if (change.kind === 'activity') activityIds.add(change.targetId);
    if (change.kind === 'activity' || change.kind === 'project') continue;
    rowLogs.set(change.targetId, [...(rowLogs.get(change.targetId) ?? []), change]);
    setup = replaySetupRow(setup, rowLogs.get(change.targetId) ?? [], change.rev);
  }
  return { setup, activityIds: [...activityIds], logBytes };
}

async function rebuildProject(trx: Db, id: string, ownerId: string, now: Instant, onProgress?: OnProgress) {
  await lockProject(trx, id);
  const access = await requireMember(trx, id, ownerId, now);
  const { project, seq: lastSeq } = access;
  for (const table of ['activities', 'setup_rows', 'promise_counts'] as const) {
    await trx.deleteFrom(table).where('project_id', '=', id).execute();
  }
  const empty: Setup = { project, members: [], companies: [], locations: [], workBreakdowns: [] };
  const { setup, activityIds, logBytes } = await readPlan(trx, empty);

  // A change that sets nothing moves the cursor on, so every device finds the rebuilt rows in its next difference.
  const [seq, tag] = [lastSeq + 1, tagAfter(access)];
  const marker: StoredChange = {
    ...{ id: randomUUID(), kind: 'project', targetId: id, set: {}, seq, seenSeq: lastSeq, rev: cursorOf(seq, tag) },
    ...{ at: now, atWeek: weekAt(now, project), receivedAt: now, by: ownerId, deviceId: 'rebuild' },
  };
  await appendChanges(trx, id, tag, [marker]);
  let done = 0;
  for (const page of slicesOf(activityIds, IDS_PER_QUERY)) {
    await new ActivityWrites(id, seq).add(await replayAgain(trx, setup, page)).write(trx);
    onProgress?.(project.name, (done += page.length), activityIds.length);
  }
  const locations = settleLocations(setup, await readUsage(trx, id));
  await writeSetup(trx, empty, { ...setup, locations }, { seq, tag, bytes: 0 });

  await trx.updateTable('projects').set({ needs_rebuild: 0, log_bytes: logBytes }).where('id', '=', id).execute();
}

/**
 * Rebuilds each project that a migration or the operator has marked, in a transaction of its own, so that an
 * interrupted run goes on where it stopped. Resolves to how many there were.
 */
export async function rebuildMarked(db: Db, now: Instant, onProgress?: OnProgress): Promise<number> {
  const marked = await db.selectFrom('projects').select(['id', 'owner_id']).where('needs_rebuild', '=', 1).execute();
  for (const { id, owner_id } of marked) {
    await db.transaction().execute((trx) => rebuildProject(trx, id, owner_id, now, onProgress));
  }
  return marked.length;
}
