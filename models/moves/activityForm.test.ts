import { describe, expect, it } from 'vitest';
import {
  changedMeanwhile,
  datesLock,
  formEdit,
  formProblems,
  type FormTarget,
  type FormValues,
  formValuesOf,
  ownerForCompany,
  shownInForm,
} from './activityForm';
import { DAYS, electrician, planner, promised, setup, WEEK } from '../board/testing/plan';
import { addDays, addWeeks } from '../plan/weeks';

const formDraft = (target: FormTarget, values: FormValues) => formEdit(target, values).draft ?? null;
const seen = promised('Café slab', 1, 2, { crewSize: 0, ownerId: 'Maria' });
const taskOf = (activity, week = activity.committedWeek) => ({
  activity,
  week,
  calendar: setup.project,
  today: DAYS[0],
  thisWeek: WEEK,
});
const since = (latest, before = seen) => ({ seen: taskOf(before), latest: taskOf(latest) });
const unchanged = since(seen);
const typed = (values: Partial<FormValues>) => ({ ...formValuesOf(seen), ...values });
const codes = (problems: ReturnType<typeof formProblems>) =>
  Object.fromEntries([...problems].map(([field, { code }]) => [field, code]));
const problemsOf = (values: Partial<FormValues>) =>
  codes(formProblems(unchanged, typed(values), { setup, member: planner, activity: seen }));

describe('saving an activity’s form', () => {
  it('writes only what was changed, and the two dates together', () => {
    expect(formDraft(unchanged, typed({ description: 'Pump' }))?.set).toEqual({ description: 'Pump' });
    expect(formDraft(unchanged, typed({ crewSize: '' }))?.set).toEqual({ crewSize: null });
    expect(formEdit(unchanged, typed({ plannedFinish: DAYS[4], crewSize: '3' })).redate).toMatchObject({
      kind: 'redate',
      week: WEEK,
      span: { plannedStart: DAYS[1], plannedFinish: DAYS[4] },
      edits: { crewSize: 3 },
    });
  });

  it('shows the days that are still to do, and locks those of a miss or of finished work', () => {
    const days = [DAYS[3], DAYS[4], addDays(DAYS[0], 7)];
    const long = (promise, activity = { days }) => taskOf(promised('Slab', 3, 4, activity, promise));
    expect(shownInForm(long({}))).toMatchObject({ plannedStart: days[0], plannedFinish: days[2] });
    expect(shownInForm(long({ outcome: 'complete' }))).toMatchObject({ plannedStart: days[2], plannedFinish: days[2] });
    const tasks = [long({ outcome: 'complete' }), long({ outcome: 'incomplete' }), long({ outcome: 'complete' }, {})];
    expect(tasks.map(datesLock)).toEqual([undefined, 'missed', 'finished']);
  });

  it('writes nothing for stray spaces or an accent typed another way', () => {
    expect(formDraft(unchanged, typed({ title: ' Cafe\u0301 slab ', description: ' ', crewSize: ' 00' }))).toBeNull();
  });

  it('reads full-width digits', () => {
    expect(formDraft(unchanged, typed({ crewSize: '１２' }))?.set).toEqual({ crewSize: 12 });
  });

  it('names every bad field at once', () => {
    expect(problemsOf({ title: ' ', crewSize: '-1', plannedFinish: DAYS[0] })).toEqual({
      title: 'required',
      crewSize: 'out_of_range',
      plannedFinish: 'finish_before_start',
    });
  });

  it.each(['1e2', '0x10', '2.5', 'six', '1000', '9'.repeat(400)])('refuses a crew of %.9s', (crewSize) => {
    expect(problemsOf({ crewSize })).toHaveProperty('crewSize');
  });

  it('keeps a commitment’s owner and its dates', () => {
    expect(problemsOf({ ownerId: '' })).toEqual({ ownerId: 'owner_required' });
    expect(problemsOf({ plannedStart: '' })).toEqual({ plannedStart: 'dates_required' });
    expect(problemsOf({ plannedFinish: '2999-01-01' })).toEqual({ plannedFinish: 'out_of_range' });
  });
});

describe('a form whose activity changed meanwhile', () => {
  it('names the newer values that it would replace, and no others', () => {
    const latest = promised('Slab', 1, 4, { crewSize: 4, description: 'Pump' });
    const values = typed({ title: 'East slab', description: 'Pump', plannedStart: DAYS[0] });
    expect(changedMeanwhile(since(latest), values)).toEqual([
      { field: 'title', value: 'Slab' },
      { field: 'plannedFinish', value: DAYS[4] },
    ]);
  });

  it('sends the revision that it was filled from only when it replaces something', () => {
    const target = since({ ...seen, title: 'Slab', rev: 'new' }, { ...seen, rev: 'old' });
    expect(formDraft(target, typed({ title: 'East slab' })).rev).toBe('old');
    expect(formDraft(target, typed({ crewSize: '3' })).rev).toBeUndefined();
  });

  it('makes it again when its making was undone', () => {
    const target = since({ ...seen, deleted: true, creationUndone: true });
    expect(formDraft(target, typed({ crewSize: '3' })).set).toMatchObject({ title: seen.title, crewSize: 3 });
  });

  it('writes to the week that the work is in now', () => {
    const days = [addDays(DAYS[1], 7)];
    const latest = promised('Slab', 1, 1, {}, { week: addWeeks(WEEK, 1), days });
    expect(formDraft(since(latest), typed({ ownerId: 'other' }))).toMatchObject({ week: latest.committedWeek });
  });
});

describe('the owner, when another company is chosen', () => {
  const saved = { ...seen, companyId: 'Electrical', ownerId: electrician.userId };
  const ownerAt = (companyId: string, ownerId: string, activity = saved) =>
    ownerForCompany(setup, { companyId, ownerId }, activity, planner.userId);

  it('is someone who can mark the work, and the first one again on going back', () => {
    expect(ownerAt('Concrete', electrician.userId)).toBe(planner.userId);
    expect(ownerAt('Electrical', planner.userId)).toBe(electrician.userId);
  });

  it('stays unchosen, and stays on a promise that has its result', () => {
    expect(ownerAt('Concrete', '')).toBe('');
    expect(ownerAt('Concrete', electrician.userId, { ...saved, status: 'complete' })).toBe(electrician.userId);
  });
});

describe('a new activity', () => {
  const target = { newId: 'new', committed: true, calendar: { weekStartDay: 1 } };

  it('is committed to the week of its start date, or else waits in the backlog', () => {
    expect(formDraft(target, typed({}))?.set).toMatchObject({ status: 'committed', committedWeek: WEEK });
    expect(formDraft({ ...target, committed: false }, typed({}))?.set).not.toHaveProperty('committedWeek');
  });

  it('is one task when it runs past its week', () => {
    const { draft, rest } = formEdit(target, typed({ plannedStart: DAYS[3], plannedFinish: addDays(DAYS[2], 7) }));
    expect(rest).toEqual([7, 8, 9].map((offset) => addDays(DAYS[0], offset)));
    expect(draft.set).toMatchObject({ committedWeek: WEEK, days: [DAYS[3], DAYS[4], ...rest] });
  });

  it('is not put in the backlog for want of a date', () => {
    const problems = formProblems(target, typed({ plannedStart: '' }), { setup, member: planner, activity: undefined });
    expect(codes(problems)).toEqual({ plannedStart: 'required' });
  });
});
