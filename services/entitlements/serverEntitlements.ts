import { ask } from '../api/calls';
import type { Api } from '../api/types';
import type { Entitlement, Entitlements, SubscriptionPlan } from './types';

export function createServerEntitlements(api: Api): Entitlements {
  const getStatus = (): Promise<Entitlement> => ask(api, { method: 'GET', path: '/subscription' });
  return {
    getStatus,
    async listPlans() {
      const offer = await ask<{ plans: SubscriptionPlan[]; selfService: boolean }>(api, {
        method: 'GET',
        path: '/subscription/plans',
      });
      return offer.selfService ? offer.plans : [];
    },
    purchase: (planId, requestId) => ask(api, { method: 'POST', path: '/subscription', body: { planId, requestId } }),
    // The subscription belongs to the account, so there is no receipt on the device to send.
    restore: getStatus,
  };
}
