import { groupBy, sameItems } from '@/models/lists';
import { reassignmentsOf } from '@/models/changes/applySetupChange';
import { withPresentOwners } from '@/models/plan/owners';
import { settleLocations } from '@/models/plan/setup';
import type { Change, HistoryEvent, Setup } from '@/models/types';
import { withHeldDays } from '@/models/waiting/constraints';
import { ActivityIndex } from './activityIndex';
import { overlayActivity, overlaySetup, type OverlayContext } from './overlay';
import type { Replica } from '../snapshot/replica';
import type { Plan } from '../types';

type ByTarget = Map<string, Change<'activity'>[]>;

const isOfActivity = (change: Change): change is Change<'activity'> => change.kind === 'activity';

/** Whether the same people can mark the same companies' work. */
const hasSameTeam = (a: Setup, b: Setup): boolean =>
  a.members === b.members &&
  a.foremen === b.foremen &&
  sameItems(a.companies, b.companies, (x, y) => x.deleted === y.deleted);

/** Keeps the plan that screens read: the replica with the pending changes on top. Redoes only what has changed. */
export class LocalPlan {
  readonly index = new ActivityIndex();
  private plan: Plan | null = null;
  private pending: ByTarget = new Map();
  private setupChanges: readonly Change[] = [];
  private storedSetup: Setup | undefined;
  private context: OverlayContext | undefined;

  constructor(
    private readonly replica: Replica,
    private readonly userId: string,
  ) {}

  /** Returns the same plan as before when nothing in it has changed. */
  update(changes: readonly Change[]): Plan | null {
    const { replica, index } = this;
    if (!replica.setup) return null;
    const stale = replica.takeChangedIds();
    const context = this.updateContext(replica.setup, changes, stale);

    const pending = groupBy(changes.filter(isOfActivity), ({ targetId }) => targetId);
    for (const [id, group] of pending) if (!sameItems(group, this.pending.get(id) ?? [])) stale.add(id);
    for (const id of this.pending.keys()) if (!pending.has(id)) stale.add(id);
    this.pending = pending;
    for (const id of stale) {
      const activity = overlayActivity(replica.activities.get(id), pending.get(id) ?? [], context);
      index.set(id, activity && withHeldDays(context.setup, withPresentOwners(context.setup, activity)));
    }

    const { isWhole, loadedWeeks } = replica;
    if (isWhole && context.setup.locations.some((location) => location.hidden)) {
      const locations = settleLocations(context.setup, index.usage);
      if (!sameItems(locations, context.setup.locations)) context.setup = { ...context.setup, locations };
    }
    const known = this.plan?.isWhole === isWhole && [...loadedWeeks].every((week) => this.plan?.hasWeek(week));
    if (known && stale.size === 0 && this.plan?.setup === context.setup) return this.plan;
    const weeks = new Set(isWhole ? [] : loadedWeeks);
    return (this.plan = {
      setup: context.setup,
      activity: (id) => index.byId.get(id),
      week: (week) => index.week(week),
      backlog: () => index.backlog(),
      deleted: () => index.deleted(),
      weeks: () => index.weeks(),
      all: () => index.live(),
      isWhole,
      hasWeek: (week) => isWhole || weeks.has(week),
    });
  }

  pendingHistory(activityId: string): HistoryEvent[] {
    const events: HistoryEvent[] = [];
    const changes = this.pending.get(activityId) ?? [];
    if (this.context) overlayActivity(this.replica.activities.get(activityId), changes, this.context, events);
    const undone = new Set(changes.flatMap(({ undoes }) => undoes ?? []));
    return events
      .map((event, place) => (undone.has(changes[place].id) ? { ...event, undone: true } : event))
      .filter((event) => event.edits.length > 0);
  }

  private updateContext(stored: Setup, changes: readonly Change[], stale: Set<string>): OverlayContext {
    const setupChanges = changes.filter((change) => change.kind !== 'activity');
    if (this.context && stored === this.storedSetup && sameItems(setupChanges, this.setupChanges)) return this.context;

    const setup = overlaySetup(stored, setupChanges, this.userId);
    const storedEvents = reassignmentsOf(stored);
    const queuedReassignments = reassignmentsOf(setup)
      .filter((event) => !storedEvents.includes(event))
      .sort((a, b) => a.at - b.at);
    const reassigns = queuedReassignments.length > 0 || this.context?.queuedReassignments.length;
    const touchesAll = reassigns || !this.context || !hasSameTeam(setup, this.context.setup);
    for (const id of (touchesAll ? this.index.byId : this.pending).keys()) stale.add(id);
    if (setup.constraints !== this.context?.setup.constraints) {
      for (const { id, waitsFor } of this.index.backlog()) if (waitsFor.length > 0) stale.add(id);
    }
    this.storedSetup = stored;
    this.setupChanges = setupChanges;
    return (this.context = { setup, userId: this.userId, queuedReassignments });
  }
}
