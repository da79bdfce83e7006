// What each row waits for. A link is made when its source first gives it, so one that the team took off stays off.
import { LIMITS } from '../../../constants/limits';
import { idsOf } from '../../lists';
import { without } from '../../plan/days';
import { canEditConstraint } from '../../plan/rights';
import { constraintOf } from '../../plan/setup';
import type { Activity, Constraint, Day } from '../../types';
import type { SheetConstraint } from '../rows';
import { nameKey } from '../table';
import { constraintFinder, type Found, holdsUp, mayClear } from './constraints';
import type { ImportContext, Target } from './targets';

export interface Links {
  /** What the task is to remember. */
  said: string[];
  attach: string[];
  detach: string[];
  /** Those that the source still gives, and the team has taken off. */
  takenOff: string[];
  clears: Constraint[];
  /** A constraint of the plan that the sheet needs by another day. */
  redated?: { constraint: Constraint; neededBy: Day };
}

export interface SheetLinks {
  of: Map<Target, Links>;
  /** The first mention of each constraint that the project lacks, by its id. */
  unknown: Map<string, [Found, SheetConstraint]>;
  dropped: number;
  /** The links that can be no hand-off, and the new hand-offs that come without their lag. */
  others: number;
  lags: number;
}

/** The tasks that lie on a circle, or between two: what is left once all that starts or ends a chain has been peeled off. */
function onCircles(waits: Map<string, readonly string[]>): Set<string> {
  const left = new Set(waits.keys());
  const followers = new Map<string, string[]>(Array.from(left, (id) => [id, []]));
  for (const [id, before] of waits) for (const each of before) followers.get(each)?.push(id);
  for (const [needs, frees] of [
    [waits, followers],
    [followers, waits],
  ]) {
    const counts = new Map(Array.from(left, (id) => [id, needs.get(id)?.filter((each) => left.has(each)).length ?? 0]));
    const free = [...left].filter((id) => counts.get(id) === 0);
    for (const id of free) {
      left.delete(id);
      for (const next of frees.get(id) ?? []) {
        counts.set(next, (counts.get(next) ?? 0) - 1);
        if (counts.get(next) === 0) free.push(next);
      }
    }
  }
  return left;
}

/** The plan takes no circle, and one refused link would cost the whole import. Returns how many it drops. */
function dropCircles(all: Map<Target, Links>, { plan }: ImportContext): number {
  const adding = [...all].filter(([, { attach }]) => attach.length > 0);
  if (adding.length === 0) return 0;
  const waits = new Map(Array.from(plan.all(), ({ id, waitsFor }) => [id, idsOf(waitsFor)]));
  for (const [{ id, outcome }, { attach, detach }] of all) {
    if (outcome.isTicked) waits.set(id, [...without(waits.get(id) ?? [], detach), ...attach]);
  }
  const circling = onCircles(waits);
  let dropped = 0;
  for (const [{ id }, links] of adding) {
    const closing = circling.has(id) ? links.attach.filter((each) => circling.has(each)) : [];
    if (closing.length === 0) continue;
    Object.assign(links, { attach: without(links.attach, closing), said: without(links.said, closing) });
    dropped += closing.length;
  }
  return dropped;
}

/** `hasPredecessors`: the sheet has such a column, so a hand-off that it no longer gives is taken off. */
export function linksOf(targets: readonly Target[], hasPredecessors: boolean, context: ImportContext): SheetLinks {
  const { plan, setup, me } = context;
  const findConstraint = constraintFinder(setup);
  const result: SheetLinks = { of: new Map(), unknown: new Map(), dropped: 0, others: 0, lags: 0 };
  const inPlan = targets.filter(({ task, outcome }) => outcome.isTicked || (task && !task.activity.deleted));
  const byRow = new Map(inPlan.map((target) => [target.outcome.row, target]));
  const inSheet = new Set(idsOf(inPlan));
  // A constraint is open while any row says so, and is needed by the earliest of their days.
  const stillOpen = new Map<string, Day | null>();
  for (const { text, cleared, neededBy } of targets.flatMap(({ entry }) => entry.row.constraints)) {
    const { id } = findConstraint(text);
    const earliest = stillOpen.get(id);
    if (!cleared) stillOpen.set(id, earliest && earliest < (neededBy ?? '~') ? earliest : neededBy);
  }
  /** Our own workbook names by title, and joins names that may have a semicolon of their own. */
  const waitsForOneCalled = ({ waitsFor }: Activity, text: string): boolean =>
    waitsFor.some(({ id }) =>
      nameKey(constraintOf(setup, id)?.name ?? plan.activity(id)?.title ?? '').includes(nameKey(text)),
    );

  for (const target of targets) {
    const { id, entry, task, outcome, isExported } = target;
    const { follows, constraints, otherLinks = 0 } = entry.row;
    if (outcome.isTicked) result.others += otherLinks;
    const before = task?.said?.links ?? [];
    if (follows.length + constraints.length + before.length === 0) continue;
    const isKnown = (text: string): boolean =>
      isExported && task !== undefined && waitsForOneCalled(task.activity, text);
    const given = new Set<string>();
    const clears: Constraint[] = [];
    let redated: Links['redated'];
    let dropped = 0;
    for (const constraint of constraints) {
      const found = findConstraint(constraint.text);
      if (isKnown(constraint.text)) continue;
      const neededBy = stillOpen.get(found.id) ?? null;
      if (holdsUp(found, constraint)) given.add(found.id);
      if (
        found.known &&
        given.has(found.id) &&
        neededBy &&
        neededBy !== found.known.neededBy &&
        canEditConstraint(setup, me, found.known)
      )
        redated ??= { constraint: found.known, neededBy };
      if (!found.known && !constraint.cleared && outcome.isTicked && !result.unknown.has(found.id))
        result.unknown.set(found.id, [found, { ...constraint, neededBy }]);
      if (found.known && !stillOpen.has(found.id) && mayClear(found.known, setup, me)) clears.push(found.known);
    }
    for (const { name, row } of follows) {
      if (isKnown(name)) continue;
      const first = byRow.get(row ?? 0);
      if (first && first.id !== id) given.add(first.id);
      else dropped++;
    }

    const present = idsOf(task?.activity.waitsFor ?? []);
    const withdrawn = hasPredecessors ? before.filter((each) => inSheet.has(each) && !given.has(each)) : [];
    const detach = withdrawn.filter((each) => present.includes(each));
    const lacking = task?.activity.finished ? [] : without([...given], present);
    const fresh = without(lacking, before);
    const attach = fresh.slice(0, Math.max(0, LIMITS.linksPerTask - present.length + detach.length));
    const kept = [...without(before, withdrawn), ...without([...given], [...before, ...fresh]), ...attach];
    const takenOff = without(lacking, fresh);
    result.of.set(target, { said: kept.slice(-LIMITS.linksPerTask), attach, detach, takenOff, clears, redated });
    if (outcome.isTicked) result.dropped += dropped + fresh.length - attach.length;
  }
  result.dropped += dropCircles(result.of, context);
  for (const [{ entry, outcome }, { attach }] of result.of) {
    const isNew = (row: number | null): boolean => attach.includes(byRow.get(row ?? 0)?.id ?? '');
    if (outcome.isTicked) result.lags += entry.row.follows.filter(({ hasLag, row }) => hasLag && isNew(row)).length;
  }
  return result;
}
