// Redraws the manual's pictures in docs/images from the made-up sample project, on a server of its own.
import { join } from 'node:path';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';
import { openTab, signIn } from '../e2e/support/pages';
import { makeSample } from '../e2e/support/sample';
import { Server } from '../e2e/support/server';
import { PAGE } from '../models/print/printout';

const FOLDER = join(__dirname, '../docs/images');
/** A Wednesday afternoon, so that the week has results as well as open work. */
const NOW = '2027-01-13T15:00:00Z';
const MARGIN = 24;
const WIDE = { viewport: { width: 1440, height: 860 } };
const PHONE = { viewport: { width: 390, height: 800 }, hasTouch: true, isMobile: true };
/** Printed pages lie in a closed shadow root, where no locator could reach them. */
const OPEN_SHADOW_ROOTS = `{
  const { attachShadow } = Element.prototype;
  Element.prototype.attachShadow = function () { return attachShadow.call(this, { mode: 'open' }); };
}`;

async function shoot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(FOLDER, `${name}.png`), animations: 'disabled' });
}

/** The first page that the browser's own Print would give. */
async function shootPrintout(page: Page, name: string): Promise<void> {
  await page.emulateMedia({ media: 'print' });
  await page.evaluate("dispatchEvent(new Event('beforeprint'))");
  await page
    .locator('#printout .page')
    .first()
    .screenshot({
      path: join(FOLDER, `${name}.png`),
      style: `.page { width: ${PAGE.width + 2 * MARGIN}px !important; padding: ${MARGIN}px !important; }`,
    });
  await page.emulateMedia({ media: null });
}

async function shootWide(page: Page): Promise<void> {
  await shoot(page, 'board-wide');
  await shootPrintout(page, 'printed-week');
  await page.getByRole('radio', { name: '6 weeks' }).click();
  await page.getByText('⚑').first().waitFor();
  await shoot(page, 'six-weeks');
  await openTab(page, 'Insights');
  await page.getByTestId('ppc-point').first().waitFor();
  await shoot(page, 'insights');
  await shootPrintout(page, 'printed-insights');
}

async function shootPhone(page: Page): Promise<void> {
  await shoot(page, 'board-phone');
  await openTab(page, 'Commitments');
  await openTab(page, 'Constraints');
  await page.getByTestId('constraint').first().waitFor();
  await shoot(page, 'constraints');
  await openTab(page, 'My week');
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
  const server = await Server.launchAt(NOW);
  try {
    const { planner, path } = await makeSample(server.url, Date.parse(NOW));
    const browser = await chromium.launch(launchOptions);
    const open = async (device: BrowserContextOptions): Promise<Page> => {
      const page = await browser.newPage({ ...device, locale: 'en-US' });
      await page.clock.setSystemTime(NOW);
      await page.addInitScript(OPEN_SHADOW_ROOTS);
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
