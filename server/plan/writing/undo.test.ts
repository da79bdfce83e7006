import { describe, expect, test } from 'vitest';
import { dates, diariesOnOneServer, jan, RAIN, W01, W02 } from '../testing/diary';

const newDiary = diariesOnOneServer();
const outcomes = (results) => results.map(({ outcome, error }) => error ?? outcome);

test('an undone commit leaves no card, and the history shows both', async () => {
  const { at, maria, details, commit, week, activity } = await newDiary();
  await maria.does('a', details);
  at(jan(6));
  const committed = await maria.does('a', commit(W01, 7));
  const complete = await maria.does('a', { status: 'complete' }, { week: W01 });
  await maria.send(maria.undo(complete), maria.undo(committed));

  expect(await activity('a')).toMatchObject({ status: 'backlog', promises: [], plannedStart: null });
  expect(await week(W01)).toMatchObject({ committed: 0, open: 0, withdrawn: 0 });
  const { history } = await maria.call('GET', '/activities/a/history');
  expect(history.filter(({ field }) => field === 'committedWeek')).toMatchObject([{ to: W01, undone: true }]);
  expect(history.filter(({ field }) => field === 'undone').map(({ to }) => to)).toEqual([complete.at, committed.at]);
});

test("a wrong tap made and undone offline leaves the planner's result, however late it syncs", async () => {
  const { at, maria, fran, promise, activity, onDevice } = await newDiary();
  await promise('a', W01, 5);
  at(jan(6));
  await maria.does('a', { status: 'incomplete' }, { week: W01, reason: RAIN });
  const wrong = fran.make('a', { status: 'complete' }, { week: W01 });
  const undo = fran.undo(wrong);
  at(jan(20));
  expect(outcomes(await fran.send(wrong, undo))).toEqual(['applied', 'applied']);
  expect(await activity('a')).toMatchObject({ status: 'incomplete', promises: [{ reason: RAIN }] });
  expect((await onDevice('a')).conflicts).toEqual([]);
});

describe.each([
  ['re-planned', (commit) => commit(W02, 12)],
  ['in the backlog', () => ({ status: 'backlog' })],
])('a miss whose work is now %s', (_, move) => {
  async function missedAndMoved() {
    const diary = await newDiary();
    for (const id of 'abcd') await diary.promise(id, W01, 5);
    diary.at(jan(6));
    for (const id of 'abc') await diary.fran.does(id, { status: 'complete' }, { week: W01 });
    const miss = await diary.fran.does('d', { status: 'incomplete' }, { week: W01, reason: RAIN });
    return { ...diary, miss, moved: await diary.fran.does('d', move(diary.commit), { week: W01 }) };
  }

  test.each(['undone', 'reopened'])('needs a reason once its result alone is %s', async (how) => {
    const { fran, miss, week } = await missedAndMoved();
    await fran.send(how === 'undone' ? fran.undo(miss) : fran.make('d', { status: 'committed' }, { week: W01 }));
    expect(await week(W01)).toMatchObject({ ppc: 0.75, unmarked: 1, withdrawn: 0 });
  });

  test('is open again once the move is undone too', async () => {
    const { fran, miss, moved, week } = await missedAndMoved();
    await fran.send(fran.undo(moved), fran.undo(miss));
    expect(await week(W01)).toMatchObject({ ppc: 1, open: 1, unmarked: 0, withdrawn: 0 });
  });
});

test("undoing Complete on a faded card gives the later week's promise back", async () => {
  const { at, fran, promise, commit, activity } = await newDiary();
  await promise('a', W01, 5);
  at(jan(11));
  await fran.does('a', commit(W02, 13), { week: W01 });
  const before = await activity('a');
  const complete = await fran.does('a', { status: 'complete' }, { week: W01 });
  expect((await activity('a')).promises[1].doneIn).toBe(W01);
  await fran.send(fran.undo(complete));
  expect(await activity('a')).toEqual({ ...before, rev: expect.any(String) });
});

describe.each(['the Undo', 'the other change'])('when %s arrives first', (first) => {
  const inTurn = async (undo, other) =>
    first === 'the Undo' ? [await undo(), await other()] : [await other(), await undo()];

  test('an Undo loses to a result that needs its commit', async () => {
    const { at, maria, fran, details, commit, onDevice } = await newDiary();
    await maria.does('a', details);
    at(jan(6));
    const committed = await maria.does('a', commit(W01, 7));
    await fran.look();
    const [undo, complete] = [maria.undo(committed), fran.make('a', { status: 'complete' }, { week: W01 })];
    await inTurn(
      () => maria.send(undo),
      () => fran.send(complete),
    );
    expect(await onDevice('a')).toMatchObject({
      status: 'complete',
      conflicts: [{ changeId: undo.id, by: maria.id, lostTo: fran.id, isUndo: true }],
    });
  });

  test('an Undo of a new activity loses to an edit of it', async () => {
    const { maria, fran, details, onDevice } = await newDiary();
    const made = await maria.does('a', details);
    await fran.look();
    const [undo, edit] = [maria.undo(made), fran.make('a', { crewSize: 4 })];
    await inTurn(
      () => maria.send(undo),
      () => fran.send(edit),
    );
    expect(await onDevice('a')).toMatchObject({ deleted: false, crewSize: 4, conflicts: [{ isUndo: true }] });
  });

  test.each([
    ['company', 'companies', { name: 'New' }, 'companyId'],
    ['location', 'locations', { name: 'New' }, 'locationId'],
    ['workBreakdown', 'workBreakdowns', { code: 'N' }, 'wbsId'],
  ])('an Undo of a new %s loses to work that was put there', async (kind, list, set, field) => {
    const { maria, details, setupOnDevice } = await newDiary();
    const made = await maria.does('new', set, { kind });
    const [undo, work] = [maria.undo(made), maria.make('a', { ...details, [field]: 'new' })];
    const results = await inTurn(
      () => maria.send(undo),
      () => maria.send(work),
    );
    expect(outcomes(results.flat())).toEqual(first === 'the Undo' ? ['applied', 'applied'] : ['applied', 'lost']);
    expect((await setupOnDevice())[list].at(-1)).toMatchObject({
      ...set,
      deleted: false,
      conflicts: [{ isUndo: true }],
    });
  });
});

