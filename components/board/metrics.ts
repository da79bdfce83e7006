import { colors, fontSize, size, space } from '@/constants/theme';
import { columnEdges, type Edges } from '@/models/board/layout';

import { measureText } from './measureText';

/** The sizes that both the layout's sums and the drawn parts use. Text heights grow with the user's font scale. */
export const TITLE = { fontSize: fontSize.small, lineHeight: 18 } as const;
export const DETAIL = { fontSize: fontSize.caption, lineHeight: 16 } as const;
export const PILL = { fontSize: 11, lineHeight: DETAIL.lineHeight } as const;
export const widthOf = {
  title: measureText(TITLE.fontSize, 'bold'),
  detail: measureText(DETAIL.fontSize, 'normal'),
  pill: measureText(PILL.fontSize, 'bold'),
};
export const GRIP = { width: 2, height: 14, inset: 3, colour: `${colors.text}2e` };
export const CARD = { padX: space.sm, gap: 4, rowGap: 2, icon: 16, smallIcon: 14, pillPad: 6, stripe: 10 } as const;
export const LANE = { stripe: 6, padX: 8 } as const;
export const TRAY = { width: 296, rail: 48, bar: 48, pad: 10, gap: space.sm } as const;
export const SELECTION_BAR = { oneLine: 60, twoLines: 124 } as const;
/** From this window width the screen is a desk's or a meeting room's, and not a tablet. */
export const ROOM_SCREEN = 1200;

export interface Density {
  /** Between cards. */
  gap: number;
  padY: number;
  /** A card's place and code are cut short where they would take a further line. */
  cutsDetails: boolean;
}

/** Loosest first. Only the first gives cards the height that a finger needs. */
export const DENSITIES: readonly Density[] = [
  { gap: 6, padY: 5, cutsDetails: false },
  { gap: 4, padY: 3, cutsDetails: true },
  { gap: 2, padY: 1, cutsDetails: true },
];

/** Room for a scroll bar beside the last day. */
const GUTTER = 8;
const SCROLLED_DAY = 150;
const NARROWEST_DAY = { besideNames: 136, belowNames: 110 };
const DAYS_OFF_BUTTON = 52;

export interface Geometry {
  /** What can be seen of the board at once. */
  viewWidth: number;
  contentWidth: number;
  /** Lane names stand beside their lanes. Otherwise each is a strip above its lane. */
  namesBeside: boolean;
  /** The week does not fit, so the days scroll. */
  sideways: boolean;
  oneLine: boolean;
  fontScale: number;
  density: Density;
  edges: Edges;
  dayWidth: number;
  dayHead: number;
  laneHead: number;
  /** The height of a one-line card, and of the empty row that quick add offers. */
  slimRow: number;
}

export interface Room {
  viewWidth: number;
  fontScale: number;
  oneLine: boolean;
  /** For each day of the week, whether it takes room. */
  shown: readonly boolean[];
  /** Some days can be shown or hidden, by a button among the day heads. */
  hasDaysOff: boolean;
  /** Lane names are tapped, so their strips need a finger's height. */
  selecting: boolean;
}

export function geometryFor(room: Room, wanted: Density): Geometry {
  const { viewWidth, fontScale, oneLine, shown, hasDaysOff, selecting } = room;
  const count = shown.filter(Boolean).length;
  const label = (oneLine ? 176 : 128) * fontScale;
  const namesBeside = (viewWidth - label - GUTTER) / count >= NARROWEST_DAY.besideNames * fontScale;
  const before = namesBeside ? label : 0;
  const after = hasDaysOff && !namesBeside ? DAYS_OFF_BUTTON * fontScale : GUTTER;
  const share = (viewWidth - before - after) / count;
  const sideways = share < NARROWEST_DAY.belowNames * fontScale;
  const dayWidth = sideways ? Math.round(SCROLLED_DAY * Math.min(fontScale, 1.5)) : share;
  // Only a meeting room's screen, worked by mouse, gets one-line cards lower than a finger needs.
  const packed = oneLine && namesBeside;
  const strip = Math.ceil(10 + TITLE.lineHeight * fontScale);
  return {
    ...{ viewWidth, namesBeside, sideways, oneLine, fontScale, dayWidth },
    contentWidth: sideways ? Math.max(count * dayWidth + after, viewWidth) : viewWidth,
    density: packed ? DENSITIES[DENSITIES.length - 1] : wanted,
    edges: columnEdges(
      before,
      shown.map((isShown) => (isShown ? dayWidth : 0)),
    ),
    dayHead: Math.max(size.target, Math.ceil(16 + 20 * fontScale)),
    laneHead: namesBeside ? 0 : Math.max(strip, selecting ? size.target : 0),
    slimRow: Math.max(packed ? 24 : size.target, Math.ceil(6 + TITLE.lineHeight * fontScale)),
  };
}
