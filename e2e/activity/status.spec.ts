import { addDays, addWeeks } from '../../models/plan/weeks';
import { expect, expectAccessible, signIn, test, toast } from '../support';
import { button, field, onServer, openSeeded, reasonPicker, sheet } from './steps';

test('Acceptance check 3: a commit is blocked with "Owner required" until an owner is set', async ({
  page,
  project,
}) => {
  const { detail } = await openSeeded(page, project, { title: 'Pour deck' });
  await button(detail, 'Commit').click();
  await expectAccessible(page);
  await button(sheet(page, 'Owner required'), 'Cancel').click();
  await expect(detail.getByTestId('backlog-status')).toHaveText('Backlog');

  await field(detail, 'Owner').selectOption({ label: 'Maria Reyes' });
  await button(detail, 'Commit').click();
  await expect(detail.getByTestId('status')).toHaveText('Committed');
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({
    status: 'committed',
    ownerId: project.owner.id,
    committedWeek: project.thisWeek,
    plannedStart: project.today,
  });
});

test('Commit takes its week from the board, and its owner from the list it offers @phone', async ({
  page,
  project,
}) => {
  const foreman = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
  const [id] = await project.addActivities([{ title: 'Pour deck' }]);
  const committedWeek = addWeeks(project.thisWeek, 2);
  await signIn(page, project.owner, project.path(`activities/${id}?week=${committedWeek}`));
  await button(page, 'Commit').click();
  await sheet(page, 'Owner required').getByRole('button', { name: 'Juan Ortiz' }).click();
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ committedWeek, ownerId: foreman.id });
});

test('Acceptance check 4: Incomplete opens the reason picker, and cancelling leaves it committed', async ({
  page,
  project,
}) => {
  const { detail } = await openSeeded(page, project, { title: 'Set panels', status: 'committed' });
  await button(detail, 'Incomplete').click();
  await expect(reasonPicker(page)).toBeVisible();
  await expectAccessible(page);
  await button(reasonPicker(page), 'Cancel').click();
  await expect(detail.getByTestId('status')).toHaveText('Committed');

  await button(detail, 'Incomplete').click();
  await field(reasonPicker(page), 'Note (optional)').fill('  Panels not delivered ');
  await button(reasonPicker(page), 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(reasonPicker(page), 'Materials').click();
  await expect(detail.getByTestId('status')).toHaveText('Incomplete');
  await expect(detail.getByTestId('history')).toContainText('Marked it incomplete');
  await expectAccessible(page);

  await field(detail, 'Reason').selectOption({ label: 'Weather' });
  await expect.poll(onServer(project, 'Set panels')).toMatchObject({
    promises: [{ outcome: 'incomplete', reason: { category: 'weather', note: 'Panels not delivered' } }],
  });
});

test('Acceptance check 5: three of four complete is 75%, and stays 75% after the miss is re-planned', async ({
  page,
  project,
}) => {
  const titles = ['Strip forms', 'Place rebar', 'Patch columns', 'Pour deck'];
  await project.addActivities(titles.map((title) => ({ title, status: 'committed' })));
  await signIn(page, project.owner, project.path());
  const card = (title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });
  const close = (title: string) => button(sheet(page, title), 'Close').click();

  for (const title of titles.slice(0, 3)) {
    await card(title).click();
    await button(sheet(page, title), 'Complete').click();
    await expect(page.getByTestId('status')).toHaveText('Complete');
    await close(title);
    await button(toast(page), 'Dismiss').click();
  }
  await card('Pour deck').click();
  await button(sheet(page, 'Pour deck'), 'Incomplete').click();
  await button(reasonPicker(page), 'Weather').click();
  await close('Pour deck');
  await expect(page.getByTestId('ppc')).toContainText(/75%.*3 of 4/);

  await button(toast(page), 'Re-plan next week').click();
  await expect
    .poll(onServer(project, 'Pour deck'))
    .toMatchObject({ status: 'committed', committedWeek: addWeeks(project.thisWeek, 1) });
  await page.reload();
  await expect(page.getByTestId('ppc')).toContainText(/75%.*3 of 4/);
  const { weeks } = await project.owner.api('GET', `/projects/${project.id}/insights`);
  expect(weeks.at(-1)).toMatchObject({ ppc: 0.75, committed: 4 });
});

test('Acceptance check 9: a viewer opens an activity and finds no edit controls', async ({ page, project }) => {
  const viewer = await project.addMember('Olga Lind', 'viewer');
  await project.addActivities([{ title: 'Pour deck', status: 'committed', set: { crewSize: 6 } }]);
  await signIn(page, viewer, project.path());
  await page.getByRole('button', { name: /^Pour deck/ }).click();
  const detail = sheet(page, 'Pour deck');
  await expect(detail).toContainText('Level 1');
  await expect(detail.getByTestId('history')).toContainText('Maria Reyes');
  await expect(detail.getByRole('button')).toHaveAccessibleName('Close');
  await expect(detail.locator('input, select, textarea')).toHaveCount(0);
  await expectAccessible(page);

  await page.goto(project.path('commitments'));
  await expect(page.getByTestId('commitment').getByRole('button')).toHaveCount(1);
});

