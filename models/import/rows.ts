import { addDays } from '../plan/weeks';
import { isWorkingDay, type WorkCalendar } from '../plan/workingDays';
import type { Day, ReasonCategory } from '../types';

/** What a task waits for, as the sheet has it. */
export interface SheetConstraint {
  text: string;
  /** Null where the sheet names no kind that we know. */
  kind: ReasonCategory | null;
  /** Who must clear it: a company, or any name. */
  who: string | null;
  neededBy: Day | null;
  cleared: boolean;
}

/** A row of a constraint log. */
export interface LoggedConstraint extends SheetConstraint {
  /** Its number in the sheet. */
  row: number;
  note: string | null;
  /** The task that it holds up, by whichever of the two the log gives. */
  task: { reference: string | null; title: string | null } | null;
  hidden: boolean;
}

/** A task that must finish before another starts. */
export interface Predecessor {
  /** As the sheet writes it, without the kind of link or its lag. */
  name: string;
  /** The number of its row, or null where that is none of the sheet's tasks. */
  row: number | null;
  /** The sheet leaves time between the two, which a hand-off does not keep. */
  hasLag?: true;
}

/** One task, as the sheet has it. */
export interface SheetRow {
  /** Its number in the sheet. */
  row: number;
  title: string;
  company: string | null;
  /** `Level 2 › East` where it comes from several columns. */
  location: string | null;
  code: string | null;
  reference: string | null;
  owner: string | null;
  start: Day | null;
  finish: Day | null;
  /** The days that a grid marks, from `start` to `finish`. Null for a row that has only dates: see `daysOfRow`. */
  days: readonly Day[] | null;
  crew: number | null;
  /** Null for work that is still to do. */
  ended: 'finished' | 'cancelled' | null;
  follows: readonly Predecessor[];
  /** How many more links it has that can be no hand-off. */
  otherLinks?: number;
  constraints: readonly SheetConstraint[];
  /** The heading rows that it stands under, the outermost first. */
  headings: readonly string[];
  /** It was hidden or filtered out when the workbook was saved. */
  hidden: boolean;
  /** Only in our own export, where a row with a week is a promise. */
  activityId: string | null;
  week: string | null;
}

export interface RowNote<Why extends string> {
  row: number;
  title: string;
  why: Why;
  /** The cell at fault. */
  value?: string;
}

/** Its marked days, or else its two dates and the working days between them. None for an undated row. */
export function daysOfRow(
  { days, start, finish }: Pick<SheetRow, 'days' | 'start' | 'finish'>,
  calendar: WorkCalendar,
): readonly Day[] {
  if (days || !start || !finish) return days ?? [];
  const between: Day[] = [];
  for (let day = start; day <= finish; day = addDays(day, 1)) {
    if (day === start || day === finish || isWorkingDay(day, calendar)) between.push(day);
  }
  return between;
}
