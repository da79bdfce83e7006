import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Figure, PpcSummary } from '@/components/insights/PpcSummary';
import { flatteryParts, formatKept, keptShare } from '@/components/insights/ppcWording';
import { CompanyTable } from '@/components/insights/CompanyTable';
import { companyName, periodName } from '@/components/insights/insightsWording';
import { PpcChart } from '@/components/insights/PpcChart';
import { ReasonBars } from '@/components/insights/ReasonBars';
import { WeekList } from '@/components/insights/WeekList';
import { PrintInsightsButton } from '@/components/print/PrintInsightsButton';
import { BelowTheFold, Card, EmptyState, Loading, Page, Select, Text, View } from '@/components/ui';
import { HoldUps } from '@/components/waiting/HoldUps';
import { space, tones } from '@/constants/theme';
import { type InsightsChoice, useInsights } from '@/hooks/useInsights';
import { useIsWide } from '@/hooks/useIsWide';
import { useWording } from '@/hooks/useWording';
import { NAMED_PERIODS } from '@/models/insights/period';

const TWO_COLUMNS = 980;

export function InsightsScreen(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const wide = useIsWide();
  const twoColumns = useWindowDimensions().width >= TWO_COLUMNS;
  const [choice, setChoice] = useState<InsightsChoice>({ period: 'recent', companyId: null });
  const shown = useInsights(choice);
  if (!shown) return <Loading />;
  const { period, companyId, report } = shown;
  const { total } = report;
  const tables = (
    <>
      <Card title={t('insights.companies')}>
        <CompanyTable companies={report.companies} />
      </Card>
      <Card title={t('insights.weeks')}>
        <WeekList weeks={report.weeks} />
      </Card>
    </>
  );

  return (
    <Page maxWidth={1280}>
      <View style={styles.top}>
        <View style={[styles.group, styles.choices]}>
          <Select
            hideLabel
            label={t('insights.period.label')}
            value={period}
            options={[...NAMED_PERIODS, ...shown.months].map((value) => ({
              value,
              label: periodName(wording, value),
            }))}
            onChange={(value) => setChoice({ companyId, period: value })}
            style={styles.period}
          />
          <Select
            hideLabel
            label={t('activity.field.companyId')}
            value={companyId}
            options={[
              { value: null, label: t('insights.allCompanies') },
              ...shown.companies.map(({ id }) => ({ value: id, label: companyName(wording, id) })),
            ]}
            onChange={(value) => setChoice({ period, companyId: value })}
            style={styles.choice}
          />
          {wide && <PrintInsightsButton shown={shown} />}
        </View>
        <View style={[styles.group, !wide && styles.choices]}>
          <PpcSummary
            tally={total}
            filtered={companyId !== null}
            testID="insights-ppc"
            style={!wide && styles.choice}
          />
          {!wide && <PrintInsightsButton shown={shown} />}
        </View>
      </View>
      {total.committed === 0 && total.slipped === 0 ? (
        <EmptyState icon="stats-chart-outline" title={t('insights.empty')} message={t('insights.emptyHelp')} />
      ) : (
        <View style={styles.columns}>
          <View style={styles.main}>
            <Card title={t('insights.byWeek')}>
              <PpcChart weeks={report.weeks} height={wide ? 280 : 220} />
            </Card>
            {twoColumns && <BelowTheFold evenIfWide>{tables}</BelowTheFold>}
          </View>
          <BelowTheFold>
            <View style={styles.side}>
              <ReasonBars kind="misses" causes={report.misses} />
              <HoldUps kind="constraints" report={report} />
              <HoldUps kind="lateCompanies" report={report} />
              <Card title={t('insights.series.kept')}>
                <Figure
                  testID="insights-kept"
                  look={tones.warning}
                  value={formatKept(total)}
                  lines={[[t('board.ppc.counted', keptShare(total)), ...flatteryParts(t, total)].join(' · ')]}
                />
                <Text variant="small" secondary>
                  {t('insights.keptMeans')}
                </Text>
              </Card>
              <ReasonBars kind="slips" causes={report.slips} />
              {!twoColumns && tables}
            </View>
          </BelowTheFold>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: space.sm },
  choices: { flexBasis: 560, flexGrow: 1, maxWidth: 720 },
  period: { flexBasis: 190, flexGrow: 1 },
  choice: { flexBasis: 160, flexGrow: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  main: { flexBasis: 600, flexGrow: 2, flexShrink: 1, gap: space.md },
  side: { flexBasis: 320, flexGrow: 1, flexShrink: 1, gap: space.md },
});
