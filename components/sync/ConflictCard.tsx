import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinParts } from '@/models/text';
import { Button, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useFieldText } from '@/hooks/useFieldText';
import { useMe, useProjectState, useProjectSync, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { checkChange } from '@/models/changes/checkChange';
import { type ContestedField, contestedFields, putBack, type PutBackContext } from '@/models/changes/conflicts';
import { contestedSetupFields, putSetupBack } from '@/models/changes/setupConflicts';
import { isMove } from '@/models/changes/steps/step';
import type { Draft } from '@/models/types';
import type { Notice } from '@/services/sync/types';

import { useNoticeText } from './useNoticeText';

/** Both values of each field that differs, and the edit that would make the lost one stand, where one can. */
function contestOf(notice: Notice, context: PutBackContext): { rows: ContestedField[]; draft: Draft | null } {
  if (notice.activity) {
    return {
      rows: contestedFields(notice.activity, notice.conflict),
      draft: putBack(notice.activity, notice.conflict, context),
    };
  }
  const { kind, row, conflict } = notice;
  const draft = putSetupBack(kind, row, conflict);
  const isAllowed =
    checkChange(draft, { setup: context.setup, member: context.me, activity: undefined }).problem?.code !== 'forbidden';
  return { rows: contestedSetupFields(row, conflict), draft: isAllowed ? draft : null };
}

export function ConflictCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const project = useProjectSync();
  const { save } = useActivityActions();
  const text = useFieldText();
  const { subject, winner, intro } = useNoticeText()(notice);
  const { conflict } = notice;
  const thisWeek = useProjectState((state) => state.thisWeek);
  const { rows, draft } = contestOf(notice, { setup: useSetup(), me: useMe(), now: project.now(), thisWeek });
  const canPutBack = !useReadOnly() && draft !== null && rows.length > 0 && !conflict.isUndo;
  // A result's reason is among the rows. A move's has no value to stand beside.
  const typedReason = notice.activity && isMove(notice.conflict.set) && notice.conflict.reason;
  const dismiss = (): void => project.dismissNotice(conflict.changeId);

  async function restore(): Promise<void> {
    if (draft && (await save([draft], { message: t('sync.conflict.putBackDone') }))) dismiss();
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
      {typedReason && (
        <Text selectable variant="small">
          {t('sync.conflict.yourReason', {
            reason: joinParts([text.value('reason', typedReason.category), typedReason.note]),
          })}
        </Text>
      )}
      <View style={styles.pair}>
        {canPutBack && <Button label={t('sync.conflict.putBack')} style={styles.button} onPress={restore} />}
        <Button
          variant="secondary"
          label={t(canPutBack ? `sync.conflict.${winner}.keep` : 'sync.conflict.understood')}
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
