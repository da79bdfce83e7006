import { groupBy } from '@/models/lists';
import { canMake, inOrderMade, writesToPromise, type Logged } from './change';

const TARGET = 'target';

/** What would not be there without the change: its target, or the promise for a week. */
function providedBy(change: Logged): string[] {
  const week = change.set.committedWeek;
  return [...(canMake(change) ? [TARGET] : []), ...(week ? [week] : [])];
}

function neededBy(change: Logged): string[] {
  if (change.undoes) return [];
  const week = writesToPromise(change) && change.week;
  return [...(canMake(change) ? [] : [TARGET]), ...(week ? [week] : [])];
}

export interface WeighedLog {
  /** In the order made, with no Undo, and nothing that one has taken back. */
  standing: Logged[];
  /** Each change that is taken back, with its Undo. */
  undone: Map<Logged, Logged>;
  /** Each Undo that has lost, with the change that depends on its target. */
  lostUndos: Map<Logged, Logged>;
}

/** The result depends on the changes alone, so it is the same whichever of them arrived first. */
export function weighUndos(log: readonly Logged[]): WeighedLog {
  const changes = log.filter(({ skipped }) => !skipped).sort(inOrderMade);
  const undone = new Map<Logged, Logged>();
  const lostUndos = new Map<Logged, Logged>();
  if (!changes.some(({ undoes }) => undoes)) return { standing: changes, undone, lostUndos };
  const undosOf = groupBy(changes, ({ undoes }) => undoes);

  // Latest first, since only later changes can undo one or depend on it.
  for (let index = changes.length - 1; index >= 0; index--) {
    const change = changes[index];
    const undo = undosOf.get(change.id)?.find((each) => !undone.has(each));
    if (!undo) continue;
    const provided = providedBy(change);
    const isProvidedBefore = (need: string, place: number): boolean =>
      changes.slice(0, place).some((other) => !undosOf.has(other.id) && providedBy(other).includes(need));
    const dependant = changes.find(
      (other, place) =>
        place > index &&
        // The server's own Undo must not take anybody's work with it.
        (other.by !== change.by || undo.forcedBy !== undefined) &&
        !undone.has(other) &&
        neededBy(other).some((need) => provided.includes(need) && !isProvidedBefore(need, place)),
    );
    if (dependant) lostUndos.set(undo, dependant);
    else undone.set(change, undo);
  }
  // An Undo that the server has itself undone has lost to whoever forced that.
  for (const [change, undo] of undone) if (change.undoes) lostUndos.set(change, undo);
  return { standing: changes.filter((change) => !change.undoes && !undone.has(change)), undone, lostUndos };
}
