import { writesToPromise } from './applyChange';
import { hasSeen } from './losses';
import type { Draft, Instant, LoggedChange } from '../types';

/** No plan is older, and week labels need a four-digit year that starts with 2. */
const EARLIEST = Date.UTC(2001, 0, 1);

type Arriving = Draft & Pick<LoggedChange, 'seenSeq' | 'deviceId' | 'by' | 'order'>;

/** When the promise to which a change writes was first made. */
function promisedAt(change: Arriving, log: readonly LoggedChange[]): Instant | undefined {
  const week = change.kind === 'activity' && writesToPromise(change) && change.week;
  const commits = week ? log.filter((each) => each.kind === 'activity' && each.set.committedWeek === week) : [];
  return commits.length > 0 ? commits.reduce((first, { at }) => Math.min(first, at), Infinity) : undefined;
}

/**
 * A change's place in time: never after the server's now, and after everything that it follows from. That is what its
 * device had seen or done, the target's creation, and the commit that made the promise to which it writes.
 * `log` is the target's, in order of arrival.
 *
 * Null when the change must wait. The app's changes (those with an `order`) are dated well, so one that is older than
 * its promise follows from a commit that a restored server has yet to get back.
 */
export function stampOf(
  change: Arriving,
  claimedAt: Instant,
  now: Instant,
  log: readonly LoggedChange[],
): Instant | null {
  const creation = change.kind === 'project' ? undefined : log[0];
  let at = Math.max(EARLIEST, Math.min(claimedAt, now));
  for (const earlier of log) {
    const madeLater = earlier.seq > change.seenSeq && (earlier.order ?? 0) > (change.order ?? Infinity);
    if (earlier === creation || (hasSeen(change, earlier) && !madeLater)) at = Math.max(at, earlier.at + 1);
  }
  const promised = promisedAt(change, log);
  if (promised === undefined || promised < at) return at;
  return change.order === undefined ? promised + 1 : null;
}
