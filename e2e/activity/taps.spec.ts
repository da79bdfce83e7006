import { addWeeks } from '../../models/plan/weeks';
import { expect, openTab, signIn, test, toast } from '../support';
import { doubleTap } from '../support/doubleTap';
import { button, field, onServer, reasonPicker, row, sheet } from './steps';

test('a second tap acts on nothing that the first put there', async ({ page, project }) => {
  const titles = ['A', 'B', 'C', 'D'].map((letter) => `Pour ${letter}`);
  await project.addActivities(titles.map((title) => ({ title, status: 'committed' })));
  const [id] = await project.addActivities([{ title: 'Strip forms', owner: project.owner }]);
  await signIn(page, project.owner, project.path('commitments'));

  for (const [title, gapMs, reason] of [
    ['Pour A', 80, 'Weather'],
    ['Pour C', 400, 'Other'],
  ] as const) {
    await doubleTap(page, button(page, `Incomplete: ${title}`), gapMs, () => reasonPicker(page).waitFor());
    await doubleTap(page, button(reasonPicker(page), reason), gapMs, () => toast(page).getByText(reason).waitFor());
    await expect.poll(onServer(project, title)).toMatchObject({
      status: 'incomplete',
      promises: [{ reason: { category: reason.toLowerCase() } }],
    });
    await expect(toast(page)).toContainText(`Incomplete: ${reason}`);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(page.getByTestId('commitments-ppc')).toContainText('0 of 2 · 2 open');

  // Among the marked rows too, a row stays where it was pressed.
  await openTab(page, 'Board');
  await openTab(page, 'Commitments');
  await doubleTap(page, button(page, 'Undo: Pour A'), 200, () => button(page, 'Complete: Pour A').waitFor());
  await expect(page.getByTestId('commitment')).toContainText(['Pour B', 'Pour D', 'Pour A', 'Pour C']);
  await expect(button(row(page, 'Pour A'), 'Complete: Pour A')).toBeVisible();
  await expect(reasonPicker(page)).toBeHidden();

  await page.goto(project.path(`activities/${id}`));
  const detail = sheet(page, 'Strip forms');
  await doubleTap(page, button(detail, 'Commit'), 250, () => button(detail, 'Complete').waitFor());
  await expect.poll(onServer(project, 'Strip forms')).toMatchObject({ status: 'committed' });
  await expect(detail.getByTestId('status')).toHaveText('Committed');
  await expect(reasonPicker(page)).toBeHidden();

  await button(detail, 'Close').click();
  await doubleTap(page, button(page, 'Next week'), 80);
  await expect(page).toHaveURL(new RegExp(`week=${addWeeks(project.thisWeek, 2)}`));
  await doubleTap(page, button(page, 'Filter'), 150, () => sheet(page, 'Filter').waitFor());
  await expect(sheet(page, 'Filter').getByRole('checkbox', { checked: true })).toHaveCount(0);
  await button(sheet(page, 'Filter'), 'Done').click();
});

test('Back closes the top sheet and leaves what lies behind it @phone', async ({ page, project }) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await signIn(page, project.owner, project.path('commitments'));
  const back = () => page.evaluate(() => history.back());
  await button(page, 'Incomplete: Pour deck').click();
  await field(reasonPicker(page), 'Note (optional)').fill('No pump');
  await back();
  await expect(sheet(page, 'Discard what you typed?')).toBeVisible();
  await back();
  await expect(field(reasonPicker(page), 'Note (optional)')).toHaveValue('No pump');
  await back();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/commitments/);

  await row(page, 'Pour deck').getByText('Pour deck').click();
  const detail = sheet(page, 'Pour deck');
  await button(detail, 'Incomplete').click();
  await reasonPicker(page).waitFor();
  await back();
  await expect(reasonPicker(page)).toBeHidden();
  await expect(detail.getByTestId('status')).toHaveText('Committed');
  await back();
  await expect(detail).toBeHidden();
  await expect(page).toHaveURL(/\/commitments/);
});
