import { describe, expect, test } from 'vitest';

import { planner } from '@/models/board/testing/plan';
import { complete, create, draft, remove } from '@/models/changes/drafts';
import { derivedId } from '@/models/import/ids';
import { choiceKey, type ImportPlan } from '@/models/import/plan/outcome';
import { planImport } from '@/models/import/plan/planImport';
import { toSparse } from '@/models/packed/sparse';
import { companyOf, constraintOf, locationPath, memberOf } from '@/models/plan/setup';
import { addDays } from '@/models/plan/weeks';

import { Office } from './testing/office';
import { read } from './testing/sheets';

const W02 = '2027-W02';
const jan = (...days: number[]) => days.map((day) => `2027-01-${String(day).padStart(2, '0')}`);
/** `18-20` is those days of January, at the end of a row. */
const sheetOf =
  (header: string) =>
  (...rows: string[]) => [
    `${header},Start,Finish`,
    ...rows.map((row) => row.replace(/(\d+)(?:-(\d+))?$/, (_, first, last = first) => jan(first, last).join(','))),
  ];
const plain = sheetOf('Activity,Company,Location');
const numbered = sheetOf('Ref,Activity,Company,Location');
const crewed = sheetOf('Ref,Activity,Company,Location,Crew');

const tasksIn = (office: Office) =>
  office.tasks.map(({ title, days }) => `${title} ${days.map((day) => Number(day.slice(8)))}`).sort();
const causes = ({ changed, differing }: ImportPlan) =>
  [...changed, ...differing].flatMap(({ differences }) => differences.map(({ field, cause }) => `${field} ${cause}`));

async function after(lines: string[], options = {}) {
  const office = new Office();
  await office.bringIn(lines, options);
  return office;
}

describe('the merge', () => {
  test('changes only what the source has changed, and keeps the team’s value unless told', async () => {
    const first = crewed('A1,Frame walls,Concrete,Roof,4,18-19');
    const office = await after(first);
    expect(toSparse(office.tasks[0]).sources).toEqual([{ source: 'Concrete' }]);
    office.edit([draft(office.tasks[0].id, null, { title: 'Frame east walls', crewSize: 6, days: jan(20, 21) })]);
    const unchanged = await office.preview(first);
    expect([unchanged.drafts, unchanged.same, causes(unchanged)]).toEqual([
      [],
      [],
      ['days team', 'title team', 'crewSize team'],
    ]);

    const next = crewed('A1,Frame walls,Concrete,Level 1,5,25-26');
    expect(causes(await office.bringIn(next))).toEqual(['days both', 'title team', 'locationId file', 'crewSize both']);
    expect(office.tasks).toMatchObject([
      { title: 'Frame east walls', crewSize: 6, days: jan(20, 21), locationId: 'Level1' },
    ]);
    await office.bringIn(next, { takes: new Set([choiceKey(2, 'days')]) });
    expect(office.tasks).toMatchObject([{ crewSize: 6, days: jan(25, 26) }]);
  });

  test('shows every difference of a task that an earlier release imported, also once it is renamed', async () => {
    const office = new Office();
    const id = derivedId('project', 'cure\nconcrete\nroof', 0);
    office.edit([create(id, { title: 'Cure and cover', companyId: 'Concrete', locationId: 'Roof', days: jan(18) })]);
    expect(causes(await office.bringIn(plain('Cure,Concrete,Roof,19')))).toEqual(['days both', 'title both']);
    expect(tasksIn(office)).toEqual(['Cure and cover 18']);
  });

  test('counts promised days toward the file’s length, and leaves the card alone', async () => {
    const office = await after(crewed('A1,Hang board,Concrete,Roof,4,14-20'));
    office.promise(office.tasks[0]);
    const { promises } = office.tasks[0];
    expect(causes(await office.bringIn(crewed('A1,Hang board,Concrete,Roof,9,18-22')))).toEqual([
      'days file',
      'crewSize promised',
    ]);
    expect([tasksIn(office), office.tasks[0].promises]).toEqual([['Hang board 14,15,20,21,22'], promises]);
  });

  test('does not shorten a running task whose done days have rolled off the sheet', async () => {
    const office = await after(plain('Hang board,Concrete,Roof,14-20'));
    office.promise(office.tasks[0]);
    office.edit([complete(office.tasks[0], W02)]);
    office.today = '2027-01-18';
    expect((await office.preview(plain('Hang board,Concrete,Roof,18-20'))).drafts).toEqual([]);
    await office.bringIn([`Activity,Company,Location,${jan(18, 19, 20, 21, 22)}`, 'Hang board,Concrete,Roof,,X,X,,X']);
    expect(tasksIn(office)).toEqual(['Hang board 14,15,19,20,22']);
  });

  test('takes the parts of a stored split for one task', async () => {
    const office = new Office();
    const values = { title: 'Hang board', companyId: 'Concrete', locationId: 'Roof' };
    office.edit([
      create('first', values, { week: W02, days: jan(14, 15), ownerId: 'Maria' }),
      create('rest', { ...values, continues: 'first', days: jan(18, 19) }),
    ]);
    expect((await office.bringIn(plain('Hang board,Concrete,Roof,14-19'))).same).toHaveLength(1);
    await office.bringIn(plain('Hang board,Concrete,Roof,14-20'));
    expect(tasksIn(office)).toEqual(['Hang board 14,15', 'Hang board 18,19,20']);
  });

  test('takes a day that was closed since for no edit, and a push for one', async () => {
    const first = plain('Frame,Concrete,Roof,18-22', 'Tape,Concrete,Roof,18-22');
    const office = await after(first);
    office.setup = { ...office.setup, project: { ...office.setup.project, daysOff: jan(20) } };
    office.edit([draft(office.task('Tape').id, null, { days: jan(18, 19, 21, 22, 25) })]);
    expect(causes(await office.preview(first))).toEqual(['days team']);
    await office.bringIn(plain('Frame,Concrete,Roof,25-26', 'Tape,Concrete,Roof,25-26'));
    expect(tasksIn(office)).toEqual(['Frame 25,26', 'Tape 18,19,21,22,25']);
  });

  test('knows a row whose typo is mended while its company or location is filled in', async () => {
    const fallbacks = { company: 'Concrete', location: 'Roof' };
    const office = await after(plain('Frme walls,TBD,Roof,18', 'Hang baord,Concrete,TBD,19'), {
      fallbacks,
      source: 'A',
    });
    await office.bringIn(plain('Frame walls,Apex,Roof,18', 'Hang board,Concrete,Level 1,19'), { source: 'A' });
    expect(tasksIn(office)).toEqual(['Frame walls 18', 'Hang board 19']);
  });

  test('does not bring back what the team deleted, unless its row is ticked', async () => {
    const office = await after(plain('Cure,Concrete,Roof,18'));
    office.edit([remove(office.tasks[0])]);
    const next = plain('Cure,Concrete,Roof,20');
    expect((await office.bringIn(next)).added).toMatchObject([{ isTicked: false, unticked: 'deleted' }]);
    expect(office.tasks).toEqual([]);
    await office.bringIn(next, { ticks: new Map([[2, true]]), takes: new Set([choiceKey(2, 'days')]) });
    expect(tasksIn(office)).toEqual(['Cure 20']);
  });
});

