import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/constants/limits';
import { cleanText } from '@/models/text';
import { isTimeZone } from '@/models/plan/weeks';
import { getSubscription } from '../accounts/subscriptions';
import type { Routes } from '../context';
import { HttpError, invalidField } from '../http/errors';
import { checkName } from '../http/fields';
import { listOf, noContent, object, projectFields, projectParams, role, text, weekday } from '../http/schemas';
import { listProjects, requireMember, withLockedProject } from './access';

export const projectRoutes: Routes = (app, { db, clock, live }) => {
  app.get(
    '/projects',
    {
      schema: {
        summary: "List one's projects",
        response: { 200: object({ projects: listOf(object({ ...projectFields, role })) }) },
      },
    },
    async ({ userId }) => ({ projects: await listProjects(db, userId, clock.now()) }),
  );

  app.post<{ Body: { name: string; weekStartDay: number; timeZone: string } }>(
    '/projects',
    {
      schema: {
        summary: "Create a project, on one's own subscription",
        body: object({
          name: text,
          weekStartDay: weekday,
          timeZone: { ...text, description: 'Such as Europe/Madrid.' },
        }),
        response: { 200: object(projectFields) },
      },
    },
    async ({ userId, body: { name, weekStartDay, timeZone } }) => {
      checkName('name', name, LIMITS.projectName);
      if (!isTimeZone(timeZone)) throw invalidField('timeZone', 'must be a time zone such as Europe/Madrid.');
      const [id, now] = [randomUUID(), clock.now()];
      if ((await getSubscription(db, userId, now)).status !== 'active') {
        throw new HttpError(
          'subscription_lapsed',
          'Creating a project takes your own subscription. Choose a plan first.',
        );
      }
      return db.transaction().execute(async (trx) => {
        await trx
          .insertInto('projects')
          .values({
            id,
            name: cleanText(name),
            owner_id: userId,
            week_start_day: weekStartDay,
            week_start_days: JSON.stringify([weekStartDay]),
            time_zone: timeZone,
            created_at: now,
            updated_at: now,
          })
          .execute();
        await trx
          .insertInto('memberships')
          .values({ project_id: id, user_id: userId, role: 'planner', joined_at: now, deleted: 0 })
          .execute();
        return (await requireMember(trx, id, userId, now)).project;
      });
    },
  );

  app.delete<{ Params: { id: string } }>(
    '/projects/:id',
    { schema: { summary: 'Delete a project for good (its owner only)', params: projectParams, response: noContent } },
    async ({ userId, params: { id } }, reply) => {
      await withLockedProject(db, id, userId, clock.now(), async (trx, { project }) => {
        if (project.ownerId !== userId) throw new HttpError('forbidden', "Only the project's owner can delete it.");
        await trx.deleteFrom('projects').where('id', '=', id).execute();
      });
      live.announce(id);
      return reply.code(204).send();
    },
  );
};
