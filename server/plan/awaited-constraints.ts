// A constraint must not vanish from a task to which somebody attached it while another person took it away.
import { constraintOf } from '@/models/plan/setup';
import type { Change, Setup } from '@/models/types';
import { joinedJson, parseJoined } from '../db/slices';
import type { Db } from '../db/tables';
import type { Logs, StoredChange } from './store/log';

export const attachedBy = ({ kind, set }: Pick<Change, 'kind' | 'set'>): readonly string[] =>
  kind === 'activity' && 'attach' in set && Array.isArray(set.attach) ? set.attach : [];

const takesAway = ({ kind, set, undoes }: Change): boolean => kind === 'constraint' && Boolean(undoes || set.deleted);

/** The deleted constraints that these changes attach, and the tasks that have waited for one that they take away. */
export async function targetsAcrossLinks(
  db: Db,
  setup: Setup,
  changes: readonly Change[],
  logs: Logs,
): Promise<string[]> {
  const deleted = changes.flatMap(attachedBy).filter((id) => constraintOf(setup, id)?.deleted);
  const makings = changes.filter(takesAway).flatMap(({ targetId }) => logs.get(targetId)?.[0] ?? []);
  if (makings.length === 0) return deleted;
  const leaving = new Set(makings.map(({ targetId }) => targetId));
  const since = makings.reduce((first, { seq }) => Math.min(first, seq), Infinity);
  const links = await db
    .selectFrom('changes')
    .select(joinedJson('body'))
    .where('project_id', '=', setup.project.id)
    .where('seq', '>', since)
    .where('body', 'like', '%"attach":%')
    .execute()
    .then(parseJoined<StoredChange>);
  const awaiting = links.filter((link) => attachedBy(link).some((id) => leaving.has(id)));
  return [...deleted, ...awaiting.map(({ targetId }) => targetId)];
}

/** Whether the link reached the server, from another device, only after the delete was made. */
export const isUnseenBy = (deletion: StoredChange, link: StoredChange): boolean =>
  (link.deviceId !== deletion.deviceId || link.by !== deletion.by) &&
  // A restored server gets everything anew.
  (link.resent ? link.at : link.receivedAt) > deletion.at;
