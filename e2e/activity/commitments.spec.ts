import { TZDate } from '@date-fns/tz';
import { addDays, addWeeks } from '../../models/plan/weeks';
import { expect, expectAccessible, openTab, seedProject, signIn, test, toast } from '../support';
import { doubleTap } from '../support/doubleTap';
import { button, onServer, reasonPicker, row } from './steps';

const tab = (page) => page.getByRole('tab', { name: 'Commitments' });

test('a past week is closed out from Commitments', async ({ page, project }) => {
  const week = addWeeks(project.thisWeek, -1);
  const owner = await project.addMember('Ana Kim', 'lastPlanner', 'Electrical');
  await project.addActivities([
    { title: 'Pour deck', status: 'committed' },
    { title: 'Strip forms', week },
    { title: 'Set panels', week, company: 'Electrical', owner },
  ]);
  await signIn(page, project.owner, project.path('commitments'));
  await expect(page.getByTestId('commitment')).toContainText(['Strip forms', 'Pour deck']);
  await expect(tab(page)).toContainText('1');

  await page.getByRole('radio', { name: 'Everyone' }).click();
  await expect(tab(page)).toContainText('2');
  await expect(row(page, 'Set panels')).toContainText('Needs reason');
  await expectAccessible(page);
  await button(page, 'Incomplete: Set panels').click();
  await button(reasonPicker(page), 'Materials').click();
  await button(page, 'Complete: Strip forms').dblclick();
  await expect(tab(page)).not.toContainText(/\d/);
  await expect(page.getByTestId('commitments-ppc')).toHaveText(/50%PPC last week.*1 of 2/);
  await expect(page.getByTestId('commitment')).toContainText(['Set panels', 'Strip forms', 'Pour deck']);

  const lastWeek = async () => (await project.owner.api('GET', `/projects/${project.id}/insights`)).weeks.at(-2);
  await expect.poll(lastWeek).toMatchObject({ week, committed: 2, completed: 1 });
  await openTab(page, 'Insights');
  await openTab(page, 'Commitments');
  await expect(page.getByTestId('commitment')).toHaveCount(1);
  await expect(button(page, 'Complete: Pour deck')).toBeVisible();
  await expect(page.getByTestId('commitments-ppc')).toHaveText(/PPC so far.*1 open/);
});

test('a foreman marks their own work with one tap and no signal, and can undo it', async ({ page, project }) => {
  const owner = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
  await project.addActivities([
    { title: 'Pour deck', status: 'committed', owner },
    { title: 'Strip forms', status: 'committed' },
    { title: 'Set panels', status: 'committed', company: 'Electrical' },
  ]);
  await signIn(page, owner, project.path('commitments'));
  await expect(page.getByTestId('commitment')).toContainText(['Pour deck']);
  await expect(page.getByRole('radio')).toHaveText(['Mine', 'My company']);
  await page.getByRole('radio', { name: 'My company' }).click();
  await expect(page.getByTestId('commitment')).toHaveCount(2);

  await page.context().setOffline(true);
  await button(page, 'Complete: Strip forms').click();
  await button(page, 'Undo: Strip forms').click();
  await expect(toast(page)).toContainText('Open again');
  await button(page, 'Complete: Pour deck').click();
  await expect(page.getByTestId('commitments-ppc')).toContainText('1 of 1 · 1 open');
  await expect(row(page, 'Pour deck').getByRole('img', { name: 'Not yet synced' })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ status: 'complete' });
});

test('overdue is read in the project’s zone, wherever the device is', async ({ newDevice, project }) => {
  await project.addActivities([
    { title: 'Due yesterday', day: addDays(project.today, -1) },
    { title: 'Due today', day: project.today },
  ]);
  // It is midday on site. At either end of the world's zones, at least one device is on another date.
  const zones = ['Pacific/Kiritimati', 'Etc/GMT+12'];
  expect(zones.map((zone) => TZDate.tz(zone).getDate())).not.toEqual(zones.map(() => Number(project.today.slice(-2))));
  for (const timezoneId of zones) {
    const page = await newDevice({ timezoneId });
    await signIn(page, project.owner, project.path('commitments'));
    await expect(row(page, 'Due yesterday')).toContainText('Overdue');
    await expect(row(page, 'Due today')).not.toContainText('Overdue');
    await expect(page.getByRole('heading', { name: 'Due today' })).toBeVisible();
  }
});

test('thousands of commitments draw only the rows near the screen @phone', async ({ page, project }) => {
  const titles = Array.from({ length: 2000 }, (_, index) => `Task ${String(index).padStart(4, '0')}`);
  await project.addActivities(titles.map((title) => ({ title, week: addWeeks(project.thisWeek, -1) })));
  await signIn(page, project.owner, project.path('commitments'));
  await expect(tab(page)).toContainText('2000');
  await button(page, 'Complete: Task 0001').click();
  await expect(tab(page)).toContainText('1999');
  expect(await page.getByTestId('commitment').count()).toBeLessThan(150);
});

