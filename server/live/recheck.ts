import type { Instant } from '@/models/types';
import type { Db } from '../db/tables';
import { stopWatching, watchedProjects, type LiveSocket } from './rooms';

const SOCKETS_PER_QUERY = 500;

/**
 * Drops the listeners whose right to listen ended with no request to this process saying so: the token expired, the
 * operator reset a password, or another server's message was lost.
 */
export async function recheckListeners(db: Db, sockets: LiveSocket[], now: Instant): Promise<void> {
  for (let start = 0; start < sockets.length; start += SOCKETS_PER_QUERY) {
    // Read before the query, so that a project joined meanwhile is not judged by an older answer.
    const listeners = sockets
      .slice(start, start + SOCKETS_PER_QUERY)
      .map((socket) => ({ socket, watched: watchedProjects(socket) }));
    const rows = await db
      .selectFrom('access_tokens')
      .leftJoin('memberships', (join) =>
        join.onRef('memberships.user_id', '=', 'access_tokens.user_id').on('deleted', '=', 0),
      )
      .select(['hash', 'project_id'])
      .where(
        'hash',
        'in',
        listeners.map(({ socket }) => socket.data.tokenHash),
      )
      .where('expires_at', '>', now)
      .execute();
    const allowed = new Set(rows.flatMap(({ hash, project_id }) => [hash, `${hash} ${project_id}`]));

    for (const { socket, watched } of listeners) {
      const { tokenHash } = socket.data;
      if (!allowed.has(tokenHash)) {
        // Closing the transport, unlike a disconnect, makes the client reconnect and learn that its token is refused.
        socket.conn.close();
        continue;
      }
      for (const projectId of watched.filter((id) => !allowed.has(`${tokenHash} ${id}`))) {
        stopWatching(socket, projectId);
        socket.emit('changed', { projectId });
      }
    }
  }
}
