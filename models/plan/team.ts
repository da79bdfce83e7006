import { canEditWorkOf } from './rights';
import { live } from './setup';
import type { Activity, Draft, Member, Setup, Week } from '../types';

/** Promises of this week and later with no outcome yet. Past weeks keep the name of whoever made the promise. */
export function openCommitmentsOf(activities: Iterable<Activity>, userId: string, thisWeek: Week): Activity[] {
  return [...activities].filter(
    ({ ownerId, status, committedWeek, deleted }) =>
      !deleted && ownerId === userId && status === 'committed' && (committedWeek ?? '') >= thisWeek,
  );
}

/** The other members who could mark all of these complete, last-planners first. */
export function successorsFor(setup: Setup, commitments: readonly Activity[], leaverId: string): Member[] {
  return live(setup.members)
    .filter(
      (member) =>
        member.userId !== leaverId && commitments.every(({ companyId }) => canEditWorkOf(setup, member, companyId)),
    )
    .sort((a, b) => Number(a.role === 'planner') - Number(b.role === 'planner'));
}

export const handOver = (commitments: readonly Activity[], ownerId: string): Draft[] =>
  commitments.map(({ id, committedWeek }) => ({
    kind: 'activity',
    targetId: id,
    week: committedWeek,
    set: { ownerId },
  }));
