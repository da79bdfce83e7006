import * as validators from '@/models/generated/validators';
import { unpackActivities } from '@/models/packed/activities';
import { MalformedData } from '@/models/packed/dictionary';
import { indexHistories, type LazyHistory, type PackedHistories } from '@/models/packed/histories';
import type { Activity, Calendar, Instant } from '@/models/types';
import { parseStored, serialise, unlessMalformed, type Valid } from './format';
import { keysUnder, padded } from './keys';
import { wholeKeyOf, type ScopedStorage } from './scopedStorage';

export type Head = Valid<typeof validators.storedHead>;
export type ChunkRef = Head['chunks'][number];
export type JournalEntry = Valid<typeof validators.storedJournalEntry>;

/** History leaves this much room free for the queue and the journal. */
const RESERVE_LENGTH = 1024 * 1024;

/** The stored values of one project's snapshot. Heads, chunks and journal entries are written once and never changed. */
export class SnapshotStore {
  constructor(
    private readonly storage: ScopedStorage,
    private readonly folder: string,
  ) {}

  /** A name that sorts after `previous`, and that no tab has used before, even if the snapshot was removed meanwhile. */
  static nameAfter(previous: string | undefined, id: string): string {
    return `${padded(parseInt(previous ?? '0', 10) + 1)}-${id.slice(-12)}`;
  }

  headName(listing: readonly string[]): string | undefined {
    const prefix = `${this.folder}head/`;
    return keysUnder(listing, prefix)
      .filter((key) => key === wholeKeyOf(key))
      .at(-1)
      ?.slice(prefix.length);
  }

  async readHead(name: string, listing: readonly string[]): Promise<Head> {
    const [text] = await this.storage.read([`${this.folder}head/${name}`]);
    const head = parseStored(text, validators.storedHead);
    const listed = new Set(listing);
    if (!head.chunks.every((chunk) => listed.has(this.chunkKey(chunk)))) throw new MalformedData('A chunk is missing');
    return head;
  }

  writeHead(name: string, head: Head): Promise<void> {
    return this.storage.write(`${this.folder}head/${name}`, serialise(head));
  }

  /** Removes older snapshots, and what a kill or a full device left of a newer one. */
  async sweep(name: string | undefined, head: Head | undefined): Promise<void> {
    const wanted = new Set(head?.chunks.flatMap((chunk) => [this.chunkKey(chunk), this.historyKey(chunk)]));
    if (head) wanted.add(`${this.folder}head/${name}`).add(this.syncedKey);
    const spare = keysUnder(await this.storage.list(), this.folder).filter(
      (key) => !wanted.has(wholeKeyOf(key)) && !key.startsWith(`${this.folder}journal/${name}/`),
    );
    // Heads go first, oldest first, so that none is ever left without its chunks or its journal.
    for (const key of keysUnder(spare, `${this.folder}head/`)) await this.storage.remove([key]);
    await this.storage.remove(spare);
  }

  async readChunks(chunks: readonly ChunkRef[], calendar: Calendar): Promise<Activity[][]> {
    const texts = await this.storage.read(chunks.map((chunk) => this.chunkKey(chunk)));
    return texts.map((text) => unpackActivities(parseStored(text, validators.packedActivities), calendar));
  }

  writeChunk(chunk: ChunkRef, text: string): Promise<void> {
    return this.storage.write(this.chunkKey(chunk), text);
  }

  /** The entries from number `from` on, each with its stored length. */
  async readJournal(name: string, from: number, listing: readonly string[]): Promise<[JournalEntry, number][]> {
    const stored = keysUnder(listing, `${this.folder}journal/${name}/`).filter((key) => key === wholeKeyOf(key));
    const keys = stored.slice(from).map((_, index) => this.journalKey(name, from + index));
    const texts = await this.storage.read(keys);
    return texts.map((text) => [parseStored(text, validators.storedJournalEntry), text?.length ?? 0]);
  }

  /** Returns the stored length. */
  async writeJournal(name: string, number: number, entry: JournalEntry): Promise<number> {
    const text = serialise(entry);
    await this.storage.write(this.journalKey(name, number), text);
    return text.length;
  }

  hasAllHistory(head: Head, listing: readonly string[]): boolean {
    const listed = new Set(listing);
    return head.chunks.every((chunk) => listed.has(this.historyKey(chunk)));
  }

  /** Empty when it was never stored, was given up for room, or is damaged. */
  async readHistories(chunk: ChunkRef): Promise<Map<string, LazyHistory>> {
    const [text] = await this.storage.read([this.historyKey(chunk)]);
    return new Map(unlessMalformed(() => indexHistories(parseStored(text, validators.packedHistories))));
  }

  removeHistories(chunks: readonly ChunkRef[]): Promise<void> {
    return this.storage.remove(chunks.map((chunk) => this.historyKey(chunk)));
  }

  /** Stores the chunks' history, newest weeks first, as far as there is room. False when some did not fit. */
  async writeHistories(
    chunks: readonly ChunkRef[],
    historiesOf: (chunk: ChunkRef) => PackedHistories,
  ): Promise<boolean> {
    const reserveKey = `${this.folder}reserve`;
    let fits = await this.storage.writeIfRoom(reserveKey, ' '.repeat(RESERVE_LENGTH));
    for (const chunk of [...chunks].reverse()) {
      fits &&= await this.storage.writeIfRoom(this.historyKey(chunk), JSON.stringify(historiesOf(chunk)));
    }
    await this.storage.remove(keysUnder(await this.storage.list(), reserveKey));
    return fits;
  }

  hasSyncedAt(listing: readonly string[]): boolean {
    return listing.includes(this.syncedKey);
  }

  async readSyncedAt(): Promise<Instant | null> {
    return Number((await this.storage.read([this.syncedKey]))[0]) || null;
  }

  async writeSyncedAt(at: Instant): Promise<void> {
    await this.storage.writeIfRoom(this.syncedKey, String(at));
  }

  private get syncedKey(): string {
    return `${this.folder}synced`;
  }

  private chunkKey(chunk: ChunkRef): string {
    return `${this.folder}chunk/${chunk.name}`;
  }

  private historyKey(chunk: ChunkRef): string {
    return `${this.folder}history/${chunk.name}`;
  }

  private journalKey(name: string, number: number): string {
    return `${this.folder}journal/${name}/${padded(number)}`;
  }
}
