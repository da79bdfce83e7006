import { useEntitlement } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { dayOf } from '@/models/plan/weeks';

/** The user's own subscription in a line: "Active until 5 February 2027". */
export function useEntitlementText(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const entitlement = useEntitlement();
  if (!entitlement) return t('account.subscription.unknown');
  const { status, expiresAt } = entitlement;
  if (!expiresAt) return t(status === 'active' ? 'account.subscription.unending' : 'account.subscription.none');
  return t(`account.subscription.${status}`, { date: format.day(dayOf(new Date(expiresAt)), 'PPP') });
}
