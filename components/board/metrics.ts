import { fontSize, size, space } from '@/constants/theme';
import type { Lane } from '@/models/board/lanes';
import { columnEdges, type Edges } from '@/models/board/layout';

import { measureText } from './measureText';

/** The sizes that both the layout's sums and the drawn parts use. Text heights grow with the user's font scale. */
export const TITLE = { fontSize: fontSize.small, lineHeight: 18 } as const;
export const DETAIL = { fontSize: fontSize.caption, lineHeight: 16 } as const;
export const widthOf = {
  title: measureText(TITLE.fontSize, 'bold'),
  detail: measureText(DETAIL.fontSize, 'normal'),
  note: measureText(DETAIL.fontSize, 'bold'),
};
export const CARD = { padX: space.sm, padY: 6, icon: 20, initials: 30, pending: 20, footer: 20, stripe: 4 } as const;
export const LANE = { stripe: 6, padX: 10, padY: 9 } as const;
export const TRAY = { width: 296, rail: 48, bar: 48, pad: 10, gap: space.sm } as const;
/** Room for a scroll bar beside the last day. */
const GUTTER = 12;

const PHONE_DAY = 140;
const NARROWEST_FITTED_DAY = 122;
const IDLE_WEEKEND = 0.6;

export interface Geometry {
  /** What can be seen of the board at once. */
  viewWidth: number;
  contentWidth: number;
  /** The whole week fits, with lane names beside it. Otherwise the days scroll sideways, below the names. */
  fitted: boolean;
  oneLine: boolean;
  fontScale: number;
  edges: Edges;
  gap: number;
  dayHead: number;
  laneHead: number;
  /** The height of a one-line card, and of the empty row that quick add offers. */
  slimRow: number;
}

interface Room {
  viewWidth: number;
  fontScale: number;
  oneLine: boolean;
  /** One bit for each column that may be narrow: a Saturday or Sunday on which no card starts. */
  idleWeekend: number;
}

export function geometryFor({ viewWidth, fontScale, oneLine, idleWeekend }: Room): Geometry {
  const labelWidth = (oneLine ? 176 : 136) * fontScale;
  const daysWidth = viewWidth - labelWidth - GUTTER;
  const fitted = daysWidth / (5 + 2 * IDLE_WEEKEND) >= NARROWEST_FITTED_DAY * fontScale;
  const shares = Array.from({ length: 7 }, (_, column): number =>
    fitted && idleWeekend & (1 << column) ? IDLE_WEEKEND : 1,
  );
  const day = fitted
    ? daysWidth / shares.reduce((sum, share) => sum + share)
    : Math.max(PHONE_DAY * Math.min(fontScale, 1.5), viewWidth / 7);
  const edges = columnEdges(
    fitted ? labelWidth : 0,
    shares.map((share) => share * day),
  );
  // Only a meeting room's screen, worked by mouse, gets cards lower than a finger needs.
  const packed = oneLine && fitted;
  return {
    viewWidth,
    contentWidth: fitted ? viewWidth : edges[7],
    fitted,
    oneLine,
    fontScale,
    edges,
    gap: packed ? 2 : 6,
    dayHead: Math.ceil(16 + 20 * fontScale),
    laneHead: fitted ? 0 : Math.ceil(10 + TITLE.lineHeight * fontScale),
    slimRow: Math.max(packed ? 24 : size.target, Math.ceil(6 + TITLE.lineHeight * fontScale)),
  };
}

export const startsOn = (lanes: readonly Lane[], column: number): boolean =>
  lanes.some(({ rows }) => rows.some((row) => row.some(({ first }) => first === column)));
