import { LIMITS } from '../../constants/limits';
import { isMove, successorOf, weekWritten, writesOutcome, writesToPromise } from './applyChange';
import { reassignmentsOf, setupRowOf } from './applySetupChange';
import { cleanDraft, draftProblems } from './checkFields';
import { earlierRulesOf, followPromise } from './newWeekStart';
import { canMake } from './undone';
import { withPresentOwners } from '../plan/owners';
import type { Problem } from './problems';
import { promiseFor } from '../ppc/promises';
import { canEditWorkOf, isPlanner } from '../plan/rights';
import { companyOf, listOf, locationOf, memberOf, rowOf } from '../plan/setup';
import type { Activity, ActivitySet, Draft, Member, Setup, Week } from '../types';
import { fitsWeek, isWeek, lastDayOf, weekOf } from '../plan/weeks';

export interface CheckContext {
  setup: Setup;
  member: Member | undefined;
  /** The draft's activity as it stands, deleted or not. */
  activity: Activity | undefined;
  /** On the server: the weeks to which it was committed by changes since undone. Such an Undo loses to this change. */
  undoneWeeks?: readonly Week[];
}

type Found = Problem | undefined | false;

const missing = (set: object, fields: string[]): Found => {
  const field = fields.find((each) => !(each in set));
  return field !== undefined && { code: 'required', field };
};

/** A move always carries its status, both dates and the owner. What its author left out comes along unchanged. */
function spellOut(given: Draft<'activity'>, { activity, setup }: CheckContext): Draft<'activity'> {
  const draft = followPromise(given, activity, setup.project);
  const set: ActivitySet = { ...draft.set };
  const week = draft.week === undefined ? (activity?.committedWeek ?? null) : draft.week;
  if (set.status === 'backlog') set.committedWeek ??= null;
  if ((set.status === 'complete' || set.status === 'incomplete') && set.committedWeek === week) {
    delete set.committedWeek;
  }
  if (isMove(set)) set.status ??= set.committedWeek ? 'committed' : 'backlog';
  if (isMove(set) || !activity) {
    for (const field of ['plannedStart', 'plannedFinish', 'ownerId'] as const) {
      if (set[field] === undefined) set[field] = activity?.[field] ?? null;
    }
  }
  // A result closes the promise under the owner that people saw.
  if (activity && writesOutcome(set) && week === activity.committedWeek && !promiseFor(activity, week)?.outcome) {
    const { ownerId } = withPresentOwners(setup, activity);
    if (ownerId !== (memberOf(setup, activity.ownerId)?.userId ?? activity.ownerId)) set.ownerId ??= ownerId;
  }
  const reason = set.status === 'incomplete' || set.cutShort || set.plannedFinish ? draft.reason : undefined;
  return { ...draft, week: activity || writesOutcome(set) ? week : null, set, reason };
}

function unknownIds(setup: Setup, { set, order }: Draft<'activity'> & { order?: number }): Found {
  const company = companyOf(setup, set.companyId);
  const known = {
    // Work for a deleted company follows its reassignment; without one it has nowhere to go.
    companyId: company && (!company.deleted || company.unmade || company.reassignment),
    locationId: locationOf(setup, set.locationId),
    wbsId: rowOf(setup.workBreakdowns, set.wbsId),
    // The app names only members, so one that is unknown was lost in a restore. `withPresentOwners` finds another.
    ownerId: order !== undefined || memberOf(setup, set.ownerId),
  };
  const field = (Object.keys(known) as (keyof typeof known)[]).find((each) => set[each] && !known[each]);
  return field && { code: 'unknown_id', field };
}

function promiseProblem(setup: Setup, { plannedStart, plannedFinish, ownerId }: ActivitySet, week: Week): Found {
  if (ownerId === null) return { code: 'owner_required', field: 'ownerId' };
  if (plannedStart === undefined) return;
  if (!plannedStart || !plannedFinish) {
    return { code: 'dates_required', field: plannedStart ? 'plannedFinish' : 'plannedStart' };
  }
  const { project } = setup;
  // Under a new start day a promise goes to the week of its start, and its finish may then lie in the next.
  const hasFollowed = project.startChanges?.length && weekOf(plannedStart, project) === week;
  const fits = (finish: string): boolean =>
    hasFollowed
      ? finish <= lastDayOf(week, project) ||
        earlierRulesOf(project).some((rules) => weekOf(plannedStart, rules) === weekOf(finish, rules))
      : project.weekStartDays.some((weekStartDay) => fitsWeek(plannedStart, finish, week, { weekStartDay }));
  const field = fits(plannedStart) ? 'plannedFinish' : 'plannedStart';
  return !fits(plannedFinish) && { code: 'dates_outside_week', field };
}

