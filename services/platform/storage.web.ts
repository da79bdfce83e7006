import { createAsyncStorage } from 'async-storage-web';
import type { BulkStore } from '../storage/types';

/** Version 3 uses IndexedDB. Version 2 would use localStorage, whose 5 MB a large plan outgrows. */
export const storage: BulkStore = createAsyncStorage('weekboard');
