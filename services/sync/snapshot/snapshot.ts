import { slicesOf } from '@/models/lists';
import { mergeSetup } from '@/models/plan/setup';
import { MalformedData } from '@/models/packed/dictionary';
import { continued, shortIdOf, type LazyHistory } from '@/models/packed/histories';
import type { Difference } from '@/models/packed/messages';
import type { Activity, Instant, Setup, Week } from '@/models/types';
import { weekAt } from '@/models/plan/weeks';
import { SnapshotStore, type ChunkRef, type Head, type JournalEntry } from '../../storage/snapshotStore';
import { chunkName, compact, historiesFor } from './compaction';
import type { WholePlan } from '../exchange/planApi';
import { Replica } from './replica';
import type { ProjectState, SyncEnvironment } from '../types';

/** A cold start reads the whole journal, so it is folded into the chunks past either size. */
const JOURNAL_ENTRIES = 100;
const JOURNAL_LENGTH = 300_000;

/** The time of the last sync is written no more often than this. */
const SYNCED_AT_STEP_MS = 60_000;

/** Between two reads the screen gets its turn. */
const CHUNKS_PER_READ = 4;

/** The setup after a difference, or undefined when it is as before. */
function changedSetup(setup: Setup, difference: Difference): Setup | undefined {
  const next = mergeSetup(setup, difference);
  return next === setup ? undefined : next;
}

const rowsOf = ({ chunks }: WholePlan): Activity[][] => chunks.map(({ activities }) => activities);

/** Keeps a replica and its stored form in step. The caller holds the project's storage lock for every method. */
export class Snapshot {
  readonly replica = new Replica();
  /** Undefined while nothing usable is stored. */
  stored: { name: string; head: Head; journalEntries: number; journalLength: number } | undefined;
  /** The last successful sync, in any tab. */
  syncedAt: Instant | null = null;
  private syncedAtStored = 0;
  private hasAllHistory = true;

  constructor(
    private readonly store: SnapshotStore,
    private readonly env: Pick<SyncEnvironment, 'newId' | 'noteFailure'>,
  ) {}

  get cursor(): string | undefined {
    return this.replica.cursor;
  }

  get history(): ProjectState['history'] {
    const history = this.stored?.head.history ?? 'partial';
    return history === 'complete' && !this.hasAllHistory ? 'partial' : history;
  }

  get wantsCompaction(): boolean {
    const { journalEntries = 0, journalLength = 0 } = this.stored ?? {};
    return journalEntries > JOURNAL_ENTRIES || journalLength > JOURNAL_LENGTH;
  }

  /** Takes in what is stored: everything at a cold start, later only what another tab has added. */
  refresh(listing: readonly string[]): Promise<void> {
    return this.droppingIfDamaged(async () => {
      const name = this.store.headName(listing);
      if (!name) {
        if (this.stored) this.replica.forgetCursor();
        this.stored = undefined;
        return;
      }
      const known = this.stored?.name === name ? this.stored : undefined;
      const [head, journal] = await Promise.all([
        known?.head ?? this.store.readHead(name, listing),
        this.store.readJournal(name, known?.journalEntries ?? 0, listing),
      ]);
      const steps = journal.map(([entry]) => this.replica.prepare(entry, head.setup));
      // A plan that is on screen is replaced in one step, never by a part of the next one.
      const onScreen = !known && this.replica.isLoaded;
      const chunks = onScreen ? await this.store.readChunks(head.chunks, head.setup.project) : undefined;

      if (!known) this.restart(name, head, chunks);
      for (const step of steps) step();
      for (const [, length] of journal) this.countJournalEntry(length);
      this.hasAllHistory = this.store.hasAllHistory(head, listing);
    });
  }

  /** Reads the chunks that hold one week, or without a week all that are left. */
  load(week?: Week): Promise<void> {
    return this.droppingIfDamaged(async () => {
      const { replica, stored } = this;
      if (!stored || replica.isWhole) return;
      const unread = stored.head.chunks.filter((chunk) => !replica.chunkIds.has(chunk.name));
      const wanted = unread.filter((chunk) => !week || chunk.weeks.includes(week));
      for (const group of slicesOf(wanted, CHUNKS_PER_READ)) {
        const read = await this.store.readChunks(group, (replica.setup ?? stored.head.setup).project);
        read.forEach((rows, index) => replica.addChunk(group[index], rows));
      }
      replica.noteLoaded(week, wanted.length === unread.length);
    });
  }

  async append(difference: Difference, settled: string[]): Promise<void> {
    const { replica, stored } = this;
    if (!replica.setup || !replica.cursor) return;
    const { cursor, activities, histories } = difference;
    const setup = changedSetup(replica.setup, difference);
    const entry: JournalEntry = { cursor, setup, activities, histories, settled };
    if (cursor === replica.cursor && !entry.setup && settled.length === 0) return;
    const apply = replica.prepare(entry, replica.setup);
    if (stored) this.countJournalEntry(await this.store.writeJournal(stored.name, stored.journalEntries, entry));
    apply();
  }

