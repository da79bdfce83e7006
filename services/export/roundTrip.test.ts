import fc from 'fast-check';
import { createInstance } from 'i18next';
import { expect, test } from 'vitest';

import en from '@/locales/en';
import es from '@/locales/es';
import { DAYS, planner, promised, setup, waiting, WEEK } from '@/models/board/testing/plan';
import { remove } from '@/models/changes/drafts';
import { planImport } from '@/models/import/plan/planImport';
import { inOrder } from '@/models/plan/days';
import { NO_FILTER } from '@/models/plan/filters';
import type { Activity } from '@/models/types';

import { Office } from '../import/testing/office';
import { read } from '../import/testing/sheets';
import { constraintTable, lookaheadTable } from './lookaheadTables';
import { exportTables } from './tables';
import { writeCsv, writeXlsx } from './writeFiles';

const i18n = createInstance();
i18n.init({ resources: { en: { translation: en }, es: { translation: es } } });

const AWKWARD = [
  ...['=SUM(A1:A9)', "'=quoted", '-1 level', '+ extras', '@home', "'tis", 'Pour, "cure"; strip', 'Año  nuevo 🏗️'],
  ...['Total', 'Activity', 'Week 2', '007', '1/2', '2027-01-04', 'TRUE', 'N/A', '-', '<b>&amp;', 'Bay_x0041_', 'Pour'],
];
const text = fc.constantFrom(...AWKWARD);

const details = fc.record({
  title: text,
  locationId: fc.constantFrom('Level 1', 'East', 'Roof'),
  wbsId: fc.constantFrom(null, 'code'),
  crewSize: fc.constantFrom(null, 0, 12),
  reference: fc.option(text, { freq: 2 }),
  description: fc.option(
    text.map((line) => `${line}\n${line}`),
    { freq: 2 },
  ),
});
const backlogValues = fc.record({
  companyId: fc.constantFrom('Concrete', 'Electrical'),
  ownerId: fc.constantFrom(null, 'Maria', 'Amir', 'Vera'),
  days: fc.subarray(['2026-02-03', '2027-01-02', '2027-01-12', '2027-01-14', '2027-03-28', '2027-11-07']),
});
const promiseValues = fc.record({
  companyId: fc.constantFrom('Concrete', 'Gone'),
  outcome: fc.constantFrom('complete' as const, 'incomplete' as const),
  reason: fc.record({ category: fc.constant('weather' as const), note: text }),
});

/** In the backlog, promised, or back in the backlog after a promise. */
const activities = fc
  .array(fc.tuple(details, fc.option(backlogValues, { freq: 3 }), fc.option(promiseValues, { freq: 2 })), {
    minLength: 1,
    maxLength: 8,
  })
  .map((seeds) =>
    seeds.map(([own, backlog, promise], number): Activity => {
      const id = `activity-${number}`;
      if (!promise) return waiting(id, { ...own, ...backlog });
      const card = promised(id, 0, 2, own, promise);
      const days = inOrder([...card.days, ...(backlog?.days ?? [])]);
      return backlog ? { ...card, ...backlog, days, finished: false, committedWeek: null, status: 'backlog' } : card;
    }),
  );

const OPTIONS = { me: planner, fallbacks: {}, whole: true, usualSource: 'Lookahead' };
const NO_CHANGE = { drafts: [], differing: [], leftOut: [], missing: [], droppedLinks: 0 };

test.each([
  ['xlsx', 'en'],
  ['xlsx', 'es'],
  ['csv', 'en'],
  ['csv', 'es'],
])('an export as .%s in %s, imported into the same project, changes nothing', async (format, language) => {
  await fc.assert(
    fc.asyncProperty(activities, async (some) => {
      const all = [...some, waiting('=Pour deck')];
      const source = {
        setup,
        all: () => all,
        deleted: () => [],
        activity: (id: string) => all.find((each) => each.id === id),
        week: () => all,
        backlog: () => all.filter(({ committedWeek }) => committedWeek === null),
      };
      const { plan, ppc } = exportTables(i18n.getFixedT(language), source, [WEEK], {
        thisWeek: WEEK,
        filter: NO_FILTER,
      });
      const sheet = await read(format === 'xlsx' ? writeXlsx([plan, ppc]) : new TextEncoder().encode(writeCsv(plan)));
      expect(planImport(sheet, source, { ...OPTIONS, today: DAYS[2] })).toMatchObject(NO_CHANGE);
      expect(sheet.rows.map(({ title }) => title)).toContain('=Pour deck');
    }),
    { seed: 7, numRuns: 60 },
  );
});

test.each(['en', 'es'])('a Lookahead workbook in %s changes nothing, and an edit in it is shown', async (language) => {
  const office = new Office();
  await office.bringIn([
    'ID,Activity,Company,Location,Crew,Pred,Constraints,Start,Finish',
    'A1,Form,Concrete,Roof,4,,,2027-01-07,2027-01-12',
    'A2,Form,Concrete,Level 1,4,,RFI 042,2027-01-13,2027-01-19',
    'A3,Pour,Concrete,Roof,6,A1,RFI 042,2027-01-20,2027-03-05',
  ]);
  office.promise(office.task('Form'), office.today);
  const { plan, tasks, today } = office;
  const source = {
    ...plan,
    backlog: () => tasks,
    week: (week: string) => tasks.filter(({ promises }) => promises.some((each) => each.week === week)),
  };
  const [t, selection] = [i18n.getFixedT(language), { thisWeek: '2027-W02', filter: NO_FILTER }];
  const table = lookaheadTable(t, source, ['2027-W02', '2027-W03'], selection);
  const log = constraintTable(t, source, selection);
  const outcomeOf = async (...tables: (typeof table)[]) =>
    planImport(await read(writeXlsx(tables)), plan, { ...OPTIONS, today });

  expect(await outcomeOf(table, log)).toMatchObject({ ...NO_CHANGE, source: null, same: { length: 3 } });
  expect(await outcomeOf(log)).toMatchObject(NO_CHANGE);
  table.rows.find(([title]) => title === 'Pour')![4] = 9;
  expect((await outcomeOf(table)).differing).toMatchObject([{ differences: [{ ours: 6, theirs: 9, cause: 'both' }] }]);

  const pour = table.rows.find(([title]) => title === 'Pour')!;
  pour[pour.indexOf('o') - 1] = 'o';
  expect((await read(writeXlsx([table]))).badValues).toMatchObject([{ title: 'Pour', why: 'strayMarks' }]);

  office.edit([remove(office.task('Pour'))]);
  expect(await outcomeOf(table)).toMatchObject({ drafts: [], added: [{ title: 'Pour', unticked: 'deleted' }] });
});
