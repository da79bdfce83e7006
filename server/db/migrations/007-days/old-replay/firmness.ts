import type { TwoDatePromise, TwoDates } from '@/models/packed/twoDates';
import { addDays, daysBetween, daysFrom } from '@/models/plan/weeks';
import { isWorkingDay } from '@/models/plan/workingDays';
import type { Calendar, Day, Instant, Reason, Week } from '@/models/types';

/** Long enough for a meeting to change its mind. */
const FIRST_HOUR_MS = 3_600_000;

/** A promise that left before it was firm left no trace, so its hour starts again. */
export function startFirstHour(promise: TwoDatePromise, at: Instant): void {
  if (!promise.firm) promise.firmAt = at + FIRST_HOUR_MS;
}

export function firmUp(promise: TwoDatePromise, { at, atWeek }: { at: Instant; atWeek: Week }): void {
  if (!promise.firm && !promise.outcome && (at < promise.firmAt || atWeek < promise.week)) return;
  promise.firm = true;
  promise.firmAt = 0;
}

/** Work that lies only on days off is as long as those days. */
const lengthOf = (span: TwoDates, calendar: Calendar): number =>
  daysFrom(span.plannedStart, span.plannedFinish).filter((day) => isWorkingDay(day, calendar)).length ||
  daysBetween(span.plannedStart, span.plannedFinish) + 1;

/** Call it before the promise takes the new dates. */
export function judgeDates(
  promise: TwoDatePromise,
  dates: TwoDates,
  { today, reason }: { today: Day; reason: Reason | null },
  calendar: Calendar,
): void {
  if (!promise.firm) {
    promise.addedAfter = dates.plannedFinish < today;
    return;
  }
  const firm = (promise.firmDates ??= { plannedStart: promise.plannedStart, plannedFinish: promise.plannedFinish });
  const isLater = dates.plannedFinish > firm.plannedFinish;
  const delay = { plannedStart: addDays(firm.plannedFinish, 1), plannedFinish: dates.plannedFinish };
  promise.slippedDays = isLater ? lengthOf(delay, calendar) : 0;
  promise.slipped = isLater || lengthOf(dates, calendar) < lengthOf(firm, calendar);
  promise.slipReason = promise.slipped ? (reason ?? promise.slipReason) : null;
}
