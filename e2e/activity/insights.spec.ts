import { addWeeks } from '../../models/plan/weeks';
import { expect, expectAccessible, openTab, signIn, test } from '../support';
import { button, field, sheet } from './steps';

const missed = (title, category, rest = {}) => ({
  title,
  status: 'incomplete' as const,
  reason: { category },
  ...rest,
});

test('Acceptance check 11: materials (2) is ranked first', async ({ page, project }) => {
  await project.addActivities([
    missed('Pour deck', 'weather'),
    missed('Place rebar', 'materials'),
    missed('Set panels', 'materials', { company: 'Electrical' }),
  ]);
  await signIn(page, project.owner, project.path());
  await openTab(page, 'Insights');
  const bars = page.getByTestId('reason-bar');
  await expect(bars).toHaveCount(2);
  await expect(bars.first()).toHaveAccessibleName('Materials (2)');
  await expect(bars.last()).toHaveAccessibleName('Weather (1)');
  await expectAccessible(page);

  await bars.first().click();
  const misses = sheet(page, 'Materials (2)');
  await expect(misses.getByTestId('commitment')).toHaveCount(2);
  await expectAccessible(page);
  await misses.getByRole('button', { name: 'Set panels' }).click();
  await button(sheet(page, 'Set panels'), 'Close').click();
  await button(misses, 'Close').click();

  await field(page, 'Company').selectOption({ label: 'Electrical' });
  await expect(bars).toHaveAccessibleName('Materials (1)');
});

test('the PPC line has a gap for an empty week, and the total divides the totals @phone', async ({ page, project }) => {
  const ago = (weeks) => addWeeks(project.thisWeek, -weeks);
  await project.addActivities([
    { title: 'Too old', week: ago(12), status: 'complete' },
    { title: 'Strip forms', week: ago(4), status: 'complete' },
    { title: 'Place rebar', week: ago(3), status: 'complete' },
    missed('Pour deck', 'weather', { week: ago(3) }),
    { title: 'Never marked', week: ago(3) },
    { title: 'Patch columns', week: ago(1), status: 'complete' },
  ]);
  await signIn(page, project.owner, project.path('insights'));
  await expect(page.getByTestId('insights-ppc')).toContainText(/60%.*3 of 5 · 1 unmarked/);
  await expect(page.getByTestId('ppc-point')).toHaveCount(3);
  await expect(page.getByTestId('ppc-segment')).toHaveCount(1);
  await expect(button(page, 'No reason yet (1)')).toBeVisible();
  const weeks = page.getByTestId('ppc-week');
  await expect(weeks.nth(2)).toContainText('—');

  await weeks.nth(3).click();
  await expect(page.getByTestId('ppc')).toContainText(/33%.*1 of 3/);
});

test('with nothing counted, Insights says what to do', async ({ page, project }) => {
  await signIn(page, project.owner, project.path('insights'));
  await expect(page.getByText('Nothing to count yet')).toBeVisible();
  await expect(page.getByTestId('insights-ppc')).toContainText('—');
  await expectAccessible(page);
});
