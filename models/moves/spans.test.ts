import { describe, expect, it } from 'vitest';
import { addDays, daysFrom } from '../plan/weeks';
import { firstOpenDay, lengthOf, shiftedTo, splitAtWeekEnd, splitFrom, suggestStart } from './spans';

const calendar = { weekStartDay: 1 };
/** Monday is the 4th. */
const jan = (date: number) => addDays('2026-12-31', date);
const span = (first: number, last = first) => ({ plannedStart: jan(first), plannedFinish: jan(last) });

it.each([
  ['Thursday to Wednesday', span(7, 13), 5],
  ['Friday and Saturday', span(8, 9), 2],
  ['a weekend', span(9, 10), 2],
  ['Saturday and Monday', span(9, 11), 2],
  ['a Sunday', span(10), 1],
  ['work without dates', { plannedStart: null, plannedFinish: null }, 1],
])('counts the days of work of %s', (_, dates, days) => {
  expect(lengthOf(dates, calendar)).toBe(days);
});

describe('a split', () => {
  it('makes three days from Friday that Friday, and Monday to Tuesday', () => {
    expect(splitFrom(jan(15), 3, calendar)).toEqual({ week: '2027-W02', promised: span(15), rest: span(18, 19) });
  });

  it('uses Saturday where the site works it', () => {
    const sixDays = { ...calendar, workingDays: [1, 2, 3, 4, 5, 6] };
    expect(splitFrom(jan(8), 3, sixDays)).toMatchObject({ promised: span(8, 9), rest: span(11) });
  });

  it('loses and invents no day, whatever the week’s start and working days', () => {
    for (const workingDays of [
      [1, 2, 3, 4, 5],
      [0, 1, 2, 3, 4],
      [2, 5],
    ]) {
      for (let weekStartDay = 0; weekStartDay < 7; weekStartDay++) {
        const rules = { weekStartDay, workingDays };
        for (const plannedStart of daysFrom(jan(4), jan(10))) {
          for (const plannedFinish of daysFrom(plannedStart, jan(25))) {
            const whole = { plannedStart, plannedFinish };
            const { promised, rest } = splitAtWeekEnd(whole, rules);
            expect(lengthOf(promised, rules) + (rest ? lengthOf(rest, rules) : 0)).toBe(lengthOf(whole, rules));
          }
        }
      }
    }
  });
});

it('moves work by working days, and keeps its shape on the same weekday', () => {
  expect(shiftedTo(jan(8), span(4, 6), calendar)).toEqual(span(8, 12));
  expect(shiftedTo(jan(15), span(8, 9), calendar)).toEqual(span(15, 16));
});

it('offers the own day, else the same weekday, else the first working day left', () => {
  const tuesday = { plannedStart: jan(5), committedWeek: '2027-W01' };
  expect(suggestStart(tuesday, '2027-W01', calendar, jan(8))).toBe(jan(5));
  expect(suggestStart(tuesday, '2027-W02', calendar, jan(8))).toBe(jan(12));
  expect(suggestStart(tuesday, '2027-W02', calendar, jan(15))).toBe(jan(15));
  expect(suggestStart({ plannedStart: null, committedWeek: null }, '2027-W02', { weekStartDay: 0 }, jan(8))).toBe(
    jan(11),
  );
  expect(firstOpenDay('2027-W01', calendar, jan(9))).toBeUndefined();
});
