import { expect, test } from 'vitest';

import type { Setup } from '../types';
import { linesOf } from './lines';
import { pastedEntries } from './pastedEntries';

test('pasted lines lose their bullets, padding and empty lines', () => {
  expect(linesOf('• Set forms\r\n\r\n-  Pour\tdeck \rCore 4" sleeves\n')).toEqual([
    'Set forms',
    'Pour deck',
    'Core 4" sleeves',
  ]);
  expect(linesOf('- 1 level')).toEqual(['- 1 level']);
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
  ['MEP - Services', 'MEP', 'Services'],
  ['09: Finishes', '09', 'Finishes'],
  ['26 05 00', '26 05 00', ''],
])('the code in %j', (line, code, title) => {
  expect(pastedEntries(line, 'workBreakdown', setup)[0].set).toEqual({ code, title });
});
