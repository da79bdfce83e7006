import { describe, expect, test } from 'vitest';
import { contestedFields } from '@/models/changes/conflicts';
import { join } from '../../testing/client';
import { dates, diariesOnOneServer, jan, RAIN, W01, W02, W03 } from '../testing/diary';

const newDiary = diariesOnOneServer();
const complete = { status: 'complete' };

describe('work that was completed offline, and then moved by somebody who had not seen that', () => {
  async function doneAndMoved() {
    const diary = await newDiary();
    const { at, maria, fran, commit } = diary;
    await diary.promise('a', W01, 5);
    at(jan(6));
    const done = fran.make('a', complete, { week: W01 });
    await maria.does('a', commit(W02, 12), { week: W01 });
    at(jan(19));
    await fran.send(done);
    await maria.look();
    return diary;
  }
  const nothing = { committed: 0, open: 0, withdrawn: 0, ppc: null };

  test('counts as nothing in its new week, even if it is completed there', async () => {
    const { maria, week, onDevice } = await doneAndMoved();
    expect([await week(W01), await week(W02)]).toMatchObject([{ ppc: 1 }, nothing]);
    const activity = await onDevice('a');
    expect(activity.conflicts).toMatchObject([{ by: maria.id, set: { committedWeek: W02 } }]);
    expect(contestedFields(activity, activity.conflicts[0])).toContainEqual({
      field: 'committedWeek',
      mine: W02,
      current: W01,
    });
    await maria.does('a', complete, { week: W02 });
    expect(await week(W02)).toMatchObject(nothing);
  });

  test('can be planned again by somebody who has seen the Complete', async () => {
    const { fran, week, commit, activity } = await doneAndMoved();
    expect(await activity('a')).toMatchObject({ committedWeek: W01, status: 'complete' });
    await fran.does('a', commit(W03, 20), { week: W01 });
    expect([await week(W01), await week(W02), await week(W03)]).toMatchObject([{ ppc: 1 }, nothing, { open: 1 }]);
  });

  test('counts again once the Complete is cleared', async () => {
    const { maria, week } = await doneAndMoved();
    await maria.does('a', { status: 'committed' }, { week: W01 });
    expect([await week(W01), await week(W02)]).toMatchObject([{ unmarked: 1 }, { unmarked: 1 }]);
  });
});

describe('what flatters PPC', () => {
  test('a promise moves and leaves with no trace in its first hour', async () => {
    const { at, maria, promise, week } = await newDiary();
    at(jan(4, '08:00'));
    for (const id of 'abc') await promise(id, W01, 5);
    at(jan(4, '08:55'));
    await maria.does('a', dates(8), { week: W01 });
    await maria.does('b', { status: 'backlog' }, { week: W01 });
    at(jan(4, '09:05'));
    await maria.does('c', { status: 'backlog' }, { week: W01 });
    expect(await week(W01)).toMatchObject({ open: 1, withdrawn: 1, slipped: 0, keptAsPromised: 0 });
  });

  test('slips and late additions lower the second figure, and not PPC', async () => {
    const { at, project, maria, promise, week, activity, onDevice } = await newDiary();
    for (const id of ['kept', 'later', 'shorter', 'earlier']) await promise(id, W01, 5, 6);
    at(jan(5));
    await maria.does('later', dates(7, 8), { week: W01, reason: RAIN });
    await maria.does('shorter', dates(6), { week: W01 });
    await maria.does('earlier', dates(4, 5), { week: W01 });
    await promise('added', W01, 4);
    for (const id of ['kept', 'later', 'shorter', 'earlier', 'added']) await maria.does(id, complete, { week: W01 });
    expect(await week(W01)).toMatchObject({ ppc: 1, slipped: 2, addedAfter: 1, keptAsPromised: 0.5 });
    expect((await activity('later')).promises).toMatchObject([{ slippedDays: 2, slipReason: RAIN }]);

    await maria.does(project.id, { workingDays: [1, 2, 3, 4], timeZone: 'Pacific/Kiritimati' }, { kind: 'project' });
    expect((await onDevice('later')).promises).toMatchObject([{ slippedDays: 2 }]);
    expect(await week(W01)).toMatchObject({ slipped: 2, addedAfter: 1 });
  });
});

describe("after the server's clock ran ahead for one edit", () => {
  test('a later miss stays in its week', async () => {
    const { at, maria, details, commit, week } = await newDiary();
    await maria.does('a', details);
    at(jan(25));
    await maria.does('a', { crewSize: 2 });
    at(jan(5));
    await maria.does('a', commit(W01, 6));
    at(jan(11));
    await maria.does('a', commit(W02, 12), { week: W01 });
    expect(await week(W01)).toMatchObject({ committed: 1, unmarked: 1 });
  });

  test.each([1, 2, 3, 4, 5, 6])('the later of two edits wins (try %i)', async () => {
    const { at, maria, fran, details, activity } = await newDiary();
    at(jan(7));
    await maria.does('a', details);
    await fran.look();
    at(jan(6));
    const [earlier, later] = [fran.make('a', { title: 'Earlier' }), maria.make('a', { title: 'Later' })];
    at(jan(6, '12:30'));
    await maria.send(later);
    expect(await fran.send(earlier)).toMatchObject([{ outcome: 'lost', at: earlier.at }]);
    at(jan(9));
    expect((await activity('a')).title).toBe('Later');
  });
});

