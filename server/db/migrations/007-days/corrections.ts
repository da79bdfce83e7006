// The two kinds of past figure that the upgrade puts right.
import { countsAsComplete } from '@/models/packed/inDays';
import { promiseIn, type TwoDateActivity } from '@/models/packed/twoDates';
import { weekOf } from '@/models/plan/weeks';
import type { Week } from '@/models/types';
import { hasSeen, isMove, type Logged, type Rules } from './old-replay/change';
import { replay, type Replayed } from './old-replay/replay';

export interface Correction {
  kind: 'completeThenPushed' | 'countedTwice';
  week: Week;
}

/** The changes of one tap were stamped within this time. */
const ONE_TAP_MS = 1_000;

/** A move that made a miss stored its reason as an Incomplete just before itself. */
export function moveExplainedBy(change: Logged, log: readonly Logged[]): Logged | undefined {
  const next = change.set.status === 'incomplete' ? log.find(({ seq }) => seq === change.seq + 1) : undefined;
  const isSameTap = next?.deviceId === change.deviceId && Math.abs(next.at - change.at) < ONE_TAP_MS;
  return isSameTap && isMove(next.set) ? next : undefined;
}

/** A push cut its card short, or sent all of it to the backlog with dates in a later week. */
function isPush(change: Logged, log: readonly Logged[], { calendar }: Rules): boolean {
  if (change.set.cutShort) return change.set.plannedStart !== undefined;
  const { committedWeek, plannedStart } = moveExplainedBy(change, log)?.set ?? {};
  return committedWeek === null && Boolean(plannedStart && weekOf(plannedStart, calendar) > (change.week ?? ''));
}

const PUSHED_FIELDS = ['status', 'cutShort', 'plannedStart', 'plannedFinish'];

/** The log without the pushes of that week which crossed with a Complete: neither author had seen the other's. */
function withoutCrossedPushes(week: Week, { log, standing }: Replayed, rules: Rules): Logged[] | undefined {
  const inWeek = standing.filter((change) => change.week === week);
  const complete = inWeek.findLast(({ set }) => set.status === 'complete');
  if (!complete) return undefined;
  const crossed = inWeek.filter(
    (change) => isPush(change, log, rules) && !hasSeen(change, complete) && !hasSeen(complete, change),
  );
  if (crossed.length === 0) return undefined;
  // With no dates, `cutShort` only gave the push another reason.
  const reworded = inWeek.filter(({ set }) => set.cutShort && set.plannedStart === undefined);
  return log.map((change) => {
    if (!crossed.includes(change) && !reworded.includes(change)) return change;
    const others = Object.entries(change.set).filter(([field]) => !PUSHED_FIELDS.includes(field));
    return { ...change, set: Object.fromEntries(others) };
  });
}

function isCompleteIn(activity: TwoDateActivity, week: Week): boolean {
  const promise = promiseIn(activity, week);
  return promise !== undefined && countsAsComplete(promise);
}

/** The replay in which no push has made a miss of a Complete, and every figure that differs from the one shown. */
export function correct(shown: Replayed, rules: Rules): { corrected: Replayed; corrections: Correction[] } {
  let corrected = shown;
  const corrections: Correction[] = [];
  for (const { week } of shown.activity.promises) {
    const log = !isCompleteIn(corrected.activity, week) && withoutCrossedPushes(week, corrected, rules);
    const without = log && replay(log, rules);
    if (!without || !isCompleteIn(without.activity, week)) continue;
    corrected = without;
    corrections.push({ kind: 'completeThenPushed', week });
  }
  // `inDays` leaves the first of them, and shows the others as already done.
  const completeWeeks = corrected.activity.promises.filter(countsAsComplete).map(({ week }) => week);
  for (const week of completeWeeks.sort().slice(1)) corrections.push({ kind: 'countedTwice', week });
  return { corrected, corrections };
}
