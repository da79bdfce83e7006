import Papa from 'papaparse';

import { type Table, UnreadableFile } from '@/models/import/table';
import { groupBy } from '@/models/lists';

import { type ScheduledTask, tableOfSchedule } from './schedule';

/** Only these are kept. Most of a large file is its resources' costs and hours. */
const WANTED = {
  PROJECT: ['proj_id', 'proj_short_name'],
  PROJWBS: ['wbs_id', 'proj_id', 'parent_wbs_id', 'proj_node_flag', 'wbs_name'],
  TASK: [
    'task_id',
    'proj_id',
    'wbs_id',
    'rsrc_id',
    'task_type',
    'status_code',
    'task_code',
    'task_name',
    'act_start_date',
    'act_end_date',
    'early_start_date',
    'early_end_date',
    'restart_date',
    'reend_date',
    'target_start_date',
    'target_end_date',
  ],
  TASKPRED: ['task_id', 'pred_task_id', 'pred_type', 'lag_hr_cnt'],
  ACTVTYPE: ['actv_code_type_id', 'actv_code_type'],
  ACTVCODE: ['actv_code_id', 'actv_code_type_id', 'actv_code_name', 'short_name'],
  TASKACTV: ['task_id', 'actv_code_id'],
  RSRC: ['rsrc_id', 'rsrc_name', 'rsrc_type'],
  TASKRSRC: ['task_id', 'rsrc_id'],
} as const;

type Name = keyof typeof WANTED;
type Row<Of extends Name> = Record<(typeof WANTED)[Of][number], string>;
type Database = { [Of in Name]: Row<Of>[] };

/** P6 doubles a quote, though it quotes no field, and writes a line break as two DEL characters. */
const unescaped = (field: string): string =>
  /["\x7f]/.test(field) ? field.replaceAll('""', '"').replace(/\x7f+/g, ' ') : field;

/** An .xer is P6's database tables in a row: `%T` names one, `%F` its fields, `%R` is a record and `%E` the end. */
function databaseOf(text: string): Database {
  const tables = new Map<string, Record<string, string>[]>(Object.keys(WANTED).map((name) => [name, []]));
  let name = '';
  let places: [field: string, place: number][] = [];
  let hasEnded = false;
  Papa.parse<string[]>(text, {
    delimiter: '\t',
    newline: text.includes('\n') ? '\n' : '\r',
    fastMode: true,
    step({ data: fields }) {
      const mark = fields[0].trim();
      if (mark === '%T') name = fields[1]?.trim();
      else if (mark === '%E') hasEnded = true;
      else if (!tables.has(name)) return;
      else if (mark === '%F')
        places = WANTED[name as Name].map((field) => [field, fields.findIndex((each) => each.trim() === field)]);
      else if (mark === '%R') {
        const record: Record<string, string> = {};
        for (const [field, place] of places) record[field] = unescaped(fields[place]?.trim() ?? '');
        tables.get(name)?.push(record);
      }
    },
  });
  if (!hasEnded) throw new UnreadableFile('damaged');
  return Object.fromEntries(tables) as Database;
}

const byKey = <Each, Key extends keyof Each>(rows: Each[], key: Key): Map<Each[Key], Each> =>
  new Map(rows.map((row) => [row[key], row]));

const STATUS: Record<string, ScheduledTask['status']> = { TK_Complete: 'Complete', TK_Active: 'In progress' };

/** P6 moves a finished task's early dates to the day of its last update, so the actual ones come first. */
function datesOf(task: Row<'TASK'>): Pick<ScheduledTask, 'start' | 'finish'> {
  const start = task.act_start_date || task.early_start_date || task.restart_date || task.target_start_date;
  const finish = task.act_end_date || task.early_end_date || task.reend_date || task.target_end_date;
  // A milestone has one moment. Its other date may lie on the far side of a night or a weekend.
  if (task.task_type === 'TT_Mile') return { start, finish: start };
  return { start: task.task_type === 'TT_FinMile' ? finish : start, finish };
}

function taskReader(database: Database): (task: Row<'TASK'>) => ScheduledTask {
  const [tasks, headings] = [byKey(database.TASK, 'task_id'), byKey(database.PROJWBS, 'wbs_id')];
  const [codes, codeTypes] = [byKey(database.ACTVCODE, 'actv_code_id'), byKey(database.ACTVTYPE, 'actv_code_type_id')];
  // The other resources are materials and machines, which are no company.
  const labour = byKey(
    database.RSRC.filter(({ rsrc_type }) => rsrc_type === 'RT_Labor'),
    'rsrc_id',
  );
  const ofTasks = <Each extends { task_id: string }>(rows: Each[]): ((task: Row<'TASK'>) => Each[]) => {
    const groups = groupBy(rows, ({ task_id }) => task_id);
    return ({ task_id }) => groups.get(task_id) ?? [];
  };
  const linksOf = ofTasks(database.TASKPRED);
  const [codesOf, assignmentsOf] = [ofTasks(database.TASKACTV), ofTasks(database.TASKRSRC)];

  function headingsOf({ wbs_id }: Row<'TASK'>): string[] {
    const above = new Set<Row<'PROJWBS'>>();
    let heading = headings.get(wbs_id);
    for (
      ;
      heading && heading.proj_node_flag !== 'Y' && !above.has(heading);
      heading = headings.get(heading.parent_wbs_id)
    )
      above.add(heading);
    return [...above].reverse().map(({ wbs_name }) => wbs_name);
  }

  function predecessorsOf(task: Row<'TASK'>): Pick<ScheduledTask, 'follows' | 'otherLinks'> {
    const links = linksOf(task);
    const follows = links.flatMap(({ pred_task_id, pred_type, lag_hr_cnt }) => {
      // Another project's task may have the ID of one of ours.
      const before = tasks.get(pred_task_id);
      if (before?.proj_id !== task.proj_id) return [];
      return { id: before.task_code, kind: pred_type.slice(3, 5), lagHours: parseFloat(lag_hr_cnt.replace(',', '.')) };
    });
    return { follows, otherLinks: links.length - follows.length };
  }

  return (task) => ({
    id: task.task_code,
    title: task.task_name,
    ...datesOf(task),
    status: task.act_end_date ? 'Complete' : (STATUS[task.status_code] ?? 'Not started'),
    ...predecessorsOf(task),
    headings: headingsOf(task),
    codes: new Map(
      codesOf(task).flatMap(({ actv_code_id }) => {
        const code = codes.get(actv_code_id);
        const type = code && codeTypes.get(code.actv_code_type_id);
        return type ? [[type.actv_code_type, code.actv_code_name || code.short_name] as const] : [];
      }),
    ),
    resources: [
      ...new Set([task, ...assignmentsOf(task)].flatMap(({ rsrc_id }) => labour.get(rsrc_id)?.rsrc_name ?? [])),
    ],
  });
}

/** One table for each project of a Primavera P6 export that has tasks. */
export function tablesOfXer(text: string): Table[] {
  const database = databaseOf(text);
  const read = taskReader(database);
  const work = database.TASK.filter(({ task_type }) => task_type !== 'TT_WBS');
  return [...groupBy(work, ({ proj_id }) => proj_id)].map(([id, tasks]) => {
    const code = database.PROJECT.find(({ proj_id }) => proj_id === id)?.proj_short_name;
    const name = database.PROJWBS.find((row) => row.proj_id === id && row.proj_node_flag === 'Y')?.wbs_name;
    return tableOfSchedule([...new Set([code, name])].filter(Boolean).join(' · ') || id, tasks.map(read));
  });
}
