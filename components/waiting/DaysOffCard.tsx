import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/setup/ListCard';
import { Button, DateField, Text, View } from '@/components/ui';
import { colors, size, space } from '@/constants/theme';
import { useReadOnly } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { isClosable } from '@/models/moves/daysOff';
import { isDay } from '@/models/plan/weeks';
import type { Day } from '@/models/types';

import { useWaitingActions } from './useWaitingActions';

/** Setup's list of the dates on which the site does not work. Those that can still be reopened come first. */
export function DaysOffCard(): ReactElement {
  const { t, format, setup, thisWeek } = useWording();
  const actions = useWaitingActions();
  const readOnly = useReadOnly();
  const [typed, setTyped] = useState<Day | null>(null);
  const [error, setError] = useState<string>();
  const { daysOff = [] } = setup.project;
  const isAhead = (day: Day): boolean => isClosable(day, setup.project, thisWeek);
  const listed = [...daysOff.filter(isAhead), ...daysOff.filter((day) => !isAhead(day)).reverse()];
  const nameOf = (day: Day): string => format.day(day, 'EEE d MMM yyyy');

  function type(day: Day | null): void {
    setTyped(day);
    setError(undefined);
  }

  async function add(): Promise<void> {
    if (!typed || !isDay(typed)) setError(t('activity.problem.invalid_date', { field: t('waiting.dayOff.date') }));
    else if (!isAhead(typed)) setError(t('activity.problem.day_closed'));
    else if (daysOff.includes(typed)) setError(t('waiting.dayOff.already'));
    else if (await actions.closeDays([typed])) type(null);
  }

  return (
    <ListCard
      title={t('waiting.dayOff.title')}
      hint={t('waiting.dayOff.hint')}
      entries={listed.map((id) => ({ id }))}
      textOf={({ id }) => nameOf(id)}
      renderRow={({ id: day }) => (
        <View style={styles.row}>
          <Text color={isAhead(day) ? colors.text : colors.textMuted} style={styles.fill}>
            {nameOf(day)}
          </Text>
          {isAhead(day) && !readOnly && (
            <Button
              variant="plain"
              label={t('waiting.dayOff.open')}
              aria-label={`${t('waiting.dayOff.open')}: ${nameOf(day)}`}
              onPress={() => actions.openDays([day])}
            />
          )}
        </View>
      )}
    >
      {!readOnly && (
        <View style={styles.add}>
          <DateField
            hideLabel
            label={t('waiting.dayOff.date')}
            value={typed}
            onChange={type}
            error={error}
            style={styles.fill}
          />
          <Button variant="secondary" label={t('waiting.dayOff.close')} onPress={add} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  add: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  fill: { flex: 1 },
});
