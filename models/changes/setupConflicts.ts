import type { Draft, Project, SetupConflict, SetupKind, SetupRow } from '../types';
import type { ContestedField } from './conflicts';

/** Both values of each field in which a lost change differs from its row. */
export const contestedSetupFields = (row: SetupRow | Project, { set }: SetupConflict): ContestedField[] =>
  Object.entries(set)
    .filter(([field]) => field !== 'reassignTo')
    .map(([field, mine]) => ({ field, mine, current: row[field as keyof typeof row] }) as ContestedField)
    .filter(({ mine, current }) => String(mine) !== String(current));

export const putSetupBack = (kind: SetupKind, row: SetupRow | Project, { set }: SetupConflict): Draft =>
  ({ kind, targetId: row.id, set }) as Draft;
