import type { Locator, Page } from '@playwright/test';
import { expect, openTab, test, toast } from './support';
import { button, expectIndicator, openSynced } from './support/account';

/** Those that would show at some point of the toast, were it not there. */
async function coveredBy(page: Page, targets: Locator) {
  await expect(toast(page)).toBeVisible();
  const box = await toast(page).boundingBox();
  return targets.evaluateAll((elements, { x, y, width, height }) => {
    const beneath = [];
    for (let left = x + 1; left < x + width; left += 8)
      for (const top of [y + 1, y + height / 2, y + height - 1]) beneath.push(...document.elementsFromPoint(left, top));
    return elements.filter((element) => beneath.includes(element)).map((element) => element.textContent);
  }, box);
}

test('a toast covers no card, row, tab, menu or badge', async ({ page, planner, project }) => {
  const tasks = Array.from({ length: 40 }, (_, index) => ({ title: `Task ${index}`, status: 'committed' as const }));
  await project.addActivities(tasks);
  await openSynced(page, planner, project);
  const targets = page
    .getByTestId(/^(card|commitment|sync-indicator)$/)
    .or(button(page, 'Menu'))
    .or(page.getByRole('tab'));
  await openTab(page, 'Commitments');
  await button(page, 'Complete: Task 0').click();
  expect(await coveredBy(page, targets)).toEqual([]);
  await openTab(page, 'Board');
  expect(await coveredBy(page, targets)).toEqual([]);
});

test('news of an outage waits for an Undo @phone', async ({ page, planner, project }) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await page.clock.install();
  await openSynced(page, planner, project);
  await openTab(page, 'Commitments');
  await button(page, 'Complete: Pour deck').click();
  await expectIndicator(page, 'Synced');
  await page.context().setOffline(true);
  await expectIndicator(page, /Offline/);
  await expect(button(toast(page), 'Undo')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(toast(page)).toContainText('out of reach');
});
