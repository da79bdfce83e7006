import { Type } from '@sinclair/typebox';
import { User } from '@/models/schemas/setup';
import { Text } from '@/models/schemas/values';
import { cleanText } from '@/models/text';
import { matchCredentials } from '../auth/credentials';
import type { Routes } from '../context';
import { HttpError } from '../http/errors';
import { checkName, checkPassword } from '../http/fields';
import { noContent } from '../http/schemas';
import { listProjects, noteTeamChange } from '../projects/access';
import { getUser, hasSetPassword, replacePassword } from './users';

const response = { 200: Type.Object({ user: User }) };

export const accountRoutes: Routes = (app, context) => {
  const { db, clock, live, passwords, guesses } = context;

  app.get('/account', { schema: { summary: "Read one's own account", response } }, async ({ userId }) => ({
    user: await getUser(db, userId),
  }));

  app.patch(
    '/account',
    { schema: { summary: "Change one's name", body: Type.Object({ displayName: Text }), response } },
    async ({ userId, body }) => {
      checkName('displayName', body.displayName);
      const projects = await db.transaction().execute(async (trx) => {
        await trx
          .updateTable('users')
          .set({ display_name: cleanText(body.displayName) })
          .where('id', '=', userId)
          .execute();
        const projects = await listProjects(trx, userId, clock.now());
        for (const { id } of projects) await noteTeamChange(trx, id);
        return projects;
      });
      for (const { id } of projects) live.announce(id);
      return { user: await getUser(db, userId) };
    },
  );

  app.post(
    '/account/password',
    {
      schema: {
        summary: "Change one's password and end all other sessions",
        body: Type.Object({ currentPassword: Text, newPassword: Text }),
        response: noContent,
      },
    },
    async (request, reply) => {
      const { userId, sessionId, body } = request;
      checkPassword('newPassword', body.newPassword);
      const { email } = await getUser(db, userId);
      const verdict = await guesses.password(request, { account: email, device: sessionId }, async () => {
        if (await matchCredentials(context, { email, password: body.currentPassword })) return 'change';
        const mayBeRetry = await hasSetPassword(db, sessionId);
        return mayBeRetry && (await matchCredentials(context, { email, password: body.newPassword }))
          ? 'done'
          : undefined;
      });
      if (!verdict) throw new HttpError('wrong_password', 'The current password is wrong.');
      if (verdict === 'change')
        live.endSessions(await replacePassword(db, userId, await passwords.hash(body.newPassword), sessionId));
      return reply.code(204).send();
    },
  );
};