describe('matching', () => {
  test.each(['2027-01-11', '2027-01-18'])('takes a repeat on later days for new work, on %s', async (today) => {
    const pours = (...days: number[]) => plain(...days.map((day) => `Pour deck,Concrete,Roof,${day}`));
    const office = await after(pours(13, 20, 27));
    office.promise(office.tasks[0]);
    office.today = today;
    const { missing } = await office.bringIn(pours(20, 27, 29));
    expect(tasksIn(office)).toEqual(['Pour deck 13', 'Pour deck 20', 'Pour deck 27', 'Pour deck 29']);
    expect(missing).toMatchObject([{ why: 'gone', mayRemove: false }]);
  });

  test('asks about the next row of a completed inspection that keeps its id, and adds it unless told', async () => {
    const office = await after(numbered('S1,Inspection,Concrete,Roof,13'));
    office.promise(office.tasks[0]);
    office.edit([complete(office.tasks[0], W02)]);
    const next = numbered('S1,Inspection,Concrete,Roof,20');
    const [{ key }] = (await office.preview(next)).questions;
    expect(causes(await office.preview(next, { sameTasks: new Set([key]) }))).toEqual(['days finished']);
    expect((await office.preview(next, { isSchedule: true })).questions).toEqual([]);
    await office.bringIn(next);
    expect(tasksIn(office)).toEqual(['Inspection 13', 'Inspection 20']);
  });

  test('finds the slipped one among months of daily repeats', async () => {
    const row = (day: string) => `Sweep,Concrete,Roof,${day},${day}`;
    const days = Array.from({ length: 90 }, (_, offset) => addDays('2027-01-11', offset - 89));
    const office = await after([...plain(), ...[...days, '2027-01-20'].map(row)]);
    expect(await office.preview(plain('Sweep,Concrete,Roof,21'))).toMatchObject({ added: [], changed: { length: 1 } });
  });

  test('sees through renumbering', async () => {
    const office = await after(
      numbered(
        'E-01,Pull feeders,Electrical,Roof,18',
        'E-02,Set panels,Electrical,Roof,19',
        'E-03,Test,Electrical,Roof,20',
      ),
    );
    const ids = office.tasks.map(({ id }) => id);
    await office.bringIn(
      numbered(
        'E-01,Lay out,Electrical,Roof,15',
        'E-02,Pull feeders,Electrical,Roof,18',
        'E-03,Set panels,Electrical,Roof,26',
        'E-04,Test,Electrical,Roof,27',
      ),
    );
    expect(tasksIn(office)).toEqual(['Lay out 15', 'Pull feeders 18', 'Set panels 26', 'Test 27']);
    expect(ids.map((id) => office.plan.activity(id)!.reference)).toEqual(['E-02', 'E-03', 'E-04']);
  });

  test.each([{}, { source: 'Subs' }])('keeps two trades’ sheets apart: %o', async (options) => {
    const office = await after(numbered('A100,Mobilize,Concrete,Roof,18', 'A110,Pour,Concrete,Roof,19'), options);
    const { missing } = await office.bringIn(numbered('A100,Mobilize,Electrical,Roof,18'), options);
    expect([missing, office.tasks.map(({ companyId }) => companyId)]).toEqual([
      [],
      ['Concrete', 'Concrete', 'Electrical'],
    ]);
  });

  test('makes no duplicate of a company that is filled in or a typo that is mended, but tells places apart', async () => {
    const first = plain('Paint,TBD,Roof,18', 'Hang baord,Concrete,Roof,19', 'Pour bay 1,Concrete,Roof,20');
    const office = await after(first, { fallbacks: { company: 'Unassigned' } });
    await office.bringIn(
      plain('Paint,Electrical,Roof,18', 'Hang board,Concrete,Roof,19', 'Pour bay 2,Concrete,Roof,20'),
    );
    expect(tasksIn(office)).toEqual(['Hang board 19', 'Paint 18', 'Pour bay 1 20', 'Pour bay 2 20']);
    expect(office.task('Paint').companyId).toBe('Electrical');
  });
});

