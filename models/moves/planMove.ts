// One task's share of a batch. What a move must ask follows from what the replay would make of it.
import { applyChange, blankActivity } from '../changes/applyChange';
import { rulesOf } from '../changes/applySetupChange';
import { changedValues, draft, duplicate, type ActivityDraft } from '../changes/drafts';
import { isMove } from '../changes/steps/step';
import { sameItems } from '../lists';
import { inOrder } from '../plan/days';
import { defaultOwnerId } from '../plan/owners';
import { canEditWorkOf, isPlanner } from '../plan/rights';
import { memberOf } from '../plan/setup';
import { taskDaysOf } from '../plan/taskDays';
import { weekOf } from '../plan/weeks';
import { isCutShort, isDone, isFirm, isOpen, promiseFor, standingOf } from '../plan/promises';
import type { Activity, ActivitySet, Week, WeekPromise } from '../types';
import { isWaiting } from '../waiting/constraints';
import { runFrom, shifted, withLength } from './layDays';
import { continueAt, setFor, type MoveSet, type Task } from './moveDays';
import type { Answers, LeaveChoice, Move, MoveContext, Moved, Obstacle, OwnerAnswer, ReasonNeed } from './moveTypes';

/** What it writes, given the answers so far, and what it needs to have asked. */
export interface MovePlan {
  /** Null when nothing would change. */
  draft: ActivityDraft | null;
  moved: Moved;
  isFinished?: boolean;
  /** It promises work that waits for a constraint. */
  isWaiting?: boolean;
  needsOwner?: boolean;
  leaveChoices?: LeaveChoice[];
  reasonNeed?: ReasonNeed;
}

export const answeredOwnerId = (answer: OwnerAnswer, companyId: string, { plan, me }: MoveContext): string =>
  answer === 'foremen' ? defaultOwnerId(plan.setup, companyId, me.userId) : answer.ownerId;

/** For a new promise. An owner who could not mark it hands it to the company's foreman. Null until one is named. */
function ownerFor({ ownerId, companyId }: Activity, answers: Answers, context: MoveContext): string | null {
  const { setup } = context.plan;
  if (!ownerId) return answers.owner ? answeredOwnerId(answers.owner, companyId, context) : null;
  return canEditWorkOf(setup, memberOf(setup, ownerId), companyId)
    ? ownerId
    : answeredOwnerId('foremen', companyId, context);
}

const afterDraft = (
  activity: Activity,
  change: ActivityDraft,
  { now, today, thisWeek, me, plan }: MoveContext,
): Activity =>
  applyChange(activity, { ...change, at: now, atDay: today, atWeek: thisWeek, by: me.userId }, rulesOf(plan.setup));

function movedOf(activity: Activity, after: Activity, week: Week | null | undefined, context: MoveContext): Moved {
  const promise = promiseFor(after, week);
  const card = promise && !promise.left ? promise : undefined;
  const { promised, planned } = taskDaysOf(after, context.thisWeek, context.plan.setup.project);
  const rest = inOrder(card ? [...promised, ...planned] : planned).filter((day) => !card || day > card.plannedFinish);
  return { activity, after, week: card?.week ?? null, promised: card?.days ?? [], rest, copied: false, missed: false };
}

function planCopy(move: Move & { kind: 'copy' }, answers: Answers, context: MoveContext): MovePlan | Obstacle {
  const { activity, week, to, edits, id = context.newId() } = move;
  const calendar = context.plan.setup.project;
  if (context.plan.activity(id)?.deleted === false) return 'copied';
  const ownerId = ownerFor({ ...activity, ...edits }, answers, context);
  const shape = promiseFor(activity, week)?.days ?? activity.days;
  const laid = to && (shape.length > 0 ? shifted(shape, to.start, calendar) : runFrom(to.start, 1, calendar));
  const days = laid && withLength(laid, to.length ?? laid.length, calendar);
  const placement = days ? { week: weekOf(days[0], calendar), days, ownerId } : undefined;
  const copy = duplicate(id, activity, placement, { ...edits, ownerId });
  const moved = movedOf(activity, afterDraft(blankActivity(id), copy, context), placement?.week, context);
  return { draft: copy, moved: { ...moved, copied: true }, needsOwner: Boolean(to) && !ownerId };
}

/** The promise that a move could spoil: it is of the running week, firm, and not a miss yet. */
function promiseAtStake(activity: Activity, { now, thisWeek }: MoveContext): WeekPromise | undefined {
  const promise = promiseFor(activity, thisWeek);
  return promise && isOpen(promise, thisWeek) && isFirm(promise, now, thisWeek) && !isCutShort(promise)
    ? promise
    : undefined;
}

function leaveChoicesFor(promise: WeekPromise, move: Move, { today, me, plan }: MoveContext): LeaveChoice[] {
  const goesOn =
    move.kind === 'toBacklog' || (move.kind === 'place' && weekOf(move.to.start, plan.setup.project) > promise.week);
  // By its firm finish too, or stretching an overdue promise would make it one that can be withdrawn.
  const mayWithdraw =
    isPlanner(me) || [promise.days, promise.firmDays ?? promise.days].every((days) => days[days.length - 1] >= today);
  return [...(goesOn ? (['continue'] as const) : []), 'missed', ...(mayWithdraw ? (['withdrawn'] as const) : [])];
}

