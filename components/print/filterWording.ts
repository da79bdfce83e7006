import { firstOf } from '@/components/insights/insightsWording';
import type { Wording } from '@/hooks/useWording';
import type { Filter } from '@/models/plan/filters';
import { codeOf, companyOf, locationPath } from '@/models/plan/setup';

const NAMES_OF_A_KIND = 8;

/** `all companies`, or `Concrete, Drywall · Level 2 · 03-100` */
export function filterWording(wording: Wording, { companyIds, locationIds, wbsIds }: Filter): string {
  const { t, setup } = wording;
  const kinds = [
    companyIds.length > 0 ? companyIds.map((id) => companyOf(setup, id)?.name ?? '') : [t('print.allCompanies')],
    locationIds.map((id) => locationPath(setup, id)),
    wbsIds.map((id) => codeOf(setup, id)?.code ?? ''),
  ];
  return kinds
    .filter((names) => names.length > 0)
    .map((names) => firstOf(wording, names, NAMES_OF_A_KIND))
    .join(' · ');
}
