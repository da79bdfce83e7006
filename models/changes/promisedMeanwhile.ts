import { sameItems } from '../lists';
import { daysIn, type Days } from '../plan/days';
import type { Activity, Calendar, LoggedChange } from '../types';
import { hasSeen } from './losses';
import { isMove } from './steps/step';
import { withAllDays } from './steps/twoDates';

type Logged = LoggedChange<'activity'>;

/** An import's company, place and crew would go onto the card of any week. Only a Commit's `rev` tells if it saw them. */
function unawareCommit(edit: Logged, standing: readonly Logged[]): Logged | undefined {
  const commit = standing.find(({ at, set }) => at > edit.at && set.committedWeek);
  return commit && commit.seenSeq > 0 && !hasSeen(commit, edit) ? commit : undefined;
}

/**
 * The Commit to which a move of unpromised days loses although the move was made first. A Commit promises the days that
 * its author saw, so a move that was still queued must not take them from under it. The first promise of a week that
 * the move alters decides: one that was made on the new days keeps the move. `standing` is in the order made.
 */
export function promisedMeanwhile(
  before: Activity,
  move: Logged,
  standing: readonly Logged[],
  calendar: Calendar,
): Logged | undefined {
  if (!move.set.keepsPromises) return undefined;
  if (!isMove(move.set)) return unawareCommit(move, standing);
  const daysBy = (change: Logged): Days => withAllDays(before, change, calendar).set.days ?? before.days;
  const commit = standing.find(
    ({ at, set: { committedWeek: week } }) =>
      at > move.at && week && !sameItems(daysIn(daysBy(move), week, calendar), daysIn(before.days, week, calendar)),
  );
  // Its days tell what its author saw, where a `rev` would not on a restored server.
  const { cardDays, committedWeek } = commit?.set ?? {};
  if (!commit || !cardDays || !committedWeek) return undefined;
  const wasSeen = (days: Days): boolean => sameItems(daysIn(days, committedWeek, calendar), cardDays);
  const lastMove = standing.findLast(({ at, set }) => set.days && at >= move.at && at < commit.at) ?? move;
  return wasSeen(before.days) && !wasSeen(daysBy(lastMove)) ? commit : undefined;
}
