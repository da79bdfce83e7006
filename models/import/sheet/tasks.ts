import type { WorkCalendar } from '../../plan/workingDays';
import type { Day } from '../../types';
import { crewOf } from './amounts';
import { type ConstraintSources, constraintsReader } from './constraints';
import { fillGroups, type GroupNames } from './groups';
import type { Header } from './header';
import type { Role } from './headings';
import { linkRows } from './links';
import { headingsBeside, headingsOver } from './outline';
import { pathMaker, PLACE_FIELDS } from './places';
import { progressReader } from './progress';
import { companyIn } from './resources';
import type { RowNote, SheetRow } from '../rows';
import { type Line, noteOn } from './sheetLines';
import { type SpanFault, spanReader } from './spans';
import { type Scaffolding, scaffoldingOf } from './structure';
import { onceEach, type Table, textOf, valueOf } from '../table';

interface Sources extends ConstraintSources {
  table: Table;
  header: Header;
  calendar: WorkCalendar;
  today: Day;
}

export interface Tasks {
  rows: SheetRow[];
  skipped: RowNote<Scaffolding | SpanFault | 'noTitle'>[];
  badValues: RowNote<'badCrew' | 'strayMarks'>[];
  fillDown: boolean | null;
}

const GROUPED = ['company', ...PLACE_FIELDS] as const;

/** The tasks among a plan's lines, and why the others are none. */
export function readTasks(lines: Line[], banners: ReadonlySet<number>, sources: Sources, fillDown?: boolean): Tasks {
  const { table, header, columns, dates } = sources;
  const labelOf = (role: Role): string => header.headings[columns[role] ?? -1]?.label ?? '';
  const spanOf = spanReader({ ...sources, durationHeading: labelOf('duration') });
  const endingOf = progressReader(lines, columns, dates, sources.today);
  const constraintsOf = constraintsReader(sources);
  const [crews, values] = [onceEach(crewOf), onceEach(valueOf)];
  const scaffolding = table.isProject ? [] : scaffoldingOf(lines, columns, banners);
  const headings = table.isProject ? headingsBeside(lines, header) : headingsOver(lines, scaffolding, columns);
  const tasks: Tasks = { rows: [], skipped: [], badValues: [], fillDown: null };
  const groups: GroupNames[] = [];

  lines.forEach((line, place) => {
    const { index, cells, title, isDated } = line;
    const value = (role: Role): string | null => {
      const column = columns[role];
      if (column === undefined) return null;
      // The levels of headings count as columns past the last.
      const level = column - header.headings.length;
      return values(level < 0 ? cells[column] : headings[place][level]) || null;
    };
    const kind = scaffolding[place];
    // Sheets keep spare rows ready, with a company or a formula in them.
    if (!title && !isDated && !value('reference') && kind !== 'total') return;
    if (kind || !title) return void tasks.skipped.push(noteOn(line, kind ?? 'noTitle'));
    const span = spanOf(line);
    if (span.fault) return void tasks.skipped.push(noteOn(line, span.fault, span.value));
    const crew = crews(cells[columns.crew ?? -1]);
    if (crew === null && value('crew'))
      tasks.badValues.push(noteOn(line, 'badCrew', textOf(cells[columns.crew ?? -1])));
    if (span.hasStrayMarks) tasks.badValues.push(noteOn(line, 'strayMarks'));
    // A company or a location may stand on a row of its own, above its work.
    const above = lines[place - 1]?.title === '' && !lines[place - 1].isDated ? lines[place - 1].cells : null;
    groups.push(GROUPED.map((role) => value(role) ?? (above && (values(above[columns[role] ?? -1]) || null))));
    tasks.rows.push({
      row: index + 1,
      title,
      company: null,
      location: null,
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
      headings: headings[place],
      hidden: table.hiddenRows?.has(index) ?? false,
      activityId: value('activityId'),
      week: value('week'),
    });
  });

  const isOurs = columns.activityId !== undefined;
  if (!isOurs && !table.isProject) tasks.fillDown = fillGroups(groups, fillDown);
  const companies = onceEach((name: string) => (isOurs ? name : companyIn(name, labelOf('company')) || null));
  const pathOf = pathMaker(columns, header);
  tasks.rows.forEach((row, place) => {
    const [company, ...steps] = groups[place];
    row.company = company && companies(company);
    row.location = pathOf(steps);
  });
  linkRows(tasks.rows, lines, sources);
  return tasks;
}
