// Which changes of one target's log still stand, once its Undos have been resolved.
import { groupBy } from '../lists';
import { canMake } from '../plan/kinds';
import type { Draft, LoggedChange } from '../types';
import { writesToPromise } from './steps/step';

export const UNDO_WITHIN_MS = 10 * 60_000;

/** The order in which people acted. Ties go by change id. */
export const inOrderMade = (a: { at: number; id: string }, b: { at: number; id: string }): number =>
  a.at - b.at || (a.id < b.id ? -1 : 1);

const TARGET = 'target';

/** What would not be there without the change: its target, or the promise for a week. */
function providedBy(change: Draft): string[] {
  const week = change.kind === 'activity' && change.set.committedWeek;
  return [...(canMake(change) ? [TARGET] : []), ...(week ? [week] : [])];
}

function neededBy(change: Draft): string[] {
  if (change.undoes || change.kind === 'project') return [];
  const week = change.kind === 'activity' && writesToPromise(change) && change.week;
  return [...(canMake(change) ? [] : [TARGET]), ...(week ? [week] : [])];
}

export interface ResolvedLog<Logged> {
  /** In the order made, with no Undo, and nothing that one has taken back. */
  standing: Logged[];
  /** Each change that is taken back, with its Undo. */
  undone: Map<Logged, Logged>;
  /** Each Undo that has lost, with the change that depends on its target. */
  lostUndos: Map<Logged, Logged>;
}

/** The result depends on the changes alone, so it is the same whichever of them arrived first. */
export function resolveUndos<Logged extends LoggedChange>(log: readonly Logged[]): ResolvedLog<Logged> {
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
