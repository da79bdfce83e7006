import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import { type ImportOptions, planImport } from '@/models/import/plan/planImport';
import { companyOf, live, locationPath, memberOf } from '@/models/plan/setup';
import { place, placed, W01, W53 } from '@/models/testing/story';
import { read } from '@/services/import/testing/sheets';
import type { Device } from './testing/device';
import { startJob } from './testing/job';
import { MINUTE } from './testing/timeline';
import { expectEqualToServer } from './testing/verdict';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

type Options = Partial<ImportOptions> & { user?: number };

async function preview({ tab }: Device, lines: string[], { user = 0, ...options }: Options = {}) {
  const me = memberOf(tab.plan.setup, site.users[user].id)!;
  const usual = { me, today: tab.state!.today, fallbacks: {}, whole: false, usualSource: 'Lookahead' };
  return planImport(await read(`${lines.join('\n')}\n`), tab.plan, { ...usual, ...options });
}

async function bringIn(device: Device, lines: string[], options?: Options) {
  const { drafts, added, changed, same, leftOut, remarks } = await preview(device, lines, options);
  const result = drafts!.length > 0 ? await device.tab.edit(...drafts!) : { saved: true, undo: [] };
  expect(result).toMatchObject({ saved: true });
  const counts = [added, changed, same].map(({ length }) => length);
  const [whys, notes] = [leftOut, remarks].map((list) => list.map(({ why }) => why));
  return { counts, leftOut: whys, remarks: notes, undo: result.saved ? result.undo : [] };
}

const backlog = ({ tab }: Device) =>
  tab.plan
    .backlog()
    .filter(({ status }) => status === 'backlog')
    .map(({ title, plannedStart, plannedFinish }) => `${title} ${plannedStart?.slice(5)} ${plannedFinish?.slice(5)}`)
    .sort();
const titled = ({ tab }: Device, title: string) => [...tab.plan.all()].find((each) => each.title === title)!;
const names = (rows: readonly { name: string; deleted: boolean }[]) => live(rows).map(({ name }) => name);

const SHEET = [
  'ID,Activity,Company,Location,Code,Start,Finish,Crew',
  'A100,Frame walls,Peña Drywall,Level 2 > West,09-200,2027-01-04,2027-01-06,5',
  'A110,Hang board,PENA  drywall,level1,09-200,2027-01-07,2027-01-13,6',
  'A200,Patch slab, concrete ,Level 1,,2027-01-05,2027-01-05,2',
];

