import { handTo, type ActivityDraft } from '../changes/drafts';
import { groupBy } from '../lists';
import { daysIn } from '../plan/days';
import { canEditWorkOf, canGiveResult } from '../plan/rights';
import { taskDaysOf } from '../plan/taskDays';
import { addDays, addWeeks, daysOf, weekdayOf, weekOf } from '../plan/weeks';
import { countWorkingDays, workingDaysIn } from '../plan/workingDays';
import { commitmentOf, isMiss, isOpen, type Commitment } from '../plan/promises';
import type { Activity, Day, Week } from '../types';
import { isWaiting } from '../waiting/constraints';
import { daysToCarry } from './moveDays';
import type { Move, MoveContext, OwnerAnswer } from './moveTypes';
import { answeredOwnerId } from './planMove';
import { firstOpenDay, replanWeek } from './suggestions';

export type BatchAction = 'push' | 'complete' | 'incomplete' | 'copy' | 'toBacklog' | 'owner';

const hasNoResult = ({ promise, standing }: Commitment): boolean => !promise.outcome && standing !== 'withdrawn';
const isStillOpen = ({ promise }: Commitment, thisWeek: Week): boolean => isOpen(promise, thisWeek);
const isPromisedOn = ({ activity, promise }: Commitment, thisWeek: Week): boolean =>
  activity.promises.some((each) => each.week === addWeeks(promise.week, 1) && isOpen(each, thisWeek));

/** A result is changed card by card: a tap on a whole lane must not overwrite one. */
const APPLIES: Record<BatchAction, (card: Commitment, thisWeek: Week) => boolean> = {
  push: isStillOpen,
  // Complete would take days from the week to which the work has gone.
  complete: (card) => hasNoResult(card) && !card.movedOn,
  incomplete: hasNoResult,
  copy: (card, thisWeek) => !card.movedOn && (isMiss(card.standing) || !isPromisedOn(card, thisWeek)),
  toBacklog: ({ movedOn, activity }) => !movedOn && !activity.finished && activity.status !== 'backlog',
  owner: isStillOpen,
};

/** Those of the chosen cards that the action is for, as they stand now. */
export function cardsFor(action: BatchAction, chosen: readonly Commitment[], context: MoveContext): Commitment[] {
  const { plan, me, thisWeek } = context;
  const isAllowed = ({ activity, promise }: Commitment): boolean =>
    action === 'complete' || action === 'incomplete'
      ? canGiveResult(plan.setup, me, promise, thisWeek)
      : canEditWorkOf(plan.setup, me, activity.companyId);
  return chosen
    .flatMap(
      ({ activity, promise }) => commitmentOf(plan.activity(activity.id) ?? activity, promise.week, thisWeek) ?? [],
    )
    .filter((card) => card.standing !== 'done' && APPLIES[action](card, thisWeek) && isAllowed(card));
}

/** An id has at most 64 characters, and a script may have used them all. */
const LONGEST_STEM = 48;

/** The same on every device. A copy of a copy is named after the first task, so weekly work does not grow its id. */
function copyId(id: string, week: Week): string {
  const stem = id.replace(/_copy-\d{4}-W\d\d$/, '');
  const digest = [...stem].reduce((sum, character) => (sum * 131 + character.charCodeAt(0)) % 2 ** 45, 0);
  return `${stem.length > LONGEST_STEM ? stem.slice(0, LONGEST_STEM - 9) + digest.toString(36) : stem}_copy-${week}`;
}

/**
 * To the same weekdays of the next week. So that no work is planned twice, a miss is carried there instead, and a task
 * that goes on there is promised the days that it has.
 */
export function copyToNextWeek({ activity, promise }: Commitment, context: MoveContext): Move {
  const { plan, today, thisWeek } = context;
  const calendar = plan.setup.project;
  const isCarried = daysToCarry({ activity, week: promise.week, calendar, today, thisWeek }).length > 0;
  const into = isCarried ? replanWeek(activity, promise.week, calendar, context) : addWeeks(promise.week, 1);
  if (!isCarried && daysIn(activity.days, into, calendar).length > 0)
    return { kind: 'commit', activity, week: null, into };
  const days = daysOf(into, calendar).filter((day) => into !== thisWeek || day >= today);
  const sameWeekday = days.find((day) => weekdayOf(day) === weekdayOf(promise.plannedStart));
  const to = { start: sameWeekday ?? firstOpenDay(into, calendar, today) ?? days[0] };
  const card = { activity, week: promise.week, to };
  return isCarried ? { ...card, kind: 'place' } : { ...card, kind: 'copy', id: copyId(activity.id, into) };
}

export const ownerDrafts = (cards: readonly Commitment[], owner: OwnerAnswer, context: MoveContext): ActivityDraft[] =>
  cards.flatMap(({ activity, promise }) => {
    const ownerId = answeredOwnerId(owner, activity.companyId, context);
    return ownerId === promise.ownerId ? [] : handTo(activity, promise.week, ownerId);
  });

/** "Commit all" promises the days that each task has in that week, if any. Like "Carry all", it leaves out work that waits for a constraint. */
export const commitAll = (activities: readonly Activity[], into: Week, { plan, thisWeek }: MoveContext): Move[] =>
  activities
    .filter((activity) => !activity.finished && !isWaiting(activity, plan.setup))
    .filter(
      (activity) =>
        daysIn(taskDaysOf(activity, thisWeek, plan.setup.project).planned, into, plan.setup.project).length > 0,
    )
    .map((activity) => ({ kind: 'commit', activity, week: null, into }));

/**
 * "Carry all". Each week's earliest miss starts on the first working day that is not past. The others keep their
 * distance from it, but start within the week. Empty when the week has no such day.
 */
export function carryAll(activities: readonly Activity[], into: Week, { plan, today, thisWeek }: MoveContext): Move[] {
  const calendar = plan.setup.project;
  const open = workingDaysIn(into, calendar).filter((day) => day >= today);
  const misses = activities.flatMap((activity) => {
    const [first] = daysToCarry({ activity, week: null, calendar, today, thisWeek });
    return first && open.length > 0 && !isWaiting(activity, plan.setup) ? { activity, first } : [];
  });
  return [...groupBy(misses, ({ first }) => weekOf(first, calendar)).values()].flatMap((ofWeek) => {
    const earliest = ofWeek.reduce((day: Day, { first }) => (first < day ? first : day), ofWeek[0].first);
    return ofWeek.map(({ activity, first }): Move => {
      const distance = countWorkingDays({ plannedStart: addDays(earliest, 1), plannedFinish: first }, calendar);
      return { kind: 'place', activity, week: null, to: { start: open[Math.min(distance, open.length - 1)] } };
    });
  });
}
