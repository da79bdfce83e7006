// What is picked up, where it is held, and what letting go means.
import type { Move } from '../moves/moveTypes';
import type { Days } from '../plan/days';
import { canEditWorkOf } from '../plan/rights';
import { addWorkingDays, type WorkCalendar } from '../plan/workingDays';
import { type Commitment, isOpen } from '../plan/promises';
import type { Activity, Member, Setup, Week } from '../types';
import type { BacklogEntry } from './backlogGroups';
import { type Bar, type ColumnSpan, daysOfWeeks, type Grouping, laneIdOf, type Part, pieceOf } from './bars';
import type { Lane } from './lanes';
import { type BoardLayout, columnAt, type Edges, laneAt, type Point, shownColumns } from './layout';

/** Work in the hand, as it was when it was picked up. */
export interface Held {
  activity: Activity;
  days: Days;
  /** The promise that is held. Left out for an outline and for a row of the backlog. */
  card?: Commitment;
  /** A row whose days are left over. */
  isMiss?: boolean;
  /** One of its ends, or else which of its days in view is under the finger, from 0. */
  grip: 'start' | 'finish' | number;
  /** Null for a row of the backlog. */
  from: (ColumnSpan & { lane: Lane; barKey: string }) | null;
}

export function heldFromBacklog({ activity, days, group }: BacklogEntry): Held {
  return { activity, days, isMiss: group === 'missed', grip: 0, from: null };
}

/** How much of a bar's width, at each end, stretches it. A narrow bar keeps half of itself to be moved by. */
export const END_GRIP = { start: 14, finish: 22 } as const;

/** An open promise stretches, and so does an outline, but not where the edge of the board has cut it off. */
export function stretchesAt(end: 'start' | 'finish', { activity, parts }: Bar, calendar: WorkCalendar): boolean {
  const { card, days } = parts[end === 'start' ? 0 : parts.length - 1];
  if (card) return card.standing === 'open';
  if (end === 'finish') return activity.days[activity.days.length - 1] === days[days.length - 1];
  const before = addWorkingDays(days[0], -1, calendar);
  return !activity.days.includes(before) || activity.promises.some(({ plannedFinish }) => plannedFinish === before);
}

/** The part of the bar that is taken at `x`, in the layout's coordinates. Words beside a bar count as the bar. */
export function heldAt(x: number, bar: Bar, lane: Lane, edges: Edges, calendar: WorkCalendar): Held {
  const [left, right] = [edges[bar.first], edges[bar.last + 1]];
  const column = Math.min(Math.max(columnAt(edges, x), bar.first), bar.last);
  const part = bar.parts.filter(({ first }) => first <= column).at(-1) as Part;
  const piece = pieceOf(bar, part);
  const from = { lane, barKey: bar.key, first: piece[0].first, last: piece[piece.length - 1].last };
  const held = { activity: bar.activity, days: piece.flatMap(({ days }) => days), card: part.card, from };
  const isAt = (end: 'start' | 'finish', distance: number): boolean =>
    distance >= 0 && distance < Math.min(END_GRIP[end], (right - left) / 4) && stretchesAt(end, bar, calendar);
  if (isAt('start', x - left)) return { ...held, grip: 'start' };
  if (isAt('finish', right - x)) return { ...held, grip: 'finish' };
  const shown = shownColumns(edges);
  return { ...held, grip: shown.indexOf(column) - shown.indexOf(from.first) };
}

export const isStretching = ({ grip }: Held): boolean => typeof grip === 'string';

export interface DayTarget {
  lane: Lane;
  /** Where the work would start, or where the end that is held would come to lie. */
  column: number;
}
export type DropTarget = DayTarget | 'backlog';

