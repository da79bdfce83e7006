import { dayFromNumber, dayNumber } from '@/models/import/sheet/dates';

type Records = Record<string, string | number>[];

/** A made-up .xer with these tables. */
export function xer(tables: Record<string, Records>): string {
  const lines = Object.entries(tables).flatMap(([name, records]) => {
    const fields = [...new Set(records.flatMap(Object.keys))];
    return [
      ['%T', name],
      ['%F', ...fields],
      ...records.map((record) => ['%R', ...fields.map((field) => record[field])]),
    ];
  });
  return [['ERMHDR', '19.12', '2027-01-06'], ...lines, ['%E'], []].map((line) => line.join('\t')).join('\r\n');
}

const elements = (children: object): string =>
  Object.entries(children)
    .flatMap(([name, value]) =>
      [value].flat().map((each) => `<${name}>${typeof each === 'object' ? elements(each) : each}</${name}>`),
    )
    .join('\n');

/** Made-up MS Project XML. A list becomes one element for each of its items. */
export const projectXml = (project: object): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<Project xmlns="http://schemas.microsoft.com/project">${elements(project)}</Project>`;

const TRADES = ['Peña Drywall', 'Volt Electric', 'Río Plumbing', 'Northside Concrete'];
const times = <Each>(count: number, make: (index: number) => Each): Each[] =>
  Array.from({ length: count }, (_, index) => make(index));
const dayOfTask = (task: number): string => dayFromNumber(dayNumber('2027-01-11') + 7 * (task % 52) + (task % 5));
const figures = (count: number): object =>
  Object.fromEntries(times(count, (field) => [`figure_${field}`, field % 2 ? '1250.5' : '']));

/** In the proportions of a real one: each task has a dozen codes and eight resources, and takes 2.6 kB. */
export function largeXer(count: number): string {
  const ofEachTask = (each: number, make: (task: number, index: number) => object): Records =>
    times(count * each, (index) => ({
      task_id: Math.floor(index / each),
      ...make(Math.floor(index / each), index % each),
    })) as Records;
  const [taskFigures, costs] = [figures(70), figures(61)];
  return xer({
    PROJECT: [{ proj_id: 1, proj_short_name: 'HARBOUR' }],
    PROJWBS: times(40, (id) => ({ wbs_id: id, proj_id: 1, wbs_name: `Level ${id + 1}` })),
    ACTVTYPE: times(12, (id) => ({
      actv_code_type_id: id,
      actv_code_type: ['Subcontractor', 'Area'][id] ?? `Group ${id}`,
    })),
    ACTVCODE: times(48, (id) => ({
      actv_code_id: id,
      actv_code_type_id: Math.floor(id / 4),
      actv_code_name: TRADES[id] ?? `Part ${id}`,
    })),
    RSRC: times(8, (id) => ({ rsrc_id: id, rsrc_name: `Gang ${id}`, rsrc_type: id < 3 ? 'RT_Labor' : 'RT_Mat' })),
    TASK: ofEachTask(1, (task) => ({
      proj_id: 1,
      wbs_id: task % 40,
      task_code: `A${1000 + 10 * task}`,
      task_name: `Close up room ${100 + task}`,
      early_start_date: `${dayOfTask(task)} 08:00`,
      early_end_date: `${dayOfTask(task)} 17:00`,
      ...taskFigures,
    })),
    TASKPRED: ofEachTask(1, (task) => ({ pred_task_id: task - 1, pred_type: 'PR_FS' })),
    TASKRSRC: ofEachTask(8, (_, index) => ({ rsrc_id: index, ...costs })),
    TASKACTV: ofEachTask(12, (task, index) => ({ actv_code_id: 4 * index + (task % 4) })),
  });
}

/** Each task has the eighty other elements that Project writes. */
export const largeProjectXml = (count: number): string =>
  projectXml({
    Tasks: {
      Task: times(count, (task) => ({
        UID: task + 1,
        ID: task + 1,
        Name: `Close up room ${100 + task}`,
        Start: `${dayOfTask(task)}T08:00:00`,
        Finish: `${dayOfTask(task)}T17:00:00`,
        ExtendedAttribute: { FieldID: 1, Value: `Level ${1 + (task % 4)}` },
        ...figures(80),
      })),
    },
    ExtendedAttributes: { ExtendedAttribute: { FieldID: 1, Alias: 'Area' } },
    Resources: { Resource: TRADES.map((Name, UID) => ({ UID, Name })) },
    Assignments: { Assignment: times(count, (task) => ({ TaskUID: task + 1, ResourceUID: task % 4 })) },
  });
