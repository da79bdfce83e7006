import type { Page } from '@playwright/test';
import { addDays } from '../models/plan/weeks';
import { expect, seedProject, signIn, test, type TestProject, toast } from './support';
import {
  backlogCard,
  card,
  gripOf,
  handOn,
  isPhone,
  lane,
  middleOf,
  openTray,
  outline,
  pointIn,
  ppc,
  scroller,
  tray,
} from './support/board';

// Today is day 2 of every test project's week.
const open = async (page: Page, project: TestProject, user = project.owner) => {
  await signIn(page, user, project.path());
  await expect(page.getByTestId('lane').first()).toBeVisible();
  return handOn(page);
};
const stored = (project: TestProject, title: string) => expect.poll(() => project.activity(title));
const scrolled = (page: Page) =>
  scroller(page).evaluate(({ scrollLeft, scrollTop }) => ({ x: scrollLeft, y: scrollTop }));
const manyLanes = Array.from({ length: 30 }, (_, index) => `Trade ${index + 1}`);

test('a card goes to another day and lane with its length, is not opened by the drop, and Undo takes it back', async ({
  page,
  project,
}) => {
  const { today, companies } = project;
  await project.addActivities([{ title: 'Pour deck', day: addDays(today, -1), days: 2, fresh: true }]);
  const hand = await open(page, project);

  await hand.lift(card(page, 'Pour deck'));
  await hand.moveTo(await pointIn(page, 'Electrical', 2));
  await expect(page.getByTestId('drop-caption')).toContainText(/2 days.*Now with Electrical/s);
  const preview = await page.getByTestId('drop-preview').boundingBox();
  await hand.up();
  const moved = { companyId: companies.Electrical, plannedStart: today, plannedFinish: addDays(today, 1) };
  await stored(project, 'Pour deck').toMatchObject(moved);
  const landed = await lane(page, 'Electrical').getByTestId('card').boundingBox();
  expect([landed.x - preview.x, preview.width - landed.width]).toEqual([3, 6]);
  await expect(page).toHaveURL(/\/board$/);
  await expect(page.getByRole('form')).toHaveCount(0);

  await toast(page).getByRole('button', { name: 'Undo' }).click();
  await stored(project, 'Pour deck').toMatchObject({ companyId: companies.Concrete, plannedStart: addDays(today, -1) });
});

test('a long press that goes nowhere changes nothing and opens nothing, and the next tap opens the card', async ({
  page,
  project,
}) => {
  const [id] = await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  const { rev } = await project.activity('Pour deck');
  const hand = await open(page, project);
  await hand.lift(card(page, 'Pour deck'));
  await hand.up();
  await expect(page.getByTestId('card-in-hand')).toHaveCount(0);
  await page.waitForTimeout(400);
  await expect(page).toHaveURL(/\/board$/);

  await (isPhone(page) ? card(page, 'Pour deck').tap() : card(page, 'Pour deck').click());
  await expect(page).toHaveURL(new RegExp(`/activities/${id}\\?week=${project.thisWeek}`));
  expect(await project.activity('Pour deck')).toMatchObject({ rev });
});

test('a backlog card dropped on a day asks for an owner, then is committed', async ({ page, project }) => {
  await project.addActivities([{ title: 'Form stair' }]);
  const hand = await open(page, project);
  await openTray(page);
  await hand.drag(backlogCard(page, 'Form stair'), await pointIn(page, 'Concrete', 2));
  await page
    .getByRole('dialog', { name: 'Owner required' })
    .getByRole('button', { name: /Maria Reyes/ })
    .click();
  await expect(card(page, 'Form stair')).toBeVisible();
  await expect(backlogCard(page, 'Form stair')).toHaveCount(0);
  await stored(project, 'Form stair').toMatchObject({ status: 'committed', plannedStart: project.today });
});

test('75% stays 75% after the miss is dragged to the backlog, and its card stays', async ({ page, project }) => {
  await project.addActivities([
    { title: 'Missed pour', status: 'incomplete' },
    ...['A', 'B', 'C'].map((title) => ({ title, company: 'Electrical', status: 'complete' as const })),
  ]);
  const hand = await open(page, project);
  await expect(ppc(page)).toHaveText('75%PPC so far3 of 4');
  await hand.drag(card(page, 'Missed pour'), await middleOf(tray(page)));
  await stored(project, 'Missed pour').toMatchObject({ status: 'backlog', committedWeek: null });
  await expect(card(page, 'Missed pour')).toContainText('Materials');
  await expect(ppc(page)).toHaveText('75%PPC so far3 of 4');
});

test('an open promise dragged to the backlog asks what becomes of it', async ({ page, project }) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  const hand = await open(page, project);
  await hand.drag(card(page, 'Pour deck'), await middleOf(tray(page)));
  await page.getByRole('button', { name: /^Withdrawn/ }).click();
  await expect(ppc(page)).toHaveText('—PPC so far1 withdrawn');
  await expect(outline(page, 'Pour deck')).toContainText('Withdrawn');
});

