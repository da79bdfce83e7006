import { projectDayAt, weekAt, weekOf } from '../plan/weeks';
import type { Calendar, Draft, Instant, LoggedChange } from '../types';
import { writesToPromise } from './steps/step';
import { hasSeen } from './losses';

/** No plan is older, and week labels need a four-digit year that starts with 2. */
export const EARLIEST = Date.UTC(2001, 0, 1);

/** A stamp may pass the server's clock by a millisecond for each change before it in a batch. */
const CLOCK_SLACK_MS = 5_000;

type Arriving = Draft & Pick<LoggedChange, 'seenSeq' | 'deviceId' | 'by' | 'order' | 'creates'>;

/**
 * No change was made after a later one had arrived, or after now. One that says so was stamped while the server's
 * clock ran ahead. Gives those, last first, each with the latest that it can have arrived.
 */
function stampedAhead<Logged extends LoggedChange>(log: readonly Logged[], now = Infinity): Map<Logged, Instant> {
  const ahead = new Map<Logged, Instant>();
  let latest = now;
  for (let index = log.length - 1; index >= 0; index--) {
    latest = Math.min(latest, log[index].receivedAt);
    if (log[index].at > latest + CLOCK_SLACK_MS) ahead.set(log[index], latest);
  }
  return ahead;
}

/** When the promise to which a change writes was first made. */
function promisedAt(
  change: Arriving,
  log: readonly LoggedChange[],
  ahead: ReadonlyMap<LoggedChange, unknown>,
): Instant | undefined {
  const week = change.kind === 'activity' && writesToPromise(change) && change.week;
  const commits = week ? log.filter((each) => each.kind === 'activity' && each.set.committedWeek === week) : [];
  if (commits.some((commit) => ahead.has(commit))) return undefined;
  return commits.length > 0 ? commits.reduce((first, { at }) => Math.min(first, at), Infinity) : undefined;
}

/** Two devices may both make one target, as from one imported file. Whichever was first did. */
const makingIn = (log: readonly LoggedChange[]): LoggedChange | undefined =>
  log.reduce<LoggedChange | undefined>(
    (first, each) => (first && !(each.creates && each.at < first.at) ? first : each),
    undefined,
  );

/** Whether `earlier` must be replayed first. `making` is their target's. */
function followsFrom(change: Arriving, earlier: LoggedChange, making: LoggedChange | undefined): boolean {
  if (earlier.id === change.undoes || (earlier === making && !change.creates && change.kind !== 'project')) return true;
  const madeLater = earlier.seq > change.seenSeq && (earlier.order ?? 0) > (change.order ?? Infinity);
  return hasSeen(change, earlier) && !madeLater;
}

/**
 * A change's place in time: never after the server's now, and after everything that it follows from. That is what its
 * device had seen or done, the target's creation, and the commit that made the promise to which it writes.
 * `log` is the target's, in order of arrival. What was stamped ahead in it is left to `withTrueTimes`.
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
  const ahead = stampedAhead(log, now);
  // The making that the app's edit follows may be another device's, and yet to come back. See `afterTheirMaking`.
  const making = change.order !== undefined && change.kind === 'activity' ? undefined : makingIn(log);
  let floor = EARLIEST;
  for (const earlier of log) {
    if (ahead.has(earlier)) floor += 1;
    else if (followsFrom(change, earlier, making)) floor = Math.max(floor, earlier.at + 1);
  }
  const at = Math.max(floor, Math.min(claimedAt, now));

  const promised = promisedAt(change, log, ahead);
  if (promised === undefined || promised < at) return at;
  if (change.order === undefined) return promised + 1;
  // Under a new start day, the commit that made the promise may have named another week.
  return change.starts ? at : null;
}

/** Puts each change that was stamped ahead just before the first that follows from it. `log` is in order of arrival. */
export function withTrueTimes<Logged extends LoggedChange>(log: readonly Logged[], calendar: Calendar): Logged[] {
  const mended = [...log];
  for (const [change, latest] of stampedAhead(log)) {
    const index = log.indexOf(change);
    const followers = mended.slice(index + 1).filter((later) => followsFrom(later, change, makingIn(log)));
    const at = followers.reduce((first, later) => Math.min(first, later.at), latest) - 1;
    mended[index] = { ...change, at, atWeek: weekAt(at, calendar), atDay: undefined, receivedAt: latest };
  }
  return mended;
}

/** On a restored server, an edit may be older than the only making that has come back. */
function afterTheirMaking<Logged extends LoggedChange>(log: readonly Logged[]): readonly Logged[] {
  const making = makingIn(log);
  const early = log.filter((each) => making && each !== making && !each.creates && each.at <= making.at);
  if (!making || early.length === 0) return log;
  const { at, atWeek, atDay } = making;
  early.sort((a, b) => a.at - b.at);
  return log.map((change) =>
    early.includes(change) ? { ...change, at: at + 1 + early.indexOf(change), atWeek, atDay } : change,
  );
}

/** A new start day or time zone may have reached the server after changes that were made under it. */
function inCalendar<Logged extends LoggedChange>(change: Logged, calendar: Calendar): Logged {
  const atDay = calendar.pastZones && !change.converted ? projectDayAt(change.at, calendar) : change.atDay;
  return atDay ? { ...change, atDay, atWeek: weekOf(atDay, calendar) } : change;
}

/** An activity's log, in order of arrival, with the times by which it is replayed. */
export function placedInTime<Logged extends LoggedChange>(
  log: readonly Logged[],
  calendar: Calendar,
): readonly Logged[] {
  const placed = afterTheirMaking(withTrueTimes(log, calendar));
  return calendar.startChanges || calendar.pastZones ? placed.map((change) => inCalendar(change, calendar)) : placed;
}
