import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckRow, Text, View } from '@/components/ui';
import { radius, space, tones } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { DateDoubt, DateOrder } from '@/models/import/sheet/dates';

interface Props {
  doubt: DateDoubt;
  value: DateOrder | undefined;
  onChange(order: DateOrder): void;
}

export function DateOrderQuestion({ doubt, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const question = t('import.order.question');
  return (
    <View
      role="radiogroup"
      aria-label={question}
      style={[styles.box, { backgroundColor: tones[value ? 'info' : 'warning'].fill }]}
    >
      <Text bold>{question}</Text>
      <Text variant="small">{t('import.order.example', { row: doubt.row, text: doubt.text })}</Text>
      {(['dayFirst', 'monthFirst'] as const).map((order) => (
        <CheckRow
          key={order}
          role="radio"
          label={t(`import.order.${order}`, { day: format.day(doubt[order], 'PPP') })}
          checked={value === order}
          onChange={() => onChange(order)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ box: { padding: space.md, paddingBottom: space.xs, borderRadius: radius.sm } });
