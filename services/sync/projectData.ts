import { AcceptedStore } from '../storage/acceptedStore';
import { projectKeys, type ProjectKeys } from '../storage/keys';
import { nameOf, QueueStore } from '../storage/queueStore';
import { ScopedStorage } from '../storage/scopedStorage';
import { SnapshotStore } from '../storage/snapshotStore';
import { classify, type QueuedEntry } from './queue/queueItems';
import { Snapshot } from './snapshot/snapshot';
import type { SyncEnvironment } from './types';

/** The workspace has stopped, as at sign-out. Work that was under way must write nothing more. */
class Stopped extends Error {}

/** All that the device stores for one project, and the two locks under which tabs share it. */
export class ProjectData {
  readonly keys: ProjectKeys;
  readonly storage: ScopedStorage;
  readonly queue: QueueStore;
  readonly accepted: AcceptedStore;
  readonly snapshot: Snapshot;
  /** The project's keys at the last refresh. */
  listing: readonly string[] = [];
  private stopped = false;

  constructor(
    private readonly env: SyncEnvironment,
    projectId: string,
  ) {
    this.keys = projectKeys(env.server, env.userId, projectId);
    this.storage = new ScopedStorage(env.storage, this.keys.root);
    this.queue = new QueueStore(this.storage, this.keys);
    this.accepted = new AcceptedStore(this.storage, this.keys);
    this.snapshot = new Snapshot(new SnapshotStore(this.storage, this.keys.snapshot), env.newId);
  }

  /** The queue, without changes that the snapshot already includes. */
  items(): QueuedEntry[] {
    const { settled } = this.snapshot.replica;
    return classify(
      this.queue.entries.filter((entry) => !settled.has(nameOf(entry))),
      this.queue.refusals,
    );
  }

  /** One sender at a time, and only a sender writes the snapshot. Held while the network is waited for. */
  asSender<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.env.tabs.exclusive(`${this.keys.root}sender`, task);
  }

  /** Keeps readers from seeing a sender's writes half done. Never held over the network, and not needed to queue an edit. */
  locked<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.env.tabs.exclusive(`${this.keys.root}storage`, () =>
      this.stopped ? Promise.reject(new Stopped()) : task(),
    );
  }

  /** Takes in what is stored, and finishes what a kill interrupted. Call it under `locked`. */
  async refresh(): Promise<void> {
    this.listing = await this.queue.refresh();
    this.accepted.refresh(this.listing);
    await this.snapshot.refresh(this.listing);
    const { settled } = this.snapshot.replica;
    await this.queue.remove(this.queue.entries.filter((entry) => settled.has(nameOf(entry))));
  }

  stop(): void {
    this.stopped = true;
  }

  /** Works after `stop` too, since sign-out stops first. */
  removeSnapshot(): Promise<void> {
    return this.env.tabs.exclusive(`${this.keys.root}storage`, () => this.snapshot.remove());
  }
}
