import { useEntitlement } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { dayOf } from '@/models/plan/weeks';
import { clock } from '@/services/platform/clock';

/** The user's own subscription in a line: "Active until 5 February 2027". */
export function useEntitlementText(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(clock);
  const entitlement = useEntitlement();
  if (!entitlement) return t('account.subscription.unknown');
  const { expiresAt } = entitlement;
  if (!expiresAt)
    return t(entitlement.status === 'active' ? 'account.subscription.unending' : 'account.subscription.none');
  // What the server last said may be days old.
  const status = entitlement.status === 'active' && Date.parse(expiresAt) > now ? 'active' : 'lapsed';
  return t(`account.subscription.${status}`, { date: format.day(dayOf(new Date(expiresAt)), 'PPP') });
}
