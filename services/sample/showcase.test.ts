import { expect, test } from 'vitest';
import { groupBacklog } from '@/models/board/backlogGroups';
import { setup } from '@/models/board/testing/plan';
import { WorkingPlan } from '@/models/changes/workingPlan';
import { dayAt, weekAt } from '@/models/plan/weeks';
import { commitmentsIn, continues, isOverdue, mayNeedPlanning } from '@/models/plan/promises';
import type { Activity } from '@/models/types';
import { madeUpChanges } from './madeUpChanges';

const { project } = setup;

test.each([4, 5, 6, 7, 8, 9, 10])('the sample shows each state of a promise on %i January', (date) => {
  const now = Date.UTC(2027, 0, date, 9);
  const thisWeek = weekAt(now, project);
  const changes = madeUpChanges({ seed: 7, project, ownerIds: ['Maria'], now, showcase: true });
  const plan = new WorkingPlan(setup, () => undefined);
  const made = new Map<string, Activity>();
  for (const change of changes) {
    const at = Date.parse(change.at);
    if (change.kind !== 'activity') continue;
    made.set(change.targetId, plan.lay({ ...change, at, atWeek: weekAt(at, project), by: 'Maria' }));
  }

  const all = [...made.values()];
  const cards = ['2026-W53', thisWeek].flatMap((week) => commitmentsIn(all, week, thisWeek));
  const foremanIds = changes.filter(({ kind }) => kind === 'foreman').map(({ targetId }) => targetId);
  const shown = {
    slipped: cards.some(({ promise }) => promise.slipped && !promise.cutShort),
    addedAfter: cards.some(({ promise }) => promise.addedAfter),
    cutShort: cards.some(({ promise }) => promise.cutShort),
    continues: cards.some((card) => continues(card)),
    overdue: cards.some((card) => isOverdue(card, dayAt(now, project.timeZone))),
    foreman: cards.some(({ promise }) => foremanIds.includes(promise.ownerId)),
  };
  expect(Object.entries(shown).filter(([, isShown]) => !isShown)).toEqual([]);

  const lists = { backlog: () => all.filter(mayNeedPlanning), deleted: () => [] };
  const { missed, planned, later, undated } = groupBacklog(lists, '2027-W02', thisWeek, project);
  for (const group of [missed, planned, later, undated]) expect(group.length).toBeGreaterThan(1);
});
