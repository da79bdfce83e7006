import type { Change, Instant } from '@/models/types';
import { AcceptedStore } from '../storage/acceptedStore';
import { keysUnder, projectKeys, type ProjectKeys } from '../storage/keys';
import { nameOf, QueueStore } from '../storage/queueStore';
import { RecentStore } from '../storage/recentStore';
import { ScopedStorage } from '../storage/scopedStorage';
import { SnapshotStore } from '../storage/snapshotStore';
import { classify, type QueuedEntry } from './queue/queueItems';
import { Snapshot } from './snapshot/snapshot';
import type { Absence, SyncEnvironment } from './types';

/** The workspace has stopped, as at sign-out. Work that was under way must write nothing more. */
class Stopped extends Error {}

/** All that the device stores for one project, and the two locks under which tabs share it. */
export class ProjectData {
  readonly keys: ProjectKeys;
  readonly storage: ScopedStorage;
  readonly queue: QueueStore;
  readonly accepted: AcceptedStore;
  readonly recent: RecentStore;
  readonly snapshot: Snapshot;
  /** The project's keys at the last refresh. */
  listing: readonly string[] = [];
  absence: Absence | null = null;
  isStopped = false;

  constructor(
    readonly env: SyncEnvironment,
    projectId: string,
  ) {
    this.keys = projectKeys(env.server, env.userId, projectId);
    this.storage = new ScopedStorage(env.storage, this.keys.root);
    this.queue = new QueueStore(this.storage, this.keys);
    this.accepted = new AcceptedStore(this.storage, this.keys);
    this.recent = new RecentStore(this.storage, this.keys.recent);
    this.snapshot = new Snapshot(new SnapshotStore(this.storage, this.keys.snapshot), env);
  }

  /** The queue, without changes that the snapshot already includes. */
  items(): QueuedEntry[] {
    const { settled } = this.snapshot.replica;
    return classify(
      this.queue.entries.filter((entry) => !settled.has(nameOf(entry))),
      this.queue.refusals,
    );
  }

  /** One change needs no lock, so that a tap never waits for a download to be stored. */
  enqueue(changes: readonly Change[], at: Instant): Promise<void> {
    return changes.length > 1 ? this.locked(() => this.queue.add(changes, at)) : this.queue.add(changes, at);
  }

  /** One sender at a time, and only a sender writes the snapshot. Held while the network is waited for. */
  asSender<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.env.tabs.exclusive(`${this.keys.root}sender`, task);
  }

  /** Keeps readers from seeing a sender's writes half done. Never held over the network. */
  locked<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.env.tabs.exclusive(`${this.keys.root}storage`, () =>
      this.isStopped ? Promise.reject(new Stopped()) : task(),
    );
  }

  /** Takes in what is stored, and finishes what a kill interrupted. Call it under `locked`. */
  async refresh(): Promise<void> {
    this.listing = await this.queue.refresh();
    const [mark] = keysUnder(this.listing, this.keys.absence);
    this.absence = mark ? (mark.endsWith('/removed') ? 'removed' : 'forgotten') : null;
    this.accepted.refresh(this.listing);
    await this.snapshot.refresh(this.listing);
    const { settled } = this.snapshot.replica;
    await this.queue.remove(this.queue.entries.filter((entry) => settled.has(nameOf(entry))));
  }

  /** Stores what the server has said of the user's place in the project. Call it under `locked`. */
  async noteAbsence(absence: Absence | null): Promise<void> {
    const before = this.absence;
    if (absence === before) return;
    this.absence = absence;
    if (absence === 'removed') await this.removeCopy();
    if (before) await this.storage.remove([this.keys.absence + before]);
    if (absence) await this.storage.write(this.keys.absence + absence, '1');
  }

  noteFailure(where: string, error: unknown): void {
    if (!(error instanceof Stopped)) this.env.noteFailure(where, error);
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Works after `stop` too, since sign-out stops first. */
  removeSnapshot(): Promise<void> {
    return this.env.tabs.exclusive(`${this.keys.root}storage`, () => this.removeCopy());
  }

  /** Recent edits quote the plan, so they go with it. */
  private async removeCopy(): Promise<void> {
    await this.snapshot.remove();
    await this.recent.clear();
  }
}
