import { create } from 'zustand';

import { currentLanguage } from '@/config/i18n';
import { findInviteLink } from '@/services/api/addresses';
import { send } from '@/services/api/transport';
import { type Device, keepServer, openDevice } from '@/services/platform/device';
import { askedLink } from '@/services/platform/links';
import { takeReturnedCredentials, visitSignInPage } from '@/services/platform/signInPage';

interface DeviceState {
  device: Device | 'opening' | 'unreadable';
  /** Why the last attempt to sign in failed. */
  signInError: unknown;
}

export const useDevice = create<DeviceState>(() => ({ device: 'opening', signInError: null }));

const failSignIn = (signInError: unknown): void => useDevice.setState({ signInError });

async function finishReturningSignIn({ session }: Device): Promise<void> {
  const credentials = await takeReturnedCredentials();
  if (credentials) await session.signIn(credentials);
}

/** Also the retry after `unreadable`. */
export async function startDevice(): Promise<void> {
  try {
    const device = await openDevice();
    await finishReturningSignIn(device).catch(failSignIn);
    useDevice.setState({ device });
  } catch {
    useDevice.setState({ device: 'unreadable' });
  }
}

export async function changeServer(server: string): Promise<Device> {
  const current = useDevice.getState().device as Device;
  if (server === current.server) return current;
  await keepServer(server);
  const device = await openDevice();
  current.session.stop();
  useDevice.setState({ device });
  return device;
}

export async function askedInviteCode(): Promise<string | undefined> {
  return findInviteLink((await askedLink()) ?? '')?.code;
}

/** Never rejects: a failure shows in `signInError`. */
export async function signIn(server: string): Promise<void> {
  failSignIn(null);
  try {
    const { transport, session } = await changeServer(server);
    // Without this, a wrong address or no signal would end on the browser's own error page, with no way to retry.
    await send(transport, { method: 'GET', path: '/health' });
    const credentials = await visitSignInPage({ server, language: currentLanguage(), invite: await askedInviteCode() });
    if (credentials) await session.signIn(credentials);
  } catch (error) {
    failSignIn(error);
  }
}
