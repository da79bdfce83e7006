import { readFile } from 'node:fs/promises';
import { read, utils } from '@e965/xlsx';
import type { Page } from '@playwright/test';
import { addDays, addWeeks, daysOf } from '../models/plan/weeks';
import { REASON_CATEGORIES } from '../models/types';
import { button, field, sheet } from './activity/steps';
import {
  type ActivitySeed,
  expect,
  expectAccessible,
  openTab,
  seedProject,
  signIn,
  test,
  waitUntilInstalled,
} from './support';

/** Prints as the browser's own Print does. Gives the text of each page that the app laid out, and the PDF's own count. */
async function printed(page: Page, format: 'Letter' | 'A4') {
  const pdf = (await page.pdf({ format })).toString('latin1');
  const [width, height] = (/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/.exec(pdf) ?? []).slice(1).map(Number);
  expect(width).toBeGreaterThan(height);
  const pages = await page.evaluate(() =>
    [...(window as any).printRoot.querySelectorAll('.page')].map((each: Element) => each.textContent as string),
  );
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(pages.length);
  return pages;
}

// The pages lie in a closed shadow root, which nothing but its maker can read.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { attachShadow } = Element.prototype;
    Element.prototype.attachShadow = function (options) {
      return ((window as any).printRoot = attachShadow.call(this, options));
    };
  }),
);

const TRADES = ['Concrete', 'Electrical', 'Mechanical and Fire Protection Contractors'];
const LONG = 'Install hangers, sleeves and seismic bracing for the chilled water mains above the corridor ceiling';

test('80 promises print whole on either paper, under the filter, and a page for each company @desktop', async ({
  page,
  planner,
}) => {
  const project = await seedProject(planner, { companies: TRADES });
  const week = Array.from({ length: 80 }, (_, number): ActivitySeed => ({
    title: `<b>Task ${number}.</b> ${number % 4 === 0 ? LONG : ''}`,
    company: TRADES[number % 3],
    location: number < 6 ? 'Level 2' : 'Level 1',
    day: addDays(project.today, number % 3),
  }));
  await project.addActivities([
    ...week,
    { title: 'Pour stair', week: addWeeks(project.thisWeek, -1), status: 'complete' },
  ]);
  await signIn(page, planner, project.path());
  await button(page, 'Print or share').click();
  const options = sheet(page, 'Print or share');
  await expect(button(options, 'Print')).toBeEnabled();
  await expectAccessible(page);

  for (const format of ['Letter', 'A4'] as const) {
    const pages = await printed(page, format);
    expect(new Set(pages.join().match(/<b>Task \d+\./g)).size).toBe(80);
    for (const [index, text] of pages.entries()) {
      expect(text).toMatch(/Weekly work plan.*Last week’s PPC 100% \(1 of 1\).*Reason if not/s);
      expect(text).toContain(`page ${index + 1} of ${pages.length}`);
    }
  }

  await options.getByRole('checkbox', { name: 'A page for each company' }).click();
  await page.evaluate(() => (window.print = () => void ((window as any).askedToPrint = true)));
  await button(options, 'Print').click();
  await expect(options).toBeHidden();
  expect(await page.evaluate(() => (window as any).askedToPrint)).toBe(true);
  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Level 2' }).click();
  await button(page, 'Done').click();
  const handouts = await printed(page, 'A4');
  expect(handouts.map((text) => text.match(/Task \d+/g)?.length)).toEqual([2, 2, 2]);
  expect(handouts[1]).toContain('Riverside Clinic · Electrical · Level 2');
});

test('Insights prints on one page, however many companies and reasons it has @desktop', async ({ page, planner }) => {
  const companies = Array.from({ length: 40 }, (_, number) => `${TRADES[number % 3]} ${number}`);
  const project = await seedProject(planner, { companies });
  const ids = await project.addActivities(
    Array.from({ length: 160 }, (_, number): ActivitySeed => ({
      title: `Task ${number}`,
      company: companies[number % 40],
      week: addWeeks(project.thisWeek, -1 - (number % 30)),
      status: number % 7 < 4 ? 'complete' : number % 7 < 6 ? 'incomplete' : 'committed',
      reason: { category: REASON_CATEGORIES[number % 8] },
    })),
  );
  await project.send(
    ids.slice(0, 90).map((targetId, number) => {
      const week = addWeeks(project.thisWeek, -1 - (number % 30));
      const day = daysOf(week, project)[1];
      const category = REASON_CATEGORIES[number % 9];
      const set = { plannedStart: day, plannedFinish: day };
      return { kind: 'activity', targetId, week, set, ...(category && { reason: { category } }) };
    }),
  );
  await signIn(page, planner, project.path());
  await openTab(page, 'Insights');
  await field(page, 'Period').selectOption({ label: 'Whole job' });
  for (const format of ['Letter', 'A4'] as const) {
    const pages = await printed(page, format);
    expect(pages).toHaveLength(1);
    expect(pages[0]).toMatch(
      /Whole job.*92 of 160.*And \d+ more companies.*No reason yet.*Reasons for slips.*No reason given/s,
    );
  }
});

test('the week and the whole job export with no signal @phone', async ({ page, context, project }) => {
  await project.addActivities([
    { title: '=Pour deck', status: 'incomplete', reason: { category: 'weather', note: 'Rain all day' } },
    { title: 'Strip forms', week: addWeeks(project.thisWeek, -1), status: 'complete' },
    { title: 'Set panels', company: 'Electrical' },
  ]);
  await signIn(page, project.owner, project.path());
  await expect(page.getByTestId('ppc')).toContainText('0 of 1');
  await waitUntilInstalled(page);
  await context.setOffline(true);
  await page.reload();

  async function exported(scope: string, file: RegExp) {
    await button(page, 'Print or share').click();
    await page.getByRole('radio', { name: scope }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: file }).click(),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  const job = await exported('Whole job', /\.xlsx/);
  expect(job.name).toBe(`Riverside Clinic - Whole job ${project.today}.xlsx`);
  expect(utils.sheet_to_json(read(job.bytes).Sheets.Plan, { raw: false })).toMatchObject([
    { Activity: 'Strip forms', Status: 'Complete' },
    { Activity: '=Pour deck', Start: project.today, Reason: 'Weather', Note: 'Rain all day' },
    { Activity: 'Set panels', Status: 'Backlog' },
  ]);
  const week = (await exported('Week shown', /backlog \(\.csv/)).bytes.toString();
  expect(week).toMatch(/'=Pour deck.*Set panels/s);
  expect(week).not.toContain('Strip forms');
});
