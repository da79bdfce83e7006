import { formatKept } from '@/components/board/ppcWording';
import { colors, fontSize, tones } from '@/constants/theme';
import type { Wording } from '@/hooks/useWording';
import type { Report } from '@/models/insights/report';
import { firstDayOf } from '@/models/plan/weeks';
import { formatPpc } from '@/models/ppc/ppc';

/** One SVG element. The screen and the printed page draw the same list. */
export interface Shape {
  tag: 'line' | 'polygon' | 'circle' | 'rect' | 'text';
  props: Record<string, string | number>;
  text?: string;
  testID?: string;
}

type Weeks = Report['weeks'];

/** The two lines differ in weight and marker too, so that they can be told apart in black and white. */
export const SERIES = {
  ppc: { color: colors.primary, strokeWidth: 4, valueOf: (week: Weeks[number]) => week.ppc },
  kept: { color: tones.warning.mark, strokeWidth: 1.5, valueOf: (week: Weeks[number]) => week.keptAsPromised },
};
export type Series = keyof typeof SERIES;

const MARGIN = { top: 24, left: 36, bottom: 40 };
const GRID = [0, 0.25, 0.5, 0.75, 1];
/** The width that a week needs for its whole date and percent signs; for bare numbers; for a marker. */
const STEP = { roomy: 44, figures: 20, markers: 14 };
const LABEL = { above: -11, below: 20 };

interface Frame {
  step: number;
  floor: number;
  x(index: number): number;
  y(share: number): number;
}

const label = (x: number, y: number, text: string, props: Shape['props'] = {}): Shape => ({
  tag: 'text',
  props: { x, y, fontSize: fontSize.caption, textAnchor: 'middle', fill: colors.textSecondary, ...props },
  text,
});

/** Each week by its first day. Where they crowd, every few weeks, with the year where it changes. */
function weekLabels({ format, setup }: Wording, weeks: Weeks, { step, floor, x }: Frame): Shape[] {
  const every = step >= STEP.figures ? 1 : Math.ceil((STEP.roomy + 8) / step);
  const dayAt = (index: number): string => (index < 0 ? '' : firstDayOf(weeks[index].week, setup.project));
  return weeks.flatMap(({ completed, committed }, index) => {
    if (index % every !== 0 || (every > 1 && (weeks.length - index - 0.5) * step < STEP.figures)) return [];
    const day = dayAt(index);
    const ifNew = (pattern: string, digits: number): string =>
      dayAt(index - every).startsWith(day.slice(0, digits)) ? '' : format.day(day, pattern);
    const lines =
      step >= STEP.roomy
        ? [format.day(day, 'd MMM'), committed > 0 ? `${completed}/${committed}` : '—']
        : every === 1
          ? [format.day(day, 'd'), ifNew('MMM', 7)]
          : [format.day(day, 'd MMM'), ifNew('yyyy', 4)];
    return lines.map((line, row) => label(x(index), floor + 18 + 16 * row, line));
  });
}

function marker(series: Series, x: number, y: number, hollow: boolean): Shape {
  const { color } = SERIES[series];
  const paint = { stroke: color, strokeWidth: 2, fill: hollow ? colors.surface : color };
  return series === 'ppc'
    ? { tag: 'circle', props: { cx: x, cy: y, r: 5, ...paint } }
    : { tag: 'rect', props: { x: x - 2, y: y - 2, width: 4, height: 4, ...paint } };
}

/** The line breaks at a week in which nothing counted. */
function segmentsOf(series: Series, weeks: Weeks, { x, y }: Frame) {
  const values = weeks.map(SERIES[series].valueOf);
  return values.flatMap((value, index) => {
    const before = values[index - 1] ?? null;
    return value === null || before === null
      ? []
      : { index, x1: x(index - 1), y1: y(before), x2: x(index), y2: y(value) };
  });
}

