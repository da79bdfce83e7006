// Gives a change all that the replay needs, from what its author left to be understood.
import { LIMITS } from '../../constants/limits';
import { daysOfSpan, inOrder } from '../plan/days';
import { withPresentOwners } from '../plan/owners';
import { memberOf } from '../plan/setup';
import { daysBetween, fitsWeek, isDay, isWeek, weekOf } from '../plan/weeks';
import { promiseFor, staysMissed } from '../plan/promises';
import type { Activity, ActivitySet, Draft, Project, Setup, Span, Week, WeekPromise } from '../types';
import { startsOf, startsThatFit } from './newWeekStart';
import { givesResult, hasTwoDates, isMove, setsWeek, weekWritten, writesOutcome } from './steps/step';

type ActivityDraft = Draft<'activity'>;

export interface Known {
  setup: Setup;
  /** The draft's activity as it stands, deleted or not. */
  activity: Activity | undefined;
  /** On the server: the activity as the draft's author saw it, or null if they saw none of it. */
  seen?: () => Activity | null;
}

const isSpan = (set: ActivitySet): set is ActivitySet & Span =>
  isDay(set.plannedStart ?? '') && isDay(set.plannedFinish ?? '');

export const isTooLong = (first: string, last: string): boolean => daysBetween(first, last) >= LIMITS.daysPerTask;

/** Two dates stand for days. One alone keeps the other, where the change moves or makes the activity. */
function withDays(given: ActivitySet, { activity, setup }: Known): ActivitySet {
  if (!('plannedStart' in given || 'plannedFinish' in given)) return given;
  const set = { ...given };
  if (setsWeek(set) || !activity) {
    for (const field of ['plannedStart', 'plannedFinish'] as const) {
      if (set[field] === undefined) set[field] = activity?.[field] ?? null;
    }
  }
  const dates = [set.plannedStart, set.plannedFinish];
  // The checks say what is wrong with the others.
  if (!dates.every((day) => day === null || (typeof day === 'string' && isDay(day)))) return set;
  return isSpan(set) && isTooLong(set.plannedStart, set.plannedFinish)
    ? set
    : { ...set, days: set.days ?? daysOfSpan(set, setup.project) };
}

/** A change that does not say under which start day it was made tells that by its card, or by its dates. */
function withStarts(draft: ActivityDraft, activity: Activity | undefined, project: Project): ActivityDraft {
  const [{ set }, week] = [draft, weekWritten(draft)];
  const isGone = activity && isWeek(draft.week ?? '') && !promiseFor(activity, draft.week);
  const earlier = (isGone ? activity.promises : [])
    .map(({ plannedStart }) =>
      startsThatFit({ plannedStart, plannedFinish: plannedStart }, draft.week as Week, project),
    )
    .find((count) => count !== undefined);
  if (earlier !== undefined) return { ...draft, starts: earlier };
  const present = { ...draft, starts: startsOf(project) };
  if (!week || !isWeek(week) || !isSpan(set)) return present;
  const starts = startsThatFit(set, week, project);
  if (starts !== undefined) return { ...draft, starts };
  // Release 0.1.0 moved every week at once, on its own device first.
  const fitted = project.weekStartDays.some((weekStartDay) =>
    fitsWeek(set.plannedStart, set.plannedFinish, week, { weekStartDay }),
  );
  if (!fitted) return present;
  const { plannedStart, plannedFinish } = set;
  const committedWeek = weekOf(plannedStart, project);
  const inWeek = fitsWeek(plannedStart, plannedFinish, committedWeek, project) ? plannedFinish : plannedStart;
  return { ...present, set: { ...set, status: 'committed', committedWeek, plannedFinish: inWeek } };
}

function whatAMoveKnew(set: ActivitySet, seen: Activity): ActivitySet {
  if (seen.finished) return { asked: true };
  const misses = seen.promises.filter(
    ({ outcome, plannedFinish }) => outcome === 'incomplete' && seen.days.includes(plannedFinish),
  );
  const leavesThem = set.committedWeek === null || (hasTwoDates(set) && setsWeek(set));
  return leavesThem && misses.length > 0 ? { carries: misses.map(({ week }) => week) } : {};
}

/** What the app writes with every move and result, and a script need not: what its author saw. */
function withWhatWasSeen(draft: ActivityDraft, known: Known): ActivityDraft {
  const { set, week } = draft;
  if (!isMove(set) && !givesResult(set)) return draft;
  const seen = known.seen ? known.seen() : known.activity;
  if (!givesResult(set)) return seen ? { ...draft, set: { ...whatAMoveKnew(set, seen), ...set } } : draft;
  const card = [seen, known.activity].map((each) => each && promiseFor(each, week)).find(Boolean);
  if (!card || set.cardDays) return draft;
  // Beside two dates, it is for the card as those leave it.
  return stillCutShort(isMove(set) ? draft : { ...draft, set: { ...set, cardDays: card.days } }, card);
}

const stillCutShort = (draft: ActivityDraft, card: WeekPromise | undefined): ActivityDraft =>
  draft.set.status === 'complete' && card && staysMissed(card)
    ? { ...draft, set: { ...draft.set, cutShort: true }, reason: card.cutShort }
    : draft;

/**
 * A script's Complete cannot mend a miss that its `rev` has seen by leaving `cutShort` out. The app's says what its
 * screen showed, which the server cannot work out again.
 */
function withMissSeen(draft: ActivityDraft & { order?: number }, { activity, seen }: Known): ActivityDraft {
  const { set, week, order } = draft;
  const card = activity && promiseFor(activity, week);
  const isInDoubt = set.status === 'complete' && !set.cutShort && order === undefined && card && staysMissed(card);
  const asSeen = isInDoubt && seen?.();
  return asSeen ? stillCutShort(draft, promiseFor(asSeen, week)) : draft;
}

/** A result closes the promise under the owner that people saw. */
function ownerSeen(week: Week | null, { setup, ...known }: Known): ActivitySet {
  const activity = known.seen?.() ?? known.activity;
  const promise = activity && promiseFor(activity, week);
  if (!promise || promise.outcome) return {};
  const ownerId = promiseFor(withPresentOwners(setup, activity), week)?.ownerId;
  return ownerId === (memberOf(setup, promise.ownerId)?.userId ?? promise.ownerId) ? {} : { ownerId };
}

export function spellOut(given: ActivityDraft, known: Known): ActivityDraft {
  const { activity, setup } = known;
  const week = given.week === undefined ? (activity?.committedWeek ?? null) : given.week;
  let set: ActivitySet = { ...given.set };
  if (set.status === 'backlog') set.committedWeek ??= null;
  if (givesResult(set) && set.committedWeek === week) delete set.committedWeek;
  if (setsWeek(set)) set.status ??= set.committedWeek ? 'committed' : 'backlog';
  if (writesOutcome(set)) set = { ...ownerSeen(week, known), ...set };
  set = withDays(set, known);
  for (const field of ['days', 'cardDays'] as const) if (Array.isArray(set[field])) set[field] = inOrder(set[field]);

  // Beside two dates a reason explains a slip, and never turns a withdrawal into a miss.
  const explainsMove = isMove(set) && !(hasTwoDates(set) && setsWeek(set) && set.committedWeek !== week);
  const reason = set.status === 'incomplete' || set.cutShort || explainsMove ? given.reason : undefined;
  const draft = { ...given, week: activity || writesOutcome(set) ? week : null, set, reason };
  const isSpeltOut = draft.starts !== undefined;
  return withMissSeen(isSpeltOut ? draft : withWhatWasSeen(withStarts(draft, activity, setup.project), known), known);
}
