import { sameItems } from '../lists';
import { promiseFor, reasonKey } from '../plan/promises';
import { inPresentWeeks } from './newWeekStart';
import type { StepObstacle } from './steps/obstacles';
import { hasTwoDates, isMove, marks, onlyRemembers, setsWeek, weekWritten, writesOutcome } from './steps/step';
import { detailsIn, type DetailField } from '../plan/fields';
import type { ResolvedLog } from './undo';
import type { Activity, Calendar, Conflict, LoggedChange, Week } from '../types';

type Logged = LoggedChange<'activity'>;

/** A piece of an activity that one change replaces as a whole. */
export type Part = DetailField | 'move' | 'owner' | 'outcome' | 'links' | 'deleted';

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

export const hasSeen = (
  later: Pick<LoggedChange, 'seenSeq' | 'deviceId' | 'by'>,
  earlier: Pick<LoggedChange, 'seq' | 'deviceId' | 'by'>,
): boolean => earlier.seq <= later.seenSeq || (earlier.deviceId === later.deviceId && earlier.by === later.by);

/** `set` is the part of the change that lost. */
export function conflictOf<Set>(
  change: LoggedChange,
  winner: LoggedChange,
  set: Set,
): Omit<Conflict, 'set'> & { set: Set } {
  return {
    changeId: change.id,
    by: change.by,
    deviceId: change.deviceId,
    lostTo: winner.forcedBy ?? winner.by,
    arisenAt: Math.max(change.receivedAt, winner.receivedAt),
    week: change.kind === 'activity' ? weekWritten(change) : null,
    set,
    reason: change.reason ?? null,
  };
}

export const lostUndoConflicts = ({ lostUndos }: ResolvedLog<LoggedChange>): Conflict[] =>
  [...lostUndos]
    .filter(([undo]) => undo.forcedBy === undefined)
    .map(([undo, winner]) => ({ ...conflictOf(undo, winner, {}), isUndo: true }));

const isPromised = (activity: Activity, week: Week | null): boolean => {
  const promise = promiseFor(activity, week);
  return Boolean(promise && !promise.left && !promise.doneIn);
};

/** The key of the task's days. A move's other keys are the weeks that it promises or takes back. */
const DAYS = 'days';

/** Follows a replay, and finds the changes that were replaced by somebody who had not seen them. */
export class Losses {
  private readonly standing = new Map<string, StandingValue>();
  private readonly found = new Map<Logged, Loss>();
  private lastMove: Logged | undefined;
  private lastResult: Logged | undefined;
  private lastResultOrReason: Logged | undefined;
  private lastHandOver: Logged | undefined;
  private deletion: Logged | undefined;

  constructor(private readonly calendar: Calendar) {}

  /** `rival` is a later change that was in the way. */
  follow(change: Logged, before: Activity, after: Activity, obstacle: StepObstacle | null, rival?: Logged): void {
    if (onlyRemembers(change.set)) return;
    // Whoever edits an activity has seen it made, so the first change never loses.
    if (before.title !== '') {
      this.followFields(change, after, obstacle);
      if (rival) this.lose(change, 'move', rival);
      else if (obstacle) this.followObstacle(change, obstacle);
      else if (isMove(change.set)) this.followMove(change, before, after);
      if (!obstacle && writesOutcome(change.set)) this.followResult(change, before, after);
      else if (!obstacle && marks(change.set))
        this.write('outcome', `${change.week}/cut`, reasonKey(change.reason), change);
      this.followDeletion(change, before, after);
    }
    if (obstacle) return;
    if (isMove(change.set)) this.lastMove = change;
    if (writesOutcome(change.set)) this.lastResult = change;
    if (writesOutcome(change.set) || change.reason) this.lastResultOrReason = change;
    if (change.set.companyId) this.lastHandOver = change;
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

  private followObstacle(change: Logged, obstacle: StepObstacle): void {
    const winners = { otherCompany: this.lastHandOver, promised: this.lastMove, weekClosed: this.lastResultOrReason };
    const winner = winners[obstacle as keyof typeof winners] ?? this.lastResult;
    this.lose(change, marks(change.set) ? 'outcome' : 'move', winner ?? change);
  }

  private followMove(change: Logged, before: Activity, after: Activity): void {
    const { set } = change;
    const week = weekWritten(change);
    if (set.days) {
      this.write('move', DAYS, String(after.days), change);
      // A push or a drag of a card that was complete already.
      const isOverruled = !hasTwoDates(set) && !sameItems(set.days, after.days);
      const isComplete = [week, change.week].some((each) => promiseFor(after, each)?.outcome === 'complete');
      if (isOverruled && isComplete) this.lose(change, 'move', this.lastResult ?? change);
    } else if (week) {
      const weeks = inPresentWeeks(change, before, this.calendar).map(weekWritten);
      if (!weeks.some((each) => isPromised(after, each))) this.lose(change, 'move', this.lastMove ?? change);
    }
    if (setsWeek(set) && week && isPromised(after, week)) this.write('move', week, true, change);
    for (const { week: each } of before.promises) {
      if (isPromised(before, each) && !isPromised(after, each)) this.write('move', each, false, change);
    }
  }

  private followResult(change: Logged, before: Activity, after: Activity): void {
    const { set, reason, week = null } = change;
    this.write('outcome', week, `${set.status}/${reasonKey(reason)}`, change);
    if (set.status !== 'complete') return;
    // A Complete overrules the moves of its own card, and every move once it finishes the task.
    const moves = sameItems(before.days, after.days) ? [] : (this.standing.get(`move/${DAYS}`)?.writers ?? []);
    const takenBack = isPromised(before, week) ? [] : (this.standing.get(`move/${week}`)?.writers ?? []);
    const overruled = moves.filter((move) => after.finished || [weekWritten(move), move.week].includes(week));
    for (const move of [...overruled, ...takenBack.filter((each) => !each.set.days)]) {
      if (!hasSeen(change, move)) this.lose(move, 'move', change);
    }
  }

  private followFields(change: Logged, after: Activity, obstacle: StepObstacle | null): void {
    const { set } = change;
    for (const field of detailsIn(set)) {
      const isPartOfMove = field === 'dismissedMiss' && (obstacle || isMove(set));
      if (!isPartOfMove) this.write(field, null, after[field], change);
    }
    for (const id of set.detach ?? []) this.write('links', id, false, change);
    for (const id of set.attach ?? []) this.write('links', id, true, change);
    if (set.ownerId !== undefined && !writesOutcome(set)) this.write('owner', weekWritten(change), set.ownerId, change);
  }

  private followDeletion(change: Logged, before: Activity, after: Activity): void {
    if (change.set.deleted && !after.deleted) this.lose(change, 'deleted', this.lastMove ?? change);
    if (before.deleted || after.deleted) this.write('deleted', null, after.deleted, change);
    this.deletion = after.deleted ? (this.deletion ?? change) : undefined;
    // Only a delete can lose this part: an edit that restored the activity did not ask for that.
    if (!after.deleted) this.standing.delete('deleted/null');
  }

  private write(part: Part, of: string | null, value: unknown, change: Logged): void {
    const key = `${part}/${of}`;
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
    // Two devices that import one file both make its tasks, and neither has lost anything.
    if (change.creates) return;
    // The earlier release has judged these two, and the notice is stored with the loser.
    if (change.converted && winner.converted) return;
    const loss = this.found.get(change) ?? { parts: new Set<Part>(), winner, lostTo: winner.by };
    this.found.set(change, loss);
    loss.parts.add(part);
  }
}
