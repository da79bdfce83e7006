import { button } from './activity/steps';
import { expect, openTab, signIn, test } from './support';

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('dates have their month first, and Labor has no u @phone', async ({ page, project }) => {
    await project.addActivities([{ title: 'Labour hut', status: 'committed' }]);
    await signIn(page, project.owner, project.path());
    await expect(page.getByTestId('week')).toHaveText(/^[A-Z][a-z]{2} \d+(–\d+| – [A-Z][a-z]{2} \d+)$/);
    await openTab(page, 'Commitments');
    await page.getByRole('button', { name: /^Incomplete.*Labour hut/ }).click();
    await expect(button(page, 'Labor')).toBeVisible();
  });
});