function isNewPromise(activity: Activity, week: Week | null | undefined, { thisWeek }: MoveContext): boolean {
  const promise = promiseFor(activity, week);
  return Boolean(week) && !(promise && isOpen(promise, thisWeek));
}

/** The whole change for these days. Null when it would alter nothing. */
function draftOf(
  move: Move,
  activity: Activity,
  wanted: MoveSet,
  answers: Answers,
  context: MoveContext,
): ActivityDraft | null {
  const { days, committedWeek } = wanted;
  const edits = changedValues(activity, move.edits ?? {});
  const promises = isNewPromise(activity, committedWeek, context);
  const isBacklogged = committedWeek === null && activity.status !== 'backlog';
  const moves = promises || isBacklogged || (days && !sameItems(days, activity.days));
  const set: ActivitySet = { ...edits, ...(moves && wanted) };
  if (set.committedWeek !== undefined) set.status = set.committedWeek ? 'committed' : 'backlog';
  // An open promise's owner is not written: should the work come back to its first company, so does its foreman.
  if (promises) set.ownerId = ownerFor({ ...activity, ...edits }, answers, context);
  if (moves && activity.finished) set.asked = true;
  return Object.keys(set).length > 0 ? draft(activity.id, move.week, set) : null;
}

function reasonNeedOf(
  before: Activity,
  after: Activity,
  set: ActivitySet,
  context: MoveContext,
): ReasonNeed | undefined {
  const atStake = promiseAtStake(before, context);
  const promise = atStake && promiseFor(after, atStake.week);
  if (promise && (promise.left || isCutShort(promise))) return 'miss';
  const isUnexplained = (each: WeekPromise): boolean => standingOf(each, context.thisWeek) === 'unmarked';
  if (after.promises.some((each) => set.carries?.includes(each.week) && isUnexplained(each))) return 'unmarked';
  return promise?.slipped && promise.plannedFinish > atStake!.plannedFinish ? 'slip' : undefined;
}

/** Each promised week, and whether it is done. */
const promiseStates = ({ promises }: Activity): string[] =>
  promises.filter(({ left }) => !left).map((promise) => `${promise.week}/${isDone(promise)}`);

/** "Missed" must not overwrite the "complete" that somebody tapped while a question was open, or a card was in the hand. */
function isOvertaken({ activity: seen, week, kind }: Move, activity: Activity): boolean {
  const [was, is] = [promiseFor(seen, week), promiseFor(activity, week)];
  if (activity.deleted || (activity.finished && !seen.finished) || !sameItems(seen.days, activity.days)) return true;
  // The days that were unpromised or left over may have been promised or done since.
  if (!week) return kind !== 'commit' && !sameItems(promiseStates(seen), promiseStates(activity));
  return was?.outcome !== is?.outcome || was?.left !== is?.left;
}

export function planMove(move: Move, answers: Answers, context: MoveContext): MovePlan | Obstacle {
  if (move.kind === 'copy') return planCopy(move, answers, context);
  const activity = context.plan.activity(move.activity.id) ?? move.activity;
  if (isOvertaken(move, activity)) return 'overtaken';
  const task: Task = { ...context, activity, week: move.week, calendar: context.plan.setup.project };
  const wanted = setFor(move, task);
  if (typeof wanted === 'string') return wanted;

  const tryOut = (set: MoveSet): [ActivityDraft | null, Activity] => {
    const change = draftOf(move, activity, set, answers, context);
    return [change, change ? afterDraft(activity, change, context) : activity];
  };
  let [change, after] = tryOut(wanted);
  if (wanted.keepsPromises && wanted.days && !sameItems(wanted.days, after.days)) return 'promised';
  const atStake = promiseAtStake(activity, context);
  // A push is a miss whatever it takes, so it has nothing to choose.
  const leaves = atStake && move.kind !== 'push' && promiseFor(after, atStake.week)?.left;
  const leaveChoices = leaves ? leaveChoicesFor(atStake, move, context) : [];
  const choice = leaves ? answers.leave : undefined;
  // Midnight may have passed while the question was open.
  if (choice && !leaveChoices.includes(choice)) return 'overtaken';
  if (choice === 'continue') [change, after] = tryOut(continueAt(move.kind === 'place' ? move.to : null, task));

  const set = change?.set ?? {};
  const reasonNeed = choice === 'withdrawn' ? undefined : reasonNeedOf(activity, after, set, context);
  const shownWeek = set.committedWeek === undefined && move.kind !== 'toBacklog' ? move.week : set.committedWeek;
  return {
    draft: change && reasonNeed && answers.reason ? { ...change, reason: answers.reason } : change,
    moved: {
      ...movedOf(activity, after, shownWeek, context),
      missed: reasonNeed === 'miss' && (!leaves || choice === 'missed'),
    },
    isFinished: isMove(set) && activity.finished,
    isWaiting: isNewPromise(activity, set.committedWeek, context) && isWaiting(activity, context.plan.setup),
    needsOwner: set.ownerId === null && Boolean(set.committedWeek),
    leaveChoices,
    reasonNeed,
  };
}

/** What a move would do, before anything is asked. */
export function previewMove(move: Move, context: MoveContext): Moved | Obstacle {
  const planned = planMove(move, {}, context);
  return typeof planned === 'string' ? planned : planned.moved;
}