test('a last-planner edits only their own company’s work @phone', async ({ page, project }) => {
  const foreman = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
  const [own, other] = await project.addActivities([
    { title: 'Pour deck', status: 'committed' },
    { title: 'Set panels', status: 'committed', company: 'Electrical' },
  ]);
  await signIn(page, foreman, project.path(`activities/${own}`));
  await expect(field(sheet(page, 'Pour deck'), 'Company').getByRole('option')).toHaveText(['Concrete']);
  await page.goto(project.path(`activities/${other}`));
  await expect(sheet(page, 'Set panels')).toContainText('Only Electrical and the planners can change this activity.');
  await expect(sheet(page, 'Set panels').getByRole('button')).toHaveAccessibleName('Close');
});

test('Undo takes back a wrong tap, from the toast and from the activity', async ({ page, project }) => {
  const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
  const status = detail.getByTestId('status');
  await button(detail, 'Complete').click();
  await expect(status).toHaveText('Complete');
  await button(toast(page), 'Undo').click();
  await expect(status).toHaveText('Committed');

  await button(detail, 'Incomplete').click();
  await button(reasonPicker(page), 'Labour').click();
  await button(toast(page), 'Dismiss').click();
  await button(detail, 'Undo').click();
  await expect(status).toHaveText('Committed');
  await expect(detail.getByTestId('history').getByText(/^Undid/)).toHaveCount(2);
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ promises: [{ outcome: null, reason: null }] });
});

test('on a faded card the status buttons act on that card’s week', async ({ page, project }) => {
  const lastWeek = addWeeks(project.thisWeek, -1);
  const { id, detail } = await openSeeded(page, project, { title: 'Pour deck', week: lastWeek, status: 'incomplete' });
  await button(detail, 'Re-plan this week').click();
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ committedWeek: project.thisWeek });

  await page.goto(project.path(`activities/${id}?week=${lastWeek}`));
  await field(detail, 'Reason').selectOption({ label: 'Inspection' });
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({
    status: 'committed',
    promises: [
      { week: lastWeek, reason: { category: 'inspection' } },
      { week: project.thisWeek, outcome: null },
    ],
  });
  await detail.getByTestId('task-weeks').getByRole('button').last().click();
  await expect(detail.getByTestId('status')).toHaveText('Committed');
});

test('Undo on a faded card leaves a miss, and gives back what Complete took @desktop', async ({ page, project }) => {
  const nextWeek = addWeeks(project.thisWeek, 1);
  const { id, detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'incomplete' });
  await button(detail, 'Re-plan next week').click();
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ committedWeek: nextWeek });

  await page.goto(project.path(`activities/${id}?week=${project.thisWeek}`));
  await button(detail, 'Undo').click();
  await expect(toast(page)).toContainText('Now a miss that needs a reason');
  await button(detail, 'Complete').click();
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ committedWeek: project.thisWeek });
  await button(toast(page), 'Dismiss').click();
  await button(detail, 'Undo').click();
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ committedWeek: nextWeek, status: 'committed' });
  await button(detail, 'Close').click();
  await expect(page.getByTestId('ppc')).toContainText(/0%.*0 of 1/);
});

test('work moved by somebody who had not seen it completed is already done @phone', async ({ page, project }) => {
  const foreman = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
  const { id, detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed', owner: foreman });
  const nextWeek = addWeeks(project.thisWeek, 1);
  const day = addDays(project.today, 7);
  const move = { committedWeek: nextWeek, plannedStart: day, plannedFinish: day };
  await project.send([{ kind: 'activity', targetId: id, week: project.thisWeek, set: move }]);
  const at = new Date(Date.now() - 60_000).toISOString();
  await project.send(
    [{ kind: 'activity', targetId: id, week: project.thisWeek, set: { status: 'complete' }, at }],
    foreman,
  );

  await page.goto(project.path(`activities/${id}?week=${nextWeek}`));
  await expect(detail).toContainText(/Already done in .*, so it counts as nothing here/);
  await expect(button(detail, 'Incomplete')).toBeHidden();
  await detail.getByTestId('task-weeks').getByRole('button').first().click();
  await expect(detail.getByTestId('status')).toHaveText('Complete');
  await expect
    .poll(onServer(project, 'Pour deck'))
    .toMatchObject({ committedWeek: project.thisWeek, status: 'complete' });
});

test('arrow keys in the Reason menu save only the reason that is left there @desktop', async ({ page, project }) => {
  const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'incomplete' });
  const menu = field(detail, 'Reason');
  // The sheet takes the focus as it finishes opening.
  await expect(detail.locator(':focus')).toHaveCount(1);
  // A change may be sent twice, and is applied once.
  const sent = new Map<string, string>();
  page.on('request', (request) => {
    if (!request.url().endsWith('/changes')) return;
    for (const change of request.postDataJSON().changes) sent.set(change.id, JSON.stringify(change));
  });
  const saved: string[] = [];
  for (const [step, leave] of [
    ['ArrowDown', 'Tab'],
    ['ArrowUp', 'Escape'],
  ]) {
    await menu.focus();
    for (let count = 0; count < 2; count++) await page.keyboard.press(step);
    const category = await menu.inputValue();
    saved.push(category);
    await page.keyboard.press(leave);
    await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ promises: [{ reason: { category } }] });
  }
  expect([...sent.values()]).toEqual(saved.map((category) => expect.stringContaining(`"category":"${category}"`)));
});
