import type { Page } from '@playwright/test';
import { expect, signIn, test, toast } from './support';
import { button, chooseFromMenu, expectIndicator, shown } from './support/account';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const company = (page: Page) => page.getByRole('combobox', { name: 'Company' });
const role = (page: Page, name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

test("a member's sheet writes only what was changed, and stops if that has moved @desktop", async ({
  page,
  planner,
  project,
}) => {
  const tom = await project.addMember('Tom Ng', 'planner');
  const assign = (body: object) => planner.api('PATCH', `/projects/${project.id}/members/${tom.id}`, body);
  const seat = async () => (await project.snapshot()).members.find(({ userId }) => userId === tom.id);
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Tom Ng').click();
  await company(page).selectOption({ label: 'Concrete' });
  await assign({ role: 'viewer' });
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('Saved: Tom Ng');
  expect(await seat()).toMatchObject({ role: 'viewer', companyId: project.companies.Concrete });

  await button(page, 'Edit Tom Ng').click();
  await role(page, 'Planner').click();
  await assign({ role: 'lastPlanner' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Somebody changed this meanwhile')).toBeVisible();
  await expect(role(page, 'Last-planner')).toBeChecked();
  expect(await seat()).toMatchObject({ role: 'lastPlanner' });

  await role(page, 'Viewer').click();
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('The server is out of reach');
  await expect(toast(page)).not.toContainText('kept');
  await page.context().setOffline(false);
  await planner.api('DELETE', `/projects/${project.id}/members/${tom.id}`);
  await expect(toast(page)).toContainText('left the list while you had it open');
});

test("a setup sheet tells of a colleague's change to the same field, and of a deletion @desktop", async ({
  page,
  planner,
  project,
}) => {
  const change = (set: object) => project.send([{ kind: 'company', targetId: project.companies.Concrete, set }]);
  const stored = async () => (await project.snapshot()).companies[0];
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Concrete').click();
  await field(page, 'Name').fill('Structures');
  await change({ name: 'Frame', colour: '#14b8a6' });
  await expect(role(page, 'Teal')).toBeChecked();
  await button(page, 'Save').click();
  await expect(shown(page, 'Somebody changed this meanwhile, to “Frame”')).toBeVisible();
  expect(await stored()).toMatchObject({ name: 'Frame' });
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({ name: 'Structures', colour: '#14b8a6' });

  await button(page, 'Edit Structures').click();
  await change({ deleted: true });
  await expect(toast(page)).toContainText('left the list while you had it open');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an untouched name does not replace the one from another device @desktop', async ({ page, planner }) => {
  await signIn(page, planner, '/app/settings');
  await button(page, /^Name/).click();
  await planner.api('PATCH', '/account', { displayName: 'María Peña' });
  await button(page, 'Save name').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await planner.api('GET', '/account')).user.displayName).toBe('María Peña');
});

test('working days have Save in view, and no form drops a change without asking @phone', async ({
  page,
  planner,
  project,
}) => {
  async function leave(): Promise<void> {
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await project.addMember('Tom Ng', 'viewer');
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Tom Ng').click();
  await role(page, 'Planner').click();
  await leave();
  await button(page, 'Invite a member').click();
  await role(page, 'Viewer').click();
  await leave();
  await button(page, 'Edit Riverside Clinic').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await expect(button(page, 'Save')).toBeInViewport();
  await leave();

  await field(page, 'New company').fill('Roofing');
  await chooseFromMenu(page, 'Projects');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'New company')).toHaveValue('Roofing');
  await chooseFromMenu(page, 'Projects');
  await button(page, 'Discard').click();
  await button(page, 'New project').click();
  await field(page, 'Project name').fill('Harbour School');
  await leave();
  await chooseFromMenu(page, 'Settings');
  await button(page, /^Name/).click();
  await field(page, 'Name').fill('María');
  await leave();
  await button(page, 'Change password').click();
  await page.getByLabel('New password').fill('a much better password');
  await leave();
});

test('a typed code shows what it would do first, and a planner gives the name back @phone', async ({
  page,
  planner,
  project,
  newDevice,
}) => {
  const companyId = project.companies.Electrical;
  await project.send([{ kind: 'foreman', targetId: 'nico', set: { name: 'Nico', companyId } }]);
  await project.addActivities([
    { title: 'Pull cable', company: 'Electrical', owner: { ...planner, id: 'nico' }, status: 'committed' },
  ]);
  const tom = await project.addMember('Tom Ng', 'lastPlanner', 'Concrete');
  const terms = { role: 'lastPlanner', foremanId: 'nico' };
  const { code } = await planner.api('POST', `/projects/${project.id}/invites`, terms);
  const ownerId = async () => (await project.activity('Pull cable')).ownerId;
  async function enter(typed: string): Promise<void> {
    await button(page, 'Enter an invite code').click();
    await field(page, 'Invite code').fill(typed);
    await page.keyboard.press('Enter');
  }
  await signIn(page, tom);
  await enter(await project.invite('planner'));
  await expect(shown(page, 'This invite changes nothing for you')).toBeVisible();
  await button(page, 'Close').click();
  await enter(code);
  await expect(shown(page, 'You take over the commitments of Nico')).toBeVisible();
  await expect(shown(page, 'You move from Concrete to Electrical')).toBeVisible();
  expect(await ownerId()).toBe('nico');
  await button(page, 'Join').click();
  await expectIndicator(page, 'Synced');
  expect(await ownerId()).toBe(tom.id);

  const office = await newDevice();
  await signIn(office, planner, project.path('setup'));
  await button(office, 'Edit Tom Ng').click();
  await button(office, 'Give back').click();
  await office
    .getByRole('dialog', { name: 'Give the name Nico back?' })
    .getByRole('button', { name: 'Give back' })
    .click();
  await expect(toast(office)).toContainText('Given back: Nico');
  await button(office, 'Close').click();
  await expect(button(office, 'Edit Nico')).toBeVisible();
  expect(await ownerId()).toBe('nico');
});

test("deleting a company tells of its invites, and its foreman's next invite keeps his name @phone", async ({
  page,
  planner,
  project,
}) => {
  const companyId = project.companies.Electrical;
  await project.send([{ kind: 'foreman', targetId: 'nico', set: { name: 'Nico', companyId } }]);
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Electrical').click();
  await button(page, 'Delete').click();
  const question = page.getByRole('dialog', { name: 'Delete Electrical?' });
  await expect.soft(question).toContainText('Any open invites for it stop working');
  await question.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'left the list')).toHaveCount(0);

  await button(page, 'Edit Nico').click();
  await expect(button(page, 'Invite Nico')).toBeDisabled();
  await company(page).selectOption({ label: 'Concrete' });
  await button(page, 'Save').click();
  await button(page, 'Edit Nico').click();
  await button(page, 'Invite Nico').click();
  await button(page, 'Create invite').click();
  await expect(page.getByRole('group', { name: 'Invite code' })).toContainText('Nico · Last-planner · Concrete');
});
