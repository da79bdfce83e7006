import { writesToPromise } from '@/models/changes/steps/step';
import { idsOf } from '@/models/lists';
import { referencesIn } from '@/models/plan/kinds';
import type { Change } from '@/models/types';
import type { QueueEntry, StoredRefusal } from '../../storage/queueStore';
import type { QueueItem } from '../types';

export type QueuedEntry = QueueItem & { entry: QueueEntry };

/** What would not exist without this change: itself, its target, or its activity's promise for a week. */
function provides({ change }: QueueEntry): string[] {
  const week = change.kind === 'activity' && change.set.committedWeek;
  return [change.id, ...(change.creates ? [change.targetId] : []), ...(week ? [`${change.targetId}/${week}`] : [])];
}

function needs({ change }: QueueEntry): unknown[] {
  const writesPromise = change.kind === 'activity' && writesToPromise(change);
  return [
    change.targetId,
    change.undoes,
    ...idsOf(referencesIn(change)),
    writesPromise && `${change.targetId}/${change.week}`,
  ];
}

/** Neighbours with the same `together` stand or fall as one. Every other change is a run by itself. */
export function* runsOf<Item extends { change: Change }>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0, end = 1; start < items.length; start = end++) {
    const { together } = items[start].change;
    while (together && items[end]?.change.together === together) end++;
    yield items.slice(start, end);
  }
}

/** A refused change holds back only its run, and the changes that depend on that. */
export function classify(entries: readonly QueueEntry[], refusals: ReadonlyMap<string, StoredRefusal>): QueuedEntry[] {
  const blocked = new Set<unknown>();
  const items: QueuedEntry[] = [];
  for (const run of runsOf(entries)) {
    // What a restored server once accepted may have relied on somebody else's change, so the server judges it.
    const held =
      blocked.size > 0 && run.some((entry) => !entry.resent && needs(entry).some((need) => blocked.has(need)));
    const problems = run.flatMap(({ change }) => refusals.get(change.id)?.problem ?? []);
    const problem = problems.find(({ code }) => code !== 'split_refused') ?? problems.at(0);
    for (const entry of run) {
      const { change } = entry;
      if (held || problem) for (const name of provides(entry)) blocked.add(name);
      // A later commit to the same week makes the promise after all.
      else if (blocked.size > 0) for (const name of provides(entry)) blocked.delete(name);
      if (held) items.push({ entry, change, state: 'held' });
      else items.push(problem ? { entry, change, state: 'refused', problem } : { entry, change, state: 'pending' });
    }
  }
  return items;
}
