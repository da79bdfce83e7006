import { chromium, type Route } from '@playwright/test';
import { expect, expectAccessible, launchOptions, openTab, test, toast, waitUntilInstalled } from './support';
import { button, card, complete, expectIndicator, openSynced, shown, statusOf, WORK } from './support/account';
import { savedBy } from './support/savedFile';

test.beforeEach(({ project }) => project.addActivities(WORK));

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
    await expect(page.getByTestId('status')).toHaveText('Complete');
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

test('each failure has its own words, and a browser that may clear the queue says so @phone', async ({
  page,
  planner,
  project,
}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'storage', { value: undefined }));
  await openSynced(page, planner, project);
  let answer: { status: number; json: object } | undefined;
  const hanging: Route[] = [];
  await page.route(/\/(changes|snapshot)\b/, (route) => (answer ? route.fulfill(answer) : void hanging.push(route)));
  await page.reload();
  await expect.poll(() => hanging.length).toBe(1);
  await expectIndicator(page, 'Syncing…');

  answer = { status: 500, json: { error: 'server_error', message: 'Out of luck' } };
  await hanging[0].fulfill(answer);
  await complete(page, 'Pour deck');
  await expectIndicator(page, 'Server error · 1 pending');
  await button(page, 'Protect').click();
  expect((await savedBy(page, 'Save to file')).changes).toHaveLength(1);

  for (const [label, status, json] of [
    ['Sync refused', 400, { error: 'invalid_request', message: 'No' }],
    ['Bad answer', 200, { now: 7 }],
    ['Update needed', 409, { error: 'update_needed', message: 'Old' }],
  ] as const) {
    answer = { status, json };
    await button(page, 'Sync now').click();
    await expectIndicator(page, `${label} · 1 pending`);
  }
  await expect(button(page, 'Update now')).toBeVisible();
  await expectAccessible(page);
  const { failures } = await savedBy(page, 'Save the log of failures');
  expect(failures.map(({ kind }) => kind)).toEqual(['serverFault', 'rejected', 'badData', 'updateNeeded']);

  await page.unrouteAll();
  await button(page, 'Sync now').click();
  await expectIndicator(page, 'Synced');
  expect(await statusOf(project, 'Pour deck')).toBe('complete');
});

test('edits are kept after the browser has cut its connection to storage, as Safari does @phone', async ({
  page,
  planner,
  project,
}) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    const used = new Set<IDBDatabase>();
    IDBDatabase.prototype.transaction = function (...call) {
      used.add(this);
      return transaction.apply(this, call);
    };
    window.addEventListener('cut', () => used.forEach((connection) => connection.close()));
  });
  await openSynced(page, planner, project);
  await page.context().setOffline(true);
  for (const { title } of WORK) {
    await page.evaluate(() => window.dispatchEvent(new Event('cut')));
    await complete(page, title);
  }
  await expectIndicator(page, 'Offline · 2 pending');
  await page.context().setOffline(false);
  await expectIndicator(page, 'Synced');
  for (const { title } of WORK) expect(await statusOf(project, title)).toBe('complete');
});
