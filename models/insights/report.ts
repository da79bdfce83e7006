import { groupBy } from '../lists';
import { commitmentsFor, countOf, type Insights, type InsightsQuery, summarise } from './counts';
import { countsAsSlip, tally, type Tally } from '../ppc/ppc';
import { type Commitment, isMiss, missReasonOf } from '../plan/promises';
import { type Activity, REASON_CATEGORIES, type ReasonCategory, type Week } from '../types';

/** So many promises of one company, or in one location. */
export interface Share {
  id: string;
  count: number;
}

/** One reason, with the promises that it spoiled. The shares are largest first. */
export interface Cause {
  /** Null for promises that were given no reason. */
  category: ReasonCategory | null;
  commitments: Commitment[];
  companies: Share[];
  locations: Share[];
}

export interface CompanyFigures extends Tally {
  companyId: string;
  /** The reason that it gave most often for a miss; several if they tie. */
  commonest: { categories: ReasonCategory[]; count: number } | null;
}

/** What the owner's meeting asks. Causes are commonest first, and companies best first. */
export interface Report extends Pick<Insights, 'weeks' | 'total' | 'constraints' | 'lateCompanies'> {
  companies: CompanyFigures[];
  misses: Cause[];
  slips: Cause[];
}

const sharesOf = (commitments: Commitment[], idOf: (commitment: Commitment) => string): Share[] =>
  [...groupBy(commitments, idOf)]
    .map(([id, { length }]) => ({ id, count: length }))
    .sort((a, b) => b.count - a.count || (a.id < b.id ? -1 : 1));

const causeOf = (category: Cause['category'], commitments: Commitment[]): Cause => ({
  category,
  commitments,
  companies: sharesOf(commitments, ({ promise }) => promise.companyId),
  locations: sharesOf(commitments, ({ promise }) => promise.locationId),
});

function slipCauses(commitments: Commitment[]): Cause[] {
  const byCategory = groupBy(commitments.filter(countsAsSlip), ({ promise }) => promise.slipReason?.category ?? null);
  return [...REASON_CATEGORIES, null]
    .map((category) => causeOf(category, byCategory.get(category) ?? []))
    .filter((cause) => cause.commitments.length > 0)
    .sort((a, b) => b.commitments.length - a.commitments.length);
}

function commonestOf(companyId: string, misses: Cause[]): CompanyFigures['commonest'] {
  const given = misses.flatMap(({ category, companies }) => {
    const share = companies.find(({ id }) => id === companyId);
    return category && share ? { category, count: share.count } : [];
  });
  if (given.length === 0) return null;
  const most = Math.max(...given.map(({ count }) => count));
  return { categories: given.filter(({ count }) => count === most).map(({ category }) => category), count: most };
}

/** `activitiesOf` gives at least every activity that has a promise for the week. */
export function reportOf(activitiesOf: (week: Week) => Iterable<Activity>, query: InsightsQuery): Report {
  const commitments = commitmentsFor(activitiesOf, query);
  const { reasons, ...figures } = summarise(commitments.map(countOf), query);
  const missed = groupBy(
    commitments.filter(({ standing }) => isMiss(standing)),
    (miss) => countOf(miss).category,
  );
  const misses = reasons.map(({ category }) => causeOf(category, missed.get(category) ?? []));
  const companies = [...groupBy(commitments, ({ promise }) => promise.companyId)]
    .map(([companyId, own]) => ({ companyId, ...tally(own), commonest: commonestOf(companyId, misses) }))
    .sort((a, b) => (b.ppc ?? -1) - (a.ppc ?? -1) || b.committed - a.committed || (a.companyId < b.companyId ? -1 : 1));
  return { ...figures, companies, misses, slips: slipCauses(commitments) };
}

/** The misses whose reason names that constraint or company. */
export const missesNaming = ({ misses }: Report, field: 'constraintId' | 'companyId', id: string): Cause =>
  causeOf(
    null,
    misses.flatMap(({ commitments }) => commitments.filter(({ promise }) => missReasonOf(promise)?.[field] === id)),
  );
