import { expect, it } from 'vitest';
import { NO_FILTER } from '../plan/filters';
import { searchBacklog, sortBacklog } from './backlog';
import { setup, waiting } from './testing/plan';

const backlog = [
  waiting('Hormigón de losa', { wbsId: 'code', updatedAt: 1 }),
  waiting('Pull feeders', { companyId: 'Electrical', locationId: 'East', updatedAt: 2 }),
];
const found = (search: string, filter = NO_FILTER) => searchBacklog(backlog, setup, filter, search).map(({ id }) => id);

it('finds words in any order, case and accent, in the title, place, company and code', () => {
  expect(found('  LOSA   hormigon ')).toEqual(['Hormigón de losa']);
  expect(found('03-100 formwork')).toEqual(['Hormigón de losa']);
  expect(found('level electrical')).toEqual(['Pull feeders']);
  expect(found('losa east')).toEqual([]);
});

it('obeys the board’s filter', () => {
  expect(found('', { ...NO_FILTER, locationIds: ['Level 1'] })).toEqual(['Pull feeders']);
});

it('lists the latest first', () => {
  expect(sortBacklog(backlog).map(({ id }) => id)).toEqual(['Pull feeders', 'Hormigón de losa']);
});
