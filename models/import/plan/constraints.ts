// The constraints of a sheet: equal text is one constraint, and one that has been cleared stays so.
import { LIMITS } from '../../../constants/limits';
import { groupBy } from '../../lists';
import { canEditConstraint, canEditWorkOf } from '../../plan/rights';
import { constraintOf, listOf, live } from '../../plan/setup';
import type { Activity, Constraint, Day, Draft, Member, Setup, Week } from '../../types';
import { constraintRowOf } from '../../waiting/constraints';
import { waitsFor } from '../../waiting/links';
import { derivedId } from '../ids';
import { cutTo, type Named } from '../names';
import type { LoggedConstraint, SheetConstraint } from '../rows';
import { nameKey, onceEach } from '../table';
import { choiceKey, type Choices, emptyPlan, type ImportPlan, listFor, type Outcome } from './outcome';
import type { WholePlan } from './tasks';

export interface Found {
  id: string;
  name: string;
  /** It may be deleted. Undefined where the project has yet to get it. */
  known: Constraint | undefined;
}

/** By its name, or by the id that an earlier import gave it, whatever it is called now. */
export function constraintFinder(setup: Setup): (text: string) => Found {
  const byName = groupBy(live(listOf(setup, 'constraint')), ({ name }) => nameKey(name));
  return onceEach((text: string) => {
    const name = cutTo(LIMITS.title, text);
    const id = derivedId(setup.project.id, `constraint ${nameKey(text)}`, 0);
    const [namesakes, made] = [byName.get(nameKey(text)), constraintOf(setup, id)];
    const known =
      namesakes?.find(({ cleared }) => !cleared) ?? namesakes?.[0] ?? (made?.creationUndone ? undefined : made);
    return { id: known?.id ?? id, name: known?.name ?? name, known };
  });
}

/** Whether a task has any cause to wait for it. */
export const holdsUp = ({ known }: Found, { cleared }: SheetConstraint): boolean =>
  !cleared && !known?.cleared && !known?.deleted;

export function makingOf(
  { id, name }: Found,
  { text, kind, who, neededBy, cleared, note }: SheetConstraint & { note?: string | null },
  companies: readonly Pick<Named, 'id' | 'name'>[],
): Draft<'constraint'> {
  const company = who ? companies.find((each) => nameKey(each.name) === nameKey(who)) : undefined;
  const notes = [name !== text && text, note].filter(Boolean).join('\n');
  const set = {
    name,
    ...(kind && { category: kind }),
    ...(company ? { companyId: company.id } : who && { responsible: cutTo(LIMITS.name, who) }),
    ...(neededBy && { neededBy }),
    ...(notes && { note: cutTo(LIMITS.longText, notes) }),
    ...(cleared && { cleared }),
  };
  return { kind: 'constraint', targetId: id, set };
}

/** Once the team has cleared or reopened it, a sheet has no more say. */
export const mayClear = (known: Constraint, setup: Setup, me: Member): boolean =>
  !known.cleared &&
  !known.deleted &&
  canEditConstraint(setup, me, known) &&
  !known.history.some(({ edits, undone }) => !undone && edits.some(({ field }) => field === 'cleared'));

/** The unfinished tasks that a log's row may mean, the next to start first. */
function taskFinder(plan: WholePlan): (task: NonNullable<LoggedConstraint['task']>) => Activity[] {
  const startOf = ({ days }: Activity): Day => days[0] ?? '~';
  const tasks = [...plan.all()]
    .filter(({ finished }) => !finished)
    .sort((a, b) => startOf(a).localeCompare(startOf(b)) || a.id.localeCompare(b.id));
  const byTitle = groupBy(tasks, ({ title }) => nameKey(title));
  const byReference = groupBy(tasks, ({ reference }) => nameKey(reference ?? ''));
  return ({ reference, title }) => {
    const numbered = (reference && byReference.get(nameKey(reference))) || [];
    const titled = (title && byTitle.get(nameKey(title))) || [];
    const both = numbered.filter((task) => nameKey(task.title) === nameKey(title ?? ''));
    return [both, titled, numbered].find(({ length }) => length > 0) ?? [];
  };
}

