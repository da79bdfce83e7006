import { randomBytes } from 'node:crypto';
import { LIMITS } from '@/constants/limits';
import { idsOf, slicesOf } from '@/models/lists';
import { needsUsage, reassignmentsOf } from '@/models/changes/applySetupChange';
import { schemaProblems } from '@/models/changes/checkFields';
import * as validators from '@/models/generated/validators';
import type { ChangeResult } from '@/models/packed/messages';
import type { Problem } from '@/models/changes/problems';
import type { Replayed } from '@/models/changes/replay';
import { locationOf, settleLocations } from '@/models/plan/setup';
import type { Activity, Change, Instant, Setup } from '@/models/types';
import { toIso } from '../clock';
import type { Db } from '../db/tables';
import type { Access } from '../projects/access';
import { countActivities, readActivities, UsageCounts, writeActivities } from './activity-rows';
import { Batch, mayPassActivityLimit, type BatchInput } from './batch';
import {
  activitiesThatNamed,
  appendChanges,
  knownCursors,
  readChangesById,
  readLogs,
  replayStored,
  type StoredChange,
} from './log';
import { updateCounts, type Revision } from './promise-counts';
import { refusal } from './refusals';
import { readSetup, writeSetup } from './setup-rows';
import { IDS_PER_QUERY } from '../db/slices';

export interface AppliedBatch {
  results: ChangeResult[];
  /** The project as the batch leaves it. */
  access: Access;
  /** The batch's own activities, so that its answer need not read and replay them again. */
  replayed: Map<string, Replayed>;
}

function readChange(given: unknown): Change | Problem {
  if (!validators.change(given)) return schemaProblems(validators.change.errors)[0];
  const change = given as Change & { reassignTo?: string };
  if (Number.isNaN(Date.parse(change.at))) return { code: 'invalid', field: 'at' };
  // A company's `reassignTo` may stand in `set` or beside it.
  if (change.kind !== 'company' || change.reassignTo === undefined) return change;
  return { ...change, set: { reassignTo: change.reassignTo, ...change.set } };
}

// Not `'code' in value`: a sender may add any key to a change.
const isProblem = (value: Problem | { kind: string }): value is Problem => !('kind' in value);

async function readInput(
  trx: Db,
  access: Access,
  deviceId: string,
  changes: Change[],
  now: Instant,
): Promise<BatchInput> {
  const { project, member, seq } = access;
  const targetIds = changes.map((change) => change.targetId);
  const logs = await readLogs(trx, project.id, targetIds);
  const revs = new Set([...logs.values()].flatMap((log) => log.map(({ rev }) => rev)));
  const otherRevs = changes.flatMap(({ rev }) => (rev && !revs.has(rev) ? rev : []));
  for (const rev of await knownCursors(trx, access, otherRevs)) revs.add(rev);
  const activityCount = mayPassActivityLimit(seq, changes.length) ? await countActivities(trx, project.id) : 0;
  return {
    member,
    deviceId,
    now,
    seq,
    tag: randomBytes(4).toString('base64url'),
    setup: await readSetup(trx, project),
    logs,
    activities: await readActivities(trx, project.id, logs.keys()),
    answered: await readChangesById(trx, project.id, idsOf(changes)),
    knownRevs: revs,
    roomForActivities: LIMITS.activitiesPerProject - activityCount,
    usage: changes.some(needsUsage) ? await UsageCounts.read(trx, project.id) : undefined,
  };
}

async function writeRevisions(trx: Db, projectId: string, seq: number, revisions: Revision[]): Promise<void> {
  await writeActivities(
    trx,
    projectId,
    seq,
    revisions.map(({ after }) => after),
  );
  await updateCounts(trx, projectId, revisions);
}

