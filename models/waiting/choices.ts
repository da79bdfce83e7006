// What is offered to somebody who says what a task waits for, or why it was missed.
import { compareText } from '../lists';
import { heirOf } from '../plan/rights';
import { companyOf, listOf, locationPath } from '../plan/setup';
import { foldText } from '../text';
import type { Activity, Constraint, Reason, Setup } from '../types';
import { type ConstraintSource, constraintsOf, isOpenConstraint } from './constraints';
import { type ActivityOf, tasksFollowedBy, waitsFor } from './links';

const hasEvery = (words: readonly string[], ...texts: (string | null | undefined)[]): boolean => {
  const text = foldText(texts.join(' '));
  return words.every((word) => text.includes(word));
};

const isNewTo = (waiting: readonly Activity[], id: string): boolean =>
  waiting.some((activity) => !waitsFor(activity, id));

/** Two people who type the same line mean the same thing, as long as it is still missing. */
export function openConstraintNamed(name: string, setup: Setup): Constraint | undefined {
  const folded = foldText(name);
  return listOf(setup, 'constraint').find((each) => isOpenConstraint(each) && foldText(each.name) === folded);
}

/** The open ones that have every word of the search, newest first. */
export function constraintsToWaitFor(waiting: readonly Activity[], search: string, setup: Setup): Constraint[] {
  const words = foldText(search).split(' ');
  return listOf(setup, 'constraint')
    .filter((each) => isOpenConstraint(each) && isNewTo(waiting, each.id) && hasEvery(words, each.name))
    .reverse();
}

/** Without a search, the unfinished work that comes before it in the same place. What ends nearest before it is first. */
export function tasksToFollow(waiting: readonly Activity[], search: string, plan: ConstraintSource): Activity[] {
  const { setup } = plan;
  const words = foldText(search).split(' ').filter(Boolean);
  const ids = new Set(waiting.map(({ id }) => id));
  const places = new Set(waiting.map(({ locationId }) => locationId));
  const start = waiting.flatMap(({ days }) => days[0] ?? []).sort()[0] ?? '~';
  const isBefore = ({ days }: Activity): boolean => days.length > 0 && days[0] < start;
  const isMeant = (task: Activity): boolean =>
    words.length === 0
      ? places.has(task.locationId) && isBefore(task)
      : hasEvery(
          words,
          task.title,
          task.reference,
          locationPath(setup, task.locationId),
          companyOf(setup, task.companyId)?.name,
        );
  const rank = (task: Activity): number => (places.has(task.locationId) ? 0 : 2) + (isBefore(task) ? 0 : 1);
  return plan
    .backlog()
    .filter((task) => !task.finished && !ids.has(task.id) && isNewTo(waiting, task.id) && isMeant(task))
    .sort((a, b) => rank(a) - rank(b) || compareText(b.days.at(-1) ?? '', a.days.at(-1) ?? ''));
}

/** A root cause with a name, which one tap gives whole. */
export interface NamedCause {
  id: string;
  name: string;
  reason: Omit<Reason, 'note'>;
}

/** What was out of the way before the task's first day cannot have held it up. */
function causesOf(activity: Activity, setup: Setup, activityOf: ActivityOf): NamedCause[] {
  const [start = '~'] = activity.days;
  const constraints = constraintsOf(activity, setup)
    .filter(({ clearedOn }) => !clearedOn || clearedOn >= start)
    .sort((a, b) => Number(a.cleared) - Number(b.cleared))
    .map(({ id, name, category, companyId }): NamedCause => ({
      ...{ id, name },
      reason: { category, constraintId: id, ...(companyId && { companyId: heirOf(setup, companyId) }) },
    }));
  const tasks = tasksFollowedBy(activity, activityOf)
    .filter(({ finished, days }) => !finished || days[days.length - 1] >= start)
    .map(({ id, title, companyId }): NamedCause => ({
      id,
      name: title,
      reason: { category: 'prerequisiteWork', companyId },
    }));
  return [...constraints, ...tasks];
}

/** One reason serves for all of `about`, so only what every one of them waited for is offered. */
export const namedCausesOf = (about: readonly Activity[], setup: Setup, activityOf: ActivityOf): NamedCause[] =>
  about.length === 0 ? [] : causesOf(about[0], setup, activityOf).filter(({ id }) => !isNewTo(about, id));

/** The names go with the category that they came with. */
export const withCategory = (reason: Reason | null, category: Reason['category']): Reason =>
  reason?.category === category ? reason : { category, note: reason?.note };
