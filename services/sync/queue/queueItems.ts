import { writesToPromise } from '@/models/changes/applyChange';
import type { Entry, StoredRefusal } from '../../storage/queueStore';
import type { QueueItem } from '../types';

export type QueuedEntry = QueueItem & { entry: Entry };

/** What would not exist without this change: its target, or its activity's promise for a week. */
function provides({ change }: Entry): string[] {
  const week = change.kind === 'activity' && change.set.committedWeek;
  return [...(change.creates ? [change.targetId] : []), ...(week ? [`${change.targetId}/${week}`] : [])];
}

function needs({ change }: Entry): unknown[] {
  const { companyId, locationId, wbsId, parentId, reassignTo } = change.set as Record<string, unknown>;
  const writesPromise = change.kind === 'activity' && writesToPromise(change);
  return [
    change.targetId,
    companyId,
    locationId,
    wbsId,
    parentId,
    reassignTo,
    writesPromise && `${change.targetId}/${change.week}`,
  ];
}

/** A refused change holds back only the changes that depend on it. */
export function classify(entries: readonly Entry[], refusals: ReadonlyMap<string, StoredRefusal>): QueuedEntry[] {
  const blocked = new Set<unknown>();
  return entries.map((entry) => {
    const { change } = entry;
    const problem = refusals.get(change.id)?.problem;
    const held = blocked.size > 0 && needs(entry).some((need) => blocked.has(need));
    if (held || problem) for (const name of provides(entry)) blocked.add(name);
    // A later commit to the same week makes the promise after all.
    else if (blocked.size > 0) for (const name of provides(entry)) blocked.delete(name);
    if (held) return { entry, change, state: 'held' };
    return problem ? { entry, change, state: 'refused', problem } : { entry, change, state: 'pending' };
  });
}
