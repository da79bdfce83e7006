import type { TwoDateActivity, TwoDateConflict, TwoDateSet } from '@/models/packed/twoDates';
import type { Week } from '@/models/types';
import {
  DETAIL_FIELDS,
  hasSeen,
  isMove,
  setsWeek,
  weekWritten,
  writesOutcome,
  type DetailField,
  type Logged,
} from './change';
import type { WeighedLog } from './undone';

/** A piece of an activity that one change replaces as a whole. */
export type Part = DetailField | 'week' | 'dates' | 'owner' | 'outcome' | 'deleted';

export interface Loss {
  parts: Set<Part>;
  /** The first change to replace any of it. */
  winner: Logged;
  /** Whose value stands in its place now. */
  lostTo: string;
}

interface StandingValue {
  part: Part;
  value: unknown;
  /** Every change that wrote the value which now stands. */
  writers: Logged[];
}

/** `set` is the part of the change that lost. */
export function conflictOf(change: Logged, winner: Logged, set: TwoDateSet): TwoDateConflict {
  return {
    changeId: change.id,
    by: change.by,
    deviceId: change.deviceId,
    lostTo: winner.forcedBy ?? winner.by,
    arisenAt: Math.max(change.receivedAt, winner.receivedAt),
    week: weekWritten(change),
    set,
    reason: change.reason ?? null,
  };
}

export const lostUndoConflicts = ({ lostUndos }: WeighedLog): TwoDateConflict[] =>
  [...lostUndos]
    .filter(([undo]) => undo.forcedBy === undefined)
    .map(([undo, winner]) => ({ ...conflictOf(undo, winner, {}), isUndo: true }));

const datesOf = (holder: Partial<Pick<TwoDateActivity, 'plannedStart' | 'plannedFinish'>>): string =>
  `${holder.plannedStart}/${holder.plannedFinish}`;

/** Follows a replay, and finds the changes that were replaced by somebody who had not seen them. */
export class Losses {
  private readonly standing = new Map<string, StandingValue>();
  private readonly found = new Map<Logged, Loss>();
  private isMade = false;
  private lastMove: Logged | undefined;
  private deletion: Logged | undefined;

  follow(change: Logged, before: TwoDateActivity, after: TwoDateActivity): void {
    // Whoever edits an activity has seen it made, so the first change never loses.
    if (this.isMade) {
      this.followMove(change, before, after);
      this.followFields(change, after);
      this.followDeletion(change, before, after);
    }
    if (before.committedWeek !== after.committedWeek) this.lastMove = change;
    this.isMade = true;
  }

  /** A delete replaces everything, but only if no later edit has restored the activity: so it is judged last. */
  finish(): ReadonlyMap<Logged, Loss> {
    if (this.deletion) for (const held of this.standing.values()) this.replace(held, this.deletion);
    for (const [change, loss] of this.found) {
      const [part] = loss.parts;
      const held = this.standing.get(`${part}/${weekWritten(change)}`) ?? this.standing.get(`${part}/null`);
      const { by } = this.deletion ?? held?.writers[0] ?? loss.winner;
      if (by !== change.by) loss.lostTo = by;
    }
    return this.found;
  }

  private followMove(change: Logged, before: TwoDateActivity, after: TwoDateActivity): void {
    if (setsWeek(change.set)) this.write('week', null, weekWritten(change), change);
    if (before.committedWeek === after.committedWeek) return;
    for (const [part, value] of [
      ['dates', datesOf(after)],
      ['owner', after.ownerId],
    ]) {
      const key = `${part}/${before.committedWeek}`;
      const held = this.standing.get(key);
      if (held && held.value !== value) this.replace(held, change);
      this.standing.delete(key);
    }
  }

  private followFields(change: Logged, after: TwoDateActivity): void {
    const { set, reason } = change;
    const week = weekWritten(change);
    for (const field of DETAIL_FIELDS) if (set[field] !== undefined) this.write(field, null, after[field], change);
    if (writesOutcome(set))
      this.write('outcome', week, `${set.status}/${reason?.category}/${reason?.note ?? ''}`, change);

    const writeInWeek = (part: Part, value: unknown): void => {
      if (isMove(set) || week === after.committedWeek) this.write(part, week, value, change);
      else this.lose(change, part, this.lastMove ?? change);
    };
    if (set.plannedStart !== undefined) writeInWeek('dates', datesOf(set));
    if (set.ownerId !== undefined) writeInWeek('owner', set.ownerId);
  }

  private followDeletion(change: Logged, before: TwoDateActivity, after: TwoDateActivity): void {
    if (change.set.deleted && !after.deleted) this.lose(change, 'deleted', this.lastMove ?? change);
    if (before.deleted || after.deleted) this.write('deleted', null, after.deleted, change);
    this.deletion = after.deleted ? (this.deletion ?? change) : undefined;
    // Only a delete can lose this part: an edit that restored the activity did not ask for that.
    if (!after.deleted) this.standing.delete('deleted/null');
  }

  private write(part: Part, week: Week | null, value: unknown, change: Logged): void {
    const key = `${part}/${week}`;
    const held = this.standing.get(key);
    if (held && held.value === value) {
      held.writers.push(change);
      return;
    }
    if (held) this.replace(held, change);
    this.standing.set(key, { part, value, writers: [change] });
  }

  private replace(held: StandingValue, winner: Logged): void {
    if (held.part === 'deleted' && winner.set.deleted) return;
    for (const writer of held.writers) if (!hasSeen(winner, writer)) this.lose(writer, held.part, winner);
  }

  private lose(change: Logged, part: Part, winner: Logged): void {
    const loss = this.found.get(change) ?? { parts: new Set<Part>(), winner, lostTo: winner.by };
    this.found.set(change, loss);
    loss.parts.add(part);
  }
}
