import { LIMITS } from '../../constants/limits';
import type { ActivityDraft, NewValues } from '../changes/drafts';
import { canEditWorkOf, isPlanner } from '../plan/rights';
import { addDays, daysBetween, firstDayOf, weekOf } from '../plan/weeks';
import type { Activity, Day, Draft, Member } from '../types';
import { entriesOf, type Entry, type Fallbacks, ownerFinder } from './entries';
import { cutTo, type Named, setupDrafts } from './names';
import { datesOf, matchRows, newIds, type Task, taskOf, type WholePlan } from './pairing';
import type { RowNote, SheetRow } from './readSheet';
import { daysLeft, differences } from './updates';

export type Exclusion = 'promised' | 'otherCompany' | 'later' | 'earlierPromise' | 'finished' | 'cancelled';
export type Remark = 'longTitle' | 'longCode' | 'unknownCode' | 'unknownOwner';

export interface ImportOptions {
  me: Member;
  today: Day;
  fallbacks: Fallbacks;
  /** Whether a long schedule comes in whole. */
  whole: boolean;
}

export interface Update {
  entry: Entry;
  activity: Activity;
  values: NewValues;
}

/** What importing these rows would do. */
export interface ImportPlan {
  added: Entry[];
  changed: Update[];
  same: Entry[];
  leftOut: RowNote<Exclusion>[];
  remarks: RowNote<Remark>[];
  /** The companies, locations and codes of the added and changed rows. */
  named: Named[];
  /** How many rows take the fallback. */
  unnamed: Record<keyof Fallbacks, number>;
  /** The sheet reaches well past the next six weeks, and has work in them. */
  isLong: boolean;
  /** Null until every fallback that is needed has been given. */
  drafts: Draft[] | null;
}

const SIX_WEEKS = 42;
/** A lookahead of up to eight weeks comes in whole. */
const LONG_SCHEDULE = 56;

function comingWeeks(
  entries: Entry[],
  plan: WholePlan,
  today: Day,
): { isLong: boolean; includes(entry: Entry): boolean } {
  const { project } = plan.setup;
  const first = firstDayOf(weekOf(today, project), project);
  const last = addDays(first, SIX_WEEKS + daysBetween(first, today) - 1);
  const includes = ({ start, finish }: Entry): boolean => !start || !finish || (start <= last && finish >= first);
  let [earliest, latest] = ['~', ''];
  for (const { start, finish } of entries) {
    if (start && start < earliest) earliest = start;
    if (finish && finish > latest) latest = finish;
  }
  const isLong =
    entries.some((entry) => entry.start && includes(entry)) &&
    !entries.every(includes) &&
    daysBetween(earliest, latest) > LONG_SCHEDULE;
  return { isLong, includes };
}

/** Another project's export has a row for each promise of an activity. The backlog row, or the latest, stands for it. */
function earlierPromises(entries: Entry[]): Set<Entry> {
  const latest = new Map<string, Entry>();
  const weekOfRow = ({ row }: Entry): string => row.week ?? '~';
  const exported = entries.filter(({ row }) => row.activityId);
  for (const entry of exported) {
    const other = latest.get(entry.row.activityId as string);
    if (!other || weekOfRow(entry) >= weekOfRow(other)) latest.set(entry.row.activityId as string, entry);
  }
  return new Set(exported.filter((entry) => entry.row.week && latest.get(entry.row.activityId as string) !== entry));
}

