import type { WorkCalendar } from '../plan/workingDays';
import type { Day } from '../types';
import { crewOf } from './amounts';
import { type Columns, findColumns, type KnownNames, sampleOf } from './columns';
import { constraintsReader } from './constraints';
import { type DateDoubt, type DateOrder, type DateReader, dateReader, OrderEvidence } from './dates';
import { namesDays } from './grid';
import { findHeader, type Header } from './header';
import type { Role } from './headings';
import { withoutBullet } from './lines';
import { linkRows } from './links';
import { marksIn } from './marks';
import { spreadMerges } from './merges';
import { progressReader } from './progress';
import type { LoggedConstraint, RowNote, SheetRow } from './rows';
import { dayReader, type SpanFault, spanReader } from './spans';
import { type Line, namesGroups, type Scaffolding, scaffoldingOf } from './structure';
import { type Cell, type FileFault, type ImportField, isBlank, onceEach, type Table, textOf, valueOf } from './table';

export type { RowNote, SheetRow } from './rows';

export type RowFault = SpanFault | 'noTitle' | 'cutOff';

/** What the user has said. The reader works out the rest. */
export interface SheetChoices {
  /** Null is "none". */
  columns?: Partial<Record<ImportField, number | null>>;
  dateOrder?: DateOrder;
  /** Whether an empty company or location means the one above it. */
  fillDown?: boolean;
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
}

export interface Reading extends Layout {
  /** Finished, cancelled and hidden ones too. None for a constraint log. */
  rows: SheetRow[];
  /** The rows of a constraint log. */
  constraints: LoggedConstraint[];
  skipped: RowNote<Scaffolding | RowFault>[];
  /** Rows that are read without their crew. */
  badCrews: RowNote<'badCrew'>[];
  /** Set when day and month could be either. Until the user has said which, there are no rows. */
  doubt: DateDoubt | null;
  /** The sheet counts days, or writes them in no form that we know, so its rows are undated. */
  hasUnreadDays: boolean;
  /** Null where no empty company or location has one above it. */
  fillDown: boolean | null;
  fault: FileFault | null;
}

const GROUPED = ['company', 'location'] as const;

function evidenceIn(lines: Line[], { start = -1, finish = -1 }: Columns, dates: DateReader): OrderEvidence {
  const evidence = new OrderEvidence();
  for (const { cells, index } of lines) {
    evidence.add(dates(cells[start]), cells[start], index);
    evidence.add(dates(cells[finish]), cells[finish], index);
  }
  return evidence;
}

