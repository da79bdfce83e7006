import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useTranslation } from '@/hooks/useTranslation';
import { remove } from '@/models/changes/drafts';
import { isDeletable } from '@/models/ppc/promises';
import type { Activity, Week } from '@/models/types';

import type { RunAction } from './MarkButtons';
import { type PlaceMode, PlaceSheet } from './PlaceSheet';

interface Props {
  activity: Activity;
  shownWeek: Week;
  run: RunAction;
  onShowWeek: (week: Week) => void;
  onDeleted: () => void;
}

/** Move, Duplicate, To backlog and Delete. */
export const MoreActions = memo(function MoreActions({
  activity,
  shownWeek,
  run,
  onShowWeek,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useActivityActions();
  const [placing, setPlacing] = useState<PlaceMode | null>(null);

  async function deleteIt(): Promise<void> {
    const message = t('activity.done.deleted', { title: activity.title });
    if (await actions.save([remove(activity)], { message })) onDeleted();
  }

  return (
    <View style={styles.chips}>
      <Chip icon="move-outline" label={t('activity.action.move')} onPress={() => run(() => setPlacing('move'))} />
      <Chip
        icon="copy-outline"
        label={t('activity.action.duplicate')}
        onPress={() => run(() => setPlacing('duplicate'))}
      />
      {activity.committedWeek !== null && (
        <Chip
          icon="file-tray-outline"
          label={t('activity.action.toBacklog')}
          onPress={() => run(() => actions.moveTo(activity, null))}
        />
      )}
      {isDeletable(activity) && <Chip icon="trash-outline" label={t('common.delete')} onPress={() => run(deleteIt)} />}
      {placing && (
        <PlaceSheet
          mode={placing}
          activity={activity}
          week={activity.committedWeek ?? shownWeek}
          onClose={() => setPlacing(null)}
          onMoved={(destination) => destination && onShowWeek(destination.week)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
