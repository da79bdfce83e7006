import * as moves from '../changes/drafts';
import type { ActivityDraft, Details } from '../changes/drafts';
import { defaultOwnerId } from '../plan/owners';
import { canEditWorkOf } from '../plan/rights';
import { memberOf } from '../plan/setup';
import { addWorkingDays } from '../plan/workingDays';
import { promiseFor } from '../ppc/promises';
import type { Activity, Day, Span, Week } from '../types';
import { type LeaveChoice, leaveChoices, promiseAtStake, slipsTo } from './leaving';
import type { Answers, Move, MoveContext, Moved, Obstacle, OwnerAnswer, ReasonNeed } from './moveTypes';
import { promiseNewSplit } from './newWork';
import { type Destination, hasResultIn, type LaneChange, previewMove, wholeFrom } from './relocation';
import { adjustDrafts, asOne, joinedRemainder, overflowDrafts, rejoinDrafts } from './remainders';
import { lengthOf, shiftedTo, type Split, splitAtWeekEnd } from './spans';

/** One card's share of a batch: what it writes, given the answers so far, and what it needs to have asked. */
export interface MovePlan {
  drafts: ActivityDraft[];
  moved: Moved;
  needsOwner?: boolean;
  leaveChoices?: LeaveChoice[];
  reasonNeed?: ReasonNeed;
}

/** `activity` is as it stands now. */
interface Case extends MoveContext {
  activity: Activity;
  lane: LaneChange;
  answers: Answers;
}

export const answeredOwnerId = (answer: OwnerAnswer, companyId: string, { plan, me }: MoveContext): string =>
  answer === 'foremen' ? defaultOwnerId(plan.setup, companyId, me.userId) : answer.ownerId;

/** For a new promise. An owner who could not mark it hands it to the company's foreman. Null until one is named. */
function ownerOf(it: Case): string | null {
  const { activity, lane, answers, plan } = it;
  const { companyId = activity.companyId } = lane;
  if (!activity.ownerId) return answers.owner ? answeredOwnerId(answers.owner, companyId, it) : null;
  const canMark = canEditWorkOf(plan.setup, memberOf(plan.setup, activity.ownerId), companyId);
  return canMark ? activity.ownerId : answeredOwnerId('foremen', companyId, it);
}

function splitFor({ plannedStart, plannedFinish }: NonNullable<Destination>, { activity, plan }: Case): Split {
  return plannedFinish
    ? splitAtWeekEnd({ plannedStart, plannedFinish }, plan.setup.project)
    : previewMove(activity, plannedStart, plan);
}

/** The remainder that was joined to the card takes its new rest, or gives its days back. */
function restDrafts(split: Split, it: Case): ActivityDraft[] {
  const { activity, lane, plan } = it;
  const ownerId = ownerOf(it);
  const joined = joinedRemainder(activity, plan);
  if (joined && split.rest && split.week === activity.committedWeek) {
    return adjustDrafts(joined, { ...split.rest, ...lane, ...(lane.companyId && { ownerId }) });
  }
  return [...(joined ? rejoinDrafts(joined) : []), ...overflowDrafts({ ...activity, ...lane, ownerId }, split, plan)];
}

const present = (drafts: (ActivityDraft | null | undefined | false)[]): ActivityDraft[] =>
  drafts.filter((draft): draft is ActivityDraft => Boolean(draft));

const withRest = (own: ActivityDraft[], rest: ActivityDraft[], { newId }: Case): ActivityDraft[] =>
  rest.length > 0 ? asOne([...own, ...rest], newId()) : own;

function copy(to: Destination, it: Case): MovePlan {
  const { activity, lane, plan, newId } = it;
  const calendar = plan.setup.project;
  const ownerId = ownerOf(it);
  const waiting = moves.duplicate(newId(), activity, undefined, { ...lane, ownerId });
  if (!to) return { drafts: [waiting], moved: { activity, split: null, copied: true } };
  const { plannedStart, plannedFinish = shiftedTo(plannedStart, activity, calendar).plannedFinish } = to;
  const split = splitAtWeekEnd({ plannedStart, plannedFinish }, calendar);
  const drafts = promiseNewSplit(waiting.targetId, waiting.set as Details, split);
  return { drafts, moved: { activity, split, copied: true }, needsOwner: !ownerId };
}

