// What a row of the setup keeps of its earlier values, so that an ended week shows what it showed.
import type { Instant, SetupKind } from '../types';

type Values = Record<string, unknown>;

const KEPT: Partial<Record<SetupKind, { list: string; fields: string[] }>> = {
  project: { list: 'pastZones', fields: ['timeZone'] },
  foreman: { list: 'pastSeats', fields: ['companyId', 'deleted'] },
};

/** The row's list of past values once these changes have been made to it, in turn. */
export function pastValuesOf(kind: SetupKind, row: Values, changes: readonly { set: Values; at: Instant }[]): Values {
  if (!KEPT[kind]) return {};
  const { list, fields } = KEPT[kind];
  const past = [...((row[list] as Values[] | undefined) ?? [])];
  let before = row;
  for (const { set, at } of changes) {
    const isReplaced = before[fields[0]] && fields.some((field) => field in set && set[field] !== before[field]);
    if (isReplaced)
      past.push({ ...Object.fromEntries(fields.map((field) => [field, before[field] ?? false])), until: at });
    before = { ...before, ...set };
  }
  return { [list]: past.length > 0 ? past : null };
}
