import type { Locator, Page } from '@playwright/test';
import { addDays } from '../models/plan/weeks';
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

test('the counts of a toast add up to the cards chosen @desktop', async ({ page, planner, project }) => {
  const { today, thisWeek: week } = project;
  const [targetId] = await project.addActivities([
    { title: 'Pour deck', day: today, days: 2 },
    ...['Strip forms', 'Tie rebar', 'Set embeds'].map((title) => ({ title, day: today })),
    ...['Cure deck', 'Cut joints'].map((title) => ({ title, status: 'complete' as const })),
  ]);
  const set = { days: [today, addDays(today, 7)] };
  await project.send([{ kind: 'activity', targetId, week, set, reason: { category: 'weather' } }]);
  await openSynced(page, planner, project);
  await page.getByTestId('day-name').nth(2).click();
  await expect(page.getByRole('toolbar')).toContainText('6 selected');
  await button(page, 'Complete').click();
  await expect(toast(page)).toContainText('Complete: 3 activities. Done, but still missed: 1. Not changed: 2');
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