  /** The old snapshot stays whole until the new head is written. */
  async replace(whole: WholePlan): Promise<void> {
    const name = this.nextName();
    const head = this.headFor(whole, name);
    try {
      const writes = head.chunks.map((chunk, index) => this.store.writeChunk(chunk, whole.chunks[index].text));
      for (const write of await Promise.allSettled(writes)) if (write.status === 'rejected') throw write.reason;
      await this.store.writeHead(name, head);
    } catch (error) {
      await this.store.sweep(this.stored?.name, this.stored?.head);
      throw error;
    }
    this.restart(name, head, rowsOf(whole));
    await this.store.sweep(name, head);
  }

  /** For a device with no room: the plan is shown, and downloaded again at the next sync. */
  holdInMemory(whole: WholePlan): void {
    const name = this.nextName();
    this.restart(name, this.headFor(whole, name), rowsOf(whole));
    this.stored = undefined;
  }

  /** Folds the journal into the chunks. `downloaded` is the history that follows a whole plan, as its second stage. */
  async compact(now: Instant, downloaded?: ReadonlyMap<string, LazyHistory>): Promise<void> {
    await this.load();
    const { replica, stored, store } = this;
    if (!stored || !replica.setup || !replica.cursor) return;
    let { history } = stored.head;
    if (downloaded) {
      const historiesOf = (chunk: ChunkRef) =>
        historiesFor(
          replica.chunkIds.get(chunk.name) ?? [],
          (id) => downloaded.get(id) ?? downloaded.get(shortIdOf(id)),
        );
      this.hasAllHistory = await store.writeHistories(stored.head.chunks, historiesOf);
      history = 'complete';
    }
    const name = this.nextName();
    try {
      const thisWeek = weekAt(now, replica.setup.project);
      const { chunks, chunkIds, historyFits } = await compact(replica, stored.head, name, store, thisWeek);
      const lacksHistory = history === 'complete' && !(historyFits && this.hasAllHistory);
      const head: Head = {
        cursor: replica.cursor,
        setup: replica.setup,
        chunks,
        history: lacksHistory ? 'partial' : history,
      };
      await store.writeHead(name, head);
      this.stored = { name, head, journalEntries: 0, journalLength: 0 };
      replica.rechunk(chunkIds);
    } finally {
      await store.sweep(this.stored?.name, this.stored?.head);
    }
  }

  /** Undefined when this device has no history for the activity. */
  async historyOf(activityId: string): Promise<LazyHistory | undefined> {
    const { replica } = this;
    const newest = replica.journaled.get(activityId);
    if (newest?.from === 0) return newest;
    const chunk = this.stored?.head.chunks.find(({ name }) => replica.chunkIds.get(name)?.includes(activityId));
    const stored = chunk && (await this.store.readHistories(chunk)).get(activityId);
    return stored && (newest ? continued(stored, newest) : stored);
  }

  async readSyncedAt(): Promise<void> {
    const stored = await this.store.readSyncedAt();
    this.syncedAt = Math.max(this.syncedAt ?? 0, stored ?? 0) || null;
  }

  async noteSynced(now: Instant, listing: readonly string[]): Promise<void> {
    this.syncedAt = now;
    const isNoted = Math.abs(now - this.syncedAtStored) < SYNCED_AT_STEP_MS && this.store.hasSyncedAt(listing);
    if (this.stored && !isNoted) await this.store.writeSyncedAt((this.syncedAtStored = now));
  }

  /** With `staysInMemory`, differences still apply until the round ends. */
  async remove({ staysInMemory = false } = {}): Promise<void> {
    await this.store.sweep(undefined, undefined);
    this.stored = undefined;
    if (!staysInMemory) this.distrustUnlessStored();
  }

  /** Without a stored snapshot, another tab may have settled changes that this one never saw. */
  distrustUnlessStored(): void {
    if (!this.stored) this.replica.forgetCursor();
  }

  private restart(name: string, head: Head, chunks?: Activity[][]): void {
    this.stored = { name, head, journalEntries: 0, journalLength: 0 };
    this.hasAllHistory = true;
    this.replica.restart(head);
    chunks?.forEach((rows, index) => this.replica.addChunk(head.chunks[index], rows));
    if (chunks) this.replica.noteLoaded(undefined, true);
  }

  private headFor({ cursor, setup, chunks }: WholePlan, name: string): Head {
    const refs = chunks.map(({ activities, weeks }, index) => ({ name: chunkName(activities, name, index), weeks }));
    return { cursor, setup, chunks: refs, history: refs.length > 0 ? 'coming' : 'complete' };
  }

  private nextName(): string {
    return SnapshotStore.nameAfter(this.stored?.name, this.env.newId());
  }

  private countJournalEntry(length: number): void {
    if (!this.stored) return;
    this.stored.journalEntries += 1;
    this.stored.journalLength += length;
  }

  /** A damaged snapshot is only a copy: it is removed, and downloaded again. */
  private async droppingIfDamaged(read: () => Promise<void>): Promise<void> {
    try {
      await read();
    } catch (error) {
      if (!(error instanceof MalformedData)) throw error;
      this.env.noteFailure('reading the snapshot', error);
      await this.remove();
    }
  }
}
