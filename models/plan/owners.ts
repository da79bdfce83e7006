import type { Activity, Member, Setup, WeekPromise } from '../types';
import { teamIn } from './pastTeam';
import { canEditWorkOf } from './rights';
import { companyOf, live, memberOf } from './setup';

/** Current members, then the foremen without accounts whose names nobody has taken over. */
export function peopleOf(setup: Setup): Member[] {
  const named = (setup.foremen ?? []).flatMap(({ id }) => memberOf(setup, id) ?? []);
  return live([...setup.members, ...named.filter(({ hasAccount }) => hasAccount === false)]);
}

const foremenOf = (setup: Setup, companyId: string): Member[] =>
  peopleOf(setup).filter((member) => member.role === 'lastPlanner' && canEditWorkOf(setup, member, companyId));

/** Those who can mark the company's work: its foremen, then the planners. A planner marks for a foreman without an account. */
export function ownersFor(setup: Setup, companyId: string): Member[] {
  const planners = live(setup.members).filter(({ role }) => role === 'planner');
  return [foremenOf(setup, companyId), planners].flatMap((people) =>
    people.sort((a, b) => a.displayName.localeCompare(b.displayName)),
  );
}

/** Who a new commitment of this company goes to: its foreman (the author, if they are one), or else the author. */
export function defaultOwnerId(setup: Setup, companyId: string, authorId: string): string {
  const foremen = foremenOf(setup, companyId);
  return foremen.length === 0 || foremen.some(({ userId }) => userId === authorId) ? authorId : foremen[0].userId;
}

function ownerInItsWeek(present: Setup, { week, enteredIn, ownerId, companyId }: WeekPromise): string {
  const { setup, newcomers } = teamIn(present, enteredIn > week ? enteredIn : week);
  if (companyOf(setup, companyId)?.deleted || canEditWorkOf(setup, memberOf(setup, ownerId), companyId)) return ownerId;
  return foremenOf(setup, companyId).find(({ userId }) => !newcomers.has(userId))?.userId ?? setup.project.ownerId;
}

function presentOwnerId(setup: Setup, promise: WeekPromise): string {
  const ownerId = promise.outcome || promise.left ? promise.ownerId : ownerInItsWeek(setup, promise);
  return memberOf(setup, ownerId)?.userId ?? ownerId;
}

/**
 * The activity as people see it. An open promise whose owner can no longer mark it is its company's foreman's, or else
 * the project owner's. That is worked out and not written, so no change of the team can strand a promise, and work
 * that comes back to a company finds its owner again. An ended week goes by the team with which it ended.
 * Returns the same object when nothing differs.
 */
export function withPresentOwners(setup: Setup, activity: Activity): Activity {
  const ownerIds = activity.promises.map((promise) => presentOwnerId(setup, promise));
  const current = activity.promises.findIndex(
    ({ week, ownerId }) =>
      week === activity.committedWeek && ownerId === activity.ownerId && activity.status === 'committed',
  );
  const ownerId = ownerIds[current] ?? memberOf(setup, activity.ownerId)?.userId ?? activity.ownerId;
  if (ownerId === activity.ownerId && activity.promises.every((each, index) => each.ownerId === ownerIds[index])) {
    return activity;
  }
  return {
    ...activity,
    ownerId,
    promises: activity.promises.map((each, index) => ({ ...each, ownerId: ownerIds[index] })),
  };
}
