import AsyncStorage from '@react-native-async-storage/async-storage';
import type { BulkStore } from '../storage/types';

export const storage: BulkStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  // AsyncStorage 2 refuses an empty list of keys.
  getMany: async (keys) => (keys.length > 0 ? Object.fromEntries(await AsyncStorage.multiGet(keys)) : {}),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  setMany: (values) => AsyncStorage.multiSet(Object.entries(values)),
  removeMany: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
};
