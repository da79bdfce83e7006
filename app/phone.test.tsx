// The code that only phones run.
import { offerDocument, shared } from '@/testing/phoneFiles';
import { keychain, launch, open, PATIENT, press, radio, shows, site } from '@/testing/phoneApp';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BackHandler, Modal, Platform } from 'react-native';

import { seedProject, type TestProject } from '@/e2e/support/project';
import { signUp, type TestUser } from '@/e2e/support/user';
import { useDevice } from '@/hooks/useDevice';
import { askForLink } from '@/services/platform/links';

jest.mock('expo-web-browser');
jest.mock('expo-linking', () => ({ createURL: (path, { scheme }) => `${scheme}://${path}` }));

let planner: TestUser;
let project: TestProject;

beforeEach(async () => {
  jest.clearAllMocks();
  planner ??= await signUp(site.server.url, 'Maria Reyes', { subscribed: true });
  project = await seedProject(planner);
});

/** What the browser does: sends the server's form, and gets the link that leads back to the app. */
async function signInAt(pageUrl: string): Promise<string> {
  const body = `email=${encodeURIComponent(planner.email)}&password=${planner.password}`;
  const headers = { 'content-type': 'application/x-www-form-urlencoded', origin: site.server.url };
  return (await fetch(pageUrl, { method: 'POST', body, headers, redirect: 'manual' })).headers.get('location')!;
}

/** As the system does when a link starts the app. */
function launchBy(link: string) {
  screen.unmount();
  askForLink(link.replace('weekboard:/', ''));
  launch();
}

const expectBadge = (label: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId('sync-indicator')).toHaveAccessibleName(label), PATIENT);

test('sign-in comes back by its link, and only the keychain holds the token that a restart uses', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({ type: 'success', url: await signInAt(url) }));
  await open(null, project.path());
  await press('Sign in');
  await expectBadge('Synced');

  expect([...keychain.keys()]).toEqual([expect.stringMatching(/^refresh\./)]);
  const [token] = keychain.values();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  launchBy(`weekboard:/${project.path()}`);
  await waitFor(() => expect([...keychain.values()]).not.toEqual([token]), PATIENT);
  await expectBadge('Synced');
});

test('sign-in finishes although the app was ended behind the browser, and its link works only once', async () => {
  let link: string;
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    link = await signInAt(url);
    return new Promise(() => {});
  });
  await open(null, project.path('offline'));
  await press('Sign in');
  await waitFor(() => expect(link).toMatch(/^weekboard:\/\/callback\?/), PATIENT);

  launchBy(link);
  await shows(/^Last synced/);

  launchBy(link);
  await shows('Riverside Clinic');
  expect(useDevice.getState().signInError).toBeNull();
});

test('work done with no signal outlives a restart, can be shared as a file, and goes when the network is back', async () => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await open(planner, project.path('commitments'));
  await expectBadge('Synced');
  radio.on = false;
  await press('Complete: Pour deck');
  await expectBadge(/1 pending/);

  launchBy(`weekboard:/${project.path('offline')}`);
  await expectBadge(/Offline.*1 pending/);
  await press(/^Save .*file/);
  await waitFor(() => expect(shared).toHaveLength(1), PATIENT);
  const { changes } = JSON.parse(String(shared[0].content));
  expect(changes).toMatchObject([{ set: { status: 'complete' } }]);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${site.server.url}/health` }),
  );
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  report({ isInternetReachable: false } as never);
  radio.on = true;
  report({ isInternetReachable: true } as never);
  await expectBadge('Synced');
  expect((await project.activity('Pour deck')).status).toBe('complete');
});

test('a colleague’s edit arrives, and the system’s picker sets a date', async () => {
  const [id] = await project.addActivities([{ title: 'Pour deck' }]);
  await open(planner, project.path(`activities/${id}`));
  await shows(/Created “Pour deck”/);
  await project.send([{ kind: 'activity', targetId: id, week: null, set: { crewSize: 9 } }]);
  await shows(/Crew size: 9/);

  for (const field of [/^Planned start/, /^Planned finish/]) {
    await press(field);
    // Late in the evening, when the phone's day and UTC's may differ.
    const picker = screen.UNSAFE_getByType('DateTimePicker' as never);
    fireEvent(picker, 'valueChange', {}, new Date(2031, 2, 14, 23, 30));
    if (Platform.OS === 'ios') await press('Done');
  }
  await press('Save');
  await waitFor(async () => expect((await project.activity('Pour deck')).plannedStart).toBe('2031-03-14'), PATIENT);
});

(Platform.OS === 'android' ? test : test.skip)(
  'Back closes the top sheet, then the activity, then the tab',
  async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    const [id] = await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
    await open(planner, project.path(`activities/${id}`));
    await press('Incomplete');
    await shows('Prerequisite work');

    // While a Modal is shown, Android gives Back to it and not to BackHandler.
    const backInSheet = () => screen.UNSAFE_getAllByType(Modal).at(-1)!.props.onRequestClose();
    backInSheet();
    await waitFor(() => expect(screen.queryAllByText('Prerequisite work').length).toBe(0), PATIENT);
    await shows(/Created “Pour deck”/);
    backInSheet();
    await waitFor(() => expect(screen.queryAllByText(/Created “Pour deck”/).length).toBe(0), PATIENT);

    await press(/Insights/, 'tab');
    act(() => void listening.mock.calls.findLast(([, handle]) => handle()));
    expect(screen.getByRole('tab', { name: 'Board' })).toBeSelected();
  },
);

test('an invite goes to the share sheet as a link that joins', async () => {
  await open(planner, project.path('setup'));
  await press('Invite a member');
  await press(/Viewer/, 'radio');
  await press('Create invite');
  await press(/^Share link/);
  await waitFor(() => expect(shared).toHaveLength(1), PATIENT);

  const [, code] = /\/app\/join#(\S+)$/.exec(String(shared[0].content))!;
  const guest = await signUp(site.server.url, 'Tom Ng');
  await guest.api('POST', '/invites/redeem', { code });
  expect((await guest.api('GET', '/projects')).projects).toMatchObject([{ id: project.id, role: 'viewer' }]);
});

test('a CSV from the document picker, as Excel saves it in Spain, comes in', async () => {
  const rows =
    'Actividad;Empresa;Ubicación\r\nHormigón de limpieza;Concrete;Level 1\r\nCanalización;Electrical;Level 2\r\n';
  offerDocument('plan.csv', Buffer.from(rows, 'latin1'));
  await open(planner, project.path());
  await press(/^Import/);
  await press('Choose a file');
  await press(/^(Import|Add|Save) 2/);
  const titles = async () => (await project.snapshot()).activities.map(({ title }) => title).sort();
  await waitFor(async () => expect(await titles()).toEqual(['Canalización', 'Hormigón de limpieza']), PATIENT);
});

test('sixty rows with long titles go as one gzipped batch', async () => {
  const titles = Array.from({ length: 60 }, (_, row) => `${row} ${'Hormigón de limpieza, '.repeat(4)}losa`);
  const rows = ['Activity;Company;Location', ...titles.map((title) => `${title};Concrete;Level 1`)];
  offerDocument('plan.csv', Buffer.from(rows.join('\n')));
  await open(planner, project.path());
  await press(/^Import/);
  await press('Choose a file');
  await press(/^(Import|Add|Save) 60/);
  await waitFor(() => expect(radio.gzipStatuses).not.toEqual([]), PATIENT);
  expect(radio.gzipStatuses).toEqual([200]);
  expect((await project.snapshot()).activities.map(({ title }) => title).sort()).toEqual(titles.sort());
});
