import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { dateOf, dayOf } from '@/models/plan/weeks';

import { Button, IconButton } from '../controls/Button';
import type { DateFieldProps } from './DateField.types';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { View } from '../base/plain';
import { Sheet } from '../overlays/Sheet';

export function DateField({ value, onChange, disabled, ref, ...field }: DateFieldProps): ReactElement {
  const { t, language } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState<Date | null>(null);

  const close = (): void => setShown(null);
  const pick = (date: Date): void => {
    close();
    onChange(dayOf(date));
  };

  return (
    <Field {...field}>
      {(control) => (
        <View style={styles.row}>
          <FieldButton
            {...control}
            text={value ? format.day(value) : t('common.choose')}
            icon="calendar-outline"
            disabled={disabled}
            onPress={() => setShown(value ? dateOf(value) : new Date())}
            style={styles.button}
          />
          {value && !disabled ? (
            <IconButton
              icon="close-circle-outline"
              label={t('common.clearField', { label: field.label })}
              onPress={() => onChange(null)}
            />
          ) : null}
          {shown && Platform.OS === 'android' && (
            <DateTimePicker value={shown} onValueChange={(_, date) => pick(date)} onDismiss={close} />
          )}
          {shown && Platform.OS === 'ios' && (
            <Sheet
              title={field.label}
              onClose={close}
              footer={<Button label={t('common.done')} onPress={() => pick(shown)} />}
            >
              <DateTimePicker
                value={shown}
                display="inline"
                locale={language}
                accentColor={colors.primary}
                onValueChange={(_, date) => setShown(date)}
              />
            </Sheet>
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
