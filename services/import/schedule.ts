import { IMPORT_LIMITS, type Cell, type Table } from '@/models/import/table';
import { addDays, isDay } from '@/models/plan/weeks';

export interface ScheduledLink {
  /** The predecessor's. */
  id: string;
  /** FS, SS, FF or SF. */
  kind: string;
  lagHours: number;
}

/** A task of a scheduling program, whichever wrote it. */
export interface ScheduledTask {
  id: string;
  title: string;
  /** As the program writes them: `2027-01-18 08:00` or `2027-01-18T08:00:00`. Empty where it has none. */
  start: string;
  finish: string;
  status: 'Not started' | 'In progress' | 'Complete' | 'Cancelled';
  follows: ScheduledLink[];
  /** How many links from other projects it has, and into the summary tasks that it is the first of. */
  otherLinks: number;
  /** From the outermost in. */
  headings: string[];
  /** Activity codes and custom fields, by their names. */
  codes: Map<string, string>;
  /** People and trades, the chief one first. */
  resources: string[];
}

const MIDNIGHT = /[T ]00:00/;

const dayIn = (time: string): string => (isDay(time.slice(0, 10)) ? time.slice(0, 10) : time);

function lastDayOf({ start, finish }: ScheduledTask): string {
  const [first, last] = [dayIn(start), dayIn(finish)];
  if (!isDay(first) || !isDay(last)) return last;
  // A task without a duration finishes on the evening before it starts.
  if (last <= first) return first;
  // Work on a 24-hour calendar ends at the first moment of the next day.
  return MIDNIGHT.test(finish) && !MIDNIGHT.test(start) ? addDays(last, -1) : last;
}

/** As a scheduler's export writes it: `A10`, `A10 SS` or `A10 FS+16h`. */
function writtenLink({ id, kind, lagHours }: ScheduledLink): string {
  const lag = lagHours ? `${lagHours > 0 ? '+' : '-'}${Math.ceil(Math.abs(lagHours))}h` : '';
  return kind === 'FS' && !lag ? id : `${id} ${kind}${lag}`;
}

/** One resource to a task is its trade. Several are its gangs and scaffolds, which Import must not take for a company. */
function resourceHeading(tasks: ScheduledTask[]): string {
  const having = (least: number): number => tasks.filter(({ resources }) => resources.length >= least).length;
  return having(2) > having(1) / 2 ? 'First resource' : 'Resource';
}

/** A project as the table that its scheduler would have exported, with a row for each task. */
export function tableOfSchedule(name: string, all: ScheduledTask[]): Table {
  const tasks = all.slice(0, IMPORT_LIMITS.rows);
  const depth = tasks.reduce((deepest, { headings }) => Math.max(deepest, headings.length), 0);
  const codeNames = new Set(tasks.flatMap(({ codes }) => [...codes.keys()]));
  type Column = [heading: string, cellOf: (task: ScheduledTask) => Cell];
  const columns: Column[] = [
    ['Unique ID', ({ id }) => id],
    ['Activity Name', ({ title }) => title],
    ['Start', ({ start }) => dayIn(start)],
    ['Finish', lastDayOf],
    ['Status', ({ status }) => status],
    ['Predecessors', ({ follows }) => follows.map(writtenLink).join(', ')],
    ...Array.from({ length: depth }, (_, level): Column => [`Heading ${level + 1}`, ({ headings }) => headings[level]]),
    ...[...codeNames].map((code): Column => [code, ({ codes }) => codes.get(code)]),
    [resourceHeading(tasks), ({ resources }) => resources[0]],
    ['Other resources', ({ resources }) => resources.slice(1).join(', ')],
  ];
  const used = columns.filter(([, cellOf]) => tasks.some(cellOf));
  return {
    name,
    isProject: true,
    rows: [used.map(([heading]) => heading), ...tasks.map((task) => used.map(([, cellOf]) => cellOf(task) || null))],
    otherLinks: [0, ...tasks.map(({ otherLinks }) => otherLinks)],
    overflows: all.length > tasks.length,
  };
}
