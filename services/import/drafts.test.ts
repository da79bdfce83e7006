import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Office } from './testing/office';

const name = fc.oneof(
  fc.constantFrom(
    '',
    'Pour',
    'POUR ',
    'Concrete',
    'Level 1',
    'Level 1 › East',
    'a > b > c > d',
    '>',
    'A1',
    'Maria',
    'é '.repeat(70),
  ),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const day = fc.constantFrom('', '2027-01-11', '2027-01-12', '2027-06-01');
const row = fc.tuple(name, name, name, name, name, name, day, day, fc.constantFrom('', '3', '1000'), name, name);
const HEADER = [
  'Reference',
  'Activity',
  'Company',
  'Location',
  'Code',
  'Owner',
  'Start',
  'Finish',
  'Crew',
  'Predecessors',
  'Constraints',
];
const sheet = fc
  .array(row, { minLength: 1, maxLength: 12 })
  .map((cells) => [HEADER, ...cells].map((each) => each.join('\t')));

test('whatever two sheets hold, each import is accepted whole, and a second one changes nothing', async () => {
  const options = { fallbacks: { company: 'Volt', location: 'Yard' }, source: 'Lookahead', read: { isLog: false } };
  await fc.assert(
    fc.asyncProperty(sheet, sheet, async (first, next) => {
      const office = new Office();
      for (const lines of [first, next]) {
        const before = office.tasks.length;
        const { added } = await office.bringIn(lines, options);
        expect(office.tasks).toHaveLength(before + added.length);
        expect((await office.preview(lines, options)).drafts).toEqual([]);
      }
    }),
    { seed: 13, numRuns: 200 },
  );
});