describe('the preview', () => {
  test('offers to remove what is gone, finished or cancelled, but not what is promised or cannot be read', async () => {
    const sheet = sheetOf('Activity,Company,Location,Status');
    const row = (title: string, status = '') => `${title},Concrete,Roof,${status},18`;
    const office = await after(
      sheet(...['Lay out', 'Mock-up', 'Frame', 'Pour', 'Cure', 'Strip'].map((title) => row(title))),
    );
    office.promise(office.task('Pour'));
    const next = [
      ...sheet(row('Lay out', 'Complete'), row('Mock-up', 'Cancelled'), row('Strip')),
      'Cure,Concrete,Roof,,soon,',
    ];
    const { missing } = await office.bringIn(next);
    expect(missing.map(({ activity, why, mayRemove }) => `${activity.title} ${why} ${mayRemove}`).sort()).toEqual([
      ...['Frame gone true', 'Lay out finished true', 'Mock-up cancelled true', 'Pour gone false'],
    ]);
    expect(office.tasks).toHaveLength(6);
    await office.bringIn(next, { removals: new Set(office.tasks.map(({ id }) => id)) });
    expect(tasksIn(office)).toEqual(['Cure 18', 'Pour 18', 'Strip 18']);
    expect((await office.preview(sheet(row('Frame')))).added).toMatchObject([{ isTicked: true }]);
  });

  test('leaves a hidden row out until it is ticked', async () => {
    const office = new Office();
    const sheet = await read(plain('Form,Concrete,Roof,18', 'Pour,Concrete,Roof,19').join('\n'));
    sheet.rows[1].hidden = true;
    const options = { me: planner, today: office.today, fallbacks: {}, whole: true, usualSource: 'Lookahead' };
    office.edit(planImport(sheet, office.plan, options).drafts!);
    expect(tasksIn(office)).toEqual(['Form 18']);
    office.edit(planImport(sheet, office.plan, { ...options, ticks: new Map([[3, true]]) }).drafts!);
    expect(tasksIn(office)).toEqual(['Form 18', 'Pour 19']);
  });

  test('offers each unknown foreman once', async () => {
    const sheet = sheetOf('Activity,Company,Location,Foreman')(
      'Form,Concrete,Roof,Luis,18',
      'Pour,Concrete,Roof,LUIS,19',
      'Wire,Electrical,Roof,Amir,19',
    );
    const office = new Office();
    expect(await office.bringIn(sheet, { addsForemen: false })).toMatchObject({ foremen: ['Luis'], remarks: [] });
    expect(office.setup.foremen).toBeUndefined();
    await office.bringIn(sheet);
    expect(office.tasks.map(({ ownerId }) => memberOf(office.setup, ownerId)?.displayName)).toEqual([
      'Luis',
      'Luis',
      'Amir',
    ]);
  });
});

