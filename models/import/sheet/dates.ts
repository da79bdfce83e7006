import { foldText } from '../../text';
import type { Day } from '../../types';
import { type Cell, onceEach, type Table, textOf } from '../table';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What a cell means in either order, or null where it cannot be read so. Most cells mean the same in both. */
export type DateReadings = Record<DateOrder, Day | null>;

export type DateReader = (cell: Cell) => DateReadings | null;

const MONTH_NAMES = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
];
const WEEKDAY_NAMES = [
  'sunday domingo',
  'monday lunes',
  'tuesday martes',
  'wednesday miercoles',
  'thursday jueves',
  'friday viernes',
  'saturday sabado',
];

function byAbbreviation(names: string[], first: number): Map<string, number> {
  const numbers = new Map<string, number>();
  names.forEach((both, index) => {
    for (const name of both.split(' ')) {
      for (let length = 3; length <= name.length; length++) numbers.set(name.slice(0, length), first + index);
    }
  });
  return numbers;
}

export const MONTHS = byAbbreviation(MONTH_NAMES, 1);
export const WEEKDAYS = byAbbreviation(WEEKDAY_NAMES, 0);

const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;
const DAYS_FROM_1900_TO_1904 = 1_462;
/** 2000 to 2099. Any other number is a count of something. */
const SERIALS = { first: 36_526, last: 73_050 };

/** Days since 1970. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;
export const dayFromNumber = (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10);

export function calendarDay(year: number, month: number, day: number): Day | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = year >= 2000 && year < 2100 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? dayFromNumber(date.getTime() / DAY_MS) : null;
}

const fallsOn = (day: Day, weekday: number | undefined): boolean => new Date(day).getUTCDay() === weekday;

/** A date without a year is the nearest one to today; where it names its weekday, the nearest that falls on it. */
export function nearestDay(month: number, day: number, today: Day, weekday?: number): Day | null {
  const distance = (each: Day): number => Math.abs(dayNumber(each) - dayNumber(today));
  const days = [-1, 0, 1]
    .flatMap((offset) => calendarDay(Number(today.slice(0, 4)) + offset, month, day) ?? [])
    .sort((a, b) => distance(a) - distance(b));
  return days.find((each) => fallsOn(each, weekday)) ?? days[0] ?? null;
}

const certain = (day: Day | null): DateReadings | null => (day ? { dayFirst: day, monthFirst: day } : null);

function fromNumber(number: number, from1904: boolean): DateReadings | null {
  if (Number.isInteger(number) && number > 20_000_000) {
    return certain(calendarDay(Math.floor(number / 10_000), Math.floor(number / 100) % 100, number % 100));
  }
  const serial = Math.floor(number) + (from1904 ? DAYS_FROM_1900_TO_1904 : 0);
  return serial >= SERIALS.first && serial <= SERIALS.last ? certain(dayFromNumber(serial - SERIAL_OF_1970)) : null;
}

const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:$|[T ])/;
/** A time of day and all that follows it, such as a zone. It never moves the date. */
const TIME = /(?:[ t,]|a las )+\d{1,2}(?::\d\d| ?[ap]\.? ?m\b).*$/;
/** Words between a date's parts, and P6's mark of an actual date. */
const FILLER = /^(de|del|of|st|nd|rd|th|a)$/;
const LONGEST_DATE = 60;

function fromText(text: string, today: Day): DateReadings | null {
  const iso = ISO.exec(text);
  if (iso) return certain(calendarDay(Number(iso[1]), Number(iso[2]), Number(iso[3])));
  const bare = foldText(text).replace(TIME, '');
  if (/[^a-z\d\s./,*'()–-]/.test(bare)) return null;
  const digits = bare.match(/\d+/g) ?? [];
  const words = (bare.match(/[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
  // `mar` is March, or Tuesday in Spanish when the month is given as well.
  const monthAt = digits.length < 3 ? words.map((word) => MONTHS.has(word)).lastIndexOf(true) : -1;
  const [weekdayName, ...others] = words.filter((_, index) => index !== monthAt);
  const weekday = WEEKDAYS.get(weekdayName);
  const isInitial = weekdayName?.length <= 2 && (digits.length === 3 || bare.includes('/'));
  if (others.length > 0 || digits.length > 3 || (weekdayName && weekday === undefined && !isInitial)) return null;

  const dayIn = (year: string | undefined, month: number | string, day: string): Day | null => {
    if (year === undefined) return nearestDay(Number(month), Number(day), today, weekday);
    return calendarDay(Number(year) + (year.length === 2 ? 2000 : 0), Number(month), Number(day));
  };
  const [first, second, third] = digits;
  if (first === undefined) return null;
  const month = MONTHS.get(words[monthAt]);
  if (month) return certain(first.length === 4 ? dayIn(first, month, second) : dayIn(second, month, first));
  if (first.length === 4) return certain(dayIn(first, second, third));
  // Without a year or a weekday, `1.2` and `1-2` are numbers of something else.
  if (!second || (!third && weekday === undefined && !bare.includes('/'))) return null;

  const readings = { dayFirst: dayIn(third, second, first), monthFirst: dayIn(third, first, second) };
  const [dayFits, monthFits] = Object.values(readings).map((day) => day !== null && fallsOn(day, weekday));
  if (dayFits !== monthFits) readings[dayFits ? 'monthFirst' : 'dayFirst'] = null;
  return readings.dayFirst || readings.monthFirst ? readings : null;
}

export const dateReader = ({ from1904 = false }: Pick<Table, 'from1904'>, today: Day): DateReader =>
  onceEach((cell) => {
    const text = textOf(cell);
    if (text === '' || text.length > LONGEST_DATE) return null;
    const isNumber = /^\d{5,8}([.,]\d+)?$/.test(text);
    return isNumber ? fromNumber(Number(text.replace(',', '.')), from1904) : fromText(text, today);
  });

/** A date that could be read either way, for the question to the user. */
export interface DateDoubt extends Record<DateOrder, Day> {
  row: number;
  text: string;
}

/** Weighs a sheet's dates. The order is never guessed: some date must be impossible in the other one. */
export class OrderEvidence {
  doubt: DateDoubt | null = null;
  private readonly only = { dayFirst: 0, monthFirst: 0 };

  add(readings: DateReadings | null, cell: Cell, rowIndex: number): void {
    if (!readings || readings.dayFirst === readings.monthFirst) return;
    const { dayFirst, monthFirst } = readings;
    if (dayFirst && monthFirst) this.doubt ??= { row: rowIndex + 1, text: textOf(cell), dayFirst, monthFirst };
    else this.only[dayFirst ? 'dayFirst' : 'monthFirst']++;
  }

  /** A few slips against the rest become bad rows. Null when nothing shows the order, or both do. */
  get order(): DateOrder | null {
    const { dayFirst, monthFirst } = this.only;
    return dayFirst > 3 * monthFirst ? 'dayFirst' : monthFirst > 3 * dayFirst ? 'monthFirst' : null;
  }
}