test('with nothing promised, Commitments leads to the board', async ({ page, project }) => {
  await signIn(page, project.owner, project.path('commitments'));
  await expect(page.getByText('You have no commitments this week')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open the board').click();
  await expect(page).toHaveURL(/\/board/);
});

test('the huddle lists today’s and overdue work by company, and every view takes the filter', async ({
  page,
  project,
}) => {
  const owner = await project.addMember('Ana Kim', 'lastPlanner', 'Electrical');
  const electrical = { company: 'Electrical', owner };
  await project.addActivities([
    { title: 'Set panels', week: addWeeks(project.thisWeek, -1), ...electrical },
    { title: 'Pull wire', day: project.today, days: 2, location: 'Level 2', ...electrical },
    { title: 'Test circuits', day: addDays(project.today, 1), ...electrical },
    { title: 'Pour deck', day: addDays(project.today, -1) },
  ]);
  await signIn(page, project.owner, project.path('commitments'));
  const rows = page.getByTestId('commitment');
  await button(page, 'Complete: Pour deck').click();
  await expect(page.getByText('A commitment that is not in this list needs a reason.')).toBeVisible();
  await expect(page.getByText('Nothing is left to close out')).toBeHidden();

  await openTab(page, 'Daily huddle');
  await expect(rows).toHaveText([/Pour deck/, /Set panels/, /Pull wire/]);
  await expect(page.getByRole('heading', { name: /Concrete|Electrical/ })).toHaveText(['Concrete', 'Electrical']);
  await expectAccessible(page);
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Level 2' }).click();
  await button(page, 'Done').click();
  await expect(rows).toHaveText([/Pull wire/]);

  await openTab(page, 'My week');
  await expect(page.getByText('Nothing here matches the filter')).toBeVisible();
  await button(page, 'Show all').click();
  await expect(rows).toHaveText([/Set panels/, /Pour deck/, /Pull wire/, /Test circuits/]);
});

test('the huddle shows seven companies on a phone, each with its crew for the day @phone', async ({
  page,
  planner,
}) => {
  const companies = ['Concrete', 'Framing', 'Electrical', 'Plumbing', 'Mechanical', 'Drywall', 'Painting'];
  const project = await seedProject(planner, { companies, locations: ['Level 2', 'Level 2 › East wing'] });
  const work = { location: 'Level 2 › East wing', day: project.today };
  await project.addActivities([
    ...companies.map((company) => ({ title: `${company} rough-in`, company, ...work, set: { crewSize: 3 } })),
    { title: 'Touch up', company: 'Painting', ...work, set: { crewSize: 2 } },
    { title: 'Top coat', company: 'Painting', day: addDays(project.today, 1), set: { crewSize: 9 } },
  ]);
  await signIn(page, planner, project.path('commitments'));
  await openTab(page, 'Daily huddle');
  const headings = page.getByTestId('agenda-heading');
  await expect(headings.first()).toHaveText('ConcreteCrew today: 3');
  await expect(headings.last()).toHaveText('PaintingCrew today: 5');
  await expect(page.getByTestId('commitment').nth(6)).toBeInViewport({ ratio: 1 });
  const undo = button(page, 'Undo: Concrete rough-in');
  await doubleTap(page, button(page, 'Complete: Concrete rough-in'), 200, () => undo.waitFor());
  await button(page, 'Complete: Framing rough-in').click();
  await expect(undo).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('commitment').nth(6)).toBeInViewport({ ratio: 1 });
});

test('a row shows work that is already done, and its Undo never hides a miss @phone', async ({ page, project }) => {
  const foreman = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
  const week = addWeeks(project.thisWeek, -1);
  const [id] = await project.addActivities([
    { title: 'Strip forms', week },
    { title: 'Pour deck', status: 'incomplete' },
  ]);
  const moved = { committedWeek: project.thisWeek, plannedStart: project.today, plannedFinish: project.today };
  await project.send([{ kind: 'activity', targetId: id, week, set: moved }]);
  const at = new Date(Date.now() - 60_000).toISOString();
  await project.send([{ kind: 'activity', targetId: id, week, set: { status: 'complete' }, at }], foreman);
  await signIn(page, project.owner, project.path('commitments'));
  const ppc = page.getByTestId('commitments-ppc');
  await expect(row(page, 'Strip forms')).toContainText(/already/i);
  await expect(ppc).toHaveText(/0 of 1$/);
  await expect(button(page, /: Strip forms$/)).toHaveCount(0);

  await button(page, 'Re-plan next week: Pour deck').click();
  await expect(row(page, 'Pour deck')).toContainText('Re-planned');
  await button(page, 'Undo: Pour deck').click();
  await expect(row(page, 'Pour deck')).toContainText('Needs reason');
  await expect(ppc).toContainText('0 of 1');
});