function activityProblem(draft: Draft<'activity'>, { setup, member, activity, undoneWeeks }: CheckContext): Found {
  const { set } = draft;
  const week = weekWritten(draft);
  if (!activity && set.title === undefined) return { code: 'unknown_id', field: 'targetId' };
  const companyId = [activity?.companyId, set.companyId]
    .map((id) => id && successorOf(id, reassignmentsOf(setup)))
    .find((id) => id && !canEditWorkOf(setup, member, id));
  if (companyId) return { code: 'forbidden', companyId };
  if (draft.week && !isWeek(draft.week)) return { code: 'invalid', field: 'week' };
  if (isMove(set) && set.status !== (week ? 'committed' : 'backlog')) return { code: 'invalid', field: 'status' };
  if (set.deleted && Object.keys(set).length > 1) return { code: 'invalid', field: 'deleted' };
  if ((set.status === 'incomplete' || set.cutShort) && !draft.reason)
    return { code: 'reason_required', field: 'reason' };
  if (set.status === 'committed' && !week && !(set.ownerId ?? activity?.ownerId)) {
    return { code: 'owner_required', field: 'ownerId' };
  }
  const isPromised = (activity && promiseFor(activity, week)) || undoneWeeks?.includes(week as Week);
  if (writesToPromise(draft) && !isPromised) return { code: 'no_promise', field: 'week' };
  return (
    (!activity && missing(set, ['companyId', 'locationId'])) ||
    (('plannedStart' in set || 'plannedFinish' in set) && missing(set, ['plannedStart', 'plannedFinish'])) ||
    unknownIds(setup, draft) ||
    (week !== null && promiseProblem(setup, set, week))
  );
}

const unknownTarget: Problem = { code: 'unknown_id', field: 'targetId' };

function setupProblem(draft: Exclude<Draft, Draft<'activity'>>, setup: Setup): Found {
  if (draft.kind !== 'project' && !setupRowOf(setup, draft)) {
    if (!canMake(draft)) return unknownTarget;
    if (listOf(setup, draft.kind).length >= LIMITS.rowsPerList) return { code: 'too_many_rows' };
  }
  switch (draft.kind) {
    case 'project':
      return draft.targetId !== setup.project.id && unknownTarget;
    case 'foreman': {
      const { companyId } = draft.set;
      if (companyId) return !companyOf(setup, companyId) && { code: 'unknown_id', field: 'companyId' };
      return !setupRowOf(setup, draft) && { code: 'required', field: 'companyId' };
    }
    case 'company': {
      const { deleted, reassignTo } = draft.set;
      if (!companyOf(setup, draft.targetId) && deleted) return unknownTarget;
      if (!reassignTo) return;
      if (!deleted || reassignTo === draft.targetId) return { code: 'invalid', field: 'reassignTo' };
      return companyOf(setup, reassignTo)?.deleted !== false && { code: 'unknown_id', field: 'reassignTo' };
    }
    case 'location': {
      const { parentId } = draft.set;
      const existing = locationOf(setup, draft.targetId);
      if (existing)
        return parentId !== undefined && parentId !== existing.parentId && { code: 'invalid', field: 'parentId' };
      if (!parentId) return;
      const parent = locationOf(setup, parentId);
      if (!parent) return { code: 'unknown_id', field: 'parentId' };
      return parent.depth >= LIMITS.locationDepth && { code: 'too_deep', field: 'parentId' };
    }
  }
}

export type Checked<Given> = { draft: Given; problem?: undefined } | { problem: Problem };

/**
 * Checks rights, fields and what each move needs, and gives the draft in the clean form that is stored.
 * It never asks for the current status, so an offline move is not refused because somebody else moved first.
 */
export function checkChange<Given extends Draft>(given: Given, context: CheckContext): Checked<Given> {
  const { member } = context;
  const mayTry = given.kind === 'activity' ? member && !member.deleted && member.role !== 'viewer' : isPlanner(member);
  if (!mayTry) return { problem: { code: 'forbidden' } };
  if (given.undoes && Object.keys(given.set).length > 0) return { problem: { code: 'invalid', field: 'set' } };

  const clean: Draft = cleanDraft(given);
  const draft = clean.kind === 'activity' && !clean.undoes ? spellOut(clean, context) : clean;
  const problem =
    draftProblems(draft)[0] ??
    (draft.kind === 'activity' ? activityProblem(draft, context) : setupProblem(draft, context.setup));
  return problem ? { problem } : { draft: draft as Given };
}
