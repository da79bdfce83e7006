// Prints the rows that Import finds in a file, as JSON. What it leaves out or cannot read goes to standard error.
import { Command, Option } from 'commander';
import { createInstance } from 'i18next';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import texts from '@/locales/en/import';
import type { DateOrder } from '@/models/import/sheet/dates';
import { type Encoding, ENCODINGS } from '@/models/import/encodings';
import { readSheet } from '@/models/import/sheet/readSheet';
import { daysOfRow, type SheetRow } from '@/models/import/rows';
import { likeliestSheet } from '@/models/import/sheet/sheetChoice';
import { columnLetter, IMPORT_LIMITS, UnreadableFile } from '@/models/import/table';
import { dayOf } from '@/models/plan/weeks';
import type { WorkCalendar } from '@/models/plan/workingDays';
import { readTables } from '@/services/import/readTables';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: texts } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
const text = i18n.t as (key: string, values?: object) => string;

/** Row numbers are left out, so that the same tasks print the same wherever they stand in the file. */
function printedRows(rows: SheetRow[], calendar: WorkCalendar): object[] {
  const names = new Map(rows.map(({ row, reference, title }) => [row, reference ?? title]));
  return rows
    .filter(({ ended }) => ended !== 'cancelled')
    .map(({ row, activityId, week, ended, otherLinks, ...fields }) => ({
      ...fields,
      days: daysOfRow(fields, calendar),
      finished: ended === 'finished',
      follows: fields.follows.map((link) => names.get(link.row ?? 0) ?? link.name),
    }));
}

async function printRows(
  file: string,
  options: { dates?: DateOrder; sheet?: string; encoding?: Encoding },
): Promise<void> {
  // npm runs a script in the project's root, wherever it was called.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  const tables = await readTables({ bytes, encoding: options.encoding });
  if (tables.length > 1 && tables[0].isProject && !options.sheet) {
    throw new Error(
      `${text('project.question')} Add --sheet with one of: ${tables.map(({ name }) => `"${name}"`).join(', ')}.`,
    );
  }
  const context = { today: dayOf(new Date()), calendar: { weekStartDay: 1 } };
  const table = options.sheet
    ? tables.find(({ name }) => name === options.sheet)
    : tables[likeliestSheet(tables, context)];
  if (!table) throw new Error(`The file has no sheet "${options.sheet}".`);
  const { header, unused, rows, constraints, skipped, badValues, doubt, fault, fillDown, hasUnreadDays } = readSheet(
    table,
    { dateOrder: options.dates },
    context,
  );

  for (const note of [...skipped, ...badValues]) {
    console.error(`${text('row', note)} (${note.title}): ${text(`why.${note.why}`, note)}`);
  }
  if (fault) throw new UnreadableFile(fault);
  if (doubt && !options.dates) {
    throw new Error(
      `${text('order.question')} ${text('order.example', doubt)} Add --dates dayFirst or --dates monthFirst.`,
    );
  }
  if (hasUnreadDays) console.error(text('unreadDays'));
  const names = unused.map((column) => header.headings[column].label || columnLetter(column)).join(', ');
  if (names) console.error(text('columns.unused', { names }));
  if (fillDown) console.error(`${text('fillDown')}.`);
  for (const row of rows) {
    if (row.ended === 'cancelled') console.error(`${text('row', row)} (${row.title}): ${text('why.cancelled')}`);
  }
  const printed = {
    rows: printedRows(rows, context.calendar),
    constraints: constraints.map(({ row, ...fields }) => fields),
  };
  console.log(JSON.stringify(printed, null, 2));
}

new Command('sheet')
  .argument('<file>', 'an .xlsx, .xls, .csv, .txt, P6 .xer or MS Project .xml file')
  .addOption(new Option('--dates <order>', 'for dates that could be either').choices(['dayFirst', 'monthFirst']))
  .option('--sheet <name>', 'another sheet than the one that holds the coming weeks')
  .addOption(new Option('--encoding <name>', 'for text whose letters come out wrong').choices(ENCODINGS))
  .action(printRows)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error instanceof UnreadableFile ? text(`fault.${error.fault}`, IMPORT_LIMITS) : error.message);
    process.exitCode = 1;
  });
