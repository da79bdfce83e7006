import { chromium } from '@playwright/test';
import { expect, expectAccessible, launchOptions, openTab, signIn, test, toast, waitUntilInstalled } from './support';
import { button, chooseFromMenu, complete, expectIndicator, rename, shown, signInHere } from './support/account';

const WORK = [
  { title: 'Pour deck', status: 'committed' },
  { title: 'Strip forms', status: 'committed' },
] as const;

test.beforeEach(({ project }) => project.addActivities([...WORK]));

async function openSynced(page, user, project) {
  await signIn(page, user, project.path());
  await expectIndicator(page, 'Synced');
}

const card = (page, name: string | RegExp) => page.getByRole('button', { name }).filter({ visible: true });
const statusOf = async (project, title: string) => (await project.activity(title)).status;

test('Acceptance check 7: two offline completions are sent on reconnect, and another device sees them', async ({
  page,
  planner,
  project,
  newDevice,
}) => {
  const office = await newDevice();
  await openSynced(office, await project.addMember('Vera Lind', 'viewer'), project);
  await openSynced(page, planner, project);
  await openTab(page, 'Offline');
  await button(page, 'Download snapshot').click();
  await expect(toast(page)).toContainText('Snapshot downloaded');

  await page.context().setOffline(true);
  await complete(page, 'Pour deck');
  await complete(page, 'Strip forms');
  await expectIndicator(page, 'Offline · 2 pending');
  await openTab(page, 'Offline');
  await expect(page.getByTestId('queued-change')).toContainText([
    /Pour deck.*Marked complete/,
    /Strip forms.*Marked complete/,
  ]);
  await expectAccessible(page);
  expect(await statusOf(project, 'Pour deck')).toBe('committed');

  await page.context().setOffline(false);
  await expectIndicator(page, 'Synced');
  await expect(shown(page, 'Pending changes: 0')).toBeVisible();
  for (const { title } of WORK) await expect(card(office, title)).toHaveAccessibleName(/Complete/);
});

for (const order of ['earlier', 'later']) {
  test(`Acceptance check 8: the later title wins when the ${order} edit syncs first`, async ({
    page: earlier,
    planner,
    project,
    newDevice,
  }) => {
    const later = await newDevice();
    await openSynced(earlier, await project.addMember('Tom Novak', 'lastPlanner', 'Concrete'), project);
    await openSynced(later, planner, project);
    for (const page of [earlier, later]) await page.context().setOffline(true);
    await rename(earlier, 'Pour deck', 'Pour east deck');
    await rename(later, 'Pour deck', 'Pour west deck');

    for (const page of order === 'earlier' ? [earlier, later] : [later, earlier]) {
      await page.context().setOffline(false);
      await expectIndicator(page, 'Synced');
    }
    for (const page of [earlier, later]) await expect(card(page, 'Pour west deck')).toBeVisible();
    await expect(shown(earlier, 'Updated by another team member')).toBeVisible();
    await expect(shown(later, 'Updated by another team member')).toHaveCount(0);

    await card(later, 'Pour west deck').click();
    await expect(later.getByRole('dialog').getByText(/Title:.*→ Pour east deck/)).toBeVisible();
    await expect(later.getByRole('dialog').getByText(/Title:.*→ Pour west deck/)).toBeVisible();

    await button(earlier, 'Review').click();
    await expect(earlier.getByTestId('conflict-mine')).toContainText('Pour east deck');
    await expect(earlier.getByTestId('conflict-current')).toContainText('Pour west deck');
    await expectAccessible(earlier);
    await button(earlier, 'Put mine back').click();
    await expect(shown(earlier, 'Updated by another team member')).toHaveCount(0);
    await expect.poll(() => project.activity('Pour east deck')).toBeDefined();
  });
}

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

test('another device shows an edit live, without disturbing an open form @desktop', async ({
  page,
  planner,
  project,
  newDevice,
}) => {
  const other = await newDevice();
  await openSynced(other, planner, project);
  const watching = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => String(payload).endsWith('[true]')));
  await page.goto(project.path());
  await signInHere(page, planner);
  await watching;
  await card(page, 'Pour deck').click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Pump booked for 7');

  await rename(other, 'Pour deck', 'Pour east deck');
  await expect(page.getByText(/→ Pour east deck/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Pump booked for 7');
  await button(page, 'Save').click();
  await expect.poll(async () => (await project.activity('Pour east deck')).description).toBe('Pump booked for 7');
});

test('a notice that arrives during a drag does not move the board @desktop', async ({ page, project }) => {
  await openSynced(page, await project.addMember('Tom Novak', 'lastPlanner', 'Concrete'), project);
  await rename(page, 'Pour deck', 'Pour east deck');
  await expectIndicator(page, 'Synced');
  const laneTop = async () => (await page.getByText('Electrical', { exact: true }).boundingBox())!.y;
  const before = await laneTop();

  await card(page, 'Strip forms').hover();
  await page.mouse.down();
  await expect(page.getByText('Strip forms')).toHaveCount(2);
  const { id } = await project.activity('Pour east deck');
  await project.send([{ kind: 'activity', targetId: id, week: project.thisWeek, set: { title: 'Pour west deck' } }]);
  await expect(page.getByText('Updated by another team member')).toBeAttached();
  expect(await laneTop()).toBe(before);

  await page.mouse.up();
  await expect.poll(laneTop).toBeGreaterThan(before);
});

