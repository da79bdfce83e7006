import { read, utils } from '@e965/xlsx';
import { createInstance } from 'i18next';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import en from '@/locales/en';
import { promised, setup, waiting, WEEK } from '@/models/board/testing/plan';
import { fileName } from '@/models/export/fileName';
import { NO_FILTER } from '@/models/plan/filters';

import { exportTables } from './tables';
import { writeCsv, writeXlsx } from './writeFiles';

const i18n = createInstance();
i18n.init({ lng: 'en', resources: { en: { translation: en } } });

const promises = [
  promised('=SUM(A1:A9)', 0, 1, { crewSize: 8, wbsId: 'code' }, { outcome: 'complete' }),
  promised(
    'Strip forms',
    2,
    2,
    {},
    { outcome: 'incomplete', reason: { category: 'labour', note: 'Two ill,\n"one" away' } },
  ),
  promised('Set panels', 3, 4, { companyId: 'Electrical', locationId: 'East' }, { slipped: true, slippedDays: 2 }),
];
const backlog = [waiting('Año nuevo'), waiting("'-1 level", { days: ['2027-03-28', '2027-03-29'] })];
const source = { setup, week: () => promises, backlog: () => backlog };
const tablesUnder = (filter = NO_FILTER) => exportTables(i18n.t, source, [WEEK], { thisWeek: WEEK, filter });

test('a PPC is rounded as on the screens', () => {
  const many = Array.from({ length: 250 }, (_, index) =>
    promised(`T${index}`, 0, 0, {}, { outcome: index ? 'complete' : 'incomplete' }),
  );
  const { ppc } = exportTables(i18n.t, { ...source, week: () => many }, [WEEK], { thisWeek: WEEK, filter: NO_FILTER });
  expect(utils.sheet_to_json(read(writeXlsx([ppc])).Sheets.PPC, { raw: false })[0]).toMatchObject({ PPC: '99%' });
});

test('a workbook has every promise, the backlog and PPC, with dates as dates and formulas as text', () => {
  const { plan, ppc } = tablesUnder();
  const book = read(writeXlsx([plan, ppc]), { cellNF: true });
  expect(book.SheetNames).toEqual(['Plan', 'PPC']);
  expect(utils.sheet_to_json(book.Sheets.Plan, { raw: false })).toMatchObject([
    {
      Week: WEEK,
      Activity: '=SUM(A1:A9)',
      Code: '03-100',
      Start: '2027-01-04',
      Finish: '2027-01-05',
      Status: 'Complete',
    },
    { Activity: 'Strip forms', Status: 'Incomplete', Reason: 'Labour', Note: 'Two ill,\n"one" away', Owner: 'Maria' },
    { Activity: 'Set panels', Location: 'Level 1 › East', Status: 'Committed', Slipped: 'Yes', 'Days slipped': '2' },
    { Activity: "'-1 level", Start: '2027-03-28', Status: 'Backlog' },
    { Activity: 'Año nuevo', Status: 'Backlog' },
  ]);
  const { B2: title, G2: start, A5: backlogWeek } = book.Sheets.Plan;
  expect([title.t, title.f, backlogWeek]).toEqual(['s', undefined, undefined]);
  expect(start).toMatchObject({ t: 'n', v: 46391, z: 'yyyy-mm-dd' });
  expect(utils.sheet_to_json(book.Sheets.PPC).map((row: any) => [row.Company, row.PPC, row.Counted, row.Open])).toEqual(
    [
      ['Concrete', 0.5, 2, 0],
      ['Electrical', undefined, 0, 1],
      ['Total', 0.5, 2, 1],
    ],
  );
});

test('a CSV file is marked as UTF-8, and guards what a spreadsheet would run', () => {
  const text = writeCsv(tablesUnder().plan);
  expect(text[0]).toBe('\ufeff');
  expect(parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Activity: "'=SUM(A1:A9)", Start: '2027-01-04', Crew: '8' },
    { Note: 'Two ill,\n"one" away' },
    { Activity: 'Set panels' },
    { Activity: "''-1 level", Week: '' },
    { Activity: 'Año nuevo', Start: '' },
  ]);
});

test('a filter narrows the promises, the backlog and PPC alike', () => {
  const { plan, ppc } = tablesUnder({ ...NO_FILTER, locationIds: ['Level 1'] });
  expect(plan.rows.map(([, title]) => title)).toEqual(['Set panels']);
  expect(ppc.rows.map((row) => row[3])).toEqual(['Electrical', 'Total']);
});

test('a project’s name cannot take a file out of its folder', () => {
  expect(fileName('../Clínica: "A/B" 100%?', '🏗️', 'Week of 2027-01-04')).toBe('Clínica A B 100 - Week of 2027-01-04');
});
