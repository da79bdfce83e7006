import { button, field, sheet } from './activity/steps';
import { expect, expectAccessible, openTab, seedProject, signIn, test } from './support';

test('2,000 locations are drawn as they come into view, and found in Setup, the filter and a menu', async ({
  page,
  planner,
}) => {
  const locations = Array.from({ length: 40 }, (_, level) => `Level ${level + 10}`).flatMap((level) => [
    level,
    ...Array.from({ length: 49 }, (_, room) => `${level} › Habitación ${room + 100}`),
  ]);
  const project = await seedProject(planner, { locations });
  const [id] = await project.addActivities([{ title: 'Hang door', status: 'committed' }]);
  const wanted = 'Level 47 › Habitación 131';
  await signIn(page, planner, project.path());

  await openTab(page, 'Setup');
  const card = page.getByRole('region', { name: 'Locations' });
  await expect(card.getByRole('button', { name: /^Edit/ })).toHaveCount(10);
  await field(card, 'New location').fill('Roof');
  await page.keyboard.press('Enter');
  await expect(button(card, 'Edit Roof')).toBeVisible();
  await button(card, 'Show all 2,001').click();
  const all = sheet(page, 'Locations');
  await expect(button(all, 'Edit Level 10')).toBeVisible();
  expect(await all.getByRole('button', { name: /^Edit/ }).count()).toBeLessThan(150);
  await field(all, 'Search').fill(' habitacion 131  LEVEL 47');
  await expect(all.getByRole('button', { name: /^Edit/ })).toContainText([wanted]);
  await expectAccessible(page);
  await button(all, 'Close').click();

  await page.goto(project.path(`activities/${id}`));
  await button(page, 'Search 2,001 choices').click();
  await field(sheet(page, 'Location'), 'Search').fill('47 131');
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();
  await expect.poll(async () => (await project.activity('Hang door')).locationId).toBe(project.locations[wanted]);

  await page.goto(project.path());
  await button(page, 'Filter').click();
  const filter = sheet(page, 'Filter');
  await field(filter, 'Search').fill('no such place');
  await expect(filter).toContainText('Nothing matches');
  await field(filter, 'Search').fill('47 131');
  await filter.getByRole('checkbox', { name: wanted }).click();
  await button(filter, 'Done').click();
  await expect(button(page, 'Filter · 1')).toBeVisible();
  await expect(page.getByTestId('ppc')).toContainText('1 open');
});
