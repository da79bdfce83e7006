import * as validators from '@/models/generated/validators';
import type { Change, Draft, Instant } from '@/models/types';
import { parseStored, serialise, unlessMalformed, type Valid } from './format';
import { keysUnder, padded } from './keys';
import { type ScopedStorage, wholeKeyOf } from './scopedStorage';

export type StoredEdit = Omit<Valid<typeof validators.storedRecentEdit>, 'first' | 'undo'> & {
  first?: Change;
  undo: Draft[];
};

/** The user's latest edits, a key each so that tabs do not overwrite each other's. No key is ever rewritten. */
export class RecentStore {
  private readonly edits = new Map<string, StoredEdit>();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly folder: string,
  ) {}

  /** The edit itself is safe in the queue, so nobody waits for this, and a full device only forgets it at a reload. */
  add(id: string, edit: StoredEdit): void {
    const key = `${this.folder}${padded(edit.at)}-${id}`;
    this.edits.set(key, edit);
    void this.storage.writeIfRoom(key, serialise(edit));
  }

  /** Oldest first. */
  since(from: Instant): StoredEdit[] {
    return [...this.edits.values()].filter(({ at }) => at >= from).sort((a, b) => a.at - b.at);
  }

  /** Takes in what another tab or an earlier run has stored, and removes what is older than `from`. */
  async refresh(listing: readonly string[], from: Instant): Promise<void> {
    const isOld = (key: string): boolean => key < this.folder + padded(from);
    const keys = keysUnder(listing, this.folder);
    const unread = keys.filter((key) => !isOld(key) && key === wholeKeyOf(key) && !this.edits.has(key));
    for (const [index, text] of (await this.storage.read(unread)).entries()) {
      const edit = unlessMalformed(() => parseStored(text, validators.storedRecentEdit));
      if (edit) this.edits.set(unread[index], edit as StoredEdit);
    }
    for (const key of this.edits.keys()) if (isOld(key)) this.edits.delete(key);
    await this.storage.remove(keys.filter(isOld));
  }

  async clear(): Promise<void> {
    this.edits.clear();
    await this.storage.remove(keysUnder(await this.storage.list(), this.folder));
  }
}