test('what was made and undone can be made again, as a second import does', async () => {
  const { maria, details } = await newDiary();
  const drafts = () => [
    maria.make('roof', { name: 'Roof' }, { kind: 'location', creates: true }),
    maria.make('a', { ...details, locationId: 'roof' }, { creates: true }),
  ];
  const made = drafts();
  await maria.send(...made);
  await maria.send(...made.toReversed().map(maria.undo));
  expect(await maria.look()).toMatchObject({ activities: [], locations: [{ id: 'level' }] });
  expect(outcomes(await maria.send(...drafts()))).toEqual(['applied', 'applied']);
  expect(await maria.look()).toMatchObject({ activities: [{ id: 'a' }], locations: [{ id: 'level' }, { id: 'roof' }] });
});

test("undoing a company's deletion gives it its work back", async () => {
  const { maria, promise, activity } = await newDiary();
  await promise('a', W01, 5);
  const deleted = await maria.does('concrete', { deleted: true, reassignTo: 'steel' }, { kind: 'company' });
  expect((await activity('a')).companyId).toBe('steel');
  await maria.send(maria.undo(deleted));
  expect(await maria.look()).toMatchObject({
    companies: [{ id: 'concrete', reassignTo: null }, { id: 'steel' }],
    activities: [{ companyId: 'concrete', promises: [{ companyId: 'concrete' }] }],
  });
});

test("a project's setting goes back to its first value", async () => {
  const { maria, project } = await newDiary();
  const renamed = await maria.does(project.id, { name: 'Other', workingDays: [1, 2] }, { kind: 'project' });
  await maria.send(maria.undo(renamed));
  const { name, workingDays } = (await maria.look()).project;
  expect([name, workingDays]).toEqual([project.name, undefined]);
});

test("only one's own change can be undone, for ten minutes, with an empty set", async () => {
  const { at, maria, fran, details } = await newDiary();
  at(jan(6));
  const made = await maria.does('a', details);
  const refused = [
    await fran.send(fran.undo(made)),
    await maria.send(
      { ...maria.undo(made), undoes: 'other' },
      { ...maria.undo(made), set: { title: 'x' } },
      maria.make('a', {}),
    ),
  ];
  at(jan(6, '12:11'));
  refused.push(await maria.send(maria.undo(made)));
  expect(outcomes(refused.flat())).toEqual(['forbidden', 'unknown_id', 'invalid', 'invalid', 'undo_expired']);
});

describe('a cut and a new activity that a script makes together', () => {
  async function splitBy() {
    const diary = await newDiary();
    await diary.promise('a', W01, 7, 8);
    diary.at(jan(6));
    const split = (who, rest = {}, last = 11) => [
      who.make('a', { ...dates(8), cutShort: true }, { week: W01, reason: RAIN, together: 'split' }),
      who.make(
        'rest',
        { ...diary.details, ...dates(11, last), continues: 'a', ...rest },
        { together: 'split', creates: true },
      ),
    ];
    return { ...diary, split };
  }

  test('is a miss that Complete does not clear', async () => {
    const { maria, fran, split, week } = await splitBy();
    await fran.send(...split(fran));
    await fran.does('a', { status: 'complete' }, { week: W01 });
    expect(await week(W01)).toMatchObject({ committed: 1, completed: 0, unmarked: 0 });
    expect((await maria.call('GET', '/insights')).reasons).toEqual([{ ...RAIN, count: 1 }]);
  });

  test('is refused whole, and holds up nothing else', async () => {
    const { fran, split, activity } = await splitBy();
    const results = await fran.send(...split(fran, { companyId: 'steel' }), fran.make('a', { crewSize: 2 }));
    expect(outcomes(results)).toEqual(['split_refused', 'forbidden', 'applied']);
    expect(await activity('a')).toMatchObject({ ...dates(7, 8), crewSize: 2, promises: [{ cutShort: null }] });
  });

  test('is undone change by change, and the server undoes nothing itself', async () => {
    const { maria, fran, split, commit, activity } = await splitBy();
    const changes = split(fran);
    await fran.send(...changes);
    await maria.look();
    await maria.does('rest', commit(W02, 11));
    expect(outcomes(await fran.send(...changes.toReversed().map(fran.undo)))).toEqual(['lost', 'applied']);
    expect([await activity('a'), await activity('rest')]).toMatchObject([dates(7, 8), { committedWeek: W02 }]);
  });

  test('made on two devices gives one remainder, and never changes it once promised', async () => {
    const { maria, fran, split, commit } = await splitBy();
    const late = split(fran, { title: 'Other words' }, 13);
    await maria.send(...split(maria));
    await maria.does('rest', commit(W02, 12));
    await fran.send(...late);
    expect((await maria.look()).activities).toMatchObject([{ id: 'a' }, { title: 'Pour deck', ...dates(12) }]);
  });
});
