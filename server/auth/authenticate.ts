import type { Routes } from '../context';
import { HttpError } from '../http/errors';
import { findCaller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The access token's subject, on routes behind `requireAccessToken`. */
    userId: string;
    sessionId: string;
  }
}

/** Guards every route of this scope, before any body is read. */
export const requireAccessToken: Routes = (app, { db, clock }) => {
  app.decorateRequest('userId', '').decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(db, token, clock.now()));
    if (!caller) throw new HttpError('unauthorized', 'Refresh the access token, or sign in again.');
    request.userId = caller.userId;
    request.sessionId = caller.sessionId;
  });
};
