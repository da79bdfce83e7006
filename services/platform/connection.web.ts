/** The browser's own events: they need no polling, and NetInfo ignores them where `navigator.connection` exists. */
export function onChanceToSync(_server: string, listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', listener, { signal });
  window.addEventListener('offline', listener, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
  return () => listening.abort();
}
