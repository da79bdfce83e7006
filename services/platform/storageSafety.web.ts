import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageSafety } from './storageSafety';

export const storageSafety: StoreApi<StorageSafety> = createStore<StorageSafety>(() => ({ isKept: false }));

/** Otherwise a browser may clear the queue: Safari does after 7 idle days. One that cannot be asked has promised nothing. */
export async function askToKeepStorage(): Promise<void> {
  try {
    storageSafety.setState({ isKept: await navigator.storage.persist() });
  } catch {
    storageSafety.setState({ isKept: false });
  }
}

window.addEventListener('appinstalled', askToKeepStorage);
window.addEventListener('beforeinstallprompt', (offer) =>
  storageSafety.setState({
    install() {
      // An offer can be shown only once.
      storageSafety.setState({ install: undefined });
      void (offer as Event & { prompt(): Promise<unknown> }).prompt();
    },
  }),
);
