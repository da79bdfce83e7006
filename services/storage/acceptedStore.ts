import * as validators from '@/models/generated/validators';
import type { Instant } from '@/models/types';
import { parseStored, serialise, unlessMalformed } from './format';
import { keysUnder, padded, type ProjectKeys } from './keys';
import type { QueueEntry } from './queueStore';
import type { ScopedStorage } from './scopedStorage';

const DAY_MS = 24 * 3_600_000;
/** Counted in days on which something was accepted, so that no clock, however wrong, can empty the store. */
const DAYS_KEPT = 30;

/** A day's changes share a key up to about this length, which keeps the list of keys short. */
const SHARED_LENGTH = 12_000;

interface AcceptedChanges {
  cursor: string;
  entries: QueueEntry[];
}

/** A key ends in `<number>-<day>`. */
const numbersOf = (key: string): number[] =>
  key
    .slice(key.lastIndexOf('/') + 1)
    .split('-')
    .map(Number);

const read = (text: string | null): AcceptedChanges | undefined =>
  unlessMalformed(() => parseStored(text, validators.storedKept) as AcceptedChanges);

/** Accepted changes, kept to refill a server that is restored from a backup. */
export class AcceptedStore {
  /** Oldest first. */
  private stored: string[] = [];

  constructor(
    private readonly storage: ScopedStorage,
    private readonly keys: ProjectKeys,
  ) {}

  refresh(listing: readonly string[]): void {
    this.stored = keysUnder(listing, this.keys.accepted).filter((key) => !key.includes('#'));
  }

  /** A server that knows this cursor still has every kept change. */
  async lastCursor(): Promise<string | undefined> {
    const [text] = await this.storage.read(this.stored.slice(-1));
    return text ? read(text)?.cursor : undefined;
  }

  async add(entries: readonly QueueEntry[], cursor: string, now: Instant): Promise<void> {
    const today = Math.floor(now / DAY_MS);
    const lastKey = this.stored.at(-1);
    const [number, day] = lastKey ? numbersOf(lastKey) : [0, 0];
    const [text] = lastKey && day === today && entries.length < 20 ? await this.storage.read([lastKey]) : [];
    const shared = text && text.length < SHARED_LENGTH ? read(text) : undefined;
    const key = shared && lastKey ? lastKey : `${this.keys.accepted}${padded(number + 1)}-${today}`;
    await this.storage.write(key, serialise({ cursor, entries: [...(shared?.entries ?? []), ...entries] }));
    if (key !== lastKey) this.stored.push(key);
    if (day !== today) await this.dropOldest();
  }

  /** The last key goes last, so that after a kill its cursor still tells of the restore. */
  async handOver(take: (entries: QueueEntry[]) => Promise<void>): Promise<void> {
    while (this.stored.length > 0) {
      const [text] = await this.storage.read([this.stored[0]]);
      await take(read(text)?.entries ?? []);
      await this.storage.remove(this.stored.slice(0, 1));
      this.stored.shift();
    }
  }

  private async dropOldest(): Promise<void> {
    const days = new Set<number>();
    const old = [...this.stored].reverse().filter((key) => days.add(numbersOf(key)[1]).size > DAYS_KEPT);
    await this.storage.remove(old);
    this.stored = this.stored.slice(old.length);
  }
}
