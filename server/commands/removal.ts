import { live } from '@/models/plan/setup';
import type { Db } from '../db/tables';
import { OperatorError } from '../operator-error';
import { listMembers, listProjects, lockProject } from '../projects/access';
import { deleteProject } from '../projects/projects';
import { purgeDeletedProjects } from '../projects/purge';
import { removeMember } from '../projects/team';
import type { Settings } from '../settings';
import { withUser } from './accounts';
import { requireDatabase, withDatabase } from './database';
import { printable } from './output';

interface Options {
  yes?: boolean;
}

function requireYes({ yes }: Options, what: string): void {
  if (!yes) throw new OperatorError(`This deletes ${printable(what)}, for good. Add --yes to go ahead.`);
}

export function removeProjectCommand(settings: Settings, id: string, options: Options): Promise<void> {
  requireDatabase(settings);
  return withDatabase(settings, async (db) => {
    const project = await db.selectFrom('projects').select('name').where('id', '=', id.trim()).executeTakeFirst();
    if (!project) throw new OperatorError(`No project has the id ${id}. "weekboard projects" lists them.`);
    requireYes(options, `"${project.name}" with its plan and history`);
    await db.transaction().execute(async (trx) => {
      await lockProject(trx, id.trim());
      await deleteProject(trx, id.trim());
    });
    await purgeDeletedProjects(db);
    console.log(`Removed "${printable(project.name)}".`);
  });
}

export function removeUserCommand(settings: Settings, email: string, options: Options): Promise<void> {
  return withUser(settings, email, async (db, { id, email }) => {
    const owned = (await listProjects(db, id, Date.now())).filter(({ ownerId }) => ownerId === id);
    const what =
      owned.length > 0 ? `${email} and their projects: ${owned.map(({ name }) => `"${name}"`).join(', ')}` : email;
    requireYes(options, what);
    await db.transaction().execute((trx) => removeUser(trx, id));
    await purgeDeletedProjects(db);
    console.log(`Removed ${printable(what)}.`);
  });
}

async function removeUser(trx: Db, userId: string): Promise<void> {
  // The id is no email address, so nobody can sign in to this account, and its address is free again.
  await trx
    .updateTable('users')
    .set({ email: userId, password_hash: '', subscribed_until: null })
    .where('id', '=', userId)
    .execute();
  for (const table of ['sessions', 'sign_in_codes', 'known_devices', 'requests'] as const) {
    await trx.deleteFrom(table).where('user_id', '=', userId).execute();
  }
  for (const { id, ownerId } of await listProjects(trx, userId, Date.now())) {
    await lockProject(trx, id);
    const member = live(await listMembers(trx, id)).find((each) => each.userId === userId);
    if (ownerId === userId) await deleteProject(trx, id);
    else if (member) await removeMember(trx, member, Date.now());
  }
  // The name stays while the history of somebody else's project needs it.
  await trx
    .deleteFrom('users')
    .where('id', '=', userId)
    .where('id', 'not in', trx.selectFrom('memberships').select('user_id'))
    .execute();
}
