import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinParts } from '@/models/text';
import { Button, EmptyState, Sheet, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useProjectState, useProjectSync, useReadOnly } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { ShortList } from './ShortList';
import { useRecentUndo } from './useRecentUndo';

/** The user's own actions of the last ten minutes, each with its Undo. */
export function RecentChanges({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(useProjectSync());
  const readOnly = useReadOnly();
  const recent = useProjectState((state) => state.recent);
  const { wordsOf, undo } = useRecentUndo();

  return (
    <Sheet title={t('sync.recent.title')} onClose={onClose}>
      {recent.length === 0 && (
        <EmptyState icon="arrow-undo-outline" title={t('sync.recent.none')} message={t('sync.recent.help')} />
      )}
      <ShortList
        items={recent}
        draw={(edit) => (
          <View key={edit.first.id} testID="recent-change" style={styles.row}>
            <View style={styles.words}>
              <Text numberOfLines={4}>{wordsOf(edit)}</Text>
              <Text variant="small" secondary>
                {joinParts([format.ago(edit.at, now), edit.isCovered && t('sync.recent.covered')])}
              </Text>
            </View>
            <Button
              variant="secondary"
              label={t('common.undo')}
              aria-label={`${t('common.undo')}: ${wordsOf(edit)}`}
              disabled={readOnly || edit.isCovered}
              onPress={() => undo(edit)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
