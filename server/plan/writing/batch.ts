import { randomUUID } from 'node:crypto';
import { replaySetupRow } from '@/models/changes/applySetupChange';
import { checkChange, type CheckContext } from '@/models/changes/checkChange';
import { cursorOf, seqOf } from '@/models/changes/cursor';
import type { Problem } from '@/models/problems';
import { hasSeen } from '@/models/changes/losses';
import { EARLIEST, stampOf } from '@/models/changes/stamp';
import { marks } from '@/models/changes/steps/step';
import { UNDO_WITHIN_MS, resolveUndos } from '@/models/changes/undo';
import { canMake, KINDS, referencesIn } from '@/models/plan/kinds';
import type { WorkingPlan } from '@/models/changes/workingPlan';
import { constraintOf, listOf, live, rowOf } from '@/models/plan/setup';
import { deletionProblem } from '@/models/plan/usage';
import { projectDayAt, weekAt } from '@/models/plan/weeks';
import { countsOf } from '@/models/insights/counts';
import type { Activity, Change, Instant, Member, SetupKind, SetupRow, Week } from '@/models/types';
import { waitsFor } from '@/models/waiting/links';
import { attachedBy, isUnseenBy } from '../awaited-constraints';
import { asWhenMade } from './late-rights';
import { replayStored, type Logs, type StoredChange } from '../store/log';
import { lastWeekUnaltered, takeProjectChange } from './project-changes';

/** What was read for a batch. The batch adds its own changes to `plan`, `logs` and `answered`. */
export interface BatchInput {
  member: Member;
  deviceId: string;
  now: Instant;
  seq: number;
  tag: string;
  plan: WorkingPlan;
  logs: Logs;
  answered: Map<string, StoredChange>;
  knownRevs: ReadonlySet<string>;
  roomForActivities: number;
  roomForBytes: number;
  /** Read only for a batch that changes the start day. */
  firstPromisedWeek: Week | null;
}

export type Taken = StoredChange | Problem;
// Not `'code' in value`: a sender may add any key to a change.
export const isProblem = (value: Problem | { kind: string }): value is Problem => !('kind' in value);

const hasUndo = (log: readonly StoredChange[]): boolean => log.some(({ undoes }) => undoes);

function namedIn(log: readonly StoredChange[]): CheckContext['named'] {
  const named = { weeks: [] as Week[], companyIds: [] as string[] };
  for (const { set } of log) {
    if ('committedWeek' in set && set.committedWeek) named.weeks.push(set.committedWeek);
    if ('companyId' in set && set.companyId) named.companyIds.push(set.companyId);
  }
  return named;
}

/** Takes a batch's changes in memory: checks each, gives it its place in time, and logs it. */
export class Batch {
  readonly added: StoredChange[] = [];

  constructor(readonly input: BatchInput) {}

  get seq(): number {
    return this.input.seq + this.added.length;
  }

  /** Takes all of the changes or none. */
  takeTogether(changes: readonly (Change | Problem)[]): Taken[] {
    const takeOne = (change: Change | Problem): Taken => (isProblem(change) ? change : this.take(change));
    if (changes.length === 1) return changes.map(takeOne);
    const { plan } = this.input;
    const { setup } = plan;
    const first = this.added.length;
    const targets = changes.flatMap((change) => (isProblem(change) ? [] : change.targetId));
    const activities = targets.map((id) => plan.activity(id));
    const taken = changes.map(takeOne);
    if (!taken.some(isProblem)) return taken;

    const dropped = this.added.splice(first);
    for (const { id, targetId } of dropped) {
      this.input.logs.get(targetId)?.pop();
      this.input.answered.delete(id);
    }
    targets.forEach((id, index) => plan.put(id, activities[index]));
    plan.setup = setup;
    return taken.map((each) => (dropped.includes(each as StoredChange) ? { code: 'split_refused' } : each));
  }

  /** Logs an Undo of the server's own, unless there is one. */
  private force(undone: StoredChange, forcedBy: string): void {
    const { kind, targetId, id: undoes, by } = undone;
    const log = this.logOf(targetId);
    if (log.some((change) => change.undoes === undoes && change.forcedBy !== undefined)) return;
    const at = new Date(this.input.now).toISOString();
    const undo = this.stamp({ id: randomUUID(), kind, targetId, at, set: {}, undoes }, log) as StoredChange;
    this.add(Object.assign(undo, { by, forcedBy }));
  }

  private logOf(targetId: string): StoredChange[] {
    const { logs } = this.input;
    return logs.get(targetId) ?? logs.set(targetId, []).get(targetId)!;
  }

