import { slicesOf } from '@/models/lists';
import { StorageFull, Unreadable } from './format';
import { isLastCopy, splitKey } from './keys';
import type { BulkStore } from './types';

/** Android writes a value over 2 MB that it then cannot read. A character is at most three bytes. */
const PART_LENGTH = 600_000;
/** Between two writes the screen gets its turn. */
const VALUES_PER_WRITE = 1_000;

function partsOf(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = start + PART_LENGTH;
    const splitsEmoji = /[\uD800-\uDBFF]/.test(text.charAt(end - 1));
    parts.push(text.slice(start, (start = splitsEmoji ? end - 1 : end)));
  }
  return parts;
}

/** The key of the value that this key is, or is a part of. */
export const wholeKeyOf = (key: string): string => key.replace(/#\d+$/, '');

const unreadable = (cause: unknown): never => {
  throw new Unreadable('Storage did not answer', { cause });
};

const succeeds = (write: Promise<void>): Promise<boolean> =>
  write.then(
    () => true,
    () => false,
  );

/** One project's access to storage: long values in parts, and room made when it is full. */
export class ScopedStorage {
  constructor(
    private readonly storage: BulkStore,
    private readonly root: string,
  ) {}

  async list(): Promise<string[]> {
    return (await this.storage.getAllKeys().catch(unreadable)).filter((key) => key.startsWith(this.root));
  }

  /** Null for a key that is not there. */
  async read(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const values = await this.storage.getMany(keys).catch(unreadable);
    return Promise.all(
      keys.map(async (key) => {
        const value = values[key] ?? null;
        if (value === null || !/^#\d{1,4}$/.test(value)) return value;
        const partKeys = Array.from({ length: Number(value.slice(1)) }, (_, index) => `${key}#${index}`);
        const parts = await this.storage.getMany(partKeys).catch(unreadable);
        return partKeys.every((partKey) => parts[partKey]) ? partKeys.map((partKey) => parts[partKey]).join('') : '';
      }),
    );
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.removeMany(keys).catch(unreadable);
  }

  /** For what is worth no other data's room. False when storage refused it. */
  writeIfRoom(key: string, text: string): Promise<boolean> {
    return succeeds(this.put(key, text));
  }

  write(key: string, text: string): Promise<void> {
    return this.makingRoom(() => this.put(key, text));
  }

  /** For short values. A kill or a failure may leave any of them written. */
  async writeMany(values: readonly [key: string, text: string][]): Promise<void> {
    for (const slice of slicesOf(values, VALUES_PER_WRITE)) {
      await this.makingRoom(() => this.storage.setMany(Object.fromEntries(slice)));
    }
  }

  /** Gives up history, then other projects' snapshots, until the write fits. Never touches a queue or a last copy. */
  private async makingRoom(write: () => Promise<void>): Promise<void> {
    // The second try keeps a passing fault from costing a snapshot.
    if ((await succeeds(write())) || (await succeeds(write()))) return;
    for (const keys of await this.dispensable()) {
      await this.remove(keys);
      if (await succeeds(write())) return;
    }
    throw new StorageFull('Storage is full');
  }

  /** A long value appears all at once, when its own key is written after its parts. */
  private async put(key: string, text: string): Promise<void> {
    if (text.length <= PART_LENGTH) return this.storage.setItem(key, text);
    const parts = partsOf(text);
    for (const [index, part] of parts.entries()) await this.storage.setItem(`${key}#${index}`, part);
    await this.storage.setItem(key, `#${parts.length}`);
  }

  /** Groups of keys, the least missed first. A snapshot's head goes before the rest, so no half of one is left. */
  private async dispensable(): Promise<string[][]> {
    const history: string[][] = [];
    const others = new Map<string, [heads: string[], rest: string[]]>();
    const keys = [...(await this.storage.getAllKeys().catch(unreadable))].sort();
    for (const key of keys) {
      const parts = splitKey(key);
      if (parts?.folder !== 'snapshot' || isLastCopy(parts.root, keys)) continue;
      if (/^(history\/|reserve)/.test(parts.rest)) history.push([key]);
      else if (parts.root !== this.root) {
        if (!others.has(parts.root)) others.set(parts.root, [[], []]);
        others.get(parts.root)?.[parts.rest.startsWith('head/') ? 0 : 1].push(key);
      }
    }
    return [...history, ...[...others.values()].flat()];
  }
}
