import type { Columns } from './sheet/columns';
import type { Fallbacks } from './plan/entries';
import type { Header } from './sheet/header';
import { HEADING_LEVELS } from './sheet/outline';
import type { Layout, SheetChoices } from './sheet/readSheet';
import { columnLetter, FIELDS, type ImportField, nameKey } from './table';

/** A column that the user chose instead of the one that was found. Both go by heading, and `''` is none. */
interface Correction {
  field: ImportField;
  found: string;
  chosen: string;
}

/** What the user said at earlier imports into this project. */
export interface Remembered {
  corrections: Correction[];
  fallbacks: Fallbacks;
  sheet?: string;
}

const MOST_CORRECTIONS = 50;
const text = (value: unknown): string | undefined => (typeof value === 'string' ? value : undefined);

/** From a stored preference of any shape. */
export function readRemembered(stored: unknown): Remembered {
  const { corrections, fallbacks, sheet } = (stored ?? {}) as Partial<Remembered>;
  return {
    corrections: Array.isArray(corrections) ? corrections.filter((each) => FIELDS.includes(each?.field)) : [],
    fallbacks: { company: text(fallbacks?.company), location: text(fallbacks?.location) },
    sheet: text(sheet),
  };
}

/** Each column's heading, with a count where it repeats; or its letter, where it has none. Then the heading rows' levels. */
function keysOf({ headings }: Header): string[] {
  const seen = new Map<string, number>();
  const keys = headings.map(({ label }, column) => {
    const name = nameKey(label) || columnLetter(column);
    seen.set(name, (seen.get(name) ?? 0) + 1);
    return `${name} ${seen.get(name)}`;
  });
  return [...keys, ...Array.from({ length: HEADING_LEVELS }, (_, level) => `heading rows ${level + 1}`)];
}

/** The corrections that apply: those for the same finding, whose chosen column this sheet has, wherever it now stands. */
export function recall({ corrections }: Remembered, { header, columns }: Layout): NonNullable<SheetChoices['columns']> {
  // Our own export has its columns right, whatever other sheets with such headings needed.
  if (columns.activityId !== undefined) return {};
  const keys = keysOf(header);
  return Object.fromEntries(
    corrections
      .filter(
        ({ field, found, chosen }) =>
          found === (keys[columns[field] ?? -1] ?? '') && (!chosen || keys.includes(chosen)),
      )
      .map(({ field, chosen }) => [field, chosen ? keys.indexOf(chosen) : null]),
  );
}

/** `found` is what the reader finds by itself, and `columns` what the user imported with. */
export function withCorrections({ corrections }: Remembered, found: Layout, columns: Columns): Correction[] {
  const keys = keysOf(found.header);
  const latest = FIELDS.map((field) => ({
    field,
    found: keys[found.columns[field] ?? -1] ?? '',
    chosen: keys[columns[field] ?? -1] ?? '',
  }));
  const applied = recall({ corrections, fallbacks: {} }, found);
  const isReplaced = (old: Correction): boolean =>
    old.field in applied && latest.some((each) => each.field === old.field && each.found === old.found);
  const kept = corrections.filter((old) => !isReplaced(old));
  return [...kept, ...latest.filter((each) => each.chosen !== each.found)].slice(-MOST_CORRECTIONS);
}
