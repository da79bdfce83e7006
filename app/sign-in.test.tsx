import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { SessionBoundary } from '@/components/account/SessionBoundary';
import { Text } from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { startDevice, useDevice } from '@/hooks/useDevice';
import { askedLink } from '@/services/platform/links';
import { renderOnPhone } from '@/testing/render';

import { SignInScreen } from './sign-in';

const mockSent: { server: string; path: string; body: any }[] = [];

jest.mock('expo-web-browser');
jest.mock('expo-secure-store');
jest.mock('expo-linking', () => ({ createURL: (path, { scheme }) => `${scheme}://${path}` }));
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
jest.mock('@/services/api/axiosTransport', () => ({
  createAxiosTransport: (server) => async (request) => {
    mockSent.push({ server, ...request });
    const user = { id: 'u1', displayName: 'Ana Núñez', email: 'ana@example.test' };
    const answer = {
      '/health': {},
      '/auth/sign-in': { accessToken: 'access', refreshToken: 'refresh-secret', user },
      '/projects': { projects: [] },
    }[request.path];
    if (!answer || !server.includes('plan.example.test')) throw new Error('No answer');
    return { status: 200, text: JSON.stringify(answer) };
  },
}));

const Greeting = () => <Text>{useUser().displayName}</Text>;

async function signInAt(address: string) {
  void startDevice();
  await renderOnPhone(
    <SessionBoundary signIn={(device) => <SignInScreen device={device} />}>
      <Greeting />
    </SessionBoundary>,
  );
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

const pageAnswers = (query: (asked: URLSearchParams) => string) =>
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `weekboard://callback?${query(new URL(url).searchParams)}`,
  }));

beforeEach(async () => {
  jest.clearAllMocks();
  mockSent.length = 0;
  useDevice.setState(useDevice.getInitialState());
  await AsyncStorage.clear();
});

it('names an address that is none', async () => {
  await signInAt('my server');
  expect(await screen.findByText(/Enter an address such as/)).toBeTruthy();
  expect(mockSent).toEqual([]);
});

it('offers a retry, and opens no browser, when the server does not answer', async () => {
  await signInAt('elsewhere.test');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

it('refuses an answer that belongs to another request', async () => {
  pageAnswers(() => 'code=the-code&state=another');
  await signInAt('plan.example.test');
  await waitFor(() => expect(screen.getAllByText(/Sign-in did not finish/)).not.toHaveLength(0));
  expect(mockSent.map(({ path }) => path)).toEqual(['/health']);
});

it('takes the server from a pasted invite link, signs in with PKCE, and keeps the token in the keychain', async () => {
  pageAnswers((asked) => `code=the-code&state=${asked.get('state')}`);
  await signInAt('Join us: https://plan.example.test/app/join/ABCD2345');
  expect(await screen.findByText('Ana Núñez')).toBeTruthy();

  const page = new URL(jest.mocked(openAuthSessionAsync).mock.calls[0][0]);
  const { body } = mockSent.find(({ path }) => path === '/auth/sign-in')!;
  expect(page.origin + page.pathname).toBe('https://plan.example.test/auth/authorize');
  expect(Object.fromEntries(page.searchParams)).toMatchObject({
    redirect_uri: 'weekboard://callback',
    code_challenge: createHash('sha256').update(body.codeVerifier).digest('base64url'),
  });
  expect([page.search.includes('ABCD2345'), page.hash]).toEqual([false, '#invite=ABCD2345']);
  expect(await askedLink()).toBe('weekboard://app/join#ABCD2345');

  const [key, token] = jest.mocked(SecureStore.setItemAsync).mock.lastCall!;
  expect([key, token]).toEqual([expect.stringMatching(/^[\w.-]+$/), 'refresh-secret']);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('refresh-secret');
});
