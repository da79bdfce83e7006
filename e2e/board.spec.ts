import type { Page } from '@playwright/test';
import { addDays, addWeeks, daysOf } from '../models/plan/weeks';
import { expect, expectAccessible, seedProject, signIn, test } from './support';
import { card, gripOf, handOn, isPhone, lane, openTray, ppc, scroller } from './support/board';

const titles = (page: Page, testId = 'card') =>
  expect.poll(() =>
    page.getByTestId(testId).evaluateAll((cards) => cards.map(({ ariaLabel }) => ariaLabel.split(',')[0]).sort()),
  );
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('Acceptance check 6: company A and location X show only A∩X, also after a restart', async ({ page, planner }) => {
  const project = await seedProject(planner, { companies: ['A', 'B'], locations: ['X', 'X › Inner', 'Y'] });
  await project.addActivities([
    { title: 'AX', company: 'A', location: 'X', status: 'complete' },
    { title: 'AX inner', company: 'A', location: 'X › Inner', status: 'committed' },
    { title: 'AY', company: 'A', location: 'Y', status: 'incomplete' },
    { title: 'BX', company: 'B', location: 'X', status: 'committed' },
    { title: 'BY', company: 'B', location: 'Y', status: 'committed' },
    { title: 'AX later', company: 'A', location: 'X' },
    { title: 'BX later', company: 'B', location: 'X' },
  ]);
  await signIn(page, planner, project.path());
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'A', exact: true }).click();
  await page.getByRole('checkbox', { name: 'X', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: 'Inner' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await titles(page).toEqual(['AX', 'AX inner']);

  await page.reload();
  await titles(page).toEqual(['AX', 'AX inner']);
  await expect(ppc(page)).toHaveText('100%PPC so far · filtered1 of 1 · 1 open');
  await openTray(page);
  await titles(page, 'backlog-card').toEqual(['AX later']);

  await button(page, 'Filter · 2').click();
  await button(page, 'Clear all').click();
  await button(page, 'Done').click();
  await expect(ppc(page)).toHaveText('50%PPC so far1 of 2 · 3 open');
});

test('a deleted company leaves the filter, and keeps its lane where it has promises', async ({ page, project }) => {
  await project.addActivities([
    { title: 'Pull feeders', company: 'Electrical', status: 'complete' },
    { title: 'Pour deck', status: 'incomplete' },
  ]);
  await signIn(page, project.owner, project.path());
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Electrical' }).click();
  await button(page, 'Done').click();
  const { Electrical, Concrete } = project.companies;
  await project.send([{ kind: 'company', targetId: Electrical, set: { deleted: true, reassignTo: Concrete } }]);
  await expect(button(page, /^Filter$/)).toBeVisible();
  await expect(lane(page, 'Electrical (deleted)').getByTestId('lane-ppc')).toHaveText('100%');
  await expect(lane(page, 'Concrete').getByTestId('lane-ppc')).toHaveText('0%');
  await button(page, 'Next week').click();
  await expect(page.getByTestId('lane')).toHaveCount(1);
});

test('a past week shows what needs a reason, and the way back is one tap', async ({ page, project }) => {
  const week = addWeeks(project.thisWeek, -1);
  const [id] = await project.addActivities([
    { title: 'Forgotten', week },
    { title: 'Done then', week, status: 'complete' },
    { title: 'Pour deck', location: 'Level 2', code: '03-100', status: 'committed' },
  ]);
  await signIn(page, project.owner, project.path());
  await expect(page.getByTestId('day-2')).toBeInViewport({ ratio: 1 });
  await expect(card(page, 'Pour deck')).toContainText(/Pour deckMRLevel 2 · 03-100/);
  await button(page, 'Previous week').click();
  await expect(ppc(page)).toHaveText('50%PPC1 of 2 · 1 unmarked');
  await expect(card(page, 'Forgotten')).toContainText('Needs reason');
  await expectAccessible(page);
  await card(page, 'Forgotten').click();
  await expect(page).toHaveURL(new RegExp(`/activities/${id}\\?week=${week}`));
  await page.keyboard.press('Escape');

  await button(page, isPhone(page) ? 'Today' : 'This week').click();
  await button(page, 'By company').click();
  await expect(lane(page, 'Level 2').getByTestId('card')).toContainText('Pour deck');
  await page.goto(project.path('board?week=2027-W99'));
  await expect(lane(page, 'Level 2').getByTestId('card')).toContainText('Pour deck');
});

test('a card is marked until its edit has reached the server', async ({ page, context, project }) => {
  await signIn(page, project.owner, project.path());
  await button(page, 'New activity').click();
  await context.setOffline(true);
  await page.keyboard.type('Pour deck\n');
  await expect(card(page, 'Pour deck')).toHaveAccessibleName(/Not yet synced/);
  await context.setOffline(false);
  await expect(card(page, 'Pour deck')).not.toHaveAccessibleName(/Not yet synced/);
});

