import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/models/types';
import { isStoppedAtGate } from '@/services/entitlements/gate';
import type { Entitlement } from '@/services/entitlements/types';
import type { Account } from '@/services/platform/account';
import type { WorkspaceState } from '@/services/sync/types';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in user's `api`, `workspace`, `server` and the rest. Never causes a redraw. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This screen must be inside an AccountContext');
  return account;
}

/** Screens are unmounted on sign-out, before they could read that there is no user. */
export const useUser = (): User => useStore(useAccount().session.state, (state) => state.user as User);

export const useWorkspaceState = <Value>(select: (state: WorkspaceState) => Value): Value =>
  useStore(useAccount().workspace.state, select);

/** The user's own subscription. Null until the server has said. */
export const useEntitlement = (): Entitlement | null =>
  useStore(useAccount().subscription, (known) => (typeof known === 'string' ? null : known));

export function useIsStoppedAtGate(): boolean {
  const entitlement = useEntitlement();
  return useWorkspaceState((state) => isStoppedAtGate(entitlement, state));
}
