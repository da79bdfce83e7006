import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, signUp, test, toast } from './support';
import { button, chooseFromMenu, expectIndicator, shown, signInHere } from './support/account';

const inDialog = (page: Page, title: string | RegExp, name: string | RegExp) =>
  page.getByRole('dialog', { name: title }).getByRole('button', { name });

/** The server carries out the next POST, and its answer never arrives. */
async function loseNextReply(page: Page, url: string): Promise<void> {
  await page.route(url, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
    await page.unroute(url);
  });
}

test('an invite for a company just added outlasts a reload, and its link outlasts a sign-out', async ({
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
  await expect(button(page, 'Copy link')).toBeVisible();
  await page.reload();
  await button(page, /^Last-planner · Roofing/).click();
  await expectAccessible(page);
  await button(page, 'Copy link').click();
  await expect(toast(page)).toContainText('Link copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toMatch(new RegExp(`^${server.url}/app/join#[A-Z2-9]{8}$`));

  const [phone, ana] = [await newDevice(), await signUp(server.url, 'Ana Kowal')];
  const addresses: string[] = [];
  phone.on('request', (request) => addresses.push(request.url().split('#')[0]));
  await signIn(phone, planner, link.slice(server.url.length));
  await expect(shown(phone, 'You are a member of this project')).toBeVisible();
  await chooseFromMenu(phone, 'Sign out');
  await signInHere(phone, ana);
  await expect(shown(phone, 'Last-planner · Roofing')).toBeVisible();
  await phone.reload();
  await expect(shown(phone, 'Riverside Clinic')).toBeVisible();
  await loseNextReply(phone, '**/invites/redeem');
  await button(phone, 'Join').click();
  await expect(shown(phone, 'This needs a connection')).toBeVisible();
  await button(phone, 'Join').click();
  await expect(phone.getByRole('tab', { name: 'Board' })).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Setup' })).toHaveCount(0);
  expect([...addresses, phone.url()].filter((address) => address.includes(link.slice(-8)))).toEqual([]);

  await expect(button(page, 'Edit Ana Kowal')).toContainText(`Last-planner · Roofing ${ana.email}`);
  await expect(page.getByRole('group', { name: 'Open invites' })).toHaveCount(0);
});

test('an invite says that it needs a connection, is made once however often it is tried, and can be cancelled @phone', async ({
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
  const invites = async () => (await planner.api('GET', `/projects/${project.id}/invites`)).invites;
  await loseNextReply(page, '**/invites');
  await button(page, 'Create invite').click();
  await expect.poll(invites).toHaveLength(1);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('needs a connection');
  await button(page, 'Create invite').click();
  await expect(page.getByRole('group', { name: 'Invite code' })).toContainText('Viewer');
  const [{ code }, ...others] = await invites();
  expect(others).toEqual([]);

  await button(page, 'Cancel invite').click();
  await inDialog(page, 'Cancel this invite?', 'Cancel invite').click();
  await expect(toast(page)).toContainText('Invite cancelled');
  await expect(page.getByRole('group', { name: 'Open invites' })).toHaveCount(0);
  await page.goto(`/app/join#${code}`);
  await expect(shown(page, 'Invite invalid')).toBeVisible();
});

test('a project and a renewal whose replies were lost happen once, and Renew tells of the lapse @phone', async ({
  page,
  planner,
}) => {
  await signIn(page, planner);
  await button(page, 'New project').click();
  await page.getByLabel('Project name').fill('Harbour School');
  await loseNextReply(page, '**/projects');
  await button(page, 'Create project').click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await button(page, 'Create project').click();
  await expectIndicator(page, 'Synced');
  expect((await planner.api('GET', '/projects')).projects).toHaveLength(1);

  await planner.api('DELETE', '/subscription');
  await button(page, 'Renew').click();
  await expect(shown(page, /^Lapsed on/)).toBeVisible();
  await loseNextReply(page, '**/subscription');
  await button(page, 'Choose monthly').click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  const bought = await planner.api('GET', '/subscription');
  await button(page, 'Choose monthly').click();
  await expectIndicator(page, 'Synced');
  expect(await planner.api('GET', '/subscription')).toEqual({ ...bought, status: 'active' });
});

test('a foreman is added and renamed offline, owns work, and whoever takes his invite takes it over', async ({
  page,
  context,
  server,
  planner,
  project,
  newDevice,
}) => {
  await signIn(page, planner, project.path('setup'));
  await expectIndicator(page, 'Synced');
  await context.setOffline(true);
  const name = page.getByRole('dialog').getByRole('textbox', { name: 'Name' });
  async function add(typed: string): Promise<void> {
    await name.fill(typed);
    await page.getByRole('dialog').getByRole('combobox', { name: 'Company' }).selectOption({ label: 'Concrete' });
    await name.press('Enter');
  }
  await button(page, 'Add a foreman').click();
  await button(page, 'Add foreman').click();
  await expect(shown(page, /^(Enter|Choose) the foreman’s/)).toHaveCount(2);
  await add('Joe Ortis');
  await button(page, 'Edit Joe Ortis').click();
  await add('Joe Ortiz');
  await button(page, 'Add a foreman').click();
  await add(' joe ortiz');
  await expect(shown(page, 'already in the list')).toBeVisible();
  await expectAccessible(page);
  await add('Sam Left');
  await button(page, 'Edit Sam Left').click();
  await inDialog(page, 'Edit foreman', 'Delete').click();
  await inDialog(page, /^Remove Sam Left/, 'Remove').click();
  await expect(
    page.getByRole('region', { name: 'Foremen without accounts' }).getByRole('button', { name: /^Edit/ }),
  ).toHaveText([/Joe Ortiz.*Concrete/]);

  await context.setOffline(false);
  await button(page, 'Edit Joe Ortiz').click();
  await button(page, 'Invite Joe Ortiz').click();
  await button(page, 'Create invite').click();
  await expect(page.getByRole('group', { name: 'Invite code' })).toContainText('Joe Ortiz · Last-planner · Concrete');
  const [{ code, foremanId }] = (await planner.api('GET', `/projects/${project.id}/invites`)).invites;
  await project.addActivities([{ title: 'Pour deck', owner: { ...planner, id: foremanId }, status: 'committed' }]);

  const phone = await newDevice();
  await signIn(phone, await signUp(server.url, 'José Ortiz'), `/app/join#${code}`);
  await expect(shown(phone, 'You take over the commitments of Joe Ortiz')).toBeVisible();
  await button(phone, 'Join').click();
  await phone.getByRole('tab', { name: 'Commitments' }).click();
  await expect(shown(phone, 'Pour deck').last()).toBeVisible();
  await expect(button(page, 'Edit José Ortiz')).toHaveCount(1);
  await expect(button(page, 'Edit Joe Ortiz')).toHaveCount(0);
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

test('a change of role and a removal say who gets the open commitments, also during a lapse', async ({
  page,
  planner,
  project,
}) => {
  const [ana, joe] = [
    await project.addMember('Ana Kowal', 'lastPlanner', 'Concrete'),
    await project.addMember('Joe Ortiz', 'lastPlanner', 'Concrete'),
  ];
  const titles = ['Open', 'Also open', 'Done'];
  await project.addActivities([
    { title: 'Open', owner: ana, status: 'committed' },
    { title: 'Also open', owner: ana, status: 'committed' },
    { title: 'Done', owner: ana, status: 'complete' },
  ]);
  await planner.api('DELETE', '/subscription');
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Ana Kowal').click();
  const handOver = 'The 2 open commitments go to Joe Ortiz';
  await page.getByRole('radio', { name: /^Viewer/ }).click();
  await expect(shown(page, handOver)).toBeVisible();
  await page.getByRole('radio', { name: /^Planner/ }).click();
  await expect(shown(page, handOver)).toHaveCount(0);
  await button(page, 'Remove').click();
  await expect(page.getByRole('dialog', { name: /^Remove Ana Kowal/ })).toContainText(handOver);
  await inDialog(page, /^Remove Ana Kowal/, 'Remove').click();

  await expect(button(page, 'Edit Ana Kowal')).toHaveCount(0);
  const owners = await Promise.all(titles.map(async (title) => (await project.activity(title)).ownerId));
  expect(owners).toEqual([joe.id, joe.id, ana.id]);
  expect((await ana.api('GET', '/projects')).projects).toEqual([]);
});

test('a last-planner leaves from the menu, and their commitment gets a new owner @phone', async ({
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
  await expect(shown(page, 'The open commitment goes to Maria Reyes')).toBeVisible();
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
