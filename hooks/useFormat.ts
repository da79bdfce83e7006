import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import type { Language } from '@/config/i18n';
import { WRITES_MONTH_FIRST } from '@/config/region';
import { type Days, runsOfDays } from '@/models/plan/days';
import { remembered } from '@/models/remembered';
import type { Day, Instant } from '@/models/types';
import { dateOf, dayAt, dayOf, isTimeZone } from '@/models/plan/weeks';

import { useTranslation } from './useTranslation';

/** The examples are British. Where the month comes first they are `Wed, Jan 6`, `Jan 4–10` and `2:05 PM`. */
export interface Format {
  /** `Wed 6 Jan`, or any date-fns pattern with the day first: `EEE d` for a day head, `EEEE d MMMM` for a heading. */
  day: (day: Day, pattern?: string) => string;
  /** `4–10 Jan`, `28 Dec – 3 Jan`, or `6 Jan` when both are the same day; `year` adds the last day's year. */
  range: (first: Day, last: Day, options?: { year?: boolean }) => string;
  /** `4–5 Jan, 7–11 Jan`: a task's days, with their gaps. */
  days: (days: Days, options?: { year?: boolean }) => string;
  /** `6 Jan 2027, 14:05`, in `timeZone` if the device knows it, or else the device's. */
  instant: (at: Instant, timeZone?: string) => string;
  /** `5 minutes ago`. */
  ago: (at: Instant, now: Instant) => string;
  /** `Monday` for 1. */
  weekday: (index: number) => string;
}

const zones = remembered<boolean>();
const isKnownZone = (timeZone: string): boolean => zones(timeZone, () => isTimeZone(timeZone));

const withMonthFirst = (pattern: string): string =>
  pattern
    .replace(/(E) (?=d M)/, '$1, ')
    .replace(/d (M+)( yyyy)?/, (_, month: string, year?: string) => `${month} d${year ? ', yyyy' : ''}`);

function createFormat(locale: Locale): Format {
  const monthFirst = locale === enUS;
  const days = remembered<string>();
  const day: Format['day'] = (value, pattern = 'EEE d MMM') =>
    days(value + pattern, () => format(dateOf(value), monthFirst ? withMonthFirst(pattern) : pattern, { locale }));
  const range: Format['range'] = (first, last, { year = false } = {}) => {
    const end = day(last, year ? 'd MMM yyyy' : 'd MMM');
    if (first === last) return end;
    if (first.slice(0, 7) !== last.slice(0, 7)) return `${day(first, 'd MMM')} – ${end}`;
    return monthFirst ? `${day(first, 'd MMM')}–${day(last, year ? 'd, yyyy' : 'd')}` : `${day(first, 'd')}–${end}`;
  };
  const clocks = remembered<Intl.DateTimeFormat>();
  const clockIn = (timeZone: string | undefined): Intl.DateTimeFormat =>
    clocks(
      timeZone ?? '',
      () =>
        new Intl.DateTimeFormat(monthFirst ? 'en-US' : 'en-GB', {
          timeZone,
          hour: monthFirst ? 'numeric' : '2-digit',
          minute: '2-digit',
        }),
    );
  return {
    day,
    range,
    days: (list, options) =>
      runsOfDays(list)
        .map((run, index, runs) => range(run[0], run[run.length - 1], index === runs.length - 1 ? options : {}))
        .join(', '),
    instant(at, timeZone) {
      const zone = timeZone && isKnownZone(timeZone) ? timeZone : undefined;
      return `${day(zone ? dayAt(at, zone) : dayOf(new Date(at)), 'd MMM yyyy')}, ${clockIn(zone).format(at)}`;
    },
    ago: (at, now) =>
      formatDistanceStrict(Math.min(at, now - 1000), now, { locale, addSuffix: true, roundingMethod: 'floor' }),
    // 1 January 2023 was a Sunday.
    weekday: (index) => format(new Date(2023, 0, 1 + index, 12), 'EEEE', { locale }),
  };
}

export const FORMATS: Record<Language, Format> = {
  en: createFormat(WRITES_MONTH_FIRST ? enUS : enGB),
  es: createFormat(es),
};

/** Dates in the current language. The result keeps its identity until the language changes. */
export const useFormat = (): Format => FORMATS[useTranslation().language];
