import { addDays as addCalendarDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { remembered, rememberedByBoth } from '../remembered';
import type { Calendar, Day, Instant, Week, WeekRules } from '../types';

/** Noon on the device's clock, which no clock change moves to another date. For calendar sums and display only. */
export const dateOf = (day: Day): Date => new Date(`${day}T12:00:00`);
export const dayOf = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export const addDays = rememberedByBoth((day: Day, days: number): Day => dayOf(addCalendarDays(dateOf(day), days)));

// A day alone is read as midnight in UTC, where no clock changes.
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

const validDays = remembered<boolean>();
export const isDay = (text: string): boolean =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && validDays(text, () => isValid(parseISO(text)));

/** A project week is named after the ISO week of its fourth day. */
const evenWeekOf = rememberedByBoth((day: Day, weekStartDay: number): Week => {
  const fourthDay = dateOf(addDays(day, 3 - ((weekdayOf(day) - weekStartDay + 7) % 7)));
  return `${getISOWeekYear(fourthDay)}-W${String(getISOWeek(fourthDay)).padStart(2, '0')}`;
});

const evenFirstDayOf = rememberedByBoth((week: Week, weekStartDay: number): Day =>
  addDays(dayOf(parseISO(`${week}-1T12:00`)), ((weekStartDay + 2) % 7) - 3),
);

export const addWeeks = (week: Week, count: number): Week => evenWeekOf(addDays(evenFirstDayOf(week, 1), count * 7), 1);

export function lastDayOf(week: Week, { weekStartDay, startChanges }: WeekRules): Day {
  const startDay = startChanges?.find(({ through }) => week <= through)?.day ?? weekStartDay;
  return addDays(evenFirstDayOf(week, startDay), 6);
}

/** The first week under a new start day begins where the one before it ended, and so has 1 to 13 days. */
export const firstDayOf = (week: Week, rules: WeekRules): Day => addDays(lastDayOf(addWeeks(week, -1), rules), 1);

export function weekOf(day: Day, rules: WeekRules): Week {
  const week = evenWeekOf(day, rules.weekStartDay);
  if (!rules.startChanges?.length) return week;
  return addWeeks(week, day < firstDayOf(week, rules) ? -1 : Number(day > lastDayOf(week, rules)));
}

export function daysFrom(first: Day, last: Day): Day[] {
  const days: Day[] = [];
  for (let day = first; day <= last; day = addDays(day, 1)) days.push(day);
  return days;
}

const evenDaysOf = rememberedByBoth((week: Week, weekStartDay: number): readonly Day[] =>
  daysFrom(evenFirstDayOf(week, weekStartDay), lastDayOf(week, { weekStartDay })),
);

const daysWithin = rememberedByBoth<Day, Day, readonly Day[]>(daysFrom);

export const daysOf = (week: Week, rules: WeekRules): readonly Day[] =>
  rules.startChanges?.length
    ? daysWithin(firstDayOf(week, rules), lastDayOf(week, rules))
    : evenDaysOf(week, rules.weekStartDay);

/**
 * The rules after a change of the start day. The weeks up to `thisWeek` keep their days; without it every week changes.
 * `seq` is the change's number, which a preview can leave out.
 */
export function withNewStart<Rules extends WeekRules>(
  rules: Rules,
  day: number,
  thisWeek: Week | null,
  seq = 0,
): Rules {
  const replaced = { through: thisWeek ?? '', day: rules.weekStartDay, seq };
  return { ...rules, weekStartDay: day, startChanges: [...(rules.startChanges ?? []), replaced] };
}

/** False for a 53rd week in a year that has 52. */
export const isWeek = (text: string): boolean =>
  /^2\d{3}-W(0[1-9]|[1-4]\d|5[0-3])$/.test(text) && addWeeks(text, 0) === text;

export const fitsWeek = (start: Day, finish: Day, week: Week, rules: WeekRules): boolean =>
  start >= firstDayOf(week, rules) && finish <= lastDayOf(week, rules);

/** A day's place in its week, from 0. One outside the week (its start day was changed) gets the nearest. */
export function columnOf(day: Day, week: Week, rules: WeekRules): number {
  const days = daysOf(week, rules);
  const column = days.findIndex((each) => each >= day);
  return column === -1 ? days.length - 1 : column;
}

// Intl is used directly because @date-fns/tz needs a `longOffset` zone name, which Hermes lacks without polyfills.
const formats = remembered<Intl.DateTimeFormat>();
const formatIn = (timeZone: string | undefined): Intl.DateTimeFormat =>
  formats(
    timeZone ?? '',
    () => new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
  );

export function isTimeZone(text: string): boolean {
  try {
    // Offsets such as `+01:00` are left out: they ignore clock changes, and not every device accepts them.
    return /^[A-Za-z][\w+/-]{0,63}$/.test(text) && Boolean(formatIn(text));
  } catch {
    return false;
  }
}

/** An old phone may lack the project's zone. Its own is then the best guess: it is most likely on site. */
export const zoneHere = (timeZone: string): string | undefined => (isTimeZone(timeZone) ? timeZone : undefined);

/** Every zone's midnight falls on a quarter hour. */
const QUARTER_HOUR = 15 * 60_000;

const dayOfQuarter = rememberedByBoth((quarter: number, timeZone: string): Day => {
  const [month, day, year] =
    formatIn(zoneHere(timeZone))
      .format(quarter * QUARTER_HOUR)
      .match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
});

export const dayAt = (instant: Instant, timeZone: string): Day =>
  dayOfQuarter(Math.floor(instant / QUARTER_HOUR), timeZone);

/** The day by the zone that the project had then. A zone further west holds the day until it has caught up. */
export function projectDayAt(instant: Instant, { timeZone, pastZones = [] }: Calendar): Day {
  let reached = '';
  for (const past of pastZones) {
    const day = dayAt(Math.min(instant, past.until), past.timeZone);
    if (day > reached) reached = day;
    if (instant <= past.until) return reached;
  }
  const day = dayAt(instant, timeZone);
  return day > reached ? day : reached;
}

export const weekAt = (instant: Instant, calendar: Calendar): Week => weekOf(projectDayAt(instant, calendar), calendar);
