import type { Page } from '@playwright/test';
import { expect, openTab, seedProject, signIn, test, toast } from './support';
import { button } from './support/account';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const dialog = (page: Page) => page.getByRole('dialog');
const live = (rows) => rows.filter((row) => !row.deleted);

/** As a person would: one entry straight after the other, with no pause and no tap between them. */
async function enter(page: Page, name: string, ...entries: string[]) {
  await field(page, name).click();
  for (const entry of entries) await page.keyboard.type(`${entry}\n`);
}

async function askToDelete(page: Page, name: string) {
  await button(page, `Edit ${name}`).click();
  await button(page, 'Delete').click();
}

test('Acceptance check 2: a new project with 2 companies, 2 locations and 1 code shows 2 empty lanes', async ({
  page,
  planner,
}) => {
  await signIn(page, planner);
  await page.getByRole('button', { name: 'New project' }).first().click();
  await dialog(page).getByRole('textbox').first().fill('Harbour School');
  await dialog(page)
    .getByRole('button', { name: /Create/ })
    .click();
  await openTab(page, 'Setup');
  await enter(page, 'New company', 'Concrete', 'Electrical');
  await enter(page, 'New location', 'Level 1', 'Level 2');
  await enter(page, 'New code', '03-100', 'Formwork');
  await expect(button(page, 'Edit 03-100 · Formwork')).toBeVisible();

  await openTab(page, 'Board');
  await expect(page.getByTestId('lane')).toHaveText([/Concrete/, /Electrical/]);
  await expect(page.getByTestId('card')).toHaveCount(0);

  const [{ id }] = (await planner.api('GET', '/projects')).projects;
  await expect
    .poll(() => planner.api('GET', `/projects/${id}/snapshot`))
    .toMatchObject({
      companies: [
        { name: 'Concrete', colour: '#64748b' },
        { name: 'Electrical', colour: '#f59e0b' },
      ],
      locations: [{ name: 'Level 1' }, { name: 'Level 2' }],
      workBreakdowns: [{ code: '03-100', title: 'Formwork' }],
    });
});

test('an empty, overlong or repeated entry is named, and what was typed stays @phone', async ({
  page,
  planner,
  project,
}) => {
  await signIn(page, planner, project.path('setup'));
  const companies = page.getByRole('region', { name: 'Companies' });
  for (const [typed, message] of [
    ['  ', 'Name is required'],
    ['x'.repeat(81), 'Name can have at most 80 characters'],
    [' eléctrical ', 'This is already in the list'],
  ]) {
    await field(page, 'New company').fill(typed);
    await button(page, 'Add company').click();
    await expect(companies.getByRole('alert')).toHaveText(message);
    await expect(field(page, 'New company')).toHaveValue(typed);
  }
  await expect(companies.getByRole('button', { name: /^Edit/ })).toHaveCount(2);
});

test('locations nest three levels deep, and one in use cannot be deleted', async ({ page, planner, project }) => {
  await project.addActivities([{ title: 'Pour deck', location: 'Level 2' }]);
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Add inside Level 1').click();
  await page.keyboard.type('East\nWest\n');
  await button(page, 'Add inside Level 1 › East').click();
  await page.keyboard.type('Room 101\n');
  await expect(button(page, 'Edit Level 1 › East › Room 101')).toBeVisible();
  await expect(button(page, 'Add inside Level 1 › East › Room 101')).toHaveCount(0);

  for (const inUse of ['Level 1', 'Level 2']) {
    await askToDelete(page, inUse);
    await expect(toast(page)).toContainText('cannot be deleted');
    await button(page, 'Dismiss').click();
    await button(page, 'Close').click();
  }
  await askToDelete(page, 'Level 1 › West');
  await page.getByRole('dialog', { name: 'Delete West?' }).getByRole('button', { name: 'Delete' }).click();
  await expect
    .poll(async () => live((await project.snapshot()).locations).map(({ name, depth }) => `${depth} ${name}`))
    .toEqual(['1 Level 1', '1 Level 2', '2 East', '3 Room 101']);
});

