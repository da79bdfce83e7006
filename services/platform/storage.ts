import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../storage/types';

export const storage: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  // AsyncStorage 2 refuses an empty list of keys.
  getMany: async (keys) => (keys.length > 0 ? Object.fromEntries(await AsyncStorage.multiGet(keys)) : {}),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
};

/** A phone keeps an app's data until the app is removed. */
export function askToKeepStorage(): void {}
