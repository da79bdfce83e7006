// Every screen, as a phone draws it.
import { layOut, open, PATIENT, press, shows, site } from '@/testing/phoneApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { seedBusyWeek } from '@/e2e/support/busyWeek';
import { signUp, type TestUser } from '@/e2e/support/user';

let planner: TestUser;
let seeded: Awaited<ReturnType<typeof seedBusyWeek>>;

beforeAll(async () => {
  planner = await signUp(site.server.url, 'Maria Reyes', { subscribed: true });
  seeded = await seedBusyWeek(planner);
});

test('Sign-in', async () => {
  await open(null, '/app/projects');
  await shows('Sign in');
});

test('Subscription gate', async () => {
  await open(await signUp(site.server.url, 'Tom Ng'), '/app/projects');
  await shows('Choose monthly');
});

test('Projects, and a new project', async () => {
  await open(planner, '/app/projects');
  await shows('Riverside Clinic');
  await press('New project');
  await shows('Create project');
});

test('An invite link', async () => {
  await open(await signUp(site.server.url, 'Tom Ng'), `/app/join#${await seeded.project.invite('viewer')}`);
  await shows(/Riverside Clinic/);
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

test('A constraint is raised from an activity, and listed in Commitments', async () => {
  await open(planner, seeded.project.path(`activities/${seeded.openId}`));
  await press('Waits for');
  // Android gives the inner sheet a window of its own, but in Jest's tree it lies within the hidden one.
  const nested = { includeHiddenElements: true };
  fireEvent.changeText(await screen.findByLabelText('What is missing?', nested, PATIENT), 'RFI 042');
  fireEvent.press(screen.getByText('Information/design', nested));
  await shows('Place deck rebar waits for RFI 042');
  await press('Close');
  await press(/Commitments/, 'tab');
  await press('Constraints', 'tab');
  await press(/^RFI 042/);
  await shows(/Created “RFI 042”/);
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
