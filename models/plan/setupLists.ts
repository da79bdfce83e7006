import { peopleOf } from './owners';
import { live, locationOf, memberOf } from './setup';
import { foldText } from '../text';
import type { Draft, RowKind, Setup } from '../types';

export type ListKind = 'company' | 'location' | 'workBreakdown';

/** Far enough apart to tell lanes by, and none the colour of a status. */
export const COMPANY_COLOURS = {
  slate: '#64748b',
  amber: '#f59e0b',
  sky: '#0ea5e9',
  violet: '#8b5cf6',
  teal: '#14b8a6',
  pink: '#ec4899',
  orange: '#ea580c',
  navy: '#1e3a8a',
  lime: '#84cc16',
  brown: '#854d0e',
  plum: '#86198f',
  black: '#111827',
} as const;

/** The first of the least used colours. */
export function nextCompanyColour(setup: Setup): string {
  const companies = live(setup.companies);
  const uses = (colour: string): number => companies.filter((company) => company.colour === colour).length;
  return Object.values<string>(COMPANY_COLOURS).reduce((best, colour) => (uses(colour) < uses(best) ? colour : best));
}

/**
 * Whether the draft gives its row a name or code that another live row has; for a location, one with the same parent,
 * and for a foreman, anybody of the same company.
 * Only forms ask: two devices that each add "Roof" offline must both be accepted.
 */
export function repeatsEntry(setup: Setup, draft: Draft<RowKind>): boolean {
  const repeats = <Row extends { id: string; deleted: boolean }>(
    rows: readonly Row[],
    textOf: (row: Row) => string,
    text?: string,
  ): boolean =>
    text !== undefined &&
    live(rows).some((row) => row.id !== draft.targetId && foldText(textOf(row)) === foldText(text));

  if (draft.kind === 'constraint') return false;
  if (draft.kind === 'company') return repeats(setup.companies, (row) => row.name, draft.set.name);
  if (draft.kind === 'workBreakdown') return repeats(setup.workBreakdowns, (row) => row.code, draft.set.code);
  if (draft.kind === 'foreman') {
    const before = memberOf(setup, draft.targetId);
    const { name = before?.displayName, companyId = before?.companyId } = draft.set;
    const colleagues = peopleOf(setup).flatMap((each) =>
      each.companyId === companyId ? { ...each, id: each.userId } : [],
    );
    return repeats(colleagues, (row) => row.displayName, name);
  }
  const parentId = locationOf(setup, draft.targetId)?.parentId ?? draft.set.parentId ?? null;
  return repeats(
    setup.locations.filter((row) => row.parentId === parentId),
    (row) => row.name,
    draft.set.name,
  );
}
