import { strToU8 } from 'fflate';
import { encode } from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { IMPORT_LIMITS } from '@/models/import/table';

import { readTables } from './readTables';
import { largeXer, projectXml, xer } from './testing/schedules';
import { read } from './testing/sheets';

async function tasksOf(text: string, project = 0) {
  const [header, ...rows] = (await readTables(strToU8(text)))[project].rows;
  return rows.map((cells) => Object.fromEntries(header.map((heading, column) => [heading, cells[column]])));
}

describe('a P6 .xer', () => {
  const task = (task_id, task_name, early_start_date, early_end_date, more = {}) => ({
    task_id,
    proj_id: 1,
    wbs_id: 12,
    task_type: 'TT_Task',
    task_code: `A${task_id}0`,
    task_name,
    early_start_date,
    early_end_date,
    ...more,
  });
  const school = {
    PROJECT: [
      { proj_id: 1, proj_short_name: 'HS' },
      { proj_id: 2, proj_short_name: 'HS-BL' },
    ],
    PROJWBS: [
      { wbs_id: 10, proj_id: 1, proj_node_flag: 'Y', wbs_name: 'Harbour School' },
      { wbs_id: 11, proj_id: 1, parent_wbs_id: 10, wbs_name: 'Gym' },
      { wbs_id: 12, proj_id: 1, parent_wbs_id: 11, wbs_name: 'Sótano' },
    ],
    RSRC: [
      { rsrc_id: 1, rsrc_name: 'Concrete, m3', rsrc_type: 'RT_Mat' },
      { rsrc_id: 2, rsrc_name: 'Peña', rsrc_type: 'RT_Labor' },
    ],
    ACTVTYPE: [{ actv_code_type_id: 1, actv_code_type: 'Zone' }],
    ACTVCODE: [{ actv_code_id: 5, actv_code_type_id: 1, actv_code_name: 'East', short_name: 'E' }],
    TASK: [
      task(1, 'Dig', '2027-01-11 08:00', '2027-01-11 08:00', {
        status_code: 'TK_Complete',
        act_start_date: '2026-12-14 08:00',
        act_end_date: '2026-12-16 17:00',
      }),
      task(2, 'Core 4"" sleeves', '2027-01-11 08:00', '2027-01-13 17:00', {
        status_code: 'TK_Active',
        act_start_date: '2027-01-05 08:00',
      }),
      task(3, 'Cure', '2027-01-13 17:00', '2027-01-16 00:00'),
      task(4, 'Inspect', '2027-01-18 08:00', '2027-01-15 17:00'),
      task(5, 'Slab done', '2027-01-18 08:00', '2027-01-15 17:00', { task_type: 'TT_FinMile' }),
      task(6, 'Gym', '2026-12-14 08:00', '2027-01-15 17:00', { task_type: 'TT_WBS' }),
    ],
    TASKPRED: [
      { task_id: 3, pred_task_id: 2, pred_type: 'PR_FS' },
      { task_id: 4, pred_task_id: 3, pred_type: 'PR_SS' },
    ],
    TASKRSRC: [1, 2].map((rsrc_id) => ({ task_id: 3, rsrc_id })),
    TASKACTV: [{ task_id: 3, actv_code_id: 5 }],
  };

  test('gives its tasks with their actual dates', async () => {
    expect((await tasksOf(xer(school))).map((each) => Object.values(each).slice(0, 6))).toEqual([
      ['A10', 'Dig', '2026-12-14', '2026-12-16', 'Complete', null],
      ['A20', 'Core 4" sleeves', '2027-01-05', '2027-01-13', 'In progress', null],
      ['A30', 'Cure', '2027-01-13', '2027-01-15', 'Not started', 'A20'],
      ['A40', 'Inspect', '2027-01-18', '2027-01-18', 'Not started', 'A30 SS'],
      ['A50', 'Slab done', '2027-01-15', '2027-01-15', 'Not started', null],
    ]);
  });

  test('has headings, codes and labour as columns, and no materials', async () => {
    expect((await tasksOf(xer(school)))[2]).toMatchObject({
      'Heading 1': 'Gym',
      'Heading 2': 'Sótano',
      Zone: 'East',
      Resource: 'Peña',
    });
    const { rows } = await read(encode(xer(school), 'windows-1252'));
    expect(rows.find(({ title }) => title === 'Cure')).toMatchObject({
      reference: 'A30',
      company: 'Peña',
      location: 'East',
    });
  });

  test('takes no company from resources where most tasks have several', async () => {
    const gangs = [2, 3].map((rsrc_id) => ({ rsrc_id, rsrc_name: `Carpenter ${rsrc_id}`, rsrc_type: 'RT_Labor' }));
    const file = xer({ ...school, RSRC: gangs, TASKRSRC: gangs.map(({ rsrc_id }) => ({ task_id: 3, rsrc_id })) });
    expect((await read(strToU8(file))).columns.company).toBeUndefined();
  });

  test.each(['\n', '\r', ' \r\n'])('is the same with %j at the end of its lines', async (end) => {
    expect(await tasksOf(xer(school).replaceAll('\r\n', end))).toEqual(await tasksOf(xer(school)));
  });

  test('keeps its projects apart', async () => {
    const file = xer({
      ...school,
      TASK: [...school.TASK, task(7, 'Dig', '2026-11-02 08:00', '2026-11-04 17:00', { proj_id: 2 })],
    });
    expect(await readTables(strToU8(file))).toMatchObject([
      { name: 'HS · Harbour School', isProject: true },
      { name: 'HS-BL', isProject: true },
    ]);
    expect(await tasksOf(file, 1)).toMatchObject([{ Start: '2026-11-02' }]);
  });

  test('is read in its own script, however long its calendars are', async () => {
    const title = 'خرسانة عادية للأساسات';
    const calendars = Array(400).fill({ clndr_data: '(0||CalendarData()((0||DaysOfWeek()((0||1()())' });
    const TASK = Array.from({ length: 300 }, (_, id) => task(id, title, '2027-01-11 08:00', '2027-01-12 17:00'));
    const file = xer({ CALENDAR: calendars, PROJWBS: [], TASK });
    expect((await read(encode(file, 'windows-1256'))).rows[0]).toMatchObject({ title });
  });

  test('that is cut off is refused', async () => {
    await expect(readTables(strToU8(xer(school).slice(0, -200)))).rejects.toThrow('damaged');
  });

  test('is limited by its tasks, not by its lines', async () => {
    const file = largeXer(1_200);
    expect(file.split('\n').length).toBeGreaterThan(IMPORT_LIMITS.rows);
    expect((await read(strToU8(file))).rows).toHaveLength(1_200);
    const TASK = Array.from({ length: IMPORT_LIMITS.rows + 1 }, (_, task_id) => ({ task_id, task_name: 'Clean' }));
    expect((await read(strToU8(xer({ TASK })))).fault).toBe('tooManyRows');
  });
});

