import type { Updateable } from 'kysely';
import type { Instant, Member } from '@/models/types';
import type { Db, MembershipsTable } from '../db/tables';
import { listMembers, noteTeamChange } from './access';
import { barFromInvites, revokeInvitesKnownTo } from './invites';

/** The plan, which every member holds, has no email addresses in it. */
export async function listMembersWithEmail(db: Db, projectId: string): Promise<(Member & { email: string })[]> {
  const members = await listMembers(db, projectId);
  const users = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['id', 'email'])
    .where('project_id', '=', projectId)
    .where('deleted', '=', 0)
    .execute();
  const emails = new Map(users.map(({ id, email }) => [id, email]));
  return members.flatMap((member) => {
    const email = emails.get(member.userId);
    return email ? { ...member, email } : [];
  });
}

/** The member's `past_seats` once the present one has ended. */
export const pastSeatsOf = (
  { pastSeats = [], role, companyId, joinedAt, deleted, foremanIds }: Member,
  until: Instant,
): string => JSON.stringify([...pastSeats, { role, companyId, joinedAt, deleted, foremanIds, until }]);

// Call each of the rest under the project's lock.

export async function updateMember(
  trx: Db,
  member: Member,
  values: Updateable<MembershipsTable>,
  now: Instant,
): Promise<void> {
  const { projectId, userId } = member;
  await trx
    .updateTable('memberships')
    .set({ ...values, past_seats: pastSeatsOf(member, now) })
    .where('project_id', '=', projectId)
    .where('user_id', '=', userId)
    .execute();
  await noteTeamChange(trx, projectId);
}

/** Only an invite that is made afterwards can bring them back. */
export async function removeMember(trx: Db, member: Member, now: Instant): Promise<void> {
  await updateMember(trx, member, { deleted: 1 }, now);
  await revokeInvitesKnownTo(trx, member);
  await barFromInvites(trx, member);
}
