import { expect, expectAccessible, openTab, seedProject, test, toast } from './support';
import {
  button,
  card,
  chooseFromMenu,
  complete,
  expectIndicator,
  openSynced,
  rename,
  shown,
  signInHere,
  statusOf,
  WORK,
} from './support/account';
import { savedBy } from './support/savedFile';

test.beforeEach(({ project }) => project.addActivities(WORK));

test('Acceptance check 10: after a lapse the plan is visible and read-only, and edits land on renewal', async ({
  page,
  planner,
  project,
}) => {
  await openSynced(page, planner, project);
  await page.context().setOffline(true);
  await planner.api('DELETE', '/subscription');
  await complete(page, 'Pour deck');
  await page.context().setOffline(false);

  await expect(shown(page, 'Read-only: your subscription has lapsed')).toBeVisible();
  await page.reload();
  await expectIndicator(page, '1 pending');
  await card(page, 'Strip forms').click();
  await expect(page.getByRole('dialog').getByText('Read-only')).toBeVisible();
  await expect(button(page, 'Complete')).toHaveCount(0);
  await page.keyboard.press('Escape');
  expect(await statusOf(project, 'Pour deck')).toBe('committed');

  await button(page, 'Renew').click();
  await button(page, 'Choose yearly').click();
  await expectIndicator(page, 'Synced');
  await expect(shown(page, 'Read-only')).toHaveCount(0);
  expect(await statusOf(project, 'Pour deck')).toBe('complete');
});