describe('a first import', () => {
  test('adds what is missing, matches the rest, and is taken back by one Undo', async () => {
    const { world, office } = await startJob(site);
    const { counts, undo } = await bringIn(office, SHEET);
    expect(counts).toEqual([3, 0, 0]);
    await world.timeline.runFor(MINUTE);
    expectEqualToServer(office.tab, await world.snapshot());
    const { setup } = office.tab.plan;
    expect(names(setup.companies)).toEqual(['Concrete', 'Peña Drywall']);
    expect(locationPath(setup, titled(office, 'Frame walls').locationId)).toBe('Level 2 › West');
    expect(titled(office, 'Hang board')).toMatchObject({
      status: 'backlog',
      reference: 'A110',
      locationId: 'level',
      crewSize: 6,
    });
    expect((await bringIn(office, SHEET)).counts).toEqual([0, 0, 3]);

    await office.tab.edit(...undo);
    await world.timeline.runFor(MINUTE);
    const undone = office.tab.plan.setup;
    expect([backlog(office), names(undone.companies), names(undone.locations)]).toEqual([
      [],
      ['Concrete'],
      ['Level 1'],
    ]);
    expect((await bringIn(office, SHEET)).counts).toEqual([3, 0, 0]);
    await world.timeline.runFor(MINUTE);
    expect([backlog(office).length, office.tab.state!.queue]).toEqual([3, []]);
    expect(companyOf(office.tab.plan.setup, titled(office, 'Hang board').companyId)).toMatchObject({ deleted: false });
  });

  test('on two offline devices makes each row and company once, and leaves a promise alone', async () => {
    const { world, office, phone } = await startJob(site);
    const sheet = [...SHEET, ',Clean up,Volt,Level 1,,2027-01-08,,', ',Clean up,Volt,Level 1,,2027-01-15,,'];
    phone.online = false;
    await bringIn(office, sheet);
    await office.tab.edit(
      place(titled(office, 'Patch slab'), placed(W01, 3, site.users[0].id)),
      draftTo.edit(titled(office, 'Hang board'), { crewSize: 2 }),
    );
    await world.timeline.runFor(MINUTE);
    await bringIn(phone, sheet, { user: 1 });
    phone.online = true;
    await phone.tab.sync();
    await world.timeline.runFor(MINUTE);
    expect(backlog(phone)).toEqual([
      'Clean up 01-08 01-08',
      'Clean up 01-15 01-15',
      'Frame walls 01-04 01-06',
      'Hang board 01-07 01-13',
    ]);
    expect(titled(phone, 'Hang board').crewSize).toBe(2);
    expect(titled(phone, 'Patch slab')).toMatchObject({ status: 'committed', plannedStart: '2027-01-07' });
    expect(names(phone.tab.plan.setup.companies)).toEqual(['Concrete', 'Peña Drywall', 'Volt']);
    expect([phone.tab.state!.queue, phone.tab.state!.notices, office.tab.state!.notices]).toEqual([[], [], []]);
  });

  test('on a second, offline device does not bring back what was deleted after the first', async () => {
    const { world, office, phone } = await startJob(site);
    phone.online = false;
    await bringIn(office, SHEET);
    await office.tab.edit(draftTo.remove(titled(office, 'Patch slab')));
    await world.timeline.runFor(MINUTE);
    await bringIn(phone, SHEET, { user: 1 });
    phone.online = true;
    await phone.tab.sync();
    await world.timeline.runFor(MINUTE);
    expectEqualToServer(phone.tab, await world.snapshot());
    expect(backlog(phone)).toEqual(['Frame walls 01-04 01-06', 'Hang board 01-07 01-13']);
  });

  test('asks once for a missing company and location, and offers six weeks of a long schedule', async () => {
    const { office } = await startJob(site);
    const sheet = [
      'ID,Task,Start',
      'A1,Done long ago,2026-06-01',
      'A2,Soon,2027-02-05',
      'A3,Far,2027-06-01',
      'A4,Some day,',
    ];
    expect(await preview(office, sheet)).toMatchObject({
      drafts: null,
      isLong: true,
      unnamed: { company: 2, location: 2 },
    });
    const fallbacks = { company: 'Volt', location: 'level 1' };
    expect(await bringIn(office, sheet, { fallbacks })).toMatchObject({
      counts: [2, 0, 0],
      leftOut: ['later', 'later'],
    });
    // Work that slips out of the six weeks still moves.
    await bringIn(office, sheet.with(2, 'A2,Soon,2027-05-03').with(3, 'A3,Far,2027-01-11'), { fallbacks });
    expect(backlog(office)).toEqual(['Far 01-11 01-11', 'Some day undefined undefined', 'Soon 05-03 05-03']);
  });

  test('by a last-planner is for their own company, and adds no setup rows', async () => {
    const { world } = await startJob(site);
    await world.invite(site.users[2], 'lastPlanner', 'concrete');
    const foreman = world.addDevice();
    await foreman.signIn(site.users[2]);
    await world.timeline.runFor(MINUTE);
    const sheet = [...SHEET, 'A210,Cure slab,,Roof,03-900,2027-01-06,,'];
    const result = await bringIn(foreman, sheet, { user: 2, fallbacks: { location: 'Level 1' } });
    expect(result).toMatchObject({
      counts: [2, 0, 0],
      leftOut: ['otherCompany', 'otherCompany'],
      remarks: ['unknownCode'],
    });
    await world.timeline.runFor(MINUTE);
    expect(titled(foreman, 'Cure slab')).toMatchObject({ companyId: 'concrete', locationId: 'level', wbsId: null });
    expect(foreman.tab.state!.queue).toEqual([]);
  });
});

