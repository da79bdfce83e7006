import { describe, expect, it } from 'vitest';
import { NO_FILTER } from '../plan/filters';
import { readFilter, readLastEntry } from './choices';
import { addEntry, carriedOver, fillEntry, fullFormValues } from './quickAdd';
import { DAYS, electrician, planner, setup, viewer, WEEK } from './testing/plan';

const last = { companyId: 'Concrete', locationId: 'Roof', days: 3 };

describe('quick add', () => {
  it('takes the lane that was tapped, and the rest from the last entry', () => {
    const entry = fillEntry({ companyId: 'Electrical', column: 2 }, last, setup, planner, NO_FILTER);
    expect(entry).toEqual({ ...last, companyId: 'Electrical', column: 2, wbsId: null, ownerId: 'Amir', crew: '' });
  });

  it('prefers a place that the filter shows, and offers only a company that the member may edit', () => {
    const filter = { ...NO_FILTER, locationIds: ['East'] };
    expect(fillEntry({ column: 0 }, last, setup, electrician, filter)).toMatchObject({
      companyId: 'Electrical',
      locationId: 'East',
    });
    expect(fillEntry({ column: 0 }, last, setup, viewer, NO_FILTER)).toBeNull();
  });

  const entryOf = (asked, filter = NO_FILTER) => fillEntry(asked, last, setup, planner, filter);

  it('takes the filter’s code unless told otherwise, and no owner who could not mark the work', () => {
    const filter = { ...NO_FILTER, wbsIds: ['code'] };
    expect(entryOf({ column: 0 }, filter).wbsId).toBe('code');
    expect(entryOf({ column: 0, wbsId: null }, filter).wbsId).toBeNull();
    expect(entryOf({ column: 0, ownerId: 'Amir' }).ownerId).toBe('Maria');
  });

  it('keeps a code, an owner and a crew for the same company only', () => {
    const before = { column: 0, wbsId: 'code', ownerId: 'Maria', crew: '4' };
    expect(carriedOver(before, 'Concrete', { column: 3 })).toEqual({ ...before, companyId: 'Concrete', column: 3 });
    expect(carriedOver(before, 'Concrete', { column: 3, companyId: 'Electrical' })).not.toHaveProperty('crew');
  });

  const added = (asked, weeks = [WEEK]) => addEntry('id', 'Pour', entryOf(asked), weeks, setup);
  const fromFriday = [DAYS[4], '2027-01-11', '2027-01-12'];

  it('makes one task, of which it promises what fits the week', () => {
    expect(added({ column: 4, crew: ' 6 ' })).toMatchObject({
      draft: { set: { ownerId: 'Maria', committedWeek: WEEK, days: fromFriday, crewSize: 6 } },
      rest: fromFriday.slice(1),
    });
  });

  it('only gives days to work that is added in the lookahead', () => {
    const { set } = added({ column: 4 }, [WEEK, '2027-W02', '2027-W03']).draft;
    expect([set.days, set.committedWeek]).toEqual([fromFriday, undefined]);
  });

  it('gives work in the backlog no owner', () => {
    const waits = added({ column: null }).draft.set;
    expect(waits).toMatchObject({ title: 'Pour', companyId: 'Concrete', locationId: 'Roof' });
    expect([waits.ownerId ?? null, waits.committedWeek ?? null]).toEqual([null, null]);
  });

  it('hands all that it holds to the full form', () => {
    expect(fullFormValues('Pour', entryOf({ column: 4, wbsId: 'code', crew: '6' }), [WEEK], setup.project)).toEqual({
      ...{ title: 'Pour', companyId: 'Concrete', locationId: 'Roof', wbsId: 'code', crewSize: 6, ownerId: 'Maria' },
      ...{ status: 'committed', plannedStart: DAYS[4], plannedFinish: '2027-01-12' },
    });
  });
});

it.each([undefined, null, 7, 'text', { companyIds: 'a', locationIds: [1], days: 99, companyId: {} }])(
  'reads the damaged choice %j as none',
  (stored) => {
    expect(readFilter(stored)).toEqual(NO_FILTER);
    expect(readLastEntry(stored)).toEqual({ days: 1 });
  },
);
