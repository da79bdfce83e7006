import { cleanText, foldText } from '../text';
import type { Spelling } from './encodings';

export const IMPORT_LIMITS = {
  megabytes: 20,
  /** A P6 or MS Project file spends 3 to 10 kB on each task. */
  scheduleMegabytes: 80,
  unpackedMegabytes: 200,
  /** Of one sheet, counting its header and empty rows; or the tasks of one project. */
  rows: 25_000,
} as const;

/** The columns that a user can choose, in the order of the preview. */
export const FIELDS = [
  'title',
  'company',
  'location',
  'sublocation',
  'room',
  'start',
  'finish',
  'duration',
  'crew',
  'code',
  'reference',
  'owner',
  'status',
  'follows',
  'constraint',
  'neededBy',
  'kind',
  'clearedBy',
  'constraintStatus',
] as const;
export type ImportField = (typeof FIELDS)[number];

/** A workbook's date cells arrive as `2027-01-11`, so that no time zone ever sees them. */
export type Cell = string | number | null | undefined;

export interface Merge {
  row: number;
  lastRow: number;
  column: number;
  lastColumn: number;
}

/** One sheet of a workbook, one project of a schedule, or a whole text. Row 1 is at index 0. */
export interface Table {
  name: string;
  rows: readonly (readonly Cell[])[];
  merges?: readonly Merge[];
  /**
   * The background of each coloured cell, empty or not, by row and then column. Equal colours have equal names: `FFC000`,
   * or another where the workbook does not give its red, green and blue. White is no colour.
   */
  fills?: ReadonlyMap<number, ReadonlyMap<number, string>>;
  /** The rows that were hidden, filtered out or folded away when the workbook was saved. */
  hiddenRows?: ReadonlySet<number>;
  /** One project of a P6 or MS Project file. */
  isProject?: boolean;
  /** By row, how many of a schedule's links its cells cannot name: those from other projects, or into a summary task. */
  otherLinks?: readonly number[];
  /** Set where its letters depend on a guess at the file's encoding. */
  spelling?: Spelling;
  /** Its serial numbers count from 1904, as in old Mac workbooks. */
  from1904?: boolean;
  /** It goes on past the limit, and `rows` is only its beginning. */
  overflows?: boolean;
  /** The text ends in the middle of its last row. */
  endsMidRow?: boolean;
}

export type FileFault =
  | 'empty'
  | 'pdf'
  | 'notASheet'
  | 'document'
  | 'mail'
  | 'serverMessage'
  | 'mpp'
  | 'p6Xml'
  | 'password'
  | 'damaged'
  | 'tooLarge'
  | 'scheduleTooLarge'
  | 'unpacksTooLarge'
  | 'tooManyRows'
  | 'noTitles'
  | 'noConstraints'
  | 'noRows';

export class UnreadableFile extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

/** Most cells need no cleaning: Latin letters, with single spaces between words. */
const UNTIDY = /[^ -~\u00c0-\u00ff]|^ | $| {2}/;
const COLOUR_CODE = /\u001b\[[\d;]*m/g;
const UNSTORABLE = /[\0-\x08\x0e-\x1f\x7f\u200b\ufeff]|\p{Cs}/gu;

/** A cell as one line of storable text. */
export function textOf(cell: Cell): string {
  if (typeof cell !== 'string') return cell == null ? '' : String(cell);
  if (!UNTIDY.test(cell)) return cell;
  return cleanText(cell.replace(COLOUR_CODE, '').replace(UNSTORABLE, '').replace(/\s+/g, ' '));
}

export const isBlank = (cell: Cell): boolean => cell == null || (typeof cell === 'string' && cell.trim() === '');

export const filledIn = (row: readonly Cell[] = []): number =>
  row.reduce<number>((count, cell) => count + Number(!isBlank(cell)), 0);

const PLACEHOLDER = /^([-–—?_. ]*|n\/a|n\.a\.|tb[adc]|none|null|por definir|s\/[fi]|#(n\/[ad]|[¡¿]?[\w/]+[!?]))$/i;

/** Empty where the cell only says that it has no value: `TBD`, `n/a`, `???`, `#REF!`. */
export function valueOf(cell: Cell): string {
  const text = textOf(cell);
  return PLACEHOLDER.test(text) ? '' : text;
}

/** Names are the same whatever their case, accents and spaces. */
export const nameKey = (name: string): string =>
  (/[^ -~]/.test(name) ? foldText(name) : name.toLowerCase()).replaceAll(' ', '');

/** `A` for 0, `AA` for 26. */
export const columnLetter = (column: number): string =>
  (column >= 26 ? columnLetter(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));

/** A sheet repeats the same few dates and names thousands of times. */
export function onceEach<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) known.set(key, (value = compute(key)));
    return value as Value;
  };
}
