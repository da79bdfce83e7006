import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { REASON_ICONS } from '@/components/activity/reasonIcons';
import { CommitmentRow } from '@/components/commitments/CommitmentRow';
import { Icon, Sheet, Text, Touchable, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { byDueDate, commitmentKey } from '@/models/ppc/commitments';
import type { RankedReason } from '@/models/ppc/insights';

import { Bar } from './Bar';

/** Commonest first. A bar opens the misses behind it, latest first. */
export function ReasonBars({ reasons }: { reasons: RankedReason[] }): ReactElement {
  const { t } = useTranslation();
  const [openCategory, setOpenCategory] = useState<RankedReason['category']>();
  const opened = reasons.find(({ category }) => category === openCategory);
  // Once its last miss is gone, the sheet must not open by itself on the next one.
  if (openCategory !== undefined && !opened) setOpenCategory(undefined);

  const nameOf = ({ category }: RankedReason): string =>
    category ? t(`common.reason.${category}`) : t('insights.noReason');
  const counted = (reason: RankedReason): string => t('insights.bar', { reason: nameOf(reason), count: reason.count });

  return (
    <View>
      {reasons.map((reason) => {
        const color = reason.category ? colors.danger : colors.textMuted;
        return (
          <Touchable
            key={reason.category ?? 'none'}
            testID="reason-bar"
            aria-label={counted(reason)}
            onPress={() => setOpenCategory(reason.category)}
            style={styles.row}
          >
            <Icon name={reason.category ? REASON_ICONS[reason.category] : 'help-circle-outline'} size={24} />
            <View style={styles.figure}>
              <View style={styles.words}>
                <Text variant="small" style={styles.name}>
                  {nameOf(reason)}
                </Text>
                <Text variant="small" bold>
                  {reason.count}
                </Text>
              </View>
              <Bar share={reason.count / reasons[0].count} color={color} />
            </View>
            <Icon name="chevron-forward" size={16} color={colors.textMuted} />
          </Touchable>
        );
      })}
      {opened && (
        <Sheet large scroll={false} title={counted(opened)} onClose={() => setOpenCategory(undefined)}>
          <FlatList
            data={[...opened.misses].sort((a, b) => byDueDate(b, a))}
            keyExtractor={commitmentKey}
            renderItem={({ item }) => <CommitmentRow {...item} />}
            contentContainerStyle={styles.misses}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  figure: { flex: 1, gap: 3 },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
  misses: { padding: 2 },
});
