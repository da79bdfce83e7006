import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '@/constants/limits';
import { join } from '../../testing/client';
import { jobsOnOneServer, minutesAgo, NEXT_WEEK, NOW, THIS_WEEK } from '../testing/job';

const newJob = jobsOnOneServer();
const outcomes = (results) => results.map(({ outcome, error }) => error ?? outcome);
const week = { week: '2027-W01' };

describe('the rules', () => {
  test.each([
    [{ title: '   ' }, 'required', 'title'],
    [{ title: 'x'.repeat(121) }, 'too_long', 'title'],
    [{ title: 'a\0b' }, 'invalid_text', 'title'],
    [{ description: 'half \ud83e' }, 'invalid_text', 'description'],
    [{ description: 'x'.repeat(4_001) }, 'too_long', 'description'],
    [{ crewSize: -1 }, 'out_of_range', 'crewSize'],
    [{ promises: [] }, 'invalid', 'promises'],
    [{ locationId: 'elsewhere' }, 'unknown_id', 'locationId'],
    [{ ownerId: 'stranger' }, 'unknown_id', 'ownerId'],
    [{ ownerId: null }, 'owner_required', 'ownerId'],
    [{ plannedStart: '2027-01-06' }, 'required', 'plannedFinish'],
    [{ plannedStart: '2027-01-07', plannedFinish: '2027-01-06' }, 'finish_before_start', 'plannedFinish'],
    [{ plannedStart: '2027-01-10', plannedFinish: '2027-01-11' }, 'dates_outside_week', 'plannedFinish'],
    [{ ...NEXT_WEEK, committedWeek: '2027-W53' }, 'invalid', 'committedWeek'],
    [{ status: 'incomplete' }, 'reason_required', 'reason'],
  ])('%j is refused alone', async (set, error, field) => {
    const { send, create, change, commit, snapshot } = await newJob();
    const results = await send([create('a', commit()), change('a', set, week), change('a', { crewSize: 4 }, week)]);
    expect(results).toMatchObject([
      { outcome: 'applied' },
      { outcome: 'refused', error, field },
      { outcome: 'applied' },
    ]);
    expect((await snapshot()).activities).toMatchObject([
      { title: 'Pour deck', crewSize: 4, status: 'committed', ...THIS_WEEK },
    ]);
  });

  test('an outcome needs a promise for its week, not a status', async () => {
    const { send, create, change, commit, snapshot } = await newJob();
    const results = await send([
      create('a', commit()),
      change('a', { status: 'complete' }, { week: '2027-W02' }),
      change('a', commit(NEXT_WEEK), week),
      change('a', { status: 'complete' }, week),
    ]);
    expect(outcomes(results)).toEqual(['applied', 'no_promise', 'applied', 'applied']);
    expect((await snapshot()).activities).toMatchObject([{ status: 'complete', ...THIS_WEEK }]);
  });

  test('dates stay valid under any start day that the project has had', async () => {
    const { send, create, change, commit, project } = await newJob();
    const on = (day) => commit({ committedWeek: '2027-W01', plannedStart: day, plannedFinish: day });
    const results = await send([
      create('a', on('2027-01-03')),
      change(project.id, { weekStartDay: 0 }, { kind: 'project' }),
      create('b', on('2027-01-03')),
      create('c', on('2027-01-10')),
      change(project.id, { subscribed: true }, { kind: 'project' }),
    ]);
    expect(outcomes(results)).toEqual(['dates_outside_week', 'applied', 'applied', 'applied', 'invalid']);
  });

  test("a last-planner works on their own company's activities only", async () => {
    const { server, owner, project, send, create, change } = await newJob();
    const user = await join(await server.signUp(), owner, project.id, 'lastPlanner', 'steel');
    const byOwner = create('theirs');
    await send([byOwner]);
    const changes = [
      create('mine', { companyId: 'steel' }),
      change('mine', { companyId: 'concrete' }),
      change('theirs', { companyId: 'steel' }),
      change('steel', { name: 'Ours' }, { kind: 'company' }),
      { ...change('mine', { crewSize: 1 }), id: byOwner.id },
    ];
    expect(outcomes(await send(changes, { user }))).toEqual([
      'applied',
      'forbidden',
      'forbidden',
      'forbidden',
      'forbidden',
    ]);
    await send([change('steel', { deleted: true, reassignTo: 'concrete' }, { kind: 'company' })]);
    expect(outcomes(await send([create('late', { companyId: 'steel' })], { user }))).toEqual(['forbidden']);
  });
});