test('no title is cut, in any script', async ({ page, project }) => {
  const long = [
    'Install overhead cable tray and seismic bracing in the main corridor, from the east stair to the electrical room',
    'INSTALACIÓN DE MAMPARAS Y MARCOS METÁLICOS',
    'W'.repeat(120),
    'Монтаж воздуховодов системы дымоудаления',
    '<b>地下二階の配管工事</b>と検査 🚧',
  ];
  await project.addActivities(long.map((title, index) => ({ title, day: addDays(project.today, index - 2) })));
  await signIn(page, project.owner, project.path());
  for (const title of long) {
    const beyondCard = await card(page, title).evaluate((element) => {
      const { bottom, right } = element.getBoundingClientRect();
      const texts = [...element.querySelectorAll('span')].map((text) => text.getBoundingClientRect());
      return Math.max(...texts.flatMap((text) => [text.bottom - bottom, text.right - right]));
    });
    expect(beyondCard, title).toBeLessThan(0);
  }
});

test('the first drawing of another week has every card that is in view', async ({ page, planner }) => {
  const companies = Array.from({ length: 24 }, (_, index) => `Trade ${index + 1}`);
  const project = await seedProject(planner, { companies });
  const days = daysOf(addWeeks(project.thisWeek, 1), { weekStartDay: 1 });
  await project.addActivities([
    ...companies.map((company) => ({ title: `Now ${company}`, company, day: project.today })),
    ...companies.flatMap((company) => days.map((day) => ({ title: `Next ${company} ${day}`, company, day }))),
  ]);
  await signIn(page, planner, project.path());
  await expect(card(page, 'Now Trade 1')).toBeVisible();
  await scroller(page).evaluate((view) => view.scrollTo({ top: 300, left: 200 }));
  const seen = await scroller(page).evaluateHandle((view) => {
    const drawings: string[][] = [];
    const inView = (each: Element) => {
      const [a, b] = [each.getBoundingClientRect(), view.getBoundingClientRect()];
      const heads = view.firstElementChild.getBoundingClientRect();
      return a.bottom > heads.bottom && a.top < b.bottom && a.right > b.left && a.left < b.right;
    };
    const note = () => {
      const cards = [...view.querySelectorAll('[data-testid=card][aria-label^=Next]')].filter(inView);
      if (cards.length > 0) drawings.push(cards.map(({ ariaLabel }) => ariaLabel));
    };
    new MutationObserver(note).observe(view, { subtree: true, childList: true });
    return drawings;
  });
  await button(page, 'Next week').click();
  await expect.poll(async () => (await seen.jsonValue()).length).toBeGreaterThan(1);
  const drawings = await seen.jsonValue();
  expect(drawings[0]).toEqual(drawings.at(-1));
});

test('a card and a control are dimmed while pressed @desktop', async ({ page, project }) => {
  await project.addActivities([{ title: 'Pour deck', day: project.today }]);
  await signIn(page, project.owner, project.path());
  for (const target of [button(page, 'This week'), card(page, 'Pour deck')]) {
    await target.hover();
    await expect(target).toHaveCSS('opacity', '1');
    await page.mouse.down();
    await expect(target).not.toHaveCSS('opacity', '1');
    await page.mouse.up();
  }
});

test('one-line cards fit twelve trades on one screen @desktop', async ({ page, planner }) => {
  const companies = Array.from({ length: 12 }, (_, index) => `Trade ${index + 1}`);
  const project = await seedProject(planner, { companies });
  await project.addActivities(
    companies.flatMap((company) =>
      ['Rough-in', 'Trim'].map((job) => ({ title: `${job} ${company}`, company, day: project.today })),
    ),
  );
  await signIn(page, planner, project.path());
  await page.getByRole('switch', { name: 'One-line cards' }).click();
  await expect(page.getByTestId('card')).toHaveCount(24);
  await expect(lane(page, 'Trade 1')).toBeInViewport({ ratio: 1 });
  await expect(lane(page, 'Trade 12')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('a viewer can neither add nor lift', async ({ page, project }) => {
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await signIn(page, await project.addMember('Vera Lund', 'viewer'), project.path());
  await openTray(page);
  await expect(card(page, 'Pour deck')).toBeVisible();
  await expect(button(page, /^(Add|New activity)/)).toHaveCount(0);
  await (await handOn(page)).down(await gripOf(card(page, 'Pour deck')));
  await page.waitForTimeout(800);
  await expect(page.getByTestId('card-in-hand')).toHaveCount(0);
});

test('a project without locations leads its planner to Setup', async ({ page, planner }) => {
  const project = await seedProject(planner, { locations: [] });
  await signIn(page, planner, project.path());
  await expect(page.getByText('No locations yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open setup').click();
  await expect(page).toHaveURL(/\/setup$/);
});
