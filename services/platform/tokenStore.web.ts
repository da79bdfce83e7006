import type { TokenStore } from '../session/types';

/** The token is an HttpOnly cookie: the server sets and clears it, and no script can read it. */
export function createTokenStore(_server: string): TokenStore {
  return { present: async () => ({}), keep: async () => {}, forget: async () => {} };
}
