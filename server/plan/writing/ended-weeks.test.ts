import { describe, expect, test } from 'vitest';
import { projectDayAt } from '@/models/plan/weeks';
import { dates, diariesOnOneServer, jan, W01, W02 } from '../testing/diary';

const newDiary = diariesOnOneServer();
const foreman = { kind: 'foreman' };

/** One task with a promise for each of two weeks. */
async function twoWeeks(ownerId?: string) {
  const diary = await newDiary();
  const { maria, fran, details, activity } = diary;
  if (ownerId) await maria.does(ownerId, { name: 'Ned', companyId: 'concrete' }, foreman);
  await maria.does('a', { ...details, ...dates(8, 11) });
  for (const committedWeek of [W01, W02]) await maria.does('a', { committedWeek, ownerId: ownerId ?? fran.id });
  return { ...diary, owners: async () => (await activity('a')).promises.map((promise) => promise.ownerId) };
}

test("a script is given the task's days, and the promise that is open today", async () => {
  const { at, activity } = await twoWeeks();
  expect(await activity('a')).toMatchObject({ days: ['2027-01-08', '2027-01-11'], committedWeek: W01, ...dates(8) });
  at(jan(11));
  expect(await activity('a')).toMatchObject({ status: 'committed', committedWeek: W02, ...dates(11) });
  expect(await activity('a')).not.toHaveProperty('overruled');
});

describe("an ended week's owner", () => {
  test.each([
    ['PATCH', { role: 'viewer' }],
    ['PATCH', { companyId: 'steel' }],
    ['DELETE', undefined],
  ])('stays after %s %j of the member', async (method, body) => {
    const { at, maria, fran, owners } = await twoWeeks();
    at(jan(11));
    await maria.call(method, `/members/${fran.id}`, body);
    expect(await owners()).toEqual([fran.id, maria.id]);
    await maria.does('a', { status: 'complete' }, { week: W01 });
    expect(await owners()).toEqual([fran.id, maria.id]);
  });

  test.each([{ deleted: true }, { companyId: 'steel' }])('stays after %j of a foreman with no account', async (set) => {
    const { at, maria, fran, owners } = await twoWeeks('ned');
    at(jan(11));
    const change = await maria.does('ned', set, foreman);
    expect(await owners()).toEqual(['ned', fran.id]);
    await maria.send(maria.undo(change));
    expect(await owners()).toEqual(['ned', 'ned']);
  });

  test('is whoever had taken over by its end, whoever comes or comes back later', async () => {
    const { at, maria, fran, owners } = await twoWeeks();
    at(jan(6));
    await maria.call('PATCH', `/members/${fran.id}`, { role: 'viewer' });
    at(jan(11));
    await maria.does('abe', { name: 'Abe', companyId: 'concrete' }, foreman);
    expect(await owners()).toEqual([maria.id, 'abe']);
    await maria.call('PATCH', `/members/${fran.id}`, { role: 'lastPlanner' });
    expect(await owners()).toEqual([maria.id, fran.id]);
  });
});

describe('a new time zone', () => {
  const moveTo = ({ maria, project }, timeZone: string) => maria.make(project.id, { timeZone }, { kind: 'project' });

  test('further west takes back neither today nor this week', async () => {
    const diary = await twoWeeks();
    const { at, maria, week } = diary;
    at(jan(11, '02:00'));
    await maria.send(moveTo(diary, 'America/Los_Angeles'));
    expect(await week(W01)).toMatchObject({ unmarked: 1, open: 0 });
    const { project } = await maria.look();
    const days = [jan(11, '03:00'), jan(12, '07:59'), jan(12, '08:00')].map((time) => projectDayAt(time, project));
    expect(days).toEqual(['2027-01-11', '2027-01-11', '2027-01-12']);
  });

  test('leaves a late edit in the week in which it was made', async () => {
    const diary = await twoWeeks();
    const { at, maria, fran, week } = diary;
    at(jan(11, '02:00'));
    const late = fran.make('a', { status: 'backlog' }, { week: W01 });
    at(jan(12));
    await maria.send(moveTo(diary, 'America/Los_Angeles'));
    await fran.send(late);
    expect(await week(W01)).toMatchObject({ unmarked: 1, withdrawn: 0 });
  });

  test.each(['before', 'after'])('places an edit that was made under it and arrives %s it', async (turn) => {
    const diary = await twoWeeks();
    const { at, maria, fran, week } = diary;
    at(jan(7));
    const moved = moveTo(diary, 'America/Los_Angeles');
    at(jan(11, '02:00'));
    if (turn === 'after') await maria.send(moved);
    await fran.does('a', { status: 'backlog' }, { week: W01 });
    await maria.send(moved);
    expect(await week(W01)).toMatchObject({ unmarked: 0, withdrawn: 1 });
  });
});