describe('MS Project XML', () => {
  const [Start, Finish] = ['2027-01-18T08:00:00', '2027-01-20T17:00:00'];
  const file = projectXml({
    Name: 'Harbour School',
    ExtendedAttributes: { ExtendedAttribute: { FieldID: 188743731, FieldName: 'Text1', Alias: 'Area' } },
    Tasks: {
      Task: [
        { UID: 0, ID: 0, Name: 'Harbour School', OutlineLevel: 0, Summary: 1 },
        {
          UID: 7,
          ID: 2,
          Name: '<![CDATA[Tape &amp; sand]]>',
          OutlineLevel: 2,
          Start,
          Finish,
          Baseline: { Start: '2026-11-02T08:00:00' },
          ExtendedAttribute: { FieldID: 188743731, Value: 'East' },
          PredecessorLink: [
            { PredecessorUID: 3, Type: 1 },
            { PredecessorUID: 4, Type: 3 },
          ],
        },
        {
          UID: 3,
          ID: 3,
          Name: 'Hang board',
          OutlineLevel: 2,
          Start,
          Finish,
          ActualStart: '2027-01-04T08:00:00',
          ActualFinish: '2027-01-05T17:00:00',
        },
        { UID: 4, ID: 4, Name: 'Ba&#241;os', OutlineLevel: 1, EarlyStart: Start, EarlyFinish: Finish, Active: 0 },
        { UID: 5, ID: 5, IsNull: 1 },
        { UID: 9, ID: 1, Name: 'Gym', OutlineLevel: 1, Summary: 1 },
      ],
    },
    Resources: {
      Resource: [
        { UID: 1, Name: 'Board', Type: 0 },
        { UID: 2, Name: 'Apex', Type: 1 },
      ],
    },
    Assignments: { Assignment: [1, 2].map((ResourceUID) => ({ TaskUID: 7, ResourceUID })) },
  });

  test.each([file, `\ufeff${file}`])('gives its tasks in the order of its outline', async (text) => {
    expect((await tasksOf(text)).map(Object.values)).toEqual([
      ['7', 'Tape & sand', '2027-01-18', '2027-01-20', 'Not started', '3, 4 SS', 'Gym', 'East', 'Apex'],
      ['3', 'Hang board', '2027-01-04', '2027-01-05', 'Complete', null, 'Gym', null, null],
      ['4', 'Baños', '2027-01-18', '2027-01-20', 'Cancelled', null, null, null, null],
    ]);
    expect((await read(strToU8(text))).rows[0]).toMatchObject({ reference: '7', company: 'Apex', location: 'East' });
  });

  test('that is cut off is refused', async () => {
    await expect(readTables(strToU8(file.slice(0, -200)))).rejects.toThrow('damaged');
  });
});
