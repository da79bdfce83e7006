import type { Bar, ColumnSpan } from './bars';
import type { Lane } from './lanes';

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
  /** For a bar of that width. `beside` is the room that its words need outside it, if they do not fit inside. */
  fitOf(bar: Bar, width: number): { height: number; beside: number };
}

/** The box holds the bar and any words beside it. */
export interface PlacedCard extends Box {
  bar: Bar;
}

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
    const covering = cards.filter(({ left, width }) => left < edges[column + 1] && left + width > edges[column]);
    for (const card of [...covering, { top: height, height: 0 }]) {
      if (card.top - top >= MIN_CELL_HEIGHT) cells.push({ column, top, height: card.top - top });
      top = card.top + card.height;
    }
  }
  return cells;
}

/** Words stand after their bar, or before it at the end of the board. */
function boxOf(bar: Bar, { edges, gap, fitOf }: Spacing): PlacedCard {
  const { left, width } = spanBox(edges, bar, gap / 2);
  const { height, beside } = fitOf(bar, width);
  const isBefore = left + width + beside > edges[edges.length - 1];
  return { bar, left: isBefore ? left - beside : left, width: width + beside, top: 0, height };
}

/** Puts each card in the highest row that has room. Taken from the left, this needs the fewest rows possible. */
function packRows(cards: PlacedCard[]): PlacedCard[][] {
  const rows: PlacedCard[][] = [];
  const endOf = (row: PlacedCard[]): number => row[row.length - 1].left + row[row.length - 1].width;
  for (const card of cards.sort((a, b) => a.left - b.left)) {
    const row = rows.find((each) => endOf(each) <= card.left);
    if (row) row.push(card);
    else rows.push([card]);
  }
  return rows;
}

function placeLane(lane: Lane, laneTop: number, spacing: Spacing): PlacedLane {
  const { gap, laneHead } = spacing;
  const rows = packRows(lane.bars.map((bar) => boxOf(bar, spacing)));
  let top = laneHead + gap;
  for (const row of rows) {
    const height = Math.max(...row.map((card) => card.height));
    for (const card of row) Object.assign(card, { top, height });
    top += height + gap;
  }
  return { lane, top: laneTop, height: spacing.laneHeight(lane, top), cards: rows.flat() };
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
