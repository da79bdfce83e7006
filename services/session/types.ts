import type { StoreApi } from 'zustand/vanilla';
import type { User } from '@/models/types';
import type { Transport } from '../api/transport';
import type { Api } from '../api/types';
import type { KeyValueStore } from '../storage/types';
import type { Clock, Tabs } from '../sync/types';

/** Where one server's refresh token is kept. */
export interface TokenStore {
  /** The body that presents the token: empty where a cookie carries it, and null when there is none. */
  present(): Promise<{ refreshToken?: string } | null>;
  keep(refreshToken: string | undefined): Promise<void>;
  forget(): Promise<void>;
}

export interface SessionEnvironment {
  server: string;
  transport: Transport;
  tokens: TokenStore;
  storage: KeyValueStore;
  tabs: Tabs;
  clock: Clock;
}

/** What the sign-in page hands back, or, for scripts, a password. */
export type Credentials =
  { code: string; codeVerifier: string; redirectUri: string } | { email: string; password: string };

export interface SessionState {
  user: User | null;
  /** The server ended the last session; the user did not ask for it. */
  expired: boolean;
}

/** One user's way to the server. It stops working as soon as that user is no longer the one signed in. */
export interface Access {
  api: Api;
  /** An access token other than `refused`. Rejects with an `ApiError`. */
  token(refused?: string): Promise<string>;
}

/** Who is signed in to one server on this device. */
export interface Session {
  readonly state: StoreApi<SessionState>;
  /** Reads who was signed in, without the network. Rejects when storage will not answer. */
  start(): Promise<void>;
  stop(): void;
  signIn(credentials: Credentials): Promise<void>;
  /** Takes effect on the device at once. The server is told when it can be reached. */
  signOut(): Promise<void>;
  /** Stores the signed-in user's new details. */
  updateUser(user: User): Promise<void>;
  accessFor(userId: string): Access;
}
