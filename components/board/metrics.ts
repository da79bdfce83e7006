import { colors, fontSize, size, space } from '@/constants/theme';
import type { BoardSpan } from '@/models/board/choices';
import { columnEdges, type Edges } from '@/models/board/layout';
import type { Measure } from '@/models/board/textFit';

import { measureText } from '@/components/ui/base/measureText';

/** The sizes that both the layout's sums and the drawn parts use. Text heights grow with the user's font scale. */
export const TITLE = { fontSize: fontSize.small, lineHeight: 18 } as const;
export const DETAIL = { fontSize: fontSize.caption, lineHeight: 16 } as const;
export const PILL = { fontSize: 11, lineHeight: DETAIL.lineHeight } as const;
export const widthOf = {
  title: measureText(TITLE.fontSize, 'bold'),
  detail: measureText(DETAIL.fontSize, 'normal'),
  pill: measureText(PILL.fontSize, 'bold'),
};

export interface BarType {
  title: { fontSize: number; lineHeight: number };
  detail: { fontSize: number; lineHeight: number };
  widthOf: Record<'title' | 'detail' | 'note', Measure>;
}

const barType = (title: BarType['title'], detail: BarType['detail']): BarType => ({
  ...{ title, detail },
  widthOf: {
    title: measureText(title.fontSize, 'bold'),
    detail: measureText(detail.fontSize, 'normal'),
    note: measureText(detail.fontSize, 'bold'),
  },
});

/** The lookahead's words. */
const BAR_TYPE = barType({ fontSize: 13, lineHeight: 16 }, { fontSize: fontSize.caption, lineHeight: 14 });
const SMALL_BAR_TYPE = barType({ fontSize: fontSize.caption, lineHeight: 14 }, { fontSize: 11, lineHeight: 12 });

export const GRIP = { width: 2, height: 14, inset: 3, colour: `${colors.text}2e` };
export const CARD = { padX: space.sm, gap: 4, rowGap: 2, icon: 16, smallIcon: 14, pillPad: 6, stripe: 10 } as const;
/** A card in the lookahead. */
export const BAR = { padX: 5, gap: 2, icon: 13, stripe: 5 } as const;
/** The width of a stripe on a day without work. */
export const HATCH = 4;
export const LANE = { stripe: 6, padX: 8 } as const;
export const TRAY = { width: 296, rail: 48, bar: 48, pad: 10, gap: space.sm } as const;
export const SELECTION_BAR = 60;
/** From this window width the screen is a desk's or a meeting room's, and not a tablet. */
export const ROOM_SCREEN = 1200;

export interface Density {
  /** Between cards. */
  gap: number;
  padY: number;
  /** A card's code is cut short where it would take a further line. */
  cutsDetails: boolean;
}

/** Loosest first. Only the first gives cards the height that a finger needs. The last is for the lookahead. */
export const DENSITIES: readonly Density[] = [
  { gap: 6, padY: 5, cutsDetails: false },
  { gap: 4, padY: 3, cutsDetails: true },
  { gap: 2, padY: 1, cutsDetails: true },
  { gap: 1, padY: 1, cutsDetails: true },
];

/** Room for a scroll bar beside the last day. */
const GUTTER = 8;
/** By span: the narrowest that a day may be beside the lanes' names and below them, and its width once the days scroll. */
const DAY_WIDTHS = {
  1: { besideNames: 136, belowNames: 110, scrolled: 150 },
  3: { besideNames: 48, belowNames: 40, scrolled: 48 },
  6: { besideNames: 34, belowNames: 29, scrolled: 34 },
};
/** On narrower days a smaller type keeps more words inside their bars. */
const SMALL_TYPE_BELOW = 50;
const DAYS_OFF_BUTTON = 52;

export interface Geometry {
  /** What can be seen of the board at once. */
  viewWidth: number;
  contentWidth: number;
  /** Lane names stand beside their lanes. Otherwise each is a strip above its lane. */
  namesBeside: boolean;
  /** More than a week is shown. */
  isLookahead: boolean;
  /** The week does not fit, so the days scroll. */
  sideways: boolean;
  oneLine: boolean;
  fontScale: number;
  density: Density;
  barType: BarType;
  edges: Edges;
  dayWidth: number;
  /** All that stands above the lanes, and the part of it that names the weeks. */
  dayHead: number;
  weekHead: number;
  laneHead: number;
  /** The height of a one-line card, and of the empty row that quick add offers. */
  slimRow: number;
}

export interface Room {
  viewWidth: number;
  fontScale: number;
  oneLine: boolean;
  span: BoardSpan;
  /** For each day, whether it takes room. */
  shown: readonly boolean[];
  /** Some days can be shown or hidden, by a button among the day heads. */
  hasDaysOff: boolean;
  /** Lane names are tapped, so their strips need a finger's height. */
  selecting: boolean;
}

export function geometryFor(room: Room, wanted: Density): Geometry {
  const { viewWidth, fontScale, oneLine, span, shown, hasDaysOff, selecting } = room;
  const widths = DAY_WIDTHS[span];
  const isLookahead = span > 1;
  const count = shown.filter(Boolean).length;
  const label = (oneLine && !isLookahead ? 176 : 128) * fontScale;
  const namesBeside = (viewWidth - label - GUTTER) / count >= widths.besideNames * fontScale;
  const before = namesBeside ? label : 0;
  const after = hasDaysOff && !namesBeside ? DAYS_OFF_BUTTON * fontScale : GUTTER;
  const share = (viewWidth - before - after) / count;
  const sideways = share < widths.belowNames * fontScale;
  const dayWidth = sideways ? Math.round(widths.scrolled * Math.min(fontScale, 1.5)) : share;
  // Only a meeting room's screen, worked by mouse, gets one-line cards lower than a finger needs.
  const packed = oneLine && namesBeside;
  const strip = Math.ceil(10 + TITLE.lineHeight * fontScale);
  const weekHead = isLookahead ? Math.max(namesBeside ? 0 : size.target, strip - 4) : 0;
  return {
    ...{ isLookahead, weekHead, viewWidth, namesBeside, sideways, oneLine, fontScale, dayWidth },
    contentWidth: sideways ? Math.max(count * dayWidth + after, viewWidth) : viewWidth,
    density: packed ? DENSITIES[2] : wanted,
    barType: dayWidth < SMALL_TYPE_BELOW * fontScale || wanted === DENSITIES[3] ? SMALL_BAR_TYPE : BAR_TYPE,
    edges: columnEdges(
      before,
      shown.map((isShown) => (isShown ? dayWidth : 0)),
    ),
    dayHead: isLookahead
      ? weekHead + Math.ceil(4 + 2 * DETAIL.lineHeight * fontScale)
      : Math.max(size.target, Math.ceil(16 + 20 * fontScale)),
    laneHead: namesBeside ? 0 : Math.max(strip, selecting ? size.target : 0),
    slimRow: Math.max(packed ? 24 : size.target, Math.ceil(6 + TITLE.lineHeight * fontScale)),
  };
}
