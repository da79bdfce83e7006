import { describe, expect, test } from 'vitest';
import { contestedFields } from '@/models/changes/conflicts';
import { fillSampleProject } from '@/services/sample';
import { dates, diariesOnOneServer, jan, W01, W02, W03 } from '../testing/diary';

const newDiary = diariesOnOneServer();
const constraint = { kind: 'constraint' };
const asScript = { order: undefined };

describe('a constraint', () => {
  test('is raised by a foreman, cleared, undone and read, with its tasks and its cost', async () => {
    const { at, maria, fran, promise, activity } = await newDiary();
    await promise('pour', W01, 5);
    at(jan(5));
    await fran.does('rfi', { name: ' RFI 042 ', category: 'informationDesign', responsible: 'Architect' }, constraint);
    await fran.does('pour', { attach: ['rfi'] });
    const reason = { category: 'informationDesign', constraintId: 'rfi', companyId: 'steel' };
    await fran.does('pour', { status: 'incomplete' }, { week: W01, reason });
    const cleared = await fran.does('rfi', { cleared: true }, constraint);

    const row = async () => (await maria.look()).constraints[0];
    expect(await row()).toMatchObject({
      name: 'RFI 042',
      raisedBy: 'concrete',
      cleared: true,
      clearedOn: '2027-01-05',
    });
    expect((await activity('pour')).waitsFor).toEqual([{ id: 'rfi', since: W01 }]);
    expect(await maria.call('GET', '/insights')).toMatchObject({
      constraints: [{ id: 'rfi', count: 1 }],
      lateCompanies: [{ id: 'steel', count: 1 }],
    });
    await fran.send(fran.undo(cleared));
    expect(await row()).toMatchObject({
      ...{ cleared: false, clearedOn: null },
      history: [{ edits: [{ field: 'created' }] }, { undone: true }, { edits: [{ field: 'undone' }] }],
    });
  });

  test('is not another company’s to clear, and a second making does not reopen it', async () => {
    const { maria, fran } = await newDiary();
    const making = [
      { name: 'Crane permit', companyId: 'steel', cleared: false },
      { ...constraint, creates: true },
    ] as const;
    await maria.does('crane', ...making);
    expect(await fran.send(fran.make('crane', { cleared: true }, constraint))).toMatchObject([{ error: 'forbidden' }]);
    await maria.does('crane', { cleared: true }, constraint);
    await fran.does('crane', ...making);
    expect((await maria.look()).constraints).toMatchObject([{ cleared: true, raisedBy: null }]);
  });
});

describe('a constraint that is taken away while somebody attaches it', () => {
  async function raised() {
    const diary = await newDiary();
    await diary.promise('pour', W01, 5);
    const making = await diary.maria.does('rfi', { name: 'RFI 042' }, constraint);
    await diary.fran.look();
    return { ...diary, making };
  }

  test.each([
    ['deleted', 'first'],
    ['deleted', 'second'],
    ['undone', 'first'],
    ['undone', 'second'],
  ])('stays, with a notice, when it is %s and that arrives %s', async (how, when) => {
    const { maria, fran, making, setupOnDevice } = await raised();
    const away = how === 'undone' ? maria.undo(making) : maria.make('rfi', { deleted: true }, constraint);
    if (when === 'first') await maria.send(away);
    await fran.does('pour', { attach: ['rfi'] });
    if (when === 'second') await maria.send(away);
    const { constraints } = await setupOnDevice();
    expect(constraints).toMatchObject([{ deleted: false, conflicts: [{ changeId: away.id, by: maria.id }] }]);
  });

  test('goes when its links had been seen, or are undone with it', async () => {
    const { maria, fran, setupOnDevice } = await raised();
    await fran.does('pour', { attach: ['rfi'] });
    await maria.does('rfi', { deleted: true }, constraint);
    const making = await maria.does('crane', { name: 'Crane' }, constraint);
    const link = await maria.does('pour', { attach: ['crane'] });
    await maria.send(maria.undo(link), maria.undo(making));
    expect((await setupOnDevice()).constraints).toMatchObject([{ deleted: true }, { deleted: true }]);
  });
});

test('a change of a reason’s names alone is in the history, and is told when it loses', async () => {
  const { at, maria, fran, promise, onDevice } = await newDiary();
  await promise('pour', W01, 5);
  at(jan(5));
  const late = (companyId: string) =>
    [{ status: 'incomplete' }, { week: W01, reason: { category: 'prerequisiteWork', companyId } }] as const;
  const queued = fran.make('pour', ...late('steel'));
  await maria.does('pour', ...late('concrete'));
  await fran.send(queued);
  const activity = await onDevice('pour');
  expect(contestedFields(activity, activity.conflicts[0])).toEqual([
    { field: 'reasonCompany', mine: 'steel', current: 'concrete' },
  ]);
  expect(JSON.stringify(await maria.call('GET', '/activities/pour/history'))).toContain(
    '"field":"reasonCompany","from":"steel","to":"concrete"',
  );
});

