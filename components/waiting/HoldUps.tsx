import { type ReactElement, useState } from 'react';

import { CauseSheet } from '@/components/insights/CauseSheet';
import { companyName } from '@/components/insights/insightsWording';
import { RankedBar } from '@/components/insights/RankedBar';
import { Button, Card, View } from '@/components/ui';
import { colors } from '@/constants/theme';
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
  // Once its last miss is gone, the sheet must not open by itself on the next one.
  if (openId && !opened) setOpenId(null);
  const nameOf = (id: string): string =>
    kind === 'constraints' ? (constraintOf(setup, id)?.name ?? t('activity.unknown')) : companyName(wording, id);

  return (
    <Card role="region" aria-label={t(`waiting.insights.${kind}`)} title={t(`waiting.insights.${kind}`)}>
      <View>
        {(showsAll ? costs : costs.slice(0, AT_FIRST)).map(({ id, count }) => (
          <RankedBar
            key={id}
            {...{ count, icon }}
            name={nameOf(id)}
            most={costs[0].count}
            color={colors.danger}
            onPress={() => setOpenId(id)}
          />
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
