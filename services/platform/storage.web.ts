// IndexedDB, since a large plan outgrows localStorage. AsyncStorage's own web version never reopens a lost connection.
import { type IDBPDatabase, openDB } from 'idb';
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
  removeMany: (keys) =>
    run(async (database) => {
      const { store, done } = database.transaction(STORE, 'readwrite');
      await Promise.all([done, ...keys.map(async (key) => store.delete(key))]);
    }),
};
