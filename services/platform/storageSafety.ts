import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageSafety {
  /** Whether the system has promised not to clear the app's data by itself. */
  isKept: boolean;
  /** Shows the browser's own offer to install the app, where it makes one. An installed app's data is kept. */
  install?: () => void;
}

/** A phone keeps an app's data until the app is removed. */
export const storageSafety: StoreApi<StorageSafety> = createStore<StorageSafety>(() => ({ isKept: true }));

export async function askToKeepStorage(): Promise<void> {}
