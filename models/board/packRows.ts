import { compareText } from '../lists';
import type { Commitment } from '../ppc/promises';
import type { Week, WeekRules } from '../types';
import { columnOf } from '../plan/weeks';

/** A column is a day's place in its week, from 0. Both ends are included. */
export interface ColumnSpan {
  first: number;
  last: number;
}

export interface BoardCard extends Commitment {
  /** The rest of its task waits in the backlog, or is promised for a later week. */
  continues?: boolean;
}

export interface PackedCard extends ColumnSpan {
  commitment: BoardCard;
}

/** Leaves out the status, so that marking a card never moves it, and ends on the id, so that all devices agree. */
const boardOrder = (a: PackedCard, b: PackedCard): number =>
  a.first - b.first ||
  b.last - a.last ||
  compareText(a.commitment.activity.title, b.commitment.activity.title) ||
  compareText(a.commitment.activity.id, b.commitment.activity.id);

/** Puts each card in the highest row that has room. Taken by start day, this needs the fewest rows possible. */
export function packRows(commitments: readonly BoardCard[], week: Week, calendar: WeekRules): PackedCard[][] {
  const cards = commitments.map((commitment) => ({
    commitment,
    first: columnOf(commitment.promise.plannedStart, week, calendar),
    last: columnOf(commitment.promise.plannedFinish, week, calendar),
  }));
  const rows: PackedCard[][] = [];
  for (const card of cards.sort(boardOrder)) {
    const row = rows.find((each) => each[each.length - 1].last < card.first);
    if (row) row.push(card);
    else rows.push([card]);
  }
  return rows;
}
