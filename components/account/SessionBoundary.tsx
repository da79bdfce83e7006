import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { StorageUnreadable } from '@/components/sync/StorageUnreadable';
import { useOutageToast } from '@/components/sync/useOutageToast';
import { Loading } from '@/components/ui';
import { AccountContext } from '@/hooks/useAccount';
import { startDevice, useDevice } from '@/hooks/useDevice';
import { createAccount, runAccount } from '@/services/platform/account';
import type { Device } from '@/services/platform/device';

interface Props {
  signIn: (device: Device) => ReactElement;
  children: ReactNode;
}

/** Shows its children to a signed-in user, and otherwise `signIn`. The address that was asked for waits meanwhile. */
export function SessionBoundary(props: Props): ReactElement {
  const device = useDevice((state) => state.device);
  if (device === 'opening') return <Loading />;
  if (device === 'unreadable') return <StorageUnreadable onRetry={startDevice} />;
  return <UserSwitch device={device} {...props} />;
}

function UserSwitch({ device, signIn, children }: Props & { device: Device }): ReactElement {
  const userId = useStore(device.session.state, (state) => state.user?.id);
  if (!userId) return signIn(device);
  // The key makes sure that nothing of one user's is left on screen for the next.
  return (
    <AccountProvider key={`${device.server} ${userId}`} device={device} userId={userId}>
      {children}
    </AccountProvider>
  );
}

function AccountProvider(props: { device: Device; userId: string; children: ReactNode }): ReactNode {
  const [account] = useState(() => createAccount(props.device, props.userId));
  const status = useStore(account.workspace.state, (state) => state.status);
  useEffect(() => runAccount(account), [account]);
  useOutageToast(account.workspace);

  if (status === 'opening') return <Loading />;
  if (status === 'unreadable') return <StorageUnreadable onRetry={() => account.workspace.start()} />;
  return <AccountContext value={account}>{props.children}</AccountContext>;
}
