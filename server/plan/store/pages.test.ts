import { expect, test } from 'vitest';
import { unpackActivities } from '@/models/packed/activities';
import { madeUpChanges } from '@/services/sample';
import { cursorAt } from './log';
import { chunkLines } from '../reading/packed-form';
import { readSetup } from './setup-rows';
import { requireMember } from '../../projects/access';
import { jobsOnOneServer, NEXT_WEEK, NOW } from '../testing/job';

const newJob = jobsOnOneServer();
const week = { week: '2027-W01' };

test('three of four is 75%, and stays so after the miss is re-planned and then sent to the backlog', async () => {
  const { send, create, change, commit, insights, snapshot } = await newJob();
  await send([
    ...['a', 'b', 'c', 'd'].map((id) => create(id, commit())),
    ...['a', 'b', 'c'].map((id) => change(id, { status: 'complete' }, week)),
    change('d', { status: 'incomplete' }, { ...week, reason: { category: 'weather' } }),
    change('d', { status: 'incomplete' }, { ...week, reason: { category: 'materials', note: ' Not delivered ' } }),
  ]);
  for (const set of [{ crewSize: 1 }, commit(NEXT_WEEK), { status: 'backlog' }]) {
    await send([change('d', set)]);
    const { weeks, reasons } = await insights();
    expect(weeks.at(-1)).toEqual({
      week: '2027-W01',
      committed: 4,
      completed: 3,
      ppc: 0.75,
      open: 0,
      withdrawn: 0,
      unmarked: 0,
      slipped: 0,
      addedAfter: 0,
      keptAsPromised: 0.75,
    });
    expect(weeks[0]).toMatchObject({ week: '2026-W43', committed: 0, ppc: null });
    expect(reasons).toEqual([{ category: 'materials', count: 1 }]);
  }
  expect((await snapshot()).missReasons).toMatchObject([
    { activityId: 'd', category: 'materials', note: 'Not delivered', ...week },
  ]);
});

test('a difference holds only what changed, with removed rows marked', async () => {
  const { send, create, change, snapshot, owner, path } = await newJob();
  await send([create('a'), create('b'), create('c')]);
  const { cursor } = await snapshot();
  expect(await snapshot(`?since=${cursor}`)).toMatchObject({
    cursor,
    reset: false,
    activities: [],
    companies: [],
    history: [],
  });
  await send([change('a', { title: 'Renamed' }), change('b', { deleted: true })]);

  const difference = await snapshot(`?since=${cursor}`);
  expect(difference.activities.map(({ id, deleted }) => [id, deleted]).sort()).toEqual([
    ['a', false],
    ['b', true],
  ]);
  const { body } = await owner.call('GET', `${path}/activities/a/history`);
  expect(body.history).toEqual(difference.history.filter(({ activityId }) => activityId === 'a'));
  expect(body.history).toMatchObject([
    { field: 'created' },
    { field: 'title', from: 'Pour deck', to: 'Renamed', by: owner.id },
  ]);
  expect(await snapshot(`?since=${cursor.replace(/\..*/, '.other')}`)).toMatchObject({
    reset: true,
    activities: [{}, {}],
    companies: [{}, {}],
  });
});

test('a download shows one moment, though edits arrive while it runs', async () => {
  const { server, send, create, change, project, owner } = await newJob();
  await send([create('a'), create('b')]);
  const access = await requireMember(server.db, project.id, owner.id, NOW);
  const lines = chunkLines(server.db, await readSetup(server.db, project), [['a', 'b']], access.seq);
  await send([change('b', { title: 'Too late' })]);
  const activities = unpackActivities(JSON.parse((await lines.next()).value));
  expect(activities).toMatchObject([{ title: 'Pour deck' }, { title: 'Pour deck', rev: cursorAt(access) }]);
});

test('the made-up sample is accepted whole, and has twelve weeks of results', async () => {
  const { send, insights, project, owner } = await newJob();
  const results = await send(madeUpChanges({ seed: 7, project, ownerIds: [owner.id], now: NOW }));
  expect(results.filter(({ outcome }) => outcome !== 'applied')).toEqual([]);
  const { weeks } = await insights();
  expect(
    weeks.filter(({ committed, unmarked, withdrawn }) => committed > 0 && unmarked + withdrawn === 0),
  ).toHaveLength(12);
});
