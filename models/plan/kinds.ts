// What follows from the declaration of each kind of record, in `models/schemas/setup.ts`.
import { kinds } from '../generated/fields';
import type { KindRules } from '../schemas/setup';
import type { Draft, Kind, RowKind } from '../types';

export const KINDS: Record<Kind, KindRules> = kinds;

export const ROW_KINDS = (Object.keys(kinds) as Kind[]).filter((kind): kind is RowKind => 'list' in kinds[kind]);

export const listNameOf = <Each extends RowKind>(kind: Each): (typeof kinds)[Each]['list'] => kinds[kind].list;

type Values = Record<string, unknown>;

/** Whether the change says enough to make its target. */
export const canMake = ({ kind, set }: Pick<Draft, 'kind' | 'set'>): boolean =>
  KINDS[kind].needs.every((field) => Boolean((set as Values)[field]));

/** What people call a record. `values` are its own, or a change's. */
export const labelOf = (kind: Kind, values: object | undefined): string | undefined =>
  (values as Values | undefined)?.[KINDS[kind].label] as string | undefined;

export interface Reference {
  field: string;
  kind: RowKind;
  id: string;
}

/** The rows that a change names. */
export function referencesIn({ kind, set }: Pick<Draft, 'kind' | 'set'>): Reference[] {
  const { refers = {} } = KINDS[kind];
  return Object.keys(refers)
    .filter((field) => typeof (set as Values)[field] === 'string')
    .map((field) => ({ field, kind: refers[field], id: (set as Values)[field] as string }));
}
