import type { Day } from '../types';

/** Text is always written as text. A date and a share (0 to 1) say what they are, so that a spreadsheet knows too. */
export type Cell = string | number | null | { day: Day } | { share: number };

export interface Table {
  name: string;
  /** `width` is in characters. */
  columns: { heading: string; width: number }[];
  rows: Cell[][];
}
