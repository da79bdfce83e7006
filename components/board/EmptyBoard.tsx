import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ImportButton } from '@/components/import/ImportButton';
import { Button, EmptyState, Text, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useMe, usePlan } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { isPlanner } from '@/models/plan/rights';

/** Work needs a company and a location before it can be planned. */
export function SetupNeeded({ missing }: { missing: 'noCompanies' | 'noLocations' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planner = isPlanner(useMe());
  return (
    <EmptyState
      icon={missing === 'noCompanies' ? 'business-outline' : 'location-outline'}
      title={t(`board.empty.${missing}`)}
      message={t(planner ? 'board.empty.setUp' : 'board.empty.askPlanner')}
    >
      {planner && <ImportButton />}
      {planner && (
        <Button variant="secondary" label={t('board.empty.openSetup')} onPress={() => navigation.navigate('Setup')} />
      )}
    </EmptyState>
  );
}

/** Says why the lanes are empty, and what to do about it. */
export function EmptyWeek({ why }: { why: 'week' | 'weeks' | 'weekForReader' | 'filtered' }): ReactElement {
  const { t } = useTranslation();
  const nothingWaits = usePlan((plan) => plan.isWhole && plan.backlog().length === 0);
  return (
    <View style={styles.hint}>
      <Text variant="small" secondary style={styles.text}>
        {t(`board.empty.${why}`)}
      </Text>
      {why !== 'filtered' && nothingWaits && <ImportButton variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceAlt,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