test('a server whose clock has been reset to long ago moves no earlier result', async () => {
  const { at, maria, promise, commit, week } = await newDiary();
  await promise('a', W01, 5);
  at(jan(11));
  await maria.does('a', commit(W02, 12), { week: W01 });
  at(Date.UTC(2010, 0));
  await maria.does('a', { crewSize: 2 });
  at(jan(12));
  expect([await week(W01), await week(W02)]).toMatchObject([{ unmarked: 1 }, { open: 1 }]);
});

describe('an open promise', () => {
  test('passes to somebody who can mark it, and finds its foreman again', async () => {
    const { maria, fran, promise, activity } = await newDiary();
    await promise('a', W01, 5);
    const owner = async () => (await activity('a')).ownerId;
    await maria.does('a', { companyId: 'steel' });
    expect(await owner()).toBe(maria.id);
    await maria.does('ned', { name: 'Ned', companyId: 'steel' }, { kind: 'foreman' });
    expect(await owner()).toBe('ned');
    await maria.does('a', { companyId: 'concrete' });
    expect(await owner()).toBe(fran.id);
    await maria.call('PATCH', `/members/${fran.id}`, { role: 'viewer' });
    expect(await owner()).toBe(maria.id);
    await maria.does('a', complete, { week: W01 });
    await maria.call('PATCH', `/members/${fran.id}`, { role: 'lastPlanner' });
    expect(await owner()).toBe(maria.id);
  });

  test('from the app is accepted for an owner that the server has forgotten', async () => {
    const { maria, fran, details, commit, activity } = await newDiary();
    const change = maria.make('a', { ...details, ...commit(W01, 5), ownerId: 'lost-in-a-restore' });
    expect(await maria.send({ ...change, order: undefined }, change)).toMatchObject([
      { error: 'unknown_id' },
      { outcome: 'applied' },
    ]);
    expect((await activity('a')).ownerId).toBe(fran.id);
  });
});

test('work for a company since merged passes once its foreman has joined the successor', async () => {
  const { maria, fran, details, activity } = await newDiary();
  const offline = fran.make('a', details);
  await maria.does('concrete', { deleted: true, reassignTo: 'steel' }, { kind: 'company' });
  expect(await fran.send(offline)).toMatchObject([{ error: 'forbidden', companyId: 'steel' }]);
  await maria.call('PATCH', `/members/${fran.id}`, { companyId: 'steel' });
  expect(await fran.send(offline)).toMatchObject([{ outcome: 'applied' }]);
  expect((await activity('a')).companyId).toBe('steel');
});

test('a notice names whoever wrote the value that stands, also in the setup', async () => {
  const { server, project, maria, fran, promise, onDevice, setupOnDevice } = await newDiary();
  const third = await join(await server.signUp('Tom'), maria.user, project.id, 'planner');
  await promise('a', W01, 5);
  const mine = fran.make('a', { title: 'One' });
  const rename = maria.make('steel', { name: 'Iron' }, { kind: 'company' });
  await maria.does('a', { title: 'Two' });
  const last = [maria.make('a', { title: 'Three' }), maria.make('steel', { name: 'Metals' }, { kind: 'company' })];
  await third.call('POST', `/projects/${project.id}/changes`, { deviceId: 'tom', changes: last });
  await fran.send(mine);
  expect(await maria.send(rename)).toMatchObject([{ outcome: 'lost' }]);
  expect((await onDevice('a')).conflicts).toMatchObject([{ by: fran.id, lostTo: third.id }]);
  expect((await setupOnDevice()).companies[1]).toMatchObject({
    name: 'Metals',
    conflicts: [{ by: maria.id, lostTo: third.id, set: { name: 'Iron' } }],
  });
});

describe('a script that sends two dates', () => {
  async function promised(today: number) {
    const diary = await newDiary();
    await diary.promise('a', W01, 5, 6);
    diary.at(jan(today));
    return diary;
  }

  test.each([
    ['complete', 7, dates(5, 7)],
    ['incomplete', 7, dates(5, 7)],
    ['complete', 11, dates(5, 6)],
  ])('beside "%s", on day %i, gives that result', async (status, today, stored) => {
    const { fran, activity } = await promised(today);
    await fran.send(fran.make('a', { ...dates(5, 7), status, committedWeek: W01 }, { week: W01, reason: RAIN }));
    expect(await activity('a')).toMatchObject({ status, ...stored, promises: [{ outcome: status }] });
  });

  test('beside "complete" does not mend a card that was cut short', async () => {
    const { maria, fran, week } = await promised(6);
    await maria.does('a', { ...dates(5), cutShort: true }, { week: W01, reason: RAIN });
    await fran.does('a', { ...dates(5), ...complete }, { week: W01, rev: null });
    expect(await week(W01)).toMatchObject({ committed: 1, completed: 0 });
  });

  test('cuts nothing short in a week that has ended', async () => {
    const { at, maria, fran, commit, week } = await promised(6);
    await maria.does('a', complete, { week: W01 });
    at(jan(11));
    await fran.look();
    await fran.send(fran.make('a', { ...commit(W01, 5, 6), cutShort: true }, { week: W01, reason: RAIN }));
    expect(await week(W01)).toMatchObject({ ppc: 1 });
  });
});
