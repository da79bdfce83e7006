import type { NewValues } from '../changes/drafts';
import { codeOf, companyOf, locationPath, memberOf } from '../plan/setup';
import { addWorkingDays } from '../plan/workingDays';
import type { Activity, Day, Setup } from '../types';
import type { Entry } from './entries';
import { datesOf, type Task } from './pairing';
import { nameKey, textOf } from './table';

/**
 * The row's days that are left for a task's last part, after those of the parts before it. Null when none are.
 * An undated row leaves the days as they are.
 */
export function daysLeft(
  { start, finish }: Entry,
  { parts }: Pick<Task, 'parts'>,
  { project }: Setup,
): { start: Day | null; finish: Day | null } | null {
  const taken = parts
    .slice(0, -1)
    .map((part) => datesOf(part).finish ?? '')
    .sort()
    .pop();
  if (!start || !finish || !taken || start > taken) return { start, finish };
  if (finish <= taken) return null;
  const next = addWorkingDays(taken, 1, project);
  return { start: next < finish ? next : finish, finish };
}

/**
 * What the row would change. An empty cell clears nothing, and neither does the answer given for a whole sheet.
 * A row that was found by its title, company and location cannot change those: the difference is somebody's edit.
 */
export function differences(
  entry: Entry,
  activity: Activity,
  days: Pick<Entry, 'start' | 'finish'>,
  {
    setup,
    byId,
    findOwner,
  }: { setup: Setup; byId: boolean; findOwner(name: string, companyId: string): string | undefined },
): NewValues {
  const { row, title, company, location, code } = entry;
  const values: NewValues = {};
  // Names may repeat in a project, and the activity keeps the one that it has.
  const differs = (written: string | null, own = ''): boolean => written !== null && nameKey(written) !== nameKey(own);
  if (byId) {
    if (title !== textOf(activity.title)) values.title = title;
    if (
      company &&
      company.id !== activity.companyId &&
      differs(row.company, companyOf(setup, activity.companyId)?.name)
    ) {
      values.companyId = company.id;
    }
    const isElsewhere = location && entry.statesLocation && location.id !== activity.locationId;
    if (isElsewhere && differs(row.location, locationPath(setup, activity.locationId))) values.locationId = location.id;
  } else if (entry.reference && !activity.continues) values.reference = entry.reference;
  if (code && code.id !== activity.wbsId && differs(row.code, codeOf(setup, activity.wbsId)?.code))
    values.wbsId = code.id;
  if (row.crew !== null && row.crew !== activity.crewSize) values.crewSize = row.crew;
  if (row.owner && differs(row.owner, memberOf(setup, activity.ownerId)?.displayName)) {
    const ownerId = findOwner(row.owner, values.companyId ?? activity.companyId);
    if (ownerId) values.ownerId = ownerId;
  }
  const own = datesOf(activity);
  if (days.start && (days.start !== own.start || days.finish !== own.finish)) {
    Object.assign(values, { plannedStart: days.start, plannedFinish: days.finish });
  }
  return values;
}
