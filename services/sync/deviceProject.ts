import type { StoreApi } from 'zustand/vanilla';
import { UNDO_WITHIN_MS } from '@/models/changes/undo';
import { needsUsage } from '@/models/plan/usage';
import type { Draft, HistoryEvent, Instant, Week } from '@/models/types';
import { weekAt } from '@/models/plan/weeks';
import { NewerFormat, Unreadable } from '../storage/format';
import type { ProjectSync } from './contracts';
import { PlanApi } from './exchange/planApi';
import { wireForm } from './queue/batches';
import { Editor } from './queue/editor';
import type { QueuedEntry } from './queue/queueItems';
import { discardedWith, withTheirRuns } from './queue/refusals';
import { ProjectData } from './projectData';
import { ProjectView } from './view/projectView';
import type { RoundResult } from './exchange/exchange';
import type { Redate, ServerClock } from './clock/serverClock';
import { SyncLoop } from './exchange/syncLoop';
import type { DataEvents, EditResult, ProjectState, SyncEnvironment } from './types';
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
  private readonly editor: Editor;
  private stopWatching: (() => void) | undefined;
  private stopTicking: (() => void) | undefined;

  constructor(
    private readonly env: SyncEnvironment,
    private readonly clock: ServerClock,
    readonly id: string,
    onSynced: (result: RoundResult) => void,
  ) {
    const data = (this.data = new ProjectData(env, id));
    const view = (this.view = new ProjectView(data, clock));
    const api = (this.api = new PlanApi(env, clock, id));
    const events: DataEvents = {
      onChange: () => this.changed(),
      onProgress: (downloadedBytes) => view.show({ downloadedBytes }),
    };
    const onDone = (result: RoundResult): void => {
      onSynced(result);
      if (!result.pause) this.maintenance.afterSync();
      // Storage answers again, or another tab stored the plan that this one was waiting for.
      if (this.isOpen && !this.state.getState().plan?.isWhole) void this.read();
    };
    this.state = view.state;
    this.maintenance = new SnapshotMaintenance(data, api, env.clock, events);
    this.loop = new SyncLoop({ data, view, api, clock, timers: env.clock, ...events, onDone });
    this.editor = new Editor({
      env,
      data,
      stateFor: async (drafts) => {
        if (drafts.some(needsUsage)) await this.read();
        return this.state.getState();
      },
      onQueued: () => {
        this.changed();
        this.loop.nudge();
        return this.state.getState();
      },
      remember: (edit) => {
        view.recent.note(edit);
        view.showRecentEdits();
      },
    });
  }

  get isOpen(): boolean {
    return this.view.isOpen;
  }

  get hasPending(): boolean {
    return this.view.hasPending;
  }

  /** As the snapshot has it, whether or not the project is open. */
  get storedName(): string | undefined {
    return this.data.snapshot.stored && this.data.snapshot.replica.setup?.project.name;
  }

  open(week?: Week): () => void {
    if (this.view.countScreen(1) === 1) this.tick();
    // The network comes second, so that it does not hold up the stored plan.
    void this.read(week).then(() => {
      if (this.isOpen && !this.data.isStopped) this.stopWatching ??= this.env.watch(this.id, this.loop);
      this.loop.nudge();
    });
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
          data.recent.refresh(data.listing, this.now() - UNDO_WITHIN_MS),
          this.isOpen && snapshot.load(week),
        ]);
        if (!this.isOpen) return;
        view.noteRead('missing');
        view.publish();
        await snapshot.load();
      });
    } catch (error) {
      this.data.noteFailure('opening a project', error);
      view.noteRead(
        error instanceof NewerFormat ? 'needsUpdate' : error instanceof Unreadable ? 'unreadable' : 'appFault',
      );
    }
    view.publish();
  }

  edit(drafts: readonly Draft[], describe?: () => string, joins?: readonly Draft[]): Promise<EditResult> {
    return this.editor.edit(drafts, this.now(), describe, joins);
  }

  undoOf(activityId: string, week: Week): Draft[] | undefined {
    const activity = this.state.getState().plan?.activity(activityId);
    return activity && this.view.recent.undoOf(activity, week, this.now());
  }

  newId(): string {
    return this.env.newId();
  }

  now(): Instant {
    return this.clock.now();
  }

  redate(redate: Redate): void {
    this.data.queue.redate(redate);
  }

  async sync(): Promise<boolean> {
    if (['unreadable', 'appFault'].includes(this.state.getState().status)) await this.read();
    return this.loop.run();
  }

  /** After a spell offline the whole queue goes in one batch, not in the small ones that its failures left. */
  async syncOnNewConnection(): Promise<boolean> {
    this.loop.forgetFailures();
    // For a project that the server no longer has for this user, there is nothing more to try.
    return (await this.sync()) || this.state.getState().absence !== null;
  }

  async download(): Promise<boolean> {
    await this.loop.run({ afresh: true });
    const { pause } = this.state.getState();
    return (pause === null || pause === 'lapsed') && this.maintenance.run();
  }

  async historyOf(activityId: string): Promise<{ events: HistoryEvent[]; whole: boolean }> {
    const { snapshot } = this.data;
    let stored: HistoryEvent[] | undefined = [];
    if (snapshot.replica.activities.has(activityId)) {
      stored = await this.data
        .locked(() => snapshot.historyOf(activityId))
        .then(async (history) => (history ?? [...(await this.api.histories(activityId)).values()].at(0))?.read())
        .catch(() => undefined);
    }
    return { events: [...(stored ?? []), ...this.view.localPlan.pendingHistory(activityId)], whole: Boolean(stored) };
  }

  async retryChanges(changeIds: readonly string[]): Promise<void> {
    await this.amendQueue(changeIds, (items) => this.data.queue.clearRefusals(items.map(({ change }) => change.id)));
    await this.loop.run();
  }

  async discardChanges(changeIds: readonly string[]): Promise<void> {
    await this.amendQueue(changeIds, (items) => {
      const discardable = items.filter(({ state }) => this.data.absence || state !== 'pending');
      const all = discardedWith(
        this.data.items(),
        discardable.map(({ change }) => change.id),
      );
      this.view.recent.noteDiscarded(
        all.map(({ change }) => change.id),
        this.now(),
      );
      // Latest first, so that a kill leaves nothing without the change that it needs.
      return this.data.queue.remove(all.map(({ entry }) => entry).reverse());
    });
    this.loop.nudge();
  }

  exportQueue(): string {
    const { server, deviceId } = this.env;
    const items = this.data.items();
    const changes = items.map(({ entry }) => wireForm(entry));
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
    await this.data.removeSnapshot().catch((error: unknown) => this.data.noteFailure('removing a snapshot', error));
    this.changed();
  }

  forget(): Promise<void> {
    const { data } = this;
    return this.amendQueue([], async () => {
      await data.noteAbsence('removed');
      await data.queue.remove(data.queue.entries);
    });
  }

  stop(): void {
    this.data.stop();
    this.loop.stop();
    this.maintenance.stop();
    this.rest();
  }

  /** When storage refuses, the change stays listed as it was, which is the answer. */
  private async amendQueue(
    changeIds: readonly string[],
    amend: (items: QueuedEntry[]) => Promise<void>,
  ): Promise<void> {
    const { data } = this;
    await data
      .locked(() => data.refresh().then(() => amend(withTheirRuns(data.items(), changeIds))))
      .catch((error: unknown) => this.data.noteFailure('changing the queue', error));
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
