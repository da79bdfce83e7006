import * as moves from '../changes/drafts';
import type { ActivityDraft } from '../changes/drafts';
import { canEditWorkOf } from '../plan/rights';
import { addWeeks, daysOf } from '../plan/weeks';
import type { Commitment } from '../ppc/promises';
import { commitmentsIn } from '../ppc/promises';
import type { Activity, Day, Week } from '../types';
import type { Move, MoveContext, OwnerAnswer } from './moveTypes';
import { answeredOwnerId } from './planMove';
import { datesOf, firstOpenDay, shiftedTo, suggestStart } from './spans';

export type BatchAction = 'push' | 'complete' | 'incomplete' | 'copy' | 'toBacklog' | 'owner';

const hasNoResult = ({ promise, standing }: Commitment): boolean => !promise.outcome && standing !== 'withdrawn';
const isStillOpen = (card: Commitment): boolean => hasNoResult(card) && !card.movedOn;

/** A result is changed card by card: a tap on a whole lane must not overwrite one. */
const APPLIES: Record<BatchAction, (card: Commitment) => boolean> = {
  push: isStillOpen,
  // Complete would pull work back from the week to which it has moved on.
  complete: isStillOpen,
  incomplete: hasNoResult,
  copy: () => true,
  toBacklog: ({ movedOn, promise }) => !movedOn && promise.outcome !== 'complete',
  owner: isStillOpen,
};

/** Those of the chosen cards that the action is for, as they stand now. */
export function cardsFor(action: BatchAction, chosen: readonly Commitment[], context: MoveContext): Commitment[] {
  const { plan, me, thisWeek } = context;
  return chosen
    .flatMap(({ activity, promise }) => commitmentsIn([plan.activity(activity.id) ?? activity], promise.week, thisWeek))
    .filter((card) => card.standing !== 'done' && APPLIES[action](card))
    .filter(({ activity }) => canEditWorkOf(plan.setup, me, activity.companyId));
}

/** To the same weekdays of the week after the card's. */
export function copyToNextWeek({ activity, promise }: Commitment, { plan, today }: MoveContext): Move {
  const calendar = plan.setup.project;
  const week = addWeeks(promise.week, 1);
  const start = suggestStart({ ...promise, committedWeek: promise.week }, week, calendar, today);
  return { kind: 'copy', activity, to: { week, ...shiftedTo(start, promise, calendar) } };
}

export const ownerDrafts = (cards: readonly Commitment[], owner: OwnerAnswer, context: MoveContext): ActivityDraft[] =>
  cards.flatMap(
    ({ activity }) => moves.edit(activity, { ownerId: answeredOwnerId(owner, activity.companyId, context) }) ?? [],
  );

/**
 * "Commit all" and "Carry all". Work keeps its own dates if they begin in the week and are not over; the rest starts
 * on the first working day that is not past. Empty when the week has no such day.
 */
export function intoWeek(
  kind: 'place' | 'carry',
  activities: readonly Activity[],
  week: Week,
  { plan, today }: MoveContext,
): Move[] {
  const calendar = plan.setup.project;
  const firstOpen = firstOpenDay(week, calendar, today);
  if (!firstOpen) return [];
  const days = daysOf(week, calendar);
  const startOf = (activity: Activity): Day => {
    const own = datesOf(activity);
    return own && days.includes(own.plannedStart) && own.plannedFinish >= today ? own.plannedStart : firstOpen;
  };
  return activities.map((activity) => ({ kind, activity, to: { week, plannedStart: startOf(activity) } }));
}
