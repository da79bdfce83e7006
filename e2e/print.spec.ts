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

test('Insights prints on one page, however many companies and reasons it has, and its misses follow @desktop', async ({
  page,
  planner,
}) => {
  const companies = Array.from({ length: 40 }, (_, number) => `${TRADES[number % 3]} ${number}`);
  const project = await seedProject(planner, { companies });
  const weekOf = (number: number) => addWeeks(project.thisWeek, -1 - (number % 30));
  const ids = await project.addActivities(
    Array.from({ length: 160 }, (_, number): ActivitySeed => ({
      title: `Task ${number}`,
      company: companies[number % 40],
      week: weekOf(number),
    })),
  );
  await project.send(
    ids.slice(0, 90).map((targetId, number) => {
      const week = weekOf(number);
      const [, day] = daysOf(week, project);
      const category = REASON_CATEGORIES[number % 9];
      const slip = { set: { plannedStart: day, plannedFinish: day }, ...(category && { reason: { category } }) };
      return { kind: 'activity', targetId, week, at: `${day}T12:00:00Z`, ...slip };
    }),
  );
  await project.send(
    ids.flatMap((targetId, number) => {
      const result = { kind: 'activity', targetId, week: weekOf(number) } as const;
      if (number % 7 < 4) return { ...result, set: { status: 'complete' } };
      const reason = { category: REASON_CATEGORIES[number % 8] };
      return number % 7 < 6 ? { ...result, set: { status: 'incomplete' }, reason } : [];
    }),
  );
  await signIn(page, planner, project.path());
  await openTab(page, 'Insights');
  await field(page, 'Period').selectOption({ label: 'Whole job' });
  for (const format of ['Letter', 'A4'] as const) {
    const pages = await printed(page, format);
    for (const text of pages.slice(1)) expect(text).toContain('Misses and their notes');
    expect(
      pages
        .slice(1)
        .join()
        .match(/Task \d+/g),
    ).toHaveLength(160 - 92);
    expect(pages[0]).toMatch(
      /Whole job.*92 of 160.*And \d+ more companies.*No reason yet.*Reasons for slips.*No reason given/s,
    );
  }
});

test('six weeks and the constraints print in the other language, and export @desktop', async ({ page, project }) => {
  const [id] = await project.addActivities([{ title: 'Frame walls' }, { title: 'Pour deck', status: 'committed' }]);
  const days = [1, 2, 3].flatMap((count) => daysOf(addWeeks(project.thisWeek, count), project).slice(0, 5));
  await project.send([
    { kind: 'constraint', targetId: 'rfi', set: { name: 'RFI 042', responsible: 'Architect', note: 'Sleeve at C4' } },
    { kind: 'activity', targetId: id, set: { days, attach: ['rfi'] } },
  ]);
  await signIn(page, project.owner, project.path());
  await page.getByRole('radio', { name: '6 weeks' }).click();
  await button(page, 'Print or share').click();
  const options = sheet(page, 'Print or share');
  await expect(button(options, 'Print')).toBeEnabled();
  expect(await printed(page, 'Letter')).toEqual([
    expect.stringMatching(/6-week lookahead.*Pour deck.*Frame walls.*RFI 042/s),
  ]);
  await options.getByRole('radio', { name: 'Constraints' }).click();
  await options.getByRole('radio', { name: 'Español' }).click();
  expect(await printed(page, 'A4')).toEqual([
    expect.stringMatching(/Restricciones abiertas.*RFI 042.*Architect.*Frame walls.*Sleeve at C4/s),
  ]);

  const [download] = await Promise.all([page.waitForEvent('download'), button(options, /^Lookahead/).click()]);
  expect(download.suggestedFilename()).toMatch(/^Riverside Clinic - Lookahead - 6 weeks from [\d-]+\.xlsx$/);
  const { Sheets } = read(await readFile(await download.path()));
  expect(utils.sheet_to_json(Sheets.Lookahead, { raw: false })).toMatchObject([
    { Activity: 'Pour deck', [project.today]: 'X' },
    { Activity: 'Frame walls', Constraints: 'RFI 042', [days[0]]: 'o', Finish: days.at(-1) },
  ]);
  expect(utils.sheet_to_json(Sheets.Constraints)).toMatchObject([{ Constraint: 'RFI 042', Status: 'Open' }]);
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
