import type { Page } from '@playwright/test';
import { addDays } from '../models/plan/weeks';
import { expect, expectAccessible, seedProject, signIn, test, toast } from './support';
import { backlogCard, card, isPhone, lane, openTray, ppc } from './support/board';
import { tapsFor } from './support/taps';

const form = (page: Page) => page.getByRole('form', { name: 'Quick add' });
const title = (page: Page) => form(page).getByRole('textbox', { name: 'Title' });
/** The lowest empty place of a lane on a day from 0 to 6. */
const emptyDay = async (page: Page, laneName: string, column: number) => {
  const day = await page.getByTestId(`day-${column}`).getByTestId('day-name').innerText();
  return lane(page, laneName)
    .getByRole('button', { name: `Add to ${laneName} on ${day}` })
    .last();
};
const enter = async (page: Page, text: string) => {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
};

test('a tap on an empty day, then a title and Enter for each promise', async ({ page, project }) => {
  const foreman = await project.addMember('Amir Khan', 'lastPlanner', 'Electrical');
  await signIn(page, project.owner, project.path());
  await (await emptyDay(page, 'Electrical', 2)).click();
  await expect(title(page)).toBeFocused();
  await enter(page, 'Pull feeders');
  await form(page).getByLabel('Location').selectOption({ label: 'Level 2' });
  const threeDays = form(page).getByRole('radio', { name: '3 d' });
  await ((await threeDays.count()) ? threeDays.click() : form(page).getByLabel('Length').selectOption('3'));
  await expect(title(page)).toBeFocused();
  await enter(page, '  Set panels ');
  await expect(ppc(page)).toContainText('2 open');
  await expectAccessible(page);

  await page.reload();
  await (await emptyDay(page, 'Concrete', 2)).click();
  await enter(page, 'Pour deck');
  const { today, locations, owner } = project;
  const remembered = { locationId: locations['Level 2'], plannedStart: today, plannedFinish: addDays(today, 2) };
  await expect.poll(() => project.activity('Pour deck')).toMatchObject({ ...remembered, ownerId: owner.id });
  expect(await project.activity('Set panels')).toMatchObject({ ...remembered, ownerId: foreman.id });
  expect(await project.activity('Pull feeders')).toMatchObject({ status: 'committed', plannedFinish: today });

  await toast(page).getByRole('button', { name: 'Undo' }).click();
  await expect(card(page, 'Pour deck')).toHaveCount(0);
});

test('a meeting enters 90 promises with 30 taps @desktop', async ({ page, planner }) => {
  const companies = ['Concrete', 'Electrical', 'Plumbing', 'Drywall', 'HVAC', 'Paint'];
  const project = await seedProject(planner, { companies });
  await signIn(page, planner, project.path());
  await expect(lane(page, 'Paint')).toBeVisible();
  const taps = await tapsFor(page, async () => {
    for (const company of companies) {
      for (let column = 0; column < 5; column++) {
        const day = await emptyDay(page, company, column);
        await day.click();
        for (const job of [1, 2, 3]) {
          await page.keyboard.insertText(`${company} ${column}.${job}`);
          await page.keyboard.press('Enter');
        }
      }
    }
  });
  await expect(ppc(page)).toContainText('90 open');
  expect(taps).toBe(30);
  await expect.poll(async () => (await project.snapshot()).activities.length).toBe(90);
  const fourthDay = { companyId: project.companies.Paint, plannedStart: addDays(project.today, 1) };
  expect(await project.activity('Paint 3.2')).toMatchObject(fourthDay);
});

test('quick add takes the filter’s code, an owner, a crew and pasted lines, and hands all to the full form', async ({
  page,
  project,
}) => {
  await project.addMember('Amir Khan', 'lastPlanner', 'Electrical');
  await signIn(page, project.owner, project.path());
  await page.getByRole('button', { name: 'Filter' }).click();
  for (const name of ['Electrical', '03-100']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await (await emptyDay(page, 'Electrical', 2)).click();
  if (isPhone(page)) await form(page).getByRole('button', { name: 'Owner, code and crew' }).click();
  await form(page).getByRole('combobox', { name: 'Owner' }).selectOption({ label: 'Maria Reyes' });
  const crew = form(page).getByRole('textbox', { name: 'Crew' });
  await crew.fill('four');
  await expect(form(page).getByRole('alert')).toContainText('Crew');
  await crew.fill('4');
  await title(page).fill('Pull feeders↵Set panels');
  await page.keyboard.press('Enter');
  const held = { wbsId: project.codes['03-100'], crewSize: 4, ownerId: project.owner.id, plannedStart: project.today };
  for (const each of ['Pull feeders', 'Set panels'])
    await expect.poll(() => project.activity(each)).toMatchObject(held);

  await title(page).fill('Terminate');
  await form(page)
    .getByRole('button', { name: /full form/i })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => project.activity('Terminate')).toMatchObject({ ...held, status: 'committed' });
  await expect(title(page)).toHaveValue('');
});

