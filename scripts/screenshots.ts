// Redraws the manual's pictures in docs/images from the made-up sample project, on a server of its own.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';
import { openTab, signIn } from '../e2e/support/pages';
import { Server } from '../e2e/support/server';
import { signUp, type TestUser } from '../e2e/support/user';
import { madeUpChanges } from '../services/sample/madeUpChanges';

const FOLDER = join(__dirname, '../docs/images');
const FOREMEN = ['Juan Ortiz', 'Ana Kim', 'Tom Novak', 'Lena Silva', 'Dev Patel', 'Sam Haddad'];
const WIDE = { viewport: { width: 1440, height: 860 } };
const PHONE = { viewport: { width: 390, height: 800 }, hasTouch: true, isMobile: true };

interface Sample {
  planner: TestUser;
  path: string;
}

/** The sample project, with a last-planner for each trade. */
async function makeSample(serverUrl: string): Promise<Sample> {
  const planner = await signUp(serverUrl, 'Maria Reyes', { subscribed: true });
  const settings = { name: 'Riverside Clinic (sample)', weekStartDay: 1, timeZone: 'UTC' };
  const project = await planner.api('POST', '/projects', settings);
  const route = `/projects/${project.id}`;
  const ownerIds: string[] = [];
  for (const name of FOREMEN) {
    const foreman = await signUp(serverUrl, name);
    const { code } = await planner.api('POST', `${route}/invites`, { role: 'viewer' });
    await foreman.api('POST', '/invites/redeem', { code });
    ownerIds.push(foreman.id);
  }
  const changes = madeUpChanges({ seed: 7, project, ownerIds, now: Date.now(), showcase: true });
  const deviceId = randomUUID();
  const send = (some: typeof changes): Promise<unknown> =>
    planner.api('POST', `${route}/changes`, { deviceId, changes: some });
  // A promise stays with its owner only if he can mark it, so the foremen get their companies first.
  const companies = changes.filter(({ kind }) => kind === 'company');
  await send(companies);
  for (const [index, userId] of ownerIds.entries()) {
    await planner.api('PATCH', `${route}/members/${userId}`, {
      role: 'lastPlanner',
      companyId: companies[index].targetId,
    });
  }
  await send(changes.filter(({ kind }) => kind !== 'company'));
  return { planner, path: `/app${route}/board` };
}

async function shoot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(FOLDER, `${name}.png`), animations: 'disabled' });
}

async function shootWide(page: Page): Promise<void> {
  await shoot(page, 'board-wide');
  await openTab(page, 'Insights');
  await page.getByTestId('ppc-point').first().waitFor();
  await shoot(page, 'insights');
}

async function shootPhone(page: Page): Promise<void> {
  await shoot(page, 'board-phone');
  await page.getByTestId('day-name').nth(2).click();
  await page.getByRole('toolbar').waitFor();
  await shoot(page, 'board-select');
  await page.keyboard.press('Escape');
  await openTab(page, 'Commitments');
  await page.getByRole('radio', { name: 'Everyone' }).click();
  const row = page.getByTestId('commitment').first();
  await row.waitFor();
  await shoot(page, 'commitments');
  await row.getByRole('button').first().click();
  await page.getByTestId('history').getByText('Created').waitFor();
  await shoot(page, 'activity');
  await page.getByRole('button', { name: /^(Incomplete|Edit note)$/ }).click();
  await page.getByRole('button', { name: 'Weather' }).waitFor();
  await shoot(page, 'reason');
}

async function main(): Promise<void> {
  const server = await Server.launch();
  try {
    const { planner, path } = await makeSample(server.url);
    const browser = await chromium.launch(launchOptions);
    const open = async (device: BrowserContextOptions): Promise<Page> => {
      const page = await browser.newPage({ ...device, locale: 'en-GB' });
      await signIn(page, planner, path);
      await page.getByTestId('card').first().waitFor();
      await page.getByText('Synced').filter({ visible: true }).waitFor();
      return page;
    };
    try {
      await shootWide(await open(WIDE));
      await shootPhone(await open(PHONE));
    } finally {
      await browser.close();
    }
  } finally {
    await server.dispose();
  }
}

void main();
