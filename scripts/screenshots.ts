// Redraws the manual's pictures in docs/images from the made-up sample project, on a server of its own.
import { join } from 'node:path';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';
import { openTab, signIn } from '../e2e/support/pages';
import { makeSample } from '../e2e/support/sample';
import { Server } from '../e2e/support/server';

const FOLDER = join(__dirname, '../docs/images');
const WIDE = { viewport: { width: 1440, height: 860 } };
const PHONE = { viewport: { width: 390, height: 800 }, hasTouch: true, isMobile: true };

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
