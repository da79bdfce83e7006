import { makeRedirectUri } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';
import {
  credentialsFrom,
  credentialsInReturn,
  discoveryOf,
  newAuthRequest,
  type PageAnswer,
  type PageOptions,
  pageUrlOf,
  type Visit,
} from './authRequest';
import { askedLink, askForLink } from './links';

const VISIT_KEY = 'signIn.visit';

const redirectUri = (): string => makeRedirectUri({ scheme: 'weekboard', path: 'callback' });

/** Shows the server's sign-in page. Null when it gave nothing back. */
export async function visitSignInPage(options: PageOptions): Promise<PageAnswer | null> {
  const request = newAuthRequest(redirectUri(), options);
  const url = await pageUrlOf(request, options);
  const returnTo = (await askedLink())?.match(/\/app\/.*/)?.[0] ?? null;
  const visit: Visit = { state: request.state, codeVerifier: request.codeVerifier, returnTo };
  // Android may end the app while the browser is in front, such as when its user fetches a password.
  await SecureStore.setItemAsync(VISIT_KEY, JSON.stringify(visit));
  try {
    return credentialsFrom(await request.promptAsync(discoveryOf(options.server), { url }), request);
  } finally {
    await SecureStore.deleteItemAsync(VISIT_KEY);
  }
}

/** Reads what the sign-in page sent back, if that is what started the app, and restores the link first asked for. */
export async function takeReturnedCredentials(): Promise<PageAnswer | null> {
  const url = await askedLink();
  if (!url?.includes('callback?')) return null;
  const visit = JSON.parse((await SecureStore.getItemAsync(VISIT_KEY)) ?? 'null') as Visit | null;
  await SecureStore.deleteItemAsync(VISIT_KEY);
  askForLink(visit?.returnTo ?? '/app/');
  // From the list of recent apps, Android starts the app with the same link again.
  return visit && credentialsInReturn(url, redirectUri(), visit);
}
