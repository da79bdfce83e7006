import { sql, type Selectable } from 'kysely';
import { isStorableText } from '@/models/text';
import type { Instant, Member, Project, ProjectListing } from '@/models/types';
import { isActive } from '../accounts/subscriptions';
import { toIso } from '../clock';
import type { Db, MembershipsTable, ProjectsTable } from '../db/tables';
import { HttpError, ProjectGone } from '../http/errors';

export interface Access {
  project: Project;
  member: Member;
  /** The number and tag of the project's last change. */
  seq: number;
  tag: string;
  teamSeq: number;
  logBytes: number;
}

type MemberRow = Selectable<MembershipsTable> & { display_name: string };
type AccessRow = Selectable<ProjectsTable> & MemberRow & { subscribed_until: Instant | null };

/** The same answer as for a project that does not exist, so that ids cannot be probed. */
const noSuchProject = (): HttpError =>
  new HttpError('not_found', 'This project does not exist, or you are not a member of it.');

export async function findAccess(db: Db, projectId: string, userId: string, now: Instant): Promise<Access | undefined> {
  if (!isStorableText(projectId) || !isStorableText(userId)) return undefined;
  const row = await selectAccess(db, userId).where('memberships.project_id', '=', projectId).executeTakeFirst();
  return row && toAccess(row, now);
}

/** One query. Throws 404 unless the user is a current member. */
export async function requireMember(db: Db, projectId: string, userId: string, now: Instant): Promise<Access> {
  const access = await findAccess(db, projectId, userId, now);
  if (!access) throw await explainAbsence(db, projectId, userId);
  return access;
}

/** Only somebody who was a member learns what became of a project. */
async function explainAbsence(db: Db, projectId: string, userId: string): Promise<HttpError> {
  if (!isStorableText(projectId)) return noSuchProject();
  const gone = await db
    .selectFrom('tombstones')
    .select('cause')
    .where('user_id', '=', userId)
    .where('project_id', '=', projectId)
    .unionAll(
      db
        .selectFrom('memberships')
        .select(sql.lit('removed' as const).as('cause'))
        .where('user_id', '=', userId)
        .where('project_id', '=', projectId)
        .where('deleted', '=', 1),
    )
    .executeTakeFirst();
  return gone ? new ProjectGone(gone.cause) : noSuchProject();
}

export function requirePlanner({ member }: Access): void {
  if (member.role !== 'planner') throw new HttpError('forbidden', 'Only a planner can do this. Ask one.');
}

/**
 * Makes the project's writers take turns until the transaction ends. Call it first: as a write, it takes the row lock
 * in PostgreSQL and the write lock in SQLite, which refuses to upgrade a read that another process has overtaken.
 */
export async function lockProject(trx: Db, projectId: string): Promise<void> {
  if (!isStorableText(projectId)) throw noSuchProject();
  await trx
    .updateTable('projects')
    .set((row) => ({ seq: row.ref('seq') }))
    .where('id', '=', projectId)
    .execute();
}

/** Call it in the transaction that changes a member, so that each device's next difference carries the members. */
export async function noteTeamChange(trx: Db, projectId: string): Promise<void> {
  await trx
    .updateTable('projects')
    .set((row) => ({ team_seq: row.ref('seq') }))
    .where('id', '=', projectId)
    .execute();
}

/**
 * A cursor from after the team's last change came with the members as they still are. A restore can undo a change of
 * the team and leave that cursor valid, so a device that has missed nothing else, as at a poll, gets them anyway.
 */
export const knowsTeam = ({ teamSeq, seq }: Access, cursorSeq: number): boolean =>
  cursorSeq > teamSeq && cursorSeq < seq;

/** Runs `work` in a transaction under the project's lock, with the caller's rights as they stand under it. */
export function withLockedProject<Result>(
  db: Db,
  projectId: string,
  userId: string,
  now: Instant,
  work: (trx: Db, access: Access) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await lockProject(trx, projectId);
    return work(trx, await requireMember(trx, projectId, userId, now));
  });
}

/** Oldest first. */
export async function listProjects(db: Db, userId: string, now: Instant): Promise<ProjectListing[]> {
  const rows = await selectAccess(db, userId).orderBy('projects.created_at').orderBy('projects.id').execute();
  return rows.map((row) => toAccess(row, now)).map(({ project, member }) => ({ ...project, role: member.role }));
}

/** Former members too, marked `deleted`. */
export async function listMembers(db: Db, projectId: string): Promise<Member[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .selectAll('memberships')
    .select('users.display_name')
    .where('project_id', '=', projectId)
    .orderBy('joined_at')
    .orderBy('user_id')
    .execute();
  return rows.map(toMember);
}

function selectAccess(db: Db, userId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('projects', 'projects.id', 'memberships.project_id')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .innerJoin('users as owners', 'owners.id', 'projects.owner_id')
    .selectAll(['memberships', 'projects'])
    .select(['users.display_name', 'owners.subscribed_until'])
    .where('memberships.user_id', '=', userId)
    .where('memberships.deleted', '=', 0);
}

function toAccess(row: AccessRow, now: Instant): Access {
  const { seq, tag, team_seq: teamSeq, log_bytes: logBytes } = row;
  return { project: toProject(row, now), member: toMember(row), seq, tag, teamSeq, logBytes };
}

function toProject(row: AccessRow, now: Instant): Project {
  return {
    id: row.id,
    name: row.name,
    weekStartDay: row.week_start_day,
    weekStartDays: JSON.parse(row.week_start_days),
    timeZone: row.time_zone,
    ...JSON.parse(row.extras),
    ownerId: row.owner_id,
    subscribed: isActive(row.subscribed_until, now),
    createdAt: toIso(row.created_at),
    updatedAt: toIso(row.updated_at),
    rev: row.rev,
  };
}

function toMember(row: MemberRow): Member {
  return {
    projectId: row.project_id,
    userId: row.user_id,
    displayName: row.display_name,
    role: row.role,
    companyId: row.company_id,
    joinedAt: toIso(row.joined_at),
    deleted: row.deleted === 1,
    ...(row.foreman_ids !== '[]' && { foremanIds: JSON.parse(row.foreman_ids) }),
    ...(row.past_seats !== '[]' && { pastSeats: JSON.parse(row.past_seats) }),
  };
}
