import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { sameItems } from '@/models/lists';
import type { Instant } from '@/models/types';
import { dayAt, weekAt } from '@/models/plan/weeks';
import { KEEP_MS } from '../../storage/acceptedStore';
import { LocalPlan } from './localPlan';
import { Preferences } from './preferences';
import type { ProjectData } from '../projectData';
import type { ServerClock } from '../serverClock';
import type { ProjectState, QueueItem } from '../types';

type ReadStatus = Exclude<ProjectState['status'], 'ready'>;

const DISMISSED = 'dismissedNotices';

const INITIAL: ProjectState = {
  status: 'opening',
  plan: null,
  today: '',
  thisWeek: '',
  queue: [],
  damagedEntries: 0,
  pendingIds: new Set(),
  notices: [],
  syncing: false,
  pause: null,
  syncedAt: null,
  downloadedBytes: null,
  history: 'complete',
  preferences: {},
};

/** The old list if the new one says the same, so that screens which select it do not redraw. */
function keepIfSame<Item>(old: readonly Item[], next: Item[], same: (a: Item, b: Item) => boolean): readonly Item[] {
  return sameItems(old, next, same) ? old : next;
}

/** Turns a project's data into the state that screens read. */
export class ProjectView {
  readonly state = createStore<ProjectState>(() => INITIAL);
  readonly localPlan: LocalPlan;
  readonly preferences: Preferences;
  private openCount = 0;
  /** What to show while there is no plan. */
  private statusWithoutPlan: ReadStatus = 'opening';

  constructor(
    private readonly data: ProjectData,
    private readonly clock: ServerClock,
    private readonly userId: string,
  ) {
    this.localPlan = new LocalPlan(data.snapshot.replica, userId);
    this.preferences = new Preferences(data.storage, data.keys.preferences);
  }

  get isOpen(): boolean {
    return this.openCount > 0;
  }

  get hasPending(): boolean {
    return this.state.getState().pendingIds.size > 0;
  }

  /** A screen opens or closes the project. Returns how many have it open. */
  countScreen(step: 1 | -1): number {
    return (this.openCount += step);
  }

  /** How the last reading of storage went. */
  noteRead(status: ReadStatus): void {
    this.statusWithoutPlan = status;
  }

  /** For what needs no new look at the data. */
  show(activity: Partial<Pick<ProjectState, 'syncing' | 'downloadedBytes'>>): void {
    this.state.setState(activity);
  }

  publish(extra?: Partial<ProjectState>): void {
    const old = this.state.getState();
    const { snapshot } = this.data;
    const items = this.data.items().map(({ change, state, problem }): QueueItem => ({ change, state, problem }));
    const queue = keepIfSame(old.queue, items, (a, b) => a.change === b.change && a.state === b.state);
    const pending = queue.filter(({ state }) => state === 'pending').map(({ change }) => change);
    const plan = this.canShowPlan(old) ? this.localPlan.update(pending) : null;
    const now = this.clock.now();
    this.state.setState({
      status: plan && this.statusWithoutPlan !== 'needsUpdate' ? 'ready' : this.statusWithoutPlan,
      plan,
      today: plan ? dayAt(now, plan.setup.project.timeZone) : '',
      thisWeek: plan ? weekAt(now, plan.setup.project) : '',
      queue,
      damagedEntries: this.data.queue.damaged.size,
      pendingIds: queue === old.queue ? old.pendingIds : new Set(pending.map(({ targetId }) => targetId)),
      notices: keepIfSame(old.notices, this.notices(now), shallow),
      syncedAt: snapshot.stored ? snapshot.syncedAt : null,
      history: snapshot.history,
      preferences: this.preferences.values,
      ...extra,
    });
  }

  dismissNotice(changeId: string): void {
    const current = new Set(this.recentLosses(this.clock.now()).map(({ conflict }) => conflict.changeId));
    const stillNeeded = this.dismissed().filter((id) => current.has(id) || !this.data.snapshot.replica.isWhole);
    this.preferences.set(DISMISSED, [...stillNeeded, changeId]);
    this.publish();
  }

  /** A plan on screen stays. A closed one without a snapshot goes: its queue may drain without it. */
  private canShowPlan(old: ProjectState): boolean {
    const { replica, stored } = this.data.snapshot;
    if (!this.isOpen) return Boolean(old.plan && stored);
    return Boolean(old.plan ?? (replica.cursor && replica.isLoaded));
  }

  private dismissed(): string[] {
    const ids = this.preferences.values[DISMISSED];
    return Array.isArray(ids) ? ids : [];
  }

  private recentLosses(now: Instant): ProjectState['notices'][number][] {
    return [...this.localPlan.index.withConflicts].flatMap((activity) =>
      activity.conflicts
        .filter(({ by, arisenAt }) => by === this.userId && arisenAt > now - KEEP_MS)
        .map((conflict) => ({ activity, conflict })),
    );
  }

  private notices(now: Instant): ProjectState['notices'][number][] {
    const dismissed = new Set(this.dismissed());
    return this.recentLosses(now)
      .filter(({ conflict }) => !dismissed.has(conflict.changeId))
      .sort((a, b) => a.conflict.arisenAt - b.conflict.arisenAt);
  }
}
