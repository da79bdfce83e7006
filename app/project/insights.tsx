import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PpcSummary } from '@/components/board/PpcSummary';
import { PpcChart } from '@/components/charts/PpcChart';
import { ReasonBars } from '@/components/charts/ReasonBars';
import { WeekList } from '@/components/charts/WeekList';
import { Card, EmptyState, Loading, Page, Select, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useInsights } from '@/hooks/useInsights';
import { useIsWide } from '@/hooks/useIsWide';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { live } from '@/models/plan/setup';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const companies = live(useSetup().companies);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const companyId = companies.find(({ id }) => id === chosenId)?.id ?? null;
  const insights = useInsights(companyId);
  if (!insights) return <Loading />;
  const { weeks, total, reasons } = insights;

  return (
    <Page maxWidth={1280}>
      <View style={styles.top}>
        <Select
          hideLabel
          label={t('activity.field.companyId')}
          value={companyId}
          options={[
            { value: null, label: t('insights.allCompanies') },
            ...companies.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={setChosenId}
          style={styles.company}
        />
        <PpcSummary tally={total} name={t('insights.total')} filtered={companyId !== null} testID="insights-ppc" />
      </View>
      {total.committed === 0 ? (
        <EmptyState icon="stats-chart-outline" title={t('insights.empty')} message={t('insights.emptyHelp')} />
      ) : (
        <>
          <View style={styles.charts}>
            <Card title={t('insights.byWeek')} style={styles.line}>
              <PpcChart weeks={weeks} height={wide ? 380 : 220} />
            </Card>
            <Card title={t('insights.reasons')} style={styles.bars}>
              <ReasonBars reasons={reasons} />
              <Text variant="small" secondary>
                {t(reasons.length > 0 ? 'insights.reasonsHint' : 'insights.noMisses')}
              </Text>
            </Card>
          </View>
          <Card title={t('insights.weeks')}>
            <WeekList weeks={weeks} />
          </Card>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  company: { flexBasis: 140, flexGrow: 1, maxWidth: 400 },
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  line: { flexBasis: 600, flexGrow: 2, flexShrink: 1 },
  bars: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
