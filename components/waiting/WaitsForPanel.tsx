import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RunAction } from '@/components/activity/MarkButtons';
import { Icon, IconButton, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { usePlan } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import type { Activity } from '@/models/types';
import { constraintRowOf, constraintsOf } from '@/models/waiting/constraints';
import { brokenHandOffsOf } from '@/models/waiting/handOffs';
import { tasksFollowedBy } from '@/models/waiting/links';

import { ConstraintLine } from './ConstraintLine';
import { ConstraintSheet } from './ConstraintSheet';
import { useWaitingActions } from './useWaitingActions';
import { taskDetail } from './wording';

interface Props {
  activity: Activity;
  canEdit: boolean;
  /** Saves what has been typed before another activity is opened. */
  run: RunAction;
}

/** The constraints and tasks that an activity waits for. Nothing when it has none. */
export function WaitsForPanel({ activity, canEdit, run }: Props): ReactElement | null {
  const wording = useWording();
  const { t, setup, thisWeek } = wording;
  const navigation = useNavigation();
  const actions = useWaitingActions();
  const plan = usePlan((latest) => latest);
  const [openId, setOpenId] = useState<string | null>(null);
  const constraints = constraintsOf(activity, setup);
  const followed = tasksFollowedBy(activity, plan.activity);
  if (constraints.length + followed.length === 0) return null;
  const broken = brokenHandOffsOf(activity, plan, thisWeek);

  const detachButton = (id: string, name: string): ReactElement | false =>
    canEdit && (
      <IconButton
        icon="close"
        color={colors.textSecondary}
        label={t('waiting.stop', { name })}
        onPress={() => actions.stopWaiting(activity, { id, name })}
      />
    );
  const show = (activityId: string): unknown =>
    run(() => navigation.dispatch(StackActions.replace('Activity', { activityId })));

  return (
    <View role="group" aria-label={t('waiting.title')} style={styles.panel}>
      <Text variant="small" bold secondary>
        {t('waiting.title')}
      </Text>
      {constraints.map((constraint) => (
        <ConstraintLine key={constraint.id} row={constraintRowOf(constraint, plan, thisWeek)} onOpen={setOpenId}>
          {detachButton(constraint.id, constraint.name)}
        </ConstraintLine>
      ))}
      {followed.map((task) => {
        const trouble = broken.find(({ follows }) => follows.id === task.id)?.trouble;
        return (
          <View key={task.id} style={styles.line}>
            <Touchable onPress={() => show(task.id)} style={styles.open}>
              <Icon name={trouble ? 'warning' : 'git-branch-outline'} color={trouble && colors.danger} />
              <View style={styles.words}>
                <Text bold>{task.title}</Text>
                <Text variant="small" secondary>
                  {taskDetail(wording, task)}
                </Text>
                {trouble && (
                  <Text variant="small" bold color={colors.danger}>
                    {t(`waiting.trouble.${trouble}`)}
                  </Text>
                )}
              </View>
            </Touchable>
            {detachButton(task.id, task.title)}
          </View>
        );
      })}
      <ConstraintSheet id={openId} onClose={() => setOpenId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  open: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
});
