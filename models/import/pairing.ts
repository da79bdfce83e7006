import { compareText, groupBy } from '../lists';
import type { PlanView } from '../moves/moveTypes';
import type { Activity, Day } from '../types';
import { derivedId } from './ids';
import { nameKey } from './table';

export interface WholePlan extends PlanView {
  all(): Iterable<Activity>;
}

interface Dated {
  start: Day | null;
  finish: Day | null;
}

/** What one row of a sheet stands for: an activity, with the parts that were split off it. */
export interface Task extends Dated {
  id: string;
  /** It carries the reference, and may since have been deleted. */
  first: Activity;
  /** The live ones, in date order. */
  parts: Activity[];
  titleKey: string;
}

/** A row, as far as matching needs it. */
export interface Seeker extends Dated {
  referenceKey: string | null;
  titleKey: string;
  /** Its title, company and location as the sheet writes them. */
  writtenKey: string;
  companyId: string | undefined;
  locationId: string | undefined;
  /** False where its company is only the planner's answer for the whole sheet. */
  statesCompany: boolean;
}

export interface Match {
  task: Task;
  byReference: boolean;
}

/** The id of the task's first activity, which every part of a stored split names. */
export const taskOf = ({ id, continues }: Activity): string => continues ?? id;

const UNDATED = '~';
const inDateOrder = (a: Dated, b: Dated): number =>
  compareText(a.start ?? UNDATED, b.start ?? UNDATED) || compareText(a.finish ?? UNDATED, b.finish ?? UNDATED);

export const datesOf = ({ days }: Activity): Dated => ({ start: days[0] ?? null, finish: days.at(-1) ?? null });

function tasksOf(plan: WholePlan): Task[] {
  return Array.from(groupBy(plan.all(), taskOf), ([id, parts]) => {
    parts.sort((a, b) => inDateOrder(datesOf(a), datesOf(b)));
    const first = plan.activity(id) ?? parts[0];
    const [{ start }, { finish }] = [datesOf(parts[0]), datesOf(parts[parts.length - 1])];
    return { id, first, parts, start, finish, titleKey: nameKey(first.title) };
  });
}

/** Pairs rows and tasks that share a key, in date order. What is left over on either side stays single. */
function* pairsOf<Row extends Seeker>(given: Row[], candidates: Task[]): Generator<[Row, Task]> {
  if (given.length === 1 && candidates.length === 1) return yield [given[0], candidates[0]];
  let rows = [...given].sort(inDateOrder);
  // Work that repeats drops out of the sheet once it is done, and must not take the row of the next time.
  const isOver = ({ parts, finish }: Task): boolean =>
    parts.every(({ status }) => status === 'complete') && (finish ?? UNDATED) < (rows[0].start ?? '');
  let tasks = candidates.filter((task) => !isOver(task)).sort((a, b) => inDateOrder(a, b) || compareText(a.id, b.id));
  if (rows.length !== tasks.length) {
    // A row was added or dropped, and would shift all that follow it. Those whose dates agree pair first.
    const daysOf = ({ start, finish }: Dated): string => `${start} ${finish}`;
    const waiting = groupBy([...tasks].reverse(), daysOf);
    const twins = rows.map((row) => waiting.get(daysOf(row))?.pop());
    for (const [place, twin] of twins.entries()) if (twin) yield [rows[place], twin];
    const paired = new Set(twins);
    [rows, tasks] = [rows.filter((_, place) => !twins[place]), tasks.filter((task) => !paired.has(task))];
  }
  for (let place = 0; place < Math.min(rows.length, tasks.length); place++) yield [rows[place], tasks[place]];
}

