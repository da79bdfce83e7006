import { describe, expect, it } from 'vitest';
import { NO_FILTER } from '../plan/filters';
import { readFilter, readLastEntry } from './choices';
import { entryDraft, fillEntry } from './quickAdd';
import { DAYS, electrician, planner, setup, viewer, WEEK } from './testing/plan';

const last = { companyId: 'Concrete', locationId: 'Roof', days: 3 };

describe('quick add', () => {
  it('takes the lane that was tapped, and the rest from the last entry', () => {
    const entry = fillEntry({ companyId: 'Electrical', column: 2 }, last, setup, planner, NO_FILTER);
    expect(entry).toEqual({ companyId: 'Electrical', locationId: 'Roof', column: 2, days: 3 });
  });

  it('prefers a place that the filter shows, and offers only a company that the member may edit', () => {
    const filter = { ...NO_FILTER, locationIds: ['East'] };
    expect(fillEntry({ column: 0 }, last, setup, electrician, filter)).toMatchObject({
      companyId: 'Electrical',
      locationId: 'East',
    });
    expect(fillEntry({ column: 0 }, last, setup, viewer, NO_FILTER)).toBeNull();
  });

  it('commits for the company’s last-planner or the author, and leaves the backlog without an owner', () => {
    const set = (entry) =>
      entryDraft({ id: 'id', title: 'Pour', week: WEEK, entry: { ...last, ...entry } }, setup, 'Maria').set;
    expect(set({ column: 5 })).toMatchObject({ ownerId: 'Maria', plannedStart: DAYS[5], plannedFinish: DAYS[6] });
    expect(set({ column: 0, companyId: 'Electrical' })).toMatchObject({ ownerId: 'Amir', committedWeek: WEEK });
    expect(set({ column: null })).toEqual({ title: 'Pour', companyId: 'Concrete', locationId: 'Roof' });
  });
});

it.each([undefined, null, 7, 'text', { companyIds: 'a', locationIds: [1], days: 99, companyId: {} }])(
  'reads the damaged choice %j as none',
  (stored) => {
    expect(readFilter(stored)).toEqual(NO_FILTER);
    expect(readLastEntry(stored)).toEqual({ days: 1 });
  },
);
