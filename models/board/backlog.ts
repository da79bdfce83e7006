import { matchesFilter, type Filter } from '../plan/filters';
import { codeOf, companyOf, locationPath } from '../plan/setup';
import { foldText } from '../text';
import type { Activity, Setup } from '../types';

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

/** Latest first, so that what was just added or dropped in the tray is in view. */
export const sortBacklog = (backlog: readonly Activity[]): Activity[] =>
  [...backlog].sort((a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1));

/** Every word of the search must occur in the title, location, company or code. */
export function searchBacklog(backlog: readonly Activity[], setup: Setup, filter: Filter, search: string): Activity[] {
  const words = foldText(search).split(' ').filter(Boolean);
  return backlog.filter(
    (activity) =>
      matchesFilter(filter, setup, activity) && words.every((word) => searchText(activity, setup).includes(word)),
  );
}
