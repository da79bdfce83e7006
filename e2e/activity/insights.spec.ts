import { addDays, addWeeks, daysOf } from '../../models/plan/weeks';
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

test('a deleted company can be picked, and a month shows only its weeks @desktop', async ({ page, project }) => {
  const longAgo = addWeeks(project.thisWeek, -20);
  await project.addActivities([
    missed('Set panels', 'labour', { company: 'Electrical', location: 'Level 2', week: longAgo }),
    { title: 'Pour deck', status: 'complete' },
  ]);
  const { Concrete, Electrical } = project.companies;
  await project.send([{ kind: 'company', targetId: Electrical, set: { deleted: true, reassignTo: Concrete } }]);
  await signIn(page, project.owner, project.path('insights'));
  const total = page.getByTestId('insights-ppc');
  await expect(total).toContainText(/100%.*1 of 1/);

  await field(page, 'Period').selectOption({ label: 'Whole job' });
  await expect(page.getByTestId('company-figures')).toHaveText([
    /Concrete.*100%/,
    /Electrical \(deleted\).*0%.*Labour/,
  ]);
  await expect(page.getByTestId('reason-bar')).toContainText(/Electrical \(deleted\)\s\(1\)\s+Level 2\s\(1\)/);
  await field(page, 'Company').selectOption({ label: 'Electrical (deleted)' });
  await expect(total).toContainText(/0%.*0 of 1/);

  await field(page, 'Company').selectOption({ label: 'All companies' });
  await field(page, 'Period').selectOption(daysOf(longAgo, project)[3].slice(0, 7));
  await expect(total).toContainText(/0%.*0 of 1/);
});

test('a slip shows only in Insights, where it lowers kept as promised and has its reason @phone', async ({
  page,
  project,
}) => {
  const [id] = await project.addActivities([
    { title: 'Pour deck', status: 'committed' },
    { title: 'Place rebar', status: 'complete' },
    { title: 'Strip forms', status: 'complete', day: addDays(project.today, -1), fresh: true },
  ]);
  const tomorrow = addDays(project.today, 1);
  const set = { plannedStart: tomorrow, plannedFinish: tomorrow };
  await project.send([
    {
      kind: 'activity',
      targetId: id,
      week: project.thisWeek,
      set,
      reason: { category: 'weather', note: 'Frost until noon' },
    },
    { kind: 'activity', targetId: id, week: project.thisWeek, set: { status: 'complete' } },
  ]);
  await signIn(page, project.owner, project.path());
  await expect(page.getByTestId('ppc')).toHaveText(/100%.*3 of 3$/);
  await openTab(page, 'Commitments');
  await expect(page.getByTestId('commitment')).toHaveCount(3);
  await expect(page.getByTestId('commitment').filter({ hasText: /slipped|added after/i })).toHaveCount(0);

  await openTab(page, 'Insights');
  await expect(page.getByTestId('insights-kept')).toContainText(/50%.*1 of 2 · 1 slipped · 1 added after/);
  await expect(page.getByTestId('reason-bar')).toHaveCount(0);
  await page.getByTestId('slip-bar').click();
  await expect(page.getByRole('dialog')).toContainText(/Concrete.*Level 1.*Pour deck.*Frost until noon/s);
});
