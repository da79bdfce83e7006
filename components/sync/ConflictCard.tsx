import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useFieldText } from '@/hooks/useFieldText';
import { useCanEditWorkOf, useMe, useProjectSync, useReadOnly } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { type ContestedField, contestedFields, putBack } from '@/models/changes/conflicts';
import { contestedSetupFields, putSetupBack } from '@/models/changes/setupConflicts';
import type { Draft } from '@/models/types';
import type { Notice } from '@/services/sync/types';

import { useNoticeText } from './useNoticeText';

/** Both values of each field that differs, and the edit that would make the lost one stand. */
function contestOf(notice: Notice): { rows: ContestedField[]; draft: Draft } {
  if (notice.activity) {
    return {
      rows: contestedFields(notice.activity, notice.conflict),
      draft: putBack(notice.activity, notice.conflict),
    };
  }
  const { kind, row, conflict } = notice;
  return { rows: contestedSetupFields(row, conflict), draft: putSetupBack(kind, row, conflict) };
}

export function ConflictCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const project = useProjectSync();
  const { save } = useActivityActions();
  const text = useFieldText();
  const { subject, winner, intro } = useNoticeText()(notice);
  const { activity, conflict } = notice;
  const isPlanner = useMe().role === 'planner';
  const mayEditWork = useCanEditWorkOf(activity?.companyId ?? '');
  const mayEdit = !useReadOnly() && (activity ? mayEditWork : isPlanner);
  const { rows, draft } = contestOf(notice);
  const canPutBack = mayEdit && rows.length > 0 && !conflict.isUndo;
  const dismiss = (): void => project.dismissNotice(conflict.changeId);

  async function restore(): Promise<void> {
    if (await save([draft], { message: t('sync.conflict.putBackDone') })) dismiss();
  }

  return (
    <View role="group" aria-label={subject} style={styles.card}>
      <Text bold>{subject}</Text>
      <Text variant="small" secondary>
        {intro}
      </Text>
      {!conflict.isUndo && (
        <View style={styles.pair}>
          {(['mine', 'current'] as const).map((side) => (
            <View key={side} testID={`conflict-${side}`} style={[styles.side, side === 'mine' && styles.mine]}>
              <Text variant="small" bold>
                {t(`sync.conflict.${side}`)}
              </Text>
              {rows.length === 0 && <Text>{t('sync.conflict.same')}</Text>}
              {rows.map((row) => (
                <View key={row.field}>
                  <Text variant="caption" secondary>
                    {text.name(row.field)}
                  </Text>
                  <Text>{text.value(row.field, row[side])}</Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      )}
      <View style={styles.pair}>
        {canPutBack && <Button label={t('sync.conflict.putBack')} style={styles.button} onPress={restore} />}
        <Button
          variant="secondary"
          label={t(conflict.isUndo ? 'sync.conflict.understood' : `sync.conflict.${winner}.keep`)}
          style={styles.button}
          onPress={dismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.md },
  pair: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: space.xs, padding: space.md, borderRadius: radius.sm, backgroundColor: colors.page },
  mine: { backgroundColor: colors.badge },
  button: { flex: 1 },
});
