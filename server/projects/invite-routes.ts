import type { Role } from '@/models/types';
import type { Routes } from '../context';
import { instant, object, optionalText, projectParams, role, text } from '../http/schemas';
import { requirePlanner, withLockedProject } from './access';
import { acceptInvite, createInvite, findInvite, inviteInvalid } from './invites';
import { checkSeat } from './seats';

const inviteSchema = object({
  code: text,
  projectId: text,
  role,
  companyId: optionalText,
  expiresAt: instant,
  usedBy: optionalText,
});

export const inviteRoutes: Routes = (app, { db, clock, live, guesses }) => {
  app.post<{ Params: { id: string }; Body: { role: Role; companyId?: string | null } }>(
    '/projects/:id/invites',
    {
      schema: {
        summary: 'Make an invite code, good once and for 7 days (planners only)',
        params: projectParams,
        body: object({ role }, { companyId: { ...optionalText, description: 'Needed for a lastPlanner.' } }),
        response: { 200: inviteSchema },
      },
    },
    ({ userId, params, body }) =>
      withLockedProject(db, params.id, userId, clock.now(), async (trx, access) => {
        const seat = { role: body.role, companyId: body.companyId ?? null };
        requirePlanner(access);
        await checkSeat(trx, params.id, seat);
        return createInvite(trx, access.member, seat, clock.now());
      }),
  );

  app.post<{ Body: { code: string } }>(
    '/invites/redeem',
    {
      schema: {
        summary: 'Join a project',
        body: object({ code: text }),
        response: { 200: object({ projectId: text }) },
      },
    },
    async (request) => {
      const { userId, body } = request;
      const invite = await guesses.invite(request, userId, () => findInvite(db, body.code, clock.now(), userId));
      if (!invite) throw inviteInvalid();
      await db.transaction().execute((trx) => acceptInvite(trx, invite, { userId, atSignUp: false }, clock.now()));
      live.announce(invite.project_id);
      return { projectId: invite.project_id };
    },
  );
};
