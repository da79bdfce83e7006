import { expect, test } from 'vitest';

import type { Setup } from '../types';
import { linesOf, pastedLines } from './lines';
import { pastedEntries } from './pastedEntries';

test('pasted lines lose their bullets, padding and empty lines', () => {
  expect(linesOf('• Set forms\r\n\r\n-  Pour deck \rCore 4" sleeves\n')).toEqual([
    'Set forms',
    'Pour deck',
    'Core 4" sleeves',
  ]);
  expect(linesOf('- 1 level')).toEqual(['- 1 level']);
});

test.each([
  ['"Set forms\nat grid C"\nPour footing 1,2 and 3', ['Set forms at grid C', 'Pour footing 1,2 and 3'], false],
  ['Set forms\tPour\tStrip', ['Set forms', 'Pour', 'Strip'], false],
  ['Slab\n\tSet forms\n\tPour', ['Slab', 'Set forms', 'Pour'], false],
  ['"Blue" room', ['"Blue" room'], false],
  ['"Blue" room\nCore 4" sleeves', ['"Blue" room', 'Core 4" sleeves'], false],
  ['A100\tSet forms\tApex\t1/18/27', ['Set forms'], true],
  ['A100\tSet forms\tApex\nA110\tPour slab\tApex', ['Set forms', 'Pour slab'], true],
  ['Company\tActivity\nNorthside Concrete\tDig', ['Dig'], true],
])('the titles in %j', (text, lines, hasMore) => {
  expect(pastedLines(text)).toEqual({ lines, hasMore });
});

test('names come from the column that is headed so, or else the first with words', () => {
  expect(pastedLines('1\tApex\tDrywall and ceilings\n2\tVolt\tElectrical', 'company').lines).toEqual(['Apex', 'Volt']);
  expect(pastedLines('Foreman\tCompany\nAna\tApex', 'company').lines).toEqual(['Apex']);
  expect(pastedLines('101\t102\t103', 'location').lines).toEqual(['101', '102', '103']);
});

const setup = {
  companies: [{ name: 'Peña', colour: '#64748b', deleted: false }],
  locations: [{ name: 'West', parentId: 'level-1', deleted: false }],
  workBreakdowns: [],
} as unknown as Setup;

test('a pasted list leaves out what is listed, and gives each company its own colour', () => {
  expect(pastedEntries('PENA\nVolt\nvolt\nRío', 'company', setup)).toEqual([
    { line: 2, set: { name: 'Volt', colour: '#f59e0b' } },
    { line: 4, set: { name: 'Río', colour: '#0ea5e9' } },
  ]);
  expect(pastedEntries('West\nEast', 'location', setup, { parentId: 'level-1' })).toMatchObject([
    { set: { name: 'East', parentId: 'level-1' } },
  ]);
  expect(pastedEntries('West\nEast', 'location', setup)).toHaveLength(2);
});

test.each([
  ['03-100\tFormwork', '03-100', 'Formwork'],
  ['03 30 00 Concrete, level 2', '03 30 00', 'Concrete, level 2'],
  ['03-100 · Formwork', '03-100', 'Formwork'],
  ['05-120 2nd floor steel', '05-120', '2nd floor steel'],
  ['05-120 12 inch beams', '05-120', '12 inch beams'],
  ['05 12 00 2nd floor steel', '05 12 00', '2nd floor steel'],
  ['03-100\tFormwork\t$12,000', '03-100', 'Formwork'],
  ['Description\tCost code\nFormwork\t03-100', '03-100', 'Formwork'],
  ['MEP - Services', 'MEP', 'Services'],
  ['09: Finishes', '09', 'Finishes'],
  ['26 05 00', '26 05 00', ''],
])('the code in %j', (line, code, title) => {
  expect(pastedEntries(line, 'workBreakdown', setup)[0].set).toEqual({ code, title });
});
