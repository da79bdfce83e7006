export interface Entitlement {
  status: 'active' | 'lapsed' | 'none';
  expiresAt: string | null;
}

export interface SubscriptionPlan {
  id: 'monthly' | 'yearly';
  days: number;
}

/** The user's own subscription. Whether a project is subscribed depends on its owner, and comes with the project. */
export interface Entitlements {
  getStatus(): Promise<Entitlement>;
  /** Empty when only the server's operator grants subscriptions. */
  listPlans(): Promise<SubscriptionPlan[]>;
  /** Adds the plan's days to those that are left. The same `requestId` again is a retry, and adds none. */
  purchase(planId: SubscriptionPlan['id'], requestId?: string): Promise<Entitlement>;
  /** Looks for a subscription that was taken on another device, or granted by the operator. */
  restore(): Promise<Entitlement>;
}
