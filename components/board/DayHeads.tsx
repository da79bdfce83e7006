import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { shownColumns, spanBox } from '@/models/board/layout';

import { useBoardTools } from './BoardContext';
import { joinParts } from './cardFace';
import type { Geometry } from './metrics';

interface Props {
  geometry: Geometry;
  dayNames: readonly string[];
  todayColumn: number;
  crew: readonly number[];
  /** False for someone who may select nothing. */
  selectable: boolean;
  /** The short names of the days off that hold no work, and whether they are shown all the same. */
  daysOff: readonly string[];
  showsDaysOff: boolean;
  onDaysOff(): void;
}

export function DayHeads(props: Props): ReactElement {
  const { geometry, dayNames, todayColumn, crew, selectable, daysOff, showsDaysOff, onDaysOff } = props;
  const { t } = useBoardTools();
  const { edges, namesBeside, contentWidth, dayHead } = geometry;
  const end = edges[edges.length - 1];
  const days = daysOff.length > 2 ? t('board.daysOff.some', { count: daysOff.length }) : daysOff.join(', ');
  return (
    <View style={[styles.heads, { height: dayHead }]}>
      {shownColumns(edges).map((column) => (
        <DayHead
          key={column}
          {...{ column, selectable, ...spanBox(edges, { first: column, last: column }) }}
          name={dayNames[column]}
          crew={crew[column]}
          isToday={column === todayColumn}
        />
      ))}
      {daysOff.length > 0 && (
        <Touchable
          aria-label={t(showsDaysOff ? 'board.daysOff.hide' : 'board.daysOff.show', { days })}
          onPress={onDaysOff}
          style={[styles.cell, namesBeside ? { left: 0, width: edges[0] } : { left: end, width: contentWidth - end }]}
        >
          <Text variant="caption" color={colors.primaryText} style={styles.daysOff}>
            {`${showsDaysOff ? '−' : '+'}\u00a0${days}`}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface HeadProps {
  column: number;
  name: string;
  crew: number;
  isToday: boolean;
  selectable: boolean;
  left: number;
  width: number;
}

const DayHead = memo(function DayHead({ column, name, crew, isToday, selectable, ...box }: HeadProps): ReactElement {
  const { t, pressDay } = useBoardTools();
  const color = isToday ? colors.onPrimary : colors.textSecondary;
  const words = (
    <View style={[styles.words, isToday && styles.today]}>
      <Text testID="day-name" variant="small" bold color={isToday ? color : colors.text} style={styles.name}>
        {name}
      </Text>
      {crew > 0 && <Icon name="people-outline" size={14} color={color} />}
      {crew > 0 && (
        <Text testID="day-crew" variant="caption" color={color}>
          {crew}
        </Text>
      )}
    </View>
  );
  const shared = {
    testID: `day-${column}`,
    'aria-label': joinParts([name, crew > 0 && t('board.crew', { count: crew })], ', '),
    style: [styles.cell, box],
  };
  return selectable ? (
    <Touchable {...shared} accessibilityHint={t('board.select.day')} onPress={() => pressDay(column)}>
      {words}
    </Touchable>
  ) : (
    <View {...shared} accessible role="img">
      {words}
    </View>
  );
});

/** A line before each day, down the whole board, and a tint on the days off. */
export const DayLines = memo(function DayLines(props: {
  geometry: Geometry;
  worked: readonly boolean[];
}): ReactElement[] {
  const { edges } = props.geometry;
  return shownColumns(edges).map((column) => (
    <View
      key={column}
      style={[styles.line, !props.worked[column] && styles.dayOff, spanBox(edges, { first: column, last: column })]}
    />
  ));
});

const styles = StyleSheet.create({
  heads: { position: 'relative', backgroundColor: colors.surface, boxShadow: `inset 0 -1px 0 ${colors.gridLine}` },
  cell: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', paddingHorizontal: 3 },
  words: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3, paddingVertical: 6 },
  today: { borderRadius: radius.sm, backgroundColor: colors.primary },
  name: { marginRight: space.xs },
  daysOff: { textAlign: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderLeftColor: colors.border },
  dayOff: { backgroundColor: colors.surfaceAlt },
});
