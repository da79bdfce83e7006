import { createAsyncStorage } from 'async-storage-web';
import type { KeyValueStore } from '../storage/types';

/** Version 3 uses IndexedDB. Version 2 would use localStorage, whose 5 MB a large plan outgrows. */
export const storage: KeyValueStore = createAsyncStorage('weekboard');

/** Otherwise a browser may evict the queue: Safari does after 7 idle days. */
export function askToKeepStorage(): void {
  void navigator.storage.persist();
}
