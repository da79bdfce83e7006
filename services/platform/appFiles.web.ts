import { createStore, type StoreApi } from 'zustand/vanilla';
import { type FilesReport, VERSION_PREFIX } from '../offline/messages';
import { watchUser } from '../offline/watchUser';

const LOOK_EVERY_MS = 5 * 60_000;
const PAUSE_CHECK_MS = 1_000;

export const appFiles: StoreApi<{ stored: boolean }> = createStore(() => ({ stored: false as boolean }));

export const CAN_UPDATE_ITSELF: boolean = true;

/** Missing in some private windows. The development server has no worker to give. */
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;

const hasSettled = (worker: ServiceWorker): Promise<void> =>
  new Promise((resolve) =>
    worker.addEventListener('statechange', () => ['activated', 'redundant'].includes(worker.state) && resolve()),
  );

/** The worker fetches whatever its cache has lost, then answers with a `FilesReport`. */
const checkFiles = async ({ ready }: ServiceWorkerContainer): Promise<void> =>
  (await ready).active?.postMessage('check');

export async function lookForUpdate(): Promise<void> {
  if (!workers) return;
  void checkFiles(workers);
  try {
    const registration = await workers.register('/app/sw.js', { scope: '/' });
    if (!registration.installing) await registration.update();
    if (registration.installing) await hasSettled(registration.installing);
  } catch {
    // No signal, or an answer that was not ours. The stored version goes on, and the next look tries again.
  }
}

export async function updateNow(): Promise<void> {
  await lookForUpdate();
  window.location.reload();
}

export function keepUpToDate(isDragging: () => boolean): void {
  if (!workers) return;
  const running = document.querySelector<HTMLMetaElement>('meta[name=version]')?.content;
  void navigator.locks.request(VERSION_PREFIX + running, { mode: 'shared' }, () => new Promise(() => {}));

  const user = watchUser();
  let awaitingPause: ReturnType<typeof setInterval> | undefined;
  function reloadIfPaused(): void {
    if (user.isAtWork() || isDragging()) return;
    clearInterval(awaitingPause);
    window.location.reload();
  }

  workers.onmessage = ({ data: { version, stored } }: MessageEvent<FilesReport>) => {
    appFiles.setState({ stored });
    clearInterval(awaitingPause);
    // A page that a forced reload took from the server has no controller, and may be newer than the worker.
    if (stored && workers.controller && version !== running)
      awaitingPause = setInterval(reloadIfPaused, PAUSE_CHECK_MS);
  };
  workers.oncontrollerchange = () => checkFiles(workers);

  setInterval(lookForUpdate, LOOK_EVERY_MS);
  window.addEventListener('online', lookForUpdate);
  document.addEventListener('visibilitychange', () => document.hidden || lookForUpdate());
  void lookForUpdate();
}
