import type { WorkCalendar } from '../../plan/workingDays';
import type { Day } from '../../types';
import { rowsIn } from './blocks';
import { type Columns, findColumns, type KnownNames, sampleOf } from './columns';
import { looksLikeCode } from './columnValues';
import { type DateDoubt, type DateOrder, type DateReader, dateReader, OrderEvidence } from './dates';
import { namesDays } from './grid';
import { findHeader, type Header } from './header';
import { isLog, readLog } from './log';
import type { LoggedConstraint, RowNote, SheetRow } from '../rows';
import { type Line, linesIn, noteOn } from './sheetLines';
import { dayReader, type SpanFault } from './spans';
import type { Scaffolding } from './structure';
import { type FileFault, filledIn, type ImportField, isBlank, type Table, textOf } from '../table';
import { readTasks } from './tasks';

export type { RowNote, SheetRow } from '../rows';

export type RowFault = SpanFault | 'noTitle' | 'noConstraint' | 'cutOff';

/** What the user has said. The reader works out the rest. */
export interface SheetChoices {
  /** Null is "none". Past the table's last column come the levels of its heading rows. */
  columns?: Partial<Record<ImportField, number | null>>;
  dateOrder?: DateOrder;
  /** Whether an empty company or location means the one above it. */
  fillDown?: boolean;
  isLog?: boolean;
}

export interface SheetContext {
  /** For dates without a year. */
  today: Day;
  /** For durations. */
  calendar: WorkCalendar;
  known?: KnownNames;
}

export interface Layout {
  header: Header;
  columns: Columns;
  /** Its rows are constraints, and not tasks. */
  isLog: boolean;
}

export interface Reading extends Layout {
  /** Finished, cancelled and hidden ones too. None for a constraint log. */
  rows: SheetRow[];
  /** The rows of a constraint log. */
  constraints: LoggedConstraint[];
  skipped: RowNote<Scaffolding | RowFault | 'otherTable'>[];
  /** Rows that are read without their crew, their marks, or the date that a constraint is needed by. */
  badValues: RowNote<'badCrew' | 'badNeedBy' | 'strayMarks'>[];
  /** The columns that hold something and are not read. */
  unused: number[];
  /** Set when day and month could be either. Until the user has said which, there are no rows. */
  doubt: DateDoubt | null;
  /** The sheet counts days, or writes them in no form that we know, so its rows are undated. */
  hasUnreadDays: boolean;
  /** Null where no empty company or location has one above it. */
  fillDown: boolean | null;
  fault: FileFault | null;
}

function evidenceIn(lines: Line[], columns: Columns, dates: DateReader): OrderEvidence {
  const dated = [columns.start, columns.finish, columns.neededBy, columns.raisedOn].filter(
    (each) => each !== undefined,
  );
  const evidence = new OrderEvidence();
  for (const { cells, index } of lines) {
    for (const column of dated) evidence.add(dates(cells[column]), cells[column], index);
  }
  return evidence;
}

function hasUnreadDays(
  table: Table,
  header: Header,
  { start, finish }: Columns,
  { columns = {} }: SheetChoices,
): boolean {
  if (start !== undefined || finish !== undefined || header.grid || 'start' in columns) return false;
  return (
    table.rows.slice(0, header.firstDataRow).some(namesDays) ||
    header.headings.some(
      ({ likelihoods }, column) => likelihoods.start && sampleOf(table, header, column, 1).length > 0,
    )
  );
}

function layoutFor(table: Table, choices: SheetChoices, context: SheetContext, dates: DateReader): Layout {
  const { today, known } = context;
  const header = findHeader(table, { dates, today, dateOrder: choices.dateOrder });
  const find = (chosen: SheetChoices['columns'] = {}, asLog = false): Columns =>
    findColumns(table, header, chosen, { dates, known, asLog });
  const found = find();
  const asLog = choices.isLog ?? isLog(table, header, found);
  const hasChosen = Object.keys(choices.columns ?? {}).length > 0;
  return { header, columns: asLog || hasChosen ? find(choices.columns, asLog) : found, isLog: asLog };
}

export const layoutOf = (table: Table, choices: SheetChoices, context: SheetContext): Layout =>
  layoutFor(table, choices, context, dateReader(table, context.today));

function unusedColumns(table: Table, { header, columns }: Layout): number[] {
  const inGrids = header.blocks.flatMap(({ grid }) => grid?.columns.map(({ column }) => column) ?? []);
  const used = new Set([...Object.values(columns), ...inGrids]);
  return [...header.headings.keys()].filter(
    (column) => !used.has(column) && sampleOf(table, header, column, 1).length > 0,
  );
}

function rowsOfOtherTables({ rows }: Table, { others }: Header): RowNote<'otherTable'>[] {
  return others.flatMap(rowsIn).flatMap((index) => {
    const words = rows[index].map(textOf).filter((text) => /\p{L}/u.test(text) && !looksLikeCode(text));
    return words.length > 0 && filledIn(rows[index]) > 1
      ? { row: index + 1, title: words[0], why: 'otherTable' as const }
      : [];
  });
}

export function readSheet(table: Table, choices: SheetChoices, context: SheetContext): Reading {
  const { today, calendar } = context;
  const dates = dateReader(table, today);
  const layout = layoutFor(table, choices, context, dates);
  const { header, columns } = layout;
  const reading: Reading = {
    ...layout,
    rows: [],
    constraints: [],
    skipped: [],
    badValues: [],
    unused: unusedColumns(table, layout),
    doubt: null,
    hasUnreadDays: !layout.isLog && hasUnreadDays(table, header, columns, choices),
    fillDown: null,
    fault: null,
  };
  if (table.overflows) return { ...reading, fault: 'tooManyRows' };
  const hasData = table.rows.some((cells, index) => index >= header.firstDataRow && !cells.every(isBlank));
  const textAt = layout.isLog ? columns.constraint : columns.title;
  if (textAt === undefined) {
    return { ...reading, fault: layout.isLog ? 'noConstraints' : hasData ? 'noTitles' : 'noRows' };
  }

  const { lines, banners } = linesIn(table, layout, textAt, calendar);
  const evidence = evidenceIn(lines, columns, dates);
  reading.doubt =
    (evidence.order ? null : evidence.doubt) ?? header.blocks.find(({ grid }) => grid?.doubt)?.grid?.doubt ?? null;
  if (reading.doubt && !choices.dateOrder) return reading;
  const dayIn = dayReader(dates, evidence.order ?? choices.dateOrder ?? null);
  const sources = { table, header, columns, dates, dayIn, calendar, today };
  const cutOff = table.endsMidRow ? lines.splice(-1) : [];
  const read: Reading = {
    ...reading,
    ...(layout.isLog ? readLog(table, lines, sources) : readTasks(lines, banners, sources, choices.fillDown)),
  };
  const kept = new Set([...read.rows, ...read.constraints].map(({ row }) => row));
  const badNeedBys = lines
    .filter(({ index, cells }) => dayIn(cells[columns.neededBy ?? -1]) === undefined && kept.has(index + 1))
    .map((line) => noteOn(line, 'badNeedBy', textOf(line.cells[columns.neededBy ?? -1])));
  return {
    ...read,
    skipped: [...read.skipped, ...cutOff.map((line) => noteOn(line, 'cutOff')), ...rowsOfOtherTables(table, header)],
    badValues: [...read.badValues, ...badNeedBys],
    fault: kept.size > 0 ? null : layout.isLog ? 'noConstraints' : 'noRows',
  };
}
