import type { Instant } from '@/models/types';

export interface Clock {
  now(): Instant;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (instant: Instant): string => new Date(instant).toISOString();
