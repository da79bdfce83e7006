import { create } from 'zustand';

import { currentLanguage } from '@/config/i18n';
import { findInviteLink, joinPath } from '@/services/api/addresses';
import { send } from '@/services/api/transport';
import { createAccount } from '@/services/platform/account';
import type { PageAnswer } from '@/services/platform/authRequest';
import { type Device, keepServer, openDevice } from '@/services/platform/device';
import { askedLink, askForLink } from '@/services/platform/links';
import { takeReturnedCredentials, visitSignInPage } from '@/services/platform/signInPage';

interface DeviceState {
  device: Device | 'opening' | 'unreadable';
  /** Why the last attempt to sign in failed. */
  signInError: unknown;
}

export const useDevice = create<DeviceState>(() => ({ device: 'opening', signInError: null }));

const failSignIn = (signInError: unknown): void => useDevice.setState({ signInError });

export const dismissSignInError = (): void => failSignIn(null);

/** Somebody may be signed in already, since the browser's Back leads to the sign-in page again. */
async function enter(device: Device, answer: PageAnswer | null): Promise<void> {
  if (!answer) return;
  const { session } = device;
  const { invite, ...credentials } = answer;
  const earlier = session.state.getState().user;
  if (invite) askForLink(joinPath(invite));
  if (earlier) await session.signOut();
  try {
    await session.signIn(credentials);
  } finally {
    if (earlier && earlier.id !== session.state.getState().user?.id)
      await createAccount(device, earlier.id).workspace.forgetSnapshots();
  }
}

/** Also the retry after `unreadable`. */
export async function startDevice(): Promise<void> {
  try {
    const device = await openDevice();
    await takeReturnedCredentials()
      .then((answer) => enter(device, answer))
      .catch(failSignIn);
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
  dismissSignInError();
  try {
    const device = await changeServer(server);
    // Without this, a wrong address or no signal would end on the browser's own error page, with no way to retry.
    await send(device.transport, { method: 'GET', path: '/health' });
    await enter(
      device,
      await visitSignInPage({ server, language: currentLanguage(), invite: await askedInviteCode() }),
    );
  } catch (error) {
    failSignIn(error);
  }
}
