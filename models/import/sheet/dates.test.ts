import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dateOf, isDay } from '../../plan/weeks';
import { dateReader, dayFromNumber, dayNumber } from './dates';

const SEEDED = { seed: 13, numRuns: 1_000 };
const read = dateReader({}, '2027-01-06');
const anyDay = fc.integer({ min: dayNumber('2000-01-01'), max: dayNumber('2099-12-31') }).map(dayFromNumber);
const anyEnding = fc.constantFrom(
  '',
  ' A',
  '*',
  ' 00:30',
  ' 23:30:00',
  ' 7:00 AM',
  ', 5 p. m.',
  ' 23:30 -08:00',
  ' 17:00 A',
);
const anyLocale = fc.constantFrom(enUS, es);

test('a date that names its month, or begins with its year, has one reading', () => {
  const patterns = [
    'yyyy-MM-dd',
    "yyyy-MM-dd'T23:30:00Z'",
    'yyyy/M/d',
    'dd-MMM-yy',
    'd MMMM yyyy',
    'MMM d, yyyy',
    'EEE d MMM yy',
    'PPPP',
    'ddMMMyyyy',
  ];
  fc.assert(
    fc.property(
      anyDay,
      fc.constantFrom(...patterns),
      anyLocale,
      anyEnding,
      fc.boolean(),
      (day, pattern, locale, ending, shout) => {
        const text = format(dateOf(day), pattern, { locale }) + ending;
        expect(read(shout ? text.toUpperCase() : text), text).toEqual({ dayFirst: day, monthFirst: day });
      },
    ),
    SEEDED,
  );
});

test('a date in figures is right in the order in which it was written', () => {
  const patterns = ['dd/MM/yyyy', 'd.M.yy', 'd-M-yyyy', 'EEE dd/MM/yy', 'M/d/yyyy', 'EEE M/d/yy', 'MM-dd-yy'];
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...patterns), anyLocale, anyEnding, (day, pattern, locale, ending) => {
      const text = format(dateOf(day), pattern, { locale }) + ending;
      expect(read(text)?.[pattern.indexOf('d') < pattern.indexOf('M') ? 'dayFirst' : 'monthFirst'], text).toBe(day);
    }),
    SEEDED,
  );
});

test.each([
  ['mar 02/03/27', '2027-03-02', null],
  ['Wed 02/03/27', null, '2027-02-03'],
  ['28-Dec', '2026-12-28', '2026-12-28'],
  [46398.98, '2027-01-11', '2027-01-11'],
  ['20270111', '2027-01-11', '2027-01-11'],
])('%s', (cell, dayFirst, monthFirst) => expect(read(cell)).toEqual({ dayFirst, monthFirst }));

test.each(['Day 1', 60, '1.2', '1-2', 'Jan 2027', 'March', '31/02/2027', '11/01/202', '1/1/1999', 'A100', '4/2027'])(
  '%s is no date',
  (cell) => expect(read(cell)).toBeNull(),
);

test('any text gives real days or nothing', () => {
  const part = fc.constantFrom(
    '1',
    '13',
    '31',
    '2027',
    '27',
    '0',
    '/',
    '-',
    '.',
    ' ',
    'mar',
    'Jan',
    'de',
    ':30',
    'T',
    'A',
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 8 }), (parts) =>
      Object.values(read(parts.join('')) ?? {}).every((day) => day === null || isDay(day)),
    ),
    SEEDED,
  );
});
