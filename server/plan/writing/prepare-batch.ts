import { LIMITS } from '@/constants/limits';
import { rulesOf, setupRowOf } from '@/models/changes/applySetupChange';
import { schemaProblems } from '@/models/changes/checkFields';
import type { Problem } from '@/models/problems';
import { WorkingPlan } from '@/models/changes/workingPlan';
import * as validators from '@/models/generated/validators';
import { idsOf } from '@/models/lists';
import type { ChangeResult } from '@/models/packed/messages';
import { ROW_KINDS } from '@/models/plan/kinds';
import { listOf, locationOf } from '@/models/plan/setup';
import { needsUsage } from '@/models/plan/usage';
import type { Activity, Change, Instant, Setup } from '@/models/types';
import { toIso } from '../../clock';
import type { Db } from '../../db/tables';
import type { Access } from '../../projects/access';
import { activitiesPromisedAfter, countActivities, readActivities, readUsage } from '../store/activity-rows';
import { ActivityWrites, type Revision } from '../store/activity-writes';
import { targetsAcrossLinks } from '../awaited-constraints';
import { Batch, isProblem, type BatchInput, type Taken } from './batch';
import {
  activitiesThatNamed,
  knownCursors,
  tagAfter,
  readChangesById,
  readLogs,
  replayStored,
  type Logs,
  type ReplayedLog,
  type StoredChange,
} from '../store/log';
import { lastWeekUnaltered } from './project-changes';
import { firstPromisedWeek } from '../store/promise-counts';
import { inPages } from '../store/pages';
import { replayAgain } from '../store/rebuild';
import { refusal } from './refusals';
import { readSetup } from '../store/setup-rows';

export interface BatchWrites {
  changes: StoredChange[];
  activities: ActivityWrites;
  setupBefore: Setup;
  setup: Setup;
  touchesHiddenLocation: boolean;
}

export interface PreparedBatch {
  results: ChangeResult[];
  /** The project as the batch leaves it. */
  access: Access;
  /** Those against whom it was checked. */
  members: Setup['members'];
  /** The batch's own activities, so that its answer need not read and replay them again. */
  replayed: Map<string, ReplayedLog>;
  /** Left out when it adds no change. */
  writes?: BatchWrites;
}

/** The stored activities that the batch has read. */
type Stored = Map<string, Activity>;

function readChange(change: unknown): Change | Problem {
  if (!validators.change(change)) return schemaProblems(validators.change.errors)[0];
  if (Number.isNaN(Date.parse(change.at))) return { code: 'invalid', field: 'at' };
  // A company's `reassignTo` may stand in `set` or beside it.
  if (change.kind === 'company' && 'reassignTo' in change) {
    return { ...change, set: { reassignTo: change.reassignTo as string, ...change.set } };
  }
  return change.undoes || Object.keys(change.set).length > 0 ? change : { code: 'invalid', field: 'set' };
}

/** Runs of changes with the same `together`. One that is malformed is refused with its run. */
function inGroups(given: readonly unknown[]): (Change | Problem)[][] {
  const groups: (Change | Problem)[][] = [];
  const togetherOf = (change: unknown): unknown => (change as Change | null | undefined)?.together;
  given.forEach((change, index) => {
    if (!togetherOf(change) || togetherOf(change) !== togetherOf(given[index - 1])) groups.push([]);
    groups[groups.length - 1].push(readChange(change));
  });
  return groups;
}

/** Adds their logs to `logs`, and those that are activities to `stored`. */
async function readTargets(db: Db, projectId: string, ids: string[], logs: Logs, stored: Stored): Promise<void> {
  for await (const page of inPages([...new Set(ids)])) {
    const found = await readLogs(db, projectId, page);
    for (const [id, log] of found) logs.set(id, log);
    for (const [id, activity] of await readActivities(db, projectId, found.keys())) stored.set(id, activity);
  }
}

