import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, View } from '@/components/ui';
import { colors, radius } from '@/constants/theme';
import { spanBox } from '@/models/board/layout';

import type { Geometry } from './metrics';

interface Props {
  geometry: Geometry;
  dayNames: readonly string[];
  todayColumn: number;
}

export const DayHeads = memo(function DayHeads({ geometry, dayNames, todayColumn }: Props): ReactElement {
  return (
    <View style={[styles.heads, { height: geometry.dayHead }]}>
      {dayNames.map((name, column) => {
        const isToday = column === todayColumn;
        const box = spanBox(geometry.edges, { first: column, last: column }, 1);
        return (
          <View key={column} testID={`day-${column}`} style={[styles.day, isToday && styles.today, box]}>
            <Text variant="small" bold color={isToday ? colors.onPrimary : colors.textSecondary}>
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  heads: {
    position: 'relative',
    backgroundColor: colors.surfaceAlt,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  day: { position: 'absolute', top: 3, bottom: 3, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: radius.sm, backgroundColor: colors.primary },
});
