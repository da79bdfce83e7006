import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { idsOf } from '@/models/lists';
import { PACKED_FORM, type LiveDifference } from '@/models/packed/messages';
import { digest } from '../auth/secrets';
import { findCaller } from '../auth/sessions';
import type { Context } from '../context';
import { findAccess } from '../projects/access';
import { joinCluster } from './cluster';
import { entitledListeners, recheckListeners } from './recheck';
import { memberRoom, projectRoom, sessionRoom, stopWatching, type LiveServer, type LiveSocket } from './rooms';

const RECHECK_INTERVAL = 5_000;

/** Tells devices that something changed. They then ask by cursor, unless the message brought the difference. */
export interface Live {
  /** Call it after the commit. Without a cursor it means a change of members, names or subscription. */
  announce(projectId: string, cursor?: string, liveDifference?: LiveDifference): void;
  /** Announces a member's removal, which is the last that they hear of the project. */
  dismiss(projectId: string, userId: string): void;
  endSessions(sessionIds: string[]): void;
  recheck(): Promise<void>;
}

export function attachLive(
  app: FastifyInstance,
  { db, settings, clock }: Pick<Context, 'db' | 'settings' | 'clock'>,
): Live {
  const io: LiveServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4_096,
  });
  const report = (error: Error): void => app.log.warn({ err: error }, 'Live updates failed');
  const leaveCluster = settings.databaseUrl ? joinCluster(io, settings.databaseUrl, report) : undefined;

  /** The sockets of this process that read our differences. Those of another process ask, as scripts do. */
  const readersHere = `readers:${randomUUID()}`;

  /** A difference is the plan's data, so each reader's token and membership are read first, as for a request. */
  async function deliver(projectId: string, cursor: string | undefined, liveDifference: LiveDifference): Promise<void> {
    const readers = [...(io.sockets.adapter.rooms.get(projectRoom(projectId)) ?? [])]
      .flatMap((id) => io.sockets.sockets.get(id) ?? [])
      .filter((socket) => socket.rooms.has(readersHere));
    const entitled = (await entitledListeners(db, projectId, readers, clock.now()).catch(report)) ?? [];
    const ids = new Set(idsOf(entitled));
    if (ids.size > 0) io.local.to([...ids]).emit('changed', { projectId, cursor, liveDifference });
    for (const socket of readers) if (!ids.has(socket.id)) socket.emit('changed', { projectId, cursor });
  }

  async function admit(socket: LiveSocket): Promise<Error | undefined> {
    const { token } = socket.handshake.auth;
    const caller = typeof token === 'string' && (await findCaller(db, token, clock.now()));
    if (!caller) return new Error('unauthorized');
    socket.data = { ...caller, tokenHash: digest(token) };
    return undefined;
  }

  async function watch(socket: LiveSocket, projectId: unknown): Promise<boolean> {
    const { userId } = socket.data;
    if (typeof projectId !== 'string' || !(await findAccess(db, projectId, userId, clock.now()))) return false;
    await socket.join([projectRoom(projectId), memberRoom(projectId, userId)]);
    return true;
  }

  io.use((socket, next) => admit(socket).then(next, () => next(new Error('unavailable'))));
  io.on('connection', (socket) => {
    socket.join(sessionRoom(socket.data.sessionId));
    if (socket.handshake.auth.form === PACKED_FORM) socket.join(readersHere);
    socket.on('watch', async (projectId, acknowledge) => {
      const watching = await watch(socket, projectId).catch(report);
      if (typeof acknowledge === 'function') acknowledge(watching === true);
    });
    socket.on('unwatch', (projectId) => typeof projectId === 'string' && stopWatching(socket, projectId));
  });

  const recheck = (): Promise<void> => recheckListeners(db, [...io.sockets.sockets.values()], clock.now());
  const timer = setInterval(() => recheck().catch(report), RECHECK_INTERVAL).unref();

  // Open sockets would keep the HTTP server from closing. Requests still in flight may announce until it has.
  app.addHook('preClose', async () => {
    clearInterval(timer);
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await leaveCluster?.();
  });

  return {
    announce(projectId, cursor, liveDifference) {
      io.to(projectRoom(projectId))
        .except(liveDifference ? readersHere : [])
        .emit('changed', { projectId, cursor });
      if (liveDifference) deliver(projectId, cursor, liveDifference).catch(report);
    },
    dismiss(projectId, userId) {
      const removed = memberRoom(projectId, userId);
      io.in(removed).socketsLeave(projectRoom(projectId));
      io.to([projectRoom(projectId), removed]).emit('changed', { projectId });
    },
    endSessions(sessionIds) {
      // No rooms at all would mean everybody.
      if (sessionIds.length > 0) io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
    },
    recheck,
  };
}
