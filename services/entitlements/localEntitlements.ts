import type { KeyValueStore } from '../storage/types';
import type { Clock } from '../sync/types';
import type { Entitlement, Entitlements, SubscriptionPlan } from './types';

/** Holds the expiry as ISO 8601 text. A test flips the status by writing or removing it. */
export const EXPIRY_KEY = 'entitlements/expiresAt';

const DAY_MS = 86_400_000;
const PLANS: SubscriptionPlan[] = [
  { id: 'monthly', days: 30 },
  { id: 'yearly', days: 365 },
];

/** Keeps the subscription in the device's own storage, for tests that have no server. */
export function createLocalEntitlements(storage: KeyValueStore, clock: Pick<Clock, 'now'>): Entitlements {
  const bought = new Set<string>();

  async function getStatus(): Promise<Entitlement> {
    const expiresAt = (await storage.getMany([EXPIRY_KEY]))[EXPIRY_KEY];
    if (!expiresAt) return { status: 'none', expiresAt: null };
    return { status: Date.parse(expiresAt) > clock.now() ? 'active' : 'lapsed', expiresAt };
  }

  return {
    getStatus,
    listPlans: async () => PLANS,
    async purchase(planId, requestId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`There is no plan called ${planId}`);
      const before = await getStatus();
      if (requestId && bought.has(requestId)) return before;
      const start = Math.max(clock.now(), before.expiresAt ? Date.parse(before.expiresAt) : 0);
      await storage.setItem(EXPIRY_KEY, new Date(start + plan.days * DAY_MS).toISOString());
      if (requestId) bought.add(requestId);
      return getStatus();
    },
    restore: getStatus,
  };
}
