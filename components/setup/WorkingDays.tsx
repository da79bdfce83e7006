import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Field, View } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

interface Props {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

export function WorkingDays({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toggle = (day: number): void =>
    onChange((value.includes(day) ? value.filter((each) => each !== day) : [...value, day]).sort());
  return (
    <Field label={t('activity.field.workingDays')} hint={t('activity.calendar.workingDaysHint')} error={error}>
      {({ 'aria-invalid': _, ...group }) => (
        <View role="group" {...group} style={styles.days}>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={format.weekday(day).slice(0, 3)}
              aria-label={format.weekday(day)}
              selected={value.includes(day)}
              onPress={() => toggle(day)}
              style={styles.day}
            />
          ))}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  day: { flexGrow: 1, paddingHorizontal: 0 },
});
