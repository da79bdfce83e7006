import * as validators from '@/models/generated/validators';
import type { Problem } from '@/models/changes/problems';
import type { Change } from '@/models/types';
import { parseStored, serialise, unlessMalformed } from './format';
import { keysUnder, padded, type ProjectKeys } from './keys';
import type { ScopedStorage } from './scopedStorage';

export interface Entry {
  change: Change & { order: number };
  /** How often a restored server has made the device queue it again. */
  resent?: number;
}

/** Tells apart the times that one change was queued, so that settling the first does not remove a later one. */
export const nameOf = ({ change, resent = 0 }: Entry): string => `${change.id}.${resent}`;

export interface StoredRefusal {
  problem: Problem;
  /** How far the plan had come when the server refused. */
  cursor: string;
}

/**
 * The stored queue and its copy in memory. An entry is written once under its own key and never changed, so tabs
 * cannot overwrite each other's edits, and a list of keys shows all that another tab has done.
 */
export class QueueStore {
  private readonly byKey = new Map<string, Entry>();
  private sorted: Entry[] | null = null;
  private lastOrder = 0;
  readonly refusals = new Map<string, StoredRefusal>();
  /** The text of entries that cannot be read, by key. They are never removed. */
  readonly damaged = new Map<string, string>();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly keys: ProjectKeys,
  ) {}

  /** Oldest first. */
  get entries(): readonly Entry[] {
    return (this.sorted ??= [...this.byKey.keys()].sort().map((key) => this.byKey.get(key) as Entry));
  }

  /** Lists the project's keys, takes in what other tabs did to the queue, and returns the list. */
  async refresh(): Promise<string[]> {
    // An entry that is added while storage answers may be missing from the list.
    const knownBefore = [...this.byKey.keys()];
    const listing = await this.storage.list();
    const listed = new Set(listing);
    const newKeys = keysUnder(listing, this.keys.queue).filter((key) => !this.byKey.has(key) && !this.damaged.has(key));
    const refusalKeys = keysUnder(listing, this.keys.refusals);
    const [texts, refusals] = await Promise.all([this.storage.read(newKeys), this.storage.read(refusalKeys)]);

    newKeys.forEach((key, index) => {
      const text = texts[index];
      if (text === null) return;
      const entry = unlessMalformed(() => parseStored<Entry>(text, validators.storedEntry));
      if (entry && this.keyOf(entry) === key) this.remember(entry);
      else this.damaged.set(key, text);
    });
    for (const key of knownBefore) if (!listed.has(key)) this.forget(key);
    this.refusals.clear();
    refusalKeys.forEach((key, index) => {
      const refusal = unlessMalformed(() => parseStored<StoredRefusal>(refusals[index], validators.storedRefusal));
      if (refusal) this.refusals.set(key.slice(this.keys.refusals.length), refusal);
    });
    return listing;
  }

  nextOrder(now: number): number {
    return (this.lastOrder = Math.max(this.lastOrder + 1, now));
  }

  /** Stores all of the entries or none. They are written in order, so a kill leaves the first few. */
  async add(entries: readonly Entry[]): Promise<void> {
    const written: Entry[] = [];
    try {
      for (const entry of entries) {
        await this.put(entry);
        written.push(entry);
      }
    } catch (error) {
      await this.remove(written);
      throw error;
    }
  }

  async put(entry: Entry): Promise<void> {
    await this.storage.write(this.keyOf(entry), serialise(entry));
    this.remember(entry);
  }

  async remove(entries: readonly Entry[]): Promise<void> {
    const keys = entries.map((entry) => this.keyOf(entry));
    await this.clearRefusals(entries.map(({ change }) => change.id));
    await this.storage.remove(keys);
    for (const key of keys) this.forget(key);
  }

  async refuse(changeId: string, refusal: StoredRefusal): Promise<void> {
    await this.storage.write(this.keys.refusals + changeId, serialise(refusal));
    this.refusals.set(changeId, refusal);
  }

  async clearRefusals(changeIds: readonly string[]): Promise<void> {
    const refused = changeIds.filter((id) => this.refusals.has(id));
    await this.storage.remove(refused.map((id) => this.keys.refusals + id));
    for (const id of refused) this.refusals.delete(id);
  }

  private keyOf(entry: Entry): string {
    return `${this.keys.queue}${padded(entry.change.order)}-${nameOf(entry)}`;
  }

  private remember(entry: Entry): void {
    this.byKey.set(this.keyOf(entry), entry);
    this.lastOrder = Math.max(this.lastOrder, entry.change.order);
    this.sorted = null;
  }

  private forget(key: string): void {
    if (this.byKey.delete(key)) this.sorted = null;
  }
}
