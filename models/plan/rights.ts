import { companyOf, live } from './setup';
import type { Company, Member, Setup } from '../types';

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
