// A new start day leaves the weeks that have begun alone, and cuts the later ones anew. The replay always works in the
// present weeks, so a change that named a week before then stands for every week that now holds that card's days.
import { daysIn, weeksOf } from '../plan/days';
import { fitsWeek } from '../plan/weeks';
import type { Activity, ActivitySet, Span, Week, WeekRules } from '../types';
import { weekWritten, writesOutcome, type Step } from './steps/step';

export const startsOf = ({ startChanges }: WeekRules): number => startChanges?.length ?? 0;

/** The rules as they were after so many changes of the start day. */
const rulesAfter = ({ weekStartDay, startChanges = [] }: WeekRules, count: number): WeekRules => ({
  weekStartDay: startChanges[count]?.day ?? weekStartDay,
  startChanges: startChanges.slice(0, count),
});

export const rulesKnownTo = ({ starts }: Pick<Step, 'starts'>, rules: WeekRules): WeekRules =>
  starts === undefined || starts >= startsOf(rules) ? rules : rulesAfter(rules, starts);

/** For a change that does not say: the most changes of the start day after which its dates lie in its week. */
export function startsThatFit({ plannedStart, plannedFinish }: Span, week: Week, rules: WeekRules): number | undefined {
  for (let count = startsOf(rules); count >= 0; count--) {
    if (fitsWeek(plannedStart, plannedFinish, week, rulesAfter(rules, count))) return count;
  }
}

/** One step for each week that the given one now stands for. */
export function inPresentWeeks<Given extends Pick<Step, 'week' | 'set' | 'starts'>>(
  step: Given,
  activity: Activity,
  rules: WeekRules,
): Given[] {
  const known = rulesKnownTo(step, rules);
  const { set } = step;
  const cardWeek = weekWritten(step);
  // After a restore, its author may have known another start day than any that the project has now.
  const isAstray =
    step.starts && cardWeek && set.cardDays && daysIn(set.cardDays, cardWeek, known).length < set.cardDays.length;
  if (known === rules && !isAstray) return [step];
  const weeksFor = (week: Week, days: readonly string[]): Week[] => {
    const weeks = weeksOf(daysIn(days, week, known), rules);
    return weeks.length > 0 ? weeks : [week];
  };
  const named = step.week ? weeksFor(step.week, set.cardDays ?? activity.days) : [];
  const seen = isAstray ? weeksOf(set.cardDays ?? [], rules) : named;

  if (writesOutcome(set)) {
    return seen.map((week, index) => {
      const cardDays = set.cardDays && daysIn(set.cardDays, week, rules);
      const allDone = index === seen.length - 1 ? set.allDone : undefined;
      return { ...step, week, set: { ...set, allDone, cardDays: cardDays?.length ? cardDays : undefined } };
    });
  }
  const first = { ...step, week: (step.week && seen[0]) ?? null };
  if (!set.committedWeek) return [first];
  const promised = isAstray ? seen : weeksFor(set.committedWeek, set.days ?? activity.days);
  return promised.map((committedWeek, index) => {
    const own: ActivitySet = index === 0 ? set : { ownerId: set.ownerId };
    return { ...first, set: { ...own, committedWeek } };
  });
}
