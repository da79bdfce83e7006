import { digest } from '../auth/secrets';
import type { Call } from './client';

export const VERIFIER = 'a-verifier-that-the-app-made-and-kept-to-itself';
export const PHONE = 'weekboard://callback';

export const pageUrl = (query: Record<string, string> = {}) =>
  `/auth/authorize?${new URLSearchParams({
    client_id: 'weekboard',
    response_type: 'code',
    redirect_uri: PHONE,
    state: 'some state',
    code_challenge: digest(VERIFIER),
    code_challenge_method: 'S256',
    ...query,
  })}`;

export const submit = (call: Call, fields: Record<string, string>, query: Record<string, string> = {}) =>
  call('POST', pageUrl(query), String(new URLSearchParams(fields)), {
    'content-type': 'application/x-www-form-urlencoded',
  });

/** Fills in the page, and resolves to the body that the app then sends to `POST /auth/sign-in`. */
export async function grantFromPage(call: Call, fields: Record<string, string>, query: Record<string, string> = {}) {
  const { headers } = await submit(call, fields, query);
  const code = new URL(headers.location).searchParams.get('code');
  return { code, codeVerifier: VERIFIER, redirectUri: query.redirect_uri ?? PHONE };
}