describe('order and retries', () => {
  test.each([
    [
      [0, 1],
      ['applied', 'applied'],
    ],
    [
      [1, 0],
      ['applied', 'lost'],
    ],
  ])('the later title wins when they arrive as %j', async (order, expected) => {
    const { send, create, change, snapshot } = await newJob();
    const [{ rev }] = await send([create('a', {}, { at: minutesAgo(60) })]);
    const edits = [
      change('a', { title: 'Early' }, { rev, at: minutesAgo(30) }),
      change('a', { title: 'Late' }, { rev, at: minutesAgo(1) }),
    ];
    const results = [];
    for (const index of order) results.push(...(await send([edits[index]], { deviceId: `phone-${index}` })));
    expect(outcomes(results)).toEqual(expected);
    const before = await snapshot();
    expect(before.activities[0].title).toBe('Late');
    expect(before.history.filter(({ field }) => field === 'title')).toMatchObject([
      { to: 'Early', lost: true, arrivedAt: minutesAgo(0) },
      { to: 'Late', lost: false, arrivedAt: null },
    ]);
    expect(await send(order.map((index) => edits[index]))).toEqual(results);
    expect(await snapshot()).toEqual(before);
  });

  test('a time is lowered to now, and raised past what its device had seen', async () => {
    const { send, create, change, snapshot } = await newJob();
    const [{ rev, at }] = await send([
      create('a'),
      change('a', { title: 'Future' }, { at: '2028-01-01T00:00:00Z' }),
    ]).then((all) => all.slice(1));
    expect(Date.parse(at)).toBe(NOW);
    await send([change('a', { title: 'Unknown rev' }, { rev: '99.nope', at: minutesAgo(90) })], { deviceId: 'one' });
    expect((await snapshot()).activities[0].title).toBe('Future');
    await send([change('a', { title: 'Saw it' }, { rev, at: minutesAgo(90) })], { deviceId: 'two' });
    expect((await snapshot()).activities[0].title).toBe('Saw it');
  });

  test('the later name of a company wins, whichever arrives first', async () => {
    const { send, change, snapshot } = await newJob();
    await send([change('steel', { name: 'Late' }, { kind: 'company', at: minutesAgo(0) })], { deviceId: 'one' });
    const results = await send([change('steel', { name: 'Early', colour: '#000000' }, { kind: 'company' })], {
      deviceId: 'two',
    });
    expect(outcomes(results)).toEqual(['lost']);
    expect((await snapshot()).companies[1]).toMatchObject({ name: 'Late', colour: '#000000' });
  });

  test('the later name of the project wins, though it arrived first', async () => {
    const { send, change, snapshot, project } = await newJob();
    await send([change(project.id, { name: 'Late' }, { kind: 'project', at: minutesAgo(0) })], { deviceId: 'one' });
    await send([change(project.id, { name: 'Early' }, { kind: 'project' })], { deviceId: 'two' });
    expect((await snapshot()).project.name).toBe('Late');
  });

  test("another user's queue is not taken", async () => {
    const { owner, path, create } = await newJob();
    const answer = await owner.call('POST', `${path}/changes`, {
      deviceId: 'd',
      userId: 'somebody',
      changes: [create('a')],
    });
    expect(answer).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
  });
});

describe('deletes', () => {
  test("a deleted company's work and late changes follow the reassignment; its past results do not", async () => {
    const { send, create, change, commit, snapshot, insights } = await newJob();
    await send([create('done', commit()), change('done', { status: 'complete' }, week), create('open', commit())]);
    const { cursor } = await snapshot();
    const remove = (set) => change('concrete', { deleted: true, ...set }, { kind: 'company', at: minutesAgo(0) });
    expect(
      outcomes(await send([remove({}), remove({ reassignTo: 'nobody' }), remove({ reassignTo: 'steel' })])),
    ).toEqual(['required', 'unknown_id', 'applied']);
    await send([create('late')], { deviceId: 'basement' });

    const difference = await snapshot(`?since=${cursor}`);
    expect(difference.companies).toMatchObject([{ id: 'concrete', deleted: true }]);
    expect(difference.activities.map(({ companyId }) => companyId)).toEqual(['steel', 'steel', 'steel']);
    expect((await insights('?companyId=steel')).weeks[11]).toMatchObject({ completed: 0, open: 1 });
    expect((await insights('?companyId=concrete')).weeks[11]).toMatchObject({ completed: 1, open: 0 });
  });

  test('a location shows while anything live refers to it, and a deleted code reads as none', async () => {
    const { send, create, change, snapshot } = await newJob();
    const remove = (id, kind = 'location') => change(id, { deleted: true }, { kind });
    const names = async () => (await snapshot()).locations.map(({ id }) => id);
    const made = await send([
      change('east', { name: 'East', parentId: 'level' }, { kind: 'location' }),
      remove('level'),
      remove('east'),
      remove('level'),
    ]);
    expect(outcomes(made)).toEqual(['applied', 'lost', 'applied', 'applied']);
    expect(await names()).toEqual([]);
    await send([remove('code', 'workBreakdown'), create('late', { locationId: 'east', wbsId: 'code' })]);
    expect(await names()).toEqual(['level', 'east']);
    expect((await snapshot()).activities).toMatchObject([{ wbsId: null }]);
    await send([change('late', { deleted: true })]);
    expect(await names()).toEqual([]);
  });
});

