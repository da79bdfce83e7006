// Which task each row is written to, if any.
import { groupBy } from '../../lists';
import { isTooLong } from '../../changes/spellOut';
import { canEditWorkOf, isPlanner } from '../../plan/rights';
import { addDays, daysBetween, firstDayOf, weekOf } from '../../plan/weeks';
import { lastingStanding } from '../../plan/promises';
import type { Activity, Day, Member } from '../../types';
import { derivedId } from '../ids';
import { nameKey } from '../table';
import type { ImportRow } from './entries';
import { type MatchContext, matchRows } from './matching';
import { choiceKey, type Choices, type Exclusion, type ImportPlan, type Missing, type Outcome } from './outcome';
import { earlierPromises, exportedTasks, showsItsPromise } from './ownExport';
import { onlyCompanyOf } from './sources';
import { firstIdOf, type Task, taskFrom, tasksOf, type WholePlan } from './tasks';

export interface Target {
  entry: ImportRow;
  id: string;
  /** Undefined for new work. */
  task: Task | undefined;
  /** It was found by its Weekboard ID. */
  isExported: boolean;
  outcome: Outcome;
}

export interface ImportContext extends MatchContext {
  plan: WholePlan;
  me: Member;
  choices: Choices;
  source: string | null;
  whole: boolean;
  /** Our own export, as against our Lookahead workbook. */
  hasWeeks: boolean;
  /** The titles of rows that could not be read, whose tasks are not missing. */
  unread: readonly string[];
}

const SIX_WEEKS = 42;
/** A lookahead of up to eight weeks comes in whole. */
const LONG_SCHEDULE = 56;

function comingWeeks(
  entries: ImportRow[],
  { setup: { project }, today }: ImportContext,
): { isLong: boolean; includes(entry: ImportRow): boolean } {
  const first = firstDayOf(weekOf(today, project), project);
  const last = addDays(today, SIX_WEEKS - 1);
  const includes = ({ signs: { start, finish } }: ImportRow): boolean => !start || (start <= last && finish >= first);
  let [earliest, latest]: Day[] = ['~', ''];
  for (const { signs } of entries) {
    if (signs.start && signs.start < earliest) earliest = signs.start;
    if (signs.finish > latest) latest = signs.finish;
  }
  const isLong =
    entries.some((entry) => entry.signs.start && includes(entry)) &&
    !entries.every(includes) &&
    daysBetween(earliest, latest) > LONG_SCHEDULE;
  return { isLong, includes };
}

/**
 * The same on every device. A row without a reference is told from its repeats by its start, so that two devices
 * with different files never give one id to two tasks. Only an Undo frees an id for use again.
 */
function newIds(entries: ImportRow[], plan: WholePlan): Map<ImportRow, string> {
  const ids = new Map<ImportRow, string>();
  const isTaken = (activity?: Activity): boolean => activity !== undefined && !activity.creationUndone;
  const keyOf = ({ writtenKey, signs }: ImportRow): string => `${writtenKey}\n${signs.reference || signs.start}`;
  for (const [key, twins] of groupBy(entries, keyOf)) {
    let turn = 0;
    for (const entry of twins) {
      let id: string;
      do id = derivedId(plan.setup.project.id, key, turn++);
      while (isTaken(plan.activity(id)));
      ids.set(entry, id);
    }
  }
  return ids;
}

const neverPromised = ({ parts }: Task): boolean => parts.length === 1 && !parts[0].promises.some(lastingStanding);

interface Targets extends Pick<ImportPlan, 'same' | 'questions' | 'missing' | 'leftOut' | 'isLong'> {
  targets: Target[];
  /** The source's tasks that this sheet is the first to lack. */
  gone: Task[];
}

