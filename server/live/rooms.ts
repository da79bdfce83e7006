import type { Server, Socket } from 'socket.io';
import type { Changed } from '@/models/packed/messages';
import type { Caller } from '../auth/sessions';

interface ClientEvents {
  /** Whatever a client sends is unchecked. */
  watch(projectId: unknown, acknowledge: unknown): void;
  unwatch(projectId: unknown): void;
}

interface ServerEvents {
  changed(event: Changed): void;
}

interface Listener extends Caller {
  tokenHash: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, object, Listener>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, object, Listener>;

const PROJECT_PREFIX = 'project:';

export const projectRoom = (projectId: string): string => PROJECT_PREFIX + projectId;
export const memberRoom = (projectId: string, userId: string): string => `member:${projectId}:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function watchedProjects(socket: LiveSocket): string[] {
  return [...socket.rooms]
    .filter((room) => room.startsWith(PROJECT_PREFIX))
    .map((room) => room.slice(PROJECT_PREFIX.length));
}

export function stopWatching(socket: LiveSocket, projectId: string): void {
  socket.leave(projectRoom(projectId));
  socket.leave(memberRoom(projectId, socket.data.userId));
}
