import type { Wording } from '@/hooks/useWording';
import type { Period } from '@/models/insights/period';
import type { Cause, CompanyFigures } from '@/models/insights/report';
import { companyOf, locationPath } from '@/models/plan/setup';
import { firstDayOf, lastDayOf } from '@/models/plan/weeks';
import type { Week } from '@/models/types';

export type CauseKind = 'misses' | 'slips';

export function companyName({ t, setup }: Wording, companyId: string): string {
  const company = companyOf(setup, companyId);
  if (!company) return t('activity.unknown');
  return company.deleted ? t('insights.deletedCompany', { name: company.name }) : company.name;
}

export function periodName({ t, format }: Wording, period: Period): string {
  if (period === 'lastWeek' || period === 'recent' || period === 'job') return t(`insights.period.${period}`);
  const month = format.day(`${period}-01`, 'LLLL yyyy');
  return month[0].toUpperCase() + month.slice(1);
}

/** `4–10 Jan 2027`, or from the start of `first` to the end of `last`: `19 Oct 2026 – 10 Jan 2027`. */
export function weekDates({ format, setup }: Wording, first: Week, last: Week = first): string {
  const [from, to] = [firstDayOf(first, setup.project), lastDayOf(last, setup.project)];
  return first === last || from.slice(0, 4) === to.slice(0, 4)
    ? format.range(from, to, { year: true })
    : `${format.day(from, 'd MMM yyyy')} – ${format.day(to, 'd MMM yyyy')}`;
}

export const causeName = ({ t }: Wording, kind: CauseKind, { category }: Cause): string =>
  category ? t(`common.reason.${category}`) : t(`insights.${kind}.noReason`);

/** Who and where is behind a reason, commonest first: `Concrete (3)`, `Level 2 › East (2)`. */
export function causeShares(wording: Wording, cause: Cause): Record<'companies' | 'locations', string[]> {
  return {
    companies: cause.companies.map(({ id, count }) => `${companyName(wording, id)}\u00a0(${count})`),
    locations: cause.locations.map(({ id, count }) => `${locationPath(wording.setup, id)}\u00a0(${count})`),
  };
}

/** The first `count` names, and how many others there are. */
export function firstOf({ t }: Wording, names: readonly string[], count: number): string {
  const others = names.length - count;
  return others > 0 ? t('insights.andMore', { names: names.slice(0, count).join(', '), others }) : names.join(', ');
}

/** `Materials (3)` */
export function commonestReason(wording: Wording, { commonest }: CompanyFigures): string {
  if (!commonest) return '—';
  const names = commonest.categories.map(
    (category) => `${wording.t(`common.reason.${category}`)}\u00a0(${commonest.count})`,
  );
  return firstOf(wording, names, 2);
}
