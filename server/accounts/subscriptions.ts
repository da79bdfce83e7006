import type { Instant } from '@/models/types';
import { toIso } from '../clock';
import type { Db } from '../db/tables';

export const PLAN_DAYS = { monthly: 30, yearly: 365 } as const;
export type PlanId = keyof typeof PLAN_DAYS;

export interface Subscription {
  status: 'active' | 'lapsed' | 'none';
  expiresAt: string | null;
}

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
