import { addDays, addWeeks, daysOf } from '../../models/plan/weeks';
import { expect, expectAccessible, signIn, test, toast } from '../support';
import { button, copiesOf, field, leaveQuestion, onServer, openSeeded, reasonPicker, sheet } from './steps';

async function moveToNextWeek(page, detail) {
  await button(detail, 'Move').click();
  const move = sheet(page, 'Move activity');
  await button(move, 'Next week').click();
  await move.getByRole('button', { name: /^Move to/ }).click();
}

const answer = (page, choice) => leaveQuestion(page).getByRole('button', { name: new RegExp(`^${choice}`) });

test('Move takes a card to any week, day and lane, and Undo brings it back', async ({ page, project }) => {
  const electrician = await project.addMember('Ana Kim', 'lastPlanner', 'Electrical');
  const owner = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
  const [from, to] = [addWeeks(project.thisWeek, 1), addWeeks(project.thisWeek, 6)];
  const { detail } = await openSeeded(page, project, { title: 'Set sleeves', week: from, days: 3, owner });
  await button(detail, 'Move').click();
  const move = sheet(page, 'Move activity');
  await field(move, 'Week').selectOption(to);
  await move.getByRole('radiogroup', { name: 'Start day' }).getByRole('radio').nth(3).click();
  await expect(move.getByRole('radio', { name: '3 days' })).toBeChecked();
  await expect(move).toContainText(/Continues \d/);
  await field(move, 'Company').selectOption({ label: 'Electrical' });
  await expectAccessible(page);
  await move.getByRole('button', { name: /^Move to/ }).click();

  const [plannedStart, plannedFinish] = daysOf(to, project).slice(3);
  await expect(toast(page)).toContainText('Now with Electrical. Owner: Ana Kim');
  await expect
    .poll(copiesOf(project, 'Set sleeves'))
    .toMatchObject([
      { committedWeek: to, days: [plannedStart, plannedFinish, addDays(plannedStart, 4)], ownerId: electrician.id },
    ]);
  await button(toast(page), 'Undo').click();
  await expect
    .poll(copiesOf(project, 'Set sleeves'))
    .toMatchObject([{ committedWeek: from, companyId: project.companies.Concrete, ownerId: owner.id }]);
});

test('Duplicate adds an open copy at another location and week', async ({ page, project }) => {
  const { detail } = await openSeeded(page, project, { title: 'Hang board', status: 'complete', set: { crewSize: 3 } });
  await button(detail, 'Duplicate').click();
  const copy = sheet(page, 'Duplicate activity');
  await button(copy, 'Next week').click();
  await field(copy, 'Location').selectOption({ label: 'Level 2' });
  await copy.getByRole('button', { name: /^Add a copy/ }).click();
  await expect.poll(copiesOf(project, 'Hang board')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ status: 'complete', locationId: project.locations['Level 1'] }),
      expect.objectContaining({
        status: 'committed',
        locationId: project.locations['Level 2'],
        plannedStart: addDays(project.today, 7),
        crewSize: 3,
      }),
    ]),
  );
});

test.describe('leaving a running week', () => {
  test('continue keeps the promise, and adds days to the same task', async ({ page, project }) => {
    const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
    await moveToNextWeek(page, detail);
    await expectAccessible(page);
    await answer(page, 'Continue').click();
    await expect(toast(page)).toContainText(/It stays in its week\. Continues .* Now 2 days in all/);
    await expect
      .poll(copiesOf(project, 'Pour deck'))
      .toMatchObject([{ promises: [{ days: [project.today], left: false }, { days: [addDays(project.today, 7)] }] }]);
  });

  test('missed takes a reason and moves, and one Undo takes back both', async ({ page, project }) => {
    const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
    await moveToNextWeek(page, detail);
    await answer(page, 'Missed').click();
    await button(reasonPicker(page), 'Weather').click();
    await expect.poll(onServer(project, 'Pour deck')).toMatchObject({
      committedWeek: addWeeks(project.thisWeek, 1),
      promises: [{ left: true, cutShort: { category: 'weather' } }, { outcome: null }],
    });
    await button(toast(page), 'Undo').click();
    await expect
      .poll(onServer(project, 'Pour deck'))
      .toMatchObject({ status: 'committed', committedWeek: project.thisWeek });
  });

  test('withdrawn is shown and not counted', async ({ page, project }) => {
    const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
    await button(detail, 'To backlog').click();
    await answer(page, 'Withdrawn').click();
    await expect(detail.getByTestId('backlog-status')).toBeVisible();
    await button(detail, 'Close').click();
    await expect(page.getByTestId('ppc')).toContainText(/—.*1 withdrawn/);
  });

  test('a promise that is not yet firm leaves with no question and no trace @phone', async ({ page, project }) => {
    const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed', fresh: true });
    await button(detail, 'To backlog').click();
    await expect(detail.getByTestId('backlog-status')).toBeVisible();
    await button(detail, 'Close').click();
    await expect(page.getByTestId('ppc')).toContainText('No commitments');
  });

  test('a last-planner cannot withdraw work that is already late @phone', async ({ page, project }) => {
    const owner = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
    const [id] = await project.addActivities([{ title: 'Pour deck', day: addDays(project.today, -1), owner }]);
    await signIn(page, owner, project.path(`activities/${id}`));
    await button(page, 'To backlog').click();
    await expect(answer(page, 'Missed')).toBeVisible();
    await expect(answer(page, 'Withdrawn')).toBeHidden();
  });

  test('an answer does not overwrite work that was completed meanwhile @phone', async ({ page, project }) => {
    const { id, detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
    await button(detail, 'To backlog').click();
    await answer(page, 'Missed').click();
    await project.send([{ kind: 'activity', targetId: id, week: project.thisWeek, set: { status: 'complete' } }]);
    await expect(page.getByTestId('status')).toHaveText('Complete');
    await button(reasonPicker(page), 'Weather').click();
    await expect(toast(page)).toContainText('Not moved');
    await expect(page.getByTestId('status')).toHaveText('Complete');
  });
});

test('backlog work can be deleted and brought back, but not once it has counted', async ({ page, project }) => {
  const [missed] = await project.addActivities([{ title: 'Pour deck', status: 'incomplete' }]);
  const { detail } = await openSeeded(page, project, { title: 'Form stair' });
  await button(detail, 'Delete').click();
  await expect(detail).toBeHidden();
  await expect.poll(copiesOf(project, 'Form stair')).toHaveLength(0);
  await button(toast(page), 'Undo').click();
  await expect.poll(copiesOf(project, 'Form stair')).toHaveLength(1);

  await page.goto(project.path(`activities/${missed}`));
  await button(page, 'To backlog').click();
  await expect(page.getByTestId('backlog-status')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
});
