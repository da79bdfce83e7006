/** Plain http away from localhost has no `crypto.subtle`, Web Locks or service worker. */
export const canRunHere = (): boolean => window.isSecureContext;

export function beginLaunch(): void {}

export function finishLaunch(): void {}

/** Screen readers choose their voice by it. */
export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}
