import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, confirm, Icon, Text, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useProblemText } from '@/hooks/useProblemText';
import { useMe, usePlan, useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf } from '@/models/plan/setup';
import { discardedWith } from '@/services/sync/queue/refusals';
import type { QueueItem } from '@/services/sync/types';

import { useChangeText } from './useChangeText';

const QUOTED_LENGTH = 300;

/** One queued change in plain words, with what the user can do about it. */
export function QueueRow({ item: { change, state, problem } }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const project = useProjectSync();
  const problemText = useProblemText();
  const removed = useProjectState(({ absence }) => absence !== null);
  const waiting = state === 'pending';
  // What the server has not taken shows nowhere else, so all that was typed is given.
  const { subject, action } = useChangeText()(change, !waiting);
  const me = useMe();
  const owner = usePlan(({ setup }) => companyOf(setup, problem?.companyId)?.name);
  const own = usePlan(({ setup }) => companyOf(setup, me.companyId));

  /** Says how things stand, since either the work or the user may have moved. */
  function cause(): string {
    if (!problem) return t('sync.queue.held');
    if (!owner || me.role !== 'lastPlanner' || own?.id === problem.companyId) return problemText(problem);
    return t(own?.deleted === false ? 'sync.queue.otherCompany' : 'sync.queue.noCompany', {
      company: owner,
      own: own?.name,
    });
  }

  async function discard(): Promise<void> {
    const later = discardedWith(project.state.getState().queue, [change.id]).filter(
      (item) => item.change.id !== change.id && !(change.together && item.change.together === change.together),
    );
    const agreed = await confirm({
      title: t('sync.queue.discardTitle'),
      message: [
        `${subject}\n${action.slice(0, QUOTED_LENGTH)}`,
        change.together && t('sync.queue.tied'),
        later.length > 0 && t('sync.queue.laterEdits', { count: later.length }),
        t('sync.queue.discardWarning'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('sync.queue.discard'),
      destructive: true,
    });
    if (agreed) await project.discardChanges([change.id]);
  }

  return (
    <View testID="queued-change" style={styles.row}>
      <Icon
        name={waiting ? 'cloud-upload-outline' : 'alert-circle-outline'}
        color={waiting ? colors.primary : colors.danger}
      />
      <View style={styles.words}>
        <Text bold>{subject}</Text>
        <Text variant="small" numberOfLines={waiting ? 4 : undefined} selectable>
          {action}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {format.instant(Date.parse(change.at))}
        </Text>
        {!waiting && (
          <Text variant="small" bold color={colors.danger}>
            {cause()}
          </Text>
        )}
        {(!waiting || removed) && (
          <View style={styles.buttons}>
            {state === 'refused' && !removed && (
              <Button
                variant="secondary"
                label={t('common.retry')}
                aria-label={t('sync.queue.retryChange', { name: subject })}
                onPress={() => project.retryChanges([change.id])}
              />
            )}
            <Button
              variant="danger"
              label={t('sync.queue.discard')}
              aria-label={t('sync.queue.discardChange', { name: subject })}
              onPress={discard}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  words: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
});
