import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useMe, useProjectState, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { canEditWorkOf } from '@/models/plan/rights';
import { companyOf } from '@/models/plan/setup';

/** Says why someone who would expect to edit cannot. */
export function EditNotice({ companyId }: { companyId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const isForgotten = useProjectState((state) => state.absence !== null);
  if (readOnly) {
    return (
      <Banner icon="lock-closed-outline" message={t(isForgotten ? 'sync.forgotten' : 'activity.detail.readOnly')} />
    );
  }
  if (!companyId || me.role !== 'lastPlanner' || canEditWorkOf(setup, me, companyId)) return null;
  const message = t('activity.detail.otherCompany', { company: companyOf(setup, companyId)?.name });
  return <Banner tone="info" icon="eye-outline" message={message} />;
}