/** A script's links are checked for circles, which takes every task that they lead to. */
async function readLinked(db: Db, projectId: string, changes: readonly Change[], stored: Stored): Promise<void> {
  const attached = ({ kind, set, order }: Change): unknown[] =>
    kind === 'activity' && order === undefined && Array.isArray(set.attach) ? set.attach : [];
  const asked = new Set<unknown>();
  for (let ids = changes.flatMap(attached); ids.length > 0;) {
    const fresh = [...new Set(ids)].filter((id): id is string => typeof id === 'string' && !asked.has(id));
    const unread = fresh.filter((id) => !stored.has(id));
    for (const id of fresh) asked.add(id);
    for (const [id, activity] of await readActivities(db, projectId, unread)) stored.set(id, activity);
    ids = fresh.flatMap((id) => idsOf(stored.get(id)?.waitsFor ?? []));
  }
}

async function readInput(db: Db, access: Access, changes: Change[], stored: Stored) {
  const { project, member, seq } = access;
  const setup = await readSetup(db, project);
  // A change may bring back a row whose making was undone.
  const creationUndone = ROW_KINDS.flatMap((kind) => idsOf(listOf(setup, kind).filter((row) => row.creationUndone)));
  const logs: Logs = new Map();
  await readTargets(db, project.id, [...changes.map(({ targetId }) => targetId), ...creationUndone], logs, stored);
  const across = (await targetsAcrossLinks(db, setup, changes, logs)).filter((id) => !logs.has(id));
  await readTargets(db, project.id, across, logs, stored);
  await readLinked(db, project.id, changes, stored);

  const revs = new Set([...logs.values()].flatMap((log) => log.map(({ rev }) => rev)));
  const otherRevs = changes.flatMap(({ rev }) => (rev && !revs.has(rev) ? rev : []));
  for (const rev of await knownCursors(db, access, otherRevs)) revs.add(rev);

  // Each activity took at least one change to make, so most projects need no count.
  const mayPassLimit = seq + changes.length > LIMITS.activitiesPerProject;
  const removesRows = changes.some((change) => needsUsage(change) || (change.undoes && change.kind !== 'activity'));
  const changesProject = changes.some(({ kind }) => kind === 'project');
  return {
    member,
    seq,
    tag: tagAfter(access),
    plan: new WorkingPlan(setup, (id) => stored.get(id), removesRows ? await readUsage(db, project.id) : undefined),
    logs,
    answered: await readChangesById(db, project.id, idsOf(changes)),
    knownRevs: revs,
    roomForActivities: LIMITS.activitiesPerProject - (mayPassLimit ? await countActivities(db, project.id) : 0),
    roomForBytes: LIMITS.bytesPerProject - access.logBytes,
    firstPromisedWeek: changesProject ? await firstPromisedWeek(db, project.id) : null,
  } satisfies Partial<BatchInput>;
}

/** A clock that shows a time before the project was made has been reset, and must not pull earlier changes back. */
function notBeforeCreation(now: Instant, { project }: Access, logs: Logs): Instant {
  const createdAt = Date.parse(project.createdAt);
  if (now >= createdAt) return now;
  return [...logs.values()].flat().reduce((latest, { receivedAt }) => Math.max(latest, receivedAt), createdAt);
}

async function replayChanged({ added, input: { logs, plan } }: Batch): Promise<Map<string, ReplayedLog>> {
  const ids = new Set(added.filter(({ kind }) => kind === 'activity').map(({ targetId }) => targetId));
  const replayed = new Map<string, ReplayedLog>();
  for await (const page of inPages([...ids])) {
    for (const id of page) replayed.set(id, replayStored(logs.get(id) ?? [], plan.rules));
  }
  return replayed;
}

