import { Type } from '@sinclair/typebox';
import { Project, ProjectListing } from '@/models/schemas/setup';
import { List, Text, Weekday } from '@/models/schemas/values';
import { LIMITS } from '@/constants/limits';
import { isTimeZone } from '@/models/plan/weeks';
import type { Routes } from '../context';
import { HttpError, invalidField, ProjectGone } from '../http/errors';
import { checkName } from '../http/fields';
import { once } from '../http/once';
import { noContent, projectParams, requestId } from '../http/schemas';
import { listProjects, requireMember, withLockedProject } from './access';
import { deleteProject, insertProject } from './projects';
import { purgeDeletedProjects } from './purge';

export const projectRoutes: Routes = (app, { db, clock, live }) => {
  app.get(
    '/projects',
    {
      schema: {
        summary: "List one's projects",
        response: { 200: Type.Object({ projects: List(ProjectListing) }) },
      },
    },
    async ({ userId }) => ({ projects: await listProjects(db, userId, clock.now()) }),
  );

  app.post(
    '/projects',
    {
      schema: {
        summary: "Create a project, on one's own subscription",
        body: Type.Object({
          name: Text,
          weekStartDay: Weekday,
          timeZone: Type.String({ description: 'Such as Europe/Madrid.' }),
          requestId,
        }),
        response: { 200: Project },
      },
    },
    async (request) => {
      const {
        userId,
        body: { name, weekStartDay, timeZone },
      } = request;
      checkName('name', name, LIMITS.projectName);
      if (!isTimeZone(timeZone)) throw invalidField('timeZone', 'must be a time zone such as Europe/Madrid.');
      const [project, now] = [{ name, weekStartDay, timeZone }, clock.now()];
      return db.transaction().execute(async (trx) => {
        const id = await once(trx, request, now, () => insertProject(trx, userId, project, now));
        return (await requireMember(trx, id, userId, now)).project;
      });
    },
  );

  app.delete(
    '/projects/:id',
    { schema: { summary: 'Delete a project for good (its owner only)', params: projectParams, response: noContent } },
    async ({ userId, params: { id } }, reply) => {
      await withLockedProject(db, id, userId, clock.now(), async (trx, { project }) => {
        if (project.ownerId !== userId) throw new HttpError('forbidden', "Only the project's owner can delete it.");
        await deleteProject(trx, id);
      }).catch((error: unknown) => {
        // A retry finds it gone already.
        if (!(error instanceof ProjectGone && error.cause === 'deleted')) throw error;
      });
      live.announce(id);
      await purgeDeletedProjects(db);
      return reply.code(204).send();
    },
  );
};
