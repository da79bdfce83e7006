import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinParts } from '@/models/text';
import { Icon, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space, statusLook } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Task } from '@/models/moves/moveDays';
import { weeksOfTask } from '@/models/plan/taskWeeks';
import { missReasonOf } from '@/models/plan/promises';
import type { Week } from '@/models/types';

import { replannedText } from './moveText';
import { standingLook } from './standingLook';

interface Props {
  task: Task;
  shownWeek: Week;
  onShowWeek: (week: Week) => void;
}

/** All the task's days, week by week, with each week's result. A task of one week needs no such list. */
export function TaskWeeks({ task, shownWeek, onShowWeek }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const { activity, today, thisWeek, calendar } = task;
  const weeks = weeksOfTask(activity, thisWeek, calendar);
  if (weeks.length < 2) return null;

  return (
    <View testID="task-weeks" style={styles.weeks}>
      <Text variant="small" bold secondary>
        {t('activity.weeks.title', { count: activity.days.length })}
      </Text>
      {weeks.map(({ week, days, card }) => {
        const look = card
          ? standingLook(t, card, today)
          : { ...statusLook.backlog, label: t('activity.weeks.notPromised'), warning: undefined };
        const reason = card && missReasonOf(card.promise);
        return (
          <Touchable
            key={week}
            aria-current={week === shownWeek}
            onPress={() => onShowWeek(week)}
            style={[styles.week, week === shownWeek && styles.shown]}
          >
            <Icon name={look.icon} color={look.mark} />
            <Text variant="small" bold style={styles.days}>
              {format.days(days)}
            </Text>
            <Text variant="small" secondary style={styles.result}>
              {joinParts([
                look.warning ?? look.label,
                reason && text.value('reason', reason.category),
                card && replannedText(t, card),
              ])}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { gap: space.xs },
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  shown: { borderColor: colors.primary, backgroundColor: colors.surfaceAlt },
  days: { flexShrink: 1 },
  result: { flex: 1, textAlign: 'right' },
});
