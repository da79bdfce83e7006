import { addDays, addWeeks } from '../../models/plan/weeks';
import { expect, expectAccessible, signIn, test, toast } from '../support';
import { button, field, onServer, openSeeded, reasonPicker, sheet } from './steps';

test('bad input is named beside its field, and the form keeps what was typed', async ({ page, project }) => {
  const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
  await field(detail, 'Title').fill('   ');
  await field(detail, 'Crew size').fill('-1');
  await field(detail, 'Planned finish').fill(addDays(project.today, -1));
  await field(detail, 'Description').fill('Pump at six');
  await button(detail, 'Save').click();
  await expect(field(detail, 'Title')).toHaveAccessibleDescription('Title is required');
  await expect(field(detail, 'Crew size')).toHaveAccessibleDescription(
    'Crew size must be a whole number from 0 to 999',
  );
  await expect(field(detail, 'Planned finish')).toHaveAccessibleDescription('Finish must be on or after the start');
  await expectAccessible(page);

  await field(detail, 'Title').fill('x'.repeat(121));
  await expect(field(detail, 'Title')).toHaveAccessibleDescription('Title can have at most 120 characters');
  await button(detail, 'Complete').click();
  await expect(detail.getByTestId('status')).toHaveText('Committed');

  await field(detail, 'Title').fill('Pour deck');
  await field(detail, 'Crew size').fill(' 6 ');
  await field(detail, 'Planned finish').fill(addDays(project.today, 4000));
  await expect(field(detail, 'Planned finish')).toHaveAccessibleDescription(/can span at most/);
  await field(detail, 'Planned finish').fill(addDays(project.today, 1));
  await button(detail, 'Save').click();
  // The finish is later than was promised.
  await button(page, 'Weather').click();
  await expect(detail.getByTestId('history')).toContainText('Reason for the slip: Weather');
  await expect
    .poll(onServer(project, 'Pour deck'))
    .toMatchObject({ crewSize: 6, description: 'Pump at six', plannedFinish: addDays(project.today, 1) });
});

test('a remote edit leaves an open form alone, and a save writes only what was changed', async ({ page, project }) => {
  const { id, detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
  const colleague = await project.addMember('Juan Ortiz', 'planner');
  const editRemotely = (set: object) =>
    project.send([{ kind: 'activity', targetId: id, week: project.thisWeek, set }], colleague);

  await editRemotely({ crewSize: 4 });
  await expect(field(detail, 'Crew size')).toHaveValue('4');

  await field(detail, 'Description').fill('Pump at');
  await editRemotely({ crewSize: 9, status: 'complete' });
  await expect(detail.getByTestId('status')).toHaveText('Complete');
  await page.keyboard.type(' six');
  await button(detail, 'Save').click();
  await expect
    .poll(onServer(project, 'Pour deck'))
    .toMatchObject({ description: 'Pump at six', crewSize: 9, status: 'complete' });
  await expect(field(detail, 'Crew size')).toHaveValue('9');
  await expect(detail.getByTestId('history')).toContainText(/Juan Ortiz.*Crew size: 4 → 9/);
});

test('typed text is not lost without a question', async ({ page, project }) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await signIn(page, project.owner, project.path());
  await page.getByRole('button', { name: /^Pour deck/ }).click();
  const detail = sheet(page, 'Pour deck');
  await field(detail, 'Description').fill('Pump at six');

  for (const leave of [() => page.keyboard.press('Escape'), () => page.evaluate(() => history.back())]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(detail, 'Description')).toHaveValue('Pump at six');
  }
  await button(detail, 'Close').click();
  await button(page, 'Discard').click();
  await expect(detail).toBeHidden();
  await expect(page).toHaveURL(/\/board/);
  expect(await project.activity('Pour deck')).toMatchObject({ description: null });
});

