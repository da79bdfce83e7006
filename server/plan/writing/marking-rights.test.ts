import { describe, expect, test } from 'vitest';
import { join } from '../../testing/client';
import { diariesOnOneServer, jan, RAIN, W01, W02 } from '../testing/diary';

const newDiary = diariesOnOneServer();
const [complete, reopen] = [{ status: 'complete' }, { status: 'committed' }];
const week = { week: W01 };
const NOTE = { ...RAIN, note: 'Crew never came' };
const CARRIED = { days: ['2027-01-11', '2027-01-12'], committedWeek: W02, carries: [W01] };
const miss = (who) => who.make('a', { status: 'incomplete' }, { ...week, reason: NOTE });

/** Concrete's promise for Tuesday and Wednesday. It is Wednesday. */
async function promised() {
  const diary = await newDiary();
  await diary.promise('a', W01, 5, 6);
  diary.at(jan(6));
  return diary;
}

describe.each(['planner', 'foreman'])("when the %s's change arrives first", (first) => {
  async function arrive({ maria, fran }, planners, foremans) {
    if (first === 'planner') await maria.send(...planners);
    const results = await fran.send(...foremans);
    await maria.send(...planners);
    expect(results.map(({ error }) => error)).toEqual(foremans.map(() => undefined));
  }

  test.each([
    ['replaces', [complete]],
    ['clears and replaces', [reopen, complete]],
  ])('a foreman who %s a result after its week has ended loses, with a notice', async (_, sets) => {
    const diary = await promised();
    const { at, maria, fran } = diary;
    const marked = miss(maria);
    at(jan(11));
    await arrive(
      diary,
      [marked],
      sets.map((set) => fran.make('a', set, week)),
    );
    expect(await diary.week(W01)).toMatchObject({ committed: 1, completed: 0 });
    const { promises, conflicts } = await diary.onDevice('a');
    expect(promises).toMatchObject([{ outcome: 'incomplete', reason: NOTE }]);
    expect(conflicts).toMatchObject(sets.map(() => ({ by: fran.id, lostTo: maria.id })));
  });

  test('so does one who completes a miss that was carried with a reason', async () => {
    const diary = await promised();
    diary.at(jan(11));
    const carried = diary.maria.make('a', CARRIED, { reason: NOTE });
    await arrive(diary, [carried], [diary.fran.make('a', complete, week)]);
    expect(await diary.onDevice('a')).toMatchObject({
      promises: [{ outcome: null, reason: NOTE }, { doneIn: null }],
      conflicts: [{ by: diary.fran.id, lostTo: diary.maria.id }],
    });
  });

  test.each([complete, { ...complete, allDone: true }])(
    'so does %j on an earlier week, if it would erase the miss of an ended one',
    async (set) => {
      const diary = await promised();
      diary.at(jan(11));
      await diary.maria.does('a', CARRIED);
      const marked = diary.maria.make('a', { status: 'incomplete' }, { week: W02, reason: NOTE });
      diary.at(jan(18));
      await arrive(diary, [marked], [diary.fran.make('a', set, week)]);
      expect(await diary.week(W02)).toMatchObject({ committed: 1, completed: 0 });
      expect((await diary.onDevice('a'))?.conflicts).toMatchObject([{ by: diary.fran.id, lostTo: diary.maria.id }]);
    },
  );

  test("a foreman's result that was given in its week replaces an earlier one, however late it syncs", async () => {
    const diary = await promised();
    const [marked, done] = [miss(diary.maria), diary.fran.make('a', complete, week)];
    diary.at(jan(19));
    await arrive(diary, [marked], [done]);
    expect(await diary.week(W01)).toMatchObject({ ppc: 1 });
  });

  test("a planner changes a foreman's result in an ended week", async () => {
    const diary = await promised();
    diary.at(jan(11));
    const [done, marked] = [diary.fran.make('a', complete, week), miss(diary.maria)];
    await arrive(diary, [marked], [done]);
    expect(await diary.week(W01)).toMatchObject({ ppc: 0 });
  });

  test.each([
    ['hand-over', (maria) => maria.make('a', { companyId: 'steel' })],
    ['merge', (maria) => maria.make('concrete', { deleted: true, reassignTo: 'steel' }, { kind: 'company' })],
  ])("Wednesday's Complete stands after Friday's %s, and counts for the first company", async (_, handOver) => {
    const diary = await promised();
    const done = diary.fran.make('a', complete, week);
    diary.at(jan(8));
    await arrive(diary, [handOver(diary.maria)], [done]);
    expect(await diary.activity('a')).toMatchObject({
      companyId: 'steel',
      promises: [{ outcome: 'complete', companyId: 'concrete', ownerId: diary.fran.id }],
    });
  });

  test('a Complete that was made after the hand-over loses', async () => {
    const diary = await promised();
    const [handed, done] = [diary.maria.make('a', { companyId: 'steel' }), diary.fran.make('a', complete, week)];
    await arrive(diary, [handed], [done]);
    expect(await diary.onDevice('a')).toMatchObject({
      promises: [{ outcome: null, companyId: 'steel' }],
      conflicts: [{ by: diary.fran.id, lostTo: diary.maria.id }],
    });
  });
});

