import { companyOf, live } from './setup';
import type { Company, Constraint, Member, Setup, Week, WeekPromise } from '../types';

type Who = Pick<Member, 'role' | 'companyId' | 'deleted'> | undefined;

/** A planner edits the setup, invites and members. */
export const isPlanner = (member: Who): boolean => member?.role === 'planner' && !member.deleted;

/** Whether the member may create and edit that company's activities. */
export const canEditWorkOf = (setup: Setup, member: Who, companyId: string): boolean =>
  isPlanner(member) ||
  (member?.role === 'lastPlanner' &&
    !member.deleted &&
    member.companyId === companyId &&
    companyOf(setup, companyId)?.deleted === false);

export const editableCompanies = (setup: Setup, member: Who): Company[] =>
  live(setup.companies).filter((company) => canEditWorkOf(setup, member, company.id));

/** The company that has taken over this one's work, or itself while it lives. */
export function heirOf(setup: Setup, companyId: string): string {
  const to = companyOf(setup, companyId)?.reassignment?.to;
  return to ? heirOf(setup, to) : companyId;
}

/** Whether a company, or the heir of one that was merged, can take over another's work. It must not go round in a circle. */
export function canTakeOver(setup: Setup, from: string, to: string): boolean {
  const company = companyOf(setup, to);
  if (!company || to === from) return false;
  return company.reassignment ? canTakeOver(setup, from, company.reassignment.to) : !company.deleted;
}

/** A promise is marked by the company that it counts for, whoever has the task by now. */
export const canMark = (setup: Setup, member: Who, { companyId }: WeekPromise): boolean =>
  canEditWorkOf(setup, member, heirOf(setup, companyId));

/** Once a week has ended, only a planner changes or clears a result that is there. */
export const canChangeResult = (setup: Setup, member: Who, promise: WeekPromise, thisWeek: Week): boolean =>
  isPlanner(member) || (canMark(setup, member, promise) && promise.week >= thisWeek);

/** Whether the member may tap Complete or Incomplete. A miss that was given its reason when it was carried is marked. */
export const canGiveResult = (setup: Setup, member: Who, promise: WeekPromise, thisWeek: Week): boolean =>
  !promise.outcome &&
  (promise.reason ? canChangeResult(setup, member, promise, thisWeek) : canMark(setup, member, promise));

/** A last-planner edits and clears those that their company raised or must clear. */
export const canEditConstraint = (setup: Setup, member: Who, { raisedBy, companyId }: Constraint): boolean =>
  isPlanner(member) || [raisedBy, companyId].some((id) => id && canEditWorkOf(setup, member, heirOf(setup, id)));
