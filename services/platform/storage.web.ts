// IndexedDB, since a large plan outgrows localStorage. AsyncStorage's own web version never reopens a lost connection.
import { type IDBPDatabase, openDB } from 'idb';
import { sameItems } from '@/models/lists';
import type { BulkStore } from '../storage/types';

const STORE = 'entries';

type Database = IDBPDatabase<{ [STORE]: { key: string; value: string } }>;

let connection: Promise<Database> | undefined;

async function attempt<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
  const used = (connection ??= openDB('weekboard', 1, { upgrade: (database) => database.createObjectStore(STORE) }));
  try {
    return await task(await used);
  } catch (error) {
    if (connection === used) connection = undefined;
    used.then((database) => database.close()).catch(() => {});
    throw error;
  }
}

/** Safari cuts the connection of a page in the background, so a failed task gets a second try on a new one. */
const run = <Result>(task: (database: Database) => Promise<Result>): Promise<Result> =>
  attempt(task).catch(() => attempt(task));

const setMany = (values: Record<string, string>): Promise<void> =>
  run(async (database) => {
    const { store, done } = database.transaction(STORE, 'readwrite');
    await Promise.all([done, ...Object.entries(values).map(async ([key, value]) => store.put(value, key))]);
  });

/** From this many on, keys that lie together go in one step. One by one, that took half of a large import's sync. */
const MANY_KEYS = 20;

const removeMany = (keys: string[]): Promise<void> =>
  run(async (database) => {
    const { store, done } = database.transaction(STORE, 'readwrite');
    async function remove(): Promise<unknown> {
      if (keys.length >= MANY_KEYS) {
        const sorted = [...keys].sort();
        const range = IDBKeyRange.bound(sorted[0], sorted[sorted.length - 1]);
        // Another tab's key may lie between them. None can be added before this transaction ends.
        if (sameItems(await store.getAllKeys(range, sorted.length + 1), sorted)) return store.delete(range);
      }
      return Promise.all(keys.map(async (key) => store.delete(key)));
    }
    await Promise.all([done, remove()]);
  });

export const storage: BulkStore = {
  getAllKeys: () => run((database) => database.getAllKeys(STORE)),
  getMany: (keys) =>
    run(async (database) => {
      const { store, done } = database.transaction(STORE);
      const reads = Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null]));
      const [entries] = await Promise.all([reads, done]);
      return Object.fromEntries(entries);
    }),
  setItem: (key, value) => setMany({ [key]: value }),
  setMany,
  removeMany,
};
