// What the selection's own buttons do to cards, outlines and rows of the backlog.
import { shiftMove } from '../moves/shift';
import type { Move, MoveContext } from '../moves/moveTypes';
import { commitMove } from '../moves/suggestions';
import { canEditWorkOf } from '../plan/rights';
import { isDeletable } from '../plan/promises';
import type { Week } from '../types';
import type { Chosen } from './selection';

/** A foreman can select a promise that he must mark although its task has gone to another company. */
const movable = (chosen: readonly Chosen[], { plan, me }: MoveContext): Chosen[] =>
  chosen.filter(({ activity }) => canEditWorkOf(plan.setup, me, activity.companyId));

export const canCommit = ({ activity, card, outline }: Chosen): boolean =>
  !activity.finished && (Boolean(outline) || !card);

/** Promises an outline where it lies, a week at a time. A row is promised as its own Commit would. */
export const commitMoves = (chosen: readonly Chosen[], shownWeek: Week, context: MoveContext): Move[] =>
  movable(chosen, context)
    .filter(canCommit)
    .map(({ activity, outline }) =>
      outline
        ? { kind: 'commit', activity, week: null, into: outline.week }
        : commitMove(activity, shownWeek, context.plan.setup.project, context),
    );

export const canPush = ({ card, outline }: Chosen): boolean => Boolean(card ?? outline);

/** Each loses the day whose head was tapped, or else today. */
export const pushMoves = (chosen: readonly Chosen[], context: MoveContext): Move[] =>
  movable(chosen, context)
    .filter(canPush)
    .map(({ activity, card, day = context.today }) => ({
      kind: 'push',
      activity,
      week: card?.promise.week ?? null,
      day,
    }));

/** By `count` working days: later, or earlier when it is negative. */
export const shiftMoves = (chosen: readonly Chosen[], count: number, context: MoveContext): Move[] =>
  movable(chosen, context).flatMap(
    ({ activity, card }) => shiftMove(activity, card?.promise.week ?? null, count, context) ?? [],
  );

export const canDelete = ({ activity }: Chosen): boolean => activity.status === 'backlog' && isDeletable(activity);
