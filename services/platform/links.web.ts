/** The link that the app opens once somebody is signed in. On the web it simply stays in the address bar. */
export const askedLink = async (): Promise<string | null> => window.location.href.slice(window.location.origin.length);

/** `path` starts with `/app`. */
export function askForLink(path: string): void {
  window.history.replaceState(null, '', path);
}

/** Calls `listener` with the address's fragment, now and whenever it changes. Returns how to stop. */
export function watchFragment(listener: (fragment: string) => void): () => void {
  const report = (): void => listener(window.location.hash.slice(1));
  report();
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
}
