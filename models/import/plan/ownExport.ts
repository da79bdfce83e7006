// Our own export and Lookahead workbook name their tasks by Weekboard ID. They are no source, and leave no memory.
import { sameItems } from '../../lists';
import { type Days, inOrder, without } from '../../plan/days';
import { codeOf, companyOf, locationPath, memberOf } from '../../plan/setup';
import { taskDaysOf } from '../../plan/taskDays';
import { promiseFor } from '../../plan/promises';
import type { Activity, Setup } from '../../types';
import { nameKey, textOf } from '../table';
import type { ImportRow } from './entries';
import type { Now } from './fitDays';
import type { WholePlan } from './tasks';

/** A row that was copied in the spreadsheet has its original's id, and is a task of its own. */
export function exportedTasks(
  entries: readonly ImportRow[],
  plan: WholePlan,
  hasWeeks: boolean,
): Map<ImportRow, Activity> {
  const exported = new Map<ImportRow, Activity>();
  const written = new Map<string, ImportRow>();
  for (const entry of entries) {
    const { activityId, week } = entry.row;
    const activity = activityId ? plan.activity(activityId) : undefined;
    if (!activity || (!week && activity.creationUndone)) continue;
    const first = week ? undefined : written.get(activity.id);
    // A lookahead has a task twice where its cards differ in company or place.
    if (first && (hasWeeks || first.title !== entry.title || first.signs.start !== entry.signs.start)) continue;
    if (!week && !first) written.set(activity.id, entry);
    exported.set(entry, activity);
  }
  return exported;
}

/** Another project's export has a row for each promise of a task. Its row without a week, or its latest, stands for it. */
export function earlierPromises(entries: readonly ImportRow[]): Set<ImportRow> {
  const latest = new Map<string, ImportRow>();
  const weekOfRow = ({ row }: ImportRow): string => row.week ?? '~';
  const exported = entries.filter(({ row }) => row.activityId);
  for (const entry of exported) {
    const other = latest.get(entry.row.activityId as string);
    if (!other || weekOfRow(entry) >= weekOfRow(other)) latest.set(entry.row.activityId as string, entry);
  }
  return new Set(exported.filter((entry) => entry.row.week && latest.get(entry.row.activityId as string) !== entry));
}

const spans = ({ signs }: ImportRow, days: Days): boolean => signs.start === days[0] && signs.finish === days.at(-1);

export function showsItsPromise(entry: ImportRow, activity: Activity, setup: Setup): boolean {
  const { row, title } = entry;
  const promise = promiseFor(activity, row.week);
  const agrees = (written: string | null, own = ''): boolean => written === null || nameKey(written) === nameKey(own);
  return (
    promise !== undefined &&
    spans(entry, promise.days) &&
    title === textOf(activity.title) &&
    (row.crew ?? promise.crewSize) === promise.crewSize &&
    agrees(row.company, companyOf(setup, promise.companyId)?.name) &&
    agrees(row.location, locationPath(setup, promise.locationId)) &&
    agrees(row.code, codeOf(setup, activity.wbsId)?.code) &&
    agrees(row.owner, memberOf(setup, promise.ownerId)?.displayName)
  );
}

/** All the days that the row wants for its task. Two dates cannot show gaps, so unchanged ones change nothing. */
export function exportedDays(entry: ImportRow, activity: Activity, hasWeeks: boolean, { setup, thisWeek }: Now): Days {
  if (entry.days.length === 0) return [];
  if (!hasWeeks) return entry.row.days || !spans(entry, activity.days) ? entry.days : activity.days;
  const { planned, passed, leftOver } = taskDaysOf(activity, thisWeek, setup.project);
  const shown = activity.status === 'backlog' ? inOrder([...leftOver, ...passed, ...planned]) : planned;
  const isUnchanged = spans(entry, shown) || sameItems(entry.days, activity.days);
  return isUnchanged ? activity.days : inOrder([...without(activity.days, shown), ...entry.days]);
}