/** `point` is in the layout's coordinates. Null below the last lane. An end stays in its lane, and on its side. */
export function dayTargetAt(layout: BoardLayout, point: Point, { grip, from }: Held): DayTarget | null {
  const column = columnAt(layout.edges, point.x);
  if (grip === 'start') return from && { lane: from.lane, column: Math.min(column, from.last) };
  if (grip === 'finish') return from && { lane: from.lane, column: Math.max(column, from.first) };
  const placed = laneAt(layout, point.y);
  const shown = shownColumns(layout.edges);
  return placed ? { lane: placed.lane, column: shown[Math.max(shown.indexOf(column) - grip, 0)] } : null;
}

export const isSameTarget = (a: DropTarget | null, b: DropTarget | null): boolean =>
  a === b ||
  (a !== null && b !== null && a !== 'backlog' && b !== 'backlog' && a.lane === b.lane && a.column === b.column);

export interface DropContext {
  setup: Setup;
  me: Member;
  weeks: readonly Week[];
  thisWeek: Week;
  grouping: Grouping;
}

/**
 * `counted`: the promise keeps the lane in which it counts, so the card would spring back.
 * `partlyPromised`: a new lane for the outline would be one for the task's open promise too.
 */
export type LaneObstacle = 'otherCompany' | 'deletedLane' | 'counted' | 'partlyPromised';

function obstacleIn(lane: Lane, move: Move, { activity, card }: Held, context: DropContext): LaneObstacle | null {
  const { setup, me, thisWeek, grouping } = context;
  if (lane.deleted) return 'deletedLane';
  if (grouping === 'company' && !canEditWorkOf(setup, me, lane.id)) return 'otherCompany';
  if (card && card.standing !== 'open') return 'counted';
  const isPromised = activity.promises.some((promise) => isOpen(promise, thisWeek));
  return move.kind === 'schedule' && isPromised ? 'partlyPromised' : null;
}

/** An outline stays one. A row is promised in the week view, and so is a miss anywhere, since carrying it promises it. */
function moveTo(column: number, held: Held, { weeks, setup }: DropContext): Move {
  const { activity, days, card, isMiss, from, grip } = held;
  const day = daysOfWeeks(weeks, setup.project)[column];
  const work = { activity, week: card?.promise.week ?? null };
  if (isStretching(held)) {
    const [plannedStart, plannedFinish] = grip === 'start' ? [day, days[days.length - 1]] : [days[0], day];
    const span = { plannedStart, plannedFinish };
    return card ? { ...work, kind: 'stretch', span } : { ...work, kind: 'stretchOutline', days, span };
  }
  const promises = card || isMiss || (!from && weeks.length === 1);
  const to = { start: day };
  return promises ? { ...work, kind: 'place', to } : { ...work, kind: 'schedule', to, from: days[0] };
}

/** Null when the work stays. The move names the task as it was picked up, so it cannot undo a move made meanwhile. */
export function dropOn(target: DropTarget | null, held: Held, context: DropContext): Move | LaneObstacle | null {
  const { activity, card, from, grip } = held;
  if (target === null) return null;
  if (target === 'backlog') return card ? { kind: 'toBacklog', activity, week: card.promise.week } : null;

  const { lane, column } = target;
  const move = moveTo(column, held, context);
  if (lane.id === (from?.lane.id ?? laneIdOf(activity, context.grouping))) {
    return column === (grip === 'finish' ? from?.last : from?.first) ? null : move;
  }
  const edits = context.grouping === 'company' ? { companyId: lane.id } : { locationId: lane.id };
  return obstacleIn(lane, move, held, context) ?? { ...move, edits };
}

const EDGE_ZONE = 48;
const TOP_SPEED = 0.8;

/** Pixels a millisecond to scroll while a card is held near an edge: negative at the start, faster further out. */
export function edgeSpeed(position: number, start: number, end: number): number {
  const zone = Math.min(EDGE_ZONE, (end - start) / 4);
  const depth = (distance: number): number => Math.min(Math.max(1 - distance / zone, 0), 1) ** 2;
  return TOP_SPEED * (depth(end - position) - depth(position - start));
}
