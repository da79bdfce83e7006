import type { Page } from '@playwright/test';
import { addWeeks } from '../models/plan/weeks';
import { expect, signIn, signUp, test, toast } from './support';
import { button } from './support/account';

const inDialog = (page: Page, title: string | RegExp, name: string | RegExp) =>
  page.getByRole('dialog', { name: title }).getByRole('button', { name });

test('an invite for a company just added gives a link that seats a last-planner', async ({
  page,
  context,
  server,
  planner,
  project,
  newDevice,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, planner, project.path('setup'));
  await page.getByRole('textbox', { name: 'New company' }).fill('Roofing');
  await button(page, 'Add company').click();
  await button(page, 'Invite a member').click();
  await button(page, 'Create invite').click();
  await expect(page.getByText('A last-planner needs a company')).toBeVisible();
  await page.getByRole('combobox', { name: 'Company' }).selectOption({ label: 'Roofing' });
  await button(page, 'Create invite').click();
  await button(page, 'Copy link').click();
  await expect(toast(page)).toContainText('Link copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toMatch(new RegExp(`^${server.url}/app/join#[A-Z2-9]{8}$`));

  const phone = await newDevice();
  await signIn(phone, await signUp(server.url, 'Ana Kowal'), link.slice(server.url.length));
  await phone.getByRole('button', { name: /^Join/ }).click();
  await expect(phone.getByRole('tab', { name: 'Board' })).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Setup' })).toHaveCount(0);
  await expect(button(page, 'Edit Ana Kowal')).toContainText('Last-planner · Roofing');
});

test('an invite says that it needs a connection, and works once there is one @phone', async ({
  page,
  context,
  planner,
  project,
}) => {
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Invite a member').click();
  await page.getByRole('radio', { name: /Viewer/ }).click();
  await context.setOffline(true);
  await button(page, 'Create invite').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('needs a connection');
  await context.setOffline(false);
  await button(page, 'Create invite').click();
  await expect(page.getByRole('group', { name: 'Invite code' })).toContainText('Viewer');
});

test('a new role reaches the member at once; the owner has none to change @desktop', async ({
  page,
  planner,
  project,
  newDevice,
}) => {
  const viewer = await project.addMember('Tom Ng', 'viewer');
  const other = await newDevice();
  await signIn(other, viewer, project.path('setup'));
  await expect(other.getByRole('tab', { name: 'Board' })).toHaveAttribute('aria-selected', 'true');
  await expect(other.getByRole('tab', { name: 'Setup' })).toHaveCount(0);

  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Tom Ng').click();
  await page.getByRole('radio', { name: /^Planner/ }).click();
  await button(page, 'Save').click();
  await other.getByRole('tab', { name: 'Setup' }).click();

  await button(other, 'Edit Maria Reyes').click();
  await expect(other.getByRole('dialog')).toContainText('always a planner');
  await expect(other.getByRole('radio')).toHaveCount(0);
  await expect(button(other, 'Remove')).toHaveCount(0);
  await expect(button(other, 'Delete project')).toHaveCount(0);
});

test('removing a member hands over their open commitments and no others', async ({ page, planner, project }) => {
  const [ana, joe] = [
    await project.addMember('Ana Kowal', 'lastPlanner', 'Concrete'),
    await project.addMember('Joe Ortiz', 'lastPlanner', 'Concrete'),
  ];
  await project.addMember('Tom Ng', 'lastPlanner', 'Electrical');
  const titles = ['Open', 'Next week', 'Done', 'Unmarked'];
  await project.addActivities([
    { title: 'Open', owner: ana, status: 'committed' },
    { title: 'Next week', owner: ana, week: addWeeks(project.thisWeek, 1) },
    { title: 'Done', owner: ana, status: 'complete' },
    { title: 'Unmarked', owner: ana, week: addWeeks(project.thisWeek, -1) },
  ]);
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Ana Kowal').click();
  await button(page, 'Remove').click();
  await expect(inDialog(page, /takes the 2 open commitments/, /planner/i)).toHaveText([/Joe Ortiz/, /Maria Reyes/]);
  await inDialog(page, /takes the 2 open commitments/, /Joe Ortiz/).click();
  await inDialog(page, /^Remove Ana Kowal/, 'Remove').click();

  await expect(button(page, 'Edit Ana Kowal')).toHaveCount(0);
  const owners = await Promise.all(titles.map(async (title) => (await project.activity(title)).ownerId));
  expect(owners).toEqual([joe.id, joe.id, ana.id, ana.id]);
  expect((await ana.api('GET', '/projects')).projects).toEqual([]);
});

test('a last-planner leaves from the menu, and their commitment arrives with its new owner first @phone', async ({
  page,
  planner,
  project,
}) => {
  const ana = await project.addMember('Ana Kowal', 'lastPlanner', 'Concrete');
  await project.addActivities([{ title: 'Pour deck', owner: ana, status: 'committed' }]);
  await signIn(page, ana, project.path('board'));
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
  await button(page, 'Menu').click();
  await button(page, 'Leave project').click();
  await inDialog(page, /takes the open commitment/, /Maria Reyes/).click();
  await inDialog(page, 'Leave Riverside Clinic?', 'Leave project').click();

  await expect(toast(page)).toContainText('You have left Riverside Clinic');
  await expect(page).toHaveURL(/\/app\/projects$/);
  expect((await project.activity('Pour deck')).ownerId).toBe(planner.id);
  expect((await ana.api('GET', '/projects')).projects).toEqual([]);
});

test('the owner deletes the project after typing its name @phone', async ({ page, planner, project }) => {
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Delete project').click();
  const name = page.getByRole('textbox', { name: /name to confirm/ });
  await name.fill('Riverside');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('That is not the project’s name')).toBeVisible();
  expect((await planner.api('GET', '/projects')).projects).toHaveLength(1);

  await name.fill(' riverside clinic ');
  await button(page, 'Delete for good').click();
  await expect(page.getByText(/No projects yet/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await planner.api('GET', '/projects')).projects).toEqual([]);
});