test('a last-planner’s drop on another company is refused, and says why', async ({ page, project }) => {
  const foreman = await project.addMember('Amir Khan', 'lastPlanner', 'Electrical');
  await project.addActivities([{ title: 'Set panels', company: 'Electrical', status: 'committed', owner: foreman }]);
  const hand = await open(page, project, foreman);
  await expect(page.getByTestId('lane').first()).toHaveAccessibleName('Electrical');
  await hand.lift(card(page, 'Set panels'));
  await hand.moveTo(await pointIn(page, 'Concrete', 2));
  await expect(page.getByTestId('drop-refused')).toBeVisible();
  await hand.up();
  await expect(toast(page)).toContainText('You can only plan your own company’s work.');
  await expect(lane(page, 'Electrical').getByTestId('card')).toHaveCount(1);
});

test('a card held at the edge scrolls the board to the last lane, and lands there', async ({ page, planner }) => {
  const project = await seedProject(planner, { companies: manyLanes });
  await project.addActivities([{ title: 'Pour deck', status: 'committed', fresh: true }]);
  const hand = await open(page, project);
  const view = await scroller(page).boundingBox();
  await hand.lift(card(page, 'Pour deck'));
  await hand.moveTo({ x: view.x + view.width - 4, y: view.y + view.height - 4 });
  await expect
    .poll(() => scroller(page).evaluate((each) => each.scrollHeight - each.clientHeight - each.scrollTop))
    .toBeLessThan(1);
  await expect(page.getByTestId('day-4')).toBeInViewport({ ratio: 0.9 });
  await hand.moveTo(await pointIn(page, 'Trade 30', 4));
  await hand.up();
  const landed = { companyId: project.companies['Trade 30'], plannedStart: addDays(project.today, 2) };
  await stored(project, 'Pour deck').toMatchObject(landed);
});

test('a swipe that starts on a card scrolls, with day heads and lane names in view @phone', async ({
  page,
  planner,
}) => {
  const project = await seedProject(planner, { companies: manyLanes });
  await project.addActivities([
    { title: 'Frame corridor walls', company: 'Trade 4', day: addDays(project.today, -1), days: 4 },
  ]);
  const hand = await open(page, project);
  const swipe = async (x: number, y: number) =>
    hand.swipe({ x: 300, y: (await gripOf(card(page, 'Frame corridor walls'))).y }, { x, y });
  await swipe(0, -200);
  expect((await scrolled(page)).y).toBeGreaterThan(100);
  await swipe(-280, 0);
  await swipe(-280, 0);
  await expect(page.getByTestId('day-1')).not.toBeInViewport();
  await expect(page.getByTestId('day-4')).toBeInViewport({ ratio: 1 });
  await expect(lane(page, 'Trade 4').getByText('Trade 4')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Frame corridor walls')).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL(/\/board$/);
  expect(await project.activity('Frame corridor walls')).toMatchObject({ plannedStart: addDays(project.today, -1) });
});

test('a mouse drags without waiting, also after the keyboard, and Escape puts the card back @desktop', async ({
  page,
  project,
}) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  const hand = await open(page, project);
  const dragTo = async (column: number) => {
    await hand.down(await gripOf(card(page, 'Pour deck')));
    await hand.moveTo(await pointIn(page, 'Concrete', column));
    await expect(page.getByTestId('drop-preview')).toBeVisible();
  };
  await card(page, 'Pour deck').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Pour deck' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(card(page, 'Pour deck')).toBeFocused();
  await dragTo(0);
  await page.keyboard.press('Escape');
  await hand.up();
  await expect(toast(page)).toHaveCount(0);
  await dragTo(4);
  await hand.up();
  await page.getByRole('dialog', { name: 'Why is it later?' }).getByRole('button', { name: 'Weather' }).click();
  await stored(project, 'Pour deck').toMatchObject({ plannedStart: addDays(project.today, 2) });
});

test('an update from another device waits until the card is dropped, and both edits stand', async ({
  page,
  project,
}) => {
  const [id] = await project.addActivities([{ title: 'Pour deck', company: 'Electrical', status: 'committed' }]);
  const hand = await open(page, project);
  const target = await pointIn(page, 'Electrical', 1);
  await hand.lift(card(page, 'Pour deck'));
  await project.addActivities(['A', 'B', 'C'].map((title) => ({ title, status: 'committed' })));
  await project.send([
    { kind: 'activity', targetId: id, set: { title: 'Pour slab' } },
    { kind: 'project', targetId: project.id, set: { name: 'Renamed meanwhile' } },
  ]);
  await expect(page.getByRole('heading', { name: 'Renamed meanwhile' })).toBeVisible();
  expect(await pointIn(page, 'Electrical', 1)).toEqual(target);
  await hand.moveTo(target);
  await hand.up();
  const both = { companyId: project.companies.Electrical, plannedStart: addDays(project.today, -1) };
  await stored(project, 'Pour slab').toMatchObject(both);
  await expect(page.getByTestId('card')).toHaveCount(4);
});

test('a drop does not pull back a card that somebody moved during the drag', async ({ page, project }) => {
  const [targetId] = await project.addActivities([{ title: 'Pour deck', status: 'committed', fresh: true }]);
  const hand = await open(page, project);
  await hand.lift(card(page, 'Pour deck'));
  await hand.moveTo(await pointIn(page, 'Concrete', 1));
  const days = [addDays(project.today, 2)];
  await project.send([{ kind: 'activity', targetId, week: project.thisWeek, set: { days } }]);
  await expect(page.getByTestId('drop-caption')).toContainText('somebody changed it');
  await hand.up();
  await expect(toast(page)).toContainText('somebody changed it');
  expect(await project.activity('Pour deck')).toMatchObject({ days });
});