export function targetsOf(entries: ImportRow[], context: ImportContext): Targets {
  const { plan, setup, me, choices, source, whole, today } = context;
  const mayEdit = (companyId = ''): boolean => isPlanner(me) || canEditWorkOf(setup, me, companyId);
  const exported = exportedTasks(entries, plan, context.hasWeeks);
  const spokenFor = new Set(Array.from(exported.values(), firstIdOf));
  const superseded = earlierPromises(entries);
  const seekers = entries.filter((entry) => !exported.has(entry) && !superseded.has(entry));
  const tasks =
    seekers.length > 0 ? tasksOf(plan, source).filter(({ activity }) => !spokenFor.has(firstIdOf(activity))) : [];
  const matches = matchRows(seekers, tasks, context);
  const soon = comingWeeks(seekers, context);
  const found: Targets = {
    targets: [],
    same: [],
    questions: [],
    missing: [],
    leftOut: [],
    gone: [],
    isLong: soon.isLong,
  };
  const inSheet = new Set<Task>();
  const shown = new Set<Activity>();

  function listMissing(task: Task, why: Missing['why']): void {
    const { activity } = task;
    if (!activity.finished && !activity.deleted && mayEdit(activity.companyId))
      found.missing.push({ activity, why, mayRemove: neverPromised(task) });
  }

  function taskOf(entry: ImportRow): Task | undefined {
    const match = matches.get(entry);
    if (!match || match.isSure) return match?.task;
    const { activity } = match.task;
    if (!mayEdit(activity.companyId) || !mayEdit(entry.company?.id)) return undefined;
    const key = choiceKey(entry.row.row, activity.id);
    const isSame = choices.sameTasks?.has(key) ?? false;
    found.questions.push({ entry, activity, key, isSame });
    return isSame ? match.task : undefined;
  }

  function exclusionOf(entry: ImportRow, task: Task | undefined): Exclusion | null {
    const { row, company } = entry;
    if (row.ended) return row.ended;
    if (superseded.has(entry)) return 'earlierPromise';
    if (!mayEdit(company?.id) || (task && !mayEdit(task.activity.companyId))) return 'otherCompany';
    if (row.start && row.finish && isTooLong(row.start, row.finish)) return 'tooLong';
    return !task && soon.isLong && !whole && !soon.includes(entry) ? 'later' : null;
  }

  for (const entry of entries) {
    const {
      title,
      row: { row, week, hidden, ended },
    } = entry;
    const own = exported.get(entry);
    if (own && (week || shown.has(own))) {
      if (week && !showsItsPromise(entry, own, setup)) found.leftOut.push({ row, title, why: 'promised' });
      else found.same.push({ row, title, entry, isTicked: true, differences: [] });
      continue;
    }
    if (own) shown.add(own);
    const task = own ? taskFrom([own], null, plan) : taskOf(entry);
    if (task) inSheet.add(task);
    if (task && ended) listMissing(task, ended);
    const why = exclusionOf(entry, task);
    if (why) {
      found.leftOut.push({ row, title, why });
      continue;
    }
    const unticked = task?.activity.deleted ? 'deleted' : hidden ? 'hidden' : undefined;
    const outcome: Outcome = {
      row,
      title,
      entry,
      isTicked: choices.ticks?.get(row) ?? !unticked,
      unticked,
      differences: [],
    };
    found.targets.push({ entry, id: task?.activity.id ?? '', task, isExported: own !== undefined, outcome });
  }

  const fresh = found.targets.filter(({ task }) => !task);
  const ids = newIds(
    fresh.map(({ entry }) => entry),
    plan,
  );
  for (const target of fresh) target.id = ids.get(target.entry) as string;

  const trade = onlyCompanyOf(entries)?.id;
  const unread = new Set(context.unread.map(nameKey));
  for (const task of tasks) {
    const { said, signs, activity, days } = task;
    if (!said || inSheet.has(task) || unread.has(signs.titleKey) || !mayEdit(activity.companyId)) continue;
    if (trade && signs.company && signs.company !== trade) continue;
    if (!said.gone) found.gone.push(task);
    // It is listed again for as long as Commit all could promise it.
    if (!said.gone || (days.at(-1) ?? '~') >= today) listMissing(task, 'gone');
  }
  return found;
}
