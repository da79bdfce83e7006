import { LIMITS } from '@/constants/limits';
import { applyChange, applyReassignment, blankActivity } from '@/models/changes/applyChange';
import {
  applySetupChange,
  deletionProblem,
  needsUsage,
  reassignmentsOf,
  survivingPart,
  withStartDay,
  type SetupKind,
  type SetupStep,
} from '@/models/changes/applySetupChange';
import { checkChange } from '@/models/changes/checkChange';
import { cursorOf, seqOf } from '@/models/changes/cursor';
import type { Problem } from '@/models/changes/problems';
import { stampOf } from '@/models/changes/stamp';
import type { Activity, Change, Instant, Member, Setup } from '@/models/types';
import { weekAt } from '@/models/plan/weeks';
import type { UsageCounts } from './activity-rows';
import type { Logs, StoredChange } from './log';

/** What was read for a batch, under the project's lock. The batch adds its own changes to it as it goes. */
export interface BatchInput {
  member: Member;
  deviceId: string;
  now: Instant;
  seq: number;
  tag: string;
  setup: Setup;
  logs: Logs;
  activities: Map<string, Activity>;
  answered: Map<string, StoredChange>;
  knownRevs: ReadonlySet<string>;
  roomForActivities: number;
  /** Read only for a batch that deletes a company or a location. */
  usage: UsageCounts | undefined;
}

/** Takes a batch's changes one by one, in memory: checks each, gives it its place in time, and logs it. */
export class Batch {
  readonly added: StoredChange[] = [];

  constructor(readonly plan: BatchInput) {}

  take(change: Change): StoredChange | Problem {
    const { setup, member, activities, logs, answered } = this.plan;
    const earlier = answered.get(change.id);
    if (earlier) return earlier.by === member.userId ? earlier : { code: 'forbidden', field: 'id' };

    const log = logs.get(change.targetId) ?? [];
    const kindOfTarget = change.targetId === setup.project.id ? 'project' : (log[0]?.kind ?? change.kind);
    if (kindOfTarget !== change.kind) return { code: 'invalid', field: 'kind' };
    if (change.creates === false && change.kind !== 'project' && log.length === 0)
      return { code: 'unknown_id', field: 'targetId' };
    const checked = checkChange(change, { setup, member, activity: activities.get(change.targetId) });
    if (checked.problem) return checked.problem;
    if (change.kind === 'activity' && log.length === 0 && this.plan.roomForActivities-- <= 0) {
      return { code: 'too_many_activities' };
    }
    const { usage } = this.plan;
    const inUse = usage && needsUsage(change) ? deletionProblem(change, setup, usage.usage) : undefined;
    if (inUse && change.kind === 'company') return inUse;

    const stored = this.stamp(checked.draft, log);
    if (!stored) return { code: 'no_promise', field: 'week' };
    this.plan.seq = stored.seq;
    if (stored.kind === 'activity') this.applyToActivity(stored);
    // A location that came into use before this delete arrived stays.
    else if (inUse) stored.lost = true;
    else this.applyToSetup(stored, log);
    log.push(stored);
    logs.set(change.targetId, log);
    answered.set(change.id, stored);
    this.added.push(stored);
    return stored;
  }

  private stamp(
    { id, kind, targetId, week, set, reason, rev, order, at: claimed }: Change,
    log: StoredChange[],
  ): StoredChange | null {
    const { member, deviceId, now, tag, setup, knownRevs } = this.plan;
    const seq = this.plan.seq + 1;
    const seenSeq = rev && knownRevs.has(rev) ? seqOf(rev) : 0;
    const change = {
      id,
      kind,
      targetId,
      week,
      set,
      reason,
      seq,
      seenSeq,
      by: member.userId,
      deviceId,
      order,
      receivedAt: now,
      at: 0,
      atWeek: '',
      rev: cursorOf(seq, tag),
      lost: false,
    } as StoredChange;
    const at = stampOf(change, Date.parse(claimed), now, log);
    return at === null ? null : Object.assign(change, { at, atWeek: weekAt(at, setup.project) });
  }

  /** On top, which is enough to check the changes after it. The true order is replayed once, at the end. */
  private applyToActivity(change: StoredChange & { kind: 'activity' }): void {
    const { activities, setup } = this.plan;
    const before = activities.get(change.targetId) ?? blankActivity(change.targetId);
    this.putActivity(applyChange(before, change, reassignmentsOf(setup)));
  }

  private applyToSetup(change: StoredChange & { kind: SetupKind }, log: StoredChange[]): void {
    const { plan } = this;
    const { set, lost } = survivingPart(change, log);
    change.lost = lost;
    plan.setup = applySetupChange(plan.setup, { ...change, set } as SetupStep, change.rev);
    if (change.kind === 'project' && change.set.weekStartDay !== undefined) {
      // Even a start day that lost was its device's for a while, and dates were promised under it.
      plan.setup = { ...plan.setup, project: withStartDay(plan.setup.project, change.set.weekStartDay) };
    }
    const reassignments = change.kind === 'company' && change.set.deleted ? reassignmentsOf(plan.setup) : [];
    const event = reassignments.find(({ changeId }) => changeId === change.id);
    if (!event) return;
    for (const activity of plan.activities.values())
      this.putActivity(applyReassignment(activity, event, reassignments));
    plan.usage?.reassign(event);
  }

  private putActivity(activity: Activity): void {
    const { activities, usage } = this.plan;
    usage?.replace(activities.get(activity.id), activity);
    activities.set(activity.id, activity);
  }
}

export const mayPassActivityLimit = (seq: number, changes: number): boolean =>
  // Each activity took at least one change to make, so most projects need no count.
  seq + changes > LIMITS.activitiesPerProject;
