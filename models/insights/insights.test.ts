import { expect, test } from 'vitest';

import { promised, WEEK } from '../board/testing/plan';
import type { ReasonCategory } from '../types';
import { monthsOf, weeksOf } from './period';
import { reportOf } from './report';

const timeline = {
  promisedWeeks: ['2026-W44', '2026-W49', '2026-W53', '2027-W09'],
  thisWeek: '2027-W02',
  rules: { weekStartDay: 1 },
};

test('the whole job runs from the first promise to this week, gaps included', () => {
  const weeks = weeksOf('job', timeline);
  expect([weeks[0], weeks.at(-1), weeks.length]).toEqual(['2026-W44', '2027-W02', 12]);
  expect(weeksOf('job', { ...timeline, promisedWeeks: [] })).toEqual(['2027-W02']);
  expect(weeksOf('job', { ...timeline, promisedWeeks: ['2027-W09'] })).toEqual(['2027-W02']);
});

test('a week belongs to the month of its middle day, and a month ends at this week', () => {
  expect(monthsOf(timeline)).toEqual(['2027-01', '2026-12', '2026-10']);
  expect(weeksOf('2026-12', timeline)).toEqual(['2026-W49', '2026-W50', '2026-W51', '2026-W52', '2026-W53']);
  expect(weeksOf('2027-01', timeline)).toEqual(['2027-W01', '2027-W02']);
});

const missed = (title: string, category: ReasonCategory, activity = {}) =>
  promised(title, 0, 0, activity, { outcome: 'incomplete', reason: { category } });
const electrical = { companyId: 'Electrical', locationId: 'East' };
const slip = { slipped: true, slippedDays: 1 };

const activities = [
  missed('Rebar', 'materials'),
  missed('Forms', 'labour'),
  missed('Panels', 'materials', electrical),
  missed('Feeders', 'materials', electrical),
  promised('Pour', 0, 0, {}, { outcome: 'complete' }),
  promised('Strip', 1, 1, {}, { outcome: 'complete', ...slip, slipReason: { category: 'weather' } }),
  promised('Lights', 1, 1, electrical, { outcome: 'complete', ...slip }),
];
const report = (companyId?: string) => reportOf(() => activities, { weeks: [WEEK], thisWeek: WEEK, companyId });

test('each company has its PPC, what it kept as promised, and its commonest reason', () => {
  expect(report().companies).toMatchObject([
    {
      companyId: 'Concrete',
      ppc: 0.5,
      keptAsPromised: 0.25,
      commonest: { categories: ['materials', 'labour'], count: 1 },
    },
    { companyId: 'Electrical', ppc: 1 / 3, keptAsPromised: 0, commonest: { categories: ['materials'], count: 2 } },
  ]);
});

test('a miss is not counted again among the slips, and stays in the location that was promised', () => {
  const late = promised('Pour', 1, 1, {}, { outcome: 'incomplete', reason: { category: 'weather' }, ...slip });
  const { week, locationId } = late.promises[0];
  const { total, misses, slips } = reportOf(() => [{ ...late, locationId: 'Roof' }], { weeks: [week], thisWeek: week });
  expect(total).toMatchObject({ committed: 1, slipped: 0 });
  expect(slips).toEqual([]);
  expect(misses).toMatchObject([{ locations: [{ id: locationId }] }]);
});

test('a reason names the companies and locations behind it, and slips are ranked apart from misses', () => {
  const { misses, slips } = report();
  expect(misses.map(({ category }) => category)).toEqual(['materials', 'labour']);
  expect(misses[0].companies).toEqual([
    { id: 'Electrical', count: 2 },
    { id: 'Concrete', count: 1 },
  ]);
  expect(misses[0].locations).toEqual([
    { id: 'East', count: 2 },
    { id: 'Roof', count: 1 },
  ]);
  expect(slips.map(({ category }) => category)).toEqual(['weather', null]);
  expect(report('Electrical')).toMatchObject({ companies: [{ companyId: 'Electrical' }], slips: [{ category: null }] });
});
