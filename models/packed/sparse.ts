// An activity without what goes without saying: blank fields, and the fields of a promise or a source that mirror its
// activity's. It is less than half as long, and is what the server stores and what a chunk's columns hold.
import { idsOf, sameItems } from '../lists';
import { plainRun } from '../plan/days';
import { blanks, copyActivity, copyPromise } from '../plan/fields';
import type { Activity, Said, WeekPromise } from '../types';
import { isUsual, type Row } from './table';

export type SparseActivity = Partial<Omit<Activity, 'promises' | 'sources'>> & {
  id: string;
  promises: Partial<WeekPromise>[];
  sources?: Partial<Said>[];
};

type Dated = Pick<Activity, 'days' | 'plannedStart' | 'plannedFinish'>;

const usualDays = ({ plannedStart, plannedFinish }: Omit<Dated, 'days'>): Dated['days'] =>
  plainRun(plannedStart, plannedFinish);

/** Most promises are their activity's only one, which mirrors them. */
export function usualPromise(activity: Omit<Activity, 'promises'>): WeekPromise {
  const promise = copyPromise(blanks.promise);
  promise.week = activity.committedWeek ?? '';
  promise.plannedStart = activity.plannedStart ?? '';
  promise.plannedFinish = activity.plannedFinish ?? '';
  promise.ownerId = activity.ownerId ?? '';
  promise.companyId = activity.companyId;
  promise.locationId = activity.locationId;
  promise.crewSize = activity.crewSize;
  promise.outcome = activity.status === 'complete' || activity.status === 'incomplete' ? activity.status : null;
  return promise;
}

const FINISHED: Activity = { ...blanks.activity, finished: true };

/** Most tasks are as their source said, so most entries shrink to its name, which a chunk holds once. */
function usualSaid({
  title,
  reference,
  companyId,
  locationId,
  wbsId,
  crewSize,
  days,
  waitsFor,
}: Activity): Omit<Said, 'source'> {
  const [start, finish] = [days[0] ?? null, days.at(-1) ?? null];
  return {
    title,
    reference,
    companyId,
    locationId,
    wbsId,
    crewSize,
    ownerId: null,
    start,
    finish,
    links: idsOf(waitsFor),
  };
}

function unusualSources(activity: Activity): Partial<Said>[] {
  const usual: Row = usualSaid(activity);
  const isUnusual = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(usual[name]);
  return activity.sources.map((said) => Object.fromEntries(Object.entries(said).filter(isUnusual)));
}

/** Its days are left out where its two dates give them. */
function unusualPartOf<Whole extends Row & Dated>(row: Whole, usual: Whole): Partial<Whole> {
  const part: Partial<Whole> = {};
  for (const name in row) if (name !== 'days' && !isUsual(row[name], usual[name])) part[name] = row[name];
  if (!sameItems(row.days, usualDays(row))) part.days = row.days;
  return part;
}

export function toSparse(activity: Activity): SparseActivity {
  const usual = usualPromise(activity);
  const sparse = unusualPartOf(activity, activity.status === 'complete' ? FINISHED : blanks.activity) as SparseActivity;
  sparse.promises = activity.promises.map((promise) => unusualPartOf(promise, usual));
  if (sparse.sources) sparse.sources = unusualSources(activity);
  return sparse;
}

/** A row to read into, without the values that follow from others. `fillIn` then adds those that are still missing. */
export const unreadActivity = (id: string): Activity =>
  Object.assign(copyActivity(blanks.activity), { id, days: undefined, finished: undefined });
export const unreadPromise = (activity: Activity): WeekPromise =>
  Object.assign(usualPromise(activity), { days: undefined });

export function fillIn(activity: Activity): Activity {
  activity.days ??= usualDays(activity);
  activity.finished ??= activity.status === 'complete';
  for (const promise of activity.promises) promise.days ??= usualDays(promise);
  if (activity.sources.length > 0)
    activity.sources = activity.sources.map((said) => ({ ...usualSaid(activity), ...said }));
  return activity;
}

export function fromSparse(sparse: SparseActivity): Activity {
  const activity = Object.assign(unreadActivity(sparse.id), sparse) as Activity;
  activity.promises = sparse.promises.map((promise) => Object.assign(unreadPromise(activity), promise));
  return fillIn(activity);
}
