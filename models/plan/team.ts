import type { Activity, Foreman, Member, Setup } from '../types';
import { peopleOf, withPresentOwners } from './owners';
import { listOf, live, memberOf } from './setup';

export const foremenWithoutAccounts = (setup: Setup): Member[] =>
  peopleOf(setup).filter(({ hasAccount }) => hasAccount === false);

export const namesTakenBy = (setup: Setup, { foremanIds }: Member): Foreman[] =>
  live(listOf(setup, 'foreman')).filter(({ id }) => foremanIds?.includes(id));

/** What becomes of somebody: a new role or company, or their removal. */
export type SeatChange = Partial<Pick<Member, 'role' | 'companyId' | 'deleted'>>;

export interface HandOver {
  count: number;
  heirs: Member[];
}

/** The open commitments that this person could no longer mark after the change, and whom the plan gives them to. */
export function handOverOn(
  setup: Setup,
  activities: Iterable<Activity>,
  personId: string,
  change: SeatChange,
): HandOver {
  const { companyId, deleted } = change;
  const after: Setup = {
    ...setup,
    members: setup.members.map((member) => (member.userId === personId ? { ...member, ...change } : member)),
    foremen: setup.foremen?.map((row) =>
      row.id === personId ? { ...row, companyId: companyId ?? row.companyId, deleted: deleted ?? row.deleted } : row,
    ),
  };
  const heirIds = [...activities]
    .filter(({ ownerId, status, deleted }) => ownerId === personId && status === 'committed' && !deleted)
    .map((activity) => withPresentOwners(after, activity).ownerId)
    .filter((ownerId) => ownerId !== personId);
  return { count: heirIds.length, heirs: [...new Set(heirIds)].flatMap((id) => memberOf(after, id) ?? []) };
}
