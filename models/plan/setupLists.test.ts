import { expect, test } from 'vitest';
import { COMPANY_COLOURS, nextCompanyColour, repeatsEntry } from './setupLists';

const { slate, amber } = COMPANY_COLOURS;
const setup = {
  companies: [
    { id: 'a', name: 'Albañilería', colour: slate, deleted: false },
    { id: 'b', name: 'Roofing', colour: amber, deleted: true },
  ],
  locations: [
    { id: 'l1', name: 'Level 1', parentId: null, deleted: false },
    { id: 'l2', name: 'Level 2', parentId: null, deleted: false },
    { id: 'east', name: 'East', parentId: 'l1', deleted: false },
    { id: 'west', name: 'West', parentId: 'l1', deleted: false },
  ],
  workBreakdowns: [{ id: 'c', code: 'A-1', deleted: false }],
};

test.each([
  ['another spelling of a company', 'company', 'new', { name: ' ALBANILERIA ' }, true],
  ['a company’s own name', 'company', 'a', { name: 'albañilería' }, false],
  ['a deleted company’s name', 'company', 'new', { name: 'Roofing' }, false],
  ['a sibling’s name', 'location', 'west', { name: 'east' }, true],
  ['the same name on another floor', 'location', 'new', { name: 'East', parentId: 'l2' }, false],
  ['a code in another case', 'workBreakdown', 'new', { code: 'a-1' }, true],
])('%s', (_, kind, targetId, set, repeats) => {
  expect(repeatsEntry(setup, { kind, targetId, set })).toBe(repeats);
});

test('a new company gets a colour that no live one has, until all are taken', () => {
  expect(nextCompanyColour(setup)).toBe(amber);
  const companies = [];
  for (let count = 0; count < 13; count++) companies.push({ colour: nextCompanyColour({ companies }), deleted: false });
  expect(companies.map(({ colour }) => colour)).toEqual([...Object.values(COMPANY_COLOURS), slate]);
});
