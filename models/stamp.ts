import { isMove, weekWritten } from './applyChange';
import { hasSeen } from './losses';
import type { Draft, Instant, LoggedChange } from './types';

/** No plan is older, and week labels need a four-digit year that starts with 2. */
const EARLIEST = Date.UTC(2001, 0, 1);

type Arriving = Draft & Pick<LoggedChange, 'seenSeq' | 'deviceId' | 'by' | 'order'>;

/**
 * A change's place in time: never after the server's now, and after everything that it follows from. That is what its
 * device had seen or done, the target's creation, and the commit that made the promise to which it writes.
 * `log` is the target's, in order of arrival.
 */
export function stampOf(change: Arriving, claimedAt: Instant, now: Instant, log: readonly LoggedChange[]): Instant {
  const week = change.kind === 'activity' && !isMove(change.set) ? weekWritten(change) : null;
  let at = Math.max(EARLIEST, Math.min(claimedAt, now));
  let promisedAt = Infinity;
  for (const earlier of log) {
    const madeLater = earlier.seq > change.seenSeq && (earlier.order ?? 0) > (change.order ?? Infinity);
    if (earlier === log[0] || (hasSeen(change, earlier) && !madeLater)) at = Math.max(at, earlier.at + 1);
    if (week && earlier.kind === 'activity' && earlier.set.committedWeek === week) {
      promisedAt = Math.min(promisedAt, earlier.at);
    }
  }
  return promisedAt === Infinity ? at : Math.max(at, promisedAt + 1);
}
