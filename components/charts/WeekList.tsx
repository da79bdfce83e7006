import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ppcBasis } from '@/components/board/ppcWording';
import { Text, Touchable, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';
import type { Insights } from '@/models/ppc/insights';
import { formatPpc } from '@/models/ppc/ppc';

/** The chart's figures with their basis, latest first. A week opens on the board. */
export function WeekList({ weeks }: { weeks: Insights['weeks'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useFieldText();
  const wide = useIsWide();
  return (
    <View style={styles.list}>
      {[...weeks].reverse().map((tally, index) => (
        <Touchable
          key={tally.week}
          testID="ppc-week"
          onPress={() => navigation.navigate('Board', { week: tally.week })}
          style={[styles.week, wide ? styles.tile : styles.line]}
        >
          <View style={styles.words}>
            <Text variant="small" bold>
              {index === 0 ? `${text.week(tally.week)} · ${t('insights.soFar')}` : text.week(tally.week)}
            </Text>
            <Text variant="small" secondary>
              {ppcBasis(t, tally)}
            </Text>
          </View>
          <Text bold color={colors.badgeText}>
            {formatPpc(tally)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceAlt,
  },
  line: { width: '100%' },
  tile: { flexBasis: 260, flexGrow: 1 },
  words: { flex: 1 },
});
