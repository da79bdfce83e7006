import { createStore } from 'zustand/vanilla';
import type { User } from '@/models/types';
import { hasCode, parseAnswer, send, unreachable } from '../api/transport';
import { ApiError } from '../api/types';
import { Unreadable } from '../storage/format';
import { createAccess, signedOut } from './access';
import { createSessionMemory, isUser } from './memory';
import type { Session, SessionEnvironment, SessionState } from './types';

interface Grant {
  accessToken: string;
  refreshToken?: string;
  user: User;
}

const SIGN_OUT_RETRY_MS = 15_000;
const ignore = (): void => {};

export function createSession({ server, transport, tokens, storage, tabs, clock }: SessionEnvironment): Session {
  const state = createStore<SessionState>(() => ({ user: null, expired: false }));
  const memory = createSessionMemory(storage, server);
  const topic = `session/${server}`;
  /** Tabs share one refresh token, and each use replaces it, so they take turns. */
  const inTurn = <Result>(task: () => Promise<Result>): Promise<Result> => tabs.exclusive(topic, task);
  const isCurrent = (userId: string): boolean => state.getState().user?.id === userId;

  let accessToken: string | null = null;
  let stopListening: (() => void) | null = null;
  let cancelRetry = ignore;
  let stopped = false;

  function become(user: User | null, expired: boolean = false): void {
    if (!user || !isCurrent(user.id)) accessToken = null;
    state.setState({ user, expired });
  }

  async function obtainGrant(path: string, body: object): Promise<Grant> {
    const grant = parseAnswer<Grant>(await send(transport, { method: 'POST', path, body }));
    if (typeof grant.accessToken !== 'string' || !isUser(grant.user)) throw unreachable();
    return grant;
  }

  async function revokeToken(): Promise<void> {
    const body = await tokens.present();
    if (body) {
      await send(transport, { method: 'POST', path: '/auth/sign-out', body }).catch((error: unknown) => {
        if (!hasCode(error, 'unauthorized')) throw error;
      });
    }
    await tokens.forget();
    await memory.forgetUser();
    await memory.settleSignOut();
  }

  async function revokeIfOwed(): Promise<void> {
    if ((await memory.read()).owesSignOut) await revokeToken();
  }

  function keepTrying(task: () => Promise<void>): void {
    cancelRetry();
    inTurn(task).catch(() => {
      if (!stopped) cancelRetry = clock.after(SIGN_OUT_RETRY_MS, () => keepTrying(revokeIfOwed));
    });
  }

  async function expire(userId: string): Promise<never> {
    if (isCurrent(userId)) become(null, true);
    await memory.forgetUser();
    tabs.announce(topic);
    throw signedOut();
  }

  async function refresh(userId: string): Promise<string> {
    // Another tab may have signed out, or signed somebody else in, while this one waited.
    const { user } = await memory.read();
    if (user?.id !== userId) {
      if (isCurrent(userId)) become(user);
      throw signedOut();
    }
    const body = await tokens.present();
    if (!body) return expire(userId);
    // Only the server's own refusal ends a session. A timeout, a portal or a 5xx leaves it as it is.
    const grant = await obtainGrant('/auth/refresh', body).catch((error: unknown) =>
      hasCode(error, 'unauthorized') ? expire(userId) : Promise.reject(error),
    );
    if (grant.user.id !== userId) return expire(userId);
    // The old token works until its successor is used, so nothing is lost if the new one cannot be kept.
    await tokens.keep(grant.refreshToken).catch(ignore);
    if (!isCurrent(userId)) throw signedOut();
    accessToken = grant.accessToken;
    return accessToken;
  }

  async function followMemory(): Promise<void> {
    const { user, owesSignOut } = await memory.read();
    become(user);
    if (owesSignOut) keepTrying(revokeIfOwed);
  }

  return {
    state,

    async start() {
      await followMemory();
      stopListening ??= tabs.onAnnounce((announced) => announced === topic && followMemory().catch(ignore));
    },

    stop() {
      stopListening?.();
      stopped = true;
      cancelRetry();
    },

    signIn: (credentials) =>
      inTurn(async () => {
        // Afterwards the token to revoke would be gone, replaced by the new one.
        await revokeIfOwed();
        const grant = await obtainGrant('/auth/sign-in', credentials);
        await tokens.keep(grant.refreshToken);
        await memory.keepUser(grant.user);
        become(grant.user);
        accessToken = grant.accessToken;
        tabs.announce(topic);
      }),

    async signOut() {
      // Full storage may refuse the note. It still removes the user, and without a user no token is ever refreshed.
      const noted = await memory.oweSignOut().then(() => true, ignore);
      await memory.forgetUser();
      become(null);
      tabs.announce(topic);
      keepTrying(noted ? revokeIfOwed : revokeToken);
    },

    updateUser: (user) =>
      inTurn(async () => {
        if ((await memory.read()).user?.id !== user.id) return;
        await memory.keepUser(user);
        if (isCurrent(user.id)) become(user);
        tabs.announce(topic);
      }),

    accessFor: (userId) =>
      createAccess(transport, {
        isSignedIn: () => isCurrent(userId),
        current: () => accessToken,
        refresh: () =>
          // A locked keychain or a failed read is a reason to wait, but is no lack of signal.
          inTurn(() => refresh(userId)).catch((error: unknown) =>
            Promise.reject(
              error instanceof ApiError ? error : new Unreadable('The token could not be read', { cause: error }),
            ),
          ),
      }),
  };
}
