import { blanks } from '../plan/fields';
import { canMake, listNameOf } from '../plan/kinds';
import { canTakeOver } from '../plan/rights';
import { companyOf, listOf, locationOf, rowOf, withRow } from '../plan/setup';
import { inOrder, without, type Days } from '../plan/days';
import { constraintAfter } from './constraintAfter';
import type {
  Calendar,
  SetByKind,
  Company,
  Draft,
  Location,
  LoggedChange,
  Reassignment,
  RowKind,
  Setup,
  SetupConflict,
  SetupKind,
  SetupRow,
} from '../types';
import type { Rules } from './steps/step';
import { conflictOf, hasSeen, lostUndoConflicts } from './losses';
import { pastValuesOf } from './pastValues';
import { withTrueTimes } from './stamp';
import { reverted } from './revert';
import { inOrderMade, resolveUndos } from './undo';

export type SetupStep = Draft<SetupKind> &
  Pick<LoggedChange, 'id' | 'at' | 'atWeek' | 'atDay' | 'by' | 'creates' | 'forCompany' | 'resent'> & { seq?: number };
type Values = Record<string, unknown>;

export const reassignmentsOf = (setup: Pick<Setup, 'companies'>): Reassignment[] =>
  setup.companies.flatMap((company) => company.reassignment ?? []);

export const rulesOf = (setup: Pick<Setup, 'project' | 'companies'>): Rules => ({
  calendar: setup.project,
  reassignments: reassignmentsOf(setup),
});

/** The row that a change is for; undefined when the change makes it. */
export const setupRowOf = (
  setup: Setup,
  { kind, targetId }: Pick<Draft<SetupKind>, 'kind' | 'targetId'>,
): SetupRow | Setup['project'] | undefined =>
  kind === 'project' ? setup.project : rowOf<SetupRow>(listOf(setup, kind), targetId);

/** A new row goes last, even when several are made in one millisecond. */
function newRow(setup: Setup, kind: RowKind, { targetId, at }: SetupStep): SetupRow {
  const createdAt = Math.max(at, (listOf(setup, kind).at(-1)?.createdAt ?? 0) + 1);
  return { ...blanks[kind], id: targetId, createdAt };
}

/** The delete that was made first stands. */
function withReassignment(setup: Setup, changed: Values, step: SetupStep): Values {
  const { reassignTo: _, ...company } = changed;
  const { reassignTo } = step.set as SetByKind['company'];
  if (!company.deleted) return { ...company, reassignment: null };
  const isFirst = step.at < ((company as Company).reassignment?.at ?? Infinity);
  if (!isFirst || !reassignTo || !canTakeOver(setup, step.targetId, reassignTo)) return company;
  const { id: changeId, targetId: from, at, atWeek, by, seq = 0, resent } = step;
  return {
    ...company,
    reassignment: { changeId, seq, from, to: reassignTo, at, atWeek, by, ...(resent && { resent }) },
  };
}

function withPlaceInTree(setup: Setup, before: Location, location: Values, set: Values): Values {
  const depth = (locationOf(setup, location.parentId as string | null)?.depth ?? 0) + 1;
  return { ...location, depth, hidden: set.deleted ?? before.hidden };
}

/** Writes values to the step's row, or to the project. Null, where a field cannot hold it, takes the field away. */
function write(setup: Setup, step: SetupStep, set: Values): Setup {
  const { kind } = step;
  const before = setupRowOf(setup, step) ?? newRow(setup, kind as RowKind, step);
  let row: Values = { ...before, ...set };
  const blank: Values = kind === 'project' ? { rev: null } : blanks[kind];
  for (const field of Object.keys(set)) if (set[field] === null && !(field in blank)) delete row[field];

  if (kind === 'project') {
    return { ...setup, project: { ...(row as Setup['project']), updatedAt: new Date(step.at).toISOString() } };
  }
  if (kind === 'company') row = withReassignment(setup, row, step);
  if (kind === 'location') row = withPlaceInTree(setup, before as Location, row, set);
  return { ...setup, [listNameOf(kind)]: withRow<SetupRow>(listOf(setup, kind), row as SetupRow) };
}

/** What follows from a record's changes, beside the values that they set. `log` is in the order made. */
function workedOut(
  kind: SetupKind,
  before: Values,
  log: readonly SetupStep[],
  standing: readonly SetupStep[],
  calendar: Calendar,
): Values {
  if (kind === 'constraint') return constraintAfter(before, log, standing, calendar);
  if (kind !== 'project') return {};
  const daysOff = standing.reduce(
    (days: Days, { set }) => {
      const { closeDays = [], openDays = [] } = set as SetByKind['project'];
      return inOrder([...without(days, openDays), ...closeDays]);
    },
    (before.daysOff ?? []) as Days,
  );
  return { daysOff: daysOff.length > 0 ? daysOff : null, closeDays: null, openDays: null };
}