/** The activities outside the batch whose replay the new setup may alter. */
async function affectedBy(db: Db, before: Setup, after: Setup): Promise<string[]> {
  const { id } = after.project;
  const lastKept = lastWeekUnaltered(before.project, after.project);
  const [was, is] = [before, after].map((setup) => rulesOf(setup).reassignments);
  const isIn = (events: typeof was, { changeId }: (typeof was)[number]) =>
    events.some((each) => each.changeId === changeId);
  const companyIds = new Set(
    [...was, ...is].filter((event) => isIn(was, event) !== isIn(is, event)).map(({ from }) => from),
  );
  // A company's deletion has a place in the replay of every activity that ever named it, or one that it took over.
  for (const companyId of companyIds) for (const { from, to } of is) if (to === companyId) companyIds.add(from);

  return [
    ...(await activitiesThatNamed(db, id, [...companyIds])),
    ...(lastKept === undefined ? [] : await activitiesPromisedAfter(db, id, lastKept)),
  ];
}

/** Whether the batch may have hidden a location or brought one back. */
function touchesHiddenLocation({ added, input: { plan } }: Batch, revisions: readonly Revision[]): boolean {
  if (!plan.setup.locations.some(({ hidden }) => hidden)) return false;
  const isHidden = (activity?: Activity): boolean => Boolean(locationOf(plan.setup, activity?.locationId)?.hidden);
  return (
    added.some(({ kind }) => kind === 'location') ||
    revisions.some(({ before, after }) => isHidden(before) || isHidden(after))
  );
}

async function writesOf(
  db: Db,
  batch: Batch,
  replayed: Map<string, ReplayedLog>,
  setupBefore: Setup,
  stored: Stored,
): Promise<BatchWrites> {
  const { added, seq } = batch;
  const { setup } = batch.input.plan;
  for (const change of added) {
    const target = change.kind === 'activity' ? replayed.get(change.targetId)?.activity : setupRowOf(setup, change);
    const didNothing = replayed.get(change.targetId)?.ignored.includes(change.id);
    if (didNothing || target?.conflicts?.some(({ changeId }) => changeId === change.id)) change.lost = true;
  }

  const revisions = [...replayed].map(([id, { activity }]) => ({ before: stored.get(id), after: activity }));
  const activities = new ActivityWrites(setup.project.id, seq);
  for await (const page of inPages(revisions)) activities.add(page);
  const others = [...new Set(await affectedBy(db, setupBefore, setup))].filter((id) => !replayed.has(id));
  for await (const page of inPages(others)) activities.add(await replayAgain(db, setup, page));
  return {
    changes: added,
    activities,
    setupBefore,
    setup,
    touchesHiddenLocation: touchesHiddenLocation(batch, revisions),
  };
}

/** Works out all that a batch would do, and writes nothing. A bad change is refused alone. */
export async function prepareBatch(
  db: Db,
  access: Access,
  deviceId: string,
  given: unknown[],
  now: Instant,
): Promise<PreparedBatch> {
  const groups = inGroups(given);
  const stored: Stored = new Map();
  const changes = groups.flat().filter((change): change is Change => !isProblem(change));
  const input = await readInput(db, access, changes, stored);
  const batch = new Batch({ ...input, deviceId, now: notBeforeCreation(now, access, input.logs) });
  const { plan, tag } = batch.input;
  const setupBefore = plan.setup;
  const taken: Taken[] = [];
  for await (const page of inPages(groups)) taken.push(...page.flatMap((group) => batch.takeTogether(group)));
  const replayed = await replayChanged(batch);
  const writes = batch.added.length > 0 ? await writesOf(db, batch, replayed, setupBefore, stored) : undefined;

  const results = taken.map((change, index): ChangeResult => {
    if (isProblem(change)) return refusal(given[index], change);
    const { id, lost, rev, at, weeks } = change;
    return { id, outcome: lost ? 'lost' : 'applied', rev, at: toIso(at), weeks };
  });
  return {
    results,
    replayed,
    writes,
    members: setupBefore.members,
    access: writes ? { ...access, project: plan.setup.project, seq: batch.seq, tag } : access,
  };
}
