import type { KeyValueStore } from './types';

const serverPrefix = (server: string): string => `plan/${encodeURIComponent(server)}/`;

/** Everything of one user on one server lies under this prefix, so nobody else on the device sees or sends it. */
export const userPrefix = (server: string, userId: string): string =>
  `${serverPrefix(server)}${encodeURIComponent(userId)}/`;

export const clockKey = (server: string): string => `${serverPrefix(server)}clock`;

/** The folders of one project. */
export interface ProjectKeys {
  root: string;
  /** One key for each change that the server has not yet accepted. */
  queue: string;
  /** A mark for each edit of several changes that is still being written. */
  unfinished: string;
  /** Why the server refused a change, by its id. */
  refusals: string;
  /** Accepted changes, in case the server is restored from a backup. */
  accepted: string;
  /** The user's actions that can still be undone. */
  recent: string;
  snapshot: string;
  preferences: string;
  /** Holds one key, `removed` or `forgotten`, while the server does not have this user in the project. */
  absence: string;
}

export function projectKeys(server: string, userId: string, projectId: string): ProjectKeys {
  const root = `${userPrefix(server, userId)}${encodeURIComponent(projectId)}/`;
  const folder = (name: string): string => `${root}${name}/`;
  return {
    root,
    queue: folder('queue'),
    unfinished: folder('unfinished'),
    refusals: folder('refusal'),
    accepted: folder('kept'),
    recent: folder('recent'),
    snapshot: folder('snapshot'),
    preferences: folder('preference'),
    absence: folder('absence'),
  };
}

export interface KeyParts {
  /** The project's `root`. */
  root: string;
  projectId: string;
  folder: string;
  rest: string;
}

export function splitKey(key: string): KeyParts | null {
  const match = /^(plan\/[^/]+\/[^/]+\/([^/]+)\/)([^/]+)\/(.+)$/.exec(key);
  return match && { root: match[1], projectId: decodeURIComponent(match[2]), folder: match[3], rest: match[4] };
}

/** The server does not know this project, so the snapshot may be the last copy of its plan. */
export const isLastCopy = (root: string, keys: readonly string[]): boolean => keys.includes(`${root}absence/forgotten`);

export const keysUnder = (keys: readonly string[], prefix: string): string[] =>
  keys.filter((key) => key.startsWith(prefix)).sort();

/** Numbers in keys sort as text. */
export const padded = (number: number): string => String(number).padStart(15, '0');

/** Changes of any user that wait on this device for that server. */
export async function countUnsent(storage: KeyValueStore, server: string): Promise<number> {
  const keys = keysUnder(await storage.getAllKeys(), serverPrefix(server));
  return keys.filter((key) => splitKey(key)?.folder === 'queue').length;
}
