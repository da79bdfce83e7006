import { describe, expect, it } from 'vitest';
import { formDraft, formProblems, type FormValues, formValuesOf } from './activityForm';
import { DAYS, planner, promised, setup, WEEK } from '../board/testing/plan';
import { addDays } from '../plan/weeks';

const seen = promised('Café slab', 1, 2, { crewSize: 0 });
const typed = (values: Partial<FormValues>) => ({ ...formValuesOf(seen), ...values });
const codes = (problems: ReturnType<typeof formProblems>) =>
  Object.fromEntries([...problems].map(([field, { code }]) => [field, code]));
const problemsOf = (values: Partial<FormValues>) =>
  codes(formProblems({ seen }, typed(values), { setup, member: planner, activity: seen }));

describe('saving an activity’s form', () => {
  it('writes only what was changed, and the two dates together', () => {
    expect(formDraft({ seen }, typed({ description: 'Pump' }))?.set).toEqual({ description: 'Pump' });
    expect(formDraft({ seen }, typed({ crewSize: '' }))?.set).toEqual({ crewSize: null });
    expect(formDraft({ seen }, typed({ plannedFinish: DAYS[4] }))).toMatchObject({
      week: WEEK,
      set: { plannedStart: DAYS[1], plannedFinish: DAYS[4] },
    });
  });

  it('writes nothing for stray spaces or an accent typed another way', () => {
    expect(formDraft({ seen }, typed({ title: ' Cafe\u0301 slab ', description: ' ', crewSize: ' 00' }))).toBeNull();
  });

  it('reads full-width digits', () => {
    expect(formDraft({ seen }, typed({ crewSize: '１２' }))?.set).toEqual({ crewSize: 12 });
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
