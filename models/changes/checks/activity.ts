import { LIMITS } from '../../../constants/limits';
import { daysIn } from '../../plan/days';
import { KINDS } from '../../plan/kinds';
import { canEditWorkOf, canMark, heirOf } from '../../plan/rights';
import { companyOf, constraintOf, memberOf } from '../../plan/setup';
import { daysBetween, fitsWeek, isDay, isWeek } from '../../plan/weeks';
import { promiseFor } from '../../plan/promises';
import type { Draft, Setup, Week } from '../../types';
import { circleThrough } from '../../waiting/links';
import { inPresentWeeks, rulesKnownTo, startsOf } from '../newWeekStart';
import { isTooLong } from '../spellOut';
import { hasTwoDates, isMove, marks, setsWeek, weekWritten, writesToPromise } from '../steps/step';
import { unknownTarget, type CheckContext, type Found } from './context';

/** The app's changes have an `order` once they are queued. */
type ActivityDraft = Draft<'activity'> & { order?: number };

const missing = (set: object, fields: readonly string[]): Found => {
  const field = fields.find((each) => !(each in set));
  return field !== undefined && { code: 'required', field };
};

function unknownIds(setup: Setup, { set, order }: ActivityDraft): Found {
  const company = companyOf(setup, set.companyId);
  // Work for a deleted company follows its reassignment; without one it has nowhere to go.
  if (company?.deleted && !company.creationUndone && !company.reassignment)
    return { code: 'unknown_id', field: 'companyId' };
  // The app names only members, so one that is unknown was lost in a restore. `withPresentOwners` finds another.
  const isUnknown = Boolean(set.ownerId) && order === undefined && !memberOf(setup, set.ownerId);
  return isUnknown && { code: 'unknown_id', field: 'ownerId' };
}

/** A queued link is never refused: a circle that two offline devices have made does no harm. */
function linkProblem({ set, order }: ActivityDraft, { setup, activity, activityOf, named }: CheckContext): Found {
  if (!set.attach || order !== undefined) return;
  const ids = new Set([...(activity?.waitsFor ?? []).map(({ id }) => id), ...set.attach]);
  for (const id of set.detach ?? []) ids.delete(id);
  if (ids.size > LIMITS.linksPerTask) return { code: 'too_many_links', field: 'attach' };
  if (!activityOf) return;
  // A device may make a task and those that it follows in any order.
  if (named && set.attach.some((id) => !constraintOf(setup, id) && !activityOf(id)))
    return { code: 'unknown_id', field: 'attach' };
  const circle = activity && circleThrough(activity, set.attach, activityOf);
  return circle && { code: 'circle', field: 'attach', titles: circle.map(({ title }) => title) };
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

/** Under another start day, its promise may have been made for one week, seen in a second and lie in a third. */
function hasPromise(draft: ActivityDraft, { setup, activity, named }: CheckContext): boolean {
  const present = activity ? inPresentWeeks(draft, activity, setup.project) : [];
  return [draft, ...present]
    .map(weekWritten)
    .some((week) => (activity && promiseFor(activity, week)) || named?.weeks.includes(week as Week));
}

const RESULT_FIELDS = ['status', 'cardDays', 'cutShort', 'ownerId'];

/** A result belongs to its promise's company, and anything else to the task's. */
function rightsProblem(draft: ActivityDraft, { setup, member, activity, named }: CheckContext): Found {
  const { set, week, undoes } = draft;
  const mayEdit = (id: string): boolean => canEditWorkOf(setup, member, heirOf(setup, id));
  const promise = activity && promiseFor(activity, week);
  const isOnlyResult = marks(set) && Object.keys(set).every((field) => RESULT_FIELDS.includes(field));
  const held = named?.companyIds ?? activity?.promises.map(({ companyId }) => companyId) ?? [];
  if ((undoes || (isOnlyResult && named)) && held.some(mayEdit)) return;
  if (promise && marks(set) && !named) {
    if (!canMark(setup, member, promise)) return { code: 'forbidden', companyId: promise.companyId };
    if (isOnlyResult) return;
  }
  const companyId = [activity?.companyId, set.companyId].find((id) => id && !mayEdit(id));
  return companyId ? { code: 'forbidden', companyId: heirOf(setup, companyId) } : undefined;
}

/** In days, after a change of the start day. */
const LONGEST_WEEK = 13;

function daysProblem({ set, week, starts }: ActivityDraft, setup: Setup): Found {
  const [first, last] = [set.days?.[0] ?? set.plannedStart, set.days?.at(-1) ?? set.plannedFinish];
  if (first && last && isTooLong(first, last)) return { code: 'out_of_range', field: 'plannedFinish' };
  if (marks(set) && isMove(set) && !hasTwoDates(set)) return { code: 'invalid', field: 'days' };
  if (!set.cardDays || !week) return;
  // A card of release 0.1.0 may lie up to six days outside its week.
  const isNear = [setup.project, ...setup.project.weekStartDays.map((weekStartDay) => ({ weekStartDay }))].some(
    (rules) => daysIn(set.cardDays ?? [], week, rulesKnownTo({ starts }, rules)).length > 0,
  );
  // A restored server may have yet to get back the start day that its author knew.
  const isAhead = (starts ?? 0) > startsOf(setup.project);
  const isCard =
    (isNear || isAhead) && daysBetween(set.cardDays[0], set.cardDays[set.cardDays.length - 1]) < LONGEST_WEEK;
  return !isCard && { code: 'invalid', field: 'cardDays' };
}

function saidProblem({ set: { said } }: ActivityDraft): Found {
  const days = said?.start ? [said.start, ...(said.days ?? []), said.finish ?? ''] : [];
  const isWrong = days.length > 0 && (!days.every(isDay) || isTooLong(days[0], days[days.length - 1]));
  return isWrong && { code: 'invalid', field: 'said' };
}

export function activityProblem(draft: ActivityDraft, context: CheckContext): Found {
  const { setup, activity } = context;
  const { set } = draft;
  const week = weekWritten(draft);
  if (!activity && set.title === undefined) return unknownTarget;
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
  if (writesToPromise(draft) && !hasPromise(draft, context)) return { code: 'no_promise', field: 'week' };
  return (
    (!activity && missing(set, KINDS.activity.needs)) ||
    (('plannedStart' in set || 'plannedFinish' in set) && missing(set, ['plannedStart', 'plannedFinish'])) ||
    daysProblem(draft, setup) ||
    saidProblem(draft) ||
    unknownIds(setup, draft) ||
    linkProblem(draft, context) ||
    (week !== null && promiseProblem(draft, week, context))
  );
}
