import * as validators from '@/models/generated/validators';
import type { Change, Instant } from '@/models/types';
import { parseStored, serialise, unlessMalformed, type Valid } from './format';
import { keysUnder, padded, type ProjectKeys } from './keys';
import type { ScopedStorage } from './scopedStorage';

export type QueueEntry = Omit<Valid<typeof validators.storedEntry>, 'change'> & { change: Change & { order: number } };
export type StoredRefusal = Valid<typeof validators.storedRefusal>;

/** Tells apart the times that one change was queued, so that settling the first does not remove a later one. */
export const nameOf = ({ change, resent = 0 }: QueueEntry): string => `${change.id}.${resent}`;

/**
 * The stored queue and its copy in memory. An entry is written once under its own key and never changed, so tabs
 * cannot overwrite each other's edits, and a list of keys shows all that another tab has done.
 */
export class QueueStore {
  private readonly byKey = new Map<string, QueueEntry>();
  private sorted: QueueEntry[] | null = null;
  private lastOrder = 0;
  /** The entries that this run of the app has dated. */
  private readonly ownKeys = new Set<string>();
  readonly refusals = new Map<string, StoredRefusal>();
  /** The text of entries that cannot be read, by key. They are never removed. */
  readonly damaged = new Map<string, string>();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly keys: ProjectKeys,
  ) {}

  /** Oldest first. */
  get entries(): readonly QueueEntry[] {
    return (this.sorted ??= [...this.byKey.keys()].sort().map((key) => this.byKey.get(key) as QueueEntry));
  }

  /** Lists the project's keys, takes in what other tabs did to the queue, and returns the list. Call it under the storage lock. */
  async refresh(): Promise<string[]> {
    // An entry that is added while storage answers may be missing from the list.
    const knownBefore = [...this.byKey.keys()];
    const listing = await this.storage.list();
    const listed = new Set(listing);
    const newKeys = keysUnder(listing, this.keys.queue).filter((key) => !this.byKey.has(key) && !this.damaged.has(key));
    const refusalKeys = keysUnder(listing, this.keys.refusals);
    const [texts, refusals] = await Promise.all([this.storage.read(newKeys), this.storage.read(refusalKeys)]);

    // Their writer held the lock, so it was killed halfway.
    const marks = keysUnder(listing, this.keys.unfinished);
    const leftovers: string[] = [];
    newKeys.forEach((key, index) => {
      const text = texts[index];
      if (text === null) return;
      const entry = unlessMalformed(() => parseStored(text, validators.storedEntry) as QueueEntry);
      if (entry?.edit && marks.includes(this.keys.unfinished + entry.edit)) leftovers.push(key);
      else if (entry && this.keyOf(entry) === key) this.remember(entry);
      else this.damaged.set(key, text);
    });
    await this.storage.remove(leftovers);
    await this.storage.remove(marks);
    for (const key of knownBefore) if (!listed.has(key)) this.forget(key);
    this.refusals.clear();
    refusalKeys.forEach((key, index) => {
      const refusal = unlessMalformed(() => parseStored(refusals[index], validators.storedRefusal));
      if (refusal) this.refusals.set(key.slice(this.keys.refusals.length), refusal);
    });
    return listing;
  }

  /** Stores all of the changes or, even if the app is killed, none. For more than one, hold the storage lock. */
  async add(changes: readonly Change[], now: Instant): Promise<void> {
    const edit = changes.length > 1 ? changes[0].id : undefined;
    const entries = changes.map((change) => ({ change: { ...change, order: this.nextOrder(now) }, edit }));
    if (edit) await this.writeAllOrNone(entries, this.keys.unfinished + edit);
    else await this.write(entries);
    for (const entry of entries) this.ownKeys.add(this.remember(entry));
  }

  /** For changes that a restored server has lost. */
  async addAgain(accepted: readonly QueueEntry[]): Promise<void> {
    const entries = accepted.map(({ change, resent = 0 }) => ({ change, resent: resent + 1 }));
    await this.write(entries);
    for (const entry of entries) this.remember(entry);
  }

  /** Corrects the times in memory, from which the changes are sent. */
  redate(trueTimeOf: (at: Instant, isOwn: boolean) => Instant): void {
    for (const [key, entry] of this.byKey) {
      const claimed = Date.parse(entry.change.at);
      const at = entry.resent ? claimed : trueTimeOf(claimed, this.ownKeys.has(key));
      if (at !== claimed) this.remember({ ...entry, change: { ...entry.change, at: new Date(at).toISOString() } });
    }
  }

  async remove(entries: readonly QueueEntry[]): Promise<void> {
    const keys = entries.map((entry) => this.keyOf(entry));
    await this.clearRefusals(entries.map(({ change }) => change.id));
    await this.storage.remove(keys);
    for (const key of keys) this.forget(key);
  }

  async refuse(refusals: readonly [changeId: string, StoredRefusal][]): Promise<void> {
    await this.storage.writeMany(refusals.map(([id, refusal]) => [this.keys.refusals + id, serialise(refusal)]));
    for (const [id, refusal] of refusals) this.refusals.set(id, refusal);
  }

  async clearRefusals(changeIds: readonly string[]): Promise<void> {
    const refused = changeIds.filter((id) => this.refusals.has(id));
    await this.storage.remove(refused.map((id) => this.keys.refusals + id));
    for (const id of refused) this.refusals.delete(id);
  }

  private nextOrder(now: Instant): number {
    return (this.lastOrder = Math.max(this.lastOrder + 1, now));
  }

  private write(entries: readonly QueueEntry[]): Promise<void> {
    return this.storage.writeMany(entries.map((entry) => [this.keyOf(entry), serialise(entry)]));
  }

  /** Removing the mark is the one step that makes the entries count. While it stays, a refresh clears them away. */
  private async writeAllOrNone(entries: readonly QueueEntry[], mark: string): Promise<void> {
    await this.storage.write(mark, '1');
    try {
      await this.write(entries);
    } catch (error) {
      await this.storage.remove(entries.map((entry) => this.keyOf(entry)));
      throw error;
    }
    await this.storage.remove([mark]);
  }

  private keyOf(entry: QueueEntry): string {
    return `${this.keys.queue}${padded(entry.change.order)}-${nameOf(entry)}`;
  }

  /** Returns the entry's key. */
  private remember(entry: QueueEntry): string {
    const key = this.keyOf(entry);
    this.byKey.set(key, entry);
    this.lastOrder = Math.max(this.lastOrder, entry.change.order);
    this.sorted = null;
    return key;
  }

  private forget(key: string): void {
    this.ownKeys.delete(key);
    if (this.byKey.delete(key)) this.sorted = null;
  }
}
