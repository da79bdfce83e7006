import { LIMITS } from '../../../constants/limits';
import { groupBy } from '../../lists';
import type { Said } from '../../types';
import { cutTo } from '../names';
import { nameKey, textOf } from '../table';
import type { ImportRow } from './entries';
import type { WholePlan } from './tasks';

/** What each source still has, by its name. */
export function sourcesIn(plan: WholePlan): Map<string, Said[]> {
  const entries = [...plan.all(), ...plan.deleted()].flatMap(({ sources, creationUndone }) =>
    creationUndone ? [] : sources,
  );
  return groupBy(
    entries.filter(({ gone }) => !gone),
    ({ source }) => source,
  );
}

/** The company of a trade's own sheet. */
export function onlyCompanyOf(entries: readonly ImportRow[]): ImportRow['company'] {
  const named = entries.filter(({ signs }) => signs.company);
  return named.length > 0 && named.every(({ signs }) => signs.company === named[0].signs.company)
    ? named[0].company
    : null;
}

/** The source that had most of these rows, or else the name of the sheet's one company, or else `otherwise`. */
export function suggestSource(entries: readonly ImportRow[], known: Map<string, Said[]>, otherwise: string): string {
  const titles = new Set(entries.map(({ signs }) => signs.titleKey));
  const companies = new Set(entries.map(({ company }) => company?.id));
  const trade = onlyCompanyOf(entries);
  let best = { name: trade?.name ?? otherwise, share: 0 };
  for (const [name, tasks] of known) {
    const ofTheseCompanies = tasks.filter(
      ({ companyId, noCompany }) => noCompany || companies.has(undefined) || companies.has(companyId ?? undefined),
    );
    // One trade's sheet may repeat its rows of the lookahead, and is not the lookahead.
    if (trade && ofTheseCompanies.length < tasks.length / 2) continue;
    const shared = ofTheseCompanies.filter(({ title }) => titles.has(nameKey(title))).length;
    const share = shared / Math.max(tasks.length, entries.length);
    if (shared >= Math.min(tasks.length, entries.length) / 3 && share > best.share) best = { name, share };
  }
  return best.name;
}

/** As the project spells it already. */
export function sourceNamed(typed: string, known: Iterable<string>): string {
  const name = cutTo(LIMITS.name, textOf(typed));
  return [...known].find((each) => nameKey(each) === nameKey(name)) ?? name;
}
