import type { Locator } from '@playwright/test';
import { expect, signIn, test } from '../support';
import { button, field, reasonPicker, sheet } from './steps';

/** Presses Tab until the control has the focus, which fails if the keyboard cannot reach it. */
async function tabTo(control: Locator) {
  await control.waitFor();
  for (let presses = 0; presses < 120; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${control}`);
}

async function press(control: Locator) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

test('a week is planned and closed out by keyboard alone', async ({ page, project }) => {
  await project.addActivities([{ title: 'Form stair' }]);
  await signIn(page, project.owner, project.path());

  await press(button(page, 'New activity'));
  await expect(field(page, 'Title')).toBeFocused();
  for (const title of ['Strip forms', 'Place rebar', 'Pour deck']) {
    await page.keyboard.type(`${title}\n`);
    await expect(page.getByTestId('card').filter({ hasText: title })).toBeVisible();
  }
  await page.keyboard.press('Escape');

  if (test.info().project.name === 'phone') await press(page.getByRole('button', { name: /^Backlog/ }));
  await press(page.getByTestId('backlog-card'));
  await press(button(sheet(page, 'Form stair'), 'Commit'));
  await press(sheet(page, 'Owner required').getByRole('button', { name: 'Maria Reyes' }));
  await expect(page.getByTestId('status')).toHaveText('Committed');
  await page.keyboard.press('Escape');
  await expect(sheet(page, 'Form stair')).toBeHidden();

  await press(page.getByRole('tab', { name: 'Commitments' }));
  for (const title of ['Form stair', 'Place rebar', 'Strip forms']) await press(button(page, `Complete: ${title}`));
  await press(button(page, 'Incomplete: Pour deck'));
  await tabTo(field(reasonPicker(page), 'Note (optional)'));
  await page.keyboard.type('Rain all day');
  await press(button(reasonPicker(page), 'Weather'));
  await expect(page.getByTestId('commitments-ppc')).toContainText(/75%.*3 of 4/);

  await press(page.getByRole('tab', { name: 'Insights' }));
  await press(button(page, 'Weather (1)'));
  await expect(sheet(page, 'Weather (1)')).toContainText('Rain all day');
});
