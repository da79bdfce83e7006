import type { Wording } from '@/hooks/useWording';
import { fileName } from '@/models/export/fileName';
import type { Filter } from '@/models/plan/filters';
import { companyOf } from '@/models/plan/setup';
import type { Company, Instant, Week } from '@/models/types';

import { filterWording } from './filterWording';

/** What the board shows, and how it is to be printed. */
export interface PrintQuery {
  weeks: readonly Week[];
  filter: Filter;
  pagePerCompany: boolean;
  now: Instant;
}

/** One handout of everything, or one for each company, under a filter of its own. */
export function handoutsOf<Work extends { company: Company }>(
  companies: Work[],
  { filter, pagePerCompany }: PrintQuery,
): { own: Work[]; filter: Filter }[] {
  if (!pagePerCompany || companies.length === 0) return [{ own: companies, filter }];
  return companies.map((each) => ({ own: [each], filter: { ...filter, companyIds: [each.company.id] } }));
}

export const subjectOf = (wording: Wording, filter: Filter): string =>
  `${wording.setup.project.name} · ${filterWording(wording, filter)}`;

/** `Riverside Clinic - Concrete - Lookahead - 2027-01-04`, so that one trade's file never replaces another's. */
export const fileNameFor = ({ setup }: Wording, companyIds: readonly string[], ...whatAndWhen: string[]): string =>
  fileName(setup.project.name, companyIds.map((id) => companyOf(setup, id)?.name).join(', '), ...whatAndWhen);
