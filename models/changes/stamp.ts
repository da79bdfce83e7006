import { weekAt } from '../plan/weeks';
import type { Calendar, Draft, Instant, LoggedChange } from '../types';
import { writesToPromise } from './applyChange';
import { hasSeen } from './losses';

/** No plan is older, and week labels need a four-digit year that starts with 2. */
const EARLIEST = Date.UTC(2001, 0, 1);

/** A stamp may pass the server's clock by a millisecond for each change before it in a batch. */
const CLOCK_SLACK_MS = 5_000;

type Arriving = Draft & Pick<LoggedChange, 'seenSeq' | 'deviceId' | 'by' | 'order'>;

/** When the promise to which a change writes was first made. */
function promisedAt(change: Arriving, log: readonly LoggedChange[]): Instant | undefined {
  const week = change.kind === 'activity' && writesToPromise(change) && change.week;
  const commits = week ? log.filter((each) => each.kind === 'activity' && each.set.committedWeek === week) : [];
  return commits.length > 0 ? commits.reduce((first, { at }) => Math.min(first, at), Infinity) : undefined;
}

/** Whether `earlier` must be replayed first. `log` is their target's. */
function followsFrom(change: Arriving, earlier: LoggedChange, log: readonly LoggedChange[]): boolean {
  if (earlier.id === change.undoes || (earlier === log[0] && change.kind !== 'project')) return true;
  const madeLater = earlier.seq > change.seenSeq && (earlier.order ?? 0) > (change.order ?? Infinity);
  return hasSeen(change, earlier) && !madeLater;
}

/**
 * A change's place in time: never after the server's now, and after everything that it follows from. That is what its
 * device had seen or done, the target's creation, and the commit that made the promise to which it writes.
 * `log` is the target's, in order of arrival. What it has from the future is left to `withTrueTimes`.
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
  const isFuture = (at: Instant): boolean => at > now + CLOCK_SLACK_MS;
  let floor = EARLIEST;
  for (const earlier of log) {
    if (isFuture(earlier.at)) floor += 1;
    else if (followsFrom(change, earlier, log)) floor = Math.max(floor, earlier.at + 1);
  }
  const at = Math.max(floor, Math.min(claimedAt, now));

  const promised = promisedAt(change, log);
  if (promised === undefined || promised < at || isFuture(promised)) return at;
  return change.order === undefined ? promised + 1 : null;
}

/**
 * No change was made after a later one had arrived. One that says so was stamped while the server's clock ran ahead,
 * and goes to just before the first change that follows from it. `log` is in order of arrival.
 */
export function withTrueTimes<Logged extends LoggedChange>(
  log: readonly Logged[],
  calendar: Calendar,
): readonly Logged[] {
  let mended: Logged[] | undefined;
  let latest = Infinity;
  for (let index = log.length - 1; index >= 0; index--) {
    const change = log[index];
    latest = Math.min(latest, change.receivedAt);
    if (change.at <= latest + CLOCK_SLACK_MS) continue;
    mended ??= [...log];
    const followers = mended.slice(index + 1).filter((later) => followsFrom(later, change, log));
    const at = followers.reduce((first, later) => Math.min(first, later.at), latest) - 1;
    mended[index] = { ...change, at, atWeek: weekAt(at, calendar), receivedAt: latest };
  }
  return mended ?? log;
}
