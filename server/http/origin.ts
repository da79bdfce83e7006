import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** Where this server's web app lives: the operator's address, and the one that this browser has just used. */
export function ownOrigins(request: FastifyRequest, { publicUrl }: Settings): string[] {
  const asked = `${request.protocol}://${request.host}`;
  return publicUrl ? [publicUrl, asked] : [asked];
}