/** Only backlog work is ever written, and each draft does nothing if its activity is promised before it arrives. */
export function planImport(rows: readonly SheetRow[], plan: WholePlan, options: ImportOptions): ImportPlan {
  const { setup } = plan;
  const { me, today, fallbacks, whole } = options;
  const entries = entriesOf(rows, setup, me, fallbacks);
  const findOwner = ownerFinder(setup);

  const exported = new Map<Entry, Activity>();
  const spokenFor = new Set<string>();
  const written = new Set<string>();
  for (const entry of entries) {
    const activity = entry.row.activityId ? plan.activity(entry.row.activityId) : undefined;
    // A row that was copied in the spreadsheet has its original's id, and is a task of its own.
    if (!activity || (!entry.row.week && (activity.deleted || written.has(activity.id)))) continue;
    if (!entry.row.week) written.add(activity.id);
    exported.set(entry, activity);
    spokenFor.add(taskOf(activity));
  }
  const superseded = earlierPromises(entries);
  const seekers = entries.filter((entry) => !exported.has(entry) && !superseded.has(entry));
  const matches = matchRows(seekers, plan, spokenFor);
  const ids = newIds(
    seekers.filter((entry) => !matches.has(entry)),
    plan,
  );
  const soon = comingWeeks(seekers, plan, today);

  const result: ImportPlan = {
    added: [],
    changed: [],
    same: [],
    leftOut: [],
    remarks: [],
    named: [],
    unnamed: { company: 0, location: 0 },
    isLong: soon.isLong,
    drafts: null,
  };
  const drafts: ActivityDraft[] = [];
  const named = new Set<Named | null>();
  const leaveOut = ({ row, title }: Entry, why: Exclusion): void =>
    void result.leftOut.push({ row: row.row, title, why });
  const mayEdit = (companyId = ''): boolean => isPlanner(me) || canEditWorkOf(setup, me, companyId);

  function countUnnamed({ statesCompany, statesLocation }: Entry): void {
    if (!statesCompany) result.unnamed.company++;
    if (!statesLocation) result.unnamed.location++;
  }

  function write(entry: Entry, targetId: string, set: ActivityDraft['set'], ownerId: string | null | undefined): void {
    const { row, title, company, location, code } = entry;
    drafts.push({ kind: 'activity', targetId, week: null, set, backlogOnly: true });
    if (set.companyId ?? !company?.adds) named.add(company);
    if (set.locationId ?? !location?.adds) named.add(location);
    if (set.wbsId ?? !code?.adds) named.add(code);
    const remark = (why: Remark, value?: string): void => void result.remarks.push({ row: row.row, title, why, value });
    if (set.description) remark('longTitle');
    if (row.code && !code) remark(cutTo(LIMITS.code, row.code) === row.code ? 'unknownCode' : 'longCode', row.code);
    if (row.owner && !ownerId) remark('unknownOwner', row.owner);
  }

  function add(entry: Entry, id: string): void {
    const { row, title, reference, companyId, locationId, code, start, finish } = entry;
    if (!mayEdit(companyId)) return leaveOut(entry, 'otherCompany');
    if (soon.isLong && !whole && !soon.includes(entry)) return leaveOut(entry, 'later');
    countUnnamed(entry);
    result.added.push(entry);
    const ownerId = (row.owner && companyId && findOwner(row.owner, companyId)) || null;
    const set: ActivityDraft['set'] = { title, companyId, locationId, plannedStart: start, plannedFinish: finish };
    // What the sheet leaves empty is not written, so that a second device's import does not clear somebody's edit.
    if (reference) set.reference = reference;
    if (code) set.wbsId = code.id;
    if (row.crew !== null) set.crewSize = row.crew;
    if (ownerId) set.ownerId = ownerId;
    if (title !== row.title) set.description = cutTo(LIMITS.longText, row.title);
    write(entry, id, set, ownerId);
  }

  function update(entry: Entry, task: Pick<Task, 'parts' | 'start' | 'finish'>, byId: boolean): void {
    const activity = task.parts[task.parts.length - 1];
    if (!mayEdit(activity.companyId) || !mayEdit(entry.companyId)) return leaveOut(entry, 'otherCompany');
    if (!byId) countUnnamed(entry);
    const isOnItsDays = !entry.start || (entry.start === task.start && entry.finish === task.finish);
    const days = activity.committedWeek ? null : daysLeft(entry, task, setup);
    if (!days) return isOnItsDays ? void result.same.push(entry) : leaveOut(entry, 'promised');
    const values = differences(entry, activity, days, { setup, byId, findOwner });
    if (Object.keys(values).length === 0) return void result.same.push(entry);
    result.changed.push({ entry, activity, values });
    write(entry, activity.id, values, values.ownerId ?? activity.ownerId);
  }

  for (const entry of entries) {
    const [activity, match] = [exported.get(entry), matches.get(entry)];
    if (entry.row.ended) leaveOut(entry, entry.row.ended);
    else if (activity && entry.row.week) result.same.push(entry);
    else if (activity) update(entry, { parts: [activity], ...datesOf(activity) }, true);
    else if (superseded.has(entry)) leaveOut(entry, 'earlierPromise');
    else if (match) update(entry, match.task, match.byReference);
    else add(entry, ids.get(entry) as string);
  }
  result.named = [...new Map([...named].flatMap((each) => (each ? [[each.id, each] as const] : []))).values()];
  const isAnswered = result.added.every(({ company, location }) => company && location);
  return { ...result, drafts: isAnswered ? [...setupDrafts(result.named, setup), ...drafts] : null };
}
