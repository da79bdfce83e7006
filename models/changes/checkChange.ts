import { LIMITS } from '../../constants/limits';
import { daysIn } from '../plan/days';
import { canEditWorkOf, canMark, isPlanner } from '../plan/rights';
import { companyOf, listOf, locationOf, memberOf, rowOf } from '../plan/setup';
import { fitsWeek, isWeek } from '../plan/weeks';
import { promiseFor } from '../ppc/promises';
import type { Draft, Member, Setup, Week } from '../types';
import { reassignmentsOf, setupRowOf } from './applySetupChange';
import { cleanDraft, draftProblems } from './checkFields';
import { rulesKnownTo } from './newWeekStart';
import type { Problem } from './problems';
import { isTooLong, spellOut, type Known } from './spellOut';
import { hasTwoDates, isMove, marks, setsWeek, successorOf, weekWritten, writesToPromise } from './steps/step';
import { canMake } from './undone';

export interface CheckContext extends Known {
  member: Member | undefined;
  /**
   * On the server: every week and company that the activity's changes have named. A device may have shown any of them,
   * so the replay decides about a result by when it was given.
   */
  named?: { weeks: readonly Week[]; companyIds: readonly string[] };
}

/** The app's changes have an `order` once they are queued. */
type ActivityDraft = Draft<'activity'> & { order?: number };

type Found = Problem | undefined | false;

const missing = (set: object, fields: string[]): Found => {
  const field = fields.find((each) => !(each in set));
  return field !== undefined && { code: 'required', field };
};

function unknownIds(setup: Setup, { set, order }: ActivityDraft): Found {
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

function promiseProblem(draft: ActivityDraft, week: Week, { setup, activity }: CheckContext): Found {
  const { set } = draft;
  const rules = rulesKnownTo(draft, setup.project);
  const hasNoOwner = set.ownerId === null || (setsWeek(set) && !set.ownerId && !activity?.ownerId);
  // A queued move may rely on an owner or on days that somebody has taken away since. The replay sorts that out.
  const isQueued = draft.order !== undefined;
  if (hasNoOwner && !(isQueued && set.ownerId === undefined)) return { code: 'owner_required', field: 'ownerId' };
  if (hasTwoDates(set)) {
    const { plannedStart, plannedFinish } = set;
    if (!plannedStart || !plannedFinish) {
      return { code: 'dates_required', field: plannedStart ? 'plannedFinish' : 'plannedStart' };
    }
    const field = fitsWeek(plannedStart, plannedStart, week, rules) ? 'plannedFinish' : 'plannedStart';
    return !fitsWeek(plannedStart, plannedFinish, week, rules) && { code: 'dates_outside_week', field };
  }
  const days = set.days ?? activity?.days ?? [];
  if (!setsWeek(set) || isQueued || (set.days && draft.week === week)) return;
  if (days.length === 0) return { code: 'dates_required', field: 'plannedStart' };
  return daysIn(days, week, rules).length === 0 && { code: 'dates_outside_week', field: 'plannedStart' };
}

const RESULT_FIELDS = ['status', 'cardDays', 'cutShort', 'ownerId'];

/** A result belongs to its promise's company, and anything else to the task's. */
function rightsProblem(draft: ActivityDraft, { setup, member, activity, named }: CheckContext): Found {
  const { set, week, undoes } = draft;
  const mayEdit = (id: string): boolean => canEditWorkOf(setup, member, successorOf(id, reassignmentsOf(setup)));
  const promise = activity && promiseFor(activity, week);
  const isOnlyResult = marks(set) && Object.keys(set).every((field) => RESULT_FIELDS.includes(field));
  const held = named?.companyIds ?? activity?.promises.map(({ companyId }) => companyId) ?? [];
  if ((undoes || (isOnlyResult && named)) && held.some(mayEdit)) return;
  if (promise && marks(set) && !named) {
    if (!canMark(setup, member, promise)) return { code: 'forbidden', companyId: promise.companyId };
    if (isOnlyResult) return;
  }
  const companyId = [activity?.companyId, set.companyId].find((id) => id && !mayEdit(id));
  return companyId ? { code: 'forbidden', companyId: successorOf(companyId, reassignmentsOf(setup)) } : undefined;
}

function daysProblem({ set, week, starts }: ActivityDraft, setup: Setup): Found {
  const [first, last] = [set.days?.[0] ?? set.plannedStart, set.days?.at(-1) ?? set.plannedFinish];
  if (first && last && isTooLong(first, last)) return { code: 'out_of_range', field: 'plannedFinish' };
  if (marks(set) && isMove(set) && !hasTwoDates(set)) return { code: 'invalid', field: 'days' };
  if (!set.cardDays || !week) return;
  // A card of release 0.1.0 may lie up to six days outside its week.
  const isNear = [setup.project, ...setup.project.weekStartDays.map((weekStartDay) => ({ weekStartDay }))].some(
    (rules) => daysIn(set.cardDays ?? [], week, rulesKnownTo({ starts }, rules)).length > 0,
  );
  return (
    (!isNear || isTooLong(set.cardDays[0], set.cardDays[set.cardDays.length - 1])) && {
      code: 'invalid',
      field: 'cardDays',
    }
  );
}

function activityProblem(draft: ActivityDraft, context: CheckContext): Found {
  const { setup, activity, named } = context;
  const { set } = draft;
  const week = weekWritten(draft);
  if (!activity && set.title === undefined) return { code: 'unknown_id', field: 'targetId' };
  const forbidden = rightsProblem(draft, context);
  if (forbidden) return forbidden;
  if (draft.week && !isWeek(draft.week)) return { code: 'invalid', field: 'week' };
  if (setsWeek(set) && set.status !== (week ? 'committed' : 'backlog')) return { code: 'invalid', field: 'status' };
  if (set.deleted && Object.keys(set).length > 1) return { code: 'invalid', field: 'deleted' };
  if ((set.status === 'incomplete' || (set.cutShort && set.status !== 'complete')) && !draft.reason)
    return { code: 'reason_required', field: 'reason' };
  if (set.status === 'committed' && !week && !(set.ownerId ?? activity?.ownerId)) {
    return { code: 'owner_required', field: 'ownerId' };
  }
  const isPromised = (activity && promiseFor(activity, week)) || named?.weeks.includes(week as Week);
  if (writesToPromise(draft) && !isPromised) return { code: 'no_promise', field: 'week' };
  return (
    (!activity && missing(set, ['companyId', 'locationId'])) ||
    (('plannedStart' in set || 'plannedFinish' in set) && missing(set, ['plannedStart', 'plannedFinish'])) ||
    daysProblem(draft, setup) ||
    unknownIds(setup, draft) ||
    (week !== null && promiseProblem(draft, week, context))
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