test('another company starts without the last one’s code and crew @desktop', async ({ page, project }) => {
  await signIn(page, project.owner, project.path());
  await page.getByRole('button', { name: 'New activity' }).click();
  await form(page).getByRole('combobox', { name: 'Code' }).selectOption({ index: 1 });
  await form(page).getByRole('textbox', { name: 'Crew' }).fill('4');
  await form(page).getByLabel('Location').selectOption({ label: 'Level 2' });
  await enter(page, 'Pour deck');
  await form(page).getByLabel('Company').selectOption({ label: 'Electrical' });
  await enter(page, 'Set panels');
  await expect.poll(() => project.activity('Set panels')).toMatchObject({ wbsId: null, crewSize: null });
  expect(await project.activity('Pour deck')).toMatchObject({ wbsId: project.codes['03-100'], crewSize: 4 });

  await form(page).getByRole('textbox', { name: 'Crew' }).fill('2');
  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('checkbox', { name: 'Concrete' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'New activity' }).click();
  await enter(page, 'Strip forms');
  const filtered = { companyId: project.companies.Concrete, crewSize: null };
  await expect.poll(() => project.activity('Strip forms')).toMatchObject(filtered);
});

test('added in the tray it has no owner, and the search finds it', async ({ page, project }) => {
  await project.addActivities([{ title: 'Light fixtures' }]);
  await signIn(page, project.owner, project.path());
  await openTray(page);
  await page.getByRole('button', { name: 'Add an activity…' }).click();
  await enter(page, 'Hormigón de losa');
  await expect.poll(() => project.activity('Hormigón de losa')).toMatchObject({ status: 'backlog', ownerId: null });
  await page.getByLabel('Search all activities').fill(' LOSA hormigon');
  await expect(page.getByTestId('backlog-card')).toHaveCount(1);
  await expect(backlogCard(page, 'Hormigón de losa')).toBeVisible();
});

test('a bad title is named beside the field, and neither it, an update nor closing loses the text', async ({
  page,
  project,
}) => {
  await signIn(page, project.owner, project.path());
  await page.getByRole('button', { name: 'New activity' }).click();
  await enter(page, '  ');
  await expect(form(page).getByRole('alert')).toHaveText('Title is required');
  await title(page).fill('x'.repeat(121));
  await page.keyboard.press('Enter');
  await expect(form(page).getByRole('alert')).toHaveText('Title can have at most 120 characters');
  await expect(title(page)).toHaveValue('x'.repeat(121));

  await title(page).fill('Half a ');
  await project.addActivities([{ title: 'From the office', status: 'committed' }]);
  await expect(card(page, 'From the office')).toBeVisible();
  await page.keyboard.type('title');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'New activity' }).click();
  await expect(title(page)).toHaveValue('Half a title');
});

test('a week is planned by keyboard alone @desktop', async ({ page, project }) => {
  await project.addActivities([{ title: 'Form stair', owner: project.owner }]);
  await signIn(page, project.owner, project.path());
  await expect(lane(page, 'Concrete')).toBeVisible();
  const tabTo = async (target: ReturnType<Page['locator']>, key = 'Tab') => {
    for (
      let presses = 0;
      presses < 40 && !(await target.evaluate((each) => each === document.activeElement));
      presses++
    ) {
      await page.keyboard.press(key);
    }
    await expect(target).toBeFocused();
  };
  await tabTo(page.getByRole('button', { name: 'New activity' }));
  await page.keyboard.press('Enter');
  await enter(page, 'Pour deck');
  await tabTo(form(page).getByLabel('Company'));
  await page.keyboard.press('ArrowDown');
  await tabTo(form(page).getByLabel('Day', { exact: true }));
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await tabTo(title(page), 'Shift+Tab');
  await enter(page, 'Set panels');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'New activity' })).toBeFocused();

  await tabTo(backlogCard(page, 'Form stair'));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('dialog').getByRole('button', { name: /^Commit/ }));
  await page.keyboard.press('Enter');
  await expect.poll(() => project.activity('Form stair')).toMatchObject({ status: 'committed' });
  const planned = { companyId: project.companies.Electrical, plannedStart: addDays(project.today, 2) };
  expect(await project.activity('Set panels')).toMatchObject(planned);
  expect(await project.activity('Pour deck')).toMatchObject({ plannedStart: project.today });
});
