// An Undo names a change, and the server's replay then skips both. A device holds no log, so until it has synced it
// shows the Undo by putting back the values that the change replaced.
import { isOpen, lastingStanding } from '../plan/promises';
import type { Activity, Calendar, Change, Draft, Instant, Week, WeekPromise } from '../types';
import { writeAroundDone } from './steps/doneDays';
import { firmUp } from './steps/firmness';
import { withMirror } from './steps/mirror';
import { leave, shareQuietly, takeShareAgain } from './steps/shares';
import type { Step, Working } from './steps/step';

type Values = Record<string, unknown>;

/** For each field that a change altered, its value before and after. Null stands for a value that was absent too. */
type Altered = Record<string, [was: unknown, became: unknown]>;

export interface Revert {
  /** When the change was made. */
  at: Instant;
  fields: Altered;
  /** Null for a promise that the change made. */
  promises?: Record<Week, Altered | null>;
}

const isSame = (a: unknown, b: unknown): boolean =>
  (a ?? null) === (b ?? null) || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

function altered(before: Values, after: Values): Altered {
  const fields: Altered = {};
  for (const field in after) {
    if (field !== 'promises' && !isSame(before[field], after[field]))
      fields[field] = [before[field] ?? null, after[field]];
  }
  return fields;
}

/** A value that somebody has changed again since stays. */
export function reverted<Target extends Values>(target: Target, fields: Altered): Target {
  const back = Object.entries(fields).filter(([field, [, became]]) => isSame(target[field], became));
  return { ...target, ...Object.fromEntries(back.map(([field, [was]]) => [field, was])) };
}

function revertOf(before: Values | undefined, after: Values): Omit<Revert, 'at'> {
  if (!before) return { fields: { deleted: [true, false], creationUndone: [true, false] } };
  const [was, is] = [before, after].map(({ promises = [] }) => promises as WeekPromise[]);
  const promises = is.map((promise) => {
    const earlier = was.find(({ week }) => week === promise.week);
    return [promise.week, earlier ? altered(earlier, promise) : null];
  });
  return { fields: altered(before, after), promises: Object.fromEntries(promises) };
}

/** The draft that takes a change back. `before` and `after` are its target; there is no `before` if it made that. */
export const undoOf = (
  { kind, targetId, id, at, together }: Change,
  before: Values | undefined,
  after: Values,
): Draft =>
  ({
    ...{ kind, targetId, set: {}, undoes: id, together },
    reverts: { at: Date.parse(at), ...revertOf(before, after) },
  }) as Draft;

/** Work that was moved while its card had a result is replayed as having left an open promise. */
function followMoveSince(promise: WeekPromise, activity: Working, step: Step, calendar: Calendar): void {
  const move = { ...step, set: { carries: [promise.week] } };
  firmUp(promise, step);
  if (promise.left && !lastingStanding(promise)) leave(promise, move);
  else if (isOpen(promise, step.atWeek)) takeShareAgain(promise, activity, activity.days, move, calendar);
}

export function revertActivity(before: Activity, revert: Revert, step: Step, calendar: Calendar): Activity {
  const { fields, promises } = revert;
  if (!promises) {
    return {
      ...before,
      deleted: true,
      creationUndone: true,
      committedWeek: null,
      status: 'backlog',
      promises: [],
      finished: false,
    };
  }
  const kept = before.promises.filter(({ week, outcome }) => promises[week] !== null || outcome);
  const activity = {
    ...reverted(before, fields),
    promises: kept.map((each) => reverted(each, promises[each.week] ?? {})),
  };
  writeAroundDone(activity, activity.days, calendar);
  for (const promise of activity.promises) {
    const isReopened = promises[promise.week]?.outcome && !promises[promise.week]?.left && !promise.outcome;
    if (isReopened && before.updatedAt > revert.at) followMoveSince(promise, activity, step, calendar);
  }
  shareQuietly(activity, step.atWeek, calendar);
  return withMirror(activity, step.atWeek, calendar);
}