describe('bad input', () => {
  test('a batch past its limits is refused whole', async () => {
    const { owner, path, create, snapshot } = await newJob();
    const post = (changes) => owner.call('POST', `${path}/changes`, { deviceId: 'd', changes });
    const many = (count, set = {}) => Array.from({ length: count }, (_, index) => create(`a${index}`, set));
    expect(await post(many(LIMITS.changesPerBatch + 1))).toMatchObject({ status: 413, body: { error: 'too_large' } });
    expect(await post(many(1_100, { description: 'x'.repeat(4_000) }))).toMatchObject({ status: 413 });
    expect((await snapshot()).activities).toEqual([]);
    expect(new Set(outcomes((await post(many(LIMITS.changesPerBatch))).body.results))).toEqual(new Set(['applied']));
  });

  test('a list takes rows up to its limit, and then only edits', async () => {
    const { send, change } = await newJob();
    const room = (number) => change(`room${number}`, { name: `Room ${number}` }, { kind: 'location' });
    const rooms = Array.from({ length: LIMITS.rowsPerList - 1 }, (_, number) => room(number));
    while (rooms.length > 0)
      expect(new Set(outcomes(await send(rooms.splice(0, 2_000))))).toEqual(new Set(['applied']));
    expect(outcomes(await send([room(-1), room(0)]))).toEqual(['too_many_rows', 'applied']);
  });

  test('malformed changes never fail the batch or spoil the plan', async () => {
    const { send, create, change, commit, snapshot, insights, project } = await newJob();
    await send([create('a', commit())]);
    const telling = fc.constantFrom<unknown>(
      ...[
        'a',
        'steel',
        'level',
        'code',
        project.id,
        project.ownerId,
        '__proto__',
        'constructor',
        '\0',
        '\ud83e',
        '',
        'activity',
        'company',
        'location',
        'project',
        'workBreakdown',
      ],
      ...[
        '2027-W01',
        '2999-W52',
        '2000-W01',
        '2027-01-06',
        '2999-12-31',
        '0000-01-01T00:00:00Z',
        '2027-13-45T99:99:99Z',
        'complete',
        'backlog',
        'committed',
        'incomplete',
        null,
        true,
        false,
        0,
        1e308,
      ],
    );
    const anyValue = fc.oneof({ arbitrary: telling, weight: 5 }, fc.jsonValue({ maxDepth: 1 }));
    const someOf = (keys: string[]) => fc.dictionary(fc.constantFrom(...keys), anyValue, { maxKeys: 3 });
    const anyChange = fc.oneof(anyValue, {
      weight: 20,
      arbitrary: fc
        .tuple(
          someOf([
            'title',
            'name',
            'code',
            'companyId',
            'parentId',
            'ownerId',
            'status',
            'committedWeek',
            'plannedStart',
            'plannedFinish',
            'deleted',
            'reassignTo',
            'timeZone',
            'weekStartDay',
            'toString',
          ]),
          fc.constantFrom(
            ['a', 'activity'],
            ['b', 'activity'],
            ['steel', 'company'],
            ['room', 'location'],
            ['code', 'workBreakdown'],
            [project.id, 'project'],
          ),
          someOf(['id', 'kind', 'targetId', 'rev', 'at', 'week', 'reason', 'order', 'code', 'seq', 'reassignTo']),
          fc.boolean(),
        )
        .map(([set, [targetId, kind], rest, spoil]) => change(targetId, set, { kind, ...(spoil && rest) })),
    });
    let made = 0;
    const property = fc.asyncProperty(fc.array(anyChange, { minLength: 20, maxLength: 30 }), async (changes) => {
      const results = await send([...changes, create(`good${made++}`)]);
      expect(results).toHaveLength(changes.length + 1);
      expect(results.at(-1).outcome).toBe('applied');
    });
    await fc.assert(property, { seed: 6, numRuns: 200, endOnFailure: true });
    expect((await snapshot()).activities.filter(({ id }) => id.startsWith('good'))).toHaveLength(made);
    expect((await insights()).weeks).toHaveLength(12);
  });
});
