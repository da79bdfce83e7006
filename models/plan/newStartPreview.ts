import type { Day, Week, WeekRules } from '../types';
import { addWeeks, daysBetween, firstDayOf, lastDayOf, weekOf, withNewStart } from './weeks';

export interface NewStartPreview {
  /** No week that has begun holds a promise, so every week takes the new day. */
  atOnce: boolean;
  /** The running week and the two after it. */
  weeks: { first: Day; last: Day; days: number }[];
}

/** The weeks as they would be if the server accepted a new start day today. */
export function previewNewStart(
  rules: WeekRules,
  day: number,
  { today, promisedWeeks }: { today: Day; promisedWeeks: readonly Week[] },
): NewStartPreview {
  const thisWeek = weekOf(today, rules);
  const atOnce = promisedWeeks.every((week) => week > thisWeek);
  const after = withNewStart(rules, day, atOnce ? null : thisWeek);
  const weeks = [0, 1, 2].map((ahead) => {
    const week = addWeeks(weekOf(today, after), ahead);
    const [first, last] = [firstDayOf(week, after), lastDayOf(week, after)];
    return { first, last, days: daysBetween(first, last) + 1 };
  });
  return { atOnce, weeks };
}