test('in an ended week a foreman marks what is unmarked, and undoes his own tap', async () => {
  const { at, fran, week: figures } = await promised();
  at(jan(11));
  const tap = await fran.does('a', complete, week);
  expect(await figures(W01)).toMatchObject({ ppc: 1 });
  await fran.send(fran.undo(tap));
  expect(await figures(W01)).toMatchObject({ unmarked: 1 });
  expect(await fran.send(miss(fran))).toMatchObject([{ outcome: 'applied' }]);
});

test("an ended week's promise is marked by its own company after a hand-over, but not as all done", async () => {
  const { at, server, project, maria, fran, week: figures } = await promised();
  at(jan(11));
  await maria.does('a', { companyId: 'steel' });
  const sam = await join(await server.signUp('Sam'), maria.user, project.id, 'lastPlanner', 'steel');
  const changes = [maria.make('a', complete, week)];
  const { body } = await sam.call('POST', `/projects/${project.id}/changes`, { deviceId: 'sam', changes });
  expect(body.results).toMatchObject([{ outcome: 'lost' }]);
  expect(await fran.send(fran.make('a', { ...complete, allDone: true }, week))).toMatchObject([{ error: 'forbidden' }]);
  await fran.does('a', complete, week);
  expect(await figures(W01)).toMatchObject({ ppc: 1 });
});

test.each([{ order: undefined }, { starts: 0, order: undefined }])(
  'a script’s Complete that leaves out what its author saw, with %j, does not mend a card that was cut short',
  async (rest) => {
    const { maria, fran, week: figures } = await promised();
    await maria.does('a', { days: ['2027-01-05', '2027-01-11'], committedWeek: W01 }, { ...week, reason: NOTE });
    await fran.look();
    await fran.does('a', { ...complete, cardDays: ['2027-01-05'] }, { ...week, ...rest });
    expect(await figures(W01)).toMatchObject({ committed: 1, completed: 0 });
  },
);

test('a role is checked when a result arrives, and a merged company marks nothing afterwards', async () => {
  const { maria, fran } = await promised();
  const done = fran.make('a', complete, week);
  await maria.call('PATCH', `/members/${fran.id}`, { role: 'viewer' });
  expect(await fran.send(done)).toMatchObject([{ error: 'forbidden' }]);
  await maria.call('PATCH', `/members/${fran.id}`, { role: 'lastPlanner' });
  await maria.does('concrete', { deleted: true, reassignTo: 'steel' }, { kind: 'company' });
  expect(await fran.send(fran.make('a', complete, week))).toMatchObject([{ error: 'forbidden' }]);
});

test('saying that an edit is sent again gives no right to work that was handed over', async () => {
  const { maria, fran } = await promised();
  const edit = fran.make('a', { crewSize: 2 }, { resent: true });
  await maria.does('a', { companyId: 'steel' });
  expect(await fran.send(edit)).toMatchObject([{ error: 'forbidden', companyId: 'steel' }]);
});
