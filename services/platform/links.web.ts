/** The link that the app opens once somebody is signed in. On the web it simply stays in the address bar. */
export const askedLink = async (): Promise<string | null> => window.location.pathname + window.location.search;

/** `path` starts with `/app`. */
export function askForLink(path: string): void {
  window.history.replaceState(null, '', path);
}
