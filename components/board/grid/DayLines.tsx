import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { View } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useSetup } from '@/hooks/useProject';
import { isClosedDay } from '@/models/board/columns';
import { shownColumns, spanBox } from '@/models/board/layout';
import { weekOf } from '@/models/plan/weeks';
import { isWorkingDay } from '@/models/plan/workingDays';

import { Hatch } from './Hatch';
import type { Geometry } from '../metrics';

/** A line before each day, or in the lookahead each week, down the whole board. Days off are tinted or hatched. */
export const DayLines = memo(function DayLines(props: { geometry: Geometry; shown: ShownWeek }): ReactElement[] {
  const { edges, isLookahead } = props.geometry;
  const { days, todayColumn } = props.shown;
  const { project } = useSetup();
  return shownColumns(edges).map((column, index, columns) => {
    const day = days[column];
    const box = spanBox(edges, { first: column, last: column });
    if (isClosedDay(day, project)) return <Hatch key={column} {...box} />;
    const startsWeek = index === 0 || weekOf(days[columns[index - 1]], project) !== weekOf(day, project);
    const inLookahead = [startsWeek ? styles.weekLine : styles.faintLine, column === todayColumn && styles.today];
    return (
      <View
        key={column}
        style={[styles.line, isLookahead && inLookahead, !isWorkingDay(day, project) && styles.dayOff, box]}
      />
    );
  });
});

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderLeftColor: colors.border },
  weekLine: { borderLeftColor: colors.gridLine },
  faintLine: { borderLeftColor: colors.page },
  today: { backgroundColor: colors.badge },
  dayOff: { backgroundColor: colors.surfaceAlt },
});
