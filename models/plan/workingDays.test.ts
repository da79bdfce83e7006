import { describe, expect, it } from 'vitest';

import { addDays, daysFrom } from './weeks';
import { addWorkingDays, countWorkingDays, isWorkingDay, workingDaysIn } from './workingDays';

const usual = { weekStartDay: 1 };

describe('working days', () => {
  it('are Monday to Friday at first', () => {
    expect(workingDaysIn('2027-W01', usual)).toEqual(daysFrom('2027-01-04', '2027-01-08'));
    expect(addWorkingDays('2027-01-08', 1, usual)).toBe('2027-01-11');
    expect(addWorkingDays('2027-01-09', 1, usual)).toBe('2027-01-11');
    expect(addWorkingDays('2027-01-11', -1, usual)).toBe('2027-01-08');
    expect(countWorkingDays({ plannedStart: '2027-01-07', plannedFinish: '2027-01-13' }, usual)).toBe(5);
  });

  it.each([[[1, 2, 3, 4, 5]], [[0, 1, 2, 3, 4]], [[3]], [[0, 1, 2, 3, 4, 5, 6]], [[6, 1]]])(
    'agree with counting day by day for weekdays %j',
    (workingDays) => {
      const calendar = { ...usual, workingDays };
      const worked = (first: string, last: string): string[] =>
        daysFrom(first, last).filter((day) => isWorkingDay(day, calendar));
      for (const day of daysFrom('2027-01-04', '2027-01-10')) {
        const after = worked(addDays(day, 1), addDays(day, 120));
        const before = worked(addDays(day, -120), addDays(day, -1)).reverse();
        for (let count = 1; count <= 16; count++) {
          expect(addWorkingDays(day, count, calendar)).toBe(after[count - 1]);
          expect(addWorkingDays(day, -count, calendar)).toBe(before[count - 1]);
          const plannedFinish = addDays(day, count - 1);
          expect(countWorkingDays({ plannedStart: day, plannedFinish }, calendar)).toBe(
            worked(day, plannedFinish).length,
          );
        }
      }
    },
  );
});
