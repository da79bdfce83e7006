import type { FastifyRequest } from 'fastify';
import { ownOrigins } from '../http/origin';
import type { Settings } from '../settings';

const PHONE_REDIRECT = 'weekboard://callback';

export const isWebRedirect = (uri: string): boolean => /^https?:/.test(uri);

/** Exact matches only: whoever receives the redirect receives the account. */
export function isAllowedRedirect(uri: string, request: FastifyRequest, settings: Settings): boolean {
  const web = ownOrigins(request, settings).map((origin) => `${origin}/app/callback`);
  return [...web, PHONE_REDIRECT, settings.expoRedirectUri].includes(uri) && URL.canParse(uri);
}