/** On a device. A new start day waits for the server, whose clock says which weeks have begun. */
export function applySetupChange(setup: Setup, step: SetupStep): Setup {
  const row: Values | undefined = setupRowOf(setup, step);
  if (step.undoes && row) {
    const fields = step.reverts?.fields ?? {};
    const back = reverted({ creationUndone: false, ...row } as Values, fields);
    return write(setup, step, Object.fromEntries(Object.keys(fields).map((field) => [field, back[field]])));
  }
  if (step.creates && row && !row.creationUndone) return setup;
  const { weekStartDay: _, ...given }: Values = step.set;
  const set = {
    ...given,
    ...workedOut(step.kind, row ?? {}, [step], [step], setup.project),
    ...pastValuesOf(step.kind, row ?? {}, [step]),
  };
  return write(
    setup,
    step,
    row?.creationUndone && canMake(step) ? { ...set, deleted: false, creationUndone: null } : set,
  );
}

type Logged = LoggedChange<SetupKind>;

/** The values that somebody replaced without having seen them. */
function lostValues(standing: readonly Logged[]): SetupConflict[] {
  const lastWriters = new Map<string, Logged>();
  const nextWriters = new Map<string, Logged>();
  const conflicts: SetupConflict[] = [];
  for (const change of [...standing].reverse()) {
    const lost = Object.entries(change.set).filter(([field, value]) => {
      const next = nextWriters.get(field);
      return (
        next &&
        field !== 'closeDays' &&
        field !== 'openDays' &&
        !hasSeen(next, change) &&
        String((next.set as Values)[field]) !== String(value)
      );
    });
    if (lost.length > 0) conflicts.unshift(conflictOf(change, lastWriters.get(lost[0][0])!, Object.fromEntries(lost)));
    for (const field of Object.keys(change.set)) {
      nextWriters.set(field, change);
      if (!lastWriters.has(field)) lastWriters.set(field, change);
    }
  }
  return conflicts;
}

/**
 * On the server, when the last change of `log` has arrived: works its row out again. The last write to each field
 * wins, and a field that only undone changes wrote goes back to what it was.
 */
export function replaySetupRow(setup: Setup, logged: readonly Logged[], rev: string): Setup {
  // Release 0.1.0 marked the delete of a location in use only as lost.
  const wasRefusedByUse = ({ kind, set, lost }: Logged): boolean => kind === 'location' && 'deleted' in set && !!lost;
  const marked = logged.map((change) => (wasRefusedByUse(change) ? { ...change, skipped: true } : change));
  const log = withTrueTimes(marked, setup.project);
  const resolved = resolveUndos(log);
  // Two devices that import one file both make its rows. The second changes nothing.
  const standing = resolved.standing.filter((change, place) => !change.creates || place === 0);
  const { kind } = log[0];
  const isMade = kind === 'project' || standing.some(canMake);

  const values: Values = {};
  if (kind === 'project') Object.assign(values, ...log.map(({ replaced }) => replaced).reverse());
  else
    for (const field of log.flatMap(({ set }) => Object.keys(set)))
      values[field] = (blanks[kind] as Values)[field] ?? null;
  Object.assign(values, pastValuesOf(kind, { ...values }, standing));
  // A row that is not made keeps its name, for the history of what referred to it.
  Object.assign(values, ...(isMade ? standing : [log[0]]).map(({ set }) => set));
  if (kind !== 'project')
    Object.assign(values, { deleted: !isMade || values.deleted === true, creationUndone: !isMade || null });

  Object.assign(values, workedOut(kind, {}, [...log].sort(inOrderMade), standing, setup.project));

  const blocked = log.filter(({ skipped }) => skipped);
  const conflicts: SetupConflict[] = [
    ...lostValues(kind === 'project' ? standing : standing.slice(1)),
    ...lostUndoConflicts(resolved),
    ...blocked.map((change) => ({ ...conflictOf(change, change, change.set), lostTo: '', isUndo: !!change.undoes })),
  ];
  const last = log[log.length - 1];
  const step = standing.find(({ set }) => 'reassignTo' in set && set.deleted) ?? last;
  // A merge that is undone gives way to one that somebody else has made.
  const merge = companyOf(setup, last.targetId)?.reassignment;
  if (merge && !standing.some(({ id }) => id === merge.changeId)) values.reassignment = null;
  return write(setup, step, { ...values, conflicts: conflicts.length > 0 ? conflicts : null, rev });
}
