import type { Commitment } from '../promises';
import type { Week } from '../types';
import { columnOf } from '../weeks';

/** Columns from 0 to 6, both included. */
export interface ColumnSpan {
  first: number;
  last: number;
}

export interface PackedCard extends ColumnSpan {
  commitment: Commitment;
}

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Leaves out the status, so that marking a card never moves it, and ends on the id, so that all devices agree. */
const boardOrder = (a: PackedCard, b: PackedCard): number =>
  a.first - b.first ||
  b.last - a.last ||
  compareText(a.commitment.activity.title, b.commitment.activity.title) ||
  compareText(a.commitment.activity.id, b.commitment.activity.id);

/** Puts each card in the highest row that has room. Taken by start day, this needs the fewest rows possible. */
export function packRows(commitments: readonly Commitment[], week: Week, weekStartDay: number): PackedCard[][] {
  const cards = commitments.map((commitment) => ({
    commitment,
    first: columnOf(commitment.promise.plannedStart, week, weekStartDay),
    last: columnOf(commitment.promise.plannedFinish, week, weekStartDay),
  }));
  const rows: PackedCard[][] = [];
  for (const card of cards.sort(boardOrder)) {
    const row = rows.find((each) => each[each.length - 1].last < card.first);
    if (row) row.push(card);
    else rows.push([card]);
  }
  return rows;
}