  private take(change: Change): Taken {
    const { plan, member, answered } = this.input;
    const { setup } = plan;
    const earlier = answered.get(change.id);
    if (earlier) return earlier.by === member.userId ? earlier : { code: 'forbidden', field: 'id' };

    const log = this.logOf(change.targetId);
    const kindOfTarget = change.targetId === setup.project.id ? 'project' : (log[0]?.kind ?? change.kind);
    if (kindOfTarget !== change.kind) return { code: 'invalid', field: 'kind' };
    if (change.creates === false && change.kind !== 'project' && log.length === 0)
      return { code: 'unknown_id', field: 'targetId' };
    // Before the rights are checked: this answer lets a device drop an Undo that has nothing to undo.
    const undone = change.undoes && log.find(({ id }) => id === change.undoes);
    if (change.undoes && !undone) return { code: 'unknown_id', field: 'undoes' };

    const activity = plan.activity(change.targetId);
    let asSeen: Activity | null | undefined;
    const seen = (): Activity | null => (asSeen ??= this.seenBy(change, log));
    const thisWeek = weekAt(Math.max(EARLIEST, Math.min(Date.parse(change.at), this.input.now)), setup.project);
    const activityOf = (id: string): Activity | undefined => plan.activity(id);
    const context = { setup, member, activity, seen, thisWeek, activityOf, named: namedIn(log) };
    let checked = checkChange(change, context);
    if (checked.problem?.code === 'forbidden') checked = checkChange(change, asWhenMade(change, log, context));
    if (checked.problem) return checked.problem;
    const stored = this.stamp(checked.draft, log);
    if (!stored) return { code: 'no_promise', field: 'week' };
    const problem = (undone && undoProblem(stored, undone)) || this.roomProblem(stored, log);
    if (problem) return problem;

    const inUse = plan.usage && deletionProblem(change, setup, plan.usage);
    if (inUse && change.kind === 'company') return inUse;
    if (inUse || this.unmakesRowInUse(stored, log)) {
      stored.skipped = stored.lost = true;
    }
    this.add(stored);
    if (!stored.skipped) this.remakeRowsNamedBy(stored);
    this.restoreAwaited(stored);
    return stored;
  }

  private seenSeqOf({ rev }: Change): number {
    return rev && this.input.knownRevs.has(rev) ? seqOf(rev) : 0;
  }

  private seenBy(change: Change, log: readonly StoredChange[]): Activity | null {
    const { plan, member, deviceId } = this.input;
    const author = { seenSeq: this.seenSeqOf(change), by: member.userId, deviceId };
    const madeAt = Date.parse(change.at);
    // A restored server no longer knows the `rev` that says what had been seen.
    const seen = log.filter((earlier) => (change.resent ? earlier.at < madeAt : hasSeen(author, earlier)));
    const reassignments = plan.rules.reassignments.filter(({ at }) => at <= madeAt);
    if (seen.length === log.length && reassignments.length === plan.rules.reassignments.length)
      return plan.activity(change.targetId) ?? null;
    return seen.length > 0 ? replayStored(seen, { ...plan.rules, reassignments }).activity : null;
  }

  private roomProblem({ kind, set, reason }: StoredChange, log: readonly StoredChange[]): Problem | undefined {
    const { input } = this;
    if ((input.roomForBytes -= JSON.stringify([set, reason]).length) < 0) return { code: 'project_full' };
    if (kind === 'activity' && log.length === 0 && input.roomForActivities-- <= 0)
      return { code: 'too_many_activities' };
  }

  /** An Undo of a row's making loses to work that has been put there... */
  private unmakesRowInUse(change: StoredChange, log: readonly StoredChange[]): boolean {
    if (!change.undoes || change.kind === 'activity' || change.kind === 'project') return false;
    if (resolveUndos([...log, change]).standing.some(canMake)) return false;
    if (change.kind === 'constraint') return this.linksTo(change.targetId).length > 0;
    const { setup, usage } = this.input.plan;
    const people = live([...setup.members, ...listOf(setup, 'foreman')]);
    return Boolean(usage?.isUsed(change.targetId, setup)) || people.some((each) => each.companyId === change.targetId);
  }

  /** ...also when that work arrives second. */
  private remakeRowsNamedBy(named: StoredChange): void {
    const { setup } = this.input.plan;
    const awaited = attachedBy(named).map((id) => ({ kind: 'constraint' as const, id }));
    for (const { kind, id } of [...referencesIn(named), ...awaited]) {
      if (!rowOf<SetupRow>(listOf(setup, kind), id)?.creationUndone) continue;
      const undo = [...resolveUndos(this.logOf(id)).undone].find(([change]) => canMake(change))?.[1];
      if (undo) this.force(undo, named.by);
    }
  }

