// A new start day leaves the weeks that have begun alone. A promise in a later week goes to the week of its start.
import { fitsWeek, weekAt, weekOf } from '../plan/weeks';
import { lastingStanding, promiseFor } from '../ppc/promises';
import type { Activity, Calendar, Draft, LoggedChange, Project, Week, WeekRules } from '../types';
import { isMove, weekWritten } from './applyChange';
import { weighUndos } from './undone';

type Logged = LoggedChange<'activity'>;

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

/** Every calendar under which a device may have made a change that is still on its way. */
export const earlierRulesOf = (project: Project): WeekRules[] => [
  ...(project.startChanges ?? []).map((_, count) => rulesAfter(project, count)),
  ...project.weekStartDays.map((weekStartDay) => ({ weekStartDay })),
];

/** A change that was made under an earlier start day, as its author would make it now. */
export function followPromise(
  draft: Draft<'activity'>,
  activity: Activity | undefined,
  project: Project,
): Draft<'activity'> {
  if (!project.startChanges?.length) return draft;
  const earlier = earlierRulesOf(project);
  const { set } = draft;
  let { week } = draft;

  const named = activity && promiseFor(activity, week);
  if (activity && week && !(named && lastingStanding(activity, named))) {
    const wasInWeek = activity.promises.filter(({ plannedStart }) =>
      earlier.some((rules) => weekOf(plannedStart, rules) === draft.week),
    );
    week = (wasInWeek.find((promise) => promise.week === activity.committedWeek) ?? wasInWeek.at(0))?.week ?? week;
  }

  const [written, { plannedStart, plannedFinish }] = [weekWritten(draft), set];
  const isDated = written && plannedStart && plannedFinish;
  if (!isDated || !earlier.some((rules) => fitsWeek(plannedStart, plannedFinish, written, rules))) {
    return { ...draft, week };
  }
  const committedWeek = weekOf(plannedStart, project);
  const moves = isMove(set) || (committedWeek !== week && week === activity?.committedWeek && !set.status);
  return { ...draft, week, set: moves ? { ...set, committedWeek } : set };
}
