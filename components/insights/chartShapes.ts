import { colors, fontSize } from '@/constants/theme';
import type { Wording } from '@/hooks/useWording';
import type { Report } from '@/models/insights/report';
import { firstDayOf } from '@/models/plan/weeks';
import { formatPpc } from '@/models/ppc/ppc';

/** One SVG element. The screen and the printed page draw the same list. */
export interface Shape {
  tag: 'line' | 'polygon' | 'circle' | 'text';
  props: Record<string, string | number>;
  text?: string;
  testID?: string;
}

type Weeks = Report['weeks'];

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

/** The line breaks at a week in which nothing counted. */
function segmentsOf(weeks: Weeks, { x, y }: Frame) {
  const values = weeks.map(({ ppc }) => ppc);
  return values.flatMap((value, index) => {
    const before = values[index - 1] ?? null;
    return value === null || before === null
      ? []
      : { index, x1: x(index - 1), y1: y(before), x2: x(index), y2: y(value) };
  });
}

/** The running week is dashed and hollow. */
function lineOf(weeks: Weeks, frame: Frame, running: number): Shape[] {
  const stroke = colors.primary;
  const segments = segmentsOf(weeks, frame).map(({ index, ...ends }): Shape => {
    const dashes = index === running && { strokeDasharray: '3 7' };
    const props = { ...ends, stroke, strokeWidth: 4, strokeLinecap: 'round', ...dashes };
    return { tag: 'line', props, testID: 'ppc-segment' };
  });
  const has = (index: number): boolean => index in weeks && weeks[index].ppc !== null;
  const points = weeks.flatMap(({ ppc }, index): Shape[] => {
    if (ppc === null || (frame.step < STEP.markers && (has(index - 1) || has(index + 1)))) return [];
    const paint = { stroke, strokeWidth: 2, fill: index === running ? colors.surface : stroke };
    return [{ tag: 'circle', props: { cx: frame.x(index), cy: frame.y(ppc), r: 5, ...paint }, testID: 'ppc-point' }];
  });
  return [...segments, ...points];
}

/** A figure goes on the side of its point that the line leaves free. */
function figures(weeks: Weeks, { step, floor, x, y }: Frame): Shape[] {
  if (step < STEP.figures) return [];
  return weeks.flatMap((week, index) => {
    const { ppc } = week;
    if (ppc === null) return [];
    const [before, after] = [weeks[index - 1], weeks[index + 1]].map((each) => each?.ppc ?? ppc);
    const goesBelow = ppc < (before + after) / 2 && y(ppc) + LABEL.below < floor + 4;
    const text = step >= STEP.roomy ? formatPpc(week) : formatPpc(week).replace('%', '');
    const at = y(ppc) + (goesBelow ? LABEL.below : LABEL.above);
    return label(x(index), at, text, { fontWeight: '700', fill: colors.text });
  });
}

/** PPC by week, back to front. */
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
  const shade = segmentsOf(weeks, frame).map(({ x1, y1, x2, y2 }): Shape => {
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
    ...lineOf(weeks, frame, running),
    ...figures(weeks, frame),
  ];
}
