import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useFieldText } from '@/hooks/useFieldText';
import { useCanEditWorkOf, useProjectSync, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { contestedFields, putBack } from '@/models/changes/conflicts';
import { memberOf } from '@/models/plan/setup';
import type { Activity, Conflict } from '@/models/types';

export function ConflictCard({ activity, conflict }: { activity: Activity; conflict: Conflict }): ReactElement {
  const { t } = useTranslation();
  const project = useProjectSync();
  const { save } = useActivityActions();
  const text = useFieldText();
  const mayEdit = useCanEditWorkOf(activity.companyId);
  const name = memberOf(useSetup(), conflict.lostTo)?.displayName ?? t('sync.conflict.someone');
  const rows = contestedFields(activity, conflict);
  const dismiss = (): void => project.dismissNotice(conflict.changeId);

  async function restore(): Promise<void> {
    if (await save([putBack(activity, conflict)], { message: t('sync.conflict.putBackDone') })) dismiss();
  }

  return (
    <View role="group" aria-label={activity.title} style={styles.card}>
      <Text bold>{activity.title}</Text>
      <Text variant="small" secondary>
        {t('sync.conflict.intro', { name })}
      </Text>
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
      <View style={styles.pair}>
        {mayEdit && rows.length > 0 && (
          <Button label={t('sync.conflict.putBack')} style={styles.button} onPress={restore} />
        )}
        <Button variant="secondary" label={t('sync.conflict.keep')} style={styles.button} onPress={dismiss} />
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
