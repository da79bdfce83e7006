import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { callOver, ok, PASSWORD, withToken } from '../server/testing/client';
import {
  lasting,
  type OnScreen,
  RELEASE_DATABASE,
  releaseBrowserAt,
  shownByRelease,
} from '../simulation/fixtures/release';
import { phoneAsBrowserAt, SECOND_DATABASE, shown } from '../simulation/fixtures/secondRelease';
import { expect, Server, test, waitUntilInstalled } from './support';

const { frozenAt, planner, projects } = shownByRelease;

/** Without the icons, which are characters of a font, and 0.1.0's week numbers and word for commitments. */
const wordsOf = (lines: string[]) =>
  lines
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
    .map((line) => line.replace(/ · W\d\d| 20\d\d\b/g, '').replace('promises', 'commitments'));

async function expectPpc(page: Page, address: string, { weeks, reasons }: OnScreen) {
  await page.goto(`${address}/insights`);
  const rows = page.getByTestId('ppc-week');
  for (const [index, [week, basis, percentage]] of weeks.entries()) {
    const parts = async () =>
      wordsOf((await rows.nth(index).innerText()).split('\n')).flatMap((line) => line.split(' · '));
    await expect
      .poll(parts)
      .toEqual(expect.arrayContaining(wordsOf([week, basis, percentage]).join(' · ').split(' · ')));
  }
  for (const name of reasons) await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
}

async function expectActivities(page: Page, address: string, { activities, history }: OnScreen) {
  for (const { id, title, description } of activities) {
    await page.goto(`${address}/activities/${id}`);
    const detail = page.getByRole('dialog', { name: title });
    const lines = async () => wordsOf((await detail.getByTestId('history').innerText()).split('\n').slice(1));
    await expect.poll(lines, title).toEqual(wordsOf(history[id]));
    // Another company's work is text, and one's own is a form.
    const texts = await detail.evaluate((sheet) => [
      sheet.textContent,
      ...[...sheet.querySelectorAll('textarea')].map(({ value }) => value),
    ]);
    expect(texts.join()).toContain(description ?? title);
  }
}

/** The new app's files arrive, but the app does not run before the signal has gone. */
async function updateAppAndLoseSignal(page: Page, server: Server, time: string) {
  await page.context().clock.setSystemTime(time);
  await page.goto(`${server.url}/health`);
  await page.evaluate(() => navigator.serviceWorker.register('/app/sw.js', { scope: '/' }).then(() => {}));
  await waitUntilInstalled(page);
  await server.stop();
}

async function startOn(database: string, server: Server) {
  for (const log of ['weekboard.db-wal', 'weekboard.db-shm']) rmSync(join(server.dataDir, log), { force: true });
  copyFileSync(database, join(server.dataDir, 'weekboard.db'));
  await server.start();
}

test('what 0.1.0 stored opens with no signal after the upgrade, and its queue drains @desktop', async ({
  newDevice,
}) => {
  test.slow();
  const server = await Server.launchAt(frozenAt);
  const addressOf = (id: string) => `${server.url}/app/projects/${id}`;
  try {
    const page = await newDevice({ storageState: releaseBrowserAt(server.url) });
    await updateAppAndLoseSignal(page, server, frozenAt);

    const [{ id, device }] = projects;
    await page.goto(`${addressOf(id)}/board`);
    const promised = device.activities.filter(({ promises }) => promises.some(({ week }) => week === '2027-W01'));
    for (const { title } of promised) await expect(page.getByTestId('card').filter({ hasText: title })).toHaveCount(1);
    const badge = page.getByTestId('sync-indicator');
    await expect(badge).toHaveAccessibleName(/Offline · 8 pending · 1 needs attention/);
    for (const { id, device } of projects) {
      await expectPpc(page, addressOf(id), device);
      await expectActivities(page, addressOf(id), device);
    }

    await startOn(RELEASE_DATABASE, server);
    const call = callOver(server.url);
    const { accessToken } = await ok(call('POST', '/auth/sign-in', { email: planner, password: PASSWORD }));
    const read = (path: string) => ok(withToken(call, accessToken)('GET', path));
    for (const { id, deviceAfterSync, serverAfterSync } of projects) {
      await page.goto(`${addressOf(id)}/board`);
      await expect(badge).toHaveAccessibleName(deviceAfterSync.queue.length > 0 ? '1 needs attention' : 'Synced');
      await expectPpc(page, addressOf(id), deviceAfterSync);
      const [snapshot, insights] = [await read(`/projects/${id}/snapshot`), await read(`/projects/${id}/insights`)];
      expect(lasting({ snapshot, insights })).toMatchObject({ ...lasting(serverAfterSync) });
    }
  } finally {
    await server.dispose();
  }
});

test('so does what 0.2.0 stored, with its splits, pushes and Undos @desktop', async ({ newDevice }) => {
  test.slow();
  const server = await Server.launchAt(shown.frozenAt);
  const address = `${server.url}/app/projects/${shown.projectId}`;
  try {
    const page = await newDevice({ storageState: phoneAsBrowserAt(server.url) });
    const badge = page.getByTestId('sync-indicator');
    const expectShown = async (firstWeek: string) => {
      await page.goto(`${address}/insights`);
      await expect(page.getByTestId('ppc-week').filter({ hasText: firstWeek })).toHaveCount(1);
      await page.goto(`${address}/board`);
      const { cards } = shown.device.weeks.find(({ week }) => week === '2027-W03')!;
      for (const { id } of cards.filter(({ standing }) => standing !== 'withdrawn')) {
        const { title } = shown.device.activities.find((each) => each.id === id)!;
        await expect(page.getByTestId('card').filter({ hasText: title }), title).toHaveCount(1);
      }
    };
    const { completed, committed } = shown.device.weeks[0].figures;

    await updateAppAndLoseSignal(page, server, shown.frozenAt);
    await expectShown(`${completed} of ${committed}`);
    await expect(badge).toHaveAccessibleName(/Offline · \d+ pending$/);

    await startOn(SECOND_DATABASE, server);
    await page.reload();
    await expect(badge).toHaveAccessibleName('Synced');
    // Three Completes that a push had made misses.
    await expectShown(`${completed + 3} of ${committed}`);
  } finally {
    await server.dispose();
  }
});
