import type { StoreApi } from 'zustand/vanilla';
import { needsUsage } from '@/models/plan/usage';
import type { Draft, HistoryEvent, Instant, Week } from '@/models/types';
import { weekAt } from '@/models/plan/weeks';
import { NewerFormat } from '../storage/format';
import type { ProjectSync } from './contracts';
import { PlanApi } from './exchange/planApi';
import { prepareEdit } from './queue/prepareEdit';
import { ProjectData } from './projectData';
import { ProjectView } from './view/projectView';
import type { ServerClock } from './serverClock';
import { SyncLoop } from './exchange/syncLoop';
import type { DataEvents, EditResult, Pause, ProjectState, SyncEnvironment } from './types';
import { SnapshotMaintenance } from './snapshot/maintenance';

/** How soon an open board notices that the project's day or week has ended. */
const TICK_MS = 20_000;

export class DeviceProject implements ProjectSync {
  readonly state: StoreApi<ProjectState>;
  private readonly data: ProjectData;
  private readonly view: ProjectView;
  private readonly api: PlanApi;
  private readonly loop: SyncLoop;
  private readonly maintenance: SnapshotMaintenance;
  private edits: Promise<unknown> = Promise.resolve();
  private stopWatching: (() => void) | undefined;
  private stopTicking: (() => void) | undefined;

  constructor(
    private readonly env: SyncEnvironment,
    private readonly clock: ServerClock,
    readonly id: string,
    onSynced: (pause: Pause | null) => void,
  ) {
    const data = (this.data = new ProjectData(env, id));
    const view = (this.view = new ProjectView(data, clock, env.userId));
    const api = (this.api = new PlanApi(env, clock, id));
    const events: DataEvents = {
      onChange: () => this.changed(),
      onProgress: (downloadedBytes) => view.show({ downloadedBytes }),
    };
    const onDone = (pause: Pause | null): void => {
      onSynced(pause);
      if (!pause) this.maintenance.afterSync();
      // Storage answers again, or another tab stored the plan that this one was waiting for.
      if (this.isOpen && !this.state.getState().plan?.isWhole) void this.read();
    };
    this.state = view.state;
    this.maintenance = new SnapshotMaintenance(data, api, env.clock, events);
    this.loop = new SyncLoop({ data, view, api, clock, timers: env.clock, ...events, onDone });
  }

  get isOpen(): boolean {
    return this.view.isOpen;
  }

  get hasPending(): boolean {
    return this.view.hasPending;
  }

  open(week?: Week): () => void {
    if (this.view.countScreen(1) === 1) {
      this.stopWatching = this.env.watch(this.id, this.loop);
      this.tick();
    }
    void this.read(week).then(() => this.loop.nudge());
    return () => {
      if (this.view.countScreen(-1) === 0) this.rest();
    };
  }

  /** Takes in what is stored. An open project gets its plan too: one week, which is shown at once, then the rest. */
  async read(firstWeek?: Week): Promise<void> {
    const { data, view } = this;
    const { snapshot } = data;
    const { replica } = snapshot;
    try {
      await data.locked(async () => {
        await data.refresh();
        const week = firstWeek ?? (replica.setup && weekAt(this.now(), replica.setup.project));
        await Promise.all([
          snapshot.readSyncedAt(),
          view.preferences.loadOnce(data.listing),
          this.isOpen && snapshot.load(week),
        ]);
        if (!this.isOpen) return;
        view.noteRead('missing');
        view.publish();
        await snapshot.load();
      });
    } catch (error) {
      view.noteRead(error instanceof NewerFormat ? 'needsUpdate' : 'unreadable');
    }
    view.publish();
  }

  edit(drafts: readonly Draft[]): Promise<EditResult> {
    const at = this.now();
    // One at a time, so that each is checked against those before it and no later one is stored first.
    const result = this.edits.then(() => this.queueEdit(drafts, at));
    this.edits = result;
    return result;
  }

  newId(): string {
    return this.env.newId();
  }

  now(): Instant {
    return this.clock.now();
  }

  async sync(): Promise<boolean> {
    if (this.state.getState().status === 'unreadable') await this.read();
    return this.loop.run();
  }

  /** After a spell offline the whole queue goes in one batch, not in the small ones that its failures left. */
  syncOnNewConnection(): Promise<boolean> {
    this.loop.forgetFailures();
    return this.sync();
  }

