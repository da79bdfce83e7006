import { useMemo } from 'react';

import type { Option } from '@/components/ui';
import { useFieldText } from '@/hooks/useFieldText';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { ownersFor } from '@/models/plan/owners';
import { editableCompanies } from '@/models/plan/rights';
import { live, locationTree, memberOf } from '@/models/plan/setup';

export type ChosenField = 'companyId' | 'locationId' | 'wbsId' | 'ownerId';

/** What each list offers. Someone who cannot mark the work is listed only while they are its owner. */
export function useOptions(companyId: string, ownerId: string | null): Record<ChosenField, Option<string>[]> {
  const { t } = useTranslation();
  const setup = useSetup();
  const me = useMe();
  const text = useFieldText();
  return useMemo(() => {
    const named = (field: ChosenField, rows: { id: string }[]): Option<string>[] =>
      rows.map(({ id }) => ({ value: id, label: text.value(field, id) }));
    const none = { value: '', label: t('common.none') };
    const owners = ownersFor(setup, companyId).map((each) => ({ value: each.userId, label: each.displayName }));
    const owner = memberOf(setup, ownerId);
    if (owner && !owners.some(({ value }) => value === ownerId)) {
      const name = owner.displayName;
      owners.push({ value: ownerId as string, label: owner.deleted ? t('activity.formerMember', { name }) : name });
    }
    return {
      companyId: named('companyId', editableCompanies(setup, me)),
      locationId: named('locationId', locationTree(setup)),
      wbsId: [none, ...named('wbsId', live(setup.workBreakdowns))],
      ownerId: [none, ...owners],
    };
  }, [t, setup, me, text, companyId, ownerId]);
}