/** A company's deletion has a place in the replay of every activity that ever named it, or one that it took over. */
async function replayReassigned(trx: Db, setup: Setup, seq: number, done: ReadonlyMap<string, unknown>): Promise<void> {
  const projectId = setup.project.id;
  const reassignments = reassignmentsOf(setup);
  const named = await activitiesThatNamed(
    trx,
    projectId,
    reassignments.map(({ from }) => from),
  );
  for (const ids of slicesOf(
    named.filter((id) => !done.has(id)),
    IDS_PER_QUERY,
  )) {
    const stored = await readActivities(trx, projectId, ids);
    const revisions = [...(await readLogs(trx, projectId, ids))]
      .map(([id, log]) => ({ before: stored.get(id), after: replayStored(log, reassignments).activity }))
      .filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
    await writeRevisions(trx, projectId, seq, revisions);
  }
}

/** Whether the batch may have hidden a location or brought one back. */
function touchesHiddenLocation(setup: Setup, added: readonly StoredChange[], revisions: readonly Revision[]): boolean {
  if (!setup.locations.some(({ hidden }) => hidden)) return false;
  const isHidden = (activity: Activity | undefined): boolean =>
    Boolean(locationOf(setup, activity?.locationId)?.hidden);
  return (
    added.some(({ kind }) => kind === 'location') ||
    revisions.some(({ before, after }) => isHidden(before) || isHidden(after))
  );
}

async function commit(
  trx: Db,
  { plan, added }: Batch,
  before: { setup: Setup; activities: Map<string, Activity> },
): Promise<AppliedBatch['replayed']> {
  const { logs, seq, tag } = plan;
  const projectId = plan.setup.project.id;
  const reassignments = reassignmentsOf(plan.setup);
  const replayed = new Map<string, Replayed>();
  for (const { kind, targetId } of added) {
    if (kind === 'activity' && !replayed.has(targetId))
      replayed.set(targetId, replayStored(logs.get(targetId) ?? [], reassignments));
  }
  const lostIds = new Set(
    [...replayed.values()].flatMap(({ activity }) => activity.conflicts.map(({ changeId }) => changeId)),
  );
  for (const change of added) change.lost ||= lostIds.has(change.id);

  const revisions = [...replayed].map(([id, { activity }]) => ({ before: before.activities.get(id), after: activity }));
  await appendChanges(trx, projectId, tag, added);
  await writeRevisions(trx, projectId, seq, revisions);
  if (reassignments.length > reassignmentsOf(before.setup).length)
    await replayReassigned(trx, plan.setup, seq, replayed);
  if (touchesHiddenLocation(plan.setup, added, revisions)) {
    const { usage } = await UsageCounts.read(trx, projectId);
    plan.setup = { ...plan.setup, locations: settleLocations(plan.setup, usage.locationIds) };
  }
  await writeSetup(trx, before.setup, plan.setup, seq, tag);
  return replayed;
}

/** Applies a batch inside the caller's transaction, which holds the project's lock. A bad change is refused alone. */
export async function applyBatch(
  trx: Db,
  access: Access,
  deviceId: string,
  given: unknown[],
  now: Instant,
): Promise<AppliedBatch> {
  const changes = given.map(readChange);
  const plan = await readInput(
    trx,
    access,
    deviceId,
    changes.filter((change): change is Change => !isProblem(change)),
    now,
  );
  const before = { setup: plan.setup, activities: new Map(plan.activities) };
  const batch = new Batch(plan);
  const taken = changes.map((change) => (isProblem(change) ? change : batch.take(change)));

  const changed = batch.added.length > 0;
  const replayed = changed ? await commit(trx, batch, before) : new Map<string, Replayed>();
  const results = taken.map((change, index): ChangeResult => {
    if (isProblem(change)) return refusal(given[index], change);
    return { id: change.id, outcome: change.lost ? 'lost' : 'applied', rev: change.rev, at: toIso(change.at) };
  });
  return {
    results,
    replayed,
    access: changed ? { ...access, project: plan.setup.project, seq: plan.seq, tag: plan.tag } : access,
  };
}
