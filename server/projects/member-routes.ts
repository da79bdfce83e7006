import { Type, type Static } from '@sinclair/typebox';
import { Member } from '@/models/schemas/setup';
import { List, Text } from '@/models/schemas/values';
import type { Routes } from '../context';
import type { Db } from '../db/tables';
import { HttpError, ProjectGone } from '../http/errors';
import { noContent, projectParams } from '../http/schemas';
import { readSetup } from '../plan/store/setup-rows';
import { listMembers, requireMember, requirePlanner, withLockedProject } from './access';
import { revokeInvitesKnownTo } from './invites';
import { checkSeat } from './seats';
import { listMembersWithEmail, removeMember, updateMember } from './team';

const URL_PATTERN = '/projects/:id/members/:userId';
const params = Type.Object({ id: Text, userId: Text });
const SEAT_FIELDS = ['role', 'companyId'] as const;
const seat = Type.Partial(Type.Pick(Member, SEAT_FIELDS));

const PlainMember = Type.Omit(Member, ['pastSeats']);

const notAMember = (): HttpError => new HttpError('not_found', 'This person is not a member of the project.');

/** A former member too. */
async function getMember(trx: Db, { id, userId }: Static<typeof params>): Promise<Static<typeof Member>> {
  const member = (await listMembers(trx, id)).find((each) => each.userId === userId);
  if (!member) throw notAMember();
  return member;
}

export const memberRoutes: Routes = (app, { db, clock, live }) => {
  app.get(
    '/projects/:id/members',
    {
      schema: {
        summary: 'List the members with their email addresses (planners only)',
        params: projectParams,
        response: { 200: Type.Object({ members: List(Type.Object({ ...PlainMember.properties, email: Text })) }) },
      },
    },
    async ({ userId, params }) => {
      requirePlanner(await requireMember(db, params.id, userId, clock.now()));
      return { members: await listMembersWithEmail(db, params.id) };
    },
  );

  app.patch(
    URL_PATTERN,
    {
      schema: {
        summary: "Change a member's role or company (planners only)",
        params,
        body: Type.Object({
          ...seat.properties,
          was: Type.Optional({
            ...seat,
            description: 'What the caller means to replace. If that has changed, nothing is saved.',
          }),
        }),
        response: { 200: PlainMember },
      },
    },
    async ({ userId, params, body }) => {
      const changed = await withLockedProject(db, params.id, userId, clock.now(), async (trx, access) => {
        requirePlanner(access);
        const member = await getMember(trx, params);
        if (member.deleted) throw notAMember();
        const { role = member.role, companyId = member.companyId, was = {} } = body;
        // A retry finds the new value there.
        if (SEAT_FIELDS.some((field) => field in was && ![was[field], body[field]].includes(member[field])))
          throw new HttpError('changed_meanwhile', 'Somebody has changed this member meanwhile. Read them again.');
        if (role !== 'planner' && member.userId === access.project.ownerId) {
          throw new HttpError('forbidden', "The project's owner stays a planner.");
        }
        // Only a last-planner needs the company that they already have to be a live one.
        if (role === 'lastPlanner' || companyId !== member.companyId)
          checkSeat(await readSetup(trx, access.project), { role, companyId });
        if (role !== member.role || companyId !== member.companyId)
          await updateMember(trx, member, { role, company_id: companyId }, clock.now());
        if (role !== member.role && role !== 'planner') await revokeInvitesKnownTo(trx, member);
        return { ...member, role, companyId };
      });
      live.announce(params.id);
      return changed;
    },
  );

  app.delete(
    `${URL_PATTERN}/foremen/:foremanId`,
    {
      schema: {
        summary: "Give back a foreman's name that a member, or a former one, has taken over (planners only)",
        params: Type.Object({ ...params.properties, foremanId: Text }),
        response: noContent,
      },
    },
    async ({ userId, params }, reply) => {
      await withLockedProject(db, params.id, userId, clock.now(), async (trx, access) => {
        requirePlanner(access);
        const member = await getMember(trx, params);
        const kept = (member.foremanIds ?? []).filter((id) => id !== params.foremanId);
        await updateMember(trx, member, { foreman_ids: JSON.stringify(kept) }, clock.now());
      });
      live.announce(params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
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
        // A retry finds them gone already.
        if (!member.deleted) await removeMember(trx, member, clock.now());
      }).catch((error: unknown) => {
        if (!(error instanceof ProjectGone && params.userId === userId)) throw error;
      });
      live.dismiss(params.id, params.userId);
      return reply.code(204).send();
    },
  );
};