  /** The changes by which live tasks wait for the constraint. */
  private linksTo(constraintId: string): StoredChange[] {
    const { plan, logs } = this.input;
    return [...logs.values()].flatMap((log) => {
      const link = log.findLast((change) => attachedBy(change).includes(constraintId));
      const task = link && plan.activity(link.targetId);
      return link && task && !task.deleted && waitsFor(task, constraintId) ? link : [];
    });
  }

  /** A link that a delete had not seen restores the constraint in its author's name, whichever arrives first. */
  private restoreAwaited(change: StoredChange): void {
    const isDelete = change.kind === 'constraint' && change.set.deleted;
    for (const targetId of isDelete ? [change.targetId] : attachedBy(change)) {
      const constraint = constraintOf(this.input.plan.setup, targetId);
      if (!constraint?.deleted || constraint.creationUndone) continue;
      const log = this.logOf(targetId);
      const deletion = resolveUndos(log).standing.findLast(({ set }) => 'deleted' in set);
      const link =
        deletion && (isDelete ? this.linksTo(targetId) : [change]).find((each) => isUnseenBy(deletion, each));
      if (!link) continue;
      const at = new Date(this.input.now).toISOString();
      // No sender may restore a row of the setup, so the type of a change lacks this value.
      const set: object = { deleted: false };
      const restore = this.stamp({ id: randomUUID(), kind: 'constraint', targetId, at, set }, log)!;
      this.add(
        Object.assign(restore, { by: link.by, deviceId: link.deviceId, at: Math.max(restore.at, deletion.at + 1) }),
      );
    }
  }

  private stamp(change: Change, log: readonly StoredChange[]): StoredChange | null {
    const { member, deviceId, now, tag, plan } = this.input;
    const { id, kind, targetId, week, set, reason, undoes, backlogOnly, starts, order } = change;
    const seq = this.seq + 1;
    const needsCompany = change.kind === 'activity' ? marks(change.set) : KINDS[kind].writers === 'crews';
    const stored = {
      id,
      kind,
      targetId,
      week,
      set,
      reason,
      undoes,
      backlogOnly,
      creates: change.creates || undefined,
      starts,
      resent: change.resent || undefined,
      weeks: kind === 'project' ? change.weeks : undefined,
      forCompany: (needsCompany && member.role === 'lastPlanner' && member.companyId) || undefined,
      order,
      seq,
      seenSeq: this.seenSeqOf(change),
      by: member.userId,
      deviceId,
      receivedAt: now,
      rev: cursorOf(seq, tag),
    } as StoredChange;
    const at = stampOf(stored, Date.parse(change.at), now, log);
    if (at === null) return null;
    const { project } = plan.setup;
    const atDay = projectDayAt(at, project);
    return Object.assign(stored, { at, atWeek: weekAt(at, project), atDay });
  }

  private add(change: StoredChange): void {
    const { plan, answered } = this.input;
    const log = this.logOf(change.targetId);
    log.push(change);
    answered.set(change.id, change);
    this.added.push(change);

    if (change.kind !== 'activity') this.addToSetup(change, log);
    // On top is enough to check the changes after it, unless an Undo is in play. The true order comes at the end.
    else if (hasUndo(log)) this.replay(change.targetId);
    else plan.lay(change);
  }

  private addToSetup(change: StoredChange & { kind: SetupKind }, log: StoredChange[]): void {
    const { plan, logs, now, firstPromisedWeek } = this.input;
    const { setup } = plan;
    const rowLog = log as (typeof change)[];
    if (change.kind !== 'project') {
      plan.setup = replaySetupRow(setup, rowLog, change.rev);
      return;
    }
    const ids = [...logs].filter(([, [first]]) => first?.kind === 'activity').map(([id]) => id);
    const hasBegun = (thisWeek: Week): boolean =>
      [firstPromisedWeek, ...ids.flatMap((id) => countsOf(plan.activity(id)!).map(({ week }) => week))].some(
        (week) => week !== null && week <= thisWeek,
      );
    plan.setup = takeProjectChange(setup, rowLog, now, hasBegun);
    if (lastWeekUnaltered(setup.project, plan.setup.project) !== undefined) for (const id of ids) this.replay(id);
  }

  private replay(activityId: string): void {
    const { plan } = this.input;
    plan.put(activityId, replayStored(this.logOf(activityId), plan.rules).activity);
  }
}

function undoProblem(undo: StoredChange, target: StoredChange): Problem | undefined {
  if (target.by !== undo.by) return { code: 'forbidden', field: 'undoes' };
  if (target.undoes) return { code: 'invalid', field: 'undoes' };
  if (undo.at - target.at > UNDO_WITHIN_MS) return { code: 'undo_expired', field: 'undoes' };
}
