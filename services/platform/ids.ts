import { randomUUID } from 'expo-crypto';
import type { KeyValueStore } from '../storage/types';
import type { Tabs } from '../sync/types';

const DEVICE_KEY = 'device/id';

export const newId = (): string => randomUUID();

/** In turn, so that two tabs that start together agree on one id. */
export const readDeviceId = (storage: KeyValueStore, tabs: Tabs): Promise<string> =>
  tabs.exclusive(DEVICE_KEY, async () => {
    const stored = (await storage.getMany([DEVICE_KEY]))[DEVICE_KEY];
    if (stored) return stored;
    const id = newId();
    await storage.setItem(DEVICE_KEY, id);
    return id;
  });
