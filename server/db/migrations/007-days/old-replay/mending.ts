// What the replay put right in a log before it began: times that a wrong clock gave, and weeks from before a new start day.
import { weekAt, weekOf } from '@/models/plan/weeks';
import type { Calendar, Instant, Week, WeekRules } from '@/models/types';
import { hasSeen, weekWritten, type Logged } from './change';
import { weighUndos } from './undone';

/** A stamp may pass the server's clock by a millisecond for each change before it in a batch. */
const CLOCK_SLACK_MS = 5_000;

/**
 * No change was made after a later one had arrived, or after now. One that says so was stamped while the server's
 * clock ran ahead. Gives those, last first, each with the latest that it can have arrived.
 */
function stampedAhead(log: readonly Logged[]): Map<Logged, Instant> {
  const ahead = new Map<Logged, Instant>();
  let latest = Infinity;
  for (let index = log.length - 1; index >= 0; index--) {
    latest = Math.min(latest, log[index].receivedAt);
    if (log[index].at > latest + CLOCK_SLACK_MS) ahead.set(log[index], latest);
  }
  return ahead;
}

/** Whether `earlier` must be replayed first. `log` is their target's. */
function followsFrom(change: Logged, earlier: Logged, log: readonly Logged[]): boolean {
  if (earlier.id === change.undoes || earlier === log[0]) return true;
  const madeLater = earlier.seq > change.seenSeq && (earlier.order ?? 0) > (change.order ?? Infinity);
  return hasSeen(change, earlier) && !madeLater;
}

/** Puts each change that was stamped ahead just before the first that follows from it. `log` is in order of arrival. */
export function withTrueTimes(log: readonly Logged[], calendar: Calendar): Logged[] {
  const mended = [...log];
  for (const [change, latest] of stampedAhead(log)) {
    const index = log.indexOf(change);
    const followers = mended.slice(index + 1).filter((later) => followsFrom(later, change, log));
    const at = followers.reduce((first, later) => Math.min(first, later.at), latest) - 1;
    mended[index] = { ...change, at, atWeek: weekAt(at, calendar), atDay: undefined, receivedAt: latest };
  }
  return mended;
}

/** The rules as they were after so many changes of the start day. */
const rulesAfter = ({ weekStartDay, startChanges = [] }: WeekRules, count: number): WeekRules => ({
  weekStartDay: startChanges[count]?.day ?? weekStartDay,
  startChanges: startChanges.slice(0, count),
});

/** Gives the changes that were logged before a new start day the weeks that their promises went to. */
export function inPresentWeeks(log: readonly Logged[], calendar: Calendar): readonly Logged[] {
  return (calendar.startChanges ?? []).reduce((changes, { through, seq }, index) => {
    const rules = { ...calendar, ...rulesAfter(calendar, index + 1) };
    const earlier = changes.filter((change) => change.seq < seq);
    const weeks = new Map<Week | null | undefined, Week>();
    // The last dates decide, and those that were undone only for a week that has no others.
    for (const change of [...earlier, ...weighUndos(earlier).standing]) {
      const [week, start] = [weekWritten(change), change.set.plannedStart];
      if (week && week > through && start) weeks.set(week, weekOf(start, rules));
    }
    return changes.map((change) => {
      if (change.seq > seq) return change;
      const committedWeek = weeks.get(change.set.committedWeek);
      return {
        ...change,
        week: weeks.get(change.week) ?? change.week,
        set: committedWeek ? { ...change.set, committedWeek } : change.set,
        atWeek: through ? change.atWeek : weekAt(change.at, rules),
      };
    });
  }, log);
}
