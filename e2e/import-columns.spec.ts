import { addDays } from '../models/plan/weeks';
import { expect, expectAccessible, signIn, test, toast } from './support';
import { button } from './support/account';
import { openTray, tray } from './support/board';

test('heading rows become the location, finished work stays out, and unused columns are named', async ({
  page,
  project,
}) => {
  const day = addDays(project.today, 7);
  const cells = [
    'Task\tSub\tStart\tStatus\tBudget',
    'PENTHOUSE',
    `Pull feeders\tElectrical\t${day}\tNot started\t900`,
    `Set panels\tElectrical\t${day}\tComplete\t400`,
  ];
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await signIn(page, project.owner, project.path());
  await openTray(page);
  await tray(page).getByRole('button', { name: 'Import' }).click();
  const sheet = page.getByRole('dialog', { name: 'Import' });
  await sheet.getByLabel('Or paste cells').fill(cells.join('\n'));

  await expect(sheet).toContainText('Not used: Budget');
  await sheet.getByRole('button', { name: /^Columns/ }).click();
  await sheet.getByLabel('Location', { exact: true }).selectOption({ label: 'Heading rows, level 1 (PENTHOUSE)' });
  await expect(sheet).toContainText('Locations to add (1)');
  await expectAccessible(page);
  await button(page, 'Import 1 row').click();
  await expect(toast(page)).toContainText('1 row imported');
  await expect.poll(() => project.activity('Pull feeders')).toMatchObject({ plannedStart: day });
});
