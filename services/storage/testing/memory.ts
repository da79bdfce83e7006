import type { Change } from '@/models/types';
import { projectKeys } from '../keys';
import type { QueueEntry } from '../queueStore';
import { ScopedStorage } from '../scopedStorage';
import type { BulkStore } from '../types';

/** Storage in memory. Once `stepsLeft` keys have been written or removed it fails, as if the app had been killed. */
export function memoryStorage() {
  const values = new Map<string, string>();
  const disk = { values, stepsLeft: Infinity };
  const step = () => {
    if (disk.stepsLeft-- <= 0) throw new Error('Killed');
  };
  const setMany = async (given: Record<string, string>) =>
    Object.entries(given).forEach(([key, value]) => (step(), values.set(key, value)));
  const store: BulkStore = {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeMany: async (keys) => keys.forEach((key) => (step(), values.delete(key))),
  };
  const keys = projectKeys('server', 'user', 'project');
  return { disk, store, keys, storage: new ScopedStorage(store, keys.root) };
}

export const entryOf = (id: string, change: Partial<Change> = {}): QueueEntry => ({
  change: {
    id,
    kind: 'activity',
    targetId: id,
    set: { title: id },
    at: '2027-01-06T09:00:00Z',
    ...change,
    order: 1,
  } as QueueEntry['change'],
});
