import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, View } from '@/components/ui';
import { WaitsForSheet } from '@/components/waiting/WaitsForSheet';
import { space } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useTranslation } from '@/hooks/useTranslation';
import { remove } from '@/models/changes/drafts';
import { daysToCarry, type Task } from '@/models/moves/moveDays';
import type { PlaceMode } from '@/models/moves/placeForm';
import { isDeletable } from '@/models/plan/promises';
import type { Week } from '@/models/types';

import type { RunAction } from './MarkButtons';
import { PlaceSheet } from './PlaceSheet';

interface Props {
  task: Task;
  shownWeek: Week;
  run: RunAction;
  onShowWeek: (week: Week) => void;
  onDeleted: () => void;
}

/** Days left, Move, Waits for, Duplicate, To backlog and Delete. */
export const MoreActions = memo(function MoreActions({
  task,
  shownWeek,
  run,
  onShowWeek,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useActivityActions();
  const [placing, setPlacing] = useState<PlaceMode | null>(null);
  const [isLinking, setIsLinking] = useState(false);
  const { activity, week } = task;
  const toBacklog = (): Promise<boolean> => actions.move({ ...actions.task(activity, week), kind: 'toBacklog' });

  async function deleteIt(): Promise<void> {
    const message = t('activity.done.deleted', { title: activity.title });
    if (await actions.save([remove(activity)], { message })) onDeleted();
  }

  return (
    <View style={styles.chips}>
      {daysToCarry(task).length > 0 && (
        <Chip icon="hourglass-outline" label={t('moves.daysLeft')} onPress={() => run(() => setPlacing('carry'))} />
      )}
      <Chip icon="move-outline" label={t('activity.action.move')} onPress={() => run(() => setPlacing('move'))} />
      {!activity.finished && (
        <Chip icon="flag-outline" label={t('waiting.title')} onPress={() => run(() => setIsLinking(true))} />
      )}
      <Chip
        icon="copy-outline"
        label={t('activity.action.duplicate')}
        onPress={() => run(() => setPlacing('duplicate'))}
      />
      {week && activity.status !== 'backlog' && (
        <Chip icon="file-tray-outline" label={t('activity.action.toBacklog')} onPress={() => run(toBacklog)} />
      )}
      {isDeletable(activity) && <Chip icon="trash-outline" label={t('common.delete')} onPress={() => run(deleteIt)} />}
      {isLinking && <WaitsForSheet activities={[activity]} onClose={() => setIsLinking(false)} />}
      {placing && (
        <PlaceSheet
          mode={placing}
          task={actions.task(activity, week)}
          shownWeek={shownWeek}
          onClose={() => setPlacing(null)}
          onMoved={onShowWeek}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
