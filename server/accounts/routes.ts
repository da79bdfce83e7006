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
import { findPasswordHashes, getUser, replacePassword } from './users';

const response = { 200: Type.Object({ user: User }) };

export const accountRoutes: Routes = (app, context) => {
  const { db, clock, live, passwords, guesses } = context;

  async function repeatsLastChange(sessionId: string, currentPassword: string, newPassword: string): Promise<boolean> {
    const hashes = await findPasswordHashes(db, sessionId);
    if (!hashes?.replaced) return false;
    return (
      (await passwords.matches(currentPassword, hashes.replaced)) && passwords.matches(newPassword, hashes.current)
    );
  }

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
      const replacedHash = (await findPasswordHashes(db, sessionId))?.current ?? '';
      const verdict = await guesses.password(request, { account: email, device: sessionId }, async () => {
        if (await matchCredentials(context, { email, password: body.currentPassword })) return 'change';
        return (await repeatsLastChange(sessionId, body.currentPassword, body.newPassword)) ? 'done' : undefined;
      });
      if (!verdict) throw new HttpError('wrong_password', 'The current password is wrong.');
      if (verdict === 'change')
        live.endSessions(
          await replacePassword(db, userId, await passwords.hash(body.newPassword), { sessionId, replacedHash }),
        );
      return reply.code(204).send();
    },
  );
};
