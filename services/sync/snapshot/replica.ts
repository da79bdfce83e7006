import { idsOf } from '@/models/lists';
import { unpackActivities } from '@/models/packed/activities';
import { continued, indexHistories, type LazyHistory } from '@/models/packed/histories';
import type { Activity, Setup, Week } from '@/models/types';
import type { ChunkRef, Head, JournalEntry } from '../../storage/snapshotStore';

/** The server's plan as this device last saw it, in memory. It holds no queued change, and does no I/O. */
export class Replica {
  /** Stays when the stored snapshot is lost, so that an open screen keeps its plan. */
  setup: Setup | undefined;
  /** Undefined when no difference can be applied, and the whole plan is needed. */
  cursor: string | undefined;
  readonly activities = new Map<string, Activity>();
  /** The ids in each chunk that has been read, by chunk name. */
  readonly chunkIds = new Map<string, string[]>();
  /** The activities that the journal has replaced or added, with what it holds of their history. */
  readonly journaled = new Map<string, LazyHistory | undefined>();
  /** Queued changes that the journal already includes. */
  readonly settled = new Set<string>();
  readonly loadedWeeks = new Set<Week>();
  isWhole = false;
  private changedIds = new Set<string>();

  /** Whether at least one week has been read. */
  get isLoaded(): boolean {
    return this.isWhole || this.loadedWeeks.size > 0;
  }

  /** Starts again from a head, with none of its chunks read. */
  restart({ cursor, setup, chunks }: Head): void {
    for (const id of this.activities.keys()) this.changedIds.add(id);
    this.activities.clear();
    this.loadedWeeks.clear();
    this.rechunk(new Map());
    this.cursor = cursor;
    this.setup = setup;
    this.isWhole = chunks.length === 0;
  }

  /** The journal has been folded into these chunks. */
  rechunk(chunkIds: ReadonlyMap<string, string[]>): void {
    this.chunkIds.clear();
    for (const [name, ids] of chunkIds) this.chunkIds.set(name, ids);
    this.journaled.clear();
    this.settled.clear();
  }

  addChunk(chunk: ChunkRef, activities: readonly Activity[]): void {
    this.chunkIds.set(chunk.name, idsOf(activities));
    for (const activity of activities) if (!this.journaled.has(activity.id)) this.put(activity);
  }

  noteLoaded(week: Week | undefined, isWhole: boolean): void {
    if (week) this.loadedWeeks.add(week);
    this.isWhole = isWhole;
  }

  forgetCursor(): void {
    this.cursor = undefined;
  }

  /** Unpacks now, so that a malformed entry throws before it is stored. The returned function applies it. */
  prepare(entry: JournalEntry, setup: Setup): () => void {
    const activities = unpackActivities(entry.activities, (entry.setup ?? setup).project);
    const histories = new Map(indexHistories(entry.histories));
    return () => {
      this.cursor = entry.cursor;
      this.setup = entry.setup ?? this.setup;
      for (const id of entry.settled) this.settled.add(id);
      for (const activity of activities) {
        const history = histories.get(activity.id);
        this.journaled.set(activity.id, history && continued(this.journaled.get(activity.id), history));
        this.put(activity);
      }
    };
  }

  takeChangedIds(): Set<string> {
    const ids = this.changedIds;
    this.changedIds = new Set();
    return ids;
  }

  private put(activity: Activity): void {
    this.activities.set(activity.id, activity);
    this.changedIds.add(activity.id);
  }
}
