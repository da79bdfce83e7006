import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Select, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { incomplete } from '@/models/changes/drafts';
import type { Commitment } from '@/models/ppc/promises';
import { REASON_CATEGORIES, type ReasonCategory } from '@/models/types';

import { MarkButtons, type RunAction } from './MarkButtons';
import { PromiseNotes } from './PromiseNotes';
import { standingLook } from './standingLook';
import { StatusPanel } from './StatusPanel';

interface Props {
  commitment: Commitment;
  /** Left out for someone who may not edit. */
  run?: RunAction;
}

/** How one week's promise stands, with its reason and its status buttons. */
export const PromisePanel = memo(function PromisePanel({ commitment, run }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const actions = useActivityActions();
  const today = useProjectState((state) => state.today);
  const { activity, promise } = commitment;
  const { week, reason } = promise;
  const dates = format.range(promise.plannedStart, promise.plannedFinish);
  const when = t('activity.weekLabel', { dates, number: week.slice(-2) });

  const correct = (category: ReasonCategory): void =>
    void actions.save([incomplete(activity, week, { ...reason, category })], {
      message: t('activity.done.incomplete', { reason: text.value('reason', category) }),
    });

  return (
    <StatusPanel
      testID="status"
      look={standingLook(t, commitment, today)}
      detail={`${when} · ${text.value('ownerId', promise.ownerId)}`}
    >
      <PromiseNotes commitment={commitment} />
      {reason && !run && <Text bold>{text.value('reason', reason.category)}</Text>}
      {reason && run && (
        <View style={styles.reason}>
          <Select
            label={text.name('reason')}
            value={reason.category}
            options={REASON_CATEGORIES.map((value) => ({ value, label: text.value('reason', value) }))}
            onChange={correct}
            style={styles.category}
          />
          <Button
            variant="danger"
            icon="create-outline"
            label={t('activity.action.editReason')}
            onPress={() => actions.markIncomplete(activity, week)}
          />
        </View>
      )}
      {reason?.note ? <Text selectable>{reason.note}</Text> : null}
      {run && <MarkButtons commitment={commitment} run={run} />}
    </StatusPanel>
  );
});

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  category: { flex: 1 },
});