  async download(): Promise<boolean> {
    await this.loop.run(true);
    const { pause } = this.state.getState();
    return (pause === null || pause === 'lapsed') && this.maintenance.run();
  }

  async historyOf(activityId: string): Promise<{ events: HistoryEvent[]; whole: boolean }> {
    const { snapshot } = this.data;
    let stored: HistoryEvent[] | undefined = [];
    if (snapshot.replica.activities.has(activityId)) {
      stored = await this.data
        .locked(() => snapshot.historyOf(activityId))
        .then(async (history) => (history ?? (await this.api.histories(activityId)).get(activityId))?.())
        .catch(() => undefined);
    }
    return { events: [...(stored ?? []), ...this.view.localPlan.pendingHistory(activityId)], whole: Boolean(stored) };
  }

  async retryChange(changeId: string): Promise<void> {
    await this.amendQueue(() => this.data.queue.clearRefusals([changeId]));
    await this.loop.run();
  }

  async discardChange(changeId: string): Promise<void> {
    const removed = this.state.getState().pause === 'removed';
    await this.amendQueue(() => {
      const items = this.data
        .items()
        .filter(({ change, state }) => change.id === changeId && (removed || state !== 'pending'));
      return this.data.queue.remove(items.map(({ entry }) => entry));
    });
    this.loop.nudge();
  }

  exportQueue(): string {
    const { server, deviceId } = this.env;
    const items = this.data.items();
    const changes = items.map(({ change }) => change);
    const refused = items.flatMap(({ change, problem }) => (problem ? { id: change.id, ...problem } : []));
    const damaged = [...this.data.queue.damaged.values()];
    return JSON.stringify({ server, projectId: this.id, deviceId, changes, refused, damaged }, null, 2);
  }

  dismissNotice(changeId: string): void {
    this.view.dismissNotice(changeId);
  }

  setPreference(name: string, value: unknown): void {
    this.view.preferences.set(name, value);
    this.view.publish();
  }

  /** Another tab has changed what is stored. If it closes now, this one sends what it queued. */
  async hearFromTab(): Promise<void> {
    const before = this.state.getState().queue;
    await this.read();
    const known = new Set(before.map(({ change }) => change));
    const pending = this.state.getState().queue.filter(({ state }) => state === 'pending');
    if (pending.some(({ change }) => this.loop.isIdle || !known.has(change))) this.loop.nudge();
  }

  async removeSnapshot(): Promise<void> {
    await this.data.removeSnapshot().catch(() => undefined);
    this.view.publish();
  }

  stop(): void {
    this.data.stop();
    this.loop.stop();
    this.maintenance.stop();
    this.rest();
  }

  private async queueEdit(drafts: readonly Draft[], at: Instant): Promise<EditResult> {
    try {
      if (drafts.some(needsUsage)) await this.read();
      const { plan, pause, status } = this.state.getState();
      if (!plan || status !== 'ready') return { saved: false, problem: { code: 'not_saved' } };
      const isReadOnly = !plan.setup.project.subscribed || pause === 'removed';
      if (isReadOnly) return { saved: false, problem: { code: 'read_only' } };
      const edit = prepareEdit(drafts, plan, { userId: this.env.userId, at, newId: this.env.newId });
      if (edit.problem) return { saved: false, problem: edit.problem };
      const { queue } = this.data;
      await queue.add(edit.changes.map((change) => ({ change: { ...change, order: queue.nextOrder(at) } })));
      this.changed();
      this.loop.nudge();
      return { saved: true, undo: edit.undo };
    } catch {
      this.changed();
      return { saved: false, problem: { code: 'not_saved' } };
    }
  }

  /** When storage refuses, the change stays listed as it was, which is the answer. */
  private async amendQueue(amend: () => Promise<void>): Promise<void> {
    await this.data.locked(() => this.data.refresh().then(amend)).catch(() => undefined);
    this.changed();
  }

  private changed(): void {
    this.view.publish();
    this.env.tabs.announce(this.id);
  }

  private tick(): void {
    this.stopTicking = this.env.clock.after(TICK_MS, () => {
      this.view.publish();
      this.tick();
    });
  }

  private rest(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.stopTicking?.();
  }
}