/** Fills what `namesGroups` finds, or what the user says, and tells whether it did. */
function fillGroups(rows: SheetRow[], asked: boolean | undefined): boolean | null {
  const withGaps = GROUPED.filter((field) => rows.some((row, place) => !row[field] && rows[place - 1]?.[field]));
  const grouped = withGaps.filter((field) => namesGroups(rows.map((row) => row[field] ?? '')));
  const filled = asked === false ? [] : asked && grouped.length === 0 ? withGaps : grouped;
  for (const field of filled) rows.forEach((row, place) => (row[field] ??= rows[place - 1]?.[field] ?? null));
  return withGaps.length > 0 ? filled.length > 0 : null;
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

export function layoutOf(table: Table, choices: SheetChoices, { today, known }: SheetContext): Layout {
  const dates = dateReader(table, today);
  const header = findHeader(table, { dates, today, dateOrder: choices.dateOrder });
  return { header, columns: findColumns(table, header, choices.columns ?? {}, { dates, known }) };
}

export function readSheet(table: Table, choices: SheetChoices, context: SheetContext): Reading {
  const { today, calendar } = context;
  const dates = dateReader(table, today);
  const { header, columns } = layoutOf(table, choices, context);
  const reading: Reading = {
    header,
    columns,
    rows: [],
    constraints: [],
    skipped: [],
    badCrews: [],
    doubt: null,
    hasUnreadDays: hasUnreadDays(table, header, columns, choices),
    fillDown: null,
    fault: null,
  };
  if (table.overflows) return { ...reading, fault: 'tooManyRows' };
  const hasData = table.rows.some((cells, index) => index >= header.firstDataRow && !cells.every(isBlank));
  if (columns.title === undefined) return { ...reading, fault: hasData ? 'noTitles' : 'noRows' };

  const { title: titleAt, start = -1, finish = -1, crew: crewAt = -1, duration = -1 } = columns;
  const { grid, firstDataRow } = header;
  const spread = spreadMerges(table, firstDataRow, titleAt, grid);
  const repeatsHeader = (cells: readonly Cell[]): boolean =>
    header.row !== null &&
    Object.values(columns).every((column) => cells[column] === table.rows[header.row as number][column]);
  const [crews, values] = [onceEach(crewOf), onceEach(valueOf)];
  const lines: Line[] = [];
  spread.rows.forEach((cells, index) => {
    if (index < firstDataRow || spread.continued.has(index) || cells.every(isBlank) || repeatsHeader(cells)) return;
    const title = header.row === null ? withoutBullet(textOf(cells[titleAt])) : textOf(cells[titleAt]);
    const isDated = Boolean(values(cells[start]) || values(cells[finish])) || Boolean(grid && marksIn(cells, grid));
    lines.push({ index, cells, title: /[\p{L}\p{N}\p{So}]/u.test(title) ? title : '', isDated });
  });

  const evidence = evidenceIn(lines, columns, dates);
  reading.doubt = (evidence.order ? null : evidence.doubt) ?? grid?.doubt ?? null;
  if (reading.doubt && !choices.dateOrder) return reading;
  const order = evidence.order ?? choices.dateOrder ?? null;
  const durationHeading = header.headings[duration]?.label ?? '';
  const spanOf = spanReader({ columns, durationHeading, grid, dates, order, calendar });
  const endingOf = progressReader(
    lines.map(({ cells }) => cells),
    columns,
    dates,
  );
  const constraintsOf = constraintsReader({ columns, dates, dayIn: dayReader(dates, order) });
  const scaffolding = scaffoldingOf(lines, columns, spread);

  lines.forEach(({ index, cells, title, isDated }, place) => {
    const row = index + 1;
    const value = (role: Role): string | null => values(cells[columns[role] ?? -1]) || null;
    // A company or a location may stand on a row of its own, above its work.
    const above = lines[place - 1]?.title === '' && !lines[place - 1].isDated ? lines[place - 1].cells : [];
    const grouped = (role: Role): string | null => value(role) ?? (values(above[columns[role] ?? -1]) || null);
    const skip = (why: Scaffolding | RowFault, text?: string): void =>
      void reading.skipped.push({
        row,
        title: title || textOf(cells.find((cell) => !isBlank(cell))),
        why,
        value: text,
      });
    if (table.endsMidRow && place === lines.length - 1) return skip('cutOff');
    // Sheets keep spare rows ready, with a company or a formula in them.
    const kind = scaffolding[place];
    if (!title && !isDated && !value('reference') && kind !== 'total') return;
    if (kind || !title) return skip(kind ?? 'noTitle');
    const span = spanOf(cells);
    if (span.fault) return skip(span.fault, span.value);
    const crew = crews(cells[crewAt]);
    if (crew === null && value('crew'))
      reading.badCrews.push({ row, title, why: 'badCrew', value: textOf(cells[crewAt]) });
    reading.rows.push({
      row,
      title,
      company: grouped('company'),
      location: grouped('location'),
      code: value('code'),
      reference: value('reference'),
      owner: value('owner'),
      start: span.start,
      finish: span.finish,
      days: span.days ?? null,
      crew: crew ?? span.crew ?? null,
      ended: endingOf(cells),
      follows: [],
      constraints: constraintsOf(cells),
      headings: [],
      hidden: table.hiddenRows?.has(index) ?? false,
      activityId: value('activityId'),
      week: value('week'),
    });
  });
  linkRows(reading.rows, lines, columns, header);
  if (columns.activityId === undefined) reading.fillDown = fillGroups(reading.rows, choices.fillDown);
  return reading.rows.length > 0 ? reading : { ...reading, fault: 'noRows' };
}

const ROWS_COMPARED = 300;

/** The sheet that looks most like a plan: named titles, dates, and the most known columns. The first of equals. */
export function likeliestSheet(tables: readonly Table[], context: SheetContext): number {
  if (tables.length === 1) return 0;
  const merits = tables.map(({ rows, merges, from1904, name }) => {
    const beginning = { name, rows: rows.slice(0, ROWS_COMPARED), merges, from1904 };
    const { header, columns, rows: tasks } = readSheet(beginning, { dateOrder: 'dayFirst' }, context);
    if (tasks.length === 0) return 0;
    const hasNamedTitles = Boolean(header.headings[columns.title ?? -1].likelihoods.title);
    const isDated = tasks.some(({ start }) => start);
    const size = Math.min(tasks.length, 10) / 10;
    return (hasNamedTitles ? 20 : 0) + (isDated ? 30 : 0) + Object.keys(columns).length + size;
  });
  return merits.indexOf(Math.max(...merits));
}