describe('a queued move of an outline', () => {
  const SEEN = { [W02]: ['2027-01-11', '2027-01-12'], [W03]: ['2027-01-18', '2027-01-19'] };
  const commit = (committedWeek: string) => ({ status: 'committed', committedWeek, cardDays: SEEN[committedWeek] });
  async function queuedMove() {
    const diary = await newDiary();
    const { maria, fran, details } = diary;
    await maria.does('pour', { ...details, ownerId: fran.id, days: ['2027-01-11', '2027-01-12'] });
    await fran.look();
    return { ...diary, move: fran.make('pour', { days: ['2027-01-18', '2027-01-19'], keepsPromises: true }) };
  }

  test('loses, with a notice, to a promise that was made while it waited', async () => {
    const { maria, fran, move, onDevice } = await queuedMove();
    await maria.does('pour', commit(W02));
    expect(await fran.send(move)).toMatchObject([{ outcome: 'lost' }]);
    expect(await onDevice('pour')).toMatchObject({
      promises: [{ week: W02, days: ['2027-01-11', '2027-01-12'], left: false }],
      conflicts: [{ changeId: move.id, lostTo: maria.id }],
    });
  });

  test('stands when its new days were promised first', async () => {
    const { maria, fran, move, activity } = await queuedMove();
    const promised = fran.make('pour', commit(W03), { week: null });
    await maria.does('pour', commit(W02));
    await fran.send(move, promised);
    expect(await activity('pour')).toMatchObject({ committedWeek: W03, days: ['2027-01-18', '2027-01-19'] });
  });
});

test('a script’s link must name something, and closes no circle', async () => {
  const { maria, details } = await newDiary();
  for (const id of ['A', 'B', 'C']) await maria.does(id, { ...details, title: id });
  await maria.does('B', { attach: ['A'] }, asScript);
  await maria.does('C', { attach: ['B'] }, asScript);
  const links = ['nothing', 'C'].map((id) => maria.make('A', { attach: [id] }, asScript));
  expect(await maria.send(...links)).toMatchObject([
    { error: 'unknown_id', field: 'attach' },
    { error: 'circle', message: expect.stringContaining('A → C → B → A') },
  ]);
});

test('days off that two planners close both stand, are skipped by two dates, and lie in no ended week', async () => {
  const { at, maria, project, details, activity } = await newDiary();
  const change = (set: object) => maria.make(project.id, set, { kind: 'project', rev: null });
  const [first, second] = [change({ closeDays: ['2027-01-12'] }), change({ closeDays: ['2027-01-06'] })];
  await maria.send(second, first);
  expect((await maria.look()).project).toMatchObject({ daysOff: ['2027-01-06', '2027-01-12'] });
  await maria.does('pour', { ...details, ...dates(11, 13) });
  expect((await activity('pour')).days).toEqual(['2027-01-11', '2027-01-13']);
  await maria.send(maria.undo(second));
  at(jan(18));
  expect(await maria.send(change({ openDays: ['2027-01-12'] }))).toMatchObject([{ error: 'week_closed' }]);
  expect((await maria.look()).project.daysOff).toEqual(['2027-01-12']);
});

test('a day off that a restored server gets again stands, although a later start day has put it in an ended week', async () => {
  const { at, maria, project } = await newDiary(4);
  at(jan(5));
  const closing = maria.make(project.id, { closeDays: ['2027-01-03'] }, { kind: 'project', resent: true });
  await maria.does(project.id, { weekStartDay: 1 }, { kind: 'project' });
  await maria.send(closing);
  expect((await maria.look()).project.daysOff).toEqual(['2027-01-03']);
});

test('the server takes every change of the sample project', async () => {
  const { maria, project } = await newDiary();
  const outcomes = new Set<string>();
  const api = async ({ body }) => {
    for (const { outcome, message } of (await maria.call('POST', '/changes', body)).results)
      outcomes.add(message ?? outcome);
  };
  await fillSampleProject({ api, project, userId: maria.id, deviceId: 'desk' });
  expect([...outcomes]).toEqual(['applied']);
  expect((await maria.look()).constraints).toHaveLength(6);
  const { constraints, lateCompanies } = await maria.call('GET', '/insights');
  expect([constraints.length, lateCompanies.length > 0]).toEqual([2, true]);
});
