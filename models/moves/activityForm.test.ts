import { describe, expect, it } from 'vitest';
import { changedMeanwhile, formDraft, formProblems, type FormValues, formValuesOf } from './activityForm';
import { DAYS, planner, promised, setup, WEEK } from '../board/testing/plan';
import { addDays, addWeeks } from '../plan/weeks';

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

  it('writes to the week that the work is in now', () => {
    const latest = { ...seen, committedWeek: addWeeks(WEEK, 1) };
    expect(formDraft({ seen, latest }, typed({ ownerId: 'other' }))).toMatchObject({ week: latest.committedWeek });
  });
});

describe('a new activity', () => {
  const target = { newId: 'new', committed: true, calendar: { weekStartDay: 1 } };

  it('is committed to the week of its start date, or else waits in the backlog', () => {
    expect(formDraft(target, typed({}))?.set).toMatchObject({ status: 'committed', committedWeek: WEEK });
    expect(formDraft({ ...target, committed: false }, typed({}))?.set).not.toHaveProperty('committedWeek');
  });

  it('is not put in the backlog for want of a date', () => {
    const problems = formProblems(target, typed({ plannedStart: '' }), { setup, member: planner, activity: undefined });
    expect(codes(problems)).toEqual({ plannedStart: 'required' });
  });
});
