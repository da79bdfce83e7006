import type { Lane } from './lanes';
import type { ColumnSpan, PackedCard } from './packRows';

export interface Point {
  x: number;
  y: number;
}

export interface Band {
  top: number;
  height: number;
}

export interface Box extends Band {
  left: number;
  width: number;
}

/** Where each day begins, and where the last one ends. A day that is not shown has no width. */
export type Edges = readonly number[];

export function columnEdges(left: number, widths: readonly number[]): Edges {
  const edges = [left];
  for (const width of widths) edges.push(edges[edges.length - 1] + width);
  return edges.map(Math.round);
}

export const shownColumns = (edges: Edges): number[] =>
  edges.flatMap((edge, column) => (edges[column + 1] > edge ? [column] : []));

export const spanBox = (edges: Edges, { first, last }: ColumnSpan, inset = 0): Pick<Box, 'left' | 'width'> => ({
  left: edges[first] + inset,
  width: edges[last + 1] - edges[first] - 2 * inset,
});

export interface Spacing {
  edges: Edges;
  gap: number;
  /** The height of the strip with the lane's name, where that lies above the cards. */
  laneHead: number;
  /** `cardsEnd` is the least that it may answer. */
  laneHeight(lane: Lane, cardsEnd: number): number;
  cardHeight(card: PackedCard, width: number): number;
}

export type PlacedCard = PackedCard & Box;

/** A stretch of one day that no card covers. */
export interface FreeCell extends Band {
  column: number;
}

/** The tops of its cards count from the lane's own top. */
export interface PlacedLane extends Band {
  lane: Lane;
  cards: PlacedCard[];
}

export interface BoardLayout {
  edges: Edges;
  lanes: PlacedLane[];
  height: number;
}

/** Anything lower is the gap between two cards, or too small to tap. */
const MIN_CELL_HEIGHT = 24;

/** From `from`, the foot of the lane's head, down. */
export function freeCellsOf({ cards, height }: PlacedLane, from: number, edges: Edges): FreeCell[] {
  const cells: FreeCell[] = [];
  for (const column of shownColumns(edges)) {
    let top = from;
    const covering = cards.filter(({ first, last }) => first <= column && column <= last);
    for (const card of [...covering, { top: height, height: 0 }]) {
      if (card.top - top >= MIN_CELL_HEIGHT) cells.push({ column, top, height: card.top - top });
      top = card.top + card.height;
    }
  }
  return cells;
}

function placeLane(lane: Lane, laneTop: number, spacing: Spacing): PlacedLane {
  const { edges, gap, laneHead } = spacing;
  const cards: PlacedCard[] = [];
  let top = laneHead + gap;
  for (const row of lane.rows) {
    const boxed = row.map((card): PlacedCard => {
      const { left, width } = spanBox(edges, card, gap / 2);
      return { commitment: card.commitment, first: card.first, last: card.last, left, width, top, height: 0 };
    });
    const height = Math.max(...boxed.map((card) => spacing.cardHeight(card, card.width)));
    for (const card of boxed) card.height = height;
    cards.push(...boxed);
    top += height + gap;
  }
  return { lane, top: laneTop, height: spacing.laneHeight(lane, top), cards };
}

/** Lanes that would begin below `until` are left out, and the height is then a guess. */
export type LayOut = (lanes: readonly Lane[], until?: number) => BoardLayout;

/** A lane is laid out once, and keeps its identity while it stays in its place, which spares it a redraw. */
export function layOutWith(spacing: Spacing): LayOut {
  const known = new WeakMap<Lane, PlacedLane>();
  return (lanes, until = Infinity) => {
    const placed: PlacedLane[] = [];
    let height = 0;
    for (const lane of lanes) {
      if (height > until) break;
      const before = known.get(lane) ?? placeLane(lane, height, spacing);
      const next = before.top === height ? before : { ...before, top: height };
      known.set(lane, next);
      placed.push(next);
      height += next.height;
    }
    const whole = placed.length === lanes.length;
    return { edges: spacing.edges, lanes: placed, height: whole ? height : (height * lanes.length) / placed.length };
  };
}

export const overlaps = (band: Band, from: number, to: number): boolean =>
  band.top < to && band.top + band.height > from;

export const contains = ({ left, top, width, height }: Box, { x, y }: Point): boolean =>
  x >= left && x < left + width && y >= top && y < top + height;

/** The nearest column that is shown, for an x beside the days. */
export function columnAt(edges: Edges, x: number): number {
  const within = Math.min(Math.max(x, edges[0]), edges[edges.length - 1] - 1);
  return edges.findIndex((edge) => edge > within) - 1;
}

export const laneAt = (layout: BoardLayout, y: number): PlacedLane | undefined =>
  layout.lanes.find(({ top, height }) => y >= top && y < top + height);

export const cardAt = (lane: PlacedLane, { x, y }: Point): PlacedCard | undefined =>
  lane.cards.find((card) => contains(card, { x, y: y - lane.top }));
