import { createStore, type StoreApi } from 'zustand/vanilla';
import { fetchAccount } from '../api/calls';
import type { Api } from '../api/types';
import { createServerEntitlements } from '../entitlements/serverEntitlements';
import type { Entitlement, Entitlements } from '../entitlements/types';
import type { Session } from '../session/types';
import type { Workspace } from '../sync/contracts';
import { createWorkspace } from '../sync/workspace';
import { clock } from './clock';
import { onChanceToSync } from './connection';
import type { Device } from './device';
import { noteFailure } from './failures';
import { newId } from './ids';
import { createLiveUpdates } from './liveUpdates';
import { storage } from './storage';
import { askToKeepStorage } from './storageSafety';
import { createTabs } from './tabs';

/** Everything that belongs to the signed-in user. */
export interface Account {
  userId: string;
  server: string;
  deviceId: string;
  api: Api;
  session: Session;
  workspace: Workspace;
  entitlements: Entitlements;
  /** The user's own subscription, as the server last gave it. `unknown`: it could not be asked. */
  subscription: StoreApi<Entitlement | 'asking' | 'unknown'>;
}

const tabs = createTabs('weekboard/plans');

export function createAccount({ id: deviceId, server, session }: Device, userId: string): Account {
  const access = session.accessFor(userId);
  const { api } = access;
  const watch = createLiveUpdates(server, access);
  return {
    userId,
    server,
    deviceId,
    api,
    session,
    workspace: createWorkspace({ server, userId, deviceId, api, storage, clock, tabs, watch, newId, noteFailure }),
    entitlements: createServerEntitlements(api),
    subscription: createStore<Entitlement | 'asking' | 'unknown'>(() => 'asking'),
  };
}

/** Fetches the subscription and the user's name, either of which may have changed elsewhere. Never rejects. */
export async function checkAccount({ api, session, entitlements, subscription }: Account): Promise<void> {
  try {
    subscription.setState(await entitlements.getStatus(), true);
    await session.updateUser(await fetchAccount(api));
  } catch {
    if (subscription.getState() === 'asking') subscription.setState('unknown', true);
  }
}

/** Reads what the device stores for the user. The returned function closes it. */
export function openAccount({ workspace }: Account): () => void {
  void askToKeepStorage();
  void workspace.start();
  return () => workspace.stop();
}

/** Keeps the user's projects in step with the server until the returned function is called. */
export function keepInStep(account: Account): () => void {
  const { workspace } = account;
  async function catchUp(): Promise<void> {
    const synced = workspace.syncAll();
    // Plans go first. Only somebody who has none waits for the subscription, which decides their first screen.
    if (workspace.state.getState().projects.length > 0) await synced;
    await checkAccount(account);
  }
  void catchUp();
  return onChanceToSync(account.server, catchUp);
}
