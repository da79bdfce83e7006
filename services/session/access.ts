import { hasCode, send, type Transport } from '../api/transport';
import { ApiError } from '../api/types';
import type { Access } from './types';

interface TokenSource {
  isSignedIn(): boolean;
  current(): string | null;
  refresh(): Promise<string>;
}

export const signedOut = (): ApiError => new ApiError('unauthorized', 401);

export function createAccess(transport: Transport, source: TokenSource): Access {
  let refreshing: Promise<string> | null = null;

  /** Calls that were refused together share one refresh; one refused later finds the new token already there. */
  async function token(refused?: string): Promise<string> {
    if (!source.isSignedIn()) throw signedOut();
    const current = source.current();
    if (current && current !== refused) return current;
    refreshing ??= source.refresh().finally(() => (refreshing = null));
    return refreshing;
  }

  return {
    token,
    async api(request) {
      const first = await token();
      try {
        return await send(transport, request, first);
      } catch (error) {
        if (!hasCode(error, 'unauthorized')) throw error;
        return send(transport, request, await token(first));
      }
    },
  };
}
