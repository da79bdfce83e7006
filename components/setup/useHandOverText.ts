import { useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { handOverOn, type SeatChange } from '@/models/plan/team';

/** Says who would get a person's open commitments after a change. Empty when they would lose none. */
export function useHandOverText(): (personId: string, change: SeatChange) => string {
  const { t } = useTranslation();
  const sync = useProjectSync();
  return (personId, change) => {
    const { plan } = sync.state.getState();
    if (!plan) return '';
    const { count, heirs } = handOverOn(plan.setup, plan.all(), personId, change);
    const heir = heirs.map(({ displayName }) => displayName).join(', ');
    return count > 0 ? t('setup.team.handOver', { count, heir }) : '';
  };
}
