import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { StorageUnreadable } from '@/components/sync/StorageUnreadable';
import { useOutageToast } from '@/components/sync/useOutageToast';
import { Loading } from '@/components/ui';
import { AccountContext } from '@/hooks/useAccount';
import { startDevice, useDevice } from '@/hooks/useDevice';
import { createAccount, openAccount } from '@/services/platform/account';
import { clock } from '@/services/platform/clock';
import type { Device } from '@/services/platform/device';

import { StillSignedIn } from './StillSignedIn';

interface Props {
  signIn: (device: Device) => ReactElement;
  children: ReactNode;
}

const SPINNER_AFTER_MS = 400;

/** Storage mostly answers in less time than a spinner takes to draw. */
function Opening(): ReactNode {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => clock.after(SPINNER_AFTER_MS, () => setSlow(true)), []);
  return isSlow && <Loading />;
}

/** Shows its children to a signed-in user, and otherwise `signIn`. The address that was asked for waits meanwhile. */
export function SessionBoundary(props: Props): ReactElement {
  const device = useDevice((state) => state.device);
  if (device === 'opening') return <Opening />;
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
  const signInFailed = useDevice((state) => Boolean(state.signInError));
  useEffect(() => openAccount(account), [account]);
  useOutageToast(account.workspace);

  if (status === 'opening') return <Opening />;
  if (status === 'unreadable') return <StorageUnreadable onRetry={() => account.workspace.start()} />;
  return <AccountContext value={account}>{signInFailed ? <StillSignedIn /> : props.children}</AccountContext>;
}
