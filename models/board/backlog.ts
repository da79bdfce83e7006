import { type Filter, filterSize, matchesFilter } from '../plan/filters';
import { codeOf, companyOf, locationPath } from '../plan/setup';
import { foldText } from '../text';
import type { Activity, Setup } from '../types';
import { BACKLOG_GROUPS, type BacklogEntry, type BacklogGroup, type GroupedBacklog } from './backlogGroups';

const searchTexts = new WeakMap<Activity, { setup: Setup; text: string }>();

/** Folding thousands of titles on each keystroke would make typing lag. */
function searchText(activity: Activity, setup: Setup): string {
  const known = searchTexts.get(activity);
  if (known?.setup === setup) return known.text;
  const code = codeOf(setup, activity.wbsId);
  const company = companyOf(setup, activity.companyId);
  const parts = [activity.title, locationPath(setup, activity.locationId), company?.name, code?.code, code?.title];
  const text = foldText(parts.join(' '));
  searchTexts.set(activity, { setup, text });
  return text;
}

/** Every word of the search must occur in the title, location, company or code. */
export function searchBacklog(groups: GroupedBacklog, setup: Setup, filter: Filter, search: string): GroupedBacklog {
  const words = foldText(search).split(' ').filter(Boolean);
  if (words.length === 0 && filterSize(filter) === 0) return groups;
  const isShown = ({ activity }: BacklogEntry): boolean =>
    matchesFilter(filter, setup, activity) && words.every((word) => searchText(activity, setup).includes(word));
  return Object.fromEntries(BACKLOG_GROUPS.map((group) => [group, groups[group].filter(isShown)])) as GroupedBacklog;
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
