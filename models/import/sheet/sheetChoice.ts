import { addDays } from '../../plan/weeks';
import { foldText } from '../../text';
import type { Day } from '../../types';
import { dayNumber } from './dates';
import { type Reading, readSheet, type SheetContext } from './readSheet';
import { nameKey, type Table } from '../table';

const ROWS_COMPARED = 300;
const COMING_DAYS = 42;
const NAMES_A_LOOKAHEAD = /look.?ahead|\d ?wla\b|\bwwp\b|weekly (work )?plan|(plan|programa) semanal|trisemanal/;
const NAMES_THE_PAST = /base ?line|linea base|\blb ?\d|\b(old|last|previous|anterior|pasada|ppc)\b/;

interface Appraisal {
  /** How much it looks like a plan, whatever its dates. */
  form: number;
  /** Zero unless it has work to do in the coming weeks. */
  timeliness: number;
  /** Equal for the weekly tabs of one form. */
  layout: string;
}

/** Last week's tab has work in the coming weeks too, but less of it; a later week's begins further off. */
function timelinessOf({ rows }: Reading, today: Day): number {
  const dated = rows.filter(({ start, ended }) => start && !ended);
  const horizon = addDays(today, COMING_DAYS);
  const coming = dated.filter(({ start, finish }) => (finish as Day) >= today && (start as Day) <= horizon);
  if (coming.length === 0) return 0;
  const first = dated.reduce((earliest, { start }) => Math.min(earliest, dayNumber(start as Day)), Infinity);
  const ahead = first - dayNumber(today);
  // A week is planned at the end of the one before, so days gone by count double.
  const distance = Math.min(ahead < 0 ? -2 * ahead : ahead, COMING_DAYS) / COMING_DAYS;
  return 40 + (5 * coming.length) / dated.length + 20 * (1 - distance);
}

function appraise(table: Table, context: SheetContext): Appraisal {
  const beginning = { ...table, rows: table.rows.slice(0, ROWS_COMPARED), overflows: false, endsMidRow: false };
  const reading = readSheet(beginning, { dateOrder: 'dayFirst' }, context);
  const { header, columns, rows, constraints, doubt } = reading;
  const layout = Object.values(columns)
    .map((column) => nameKey(header.headings[column].label))
    .sort()
    .join();
  // A log comes after any dated plan, and before any other list.
  if (rows.length === 0) return { form: constraints.length > 0 ? 45 : 0, timeliness: 0, layout };
  const readings = doubt ? [reading, readSheet(beginning, { dateOrder: 'monthFirst' }, context)] : [reading];
  const name = foldText(table.name);
  const lastDay = rows.reduce((last, { finish }) => (finish && finish > last ? finish : last), '');
  const form =
    (header.headings[columns.title ?? -1].likelihoods.title ? 20 : 0) +
    (lastDay ? 30 : 0) +
    (NAMES_THE_PAST.test(name) ? -4 : NAMES_A_LOOKAHEAD.test(name) ? 10 : 0) +
    Math.min(Object.keys(columns).length, 10) / 2 +
    Math.min(rows.length, 10) / 10 +
    // Of sheets that are all in the past, the latest.
    (lastDay && lastDay < context.today ? 2 / (1 + (dayNumber(context.today) - dayNumber(lastDay)) / 365) : 2);
  return { form, timeliness: Math.max(...readings.map((each) => timelinessOf(each, context.today))), layout };
}

/**
 * The sheet that holds the coming weeks, or else looks most like a plan. The first of equals. The one that the user
 * `preferred` last time is kept, until another tab of its form is clearly the more timely.
 */
export function likeliestSheet(tables: readonly Table[], context: SheetContext, preferred?: string): number {
  if (tables.length === 1) return 0;
  const sheets = tables.map((table, index) => ({ index, ...appraise(table, context) }));
  const bestOf = (some: typeof sheets): (typeof sheets)[number] =>
    some.reduce((best, each) => (each.form + each.timeliness > best.form + best.timeliness ? each : best));
  const last = sheets.find(({ index }) => tables[index].name === preferred);
  if (!last) return bestOf(sheets).index;
  // Tabs for each trade are as timely as each other, and the user has said which is theirs.
  const rival = bestOf(sheets.filter(({ layout }) => layout === last.layout));
  return rival.timeliness > last.timeliness + 3 ? rival.index : last.index;
}
