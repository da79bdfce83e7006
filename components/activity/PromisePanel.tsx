import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Select, Text, View } from '@/components/ui';
import { reasonText } from '@/components/waiting/wording';
import { space } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState, useReadOnly, useSetup } from '@/hooks/useProject';
import { askReason } from '@/hooks/useReasonQuestion';
import { useTranslation } from '@/hooks/useTranslation';
import { type Commitment, missReasonOf } from '@/models/plan/promises';
import { REASON_CATEGORIES, type Reason } from '@/models/types';
import { withCategory } from '@/models/waiting/choices';

import { MarkButtons, type RunAction } from './MarkButtons';
import { PromiseNotes } from './PromiseNotes';
import { standingLook } from './standingLook';
import { StatusPanel } from './StatusPanel';
import { useMarkRights } from './useMarkRights';

interface Props {
  commitment: Commitment;
  run: RunAction;
}

/** How one week's promise stands, with its reason and its status buttons. */
export const PromisePanel = memo(function PromisePanel({ commitment, run }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const setup = useSetup();
  const actions = useActivityActions();
  const today = useProjectState((state) => state.today);
  const { activity, promise } = commitment;
  const { week } = promise;
  const reason = missReasonOf(promise);
  const mayChange = useMarkRights(commitment).change;
  const allDone = !useReadOnly() && actions.allDoneAction(activity, week);

  const correct = (next: Reason): Promise<boolean> => actions.correctReason(activity, week, next);

  return (
    <StatusPanel
      testID="status"
      look={standingLook(t, commitment, today)}
      detail={`${format.days(promise.days)} · ${text.value('ownerId', promise.ownerId)}`}
    >
      <PromiseNotes tellsSlips commitment={commitment} />
      {reason && (!mayChange || reason.constraintId || reason.companyId) && (
        <Text bold>{reasonText(t, setup, reason)}</Text>
      )}
      {reason && mayChange && (
        <View style={styles.reason}>
          <Select
            savesAtOnce
            label={text.name('reason')}
            value={reason.category}
            options={REASON_CATEGORIES.map((value) => ({ value, label: text.value('reason', value) }))}
            onChange={(category) => correct(withCategory(reason, category))}
            style={styles.category}
          />
          <Button
            variant="danger"
            icon="create-outline"
            label={t('activity.action.editReason')}
            onPress={() => askReason({ title: activity.title, about: [activity], given: reason, accept: correct })}
          />
        </View>
      )}
      {reason?.note ? <Text selectable>{reason.note}</Text> : null}
      <MarkButtons commitment={commitment} run={run} />
      {allDone && (
        <Button variant="secondary" icon="checkmark-done" label={allDone.label} onPress={() => run(allDone.onPress)} />
      )}
    </StatusPanel>
  );
});

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  category: { flex: 1 },
});
