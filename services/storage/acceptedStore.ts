import * as validators from '@/models/generated/validators';
import type { Instant } from '@/models/types';
import { parseStored, serialise, unlessMalformed } from './format';
import { keysUnder, padded, splitKey, type ProjectKeys } from './keys';
import type { Entry } from './queueStore';
import type { ScopedStorage } from './scopedStorage';

const DAY_MS = 24 * 3_600_000;
export const KEEP_MS = 30 * DAY_MS;

/** A day's changes share a key up to about this length, which keeps the list of keys short. */
const SHARED_LENGTH = 12_000;

interface AcceptedChanges {
  /** The server had all of these by this cursor. */
  cursor: string;
  entries: Entry[];
}

/** A key ends in `<number>-<day>`. */
const numbersOf = (key: string): number[] =>
  key
    .slice(key.lastIndexOf('/') + 1)
    .split('-')
    .map(Number);

const read = (text: string | null): AcceptedChanges | undefined =>
  unlessMalformed(() => parseStored<AcceptedChanges>(text, validators.storedKept));

export const isExpiredKey = (key: string, now: Instant): boolean =>
  splitKey(key)?.folder === 'kept' && (numbersOf(key)[1] + 1) * DAY_MS < now - KEEP_MS;

/** Accepted changes, kept for 30 days to refill a server that is restored from a backup. */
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

  async add(entries: readonly Entry[], cursor: string, now: Instant): Promise<void> {
    const today = Math.floor(now / DAY_MS);
    const lastKey = this.stored.at(-1);
    const [number, day] = lastKey ? numbersOf(lastKey) : [0, 0];
    const [text] = lastKey && day === today && entries.length < 20 ? await this.storage.read([lastKey]) : [];
    const shared = text && text.length < SHARED_LENGTH ? read(text) : undefined;
    const key = shared && lastKey ? lastKey : `${this.keys.accepted}${padded(number + 1)}-${today}`;
    await this.storage.write(key, serialise({ cursor, entries: [...(shared?.entries ?? []), ...entries] }));
    if (key !== lastKey) this.stored.push(key);
  }

  /** The last key goes last, so that after a kill its cursor still tells of the restore. */
  async handOver(take: (entry: Entry) => Promise<void>): Promise<void> {
    while (this.stored.length > 0) {
      const [text] = await this.storage.read([this.stored[0]]);
      for (const entry of read(text)?.entries ?? []) await take(entry);
      await this.storage.remove(this.stored.slice(0, 1));
      this.stored.shift();
    }
  }
}
