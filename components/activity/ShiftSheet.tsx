import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Sheet, Text, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { workingDaysOf } from '@/models/plan/workingDays';

interface Props {
  /** What is to be moved. */
  subject: string;
  /** Working days later, or earlier when negative. */
  onChoose(count: number): unknown;
  onClose(): void;
}

const MOST_DAYS = 60;

/** Asks by how many working days work moves. A day and a week take one tap. */
export function ShiftSheet({ subject, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const week = workingDaysOf(useSetup().project).length;
  const [count, setCount] = useState(2);
  const pair = (days: number, length: string): ReactElement => (
    <View style={styles.line}>
      {(['earlier', 'later'] as const).map((way) => (
        <Button
          key={way}
          variant="secondary"
          label={t(`board.shift.${way}`, { length })}
          onPress={() => onChoose(way === 'later' ? days : -days)}
          style={styles.half}
        />
      ))}
    </View>
  );
  const step = (icon: 'remove' | 'add', to: number): ReactElement => (
    <IconButton
      icon={icon}
      label={t(icon === 'add' ? 'board.shift.more' : 'board.shift.fewer')}
      disabled={to < 2 || to > MOST_DAYS}
      onPress={() => setCount(to)}
      style={styles.step}
    />
  );
  return (
    <Sheet title={t('board.shift.title')} onClose={onClose}>
      <Text secondary>{subject}</Text>
      {pair(1, t('board.add.days', { count: 1 }))}
      {pair(week, t('board.shift.week'))}
      <View style={[styles.line, styles.counter]}>
        {step('remove', count - 1)}
        <Text bold aria-live="polite">
          {t('board.shift.workingDays', { count })}
        </Text>
        {step('add', count + 1)}
      </View>
      {pair(count, t('board.add.days', { count }))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
  counter: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  step: { backgroundColor: colors.roundButton },
});
