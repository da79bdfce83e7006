import { io } from 'socket.io-client';
import { PACKED_FORM, type Changed } from '@/models/packed/messages';
import type { Access } from '../session/types';
import type { LiveListener, WatchProject } from '../sync/types';

/** Keeps a server that refuses every token from being asked in a tight loop. */
const REJOIN_MS = 2_000;

/** One socket for all of a user's projects, open while any of them is watched. */
export function createLiveUpdates(server: string, access: Access): WatchProject {
  const watchers = new Set<{ projectId: string; listener: LiveListener }>();
  const listenersOf = (projectId: string): LiveListener[] =>
    [...watchers].filter((watcher) => watcher.projectId === projectId).map((watcher) => watcher.listener);
  let offered: string | undefined;
  let refused: string | undefined;
  let rejoin: ReturnType<typeof setTimeout> | undefined;

  const socket = io(server, {
    autoConnect: false,
    // Otherwise the next user of this device would be handed this user's connection.
    forceNew: true,
    transports: ['websocket'],
    auth: (offer) =>
      access.token(refused).then(
        (token) => offer({ token: (offered = token), form: PACKED_FORM }),
        () => offer({}),
      ),
  });

  function ask(projectId: string): void {
    socket.emit('watch', projectId, (ok: boolean) => listenersOf(projectId).forEach((each) => each.onListening(ok)));
  }

  /** socket.io reconnects by itself after a network fault, but not after the server has turned it away. */
  function rejoinIfTurnedAway(): void {
    clearTimeout(rejoin);
    if (!socket.active && watchers.size > 0) rejoin = setTimeout(() => socket.connect(), REJOIN_MS);
  }

  socket.on('connect', () => new Set([...watchers].map((watcher) => watcher.projectId)).forEach(ask));
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthorized') refused = offered;
    rejoinIfTurnedAway();
  });
  socket.on('disconnect', () => {
    watchers.forEach(({ listener }) => listener.onListening(false));
    rejoinIfTurnedAway();
  });
  socket.on('changed', ({ projectId, cursor, liveDifference: live }: Changed) =>
    listenersOf(projectId).forEach((listener) => listener.onChanged(cursor, live)),
  );

  return (projectId, listener) => {
    const watcher = { projectId, listener };
    watchers.add(watcher);
    if (socket.connected) ask(projectId);
    else if (!socket.active) socket.connect();

    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) {
        clearTimeout(rejoin);
        socket.disconnect();
      } else if (socket.connected && listenersOf(projectId).length === 0) socket.emit('unwatch', projectId);
    };
  };
}
