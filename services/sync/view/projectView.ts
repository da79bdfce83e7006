import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { sameItems } from '@/models/lists';
import { projectDayAt, weekAt } from '@/models/plan/weeks';
import { LocalPlan } from './localPlan';
import { noticesIn } from './notices';
import { Preferences } from './preferences';
import type { ProjectData } from '../projectData';
import { RecentEdits } from '../queue/recentEdits';
import type { ServerClock } from '../clock/serverClock';
import type { Notice, Plan, ProjectState, QueueItem } from '../types';

type ReadStatus = Exclude<ProjectState['status'], 'ready'>;

const DISMISSED = 'dismissedNotices';

export const UNREAD: ProjectState = {
  status: 'opening',
  plan: null,
  today: '',
  thisWeek: '',
  queue: [],
  damagedEntries: 0,
  pendingIds: new Set(),
  notices: [],
  recent: [],
  syncing: false,
  pause: null,
  absence: null,
  confirmedAt: null,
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
  readonly state = createStore<ProjectState>(() => UNREAD);
  readonly localPlan: LocalPlan;
  readonly preferences: Preferences;
  readonly recent: RecentEdits;
  private openCount = 0;
  /** What to show while there is no plan. */
  private statusWithoutPlan: ReadStatus = 'opening';

  constructor(
    private readonly data: ProjectData,
    private readonly clock: ServerClock,
  ) {
    this.localPlan = new LocalPlan(data.snapshot.replica, data.env.userId);
    this.preferences = new Preferences(data.storage, data.keys.preferences);
    this.recent = new RecentEdits(data.recent);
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

  showRecentEdits(): void {
    this.state.setState(({ queue }) => ({ recent: this.recentEdits(queue) }));
  }

  /** Never throws: a fault here must not stop the queue from being sent. */
  publish(extra?: Partial<ProjectState>): void {
    try {
      this.state.setState({ ...this.derive(), ...extra });
    } catch (error) {
      this.data.noteFailure('showing the plan', error);
      this.state.setState({ ...extra, status: 'appFault', pause: 'appFault', confirmedAt: null });
    }
  }

  private derive(): Partial<ProjectState> {
    const old = this.state.getState();
    const { snapshot, absence } = this.data;
    const items = this.data.items().map(({ change, state, problem }): QueueItem => ({ change, state, problem }));
    const queue = keepIfSame(old.queue, items, (a, b) => a.change === b.change && a.state === b.state);
    const pending = queue.filter(({ state }) => state === 'pending').map(({ change }) => change);
    const plan = this.canShowPlan(old) ? this.localPlan.update(pending) : null;
    const now = this.clock.now();
    const isWithdrawn = (absence && !snapshot.stored) || this.statusWithoutPlan === 'needsUpdate';
    return {
      status: plan && !isWithdrawn ? 'ready' : this.statusWithoutPlan,
      plan,
      absence,
      today: plan ? projectDayAt(now, plan.setup.project) : '',
      thisWeek: plan ? weekAt(now, plan.setup.project) : '',
      queue,
      damagedEntries: this.data.queue.damaged.size,
      pendingIds: queue === old.queue ? old.pendingIds : new Set(pending.map(({ targetId }) => targetId)),
      notices: keepIfSame(old.notices, this.notices(plan), shallow),
      recent: this.recentEdits(queue),
      syncedAt: snapshot.stored ? snapshot.syncedAt : null,
      history: snapshot.history,
      preferences: this.preferences.values,
    };
  }

  dismissNotice(changeId: string): void {
    const current = new Set(this.recentLosses(this.state.getState().plan).map(({ conflict }) => conflict.changeId));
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

  private recentEdits(queue: readonly QueueItem[]): ProjectState['recent'] {
    const refused = queue.filter(({ state }) => state !== 'pending').map(({ change }) => change.id);
    return keepIfSame(
      this.state.getState().recent,
      this.recent.list(this.clock.now(), refused),
      (a, b) => a.first === b.first && a.undo.length === b.undo.length && a.isCovered === b.isCovered,
    );
  }

  private dismissed(): string[] {
    const ids = this.preferences.values[DISMISSED];
    return Array.isArray(ids) ? ids : [];
  }

  private recentLosses(plan: Plan | null): Notice[] {
    return plan ? noticesIn(this.localPlan.index.withConflicts, plan.setup, this.data.env, this.clock.now()) : [];
  }

  private notices(plan: Plan | null): Notice[] {
    const dismissed = new Set(this.dismissed());
    return this.recentLosses(plan).filter(({ conflict }) => !dismissed.has(conflict.changeId));
  }
}
