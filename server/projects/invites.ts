import { randomInt } from 'node:crypto';
import type { Selectable } from 'kysely';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH, isInviteCode, normaliseInviteCode } from '@/models/account';
import type { Instant, Invite, Member } from '@/models/types';
import { DAY, toIso } from '../clock';
import type { Db, InvitesTable } from '../db/tables';
import { HttpError } from '../http/errors';
import { findAccess, lockProject, noteTeamChange } from './access';
import type { Seat } from './seats';

export const INVITE_LIFE = 7 * DAY;

type InviteRow = Selectable<InvitesTable>;

export const inviteInvalid = (): HttpError =>
  new HttpError('invite_invalid', 'Invite invalid. Ask a planner for a new code.');

export async function createInvite(
  db: Db,
  { projectId, userId }: Member,
  { role, companyId }: Seat,
  now: Instant,
): Promise<Invite> {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
  const expiresAt = now + INVITE_LIFE;
  await db.deleteFrom('invites').where('project_id', '=', projectId).where('expires_at', '<=', now).execute();
  await db
    .insertInto('invites')
    .values({ code, project_id: projectId, role, company_id: companyId, created_by: userId, expires_at: expiresAt })
    .execute();
  return { code, projectId, role, companyId, expiresAt: toIso(expiresAt), usedBy: null };
}

/** An invite that is still good. One that `userId` spent on signing up also counts: their app goes on to redeem it. */
export async function findInvite(db: Db, typed: string, now: Instant, userId?: string): Promise<InviteRow | undefined> {
  if (!isInviteCode(typed)) return undefined;
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', normaliseInviteCode(typed))
    .where('expires_at', '>', now)
    .executeTakeFirst();
  return invite?.used_by === null || (invite?.used_at_sign_up && invite.used_by === userId) ? invite : undefined;
}

/** A current member keeps their role and leaves the code unspent, so a planner can try a link before sending it. */
export async function acceptInvite(
  trx: Db,
  invite: InviteRow,
  { userId, atSignUp }: { userId: string; atSignUp: boolean },
  now: Instant,
): Promise<void> {
  await lockProject(trx, invite.project_id);
  if (await findAccess(trx, invite.project_id, userId, now)) return;

  const { numUpdatedRows } = await trx
    .updateTable('invites')
    .set({ used_by: userId, used_at_sign_up: atSignUp ? 1 : 0 })
    .where('code', '=', invite.code)
    .where('used_by', 'is', null)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw inviteInvalid();

  const seat = { role: invite.role, company_id: invite.company_id, joined_at: now, deleted: 0 } as const;
  await trx
    .insertInto('memberships')
    .values({ project_id: invite.project_id, user_id: userId, ...seat })
    .onConflict((conflict) => conflict.columns(['project_id', 'user_id']).doUpdateSet(seat))
    .execute();
  await noteTeamChange(trx, invite.project_id);
}

/** Somebody who is no longer a planner must not keep a way back in. */
export async function revokeInvitesOf(trx: Db, { projectId, userId }: Member): Promise<void> {
  await trx
    .deleteFrom('invites')
    .where('project_id', '=', projectId)
    .where('created_by', '=', userId)
    .where('used_by', 'is', null)
    .execute();
}
