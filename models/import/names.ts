import { LIMITS } from '../../constants/limits';
import { groupBy } from '../lists';
import { companyOf, live, locationOf, locationPath, rowOf } from '../plan/setup';
import type { ListKind } from '../plan/setupLists';
import type { Company, Draft, Location, Setup, WorkBreakdown } from '../types';
import { comingColours } from './sheet/colours';
import type { KnownNames } from './sheet/columns';
import { derivedId } from './ids';
import { nameKey, onceEach } from './table';

/** A company, location or code that a sheet names. */
export interface Named {
  kind: ListKind;
  id: string;
  /** As the project has it, or will have it. */
  name: string;
  /** Set when the project has yet to get it. */
  adds?: { name: string; parent?: Named };
}

/** Each gives null for a name that the project lacks and cannot get. */
export type Names = Record<ListKind, (name: string) => Named | null>;

export function cutTo(limit: number, text: string): string {
  if (text.length <= limit) return text;
  const characters = Array.from(text);
  return characters.length <= limit
    ? text
    : `${characters
        .slice(0, limit - 1)
        .join('')
        .trimEnd()}…`;
}

/** `Level 2 › West`, `Level 2 / West` and `Level 2 - West` are one place. */
export const pathKey = (path: string): string => nameKey(path.replace(/\s[-–]\s|[›>/]/g, '/'));

export const knownNames = (setup: Setup): KnownNames => ({
  company: new Set(live(setup.companies).map(({ name }) => nameKey(name))),
  location: new Set(live(setup.locations).map(({ name }) => nameKey(name))),
});

/** The company that a deleted one's work went to. */
function heirOf(setup: Setup, company: Company | undefined): Company | undefined {
  return company?.deleted ? heirOf(setup, companyOf(setup, company.reassignment?.to)) : company;
}

export function namesIn(setup: Setup, mayAdd: boolean): Names {
  /** What an earlier import made of this name, whatever it is called now; otherwise an id that is free. */
  function imported<Row extends { creationUndone?: boolean }>(
    key: string,
    rowWith: (id: string) => Row | undefined,
    successor: (row: Row) => Named | undefined,
  ): Named | string {
    for (let turn = 0; ; turn++) {
      const id = derivedId(setup.project.id, key, turn);
      const row = rowWith(id);
      const found = row && !row.creationUndone ? successor(row) : id;
      if (found) return found;
    }
  }
  const added = new Map<string, Named>();
  function orAdded(found: Named | string, kind: ListKind, name: string, parent?: Named): Named | null {
    if (typeof found !== 'string') return found;
    if (!mayAdd) return null;
    if (!added.has(found)) {
      added.set(found, { kind, id: found, name: parent ? `${parent.name} › ${name}` : name, adds: { name, parent } });
    }
    return added.get(found) as Named;
  }

  const companies = groupBy(live(setup.companies), ({ name }) => nameKey(name));
  const asCompany = (row?: Company): Named | undefined => row && { kind: 'company', id: row.id, name: row.name };
  function company(written: string): Named | null {
    const name = cutTo(LIMITS.name, written);
    const found =
      asCompany(companies.get(nameKey(name))?.[0]) ??
      imported(
        `company ${nameKey(name)}`,
        (id) => companyOf(setup, id),
        (row) => asCompany(heirOf(setup, row)),
      );
    return orAdded(found, 'company', name);
  }

  const asLocation = (row?: Location): Named | undefined =>
    row && !row.deleted ? { kind: 'location', id: row.id, name: locationPath(setup, row.id) } : undefined;
  const byPath = groupBy(live(setup.locations), ({ id }) => pathKey(locationPath(setup, id)));
  const byName = groupBy(live(setup.locations), ({ name }) => nameKey(name));
  function locationAt(steps: string[]): Named | null {
    const key = pathKey(steps.join('/'));
    const found =
      asLocation(byPath.get(key)?.[0]) ??
      imported<Location>(`location ${key}`, (id) => locationOf(setup, id), asLocation);
    const parent = typeof found === 'string' && steps.length > 1 ? locationAt(steps.slice(0, -1)) : null;
    return orAdded(found, 'location', steps[steps.length - 1], parent ?? undefined);
  }
  function location(written: string): Named | null {
    const namesakes = byName.get(nameKey(written)) ?? [];
    if (namesakes.length === 1) return asLocation(namesakes[0]) as Named;
    const steps = written
      .split(/[›>]/)
      .map((step) => step.trim())
      .filter(Boolean);
    const deepest = steps.splice(LIMITS.locationDepth - 1).join(' / ');
    const path = [...steps, deepest].filter(Boolean).map((step) => cutTo(LIMITS.name, step));
    return locationAt(path.length > 0 ? path : [written]);
  }

  const asCode = (row?: WorkBreakdown): Named | undefined =>
    row && !row.deleted ? { kind: 'workBreakdown', id: row.id, name: row.code } : undefined;
  const codeKey = (text: string): string => nameKey(text).replace(/[·:–-]/g, '');
  const byCode = groupBy(live(setup.workBreakdowns), ({ code }) => nameKey(code));
  const byCodeAndTitle = groupBy(live(setup.workBreakdowns), ({ code, title }) => codeKey(code + title));
  function workBreakdown(code: string): Named | null {
    const known = asCode((byCode.get(nameKey(code)) ?? byCodeAndTitle.get(codeKey(code)))?.[0]);
    if (known || cutTo(LIMITS.code, code) !== code) return known ?? null;
    const found = imported<WorkBreakdown>(`code ${nameKey(code)}`, (id) => rowOf(setup.workBreakdowns, id), asCode);
    return orAdded(found, 'workBreakdown', code);
  }

  return { company: onceEach(company), location: onceEach(location), workBreakdown: onceEach(workBreakdown) };
}

/** Adds those that the project lacks, each location after its parent. */
export function setupDrafts(used: Iterable<Named>, setup: Setup): Draft<ListKind>[] {
  const drafts = new Map<string, Draft<ListKind>>();
  const colourAt = comingColours(setup);
  let companies = 0;
  function add({ kind, id: targetId, adds }: Named): void {
    if (!adds || drafts.has(targetId)) return;
    const { name, parent } = adds;
    if (parent) add(parent);
    if (kind === 'company') drafts.set(targetId, { kind, targetId, set: { name, colour: colourAt(companies++) } });
    else if (kind === 'location') drafts.set(targetId, { kind, targetId, set: { name, parentId: parent?.id ?? null } });
    else drafts.set(targetId, { kind, targetId, set: { code: name } });
  }
  for (const named of used) add(named);
  return [...drafts.values()];
}
