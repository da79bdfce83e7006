// The whole app as a phone runs it, against the real server. Only native modules and the network's wire are replaced.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';

import { hideToast } from '@/components/ui';
import { seedBusyWeek } from '@/e2e/support/busyWeek';
import { Server } from '@/e2e/support/server';
import { signUp, type TestUser } from '@/e2e/support/user';
import { useDevice } from '@/hooks/useDevice';
import { keepServer, openDevice } from '@/services/platform/device';
import { askForLink } from '@/services/platform/links';

import { Weekboard } from './_layout';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('@/services/platform/liveUpdates', () => ({ createLiveUpdates: () => () => () => {} }));
jest.mock('@/services/api/axiosTransport', () => ({
  createAxiosTransport:
    (server) =>
    async ({ method, path, query = {}, body }, token) => {
      const search = new URLSearchParams(JSON.parse(JSON.stringify(query)));
      const response = await fetch(`${server}${path}?${search}`, {
        method,
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(body),
      });
      return { status: response.status, text: await response.text() };
    },
}));

let server: Server;
let planner: TestUser;
let seeded: Awaited<ReturnType<typeof seedBusyWeek>>;

beforeAll(async () => {
  // Expo's own fetch needs a phone; Node's lies outside Jest's sandbox.
  globalThis.fetch = runInThisContext('fetch');
  server = await Server.launch();
  planner = await signUp(server.url, 'Maria Reyes', { subscribed: true });
  seeded = await seedBusyWeek(planner);
});
// The server answers in its own time, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => act(hideToast));
afterAll(() => server.dispose());

async function open(user: TestUser | null, path: string) {
  await AsyncStorage.clear();
  await keepServer(server.url);
  if (user) {
    const { session } = await openDevice();
    await session.signIn({ email: user.email, password: user.password });
    session.stop();
  }
  useDevice.setState(useDevice.getInitialState());
  askForLink(path);
  render(<Weekboard />);
}

const PATIENT = { timeout: 30_000 };
const shows = async (text: string | RegExp) =>
  expect(await screen.findAllByText(text, {}, PATIENT)).not.toHaveLength(0);
async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENT)).at(-1));
}

/** Nothing is measured under Jest, and the board and the charts draw only what fits their size. */
function layOut() {
  const layout = { x: 0, y: 0, width: 750, height: 1000 };
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  }
}

test('Sign-in', async () => {
  await open(null, '/app/projects');
  await shows('Sign in');
});

test('Subscription gate', async () => {
  await open(await signUp(server.url, 'Tom Ng'), '/app/projects');
  await shows('Choose monthly');
});

test('Projects, and a new project', async () => {
  await open(planner, '/app/projects');
  await shows('Riverside Clinic');
  await press('New project');
  await shows('Create project');
});

test('An invite link', async () => {
  await open(planner, '/app/join/ABCD2345');
  await shows('You have been invited to a project');
});

test('Settings', async () => {
  await open(planner, '/app/settings');
  await shows(/^Active until/);
});

test('Swimlane board and filter sheet', async () => {
  await open(planner, seeded.project.path('board'));
  await shows('50%');
  layOut();
  await shows('Place deck rebar');
  await press('Filter');
  await shows('Clear all');
});

test('Activity detail and reason picker', async () => {
  await open(planner, seeded.project.path(`activities/${seeded.openId}`));
  await shows(/Created “Place deck rebar”/);
  await press('Incomplete');
  await shows('Prerequisite work');
});

test('Commitments', async () => {
  await open(planner, seeded.project.path('commitments'));
  await shows('Pour stair');
});

test('Insights', async () => {
  await open(planner, seeded.project.path('insights'));
  await shows('PPC by week');
  layOut();
  await shows(/Materials/);
});

test('Offline snapshots', async () => {
  await open(seeded.foreman, seeded.project.path('offline'));
  await shows(/^Last synced/);
  expect(screen.queryByRole('tab', { name: 'Setup' })).toBeNull();
});

test('Project setup, where an entry is typed and an invite is made', async () => {
  await open(planner, seeded.project.path('setup'));
  const entry = await screen.findByLabelText('New company', {}, PATIENT);
  fireEvent.changeText(entry, 'Roofing');
  fireEvent(entry, 'submitEditing');
  await shows('Roofing');
  await press('Invite a member');
  await press(/Viewer/, 'radio');
  await press('Create invite');
  await shows('Share link');
  expect((await seeded.project.snapshot()).companies.map(({ name }) => name)).toContain('Roofing');
});
