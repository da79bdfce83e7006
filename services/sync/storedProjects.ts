// Syncs the projects that a device stores besides the one on screen. Most of them have not changed.
import * as validators from '@/models/generated/validators';
import { PACKED_FORM, type LiveDifference } from '@/models/packed/messages';
import { parse } from '../storage/format';
import type { DeviceProject } from './deviceProject';
import type { SyncEnvironment } from './types';

/** A project that the server no longer has for this user counts as synced: there is nothing more to try. */
export const syncProject = async (project: DeviceProject, news?: LiveDifference): Promise<boolean> =>
  (await project.syncOnNewConnection(news)) || project.state.getState().absence !== null;

/** Empty when the call fails, so that each project asks for itself and shows what it is told. */
async function askWhichAreUnchanged(
  env: SyncEnvironment,
  projects: readonly DeviceProject[],
): Promise<LiveDifference[]> {
  const cursors = projects.flatMap(({ id, cursor }) => (cursor ? { id, cursor } : []));
  if (cursors.length < 2) return [];
  try {
    const body = { form: PACKED_FORM, projects: cursors };
    return parse(await env.api({ method: 'POST', path: '/projects/unchanged', body }), validators.unchangedProjects)
      .unchanged;
  } catch (error) {
    env.noteFailure('asking which projects have changed', error);
    return [];
  }
}

export async function syncStored(env: SyncEnvironment, projects: readonly DeviceProject[]): Promise<boolean> {
  await Promise.all(projects.map((project) => project.isOpen || project.read()));
  const sending = projects.filter(({ hasPending }) => hasPending).map((project) => syncProject(project));
  const quiet = projects.filter(({ hasPending }) => !hasPending);
  const unchanged = await askWhichAreUnchanged(env, quiet);
  const newsOf = new Map(unchanged.map((news) => [news.difference.project.id, news]));
  const synced = await Promise.all([
    ...sending,
    ...quiet.map((project) => syncProject(project, newsOf.get(project.id))),
  ]);
  return synced.every(Boolean);
}
