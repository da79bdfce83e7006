import type { Problem } from './problems';
import { inOrderMade } from './replay';
import { companyOf, isLocationInUse, locationOf, rowOf, withRow, type IdSet } from '../plan/setup';
import type { Company, Draft, Kind, Location, LoggedChange, Reassignment, Setup, WorkBreakdown } from '../types';

export type SetupKind = Exclude<Kind, 'activity'>;
export type RowKind = Exclude<SetupKind, 'project'>;
export type SetupStep = Draft<SetupKind> & Pick<LoggedChange, 'id' | 'at' | 'atWeek' | 'by'> & { seq?: number };

/** For a company made without a colour. */
const DEFAULT_COLOUR = '#64748b';

export const reassignmentsOf = (setup: Pick<Setup, 'companies'>): Reassignment[] =>
  setup.companies.flatMap((company) => company.reassignment ?? []);

export const listOf = (setup: Setup, kind: RowKind): readonly (Company | Location | WorkBreakdown)[] =>
  ({ company: setup.companies, location: setup.locations, workBreakdown: setup.workBreakdowns })[kind];

/** The row that a change is for; undefined when the change makes it. */
export function setupRowOf(
  setup: Setup,
  { kind, targetId }: Pick<Draft<SetupKind>, 'kind' | 'targetId'>,
): { rev: string | null } | undefined {
  return kind === 'project' ? setup.project : rowOf(listOf(setup, kind), targetId);
}

/** Replaces rows by id and adds new ones, keeping the order in which they were made. */
export function mergeRows<Row extends { id: string; createdAt: number }>(
  rows: readonly Row[],
  changed: readonly Row[],
): readonly Row[] {
  if (changed.length === 0) return rows;
  const byId = new Map([...rows, ...changed].map((row) => [row.id, row]));
  return [...byId.values()].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

/** A new row goes last, even when several are made in one millisecond. */
function newRow(rows: readonly { createdAt: number }[], step: SetupStep) {
  const createdAt = Math.max(step.at, (rows[rows.length - 1]?.createdAt ?? 0) + 1);
  return { id: step.targetId, createdAt, deleted: false };
}

function changedCompany(setup: Setup, step: SetupStep & { kind: 'company' }, rev: string | null): Company {
  const { reassignTo, ...set } = step.set;
  const company = companyOf(setup, step.targetId) ?? {
    ...newRow(setup.companies, step),
    name: '',
    colour: DEFAULT_COLOUR,
    reassignment: null,
  };
  // The first delete stands. A second, to another company, could send work round in a circle.
  const { id: changeId, targetId: from, at, atWeek, by, seq = 0 } = step;
  const reassigns = reassignTo && !company.deleted && companyOf(setup, reassignTo)?.deleted === false;
  const reassignment = reassigns ? { changeId, seq, from, to: reassignTo, at, atWeek, by } : company.reassignment;
  return { ...company, ...set, reassignment, rev };
}

function changedLocation(setup: Setup, step: SetupStep & { kind: 'location' }, rev: string | null): Location {
  const { name, parentId = null, deleted } = step.set;
  const location = locationOf(setup, step.targetId) ?? {
    ...newRow(setup.locations, step),
    name: '',
    parentId,
    depth: (locationOf(setup, parentId)?.depth ?? 0) + 1,
    hidden: false,
  };
  return { ...location, name: name ?? location.name, ...(deleted && { hidden: true, deleted }), rev };
}

export function applySetupChange(setup: Setup, step: SetupStep, rev: string | null): Setup {
  switch (step.kind) {
    case 'company':
      return { ...setup, companies: withRow(setup.companies, changedCompany(setup, step, rev)) };
    case 'location':
      return { ...setup, locations: withRow(setup.locations, changedLocation(setup, step, rev)) };
    case 'workBreakdown': {
      const codes = setup.workBreakdowns;
      const code = rowOf(codes, step.targetId) ?? { ...newRow(codes, step), code: '', title: '' };
      return { ...setup, workBreakdowns: withRow(codes, { ...code, ...step.set, rev }) };
    }
    case 'project': {
      const project = { ...setup.project, ...step.set, updatedAt: new Date(step.at).toISOString(), rev };
      return { ...setup, project: withStartDay(project, project.weekStartDay) };
    }
  }
}

export const withStartDay = (project: Setup['project'], day: number): Setup['project'] =>
  project.weekStartDays.includes(day) ? project : { ...project, weekStartDays: [...project.weekStartDays, day] };

/** Last write wins on each field: the part of a change that nothing made later has replaced, and whether any was. */
export function survivingPart(
  change: LoggedChange<SetupKind>,
  log: readonly LoggedChange[],
): { set: object; lost: boolean } {
  const later: Record<string, unknown> = Object.assign(
    {},
    ...log
      .filter((other) => inOrderMade(other, change) > 0)
      .sort(inOrderMade)
      .map((other) => other.set),
  );
  const fields = Object.entries(change.set);
  return {
    set: Object.fromEntries(fields.filter(([field]) => !(field in later))),
    lost: fields.some(([field, value]) => field in later && later[field] !== value),
  };
}

/** The companies and locations of live activities. */
export interface Usage {
  companyIds: IdSet;
  locationIds: IdSet;
}

export const needsUsage = (draft: Draft): boolean =>
  (draft.kind === 'location' || draft.kind === 'company') && draft.set.deleted === true;

export function deletionProblem(draft: Draft, setup: Setup, usage: Usage): Problem | undefined {
  if (draft.kind === 'location' && draft.set.deleted && isLocationInUse(setup, draft.targetId, usage.locationIds)) {
    return { code: 'location_in_use' };
  }
  if (draft.kind === 'company' && draft.set.deleted && !draft.set.reassignTo && usage.companyIds.has(draft.targetId)) {
    return { code: 'required', field: 'reassignTo' };
  }
}
