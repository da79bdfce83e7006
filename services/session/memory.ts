import type { User } from '@/models/types';
import type { KeyValueStore } from '../storage/types';

/** What the device remembers of a session, apart from its token. */
export interface SessionMemory {
  read(): Promise<{ user: User | null; owesSignOut: boolean }>;
  keepUser(user: User): Promise<void>;
  forgetUser(): Promise<void>;
  oweSignOut(): Promise<void>;
  settleSignOut(): Promise<void>;
}

export function isUser(value: unknown): value is User {
  const { id, displayName, email } = (value ?? {}) as Partial<User>;
  return [id, displayName, email].every((field) => typeof field === 'string');
}

function userIn(text: string | null): User | null {
  try {
    const user: unknown = JSON.parse(text ?? 'null');
    return isUser(user) ? user : null;
  } catch {
    // Damaged: signing in again writes it afresh, and finds the same queue.
    return null;
  }
}

export function createSessionMemory(storage: KeyValueStore, server: string): SessionMemory {
  const userKey = `session/user/${server}`;
  const signOutKey = `session/owesSignOut/${server}`;
  return {
    async read() {
      const values = await storage.getMany([userKey, signOutKey]);
      const owesSignOut = Boolean(values[signOutKey]);
      // The debt is written first, so it also stands for a sign-out that was cut short.
      return { user: owesSignOut ? null : userIn(values[userKey]), owesSignOut };
    },
    keepUser: (user) => storage.setItem(userKey, JSON.stringify(user)),
    forgetUser: () => storage.removeMany([userKey]),
    oweSignOut: () => storage.setItem(signOutKey, '1'),
    settleSignOut: () => storage.removeMany([signOutKey]),
  };
}
