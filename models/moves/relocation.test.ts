import { RULES } from '../testing/story';
import { describe, expect, it } from 'vitest';
import { applyChange, blankActivity } from '../changes/applyChange';
import { DAYS, planner, promised, setup, waiting, WEEK } from '../board/testing/plan';
import { checkChange } from '../changes/checkChange';
import { commitmentsIn } from '../ppc/promises';
import {
  commitWeek,
  ownerAfterMove,
  ownerCandidates,
  type Relocation,
  relocationDrafts,
  replanWeek,
} from './relocation';
import type { Activity } from '../types';
import { addWeeks, daysOf } from '../plan/weeks';

const [LAST, NEXT] = [-1, 1].map((count) => addWeeks(WEEK, count));
const monday = daysOf(NEXT, { weekStartDay: 1 })[0];
const nextWeek = { week: NEXT, plannedStart: monday, plannedFinish: monday };

/** The activities after the move's drafts have been checked and replayed during `WEEK`. */
function relocate(activity: Activity, relocation: Partial<Relocation>) {
  const plan = new Map([[activity.id, activity]]);
  for (const draft of relocationDrafts(activity, {
    destination: nextWeek,
    lane: {},
    ownerId: 'Maria',
    ...relocation,
  })) {
    const before = plan.get(draft.targetId);
    expect(checkChange(draft, { setup, member: planner, activity: before }).problem).toBeUndefined();
    const step = { ...draft, at: 0, atWeek: WEEK, by: 'Maria' };
    plan.set(draft.targetId, applyChange(before ?? blankActivity(draft.targetId), step, RULES));
  }
  return [...plan.values()];
}

describe('leaving a running week', () => {
  it.each([
    [{ choice: 'continue', copyId: 'copy' }, 'open', [WEEK, NEXT]],
    [{ choice: 'missed', reason: { category: 'weather' } }, 'incomplete', [NEXT]],
    [{ choice: 'withdrawn' }, 'withdrawn', [NEXT]],
  ] as const)('%j leaves the promise %s', (leaving, standing, weeks) => {
    const after = relocate(promised('Pour', 2), { leaving });
    expect(commitmentsIn(after, WEEK, WEEK)).toMatchObject([{ standing }]);
    expect(after.map(({ committedWeek }) => committedWeek)).toEqual(weeks);
  });

  it('leaves the miss with the company that made it, when the work goes to another', () => {
    const leaving = { choice: 'missed', reason: { category: 'labour' } } as const;
    const [after] = relocate(promised('Pour', 2), { leaving, lane: { companyId: 'Electrical' }, ownerId: 'Amir' });
    expect(after.promises).toMatchObject([
      { companyId: 'Concrete', ownerId: 'Maria' },
      { companyId: 'Electrical', ownerId: 'Amir' },
    ]);
  });

  it('can change the lane on the way to the backlog', () => {
    const [after] = relocate(promised('Pour', 2), { destination: null, lane: { locationId: 'East' } });
    expect(after).toMatchObject({ status: 'backlog', locationId: 'East', plannedStart: DAYS[2] });
  });
});

it('writes nothing for a move to where the activity already is', () => {
  const destination = { week: WEEK, plannedStart: DAYS[2], plannedFinish: DAYS[2] };
  expect(relocationDrafts(promised('Pour', 2), { destination, lane: {}, ownerId: 'Maria' })).toEqual([]);
  expect(relocationDrafts(waiting('Pour'), { destination: null, lane: {}, ownerId: null })).toEqual([]);
});

describe('the owner', () => {
  it('changes only when a last-planner’s work goes to another company', () => {
    const wiring = waiting('Wire', { companyId: 'Electrical', ownerId: 'Amir' });
    expect(ownerAfterMove(setup, wiring, { companyId: 'Concrete' }, 'Maria')).toBe('Maria');
    expect(ownerAfterMove(setup, wiring, { locationId: 'East' }, 'Maria')).toBe('Amir');
    expect(ownerAfterMove(setup, promised('Pour', 2), { companyId: 'Electrical' }, 'Amir')).toBe('Maria');
  });

  it('is offered from the company’s own last-planners first', () => {
    const offered = (companyId: string) => ownerCandidates(setup, companyId).map(({ userId }) => userId);
    expect(offered('Electrical')).toEqual(['Amir', 'Maria', 'Vera']);
    expect(offered('Concrete')[0]).toBe('Maria');
  });
});

describe('the week to offer', () => {
  it('for Commit is that of dates which somebody chose, else the one shown', () => {
    const shown = addWeeks(WEEK, 5);
    const weekFor = (activity: Activity) => commitWeek(activity, shown, WEEK, { weekStartDay: 1 });
    expect(weekFor(waiting('Dated', { plannedStart: monday }))).toBe(NEXT);
    expect(weekFor(waiting('Undated'))).toBe(shown);
    expect(weekFor(waiting('Stale', { plannedStart: daysOf(LAST, { weekStartDay: 1 })[0] }))).toBe(shown);
    expect(weekFor({ ...promised('Taken out', 2), committedWeek: null })).toBe(shown);
  });

  it('for Commit is never one in which the work was already missed', () => {
    const missed = promised('Missed', 2, 2, { committedWeek: null }, { outcome: 'incomplete' });
    expect(commitWeek(missed, WEEK, WEEK, { weekStartDay: 1 })).toBe(NEXT);
  });

  it('for a re-plan is never one that has ended', () => {
    expect([WEEK, LAST, addWeeks(WEEK, -9)].map((week) => replanWeek(week, WEEK))).toEqual([NEXT, WEEK, WEEK]);
  });
});
