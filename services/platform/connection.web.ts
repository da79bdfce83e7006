/** NetInfo is left out here: in Chromium it listens to `navigator.connection` alone, and misses `online`. */
export function onChanceToSync(_server: string, listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', listener, { signal });
  window.addEventListener('offline', listener, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
  return () => listening.abort();
}
