import { compareText, idsOf, joined } from '../lists';
import { type Filter, filterSize, matchesFilter } from '../plan/filters';
import { codeOf, companyOf, locationPath } from '../plan/setup';
import { isMiss, missReasonOf, standingOf } from '../plan/promises';
import { foldText } from '../text';
import type { Activity, Setup, Week } from '../types';
import { constraintsOf } from '../waiting/constraints';
import { BACKLOG_GROUPS, type BacklogEntry, type BacklogGroup, type GroupedBacklog } from './backlogGroups';

const searchTexts = new WeakMap<Activity, { setup: Setup; text: string }>();

/** Folding thousands of titles on each keystroke would make typing lag. */
function searchText(activity: Activity, setup: Setup): string {
  const known = searchTexts.get(activity);
  if (known?.setup === setup) return known.text;
  const code = codeOf(setup, activity.wbsId);
  const company = companyOf(setup, activity.companyId);
  const { title, description, reference, promises } = activity;
  const place = locationPath(setup, activity.locationId);
  const notes = promises.map((promise) => missReasonOf(promise)?.note);
  const text = foldText(
    [
      title,
      place,
      company?.name,
      code?.code,
      code?.title,
      description,
      reference,
      ...notes,
      ...constraintsOf(activity, setup).map(({ name }) => name),
    ].join(' '),
  );
  searchTexts.set(activity, { setup, text });
  return text;
}

const wordsIn = (search: string): string[] => foldText(search).split(' ').filter(Boolean);

const hasAll = (words: readonly string[], activity: Activity, setup: Setup): boolean =>
  words.every((word) => searchText(activity, setup).includes(word));

/** Every word must occur in the title, location, company, code, notes, reference or constraints. Latest first. */
export function searchPlan(plan: { setup: Setup; all(): Iterable<Activity> }, search: string): string[] {
  const words = wordsIn(search);
  const found = words.length > 0 ? [...plan.all()].filter((activity) => hasAll(words, activity, plan.setup)) : [];
  return idsOf(found.sort((a, b) => compareText(b.days[0] ?? '', a.days[0] ?? '') || compareText(a.id, b.id)));
}

/**
 * The rows that the filter and the search leave. The rest of what `searchPlan` has found, promised, finished or hidden
 * by the filter, is `elsewhere`.
 */
export function searchBacklog(
  groups: GroupedBacklog,
  plan: { setup: Setup; activity(id: string): Activity | undefined },
  filter: Filter,
  search: string,
  foundIds: readonly string[],
): GroupedBacklog {
  const { setup } = plan;
  const words = wordsIn(search);
  if (words.length === 0 && filterSize(filter) === 0) return groups;
  const isShown = ({ activity }: BacklogEntry): boolean =>
    matchesFilter(filter, setup, activity) && hasAll(words, activity, setup);
  const shown = Object.fromEntries(BACKLOG_GROUPS.map((group) => [group, groups[group].filter(isShown)]));

  const listed = new Set(joined(Object.values(shown)).map(({ activity }) => activity.id));
  const elsewhere = foundIds
    .flatMap((id) => (listed.has(id) ? [] : (plan.activity(id) ?? [])))
    .map((activity): BacklogEntry => ({ group: 'elsewhere', activity, days: activity.days }));
  return { ...(shown as GroupedBacklog), elsewhere };
}

/** Of the whole task. Its own `status` is that of one card, when it was last changed. */
export function statusNow(activity: Activity, thisWeek: Week): Activity['status'] {
  if (activity.finished) return 'complete';
  const standings = activity.promises.map((promise) => standingOf(promise, thisWeek));
  if (standings.includes('open')) return 'committed';
  return activity.committedWeek && isMiss(standings.findLast(Boolean) ?? 'open') ? 'incomplete' : 'backlog';
}

/** What waits to be promised, without what has been put aside. */
export const countWaiting = ({ missed, planned, earlier, later, undated }: GroupedBacklog): number =>
  missed.length + planned.length + earlier.length + later.length + undated.length;

/** A group this short hides nothing else. */
const FEW = 5;

/** Until the user says otherwise: what the meeting is about, and the rest where it is in nobody's way. */
export function startsOpen(group: BacklogGroup, groups: GroupedBacklog): boolean {
  if (group === 'missed' || group === 'planned') return true;
  if (group === 'dismissed' || group === 'deleted') return false;
  return groups[group].length <= FEW || groups[group].length === countWaiting(groups);
}
