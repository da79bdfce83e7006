import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { naiveWeekAt, naiveWeekOfDay } from '../testing/naive';

const seeded = { seed: 2027, numRuns: 300 };
const anyInstant = fc.integer({ min: Date.UTC(2019, 0, 1), max: Date.UTC(2033, 0, 1) });
const anyStartDay = fc.integer({ min: 0, max: 6 });
const ZONES = [
  'UTC',
  'America/Santiago',
  'Europe/Madrid',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
];

// Santiago changes its clocks at midnight, so some of its days have no 00:00.
describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'on a device in %s',
  (deviceZone) => {
    afterEach(() => vi.unstubAllEnvs());
    async function load() {
      vi.stubEnv('TZ', deviceZone);
      vi.resetModules();
      return import('./weeks');
    }

    test('a week is named after the ISO week of its fourth day', async () => {
      const { daysOf, weekOf, addWeeks, isWeek } = await load();
      expect(daysOf('2026-W53', { weekStartDay: 1 })).toEqual([
        '2026-12-28',
        '2026-12-29',
        '2026-12-30',
        '2026-12-31',
        '2027-01-01',
        '2027-01-02',
        '2027-01-03',
      ]);
      expect([
        weekOf('2027-01-03', { weekStartDay: 1 }),
        weekOf('2027-01-03', { weekStartDay: 0 }),
        weekOf('2027-01-09', { weekStartDay: 0 }),
      ]).toEqual(['2026-W53', '2027-W01', '2027-W01']);
      expect([addWeeks('2026-W52', 1), addWeeks('2026-W52', 2), addWeeks('2028-W01', -1)]).toEqual([
        '2026-W53',
        '2027-W01',
        '2027-W52',
      ]);
      expect(['2026-W53', '2027-W53', '2027-W00', '2027-w01'].map(isWeek)).toEqual([true, false, false, false]);
    });

    test('every day lies in its own week, for every start day', async () => {
      const { daysOf, weekOf, weekdayOf } = await load();
      const property = fc.property(anyInstant, anyStartDay, (instant, startDay) => {
        const day = new Date(instant).toISOString().slice(0, 10);
        const week = weekOf(day, { weekStartDay: startDay });
        const days = daysOf(week, { weekStartDay: startDay });
        expect(week).toBe(naiveWeekOfDay(day, startDay));
        expect(days).toContain(day);
        expect(days.map(weekdayOf)).toEqual(days.map((_, index) => (startDay + index) % 7));
      });
      fc.assert(property, seeded);
    });

    test("this week is read in the project's zone", async () => {
      const { weekAt } = await load();
      const property = fc.property(
        anyInstant,
        anyStartDay,
        fc.constantFrom(...ZONES),
        (instant, weekStartDay, timeZone) => {
          expect(weekAt(instant, { weekStartDay, timeZone })).toBe(naiveWeekAt(instant, { weekStartDay, timeZone }));
        },
      );
      fc.assert(property, seeded);
    });

    test('a week ends at midnight, also on the night after the clocks change', async () => {
      const { weekAt } = await load();
      const madrid = { weekStartDay: 1, timeZone: 'Europe/Madrid' };
      const around = (iso: string) => [weekAt(Date.parse(iso) - 1, madrid), weekAt(Date.parse(iso), madrid)];
      expect(around('2027-03-28T22:00:00Z')).toEqual(['2027-W12', '2027-W13']);
      expect(around('2027-10-31T23:00:00Z')).toEqual(['2027-W43', '2027-W44']);
    });

    test('a date outside its week is drawn on the nearest day', async () => {
      const { columnOf } = await load();
      expect(
        ['2027-01-03', '2027-01-06', '2027-01-11'].map((day) => columnOf(day, '2027-W01', { weekStartDay: 1 })),
      ).toEqual([0, 2, 6]);
    });
  },
);
