import { describe, expect, it } from 'vitest';
import {
  changedMeanwhile,
  formEdit,
  formProblems,
  type FormTarget,
  type FormValues,
  formValuesOf,
  ownerForCompany,
} from './activityForm';
import { DAYS, electrician, planner, promised, setup, WEEK } from '../board/testing/plan';
import { addDays, addWeeks } from '../plan/weeks';

const formDraft = (target: FormTarget, values: FormValues) => formEdit(target, values).drafts[0] ?? null;
const seen = promised('Café slab', 1, 2, { crewSize: 0 });
const unchanged = { seen, latest: seen };
const typed = (values: Partial<FormValues>) => ({ ...formValuesOf(seen), ...values });
const codes = (problems: ReturnType<typeof formProblems>) =>
  Object.fromEntries([...problems].map(([field, { code }]) => [field, code]));
const problemsOf = (values: Partial<FormValues>) =>
  codes(formProblems(unchanged, typed(values), { setup, member: planner, activity: seen }));

describe('saving an activity’s form', () => {
  it('writes only what was changed, and the two dates together', () => {
    expect(formDraft(unchanged, typed({ description: 'Pump' }))?.set).toEqual({ description: 'Pump' });
    expect(formDraft(unchanged, typed({ crewSize: '' }))?.set).toEqual({ crewSize: null });
    expect(formDraft(unchanged, typed({ plannedFinish: DAYS[4] }))).toMatchObject({
      week: WEEK,
      set: { plannedStart: DAYS[1], plannedFinish: DAYS[4] },
    });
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

  it('keeps a commitment’s owner and its dates inside its week', () => {
    expect(problemsOf({ ownerId: '' })).toEqual({ ownerId: 'owner_required' });
    expect(problemsOf({ plannedStart: '' })).toEqual({ plannedStart: 'dates_required' });
    expect(problemsOf({ plannedFinish: addDays(DAYS[6], 1) })).toEqual({ plannedFinish: 'dates_outside_week' });
  });
});

describe('a form whose activity changed meanwhile', () => {
  it('names the newer values that it would replace, and no others', () => {
    const latest = { ...seen, title: 'Slab', crewSize: 4, description: 'Pump', plannedFinish: DAYS[4] };
    const values = typed({ title: 'East slab', description: 'Pump', plannedStart: DAYS[0] });
    expect(changedMeanwhile({ seen, latest }, values)).toEqual([
      { field: 'title', value: 'Slab' },
      { field: 'plannedFinish', value: DAYS[4] },
    ]);
  });

  it('sends the revision that it was filled from only when it replaces something', () => {
    const target = { seen: { ...seen, rev: 'old' }, latest: { ...seen, title: 'Slab', rev: 'new' } };
    expect(formDraft(target, typed({ title: 'East slab' })).rev).toBe('old');
    expect(formDraft(target, typed({ crewSize: '3' })).rev).toBeUndefined();
  });

  it('makes it again when its making was undone', () => {
    const target = { seen, latest: { ...seen, deleted: true, unmade: true } };
    expect(formDraft(target, typed({ crewSize: '3' })).set).toMatchObject({ title: seen.title, crewSize: 3 });
  });

  it('writes to the week that the work is in now', () => {
    const latest = { ...seen, committedWeek: addWeeks(WEEK, 1) };
    expect(formDraft({ seen, latest }, typed({ ownerId: 'other' }))).toMatchObject({ week: latest.committedWeek });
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

  it('is split when it runs past its week', () => {
    const { drafts, rest } = formEdit(target, typed({ plannedStart: DAYS[3], plannedFinish: addDays(DAYS[2], 7) }));
    expect(rest).toEqual({ plannedStart: addDays(DAYS[0], 7), plannedFinish: addDays(DAYS[2], 7) });
    expect(drafts.map(({ set }) => set)).toMatchObject([{ committedWeek: WEEK, plannedFinish: DAYS[4] }, rest]);
  });

  it('is not put in the backlog for want of a date', () => {
    const problems = formProblems(target, typed({ plannedStart: '' }), { setup, member: planner, activity: undefined });
    expect(codes(problems)).toEqual({ plannedStart: 'required' });
  });
});
