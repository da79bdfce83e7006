import { expect, test } from 'vitest';

import { planner } from '@/models/board/testing/plan';
import { planImport } from '@/models/import/plan/planImport';

import { Office } from './testing/office';
import { projectXml, xer } from './testing/schedules';
import { read, TODAY } from './testing/sheets';

const fallbacks = { company: 'Concrete', location: 'Roof' };
const OPTIONS = { me: planner, today: TODAY, fallbacks, whole: true, usualSource: 'Schedule' };
const preview = async (...lines: string[]) =>
  planImport(await read(new TextEncoder().encode(lines.join('\n'))), new Office().plan, OPTIONS);
const COUNTS = { handOffs: 2, droppedLags: 1, otherLinks: 3, droppedLinks: 0 };

test('a sheet’s lags, leads and other kinds of link are counted', async () => {
  const rows = ['A1|Form|', 'A2|Tie|A1FS+0d', 'A3|Pour|A2+2d;A1SS', 'A4|Strip|A3FS-1 day;A2: FF 3'];
  expect(await preview('ID|Activity|Predecessors', ...rows)).toMatchObject(COUNTS);
});

test('so are P6’s, and its links between projects', async () => {
  const TASK = [1, 2, 3, 4].map((id) => ({ task_id: id, proj_id: 1, task_code: `A${id}0`, task_name: `Pour ${id}` }));
  const TASKPRED = [
    [2, 1, 'PR_FS', 0],
    [3, 2, 'PR_FS', 16],
    [3, 1, 'PR_SS', 0],
    [4, 3, 'PR_FS', -0.5],
    [4, 99, 'PR_FS', 0],
  ].map(([task_id, pred_task_id, pred_type, lag_hr_cnt]) => ({ task_id, pred_task_id, pred_type, lag_hr_cnt }));
  expect(await preview(xer({ TASK, TASKPRED }))).toMatchObject(COUNTS);
});

test('so are MS Project’s, and its links into a summary task', async () => {
  const link = (PredecessorUID: number, Type = 1, LinkLag = 0) => ({ PredecessorUID, Type, LinkLag });
  const Task = [
    { Name: 'Form' },
    { Name: 'Tie', PredecessorLink: link(1) },
    { Name: 'Slab', Summary: 1, PredecessorLink: link(1) },
    { Name: 'Pour', OutlineLevel: 2, PredecessorLink: [link(2, 1, 4800), link(1, 3)] },
    { Name: 'Strip', OutlineLevel: 2, PredecessorLink: link(4, 1, -4800) },
  ].map((task, index) => ({ UID: index + 1, ID: index + 1, ...task }));
  expect(await preview(projectXml({ Tasks: { Task } }))).toMatchObject(COUNTS);
});

test('a task with hundreds of links takes as many as it may, and the rest are counted', async () => {
  const ids = Array.from({ length: 400 }, (_, index) => `A${1000 + index}`);
  const rows = [...ids.map((id) => `${id}\tPour room ${id}\t`), `Z1\tHand over\t${ids.join(', ')}`];
  expect(await preview('ID\tActivity\tPredecessors', ...rows)).toMatchObject({ handOffs: 50, droppedLinks: 350 });
});
