import { randomUUID } from 'expo-crypto';
import type { KeyValueStore } from '../storage/types';
import type { Tabs } from '../sync/types';

const DEVICE_KEY = 'device/id';

export const newId = (): string => randomUUID();

export async function readDeviceId(storage: KeyValueStore, tabs: Tabs): Promise<string> {
  const read = async (): Promise<string | null> => (await storage.getMany([DEVICE_KEY]))[DEVICE_KEY];
  async function make(): Promise<string> {
    const id = newId();
    await storage.setItem(DEVICE_KEY, id);
    return id;
  }
  // It is made in turn, so that two tabs that start together agree on one id.
  return (await read()) || tabs.exclusive(DEVICE_KEY, async () => (await read()) || make());
}