test('a closed browser opens a deep link with the server stopped, edits, and syncs later @phone', async ({
  server,
  planner,
  project,
  viewport,
}, info) => {
  async function inBrowser(use) {
    const options = { ...launchOptions, viewport, locale: 'en-GB' };
    const browser = await chromium.launchPersistentContext(info.outputPath('profile'), options);
    await use(await browser.newPage()).finally(() => browser.close());
  }
  const { id } = await project.activity('Pour deck');

  await inBrowser(async (page) => {
    await openSynced(page, planner, project);
    await waitUntilInstalled(page);
  });
  await server.stop();
  await inBrowser(async (page) => {
    await page.goto(server.url + project.path(`activities/${id}`));
    await button(page, 'Complete').click();
    await expect(toast(page)).toContainText('Complete: Pour deck');
  });
  await inBrowser(async (page) => {
    await page.goto(`${server.url}/app/`);
    await expect(card(page, /Riverside Clinic.*Offline · 1 pending/)).toBeVisible();
    await server.start();
    await expect(card(page, /Riverside Clinic.*Synced/)).toBeVisible({ timeout: 70_000 });
  });
  expect(await statusOf(project, 'Pour deck')).toBe('complete');
});

test('two tabs edit offline and one closes: the other delivers both, once @desktop', async ({
  page,
  context,
  planner,
  project,
}) => {
  await openSynced(page, planner, project);
  const second = await context.newPage();
  await second.goto(project.path());
  await expectIndicator(second, 'Synced');

  await context.setOffline(true);
  await complete(page, 'Pour deck');
  await complete(second, 'Strip forms');
  await expectIndicator(page, 'Offline · 2 pending');
  await second.close();
  await context.setOffline(false);

  await expectIndicator(page, 'Synced');
  const { history } = await project.snapshot();
  expect(history.filter(({ field, to }) => field === 'status' && to === 'complete')).toHaveLength(2);
});

test('when the first storage read throws there is a retry screen, and nothing is lost @phone', async ({
  page,
  server,
  planner,
  project,
}) => {
  await openSynced(page, planner, project);
  await waitUntilInstalled(page);
  await server.stop();
  await complete(page, 'Pour deck');

  // First with every read failing, then with only those of the plans.
  for (const prefix of ['', 'plan/']) {
    await page.reload();
    await page.addInitScript(() => {
      const get = IDBObjectStore.prototype.get;
      IDBObjectStore.prototype.get = function (key) {
        const failing = sessionStorage.getItem('failing');
        if (failing !== null && String(key).startsWith(failing)) throw new DOMException('I/O error', 'UnknownError');
        return get.call(this, key);
      };
    });
    await page.evaluate((keys) => sessionStorage.setItem('failing', keys), prefix);
    await page.reload();
    await expect(shown(page, 'storage did not answer')).toBeVisible();
    await page.evaluate(() => sessionStorage.removeItem('failing'));
    await button(page, 'Retry').first().click();
    await expectIndicator(page, 'Offline · 1 pending');
  }

  await server.start();
  await openTab(page, 'Offline');
  await button(page, 'Sync now').click();
  await expectIndicator(page, 'Synced');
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
  await expect(page.getByTestId('queued-change').first()).toContainText('Your role in this project does not allow');
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save to file').click()]);
  const saved = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
  expect(saved).toContain((await project.activity('Strip forms')).id);

  await button(page, 'Discard: Strip forms').click();
  await button(page, 'Discard').click();
  await expectIndicator(page, '1 needs attention');
  await assign('Concrete');
  await button(page, 'Retry: Pour deck').click();
  await expectIndicator(page, 'Synced');
  expect([await statusOf(project, 'Pour deck'), await statusOf(project, 'Strip forms')]).toEqual([
    'complete',
    'committed',
  ]);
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

test('a removed member keeps their unsent changes @phone', async ({ page, planner, project }) => {
  const foreman = await project.addMember('Tom Novak', 'lastPlanner', 'Concrete');
  await openSynced(page, foreman, project);
  await page.context().setOffline(true);
  await complete(page, 'Pour deck');
  await planner.api('DELETE', `/projects/${project.id}/members/${foreman.id}`);
  await page.context().setOffline(false);
  await expect(shown(page, 'you are no longer a member of this project')).toBeVisible();

  await openTab(page, 'Offline');
  await expect(page.getByTestId('queued-change')).toContainText('Marked complete');

  // The plan goes once it is no longer on screen. The changes stay.
  await page.goto('/app/projects');
  await card(page, /Riverside Clinic.*No longer a member.*1 pending.*Not downloaded/).click();
  await expect(shown(page, 'Pending changes: 1')).toBeVisible();
  await expect(button(page, 'Save to file')).toBeVisible();
  await button(page, 'Discard all').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Pending changes')).toHaveCount(0);
});

test('an outage gives one toast, and after 7 days a warning banner @phone', async ({ page, planner, project }) => {
  await page.clock.install();
  await openSynced(page, planner, project);
  await page.context().setOffline(true);
  await expect(toast(page)).toContainText('The server is out of reach');
  await toast(page).getByRole('button', { name: 'Dismiss' }).click();

  const failedAgain = page.waitForEvent('requestfailed');
  await page.clock.fastForward(6 * 86_400_000);
  await failedAgain;
  await expect(toast(page)).toHaveCount(0);
  await expect(shown(page, 'more than 7 days old')).toHaveCount(0);

  await page.clock.fastForward(2 * 86_400_000);
  await expect(shown(page, 'more than 7 days old')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'more than 7 days old')).toHaveCount(0);
});
