import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { TestUser } from './user';

/** Signs in as a person would, through the server's page, then opens `path`. */
export async function signIn(page: Page, user: TestUser, path?: string): Promise<void> {
  await page.goto(`${user.serverUrl}/app/sign-in`);
  await page.getByRole('button', { name: /^(Sign in|Iniciar sesión)$/ }).click();
  await page.locator('input[type=email], input[name=email]').fill(user.email);
  await page.locator('input[type=password]').fill(user.password);
  await page.keyboard.press('Enter');
  await page.waitForURL(/\/app\/(projects|subscription)/);
  if (path) await page.goto(user.serverUrl + path);
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const toast = (page: Page) => page.getByTestId('toast');

/** Resolves once the app's files are stored, so that it can start with no network. */
export async function waitUntilInstalled(page: Page): Promise<void> {
  // Not `controller`: a page that was loading while the worker took over stays without one until its next load.
  const state = () => page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.active?.state);
  await expect.poll(state, { timeout: 60_000 }).toBe('activated');
}

export async function expectAccessible(page: Page): Promise<void> {
  // The legacy mode spares axe a second page for each check; the app has no frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  expect.soft(serious, `axe on ${page.url()}`).toEqual([]);
}
