import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withMirror } from '../changes/steps/mirror';
import * as validators from '../generated/validators';
import { spanOf } from '../plan/days';
import { blanks } from '../plan/fields';
import { REASON_CATEGORIES, type Activity } from '../types';
import { packActivities, unpackActivities } from './activities';
import { chunksOf, ROWS_PER_CHUNK } from './chunks';
import { MalformedData } from './dictionary';
import { packIds, unpackIds } from './ids';

const seeded = { seed: 1, numRuns: 200 };
const orNull = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 3 });
const anyId = fc.oneof(
  fc.uuid({ version: 4 }),
  fc.uuid(),
  fc.uuid({ version: 4 }).map((id) => id.toUpperCase()),
  fc.stringMatching(/^[\w-]{1,64}$/),
);
const name = fc.constantFrom('a', 'b', 'c', 'd');
const text = fc.oneof(name, fc.string({ unit: 'grapheme', minLength: 1 }));
const days = (minLength) =>
  fc.subarray(['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-09', '2027-01-11'], { minLength });
const week = fc.constantFrom('2026-W53', '2027-W01', '2027-W02');
const result = fc.oneof(
  fc.record({ outcome: fc.constantFrom(null, 'complete'), reason: fc.constant(null) }),
  fc.record({
    outcome: fc.constant('incomplete'),
    reason: fc.record({ category: fc.constantFrom(...REASON_CATEGORIES), note: orNull(text) }),
  }),
);
const promise = fc
  .tuple(
    result,
    fc.record({ week, enteredIn: week, ownerId: name, companyId: name, locationId: name }),
    days(1).map((days) => ({ days, ...spanOf(days) })),
    fc.record({ left: fc.boolean(), withdrawn: fc.boolean(), firmAt: fc.nat() }),
  )
  .map((parts) => Object.assign({ ...blanks.promise }, ...parts));

const anyActivity = fc
  .record({
    ...{ id: anyId, title: text, description: orNull(text), companyId: name, locationId: name, wbsId: orNull(name) },
    ...{ days: days(0), ownerId: orNull(name), status: fc.constantFrom('backlog', 'committed') },
    ...{ crewSize: orNull(fc.nat(999)), deleted: fc.boolean(), updatedBy: name, conflicts: fc.constant([]) },
    updatedAt: fc.integer({ min: 0, max: Date.UTC(2999, 0) }),
    rev: fc.tuple(fc.integer({ min: 1, max: 999_999_999 }), name).map((parts) => parts.join('.')),
    promises: fc.uniqueArray(promise, { selector: ({ week }) => week }),
  })
  .map((fields) => withMirror({ ...blanks.activity, ...fields } as Activity, '2027-W01', { weekStartDay: 1 }));

test('ids of any shape come back as they were', () => {
  const property = fc.property(fc.array(anyId), (ids) => void expect(unpackIds(packIds(ids))).toEqual(ids));
  fc.assert(property, seeded);
});

test('so does any list of activities', () => {
  const property = fc.property(fc.array(anyActivity), (activities) => {
    expect(unpackActivities(JSON.parse(JSON.stringify(packActivities(activities))))).toEqual(activities);
  });
  fc.assert(property, seeded);
});

test('a chunk that lacks a column opens with that field blank', () => {
  const activities = fc.sample(anyActivity, seeded);
  const packed = packActivities(activities);
  delete packed.columns.wbsId;
  expect(validators.packedActivities(packed)).toBe(true);
  expect(unpackActivities(packed)).toEqual(activities.map((activity) => ({ ...activity, wbsId: null })));
});

test('a field that this app does not know is carried along', () => {
  const activities = fc.sample(anyActivity, seeded).map((activity, row) => ({ ...activity, permit: `P-${row % 3}` }));
  const packed = packActivities(unpackActivities(packActivities(activities)));
  expect(validators.packedActivities(packed)).toBe(true);
  expect(unpackActivities(packed)).toEqual(activities);
});

test('a value of the wrong type fails the schema', () => {
  const packed = packActivities(fc.sample(anyActivity, seeded));
  packed.columns.title.words = [7];
  expect(validators.packedActivities(packed)).toBe(false);
});

test.each([
  ['is cut off', (column: string) => column.slice(0, -1)],
  ['is too long', (column: string) => `${column}A`],
  ['holds a stray character', (column: string) => `é${column.slice(1)}`],
  ['holds an endless number', (column: string) => '_'.repeat(300) + column],
])('a column that %s is malformed', (_, damage) => {
  const packed = packActivities(fc.sample(anyActivity, seeded));
  const damaged = [
    ...(['columns', 'promiseColumns'] as const).flatMap((table) =>
      Object.entries(packed[table]).map(([name, column]) => ({
        [table]: { ...packed[table], [name]: { ...column, numbers: damage(column.numbers) } },
      })),
    ),
    ...(['kinds', 'random'] as const).map((name) => ({ ids: { ...packed.ids, [name]: damage(packed.ids[name]) } })),
  ];
  for (const part of damaged) expect(() => unpackActivities({ ...packed, ...part })).toThrow(MalformedData);
});

test('this week and the next have chunks of their own', () => {
  const counts = { '2026-W51': ROWS_PER_CHUNK, '2026-W52': 2, '2026-W53': 3, '2027-W01': 4, '2027-W02': 1, none: 5 };
  const rows = Object.entries(counts).flatMap(([lastWeek, count]) => Array(count).fill({ lastWeek }));
  const chunks = chunksOf(rows, '2026-W53');
  expect(chunks.map(({ length }) => length)).toEqual([ROWS_PER_CHUNK, 2, 3, 4, 6]);
  expect(chunks.flat()).toEqual(rows);
});
