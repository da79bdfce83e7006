import { isInviteCode, normaliseInviteCode } from '@/models/account';
import { isPlanner } from '@/models/plan/rights';
import { companyOf, live, memberOf } from '@/models/plan/setup';
import type { Invite, Offer } from '@/models/schemas/invites';
import type { Instant, Member, Setup } from '@/models/types';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { readSetup } from '../plan/store/setup-rows';
import { findAccess, lockProject, noteTeamChange } from './access';
import { barFromInvites, toInvite } from './invites';
import { seatOffered, type Seat } from './seats';
import { pastSeatsOf } from './team';

/** What an invite would do for one person. */
export interface Admission {
  invite: Invite;
  setup: Setup;
  /** Who they are in the project already. */
  member?: Member;
  seat: Seat;
  /** False for a member who keeps what they have, so that a planner can try a link before sending it. */
  spendsInvite: boolean;
}

export const inviteInvalid = (): HttpError =>
  new HttpError('invite_invalid', 'Invite invalid. Ask a planner for a new code.');

/** Undefined unless the code is good for this user, or with no `userId` for somebody who has yet to sign up. */
export async function findAdmission(
  db: Db,
  typed: string,
  now: Instant,
  userId: string = '',
): Promise<Admission | undefined> {
  if (!isInviteCode(typed)) return undefined;
  const row = await db
    .selectFrom('invites')
    .innerJoin('projects', 'projects.id', 'invites.project_id')
    .leftJoin('invite_bars', (join) => join.onRef('invite_bars.code', '=', 'invites.code').on('user_id', '=', userId))
    .selectAll('invites')
    .select(['owner_id', 'user_id as barred'])
    .where('invites.code', '=', normaliseInviteCode(typed))
    .executeTakeFirst();
  const owner = row && (await findAccess(db, row.project_id, row.owner_id, now));
  if (!owner) return undefined;

  const invite = toInvite(row);
  const setup = await readSetup(db, owner.project);
  const member = live(setup.members).find((each) => each.userId === userId);
  const unchanged = member && { invite, setup, member, seat: member, spendsInvite: false };
  // Its own user again is a retry, or the app of somebody who spent it on signing up.
  if (invite.usedBy !== null) return invite.usedBy === userId ? unchanged : undefined;
  const seat = row.expires_at > now && seatOffered(setup, invite);
  if (!seat) return undefined;
  if (row.barred) return unchanged;
  if (!member) return { invite, setup, seat, spendsInvite: true };
  // A foreman may have joined by another invite before the one for his name reached him.
  if (invite.foremanId === null || invite.createdBy === userId) return unchanged;
  return { invite, setup, member, seat: isPlanner(member) ? member : seat, spendsInvite: true };
}

export const describeAdmission = ({ invite, setup, seat, member, spendsInvite }: Admission): Offer => ({
  projectName: setup.project.name,
  role: seat.role,
  companyName: companyOf(setup, seat.companyId)?.name ?? null,
  foremanName: (spendsInvite && memberOf(setup, invite.foremanId)?.displayName) || null,
  isMember: member !== undefined,
  leavesCompanyName: (member?.companyId !== seat.companyId && companyOf(setup, member?.companyId)?.name) || null,
  effect: spendsInvite ? 'admits' : invite.usedBy === null ? 'none' : 'usedAlready',
});

/** Judges the invite again under the project's lock, where a rival or a removal cannot come between. */
export async function lockAdmission(trx: Db, { invite }: Admission, userId: string, now: Instant): Promise<Admission> {
  await lockProject(trx, invite.projectId);
  const admission = await findAdmission(trx, invite.code ?? '', now, userId);
  if (!admission) throw inviteInvalid();
  // They have shown that they know a code which stays unspent.
  if (admission.member && !admission.spendsInvite) await barFromInvites(trx, admission.member, invite.id);
  return admission;
}

export async function admit(trx: Db, found: Admission, userId: string, now: Instant): Promise<void> {
  const { invite, setup, member, seat, spendsInvite } = await lockAdmission(trx, found, userId, now);
  if (!spendsInvite) return;
  await trx.updateTable('invites').set({ used_by: userId }).where('code', '=', invite.code).execute();
  const former = memberOf(setup, userId);
  const foremanIds = [...(former?.foremanIds ?? []), ...(invite.foremanId ? [invite.foremanId] : [])];
  const values = {
    role: seat.role,
    company_id: seat.companyId,
    foreman_ids: JSON.stringify(foremanIds),
    joined_at: member ? Date.parse(member.joinedAt) : now,
    deleted: 0,
    ...(former && { past_seats: pastSeatsOf(former, now) }),
  } as const;
  await trx
    .insertInto('memberships')
    .values({ project_id: invite.projectId, user_id: userId, ...values })
    .onConflict((conflict) => conflict.columns(['project_id', 'user_id']).doUpdateSet(values))
    .execute();
  await noteTeamChange(trx, invite.projectId);
}