test('deleting a company reassigns its activities, after a confirmation', async ({ page, planner, project }) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }, { title: 'Form stair' }]);
  await signIn(page, planner, project.path('setup'));
  const confirmation = page.getByRole('dialog', { name: 'Delete Concrete?' });
  const chooseHeir = () =>
    page
      .getByRole('dialog', { name: /takes the 2 activities/ })
      .getByRole('button', { name: 'Electrical' })
      .click();

  await askToDelete(page, 'Concrete');
  await chooseHeir();
  await expect(confirmation).toContainText('Its 2 activities move to Electrical');
  await confirmation.getByRole('button', { name: 'Cancel' }).click();
  await expect(field(page, 'Name')).toHaveValue('Concrete');

  await button(page, 'Delete').click();
  await chooseHeir();
  await confirmation.getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Edit Concrete')).toHaveCount(0);
  const { Electrical } = project.companies;
  await expect
    .poll(async () => (await project.snapshot()).activities.map(({ companyId }) => companyId))
    .toEqual([Electrical, Electrical]);

  await askToDelete(page, 'Electrical');
  await expect(toast(page)).toContainText('Add another company first');
});

test('a form saves only what was changed, and keeps it while another planner edits @desktop', async ({
  page,
  planner,
  project,
}) => {
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Concrete').click();
  await page.getByRole('radio', { name: 'Teal' }).press('Space');
  await project.send([{ kind: 'company', targetId: project.companies.Concrete, set: { name: 'Structures' } }]);
  await expect(field(page, 'Name')).toHaveValue('Structures');

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await project.snapshot()).companies[0])
    .toMatchObject({ name: 'Structures', colour: '#14b8a6' });
  await expect(button(page, 'Edit Structures')).toBeFocused();
});

test('the name, week start and time zone are edited offline and arrive later @phone', async ({
  page,
  context,
  planner,
}) => {
  const project = await seedProject(planner, { weekStartDay: 1 });
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Riverside Clinic').click();
  await field(page, 'Project name').fill('');
  await context.setOffline(true);
  await page.getByRole('combobox', { name: 'Week start day' }).selectOption({ label: 'Sunday' });
  await page.getByRole('combobox', { name: 'Time zone' }).selectOption({ label: 'Lima (America)' });
  await button(page, 'Save').click();
  await expect(page.getByText('Name is required')).toBeVisible();

  await field(page, 'Project name').fill('Clínica <b>Norte</b>');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Clínica <b>Norte</b>' })).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  await context.setOffline(false);
  await expect
    .poll(async () => (await project.snapshot()).project)
    .toMatchObject({ name: 'Clínica <b>Norte</b>', weekStartDay: 0, timeZone: 'America/Lima' });
});

test('a new start day shows its weeks first, and working days are chosen @phone', async ({
  page,
  context,
  planner,
  project,
}) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await signIn(page, planner, project.path('setup'));
  await button(page, 'Edit Riverside Clinic').click();
  const weekStartDay = (project.weekStartDay + 1) % 7;
  await page.getByRole('combobox', { name: 'Week start day' }).selectOption(String(weekStartDay));
  const days = page.getByRole('group', { name: 'Working days' }).getByRole('checkbox');
  for (const day of await days.all()) await day.uncheck();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose at least one working day')).toBeVisible();
  await days.nth(5).check();

  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(dialog(page).last()).toContainText(
    /keep their days.*This week: .*\(7 days\).*Next week: .*\((8|1) days?\)/s,
  );
  await button(page, 'Change the start day').click();
  await expect(dialog(page)).toHaveCount(0);
  await expect(page.getByText('This takes effect when it reaches the server')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(async () => (await project.snapshot()).project).toMatchObject({ weekStartDay, workingDays: [6] });
  await expect(page.getByText('This takes effect when it reaches the server')).toBeHidden();
});

test('a deleted code leaves its activities with none @desktop', async ({ page, planner, project }) => {
  await project.addActivities([{ title: 'Pour deck', code: '03-100' }]);
  await signIn(page, planner, project.path('setup'));
  await askToDelete(page, '03-100 · Work 03-100');
  const confirmation = page.getByRole('dialog', { name: 'Delete 03-100?' });
  await expect(confirmation).toContainText('The activity that has this code will have none');
  await confirmation.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(async () => live((await project.snapshot()).workBreakdowns)).toEqual([]);
});

test('after a lapse the setup can be read but not edited @phone', async ({ page, planner, project }) => {
  await signIn(page, planner, project.path('setup'));
  await expect(field(page, 'New company')).toBeVisible();
  await planner.api('DELETE', '/subscription');
  await expect(field(page, 'New company')).toHaveCount(0);
  await expect(button(page, 'Edit Concrete')).toBeDisabled();
  await expect(button(page, 'Edit Riverside Clinic')).toBeDisabled();
});