test('a lapse keeps what was being typed, and says why it is not saved @phone', async ({ page, project }) => {
  const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
  await field(detail, 'Description').fill('Pump at six');
  await project.owner.api('DELETE', '/subscription');
  await expect(detail).toContainText('Read-only');
  await expect(button(detail, 'Complete')).toBeHidden();
  await button(detail, 'Save').click();
  await expect(toast(page)).toContainText('Not saved');
  await expect(field(detail, 'Description')).toHaveValue('Pump at six');
});

test('the full form makes a new activity', async ({ page, project }) => {
  await signIn(page, project.owner, project.path('activities/new'));
  const form = sheet(page, 'New activity');
  await button(form, 'Save').click();
  await expect(form.getByRole('alert')).toHaveText([
    'Title is required',
    'Company is required',
    'Location is required',
  ]);

  await field(form, 'Title').fill('Set panels');
  await field(form, 'Company').selectOption({ label: 'Electrical' });
  await field(form, 'Location').selectOption({ label: 'Level 2' });
  await field(form, 'Work breakdown').selectOption({ index: 1 });
  await form.getByRole('radio', { name: 'Committed' }).click();
  await expectAccessible(page);
  await button(form, 'Save').click();
  await expect(form).toBeHidden();
  await expect.poll(onServer(project, 'Set panels')).toMatchObject({
    status: 'committed',
    plannedStart: project.today,
    companyId: project.companies.Electrical,
    wbsId: project.codes['03-100'],
  });
});

test('the full form keeps what quick add held @desktop', async ({ page, project }) => {
  await signIn(page, project.owner, project.path());
  await button(page, 'New activity').click();
  await page.keyboard.type('Set panels');
  const quickAdd = page.getByRole('form', { name: 'Quick add' });
  await field(quickAdd, 'Location').selectOption({ label: 'Level 2' });
  await button(page, 'Open the full form').click();
  const form = sheet(page, 'New activity');
  await expect(field(form, 'Title')).toHaveValue('Set panels');
  await field(form, 'Crew size').fill('4');
  await button(form, 'Save').click();
  await expect
    .poll(onServer(project, 'Set panels'))
    .toMatchObject({ crewSize: 4, locationId: project.locations['Level 2'] });
  await expect(quickAdd.getByRole('textbox').first()).toHaveValue('');
});

test('markup in names and notes stays text', async ({ page, project }) => {
  const title = '<img src=x onerror=alert(1)> {{title}} $t(common.save)';
  const note = '<script>alert(2)</script> &amp; {{to}}';
  const owner = await project.addMember('<b>Juan</b>', 'lastPlanner', 'Concrete');
  const reason = { category: 'other' as const, note };
  const { detail } = await openSeeded(page, project, { title, owner, status: 'incomplete', reason });
  const history = detail.getByTestId('history');
  await expect(history).toContainText(`Created “${title}”`);
  await expect(history).toContainText(`Note: ${note}`);
  await expect(history).toContainText('Owner: <b>Juan</b>');
  await expect(detail.locator('img, script, b')).toHaveCount(0);

  await page.goto(project.path('insights'));
  await button(page, 'Other (1)').click();
  await expect(page.getByTestId('commitment')).toContainText(title);
  await expect(page.getByTestId('commitment')).toContainText(note);
});

test('an address that names no activity says so @phone', async ({ page, project }) => {
  await signIn(page, project.owner, project.path('activities/nothing?week=2027-W99'));
  await expect(page.getByText('This activity is not in the plan')).toBeVisible();
  await button(sheet(page, 'Activity'), 'Close').click();
  await expect(page).toHaveURL(/\/board/);
});

