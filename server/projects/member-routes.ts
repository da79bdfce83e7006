import type { Updateable } from 'kysely';
import type { Member } from '@/models/types';
import type { Routes } from '../context';
import type { Db, MembershipsTable } from '../db/tables';
import { HttpError } from '../http/errors';
import { memberSchema, noContent, object, optionalText, role, text } from '../http/schemas';
import { findAccess, noteTeamChange, requirePlanner, withLockedProject } from './access';
import { revokeInvitesOf } from './invites';
import { checkSeat, type Seat } from './seats';

type Params = { id: string; userId: string };

const URL_PATTERN = '/projects/:id/members/:userId';
const params = object({ id: text, userId: text });

export const memberRoutes: Routes = (app, { db, clock, live }) => {
  async function getMember(trx: Db, { id, userId }: Params): Promise<Member> {
    const access = await findAccess(trx, id, userId, clock.now());
    if (!access) throw new HttpError('not_found', 'This person is not a member of the project.');
    return access.member;
  }

  app.patch<{ Params: Params; Body: Partial<Seat> }>(
    URL_PATTERN,
    {
      schema: {
        summary: "Change a member's role or company (planners only)",
        params,
        body: object({}, { role, companyId: optionalText }),
        response: { 200: memberSchema },
      },
    },
    async ({ userId, params, body }) => {
      const changed = await withLockedProject(db, params.id, userId, clock.now(), async (trx, access) => {
        requirePlanner(access);
        const member = await getMember(trx, params);
        const { role = member.role, companyId = member.companyId } = body;
        if (role !== 'planner' && member.userId === access.project.ownerId) {
          throw new HttpError('forbidden', "The project's owner stays a planner.");
        }
        // Only a last-planner needs the company that they already have to be a live one.
        if (role === 'lastPlanner' || companyId !== member.companyId)
          await checkSeat(trx, params.id, { role, companyId });
        await updateMember(trx, member, { role, company_id: companyId });
        if (role !== 'planner') await revokeInvitesOf(trx, member);
        return { ...member, role, companyId };
      });
      live.announce(params.id);
      return changed;
    },
  );

  app.delete<{ Params: Params }>(
    URL_PATTERN,
    { schema: { summary: 'Remove a member (planners only), or leave', params, response: noContent } },
    async ({ userId, params }, reply) => {
      await withLockedProject(db, params.id, userId, clock.now(), async (trx, access) => {
        if (params.userId !== userId) requirePlanner(access);
        if (params.userId === access.project.ownerId) {
          throw new HttpError(
            'forbidden',
            "The project's owner cannot leave or be removed, but can delete the project.",
          );
        }
        const member = await getMember(trx, params);
        await updateMember(trx, member, { deleted: 1 });
        await revokeInvitesOf(trx, member);
      });
      live.dismiss(params.id, params.userId);
      return reply.code(204).send();
    },
  );
};

async function updateMember(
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
