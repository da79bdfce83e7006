import { slicesOf } from '@/models/lists';
import type { Instant } from '@/models/types';
import { IDS_PER_QUERY, selectInSlices } from '../db/slices';
import type { Db } from '../db/tables';
import { stopWatching, watchedProjects, type LiveSocket } from './rooms';

/** Those whose token still holds, and who are still members. */
export async function entitledListeners(
  db: Db,
  projectId: string,
  sockets: LiveSocket[],
  now: Instant,
): Promise<LiveSocket[]> {
  const hashes = sockets.map(({ data }) => data.tokenHash);
  const rows = await selectInSlices(hashes, (slice) =>
    db
      .selectFrom('access_tokens')
      .innerJoin('memberships', 'memberships.user_id', 'access_tokens.user_id')
      .select('hash')
      .where('project_id', '=', projectId)
      .where('deleted', '=', 0)
      .where('expires_at', '>', now)
      .where('hash', 'in', slice)
      .execute(),
  );
  const entitled = new Set(rows.map(({ hash }) => hash));
  return sockets.filter(({ data }) => entitled.has(data.tokenHash));
}

/**
 * Drops the listeners whose right to listen ended with no request to this process saying so: the token expired, the
 * operator reset a password, or another server's message was lost.
 */
export async function recheckListeners(db: Db, sockets: LiveSocket[], now: Instant): Promise<void> {
  for (const slice of slicesOf(sockets, IDS_PER_QUERY)) {
    // Read before the query, so that a project joined meanwhile is not judged by an older answer.
    const listeners = slice.map((socket) => ({ socket, watched: watchedProjects(socket) }));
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
