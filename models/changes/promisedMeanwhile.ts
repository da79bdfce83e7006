import { sameItems } from '../lists';
import { daysIn } from '../plan/days';
import type { Activity, Calendar, LoggedChange } from '../types';
import { hasSeen } from './losses';
import { withAllDays } from './steps/twoDates';

type Logged = LoggedChange<'activity'>;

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
  const { days = before.days } = withAllDays(before, move, calendar).set;
  const commit = standing.find(
    ({ at, set: { committedWeek: week } }) =>
      at > move.at && week && !sameItems(daysIn(days, week, calendar), daysIn(before.days, week, calendar)),
  );
  // One that names its days writes them itself, and one with no `rev` does not tell what its author saw.
  return commit && !commit.set.days && commit.seenSeq > 0 && !hasSeen(commit, move) ? commit : undefined;
}
