// The whole app as a phone runs it, against the real server. Only what a phone does in native code is replaced.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Weekboard } from '@/app/_layout';
import { hideToast } from '@/components/ui';
import { Server } from '@/e2e/support/server';
import type { TestUser } from '@/e2e/support/user';
import { useDevice } from '@/hooks/useDevice';
import { keepServer, openDevice } from '@/services/platform/device';
import { askForLink } from '@/services/platform/links';

import { connectToNode, radio } from './phoneNetwork';

export { radio };

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

export const keychain: Map<string, string> = require('expo-secure-store').keychain;

export const site = {} as { server: Server };

connectToNode();
beforeAll(async () => void (site.server = await Server.launch()));
beforeEach(() => {
  // The server answers in its own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Object.assign(radio, { on: true, gzipStatuses: [] });
});
afterEach(() => act(hideToast));
afterAll(() => site.server.dispose());

/** Starts the app with whatever the phone has stored. */
export function launch() {
  useDevice.setState(useDevice.getInitialState());
  render(<Weekboard />);
}

/** A new phone, signed in if there is a user, opens a link. */
export async function open(user: TestUser | null, path: string) {
  await AsyncStorage.clear();
  keychain.clear();
  await keepServer(site.server.url);
  if (user) {
    const { session } = await openDevice();
    await session.signIn({ email: user.email, password: user.password });
    session.stop();
  }
  askForLink(path);
  launch();
}

export const PATIENT = { timeout: 30_000 };

export const shows = async (text: string | RegExp) =>
  expect(await screen.findAllByText(text, {}, PATIENT)).not.toHaveLength(0);

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENT)).at(-1));
}

/** Nothing is measured under Jest, and the board and the charts draw only what fits their size. */
export function layOut() {
  const layout = { x: 0, y: 0, width: 750, height: 1000 };
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  }
}
