import { Linking } from 'react-native';

const SCHEME = 'weekboard://';

let asked: Promise<string | null> = Linking.getInitialURL().catch(() => null);

// While nobody is signed in there is no navigator to hear a link.
Linking.addEventListener('url', ({ url }) => {
  if (url.startsWith(`${SCHEME}app/`)) asked = Promise.resolve(url);
});

/** The link that the app opens once somebody is signed in. */
export const askedLink = (): Promise<string | null> => asked;

/** `path` starts with `/app`. */
export function askForLink(path: string): void {
  asked = Promise.resolve(SCHEME + path.slice(1));
}

/** A phone has no address bar: its navigator is handed the fragment with the link. */
export const watchFragment =
  (_listener: (fragment: string) => void): (() => void) =>
  () => {};
