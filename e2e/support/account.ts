import { expect, type Page } from '@playwright/test';
import { openTab, signIn } from './pages';
import type { ActivitySeed, TestProject } from './project';
import type { TestUser } from './user';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const expectIndicator = (page: Page, label: string | RegExp) =>
  expect(page.getByTestId('sync-indicator')).toHaveAccessibleName(label);

export async function chooseFromMenu(page: Page, name: string): Promise<void> {
  await button(page, 'Menu').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** From the app's Sign-in screen, wherever that stands. */
export async function signInHere(page: Page, { email, password }: Pick<TestUser, 'email' | 'password'>): Promise<void> {
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
  await page.waitForURL((url) => !/\/auth\/|\/callback/.test(url.pathname));
}

export async function createAccount(page: Page, name: string): Promise<void> {
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Create account' }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Email').fill(`${crypto.randomUUID()}@example.test`);
  await page.getByLabel('Password').fill('a long enough password');
  await button(page, 'Create account').click();
}

async function inDetail(page: Page, title: string, act: () => Promise<void>): Promise<void> {
  await openTab(page, 'Board');
  await page.getByRole('button', { name: title }).first().click();
  await act();
  await expect(page.getByTestId('toast')).toContainText(/Saved|Complete/);
  if (page.url().includes('/activities/')) await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export const complete = (page: Page, title: string) =>
  inDetail(page, title, () => page.getByRole('dialog').getByRole('button', { name: 'Complete', exact: true }).click());

export const rename = (page: Page, title: string, newTitle: string) =>
  inDetail(page, title, async () => {
    await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
    await button(page, 'Save').click();
  });

export const WORK: ActivitySeed[] = [
  { title: 'Pour deck', status: 'committed' },
  { title: 'Strip forms', status: 'committed' },
];

export async function openSynced(page: Page, user: TestUser, project: TestProject): Promise<void> {
  await signIn(page, user, project.path());
  await expectIndicator(page, 'Synced');
}

export const card = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).filter({ visible: true });

export const statusOf = async (project: TestProject, title: string) => (await project.activity(title)).status;
