import type { FastifyRequest } from 'fastify';
import { Type } from '@sinclair/typebox';
import { List, OrNull, Text } from '@/models/schemas/values';
import { inviteSchema, offerSchema } from '@/models/schemas/invites';
import { isStorableText } from '@/models/text';
import { Role } from '@/models/schemas/setup';
import type { Routes } from '../context';
import { once } from '../http/once';
import { noContent, projectParams, requestId } from '../http/schemas';
import { readSetup } from '../plan/store/setup-rows';
import { requireMember, requirePlanner, withLockedProject } from './access';
import { cancelInvite, createInvite, listInvites } from './invites';
import { admit, describeAdmission, findAdmission, inviteInvalid, lockAdmission, type Admission } from './joining';
import { checkInviteSeat } from './seats';

// A code travels in a body, never in an address, which proxies log.
const codeBody = Type.Object({ code: Text });
const optionalId = (description: string) => Type.Optional(OrNull(Type.String({ description })));

export const inviteRoutes: Routes = (app, { db, clock, live, guesses }) => {
  async function requireAdmission(request: FastifyRequest, code: string): Promise<Admission> {
    const { userId } = request;
    const found = await guesses.invite(request, { account: userId }, () =>
      findAdmission(db, code, clock.now(), userId),
    );
    if (!found) throw inviteInvalid();
    return found;
  }

  app.get(
    '/projects/:id/invites',
    {
      schema: {
        summary: 'List the invites that can still be used, newest first (planners only)',
        params: projectParams,
        response: { 200: Type.Object({ invites: List(inviteSchema) }) },
      },
    },
    async ({ userId, params }) => {
      const access = await requireMember(db, params.id, userId, clock.now());
      requirePlanner(access);
      return { invites: await listInvites(db, await readSetup(db, access.project), userId, clock.now()) };
    },
  );

  app.post(
    '/projects/:id/invites',
    {
      schema: {
        summary: 'Make an invite code, good once and for 7 days (planners only)',
        params: projectParams,
        body: Type.Object({
          role: Role,
          companyId: optionalId('Needed for a lastPlanner.'),
          foremanId: optionalId('The foreman without an account whose promises it hands over.'),
          requestId,
        }),
        response: { 200: inviteSchema },
      },
    },
    async (request) => {
      const invite = await withLockedProject(db, request.params.id, request.userId, clock.now(), (trx, access) => {
        requirePlanner(access);
        return once(trx, request, clock.now(), async () => {
          const { role, companyId = null, foremanId = null } = request.body;
          const seat = checkInviteSeat(await readSetup(trx, access.project), { role, companyId, foremanId });
          return createInvite(trx, access.member, { ...seat, foremanId }, clock.now());
        });
      });
      live.announce(invite.projectId);
      return invite;
    },
  );

  app.delete(
    '/projects/:id/invites/:inviteId',
    {
      schema: {
        summary: 'Cancel an invite (planners only)',
        params: Type.Object({ id: Text, inviteId: Text }),
        response: noContent,
      },
    },
    async ({ userId, params }, reply) => {
      await withLockedProject(db, params.id, userId, clock.now(), async (trx, access) => {
        requirePlanner(access);
        if (isStorableText(params.inviteId)) await cancelInvite(trx, params.id, params.inviteId);
      });
      live.announce(params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/invites/preview',
    {
      schema: {
        summary: 'Say what a code would give, without joining',
        body: codeBody,
        response: { 200: offerSchema },
      },
    },
    async (request) => {
      const found = await requireAdmission(request, request.body.code);
      return describeAdmission(
        await db.transaction().execute((trx) => lockAdmission(trx, found, request.userId, clock.now())),
      );
    },
  );

  app.post(
    '/invites/redeem',
    { schema: { summary: 'Join a project', body: codeBody, response: { 200: Type.Object({ projectId: Text }) } } },
    async (request) => {
      const found = await requireAdmission(request, request.body.code);
      const { projectId } = found.invite;
      await db.transaction().execute((trx) => admit(trx, found, request.userId, clock.now()));
      live.announce(projectId);
      return { projectId };
    },
  );
};