describe('hand-offs and constraints', () => {
  const sheet = sheetOf('ID,Activity,Sub,Floor,Area,Pred,Constraints,Need by,Status');
  const ROWS = [
    'A1,Rough-in,Volt,Level 2,East,A4,RFI 042,2027-01-15,,18-20',
    'A2,Trim,Volt,Level 3,East,A1,rfi  042,2027-01-15,,21-22',
    'A3,Hang board,Garza,Level 2,East,A1,,,,21-22',
    'A4,Layout,Garza,Level 2,East,,Survey,,Complete,4-5',
  ];
  const waits = (office: Office, title: string) =>
    office
      .task(title)
      .waitsFor.map(({ id }) => constraintOf(office.setup, id)?.name ?? office.plan.activity(id)!.title);

  test('are made once, and stay cleared or taken off', async () => {
    const office = new Office();
    expect(await office.bringIn(sheet(...ROWS))).toMatchObject({
      constraints: ['RFI 042'],
      handOffs: 2,
      droppedLinks: 1,
    });
    expect(['Rough-in', 'Trim', 'Hang board'].map((title) => waits(office, title))).toEqual([
      ['RFI 042'],
      ['RFI 042', 'Rough-in'],
      ['Rough-in'],
    ]);
    expect(locationPath(office.setup, office.task('Trim').locationId)).toBe('Level 3 › East');
    const [{ id, neededBy }] = office.setup.constraints!;
    expect(neededBy).toBe('2027-01-15');
    const sooner = sheet(...ROWS.with(1, ROWS[1].replace('01-15', '01-13')));
    expect(causes(await office.bringIn(sooner, { takes: new Set([choiceKey(2, 'neededBy')]) }))).toContain(
      'neededBy both',
    );
    expect(office.setup.constraints).toMatchObject([{ neededBy: '2027-01-13' }]);

    office.edit([
      { kind: 'constraint', targetId: id, set: { cleared: true, name: 'RFI 42, answered' } },
      draft(office.task('Hang board').id, null, { detach: [office.task('Rough-in').id] }),
    ]);
    expect((await office.preview(sheet(...ROWS))).drafts).toEqual([]);
  });

  test('follow a link that is turned round, and drop a circle and links to unticked rows', async () => {
    const linked = sheetOf('ID,Activity,Company,Location,Pred');
    const rows = (a: string, b: string, c: string) =>
      linked(`A1,Form,Concrete,Roof,${a},18`, `A2,Pour,Concrete,Roof,${b},19`, `A3,Cure,Concrete,Roof,${c},20`);
    const office = new Office();
    expect(await office.bringIn(rows('A3', 'A1', ''), { ticks: new Map([[4, false]]) })).toMatchObject({
      count: 2,
      droppedLinks: 1,
    });
    await office.bringIn(rows('A2', '', ''));
    expect([waits(office, 'Form'), waits(office, 'Pour')]).toEqual([['Pour'], []]);
    expect(await office.bringIn(rows('A2', 'A3', 'A1'))).toMatchObject({ handOffs: 0, droppedLinks: 2 });
  });

  test('come from a log, which makes no task and reopens nothing', async () => {
    const log = (status: string) => [
      'Item,Actividad,Descripción de la restricción,Fecha requerida,Área responsable,Estado',
      `1,Montar bomba,Falta la válvula,2027-01-22,Compras,${status}`,
      '2,Vaciar losa,Plano sin aprobar,2027-01-25,Concrete,Pendiente',
    ];
    const office = await after(plain('Montar bomba,Concrete,Roof,25'));
    expect((await office.bringIn(log('Pendiente'))).remarks).toMatchObject([
      { why: 'unknownTask', value: 'Vaciar losa' },
    ]);
    expect([office.tasks.length, waits(office, 'Montar bomba')]).toEqual([1, ['Falta la válvula']]);
    const [valve, drawing] = office.setup.constraints!;
    expect([valve.responsible, valve.neededBy, companyOf(office.setup, drawing.companyId)?.name]).toEqual([
      'Compras',
      '2027-01-22',
      'Concrete',
    ]);
    await office.bringIn(log('Cerrada'));
    expect(constraintOf(office.setup, valve.id)!.cleared).toBe(true);
    expect((await office.preview(log('Pendiente'))).drafts).toEqual([]);
  });
});
