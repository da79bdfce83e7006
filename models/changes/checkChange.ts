import { LIMITS } from '../../constants/limits';
import { isMove, weekWritten, writesOutcome, writesToPromise } from './applyChange';
import { listOf, setupRowOf } from './applySetupChange';
import { cleanDraft, draftProblems } from './checkFields';
import type { Problem } from './problems';
import { promiseFor } from '../ppc/promises';
import { canEditWorkOf, isPlanner } from '../plan/rights';
import { companyOf, locationOf, memberOf, rowOf } from '../plan/setup';
import type { Activity, ActivitySet, Draft, Member, Setup, Week } from '../types';
import { fitsWeek, isWeek } from '../plan/weeks';

export interface CheckContext {
  setup: Setup;
  member: Member | undefined;
  /** The draft's activity as it stands, deleted or not. */
  activity: Activity | undefined;
}

type Found = Problem | undefined | false;

const missing = (set: object, fields: string[]): Found => {
  const field = fields.find((each) => !(each in set));
  return field !== undefined && { code: 'required', field };
};

/** A move always carries its status, both dates and the owner. What its author left out comes along unchanged. */
function spellOut(draft: Draft<'activity'>, activity: Activity | undefined): Draft<'activity'> {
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
  const reason = set.status === 'incomplete' ? draft.reason : undefined;
  return { ...draft, week: activity || writesOutcome(set) ? week : null, set, reason };
}

function unknownIds(setup: Setup, set: ActivitySet): Found {
  const company = companyOf(setup, set.companyId);
  const known = {
    // Work for a deleted company follows its reassignment; without one it has nowhere to go.
    companyId: company && (!company.deleted || company.reassignment),
    locationId: locationOf(setup, set.locationId),
    wbsId: rowOf(setup.workBreakdowns, set.wbsId),
    ownerId: memberOf(setup, set.ownerId),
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
  const fits = (finish: string): boolean =>
    setup.project.weekStartDays.some((weekStartDay) => fitsWeek(plannedStart, finish, week, { weekStartDay }));
  const field = fits(plannedStart) ? 'plannedFinish' : 'plannedStart';
  return !fits(plannedFinish) && { code: 'dates_outside_week', field };
}

function activityProblem(draft: Draft<'activity'>, { setup, member, activity }: CheckContext): Found {
  const { set } = draft;
  const week = weekWritten(draft);
  if (!activity && set.title === undefined) return { code: 'unknown_id', field: 'targetId' };
  const companies = [activity?.companyId, set.companyId].filter((companyId) => companyId !== undefined);
  if (!companies.every((companyId) => canEditWorkOf(setup, member, companyId))) return { code: 'forbidden' };
  if (draft.week && !isWeek(draft.week)) return { code: 'invalid', field: 'week' };
  if (isMove(set) && set.status !== (week ? 'committed' : 'backlog')) return { code: 'invalid', field: 'status' };
  if (set.deleted && Object.keys(set).length > 1) return { code: 'invalid', field: 'deleted' };
  if (set.status === 'incomplete' && !draft.reason) return { code: 'reason_required', field: 'reason' };
  if (set.status === 'committed' && !week && !(set.ownerId ?? activity?.ownerId)) {
    return { code: 'owner_required', field: 'ownerId' };
  }
  if (writesToPromise(draft) && !(activity && promiseFor(activity, week))) return { code: 'no_promise', field: 'week' };
  return (
    (!activity && missing(set, ['companyId', 'locationId'])) ||
    (('plannedStart' in set || 'plannedFinish' in set) && missing(set, ['plannedStart', 'plannedFinish'])) ||
    unknownIds(setup, set) ||
    (week !== null && promiseProblem(setup, set, week))
  );
}

const unknownTarget: Problem = { code: 'unknown_id', field: 'targetId' };

function setupProblem(draft: Exclude<Draft, Draft<'activity'>>, setup: Setup): Found {
  if (draft.kind !== 'project' && listOf(setup, draft.kind).length >= LIMITS.rowsPerList && !setupRowOf(setup, draft)) {
    return { code: 'too_many_rows' };
  }
  switch (draft.kind) {
    case 'project':
      return draft.targetId !== setup.project.id && unknownTarget;
    case 'workBreakdown':
      return !rowOf(setup.workBreakdowns, draft.targetId) && draft.set.code === undefined && unknownTarget;
    case 'company': {
      const { name, deleted, reassignTo } = draft.set;
      if (!companyOf(setup, draft.targetId) && (name === undefined || deleted)) return unknownTarget;
      if (!reassignTo) return;
      if (!deleted || reassignTo === draft.targetId) return { code: 'invalid', field: 'reassignTo' };
      return companyOf(setup, reassignTo)?.deleted !== false && { code: 'unknown_id', field: 'reassignTo' };
    }
    case 'location': {
      const { name, parentId } = draft.set;
      const existing = locationOf(setup, draft.targetId);
      if (existing)
        return parentId !== undefined && parentId !== existing.parentId && { code: 'invalid', field: 'parentId' };
      if (name === undefined) return unknownTarget;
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
  const clean: Draft = cleanDraft(given);
  const draft = clean.kind === 'activity' ? spellOut(clean, context.activity) : clean;
  const problem =
    draftProblems(draft)[0] ??
    (draft.kind === 'activity' ? activityProblem(draft, context) : setupProblem(draft, context.setup));
  return problem ? { problem } : { draft: draft as Given };
}
