import type { FastifyRequest } from 'fastify';
import { Invite, Offer } from '@/models/schemas/invites';
import { isStorableText } from '@/models/text';
import type { Role } from '@/models/types';
import type { Routes } from '../context';
import { once } from '../http/once';
import { listOf, noContent, object, optionalText, projectParams, requestId, role, text } from '../http/schemas';
import { readSetup } from '../plan/setup-rows';
import { requireMember, requirePlanner, withLockedProject } from './access';
import { cancelInvite, createInvite, listInvites } from './invites';
import { admit, describeAdmission, findAdmission, inviteInvalid, lockAdmission, type Admission } from './joining';
import { checkInviteSeat } from './seats';

// A code travels in a body, never in an address, which proxies log.
const codeBody = object({ code: text });

export const inviteRoutes: Routes = (app, { db, clock, live, guesses }) => {
  async function requireAdmission(request: FastifyRequest, code: string): Promise<Admission> {
    const { userId } = request;
    const found = await guesses.invite(request, { account: userId }, () =>
      findAdmission(db, code, clock.now(), userId),
    );
    if (!found) throw inviteInvalid();
    return found;
  }

  app.get<{ Params: { id: string } }>(
    '/projects/:id/invites',
    {
      schema: {
        summary: 'List the invites that can still be used, newest first (planners only)',
        params: projectParams,
        response: { 200: object({ invites: listOf(Invite) }) },
      },
    },
    async ({ userId, params }) => {
      const access = await requireMember(db, params.id, userId, clock.now());
      requirePlanner(access);
      return { invites: await listInvites(db, await readSetup(db, access.project), userId, clock.now()) };
    },
  );

  app.post<{
    Params: { id: string };
    Body: { role: Role; companyId?: string | null; foremanId?: string | null; requestId?: string };
  }>(
    '/projects/:id/invites',
    {
      schema: {
        summary: 'Make an invite code, good once and for 7 days (planners only)',
        params: projectParams,
        body: object(
          { role },
          {
            companyId: { ...optionalText, description: 'Needed for a lastPlanner.' },
            foremanId: { ...optionalText, description: 'The foreman without an account whose promises it hands over.' },
            requestId,
          },
        ),
        response: { 200: Invite },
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

  app.delete<{ Params: { id: string; inviteId: string } }>(
    '/projects/:id/invites/:inviteId',
    {
      schema: {
        summary: 'Cancel an invite (planners only)',
        params: object({ id: text, inviteId: text }),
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

  app.post<{ Body: { code: string } }>(
    '/invites/preview',
    {
      schema: {
        summary: 'Say what a code would give, without joining',
        body: codeBody,
        response: { 200: Offer },
      },
    },
    async (request) => {
      const found = await requireAdmission(request, request.body.code);
      return describeAdmission(
        await db.transaction().execute((trx) => lockAdmission(trx, found, request.userId, clock.now())),
      );
    },
  );

  app.post<{ Body: { code: string } }>(
    '/invites/redeem',
    { schema: { summary: 'Join a project', body: codeBody, response: { 200: object({ projectId: text }) } } },
    async (request) => {
      const found = await requireAdmission(request, request.body.code);
      const { projectId } = found.invite;
      await db.transaction().execute((trx) => admit(trx, found, request.userId, clock.now()));
      live.announce(projectId);
      return { projectId };
    },
  );
};
