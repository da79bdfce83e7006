import { reassignmentsOf, setupRowOf } from '@/models/changes/applySetupChange';
import { seqOf } from '@/models/changes/cursor';
import type { ProblemCode } from '@/models/problems';
import { memberOf } from '@/models/plan/setup';
import type { Change } from '@/models/types';
import type { QueueEntry, StoredRefusal } from '../../storage/queueStore';
import type { Replica } from '../snapshot/replica';
import { type QueuedEntry, runsOf } from './queueItems';

/** What a refused change lacked may come from another device, when all of them refill a restored server. */
const MAY_COME_LATER: ProblemCode[] = ['unknown_id', 'no_promise'];

/** Changes whenever what the user may do could have changed: their role, their company, or a merge of companies. */
export function rightsIn({ setup, cursor }: Replica, userId: string): string | undefined {
  if (!setup || !cursor) return undefined;
  const member = memberOf(setup, userId);
  return `${member?.role}/${member?.companyId}/${reassignmentsOf(setup).length}`;
}

/** Whether anything has happened since the refusal that could give another answer. */
export function mayPassNow({ change }: QueueEntry, refusal: StoredRefusal, replica: Replica, userId: string): boolean {
  const { setup, cursor, activities } = replica;
  if (!setup || !cursor) return false;
  if (refusal.rights !== rightsIn(replica, userId)) return true;
  if (refusal.cursor === cursor) return false;
  // What has changed the target may even be this change, from a copy of its request that the network delivered late.
  const target = change.kind === 'activity' ? activities.get(change.targetId) : setupRowOf(setup, change);
  return MAY_COME_LATER.includes(refusal.problem.code) || seqOf(target?.rev ?? undefined) > seqOf(refusal.cursor);
}

/** The changes with these ids, and those that stand or fall with them. */
export function withTheirRuns(items: readonly QueuedEntry[], changeIds: readonly string[]): QueuedEntry[] {
  const ids = new Set(changeIds);
  return [...runsOf(items)].filter((run) => run.some(({ change }) => ids.has(change.id))).flat();
}

/** Those changes with their runs, and what means nothing without them: their Undos, and edits of what they made. */
export function discardedWith<Item extends { change: Change }>(
  items: readonly Item[],
  changeIds: readonly string[],
): Item[] {
  const ids = new Set<unknown>(changeIds);
  const creationUndone = new Set<string>();
  const goes = ({ change }: Item): boolean =>
    ids.has(change.id) || ids.has(change.undoes) || (!change.creates && creationUndone.has(change.targetId));
  return [...runsOf(items)].flatMap((run) => {
    const isDiscarded = run.some(goes);
    for (const { change } of run) {
      if (isDiscarded) ids.add(change.id);
      if (change.creates) creationUndone[isDiscarded ? 'add' : 'delete'](change.targetId);
    }
    return isDiscarded ? run : [];
  });
}

/** Changes that the server has not taken and that their author has undone, with their Undos: nothing is left to ask. */
export function refusedAndUndone(items: readonly QueuedEntry[]): QueueEntry[] {
  const byId = new Map(items.map((item) => [item.change.id, item]));
  return items.flatMap(({ entry, change, problem }) => {
    if (!change.undoes) return [];
    const undone = byId.get(change.undoes);
    // What a restored server once had may have others' work on it, and then its Undo lost. Nothing builds on a merge.
    const isMerge = change.kind === 'company' && (!undone || 'reassignTo' in undone.change.set);
    if ((entry.resent || undone?.entry.resent) && !isMerge) return [];
    // The change goes first, so a kill can leave only its Undo, which the server then does not know.
    if (!undone) return problem?.code === 'unknown_id' ? entry : [];
    return undone.state === 'pending' ? [] : [undone.entry, entry];
  });
}