/** The owner is not written: should the work come back to its first company, so does its foreman. */
function withinWeek(split: Split, rest: ActivityDraft[], it: Case): MovePlan | Obstacle {
  const { activity, lane, answers, plan } = it;
  const calendar = plan.setup.project;
  const isShortened = split.rest !== null && lengthOf(split.promised, calendar) < lengthOf(activity, calendar);
  if (isShortened && promiseFor(activity, split.week)?.outcome) return 'hasResult';

  const missed = isShortened && promiseAtStake(activity, it) !== undefined;
  const slips = slipsTo(activity, split.promised.plannedFinish, it);
  const reason = missed || slips ? answers.reason : null;
  const edit = moves.edit(activity, { ...lane, ...split.promised });
  const own =
    edit && reason ? { ...edit, reason, set: { ...edit.set, ...(missed && { cutShort: true as const }) } } : edit;
  return {
    drafts: withRest(present([own]), rest, it),
    moved: { activity, split, missed },
    reasonNeed: missed ? 'miss' : slips ? 'slip' : undefined,
  };
}

/** A card and its joined remainder become one again. `dates` are its new ones there, if it is given any. */
function backlogDrafts(dates: Span | null, it: Case): [own: ActivityDraft[], rest: ActivityDraft[]] {
  const { activity, lane, plan } = it;
  const joined = joinedRemainder(activity, plan);
  const whole = joined && wholeFrom(activity.plannedStart as Day, activity, plan);
  const own = present([
    activity.committedWeek !== null && moves.toBacklog({ ...activity, ...(dates ?? whole) }),
    moves.edit({ ...activity, committedWeek: null }, { ...lane, ...(lane.companyId && { ownerId: ownerOf(it) }) }),
  ]);
  return [own, joined ? rejoinDrafts(joined) : []];
}

/** To another week or the backlog. With a `reasonNeed`, the week that it leaves is marked as missed. */
function outOfWeek(split: Split | null, reasonNeed: ReasonNeed | undefined, it: Case, pushedOut?: Span): MovePlan {
  const { activity, lane, answers } = it;
  const ownerId = ownerOf(it);
  const reason = reasonNeed && answers.reason;
  const miss = reason && moves.incomplete(activity, activity.committedWeek as Week, reason);
  const [own, rest] = split
    ? [present([moves.place(activity, { week: split.week, ...split.promised, ownerId }, lane)]), restDrafts(split, it)]
    : backlogDrafts(pushedOut ?? null, it);
  return {
    drafts: [...present([miss]), ...withRest(own, rest, it)],
    moved: { activity, split, pushedOut, missed: reasonNeed === 'miss' },
    needsOwner: split !== null && !ownerId,
    reasonNeed,
  };
}

function place(to: Destination, it: Case): MovePlan | Obstacle {
  const { activity, answers, me } = it;
  const split = to && splitFor(to, it);
  if (split && split.week === activity.committedWeek) return withinWeek(split, restDrafts(split, it), it);
  if (split && hasResultIn(activity, split.week)) return 'hasResult';
  const choices = leaveChoices(activity, me, it);
  const choice = choices.length > 0 ? answers.leave : undefined;
  // Midnight may have passed while the question was open.
  if (choice && !choices.includes(choice)) return 'overtaken';
  const planned = choice === 'continue' ? copy(to, it) : outOfWeek(split, choice === 'missed' ? 'miss' : undefined, it);
  return { ...planned, leaveChoices: choices };
}

function carry(to: NonNullable<Destination>, it: Case): MovePlan | Obstacle {
  const split = splitFor(to, it);
  if (hasResultIn(it.activity, split.week)) return 'hasResult';
  return outOfWeek(split, leaveChoices(it.activity, it.me, it).length > 0 ? 'unmarked' : undefined, it);
}

/** From its week's last working day, all of it goes to the backlog with its new dates. */
function push(it: Case): MovePlan | Obstacle {
  const { activity, plan } = it;
  const start = addWorkingDays(activity.plannedStart as Day, 1, plan.setup.project);
  const split = previewMove(activity, start, plan);
  if (split.week === activity.committedWeek) return withinWeek(split, restDrafts(split, it), it);
  return outOfWeek(null, promiseAtStake(activity, it) && 'miss', it, wholeFrom(start, activity, plan));
}

function stretch(span: Span, it: Case): MovePlan | Obstacle {
  const split = splitAtWeekEnd(span, it.plan.setup.project);
  if (split.week !== it.activity.committedWeek) return 'overtaken';
  return withinWeek(split, overflowDrafts(it.activity, split, it.plan), it);
}

export function planMove(move: Move, answers: Answers, context: MoveContext): MovePlan | Obstacle {
  const { activity: seen, lane = {} } = move;
  const activity = context.plan.activity(seen.id) ?? seen;
  const it = { ...context, activity, lane, answers };
  if (move.kind === 'copy') return copy(move.to, it);
  // "Missed" must not overwrite the "complete" that somebody tapped while a question was open.
  if (activity.deleted || activity.committedWeek !== seen.committedWeek || activity.status !== seen.status) {
    return 'overtaken';
  }
  switch (move.kind) {
    case 'place':
      return place(move.to, it);
    case 'carry':
      return carry(move.to, it);
    case 'stretch':
      return stretch(move.span, it);
    case 'push':
      return push(it);
  }
}
