import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import type { Credentials } from '../session/types';

export interface PageOptions {
  server: string;
  language: string;
  /** Lets an invited person create an account on a server that is closed to others. */
  invite?: string;
}

/** What the app must remember while the page is shown, in case it starts afresh with the answer. */
export interface Visit {
  state: string;
  codeVerifier?: string;
  /** The address that was asked for before signing in. It starts with `/app`. */
  returnTo: string | null;
}

/** `invite` is the code with which an account has just been made. */
export type PageAnswer = Credentials & { invite?: string };

const CLIENT_ID = 'weekboard';

export const discoveryOf = (server: string): { authorizationEndpoint: string } => ({
  authorizationEndpoint: `${server}/auth/authorize`,
});

/** An authorization code request. The library adds PKCE and `state`. */
export const newAuthRequest = (redirectUri: string, { language }: PageOptions): AuthRequest =>
  new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    extraParams: { ui_locales: language },
  });

/** The invite code goes in the fragment, which stays out of every proxy's log. */
export async function pageUrlOf(request: AuthRequest, { server, invite }: PageOptions): Promise<string> {
  const url = await request.makeAuthUrlAsync(discoveryOf(server));
  return invite ? `${url}#invite=${invite}` : url;
}

/** Null when the user closed the page. Throws when the answer is an error, or belongs to another request. */
export function credentialsFrom(result: AuthSessionResult, request: AuthRequest): PageAnswer | null {
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  const { code, invite } = result.params;
  return { code, codeVerifier: request.codeVerifier as string, redirectUri: request.redirectUri, invite };
}

/** Without a visit the request gets a new random state, which no answer matches. */
export function credentialsInReturn(url: string, redirectUri: string, visit: Visit | null): PageAnswer | null {
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, state: visit?.state });
  request.codeVerifier = visit?.codeVerifier;
  return credentialsFrom(request.parseReturnUrl(url), request);
}
