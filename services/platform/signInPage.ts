import { makeRedirectUri } from 'expo-auth-session';
import type { Credentials } from '../session/types';
import { credentialsFrom, discoveryOf, newAuthRequest, type PageOptions, pageUrlOf } from './authRequest';

/** Shows the server's sign-in page. Null when it gave nothing back. */
export async function visitSignInPage(options: PageOptions): Promise<Credentials | null> {
  const request = newAuthRequest(makeRedirectUri({ scheme: 'weekboard', path: 'callback' }), options);
  const url = await pageUrlOf(request, options);
  return credentialsFrom(await request.promptAsync(discoveryOf(options.server), { url }), request);
}

/** On a phone the page hands its result to the running app, never to a new start. */
export const takeReturnedCredentials = (): Credentials | null => null;
