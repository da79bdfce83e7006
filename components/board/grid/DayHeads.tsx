import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Text, Touchable, View } from '@/components/ui';
import { PressTarget } from '@/components/ui/base/plain';
import { colors, radius, space } from '@/constants/theme';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useSetup } from '@/hooks/useProject';
import { isClosedDay } from '@/models/board/columns';
import { shownColumns, spanBox } from '@/models/board/layout';
import type { Day } from '@/models/types';

import { useBoardTools } from '../BoardContext';
import { joinParts } from '@/models/text';
import type { Geometry } from '../metrics';

interface Props {
  geometry: Geometry;
  shown: ShownWeek;
  dayNames: readonly string[];
  crew: readonly number[];
  /** False for someone who may select nothing. */
  selectable: boolean;
  /** The short names of the days off that hold no work, and whether they are shown all the same. */
  daysOff: readonly string[];
  showsDaysOff: boolean;
  onDaysOff(): void;
  /** What stands above the days. */
  children?: ReactNode;
}

export function DayHeads(props: Props): ReactElement {
  const { geometry, shown, dayNames, crew, selectable, daysOff, showsDaysOff, onDaysOff, children } = props;
  const { t } = useBoardTools();
  const { project } = useSetup();
  const { edges, namesBeside, contentWidth, dayHead, weekHead, isLookahead } = geometry;
  const end = edges[edges.length - 1];
  const days = daysOff.length > 2 ? t('board.daysOff.some', { count: daysOff.length }) : daysOff.join(', ');
  return (
    <View style={[styles.heads, { height: dayHead }]}>
      {children}
      {shownColumns(edges).map((column) => (
        <DayHead
          key={column}
          {...{ column, selectable, ...spanBox(edges, { first: column, last: column }) }}
          top={weekHead}
          day={shown.days[column]}
          name={dayNames[column]}
          crew={crew[column]}
          isToday={column === shown.todayColumn}
          isClosed={isClosedDay(shown.days[column], project)}
          isNarrow={isLookahead}
        />
      ))}
      {daysOff.length > 0 && (
        <Touchable
          aria-label={t(showsDaysOff ? 'board.daysOff.hide' : 'board.daysOff.show', { days })}
          onPress={onDaysOff}
          style={[styles.cell, namesBeside ? { left: 0, width: edges[0] } : { left: end, width: contentWidth - end }]}
        >
          <Text variant="caption" color={colors.primaryText} style={styles.centred}>
            {`${showsDaysOff ? '−' : '+'}\u00a0${days}`}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface HeadProps {
  column: number;
  day: Day;
  name: string;
  crew: number;
  isToday: boolean;
  isClosed: boolean;
  /** Its crew stands below its name. */
  isNarrow: boolean;
  selectable: boolean;
  left: number;
  top: number;
  width: number;
}

/** `Wed 13`, `W 13` or `W13`. */
const narrowPattern = (width: number): string => (width >= 56 ? 'EEE d' : width >= 34 ? 'EEEEE d' : 'EEEEEd');
const WITH_CREW_ICON = 40;

const DayHead = memo(function DayHead(props: HeadProps): ReactElement {
  const { column, day, name, crew, isToday, isClosed, isNarrow, selectable, ...box } = props;
  const { t, pressDay, selection } = useBoardTools();
  const format = useFormat();
  const isPicked = useStore(selection, ({ days }) => days.includes(day));
  const color = isToday ? colors.onPrimary : colors.textSecondary;
  const words = (
    <View style={[isNarrow ? styles.stacked : styles.words, isPicked && styles.picked, isToday && styles.today]}>
      <Text
        testID="day-name"
        variant={isNarrow ? 'caption' : 'small'}
        bold={box.width >= WITH_CREW_ICON}
        color={isToday ? color : colors.text}
        style={isNarrow && styles.capital}
      >
        {isNarrow ? format.day(day, narrowPattern(box.width)) : name}
      </Text>
      <View style={styles.crew}>
        {isClosed && (
          <Text variant="caption" bold color={color} numberOfLines={1}>
            {t('board.daysOff.closed')}
          </Text>
        )}
        {crew > 0 && !isClosed && box.width >= WITH_CREW_ICON && (
          <Icon name="people-outline" size={isNarrow ? 11 : 14} color={color} />
        )}
        {crew > 0 && !(isClosed && isNarrow) && (
          <Text testID="day-crew" variant="caption" color={color}>
            {crew}
          </Text>
        )}
      </View>
    </View>
  );
  const shared = {
    testID: `day-${column}`,
    'aria-label': joinParts(
      [name, isClosed && t('board.daysOff.closed'), crew > 0 && t('board.crew', { count: crew })],
      ', ',
    ),
    style: [styles.cell, isNarrow && styles.narrowCell, box],
  };
  return selectable ? (
    <PressTarget role="button" {...shared} accessibilityHint={t('board.select.day')} onPress={() => pressDay(day)}>
      {words}
    </PressTarget>
  ) : (
    <View {...shared} accessible role="img">
      {words}
    </View>
  );
});

const styles = StyleSheet.create({
  heads: { position: 'relative', backgroundColor: colors.surface, boxShadow: `inset 0 -1px 0 ${colors.gridLine}` },
  cell: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', paddingHorizontal: 3 },
  narrowCell: { paddingHorizontal: 1 },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
  },
  stacked: { flex: 1, alignItems: 'center', marginBottom: 2, borderRadius: radius.sm },
  crew: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  today: { backgroundColor: colors.primary },
  picked: { backgroundColor: colors.roundButton, boxShadow: `inset 0 0 0 2px ${colors.text}` },
  // A lone small "l" reads as a one.
  capital: { textTransform: 'capitalize' },
  centred: { textAlign: 'center' },
});
