import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors';
import { ownOrigins } from '../http/origin';
import type { Settings } from '../settings';
import { SESSION_LIFE } from './sessions';

const NAME = 'weekboard_refresh';
const SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

/** SameSite alone would trust other ports and sibling hosts. */
export function requireOwnOrigin(request: FastifyRequest, settings: Settings): void {
  if (ownOrigins(request, settings).includes(request.headers.origin ?? '')) return;
  throw new HttpError('forbidden', "The Origin header is not this server's. Behind a proxy, set PUBLIC_URL.");
}

export function readRefreshCookie(request: FastifyRequest, settings: Settings): string | undefined {
  const token = request.cookies[NAME];
  if (token) requireOwnOrigin(request, settings);
  return token;
}

export function setRefreshCookie(reply: FastifyReply, token: string): void {
  const secure = reply.request.headers.origin?.startsWith('https:');
  reply.setCookie(NAME, token, { ...SCOPE, secure, maxAge: SESSION_LIFE / 1000 });
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, SCOPE);
}