describe("next week's file", () => {
  test('leaves alone a week that was promised while it was queued, and shows the difference next time', async () => {
    const { world, office, phone } = await startJob(site);
    await bringIn(office, SHEET);
    await world.timeline.runFor(MINUTE);
    phone.online = false;
    await office.tab.edit(place(titled(office, 'Frame walls'), placed(W01, 1, site.users[0].id)));
    await world.timeline.runFor(MINUTE);
    const { promises } = titled(office, 'Frame walls');
    const next = SHEET.with(1, 'A100,Frame all walls,Peña Drywall,Level 1,09-200,2027-01-11,2027-01-13,9');
    expect((await bringIn(phone, next, { user: 1 })).counts).toEqual([0, 1, 2]);
    phone.online = true;
    await phone.tab.sync();
    await world.timeline.runFor(MINUTE);

    expectEqualToServer(phone.tab, await world.snapshot());
    expect(titled(office, 'Frame all walls')).toMatchObject({
      promises,
      days: ['2027-01-05'],
      sources: [{ source: 'Lookahead', start: '2027-01-11', crewSize: 9 }],
    });
    expect([phone.tab.state!.notices.length, office.tab.state!.notices.length]).toEqual([1, 0]);
    const { differing, drafts } = await preview(office, next);
    expect([differing[0].differences.map(({ field }) => field), drafts]).toEqual([
      ['days', 'locationId', 'crewSize'],
      [],
    ]);
  });

  test.each([
    ['somebody who had not seen it', 'office', 5],
    ['the one who imported it', 'phone', 9],
  ])('is made first, and then a week is promised by %s, whose card stays as they saw it', async (_, who, crewSize) => {
    const job = await startJob(site);
    const { world, office, phone } = job;
    await bringIn(office, SHEET);
    await world.timeline.runFor(MINUTE);
    phone.online = false;
    await bringIn(phone, SHEET.with(1, SHEET[1].replace(/5$/, '9')), { user: 1 });
    await world.timeline.runFor(MINUTE);
    const { id } = titled(office, 'Frame walls');
    await job[who].tab.edit(draftTo.draft(id, null, { committedWeek: W01, ownerId: site.users[0].id }));
    await world.timeline.runFor(MINUTE);
    phone.online = true;
    await phone.tab.sync();
    await world.timeline.runFor(MINUTE);
    expectEqualToServer(phone.tab, await world.snapshot());
    expect(titled(office, 'Frame walls').promises).toMatchObject([{ crewSize }]);
  });

  test('leaves alone the card of a miss that was carried while the file was queued', async () => {
    const { world, office, phone } = await startJob(site);
    const sheet = (crew: number) => [SHEET[0], `A1,Cure,Concrete,Level 1,,2026-12-22,2026-12-22,${crew}`];
    const ownerId = site.users[0].id;
    await bringIn(office, sheet(2));
    await office.tab.edit(place(titled(office, 'Cure'), placed('2026-W52', 1, ownerId)));
    await world.timeline.runFor(MINUTE);
    phone.online = false;
    await office.tab.edit(place(titled(office, 'Cure'), placed(W01, 1, ownerId)));
    await world.timeline.runFor(MINUTE);
    expect((await bringIn(phone, sheet(9), { user: 1 })).counts).toEqual([0, 1, 0]);
    phone.online = true;
    await phone.tab.sync();
    await world.timeline.runFor(MINUTE);
    expect(titled(office, 'Cure').promises.at(-1)).toMatchObject({ week: W01, crewSize: 2 });
  });

  test('from two sources on two offline devices is remembered for each, with no history, notice or restoring', async () => {
    const { world, office, phone } = await startJob(site);
    const row = 'Pour deck,Concrete,Level 1,2026-12-31';
    await office.tab.edit(draftTo.create('b', { title: 'Strip', companyId: 'concrete', locationId: 'level' }));
    await world.timeline.runFor(MINUTE);
    phone.online = false;
    const sheet = ['Task,Company,Area,Start', row, 'Strip,Concrete,Level 1,'];
    await bringIn(office, sheet, { source: 'Schedule' });
    await office.tab.edit(draftTo.remove(titled(office, 'Strip')));
    await world.timeline.runFor(MINUTE);
    const { history } = await world.snapshot();
    await bringIn(phone, sheet, { user: 1, source: 'Concrete' });
    phone.online = true;
    await phone.tab.sync();
    await world.timeline.runFor(MINUTE);
    expect(titled(office, 'Pour deck').sources.map(({ source }) => source)).toEqual(['Schedule', 'Concrete']);
    expect(office.tab.plan.activity('b')!.deleted).toBe(true);
    expect((await world.snapshot()).history).toEqual(history);
    expect([phone.tab.state!.notices, office.tab.state!.notices]).toEqual([[], []]);
  });

  test('without ids pairs equal rows in date order, whatever their row numbers and later edits', async () => {
    const { office } = await startJob(site);
    const sheet = (...rows: string[]) => [
      'ID,Task,Company,Area,Start',
      ...rows.map((row, index) => `${index + 1},${row.replace(' on ', ',Concrete,Level 1,')}`),
    ];
    await bringIn(office, sheet('Sweep on 2027-01-15', 'Sweep on 2027-01-08', 'Cure on 2027-01-04'));
    await office.tab.edit(draftTo.edit(titled(office, 'Cure'), { title: 'Cure and cover' }));
    const first = office.tab.plan.backlog().find(({ plannedStart }) => plannedStart === '2027-01-08')!;
    const result = await bringIn(
      office,
      sheet('Saw on 2027-01-04', 'Cure on 2027-01-05', 'SWEEP on 2027-01-18', 'Sweep on 2027-01-11'),
    );
    expect(result.counts).toEqual([1, 3, 0]);
    expect(backlog(office)).toEqual([
      'Cure and cover 01-05 01-05',
      'SWEEP 01-18 01-18',
      'Saw 01-04 01-04',
      'Sweep 01-11 01-11',
    ]);
    expect(office.tab.plan.activity(first.id)!.plannedStart).toBe('2027-01-11');
  });

  test('brings the next time of repeated work whose last time is done', async () => {
    const { office } = await startJob(site);
    const sheet = (...days: string[]) => [
      'Task,Company,Area,Start',
      ...days.map((day) => `Sweep,Concrete,Level 1,${day}`),
    ];
    await bringIn(office, sheet('2026-12-30', '2027-01-06'));
    const first = office.tab.plan.backlog().find(({ plannedStart }) => plannedStart === '2026-12-30')!;
    await office.tab.edit(place(first, placed(W53, 2, site.users[0].id)), draftTo.complete(first, W53));
    expect((await bringIn(office, sheet('2027-01-06', '2027-01-13'))).counts).toEqual([1, 0, 1]);
    expect(backlog(office)).toEqual(['Sweep 01-06 01-06', 'Sweep 01-13 01-13']);
  });

  test("does not take another company's task that has the same id", async () => {
    const { office } = await startJob(site);
    await bringIn(office, SHEET);
    const theirs = [SHEET[0], 'A100,Pull feeders,Volt,Level 1,,2027-01-11,2027-01-12,2'];
    expect((await bringIn(office, theirs)).counts).toEqual([1, 0, 0]);
    expect((await bringIn(office, [...SHEET, theirs[1]])).counts).toEqual([0, 0, 4]);
  });
});
