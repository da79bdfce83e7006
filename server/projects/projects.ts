import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/constants/limits';
import { cleanText } from '@/models/text';
import type { Instant, Project } from '@/models/types';
import { isActive } from '../accounts/subscriptions';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { listMembers } from './access';

/** Resolves to the new project's id. */
export async function insertProject(
  trx: Db,
  ownerId: string,
  { name, weekStartDay, timeZone }: Pick<Project, 'name' | 'weekStartDay' | 'timeZone'>,
  now: Instant,
): Promise<string> {
  await requireRoom(trx, ownerId, now);
  const id = randomUUID();
  await trx
    .insertInto('projects')
    .values({
      id,
      name: cleanText(name),
      owner_id: ownerId,
      week_start_day: weekStartDay,
      week_start_days: JSON.stringify([weekStartDay]),
      time_zone: timeZone,
      created_at: now,
      updated_at: now,
    })
    .execute();
  await trx
    .insertInto('memberships')
    .values({ project_id: id, user_id: ownerId, role: 'planner', joined_at: now, deleted: 0 })
    .execute();
  return id;
}

async function requireRoom(trx: Db, ownerId: string, now: Instant): Promise<void> {
  // Read by a write, which makes the owner's requests take turns, so that a burst cannot pass the limit together.
  const owner = await trx
    .updateTable('users')
    .set((row) => ({ subscribed_until: row.ref('subscribed_until') }))
    .where('id', '=', ownerId)
    .returning('subscribed_until')
    .executeTakeFirstOrThrow();
  if (!isActive(owner.subscribed_until, now))
    throw new HttpError('subscription_lapsed', 'Creating a project takes your own subscription. Choose a plan first.');
  const owned = await trx.selectFrom('projects').select('id').where('owner_id', '=', ownerId).execute();
  if (owned.length >= LIMITS.projectsPerOwner)
    throw new HttpError(
      'too_many_projects',
      `An account can own ${LIMITS.projectsPerOwner} projects. Delete one first.`,
    );
}

/**
 * Leaves a tombstone for each member, so that their devices can tell this from a project that a restore has lost.
 * Nobody can then reach the plan. Call `purgeDeletedProjects` after the transaction.
 */
export async function deleteProject(trx: Db, projectId: string): Promise<void> {
  for (const { userId, deleted } of await listMembers(trx, projectId)) {
    await trx
      .insertInto('tombstones')
      .values({ user_id: userId, project_id: projectId, cause: deleted ? 'removed' : 'deleted' })
      .execute();
  }
  for (const table of ['invites', 'memberships'] as const)
    await trx.deleteFrom(table).where('project_id', '=', projectId).execute();
}
