// The part of a replay's step that shows what flatters PPC. Each function writes to the step's own copy of a promise.
import { spanOf, type Days } from '../../plan/days';
import { daysBetween } from '../../plan/weeks';
import { isFirm } from '../../plan/promises';
import type { Instant, Reason, Week, WeekPromise } from '../../types';

/** Long enough for a meeting to change its mind. */
const FIRST_HOUR_MS = 3_600_000;

/** A promise that left before it was firm left no trace, so its hour starts again. */
export function startFirstHour(promise: WeekPromise, at: Instant): void {
  if (!promise.firm) promise.firmAt = at + FIRST_HOUR_MS;
}

export function firmUp(promise: WeekPromise, { at, atWeek }: { at: Instant; atWeek: Week }): void {
  if (!isFirm(promise, at, atWeek)) return;
  promise.firm = true;
  promise.firmAt = 0;
}

/** Gives the promise other days, which is no slip. */
export const setDays = (promise: WeekPromise, days: Days): void => void Object.assign(promise, { days }, spanOf(days));

/** Gives a firm promise other days, and compares them with those that it had when it became firm. */
export function slipTo(promise: WeekPromise, days: Days, reason: Reason | null): void {
  const firm = (promise.firmDays ??= promise.days);
  setDays(promise, days);
  promise.slippedDays = Math.max(daysBetween(spanOf(firm).plannedFinish, promise.plannedFinish), 0);
  promise.slipped = promise.slippedDays > 0 || days.length < firm.length;
  promise.slipReason = promise.slipped ? (reason ?? promise.slipReason) : null;
}
