import { Fragment, type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from 'react-native-svg';

import { colors, fontSize } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Insights } from '@/models/ppc/insights';
import { formatPpc } from '@/models/ppc/ppc';

const MARGIN = { top: 24, left: 36, bottom: 40 };
const GRID = [0, 0.25, 0.5, 0.75, 1];
/** Under this width a week has room for its bare number only. */
const ROOMY_STEP = 44;
// A browser's default face for SVG text is a serif.
const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });

/** The line breaks at a week in which nothing counted. The last week is still running, so it is dashed and hollow. */
export function PpcChart({ weeks, height }: { weeks: Insights['weeks']; height: number }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const frame = useRef<View>(null);
  // `onLayout` would come a frame later.
  useLayoutEffect(() => {
    const measured = frame.current?.getBoundingClientRect?.().width;
    if (measured) setWidth(measured);
  }, []);
  const step = (width - MARGIN.left) / weeks.length;
  const roomy = step >= ROOMY_STEP;
  const floor = height - MARGIN.bottom;
  const x = (index: number): number => MARGIN.left + (index + 0.5) * step;
  const y = (ppc: number): number => floor - ppc * (floor - MARGIN.top);
  const isRunning = (index: number): boolean => index === weeks.length - 1;

  const segments = weeks.flatMap(({ ppc }, index) => {
    const before = weeks[index - 1]?.ppc ?? null;
    return ppc === null || before === null ? [] : { index, x1: x(index - 1), y1: y(before), x2: x(index), y2: y(ppc) };
  });
  const points = weeks.flatMap((week, index) => {
    if (week.ppc === null) return [];
    // The figure goes on the side of the point that the line leaves free.
    const neighbours = [weeks[index - 1], weeks[index + 1]].map((each) => each?.ppc ?? week.ppc ?? 0);
    const inDip = week.ppc > 0.1 && week.ppc < (neighbours[0] + neighbours[1]) / 2;
    return { index, week, cx: x(index), cy: y(week.ppc), labelOffset: inDip ? 20 : -11 };
  });

  return (
    <View
      ref={frame}
      accessible
      role="img"
      aria-label={t('insights.chart')}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <G fontFamily={FONT} fontSize={fontSize.caption} textAnchor="middle" fill={colors.textMuted}>
            {segments.map(({ index, x1, y1, x2, y2 }) => (
              <Polygon
                key={index}
                points={`${x1},${y1} ${x2},${y2} ${x2},${floor} ${x1},${floor}`}
                fill={colors.badge}
              />
            ))}
            {GRID.map((ppc) => (
              <Fragment key={ppc}>
                <Line x1={MARGIN.left} x2={width} y1={y(ppc)} y2={y(ppc)} stroke={colors.border} />
                <SvgText x={MARGIN.left - 4} y={y(ppc) + 4} textAnchor="end">{`${ppc * 100}%`}</SvgText>
              </Fragment>
            ))}
            {weeks.map(({ week, completed, committed }, index) => (
              <Fragment key={week}>
                <SvgText x={x(index)} y={floor + 18} fill={colors.textSecondary}>
                  {roomy || index === 0 ? t('insights.weekNumber', { number: week.slice(-2) }) : week.slice(-2)}
                </SvgText>
                {roomy && (
                  <SvgText x={x(index)} y={floor + 34}>
                    {committed > 0 ? `${completed}/${committed}` : '—'}
                  </SvgText>
                )}
              </Fragment>
            ))}
            {segments.map(({ index, ...ends }) => (
              <Line
                key={index}
                testID="ppc-segment"
                {...ends}
                stroke={colors.primary}
                strokeWidth={3}
                strokeLinecap="round"
                strokeDasharray={isRunning(index) ? '3 6' : undefined}
              />
            ))}
            {points.map(({ index, week, cx, cy, labelOffset }) => (
              <Fragment key={index}>
                <Circle
                  testID="ppc-point"
                  {...{ cx, cy }}
                  r={4}
                  stroke={colors.primary}
                  strokeWidth={2}
                  fill={isRunning(index) ? colors.surface : colors.primary}
                />
                <SvgText x={cx} y={cy + labelOffset} fontWeight="700" fill={colors.text}>
                  {roomy ? formatPpc(week) : formatPpc(week).replace('%', '')}
                </SvgText>
              </Fragment>
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}
