import { Type, type Static } from '@sinclair/typebox';
import { sql } from 'kysely';
import { OneOf, OrNull, Timestamp } from '@/models/schemas/values';
import type { Instant } from '@/models/types';
import { DAY, toIso } from '../clock';
import type { Db } from '../db/tables';

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export const PLAN_DAYS = { monthly: 30, yearly: 365 };
/** How far ahead a subscription can run. */
export const MAX_DAYS = 36_500;

export const subscriptionSchema = Type.Object({
  status: OneOf(['active', 'lapsed', 'none']),
  expiresAt: OrNull(Timestamp),
});
export type Subscription = Static<typeof subscriptionSchema>;

export const isActive = (until: Instant | null, now: Instant): boolean => until !== null && until > now;

export function describeSubscription(until: Instant | null, now: Instant): Subscription {
  if (until === null) return { status: 'none', expiresAt: null };
  return { status: isActive(until, now) ? 'active' : 'lapsed', expiresAt: toIso(until) };
}

export async function getSubscription(db: Db, userId: string, now: Instant): Promise<Subscription> {
  const user = await db
    .selectFrom('users')
    .select('subscribed_until')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return describeSubscription(user.subscribed_until, now);
}

/** Adds to the days that are left, if any. */
export async function extendSubscription(db: Db, userId: string, days: number, now: Instant): Promise<void> {
  const start = sql<Instant>`case when subscribed_until > ${now} then subscribed_until else ${now} end`;
  await db
    .updateTable('users')
    .set({ subscribed_until: sql`${start} + ${days * DAY}` })
    .where('id', '=', userId)
    .where(start, '<', now + MAX_DAYS * DAY)
    .execute();
}

/** Never shortens a subscription, and a repeated request adds nothing. */
export async function subscribeUntil(db: Db, userId: string, until: Instant): Promise<void> {
  await db
    .updateTable('users')
    .set({ subscribed_until: until })
    .where('id', '=', userId)
    .where((row) => row('subscribed_until', 'is', null).or('subscribed_until', '<', until))
    .execute();
}

export async function endSubscription(db: Db, userId: string, now: Instant): Promise<void> {
  await db
    .updateTable('users')
    .set({ subscribed_until: now })
    .where('id', '=', userId)
    .where('subscribed_until', '>', now)
    .execute();
}
