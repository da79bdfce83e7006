import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Field, IconButton, Select, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { lengthInDays, spanFrom } from '@/models/moves/spans';
import type { Destination } from '@/models/moves/relocation';
import type { Day, Week } from '@/models/types';
import { addWeeks, columnOf, daysOf } from '@/models/plan/weeks';

type Days = NonNullable<Destination>;

/** The list moves with the chosen week, so any week can be reached. */
const WEEKS_BEFORE = 8;
const WEEKS_LISTED = 35;

/** A week, a start day in it, and a length that stops at the week's end. */
export function SpanPicker({ value, onChange }: { value: Days; onChange: (value: Days) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const calendar = useSetup().project;
  const thisWeek = useProjectState((state) => state.thisWeek);
  const column = columnOf(value.plannedStart, value.week, calendar);
  const length = lengthInDays(value);

  const pick = (week: Week, start: Day, days: number): void =>
    onChange({ week, ...spanFrom(start, days, week, calendar) });
  const pickWeek = (week: Week): void => pick(week, daysOf(week, calendar)[column], length);
  const weeks = Array.from({ length: WEEKS_LISTED }, (_, index) => {
    const week = addWeeks(value.week, index - WEEKS_BEFORE);
    return {
      value: week,
      label: week === thisWeek ? `${text.week(week)} · ${t('board.week.thisWeek')}` : text.week(week),
    };
  });

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('board.week.previous')}
          onPress={() => pickWeek(addWeeks(value.week, -1))}
        />
        <Select
          hideLabel
          label={text.name('week')}
          value={value.week}
          options={weeks}
          onChange={pickWeek}
          style={styles.fill}
        />
        <IconButton
          icon="chevron-forward"
          label={t('board.week.next')}
          onPress={() => pickWeek(addWeeks(value.week, 1))}
        />
      </View>
      <Cells
        label={t('activity.place.start')}
        chosen={column}
        cells={daysOf(value.week, calendar).map((day) => ({
          name: format.day(day),
          text: format.day(day, "EEE'\n'd"),
          onPress: () => pick(value.week, day, length),
        }))}
      />
      <Cells
        label={t('activity.place.length')}
        chosen={length - 1}
        cells={[1, 2, 3, 4, 5, 6, 7].map((count) => ({
          name: t('board.add.days', { count }),
          text: String(count),
          disabled: column + count > 7,
          onPress: () => pick(value.week, value.plannedStart, count),
        }))}
      />
    </>
  );
}

interface CellsProps {
  label: string;
  chosen: number;
  cells: { name: string; text: string; disabled?: boolean; onPress: () => void }[];
}

function Cells({ label, chosen, cells }: CellsProps): ReactElement {
  return (
    <Field label={label}>
      {() => (
        <View role="radiogroup" aria-label={label} style={styles.row}>
          {cells.map(({ name, text, ...press }, index) => (
            <Touchable
              key={index}
              {...press}
              role="radio"
              aria-label={name}
              aria-checked={index === chosen}
              style={[styles.cell, index === chosen && styles.chosen]}
            >
              <Text variant="small" bold color={index === chosen ? colors.onPrimary : colors.text} style={styles.text}>
                {text}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  fill: { flex: 1 },
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.primary },
  text: { textAlign: 'center' },
});