/** What importing a constraint log would do. It makes no task. */
export function planLog(
  log: readonly LoggedConstraint[],
  plan: WholePlan,
  me: Member,
  thisWeek: Week,
  choices: Choices,
): ImportPlan {
  const { setup } = plan;
  const unfinished = [...plan.all()].filter(({ finished }) => !finished);
  const source = { setup, backlog: () => unfinished };
  // One without a date of its own is shown, and exported, with the day before its first task.
  const dueOf = (constraint: Constraint): Day | null => constraintRowOf(constraint, source, thisWeek).neededBy;
  const result = emptyPlan();
  const drafts: Draft[] = [];
  const [find, findTasks] = [constraintFinder(setup), taskFinder(plan)];
  const awaited = new Set([...plan.all()].flatMap((task) => task.waitsFor.map(({ id }) => id)));
  const linkCounts = new Map<Activity, number>();

  for (const [id, rows] of groupBy(log, ({ text }) => find(text).id)) {
    // The same text may hold up several tasks, and is open while any of its rows is.
    const open = rows.filter(({ cleared }) => !cleared);
    const first = open.find(({ hidden }) => !hidden) ?? open[0] ?? rows[0];
    const { row } = first;
    const found = find(first.text);
    const { known, name: title } = found;
    if (known?.deleted) {
      result.leftOut.push({ row, title, why: 'deleted' });
      continue;
    }
    const isTicked = choices.ticks?.get(row) ?? !first.hidden;
    const takes = (field: string): boolean => choices.takes?.has(choiceKey(row, field)) ?? false;
    const tasks = new Set<Activity>();
    for (const each of holdsUp(found, first) ? open : []) {
      if (!each.task || (each.hidden && !first.hidden)) continue;
      const [task, other] = findTasks(each.task);
      const mayEdit = task && canEditWorkOf(setup, me, task.companyId);
      const why = !mayEdit ? 'unknownTask' : other && 'severalTasks';
      if (why) result.remarks.push({ row: each.row, title, why, value: each.task.title ?? each.task.reference ?? '' });
      if (!mayEdit || waitsFor(task, id) || tasks.has(task)) continue;
      const count = linkCounts.get(task) ?? task.waitsFor.length;
      if (count >= LIMITS.linksPerTask) result.droppedLinks++;
      else linkCounts.set(task, count + 1);
      if (count < LIMITS.linksPerTask) tasks.add(task);
    }

    const outcome: Outcome = {
      row,
      title,
      isTicked,
      differences: [],
      constraint: first,
      ...(first.hidden && { unticked: 'hidden' }),
    };
    const own: Draft[] = known ? [] : [makingOf(found, first, live(setup.companies))];
    // A constraint remembers no source, so what somebody may have changed here is shown, and kept unless told.
    const mayBeDetached = known !== undefined && awaited.has(id);
    if (tasks.size > 0) {
      const theirs = [...tasks].map((task) => task.title).join(', ');
      outcome.differences.push({ field: 'holdsUp', ours: null, theirs, cause: mayBeDetached ? 'both' : 'file' });
      if (!mayBeDetached || takes('holdsUp'))
        for (const task of tasks) own.push({ kind: 'activity', targetId: task.id, week: null, set: { attach: [id] } });
    }
    if (known && known.cleared !== first.cleared) {
      const cause = first.cleared && mayClear(known, setup, me) ? 'file' : 'settled';
      outcome.differences.push({ field: 'cleared', ours: known.cleared, theirs: first.cleared, cause });
      if (cause === 'file') own.push({ kind: 'constraint', targetId: id, set: { cleared: true } });
    } else if (known && !known.cleared && first.neededBy && first.neededBy !== dueOf(known)) {
      const cause = canEditConstraint(setup, me, known) ? 'both' : 'settled';
      outcome.differences.push({ field: 'neededBy', ours: known.neededBy, theirs: first.neededBy, cause });
      if (cause === 'both' && takes('neededBy'))
        own.push({ kind: 'constraint', targetId: id, set: { neededBy: first.neededBy } });
    }
    result[known ? listFor(outcome) : 'added'].push(outcome);
    if (!isTicked || own.length === 0) continue;
    result.count++;
    for (const draft of own) drafts.push(draft);
  }
  return { ...result, drafts };
}
