import type { Draft } from '../types';

interface Ordered {
  id: string;
  createdAt: number;
  position?: number | null;
}

const positionOf = ({ position, createdAt }: Ordered): number => position ?? createdAt;

/** Companies, or the locations of one parent, in the order that the planner gave them. */
export const inLaneOrder = <Row extends Ordered>(rows: readonly Row[]): Row[] =>
  [...rows].sort((a, b) => positionOf(a) - positionOf(b));

type OrderedKind = 'company' | 'location';

/**
 * Puts one of `rows`, which are in order, after another, or first. It alone changes where there is room between its
 * new neighbours, so that two planners who each move a lane both get their way.
 */
export function reorderDrafts(
  kind: OrderedKind,
  rows: readonly Ordered[],
  id: string,
  afterId: string | null,
): Draft<OrderedKind>[] {
  const others = rows.filter((row) => row.id !== id);
  const index = others.findIndex((row) => row.id === afterId) + 1;
  if (rows[index]?.id === id || others.length === rows.length) return [];
  const placed = (targetId: string, position: number): Draft<OrderedKind> => ({ kind, targetId, set: { position } });
  const above = index > 0 ? positionOf(others[index - 1]) : positionOf(others[0]) - 2;
  const below = index < others.length ? positionOf(others[index]) : above + 2;
  const between = (above + below) / 2;
  if (above < between && between < below) return [placed(id, between)];
  const ids = others.map((row) => row.id);
  ids.splice(index, 0, id);
  return ids.map((each, place) => placed(each, positionOf(rows[0]) + place));
}
