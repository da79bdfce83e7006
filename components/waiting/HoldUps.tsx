import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Bar } from '@/components/charts/Bar';
import { CauseSheet } from '@/components/charts/CauseSheet';
import { companyName } from '@/components/charts/insightsWording';
import { Button, Card, Icon, Text, Touchable, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { missesNaming, type Report } from '@/models/insights/report';
import { constraintOf } from '@/models/plan/setup';

const AT_FIRST = 5;

const RANKINGS = {
  constraints: { field: 'constraintId', icon: 'flag-outline' },
  lateCompanies: { field: 'companyId', icon: 'business-outline' },
} as const;

/** The constraints, or the companies, that cost the most promises. Nothing while no reason names one. */
export function HoldUps({ kind, report }: { kind: keyof typeof RANKINGS; report: Report }): ReactElement | null {
  const wording = useWording();
  const { t, setup } = wording;
  const [openId, setOpenId] = useState<string | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const costs = report[kind];
  if (costs.length === 0) return null;
  const { field, icon } = RANKINGS[kind];
  const opened = costs.find(({ id }) => id === openId);
  const nameOf = (id: string): string =>
    kind === 'constraints' ? (constraintOf(setup, id)?.name ?? t('activity.unknown')) : companyName(wording, id);

  return (
    <Card role="region" aria-label={t(`waiting.insights.${kind}`)} title={t(`waiting.insights.${kind}`)}>
      <View>
        {(showsAll ? costs : costs.slice(0, AT_FIRST)).map(({ id, count }) => (
          <Touchable key={id} aria-label={`${nameOf(id)} (${count})`} onPress={() => setOpenId(id)} style={styles.row}>
            <Icon name={icon} size={24} />
            <View style={styles.figure}>
              <View style={styles.words}>
                <Text variant="small" bold style={styles.name}>
                  {nameOf(id)}
                </Text>
                <Text variant="small" bold>
                  {count}
                </Text>
              </View>
              <Bar share={count / costs[0].count} color={colors.danger} />
            </View>
            <Icon name="chevron-forward" size={16} color={colors.textMuted} />
          </Touchable>
        ))}
      </View>
      {!showsAll && costs.length > AT_FIRST && (
        <Button variant="plain" label={t('commitments.showAll')} onPress={() => setShowsAll(true)} />
      )}
      {opened && (
        <CauseSheet
          title={`${nameOf(opened.id)} (${opened.count})`}
          cause={missesNaming(report, field, opened.id)}
          onClose={() => setOpenId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  figure: { flex: 1, gap: 3 },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
