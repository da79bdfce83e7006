import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field, IconButton, Select, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { Destination } from '@/models/moves/moveTypes';
import type { Day, Week } from '@/models/types';
import { addWeeks, daysOf, weekdayOf, weekOf } from '@/models/plan/weeks';

/** The list moves with the chosen week, so any week can be reached. */
const WEEKS_BEFORE = 8;
const WEEKS_LISTED = 35;

interface Props {
  value: Required<Destination>;
  onChange: (value: Required<Destination>) => void;
  lengthLabel: string;
}

/** A week, a start day in it, and a length in working days, which may run past the week's end. */
export function DestinationPicker({ value, onChange, lengthLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const calendar = useSetup().project;
  const thisWeek = useProjectState((state) => state.thisWeek);
  const shownWeek = weekOf(value.start, calendar);
  const days = daysOf(shownWeek, calendar);
  const { length } = value;
  // The last cell keeps a long task's own length on offer.
  const [lengths] = useState([1, 2, 3, 4, 5, 6, Math.max(7, length)]);

  const pickStart = (start: Day): void => onChange({ start, length });
  const pickWeek = (week: Week): void => {
    const others = daysOf(week, calendar);
    pickStart(others.find((day) => weekdayOf(day) === weekdayOf(value.start)) ?? others[0]);
  };
  const weeks = Array.from({ length: WEEKS_LISTED }, (_, index) => {
    const week = addWeeks(shownWeek, index - WEEKS_BEFORE);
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
          onPress={() => pickWeek(addWeeks(shownWeek, -1))}
        />
        <Select
          hideLabel
          label={text.name('week')}
          value={shownWeek}
          options={weeks}
          onChange={pickWeek}
          style={styles.fill}
        />
        <IconButton
          icon="chevron-forward"
          label={t('board.week.next')}
          onPress={() => pickWeek(addWeeks(shownWeek, 1))}
        />
      </View>
      <Cells
        label={t('activity.place.start')}
        chosen={days.indexOf(value.start)}
        cells={days.map((day) => ({
          name: format.day(day),
          text: format.day(day, "EEE'\n'd"),
          onPress: () => pickStart(day),
        }))}
      />
      <Cells
        label={lengthLabel}
        chosen={lengths.indexOf(length)}
        cells={lengths.map((count) => ({
          name: t('board.add.days', { count }),
          text: String(count),
          onPress: () => onChange({ ...value, length: count }),
        }))}
      />
    </>
  );
}

interface CellsProps {
  label: string;
  chosen: number;
  cells: { name: string; text: string; onPress: () => void }[];
}

function Cells({ label, chosen, cells }: CellsProps): ReactElement {
  return (
    <Field label={label}>
      {() => (
        <View role="radiogroup" aria-label={label} style={styles.cells}>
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
  // The first week under a new start day can have 13 days.
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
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
