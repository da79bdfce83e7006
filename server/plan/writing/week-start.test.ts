import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addWeeks, daysOf, lastDayOf, weekOf, withNewStart } from '@/models/plan/weeks';
import { dates, diariesOnOneServer, jan, W01, W02, W03 } from '../testing/diary';

const newDiary = diariesOnOneServer();
const [SUNDAY, MONDAY, WEDNESDAY, THURSDAY, FRIDAY] = [0, 1, 3, 4, 5];
const startOn = ({ maria, project }, weekStartDay: number) =>
  maria.does(project.id, { weekStartDay }, { kind: 'project' });

test('under any changes of the start day, begun weeks keep their days and every day has one week', () => {
  const anyChanges = fc.array(fc.tuple(fc.nat(6), fc.nat(2)), { minLength: 1, maxLength: 4 });
  const property = fc.property(fc.nat(6), anyChanges, (weekStartDay, changes) => {
    let [rules, thisWeek] = [{ weekStartDay }, W01];
    for (const [day, wait] of changes) {
      thisWeek = addWeeks(thisWeek, wait);
      const [before, next] = [rules, addWeeks(thisWeek, 1)];
      rules = withNewStart(rules, day, thisWeek);
      expect(daysOf(thisWeek, rules)).toEqual(daysOf(thisWeek, before));
      expect(lastDayOf(next, rules)).toBe(lastDayOf(next, { weekStartDay: day }));
    }
    for (let day = '2026-12-20'; day < '2027-03-20'; day = addDays(day, 1)) {
      expect(daysOf(weekOf(day, rules), rules)).toContain(day);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 100 });
});

test('Thursday to Monday turns no work due today into a miss', async () => {
  const diary = await newDiary(THURSDAY);
  const { at, fran, promise, week } = diary;
  for (const id of 'abc') await promise(id, W01, 13);
  at(jan(13));
  await fran.does('a', { status: 'complete' }, { week: W01 });
  await startOn(diary, MONDAY);
  expect(await week(W01)).toMatchObject({ ppc: 1, open: 2 });
  at(jan(14));
  expect(await week(W01)).toMatchObject({ committed: 3, unmarked: 2 });
});

test('a promise in a week not begun goes to the weeks of its days, and queued changes follow it', async () => {
  const diary = await newDiary(MONDAY);
  const { at, fran, details, commit, promise, activity, week } = diary;
  await promise('begun', W01, 10);
  for (const id of ['sunday', 'edited', 'marked']) await promise(id, W02, 17);
  await promise('across', W02, 15, 17);
  at(jan(6));
  const queued = [
    fran.make('edited', dates(16), { week: W02 }),
    fran.make('marked', { status: 'complete' }, { week: W02 }),
    fran.make('new', { ...details, ...commit(W02, 17) }),
    fran.make('new', { status: 'complete' }, { week: W02 }),
    fran.make('long', { ...details, ...commit(W02, 14, 17) }),
  ];
  await startOn(diary, SUNDAY);
  expect(await activity('begun')).toMatchObject({ committedWeek: W01, ...dates(10) });
  expect(await activity('sunday')).toMatchObject({ committedWeek: W03, ...dates(17), promises: [{ week: W03 }] });
  expect(await activity('across')).toMatchObject({
    committedWeek: W02,
    promises: [dates(15), { week: W03, ...dates(17) }],
  });

  expect((await fran.send(...queued)).map(({ outcome }) => outcome)).toEqual(queued.map(() => 'applied'));
  expect(await activity('edited')).toMatchObject({ committedWeek: W02, ...dates(16) });
  expect(await activity('long')).toMatchObject({ committedWeek: W02, promises: [dates(14, 15), dates(17)] });
  for (const id of ['marked', 'new'])
    expect(await activity(id)).toMatchObject({ committedWeek: W03, status: 'complete' });
  expect([await week(W02), await week(W03)]).toMatchObject([
    { open: 3, withdrawn: 0 },
    { open: 3, completed: 2, withdrawn: 0 },
  ]);
});

test('a week of 13 days takes a promise on any of them, and none beyond', async () => {
  const diary = await newDiary(5);
  const { at, maria, details, commit, promise } = diary;
  await promise('a', W01, 4);
  at(jan(5));
  await startOn(diary, THURSDAY);
  const results = await maria.send(
    maria.make('b', { ...details, ...commit(W02, 8, 20) }),
    maria.make('c', { ...details, ...commit(W02, 8, 21) }),
  );
  expect(results).toMatchObject([{ outcome: 'applied' }, { error: 'dates_outside_week' }]);
});

test('a project with no promise in a begun week changes at once, and an Undo changes it back', async () => {
  const diary = await newDiary(MONDAY);
  const { at, maria, promise, activity } = diary;
  at(jan(6));
  await promise('a', W02, 11);
  const change = await startOn(diary, THURSDAY);
  expect(daysOf(W01, (await maria.look()).project)).toEqual(daysOf(W01, { weekStartDay: THURSDAY }));
  expect(await activity('a')).toMatchObject({ committedWeek: W01, ...dates(11) });
  await maria.send(maria.undo(change));
  expect([(await maria.look()).project, await activity('a')]).toMatchObject([
    { weekStartDay: MONDAY },
    { committedWeek: W02 },
  ]);
});

test('a restored server that gets the second of two new start days first has the weeks of both', async () => {
  const { at, maria, project } = await newDiary(THURSDAY);
  // A Friday, which is in W03 when weeks start on Friday and in W02 when they start on Thursday.
  at(jan(15));
  const startChanges = [
    { through: W01, day: THURSDAY, seq: 5 },
    { through: W03, day: FRIDAY, seq: 6 },
  ];
  const weeks = { weekStartDay: SUNDAY, startChanges };
  await maria.does(project.id, { weekStartDay: SUNDAY }, { kind: 'project', resent: true, weeks });
  expect((await maria.look()).project).toMatchObject(weeks);
});

test('a Commit whose start day a restore has replaced promises the week that holds its card', async () => {
  const diary = await newDiary(WEDNESDAY);
  const { at, maria, fran, details, promise, activity } = diary;
  await promise('begun', W01, 6);
  const days = ['2027-01-09', '2027-01-11'];
  await maria.does('a', { ...details, days });
  at(jan(7));
  // Its author's server had begun the weeks on Friday since W01, and so had these days in W02.
  const set = { status: 'committed', committedWeek: W02, cardDays: days, ownerId: fran.id };
  const commit = maria.make('a', set, { week: null, starts: 1, resent: true });
  await startOn(diary, FRIDAY);
  expect(await maria.send(commit)).toMatchObject([{ outcome: 'applied' }]);
  expect(await activity('a')).toMatchObject({ promises: [{ week: W01, days }] });
});

test('a queued Commit whose days a new start day has put in another week has lost nothing', async () => {
  const diary = await newDiary(MONDAY);
  const { at, maria, fran, details, promise, activity } = diary;
  await promise('begun', W01, 6);
  await maria.does('a', { ...details, days: ['2027-01-17'] });
  at(jan(6));
  const commit = maria.make('a', { committedWeek: W02, ownerId: fran.id }, { week: null, starts: 0 });
  await startOn(diary, SUNDAY);
  expect(await maria.send(commit)).toMatchObject([{ outcome: 'applied' }]);
  expect(await activity('a')).toMatchObject({ promises: [{ week: W03, ...dates(17) }] });
});

test('a result that was queued between two new start days finds its promise', async () => {
  const diary = await newDiary(MONDAY);
  const { at, fran, promise, activity } = diary;
  await promise('begun', W01, 6);
  await promise('a', W02, 17);
  at(jan(6));
  await startOn(diary, SUNDAY);
  const complete = fran.make('a', { status: 'complete', cardDays: ['2027-01-17'] }, { week: W03, starts: 1 });
  await startOn(diary, MONDAY);
  expect(await fran.send(complete)).toMatchObject([{ outcome: 'applied' }]);
  expect(await activity('a')).toMatchObject({ promises: [{ week: W02, outcome: 'complete' }] });
});
