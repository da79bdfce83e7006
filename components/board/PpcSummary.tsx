import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text, View } from '@/components/ui';
import { colors, radius, size, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPpc, type Tally } from '@/models/ppc/ppc';

import { ppcBasis } from './ppcWording';

interface Props {
  /** Null while the week is still being read: then no figure shows, not even a dash. */
  tally: Tally | null;
  /** The week has not ended, so the figure is "so far". */
  running?: boolean;
  filtered?: boolean;
  /** In place of "PPC". */
  name?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A PPC with its basis. */
export function PpcSummary({ tally, running, filtered, name, testID = 'ppc', style }: Props): ReactElement {
  const { t } = useTranslation();
  const heading = name ?? t(running ? 'board.ppc.soFar' : 'board.ppc.name');
  return (
    <View accessible testID={testID} style={[styles.summary, style]}>
      {tally && (
        <Text variant="title" role={undefined} color={colors.badgeText}>
          {formatPpc(tally)}
        </Text>
      )}
      <View style={styles.words}>
        <Text variant="caption" color={colors.badgeText}>
          {filtered ? t('board.ppc.filtered', { name: heading }) : heading}
        </Text>
        <Text variant="caption" color={colors.badgeText}>
          {tally ? ppcBasis(t, tally) : t('common.loading')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.badge,
  },
  words: { flexShrink: 1 },
});