test('sign-out keeps unsent changes for their author, and the next user neither sees nor sends them', async ({
  page,
  planner,
  project,
}) => {
  const foreman = await project.addMember('Tom Novak', 'lastPlanner', 'Concrete');
  await openSynced(page, foreman, project);
  await page.context().setOffline(true);
  await complete(page, 'Pour deck');
  await chooseFromMenu(page, 'Sign out');
  await expect(shown(page, '1 change has not been synced')).toBeVisible();
  await expect(shown(page, 'signing in again needs a connection')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(shown(page, '1 unsent change is waiting on this device')).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await signInHere(page, planner);
  await card(page, /Riverside Clinic.*Not downloaded/).click();
  await expectIndicator(page, 'Synced');
  await expect(card(page, 'Pour deck')).toHaveAccessibleName(/Committed/);
  expect(await statusOf(project, 'Pour deck')).toBe('committed');

  await chooseFromMenu(page, 'Sign out');
  await signInHere(page, foreman);
  await expect.poll(() => project.activity('Pour deck')).toMatchObject({ status: 'complete', updatedBy: foreman.id });
  // Signing out removed the snapshot, and the queue went without it.
  await expect(card(page, /Riverside Clinic.*Not downloaded/)).toBeVisible();
});

test('a refused change needs attention: it gives its cause, and can be saved, retried or discarded', async ({
  page,
  planner,
  project,
}) => {
  const foreman = await project.addMember('Tom Novak', 'lastPlanner', 'Concrete');
  const assign = (company: string) =>
    planner.api('PATCH', `/projects/${project.id}/members/${foreman.id}`, {
      role: 'lastPlanner',
      companyId: project.companies[company],
    });
  await openSynced(page, foreman, project);
  await page.context().setOffline(true);
  await complete(page, 'Pour deck');
  await complete(page, 'Strip forms');
  await assign('Electrical');
  await page.context().setOffline(false);

  await expectIndicator(page, '2 need attention');
  await page.getByTestId('sync-indicator').click();
  await expect(page.getByTestId('queued-change').first()).toContainText(
    'This is the work of Concrete, and you are with Electrical',
  );
  await button(page, 'Sync now').click();
  await expect(toast(page)).toContainText('2 of your changes need attention');
  const retried = page.waitForResponse(/changes$/);
  await button(page, 'Retry all').click();
  expect((await (await retried).json()).cursor).toBeTruthy();
  await expectIndicator(page, '2 need attention');
  await expectAccessible(page);
  const saved = JSON.stringify(await savedBy(page, 'Save to file'));
  expect(saved).toContain((await project.activity('Strip forms')).id);

  await button(page, 'Discard: Strip forms').click();
  await button(page, 'Discard').click();
  await expectIndicator(page, '1 needs attention');
  await chooseFromMenu(page, 'Sign out');
  await expect(shown(page, 'will not be sent as it is')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await assign('Concrete');
  await expectIndicator(page, 'Synced');
  expect([await statusOf(project, 'Pour deck'), await statusOf(project, 'Strip forms')]).toEqual([
    'complete',
    'committed',
  ]);
});

test('discarding a refused new activity takes its later edits with it @desktop', async ({ page, planner, project }) => {
  const foreman = await project.addMember('Tom Novak', 'lastPlanner', 'Concrete');
  await openSynced(page, foreman, project);
  await page.context().setOffline(true);
  await button(page, 'Add an activity…').click();
  await page.locator('input:focus').fill('Set door frames');
  await page.keyboard.press('Enter');
  await rename(page, 'Set door frames', 'Hang doors');
  await complete(page, 'Pour deck');
  await planner.api('PATCH', `/projects/${project.id}/members/${foreman.id}`, { role: 'viewer' });
  await page.context().setOffline(false);
  await expectIndicator(page, '3 need attention');

  await openTab(page, 'Offline');
  await button(page, /^Discard: /)
    .first()
    .click();
  await expect.soft(shown(page, '1 later change that needs it is discarded too')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(page.getByTestId('queued-change')).toHaveText([/Pour deck.*Your role in this project/]);
});

test('sign-out warns of unsent changes while another project hangs @phone', async ({ page, planner, project }) => {
  const other = await seedProject(planner, { name: 'Harbour School' });
  await openSynced(page, planner, project);
  await page.context().route(/:\d+\/projects/, () => {});
  await complete(page, 'Pour deck');
  await page.goto(other.path());
  await chooseFromMenu(page, 'Sign out');
  await expect(shown(page, '1 change has not been synced')).toBeVisible();
  await expect(shown(page, 'signing in again needs a connection')).toBeVisible();
});

test('deleting a project takes its waiting edit with it @phone', async ({ page, planner, project }) => {
  await openSynced(page, planner, project);
  await page.context().setOffline(true);
  await planner.api('DELETE', '/subscription');
  await complete(page, 'Pour deck');
  await page.context().setOffline(false);
  await expect(shown(page, 'Read-only: your subscription has lapsed')).toBeVisible();
  await openTab(page, 'Setup');
  await button(page, 'Delete project').click();
  await page.getByRole('textbox', { name: /name to confirm/ }).fill(project.name);
  await button(page, 'Delete for good').click();
  await expect(toast(page)).toContainText('Deleted: Riverside Clinic');
  await expect(card(page, /Riverside Clinic|Former project/)).toHaveCount(0);
  await chooseFromMenu(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(shown(page, 'unsent change')).toHaveCount(0);
});

test('pending changes are listed in plain words @desktop', async ({ page, planner, project }) => {
  await openSynced(page, planner, project);
  await page.context().setOffline(true);
  await button(page, 'Add an activity…').click();
  await page.locator('input:focus').fill('Set door frames');
  await page.keyboard.press('Enter');
  await rename(page, 'Set door frames', 'Hang doors');
  await card(page, 'Pour deck').click();
  await button(page, 'Incomplete').click();
  await page.getByText('Weather').click();
  await button(page, 'To backlog').click();
  await expect(toast(page)).toContainText('Moved to the backlog');
  await page.keyboard.press('Escape');
  await openTab(page, 'Setup');
  await page.getByRole('textbox', { name: 'New company' }).fill('Drywall');
  await page.keyboard.press('Enter');

  await openTab(page, 'Offline');
  await expect(page.getByTestId('queued-change')).toHaveText([
    /Hang doorsAdded\d/,
    /Hang doorsTitle: Hang doors/,
    /Pour deckMarked incomplete: Weather/,
    /Pour deckMoved to the backlog/,
    /Company: DrywallAdded/,
  ]);
});

test('a removed member loses the plan at once, and keeps their unsent changes @phone', async ({
  page,
  planner,
  project,
}) => {
  const foreman = await project.addMember('Tom Novak', 'lastPlanner', 'Concrete');
  await openSynced(page, foreman, project);
  await page.context().setOffline(true);
  await complete(page, 'Pour deck');
  await planner.api('DELETE', `/projects/${project.id}/members/${foreman.id}`);
  await page.context().setOffline(false);
  await expect(shown(page, 'This project is not available')).toBeVisible();
  await expect(card(page, 'Strip forms')).toHaveCount(0);

  await page.goto('/app/projects');
  await card(page, /Riverside Clinic.*No longer a member.*No access · 1 pending.*Not downloaded/).click();
  await expect(shown(page, 'Pending changes: 1')).toBeVisible();
  await expect(button(page, 'Save to file')).toBeVisible();
  await button(page, 'Discard all').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Pending changes')).toHaveCount(0);
});
