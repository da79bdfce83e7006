import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button } from './account';

/** Presses a button that saves a JSON file, and resolves to what the file holds. */
export async function savedBy(page: Page, label: string): Promise<any> {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return JSON.parse(readFileSync(await download.path(), 'utf8'));
}
