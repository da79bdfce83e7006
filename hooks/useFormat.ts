import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import { type Days, runsOfDays } from '@/models/plan/days';
import { remembered } from '@/models/remembered';
import type { Day, Instant } from '@/models/types';
import { dateOf, dayAt, isTimeZone } from '@/models/plan/weeks';

import { useTranslation } from './useTranslation';

export interface Format {
  /** `Wed 6 Jan`, or any date-fns pattern: `EEE d` for a day head, `EEEE d MMMM` for a heading. */
  day: (day: Day, pattern?: string) => string;
  /** `4–10 Jan`, `28 Dec – 3 Jan`, or `6 Jan` when both are the same day; `year` adds the last day's year. */
  range: (first: Day, last: Day, options?: { year?: boolean }) => string;
  /** `4–5 Jan, 7–11 Jan`: a task's days, with their gaps. */
  days: (days: Days) => string;
  /** `6 Jan 2027, 14:05`, in `timeZone` if the device knows it, or else the device's. */
  instant: (at: Instant, timeZone?: string) => string;
  /** `5 minutes ago`. */
  ago: (at: Instant, now: Instant) => string;
  /** `Monday` for 1. */
  weekday: (index: number) => string;
}

const zones = remembered<boolean>();
const isKnownZone = (timeZone: string): boolean => zones(timeZone, () => isTimeZone(timeZone));

const clocks = remembered<Intl.DateTimeFormat>();
const clockIn = (timeZone: string): Intl.DateTimeFormat =>
  clocks(timeZone, () => new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' }));

function createFormat(locale: Locale): Format {
  const days = remembered<string>();
  const day: Format['day'] = (value, pattern = 'EEE d MMM') =>
    days(value + pattern, () => format(dateOf(value), pattern, { locale }));
  const range: Format['range'] = (first, last, { year = false } = {}) => {
    const end = day(last, year ? 'd MMM yyyy' : 'd MMM');
    if (first === last) return end;
    return first.slice(0, 7) === last.slice(0, 7) ? `${day(first, 'd')}–${end}` : `${day(first, 'd MMM')} – ${end}`;
  };
  return {
    day,
    range,
    days: (list) =>
      runsOfDays(list)
        .map((run) => range(run[0], run[run.length - 1]))
        .join(', '),
    instant(at, timeZone) {
      if (!timeZone || !isKnownZone(timeZone)) return format(at, 'd MMM yyyy, HH:mm', { locale });
      const time = clockIn(timeZone).format(at);
      return `${day(dayAt(at, timeZone), 'd MMM yyyy')}, ${time}`;
    },
    ago: (at, now) =>
      formatDistanceStrict(Math.min(at, now - 1000), now, { locale, addSuffix: true, roundingMethod: 'floor' }),
    // 1 January 2023 was a Sunday.
    weekday: (index) => format(new Date(2023, 0, 1 + index, 12), 'EEEE', { locale }),
  };
}

const ENGLISH = createFormat(enGB);
const SPANISH = createFormat(es);

/** Dates in the current language. The result keeps its identity until the language changes. */
export function useFormat(): Format {
  return useTranslation().language === 'es' ? SPANISH : ENGLISH;
}