/** Finds each row's task: by the sheet's own id, or else by title, company and location. No task is found twice. */
export function matchRows<Row extends Seeker>(
  rows: Row[],
  plan: WholePlan,
  spokenFor: ReadonlySet<string>,
): Map<Row, Match> {
  const matches = new Map<Row, Match>();
  const free = new Map(tasksOf(plan).map((task) => [task.id, task]));
  for (const id of spokenFor) free.delete(id);
  if (free.size === 0) return matches;

  const unmatched = (): Row[] => rows.filter((row) => !matches.has(row));
  function pair(group: Row[], candidates: Task[], byReference: boolean): void {
    const tasks = candidates.filter(({ id }) => free.has(id));
    if (tasks.length === 0) return;
    for (const [row, task] of pairsOf(group, tasks)) {
      matches.set(row, { task, byReference });
      free.delete(task.id);
    }
  }

  const referenceKeys = new Map([...free.values()].map((task) => [task, nameKey(task.first.reference ?? '')]));
  function byReference(ofRow: (row: Row) => string | null, ofTask: (task: Task) => string): void {
    const tasks = groupBy(free.values(), (task) => `${referenceKeys.get(task)}\n${ofTask(task)}`);
    const seekers = unmatched().filter((row) => row.referenceKey && ofRow(row) !== null);
    for (const [key, group] of groupBy(seekers, (row) => `${row.referenceKey}\n${ofRow(row)}`)) {
      pair(group, tasks.get(key) ?? [], true);
    }
  }
  // Sheets repeat ids, and two companies' sheets may use the same ones. So the title or the company must agree too.
  byReference(
    (row) => `${row.titleKey}\n${row.companyId}`,
    (task) => `${task.titleKey}\n${task.first.companyId}`,
  );
  byReference(
    (row) => row.titleKey,
    (task) => task.titleKey,
  );
  byReference(
    (row) => row.companyId ?? null,
    (task) => task.first.companyId,
  );
  byReference(
    (row) => (row.statesCompany ? null : ''),
    () => '',
  );

  const groups = groupBy(unmatched(), (row) => row.writtenKey);
  // What an import made keeps its id, although its title, company or location may since have been edited.
  const madeFor = new Map([...groups].map(([key, group]) => [key, madeTasks(key, group.length, plan, free)]));
  const made = new Set([...madeFor.values()].flat());
  const alike = groupBy(
    [...free.values()].filter((task) => !made.has(task)),
    ({ titleKey, first }) => `${titleKey}\n${first.companyId}\n${first.locationId}`,
  );
  for (const [key, group] of groups) {
    const [{ titleKey, companyId, locationId }] = group;
    const tasks = [...(madeFor.get(key) ?? []), ...(alike.get(`${titleKey}\n${companyId}\n${locationId}`) ?? [])];
    const [withId, withoutId] = [true, false].map((has) => group.filter((row) => Boolean(row.referenceKey) === has));
    if (withId.length > 0)
      pair(
        withId,
        tasks.filter(({ first }) => !first.reference),
        false,
      );
    if (withoutId.length > 0) pair(withoutId, tasks, false);
  }
  return matches;
}

function madeTasks(key: string, rows: number, plan: WholePlan, free: ReadonlyMap<string, Task>): Task[] {
  const tasks: Task[] = [];
  for (let turn = 0; ; turn++) {
    const id = derivedId(plan.setup.project.id, key, turn);
    const task = free.get(id);
    if (task) tasks.push(task);
    else if (turn >= rows - 1 && !plan.activity(id)) return tasks;
  }
}

/** An id for each row that has no task, in date order among equal keys. Only an Undo frees an id for use again. */
export function newIds<Row extends Seeker>(rows: Row[], plan: WholePlan): Map<Row, string> {
  const ids = new Map<Row, string>();
  const isTaken = (activity?: Activity): boolean => activity !== undefined && !activity.unmade;
  for (const [key, group] of groupBy(rows, (row) => (row.referenceKey ? `id ${row.referenceKey}` : row.writtenKey))) {
    let turn = 0;
    for (const row of group.sort(inDateOrder)) {
      let id: string;
      do id = derivedId(plan.setup.project.id, key, turn++);
      while (isTaken(plan.activity(id)));
      ids.set(row, id);
    }
  }
  return ids;
}
