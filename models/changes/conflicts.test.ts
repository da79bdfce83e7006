import { expect, it } from 'vitest';
import { applyChange, blankActivity } from './applyChange';
import { contestedFields } from './conflicts';
import { RULES } from '../testing/story';
import * as moves from './drafts';
import type { Activity, Conflict } from '../types';

const W01 = { week: '2027-W01', plannedStart: '2027-01-05', plannedFinish: '2027-01-05', ownerId: 'ana' };
const W02 = { week: '2027-W02', plannedStart: '2027-01-12', plannedFinish: '2027-01-12', ownerId: 'ana' };

const apply = (activity: Activity, draft: moves.ActivityDraft | null) =>
  applyChange(activity, { ...draft!, at: 1, atWeek: W01.week, by: 'ben' }, RULES);
const committed = apply(blankActivity('a'), moves.create('a', { title: 'Pour', companyId: 'c', locationId: 'l' }, W01));
const lost = (set: Conflict['set'], reason: Conflict['reason'] = null) => ({ week: W01.week, set, reason }) as Conflict;

it('gives both values of the fields that differ, and no others', () => {
  expect(contestedFields(committed, lost({ title: 'Pour deck', locationId: 'l' }))).toEqual([
    { field: 'title', mine: 'Pour deck', current: 'Pour' },
  ]);
});

it("compares an outcome with its own week's, after the activity has moved on", () => {
  const missed = apply(committed, moves.incomplete(committed, W01.week, { category: 'weather' }));
  const replanned = apply(missed, moves.place(missed, W02));
  expect(contestedFields(replanned, lost({ status: 'incomplete' }, { category: 'materials' }))).toEqual([
    { field: 'reason', mine: 'materials', current: 'weather' },
  ]);
});

it('shows that an edit lost to a delete', () => {
  expect(contestedFields({ ...committed, deleted: true }, lost({ title: 'Pour' }))).toEqual([
    { field: 'deleted', mine: false, current: true },
  ]);
});
