// The plan as an import sees it.
import { compareText, groupBy } from '../../lists';
import type { PlanView } from '../../moves/moveTypes';
import { type Days, inOrder } from '../../plan/days';
import { heirOf } from '../../plan/rights';
import type { Activity, Said, Setup } from '../../types';
import { nameKey } from '../table';

export interface WholePlan extends PlanView {
  all(): Iterable<Activity>;
  deleted(): readonly Activity[];
}

/** What a row and a task are known by. Each is empty where it is not given. */
export interface Signs {
  title: string;
  titleKey: string;
  reference: string;
  company: string;
  place: string;
  start: string;
  finish: string;
}

/** What one row of a sheet stands for: an activity, or all the parts into which an earlier release split it. */
export interface Task {
  /** The last part, to which an import writes. */
  activity: Activity;
  parts: Activity[];
  days: Days;
  said: Said | undefined;
  /** As the task stands. */
  present: Signs;
  /** As the source last gave it, or else as it stands. */
  signs: Signs;
}

/** The id of the task's first activity, which every part of a stored split names. */
export const firstIdOf = ({ id, continues }: Activity): string => continues ?? id;

export const byStart = (a: { signs: Signs }, b: { signs: Signs }): number =>
  compareText(a.signs.start || '~', b.signs.start || '~') || compareText(a.signs.finish, b.signs.finish);

export const saidBy = (source: string | null, { sources }: Activity): Said | undefined =>
  sources.find((said) => said.source === source);

const signsOf = (said: Said, setup: Setup): Signs => ({
  title: said.title,
  titleKey: nameKey(said.title),
  reference: nameKey(said.reference ?? ''),
  company: said.noCompany || !said.companyId ? '' : heirOf(setup, said.companyId),
  place: said.noLocation ? '' : (said.locationId ?? ''),
  start: said.start ?? '',
  finish: said.finish ?? '',
});

export function taskFrom(parts: Activity[], source: string | null, plan: WholePlan): Task {
  const activity = parts[parts.length - 1];
  const { title, reference } = plan.activity(firstIdOf(activity)) ?? parts[0];
  const days = parts.length > 1 ? inOrder(parts.flatMap((part) => part.days)) : activity.days;
  const said = saidBy(source, activity);
  const present = {
    title,
    titleKey: nameKey(title),
    reference: nameKey(reference ?? ''),
    company: parts[0].companyId,
    place: parts[0].locationId,
    start: days[0] ?? '',
    finish: days.at(-1) ?? '',
  };
  return { activity, parts, days, said, present, signs: said ? signsOf(said, plan.setup) : present };
}

/** With those that the team has deleted while the source still has them, or they would come back every week. */
export function tasksOf(plan: WholePlan, source: string | null): Task[] {
  const deleted = plan
    .deleted()
    .filter((each) => !each.creationUndone && saidBy(source, each) && !saidBy(source, each)?.gone);
  const inDateOrder = (a: Activity, b: Activity): number => compareText(a.days[0] ?? '~', b.days[0] ?? '~');
  return [...groupBy(plan.all(), firstIdOf).values(), ...deleted.map((activity) => [activity])]
    .map((parts) => taskFrom(parts.sort(inDateOrder), source, plan))
    .sort((a, b) => byStart(a, b) || compareText(a.activity.id, b.activity.id));
}
