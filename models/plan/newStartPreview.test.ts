import { expect, it } from 'vitest';
import { previewNewStart } from './newStartPreview';

const fromThursday = (promisedWeeks: string[]) =>
  previewNewStart({ weekStartDay: 4 }, 1, { today: '2027-01-06', promisedWeeks });

it('keeps the running week, and lets the next one bridge to the new day', () => {
  expect(fromThursday(['2026-W53'])).toEqual({
    atOnce: false,
    weeks: [
      { first: '2026-12-31', last: '2027-01-06', days: 7 },
      { first: '2027-01-07', last: '2027-01-10', days: 4 },
      { first: '2027-01-11', last: '2027-01-17', days: 7 },
    ],
  });
});

it('changes at once while no begun week holds a promise', () => {
  const { atOnce, weeks } = fromThursday(['2027-W02']);
  expect([atOnce, weeks[0]]).toEqual([true, { first: '2027-01-04', last: '2027-01-10', days: 7 }]);
});