/** The running week is dashed and hollow. */
function lineOf(series: Series, weeks: Weeks, frame: Frame, running: number): Shape[] {
  const { color, strokeWidth, valueOf } = SERIES[series];
  const segments = segmentsOf(series, weeks, frame).map(({ index, ...ends }): Shape => {
    const dashes = index === running && { strokeDasharray: '3 7' };
    const props = { ...ends, stroke: color, strokeWidth, strokeLinecap: 'round', ...dashes };
    return { tag: 'line', props, testID: `${series}-segment` };
  });
  const has = (index: number): boolean => index in weeks && valueOf(weeks[index]) !== null;
  const points = weeks.flatMap((week, index) => {
    const value = valueOf(week);
    if (value === null || (frame.step < STEP.markers && (has(index - 1) || has(index + 1)))) return [];
    return { ...marker(series, frame.x(index), frame.y(value), index === running), testID: `${series}-point` };
  });
  return [...segments, ...points];
}

/** A figure goes on the side of its point that the lines leave free. Equal figures are written once. */
function figures(weeks: Weeks, { step, floor, x, y }: Frame): Shape[] {
  if (step < STEP.figures) return [];
  return weeks.flatMap((week, index) => {
    const { ppc, keptAsPromised: kept } = week;
    if (ppc === null) return [];
    const put = (text: string, at: number, fill: string): Shape =>
      label(x(index), at, step >= STEP.roomy ? text : text.replace('%', ''), { fontWeight: '700', fill });
    const hasRoomBelow = (value: number): boolean => y(value) + LABEL.below < floor + 4;
    if (kept === null || formatKept(week) === formatPpc(week)) {
      const [before, after] = [weeks[index - 1], weeks[index + 1]].map((each) => each?.ppc ?? ppc);
      const inDip = ppc < (before + after) / 2 && hasRoomBelow(ppc);
      return put(formatPpc(week), y(ppc) + (inDip ? LABEL.below : LABEL.above), colors.text);
    }
    const [high, low] = [Math.max(ppc, kept), Math.min(ppc, kept)];
    // On the floor, the lower figure goes above its point too, and pushes the higher one up if it must.
    const lowAt = y(low) + (hasRoomBelow(low) ? LABEL.below : LABEL.above);
    const highAt = Math.min(y(high) + LABEL.above, lowAt - fontSize.caption - 1);
    return [
      put(formatPpc(week), ppc === high ? highAt : lowAt, colors.text),
      put(formatKept(week), ppc === high ? lowAt : highAt, SERIES.kept.color),
    ];
  });
}

/** PPC and "kept as promised" by week, back to front. */
export function chartShapes(wording: Wording, weeks: Weeks, width: number, height: number): Shape[] {
  const step = (width - MARGIN.left) / weeks.length;
  const floor = height - MARGIN.bottom;
  const frame: Frame = {
    step,
    floor,
    x: (index) => MARGIN.left + (index + 0.5) * step,
    y: (share) => floor - share * (floor - MARGIN.top),
  };
  const running = weeks.findIndex(({ week }) => week === wording.thisWeek);
  const shade = segmentsOf('ppc', weeks, frame).map(({ x1, y1, x2, y2 }): Shape => {
    const points = `${x1},${y1} ${x2},${y2} ${x2},${floor} ${x1},${floor}`;
    return { tag: 'polygon', props: { points, fill: colors.badge, stroke: colors.badge } };
  });
  const grid = GRID.flatMap((share): Shape[] => {
    const y = frame.y(share);
    return [
      { tag: 'line', props: { x1: MARGIN.left, x2: width, y1: y, y2: y, stroke: colors.border } },
      label(MARGIN.left - 4, y + 4, `${share * 100}%`, { textAnchor: 'end', fill: colors.textMuted }),
    ];
  });
  return [
    ...shade,
    ...grid,
    ...weekLabels(wording, weeks, frame),
    ...lineOf('ppc', weeks, frame, running),
    ...lineOf('kept', weeks, frame, running),
    ...figures(weeks, frame),
  ];
}

export const KEY_SIZE = { width: 28, height: 12 };

/** A short piece of a line, for the legend. */
export function keyShapes(series: Series): Shape[] {
  const { color, strokeWidth } = SERIES[series];
  const y = KEY_SIZE.height / 2;
  return [
    { tag: 'line', props: { x1: 0, x2: KEY_SIZE.width, y1: y, y2: y, stroke: color, strokeWidth } },
    marker(series, KEY_SIZE.width / 2, y, false),
  ];
}
