import fc from 'fast-check';
import { createInstance } from 'i18next';
import { expect, test } from 'vitest';

import en from '@/locales/en';
import es from '@/locales/es';
import { DAYS, planner, promised, setup, waiting, WEEK } from '@/models/board/testing/plan';
import { planImport } from '@/models/import/planImport';
import { NO_FILTER } from '@/models/plan/filters';
import type { Activity } from '@/models/types';

import { read } from '../import/testing/sheets';
import { exportTables } from './tables';
import { writeCsv, writeXlsx } from './writeFiles';

const i18n = createInstance();
i18n.init({ resources: { en: { translation: en }, es: { translation: es } } });

const AWKWARD = [
  ...['=SUM(A1:A9)', "'=quoted", '-1 level', '+ extras', '@home', "'tis", 'Pour, "cure"; strip', 'Año  nuevo 🏗️'],
  ...['Total', 'Activity', 'Week 2', '007', '1/2', '2027-01-04', 'TRUE', 'N/A', '-', '<b>&amp;', 'Bay_x0041_', 'Pour'],
];
const text = fc.constantFrom(...AWKWARD);
const day = fc.constantFrom('2026-02-03', '2027-01-02', '2027-03-28', '2027-11-07');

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
  plannedStart: fc.option(day, { freq: 3 }),
  plannedFinish: fc.constantFrom(null, '2027-11-07'),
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
      return backlog ? { ...card, ...backlog, committedWeek: null, status: 'backlog' } : card;
    }),
  );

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
        activity: (id: string) => all.find((each) => each.id === id),
        week: () => all,
        backlog: () => all.filter(({ committedWeek }) => committedWeek === null),
      };
      const { plan, ppc } = exportTables(i18n.getFixedT(language), source, [WEEK], {
        thisWeek: WEEK,
        filter: NO_FILTER,
      });
      const { rows } = await read(
        format === 'xlsx' ? writeXlsx([plan, ppc]) : new TextEncoder().encode(writeCsv(plan)),
      );
      const { drafts } = planImport(rows, source, { me: planner, today: DAYS[2], fallbacks: {}, whole: true });
      expect(drafts).toEqual([]);
      expect(rows.map(({ title }) => title)).toContain('=Pour deck');
    }),
    { seed: 7, numRuns: 60 },
  );
});
