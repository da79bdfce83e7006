// An activity without what goes without saying: blank fields, and the fields of a promise that mirror its activity's.
// It is less than half as long, and is what the server stores and what a chunk's columns hold.
import { blanks } from '../plan/fields';
import type { Activity, WeekPromise } from '../types';
import { isUsual, type Row } from './table';

export type BriefActivity = Partial<Omit<Activity, 'promises'>> & { id: string; promises: Partial<WeekPromise>[] };

/** Most promises are their activity's only one, which mirrors them. */
export const usualPromise = (activity: Omit<Activity, 'promises'>): WeekPromise => ({
  ...blanks.promise,
  week: activity.committedWeek ?? '',
  plannedStart: activity.plannedStart ?? '',
  plannedFinish: activity.plannedFinish ?? '',
  ownerId: activity.ownerId ?? '',
  companyId: activity.companyId,
  outcome: activity.status === 'complete' || activity.status === 'incomplete' ? activity.status : null,
});

function unusualPartOf<Whole extends Row>(row: Whole, usual: Whole): Partial<Whole> {
  const part: Partial<Whole> = {};
  for (const name in row) if (!isUsual(row[name], usual[name])) part[name] = row[name];
  return part;
}

export function inBrief(activity: Activity): BriefActivity {
  const usual = usualPromise(activity);
  const brief = unusualPartOf(activity, blanks.activity) as BriefActivity;
  brief.promises = activity.promises.map((promise) => unusualPartOf(promise, usual));
  return brief;
}

export function inFull(brief: BriefActivity): Activity {
  const activity = Object.assign({ ...blanks.activity }, brief) as Activity;
  activity.promises = brief.promises.map((promise) => Object.assign(usualPromise(activity), promise));
  return activity;
}
