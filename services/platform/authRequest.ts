import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import type { Credentials } from '../session/types';

export interface PageOptions {
  server: string;
  language: string;
  /** Lets an invited person create an account on a server that is closed to others. */
  invite?: string;
}

export const CLIENT_ID = 'weekboard';

export const discoveryOf = (server: string): { authorizationEndpoint: string } => ({
  authorizationEndpoint: `${server}/auth/authorize`,
});

/** An authorization code request. The library adds PKCE and `state`. */
export const newAuthRequest = (redirectUri: string, { language, invite }: PageOptions): AuthRequest =>
  new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    extraParams: { ui_locales: language, ...(invite && { invite }) },
  });

/** Null when the user closed the page. Throws when the answer is an error, or belongs to another request. */
export function credentialsFrom(result: AuthSessionResult, request: AuthRequest): Credentials | null {
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier as string, redirectUri: request.redirectUri };
}