test('a date that is none is refused in view, and the stored one stays', async ({ page, project }) => {
  const dates = { plannedStart: '2027-03-01', plannedFinish: '2027-03-02' };
  const { detail } = await openSeeded(page, project, { title: 'Pour deck', set: dates });
  const start = field(detail, 'Planned start');
  await start.pressSequentially('0230');
  await field(detail, 'Description').fill('Pump at six');
  await detail.getByTestId('history').scrollIntoViewIfNeeded();
  await button(detail, 'Save').click();
  await expect(detail.getByText('Planned start is not a whole date, or that day does not exist')).toBeInViewport();
  await expect(detail.getByText('Before saving, correct: Planned start')).toBeInViewport();
  await expect(start).toBeFocused();
  expect(await project.activity('Pour deck')).toMatchObject({ ...dates, description: null });

  await page.goto(project.path('activities/new'));
  const form = sheet(page, 'New activity');
  await field(form, 'Title').fill('\u200b');
  await field(form, 'Planned finish').pressSequentially('02');
  await button(form, 'Save').click();
  await expect(field(form, 'Title')).toHaveAccessibleDescription('Title is required');
  await expect(field(form, 'Planned finish')).toHaveAccessibleDescription(/not a whole date/);
});

test('a form says what changed under it, and drops nothing that it calls saved @phone', async ({ page, project }) => {
  const { id, detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed' });
  const colleague = await project.addMember('Juan Ortiz', 'planner');
  const day = addDays(project.today, 7);
  await field(detail, 'Title').fill('Pour east deck');
  await field(detail, 'Planned start').fill(addDays(project.today, -1));
  const moved = { committedWeek: addWeeks(project.thisWeek, 1), plannedStart: day, plannedFinish: day };
  await project.send([{ kind: 'activity', targetId: id, set: { title: 'Pour slab', ...moved } }], colleague);

  const form = sheet(page, 'Pour slab');
  await expect(form.getByText(/while you were typing.*Title: Pour slab/)).toBeInViewport();
  await field(form, 'Planned start').fill(addDays(day, -1));
  await field(form, 'Planned finish').fill(day);
  await button(form, 'Save').click();
  await expect.poll(onServer(project, 'Pour east deck')).toMatchObject({ ...moved, plannedStart: addDays(day, -1) });
  await expect(page.getByTestId('history')).toContainText(/Pour deck → Pour slab\W*Replaced by another change/);
});

test('a note is edited, saved and undone, and deleted work is restored @phone', async ({ page, project }) => {
  const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'incomplete' });
  await button(detail, 'Edit note').click();
  await field(reasonPicker(page), 'Note (optional)').fill('No rebar');
  await button(reasonPicker(page), 'Save').click();
  await expect
    .poll(onServer(project, 'Pour deck'))
    .toMatchObject({ promises: [{ reason: { category: 'materials', note: 'No rebar' } }] });

  await button(toast(page), 'Undo').click();
  await expect(detail.getByTestId('history')).toContainText(/Undid the change made .*Undone.*Note: No rebar/);

  const [id] = await project.addActivities([{ title: 'Strip forms', set: { reference: 'A1020' } }]);
  await project.send([{ kind: 'activity', targetId: id, set: { deleted: true } }]);
  await page.goto(project.path(`activities/${id}`));
  await expect(page.getByText('Reference: A1020')).toBeVisible();
  await button(sheet(page, 'Strip forms'), 'Restore').click();
  await expect.poll(onServer(project, 'Strip forms')).toMatchObject({ deleted: false });
});

test('the owner list offers those who can mark the work, and follows the company @desktop', async ({
  page,
  project,
}) => {
  const owner = await project.addMember('Juan Ortiz', 'lastPlanner', 'Concrete');
  const ana = await project.addMember('Ana Kim', 'lastPlanner', 'Electrical');
  await project.addMember('Vic Lee', 'viewer');
  const { detail } = await openSeeded(page, project, { title: 'Pour deck', status: 'committed', owner });
  const offered = field(detail, 'Owner').locator('option');
  await expect(offered).toHaveText(['None', 'Juan Ortiz', 'Maria Reyes']);
  await field(detail, 'Company').selectOption({ label: 'Electrical' });
  await expect(offered).toHaveText(['None', 'Ana Kim', 'Maria Reyes']);
  await button(detail, 'Save').click();
  await expect.poll(onServer(project, 'Pour deck')).toMatchObject({ ownerId: ana.id });
});
