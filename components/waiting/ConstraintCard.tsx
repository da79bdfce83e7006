import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import type { ConstraintRow } from '@/models/waiting/constraints';

import { ConstraintLine } from './ConstraintLine';
import { MoveTasksButton } from './MoveTasksButton';
import { taskDetail } from './wording';

const TASKS_AT_FIRST = 3;

interface Props {
  row: ConstraintRow;
  onOpen(id: string): void;
  onMark(id: string): void;
}

/** A constraint with the tasks behind it. */
export function ConstraintCard({ row, onOpen, onMark }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const { constraint, tasks } = row;
  const shown = showsAll ? tasks : tasks.slice(0, TASKS_AT_FIRST);

  return (
    <Card testID="constraint" style={styles.card}>
      <ConstraintLine {...{ row, onOpen, onMark }} />
      {constraint.note ? (
        <Text variant="small" numberOfLines={2}>
          {constraint.note}
        </Text>
      ) : null}
      <View style={styles.tasks}>
        <View style={styles.line}>
          <Text variant="small" bold secondary style={styles.count}>
            {tasks.length === 0
              ? t('waiting.list.noTasks')
              : t(constraint.cleared ? 'waiting.list.freed' : 'waiting.list.tasks', { count: tasks.length })}
          </Text>
          <MoveTasksButton {...row} />
        </View>
        {shown.map((task) => (
          <Row
            key={task.id}
            label={task.title}
            detail={taskDetail(wording, task)}
            onPress={() => navigation.navigate('Activity', { activityId: task.id })}
          />
        ))}
        {shown.length < tasks.length && (
          <Button
            variant="plain"
            label={t('waiting.list.moreTasks', { count: tasks.length - shown.length })}
            onPress={() => setShowsAll(true)}
            style={styles.more}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginTop: space.sm, padding: space.md },
  tasks: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
