import { randomInt, randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { LIMITS } from '@/constants/limits';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@/models/account';
import type { Invite } from '@/models/schemas/invites';
import type { Instant, Member, Setup } from '@/models/types';
import { DAY, toIso } from '../clock';
import type { Db, InvitesTable } from '../db/tables';
import { HttpError } from '../http/errors';
import { seatOffered, type InviteTerms } from './seats';

export const INVITE_LIFE = 7 * DAY;

export const toInvite = (row: Selectable<InvitesTable>): Invite => ({
  id: row.id,
  code: row.code,
  projectId: row.project_id,
  role: row.role,
  companyId: row.company_id,
  foremanId: row.foreman_id,
  createdBy: row.created_by,
  expiresAt: toIso(row.expires_at),
  usedBy: row.used_by,
});

const newCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

export async function createInvite(
  trx: Db,
  { projectId, userId }: Member,
  { role, companyId, foremanId }: InviteTerms,
  now: Instant,
): Promise<Invite> {
  await trx.deleteFrom('invites').where('project_id', '=', projectId).where('expires_at', '<=', now).execute();
  if ((await readUnused(trx, projectId, now)).length >= LIMITS.openInvitesPerProject) {
    const advice = `A project can have ${LIMITS.openInvitesPerProject} unused invites. Cancel some first.`;
    throw new HttpError('too_many_invites', advice);
  }
  const row = await trx
    .insertInto('invites')
    .values({
      id: randomUUID(),
      code: newCode(),
      project_id: projectId,
      role,
      company_id: companyId,
      foreman_id: foremanId,
      created_by: userId,
      expires_at: now + INVITE_LIFE,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toInvite(row);
}

async function readUnused(db: Db, projectId: string, now: Instant): Promise<Invite[]> {
  const rows = await db
    .selectFrom('invites')
    .selectAll()
    .where('project_id', '=', projectId)
    .where('used_by', 'is', null)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(toInvite);
}

/** Those that still work, newest first. A planner who read the others' codes would keep them after being removed. */
export async function listInvites(db: Db, setup: Setup, readerId: string, now: Instant): Promise<Invite[]> {
  return (await readUnused(db, setup.project.id, now)).flatMap((invite) => {
    const seat = seatOffered(setup, invite);
    return seat ? { ...invite, ...seat, code: invite.createdBy === readerId ? invite.code : null } : [];
  });
}

/** One that is gone already is no fault: this may be a retry. */
export async function cancelInvite(trx: Db, projectId: string, id: string): Promise<void> {
  const cancelled = await trx
    .deleteFrom('invites')
    .where('project_id', '=', projectId)
    .where('id', '=', id)
    .returning('used_by')
    .executeTakeFirst();
  if (cancelled?.used_by)
    throw new HttpError('invite_invalid', 'This invite has been used. Remove the member instead.');
}

/** Somebody who loses their rights must not keep a way back, in any account: the codes they made or entered end. */
export async function revokeInvitesKnownTo(trx: Db, { projectId, userId }: Member): Promise<void> {
  const entered = trx.selectFrom('invite_bars').select('code').where('user_id', '=', userId);
  await trx
    .deleteFrom('invites')
    .where('project_id', '=', projectId)
    .where('used_by', 'is', null)
    .where((invite) => invite('created_by', '=', userId).or('code', 'in', entered))
    .execute();
}

/** Keeps this member from ever using one invite, or any that the project has so far. */
export async function barFromInvites(trx: Db, { projectId, userId }: Member, id?: string): Promise<void> {
  const invites = trx
    .selectFrom('invites')
    .innerJoin('memberships', 'memberships.project_id', 'invites.project_id')
    .select(['user_id', 'code'])
    .where('invites.project_id', '=', projectId)
    .where('user_id', '=', userId);
  await trx
    .insertInto('invite_bars')
    .columns(['user_id', 'code'])
    .expression(id === undefined ? invites : invites.where('id', '=', id))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
