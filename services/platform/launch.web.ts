/** Plain http away from localhost has no `crypto.subtle`, Web Locks or service worker. */
export const canRunHere = (): boolean => window.isSecureContext;

export function beginLaunch(): void {}

/** Stores the app's files for a start with no network, once they no longer compete with the first screen. */
export function finishLaunch(): void {
  // It fails with no signal, and is tried again at the next start. Some private windows have no service workers.
  if (!__DEV__) navigator.serviceWorker?.register('/app/sw.js', { scope: '/' }).catch(() => {});
}

/** Screen readers choose their voice by it. */
export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}
