import type { Updateable } from 'kysely';
import type { Member } from '@/models/types';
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

// Call each of the rest under the project's lock.

export async function updateMember(
  trx: Db,
  { projectId, userId }: Member,
  values: Updateable<MembershipsTable>,
): Promise<void> {
  await trx
    .updateTable('memberships')
    .set(values)
    .where('project_id', '=', projectId)
    .where('user_id', '=', userId)
    .execute();
  await noteTeamChange(trx, projectId);
}

/** Only an invite that is made afterwards can bring them back. */
export async function removeMember(trx: Db, member: Member): Promise<void> {
  await updateMember(trx, member, { deleted: 1 });
  await revokeInvitesKnownTo(trx, member);
  await barFromInvites(trx, member);
}
