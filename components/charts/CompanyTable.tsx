import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatKept } from '@/components/board/ppcWording';
import { Text, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import type { CompanyFigures } from '@/models/insights/report';
import { companyOf } from '@/models/plan/setup';
import { formatPpc } from '@/models/ppc/ppc';

import { SERIES } from './chartShapes';
import { commonestReason, companyName } from './insightsWording';

const COLUMNS = ['company', 'ppc', 'kept', 'commonest'] as const;

export function CompanyTable({ companies }: { companies: CompanyFigures[] }): ReactElement {
  const wording = useWording();
  const { t, setup } = wording;
  return (
    <View role="table" aria-label={t('insights.companies')}>
      <View role="row" style={styles.row}>
        {COLUMNS.map((column) => (
          <View key={column} role="columnheader" style={styles[column]}>
            <Text variant="caption" bold secondary>
              {t(`insights.column.${column}`)}
            </Text>
          </View>
        ))}
      </View>
      {companies.map((figures) => (
        <View key={figures.companyId} role="row" testID="company-figures" style={[styles.row, styles.ruled]}>
          <View
            role="cell"
            style={[styles.company, styles.striped, { borderColor: companyOf(setup, figures.companyId)?.colour }]}
          >
            <Text variant="small" bold>
              {companyName(wording, figures.companyId)}
            </Text>
            <Text variant="caption" secondary>
              {t('board.ppc.counted', { completed: figures.completed, committed: figures.committed })}
            </Text>
          </View>
          <View role="cell" style={styles.ppc}>
            <Text bold color={colors.badgeText}>
              {formatPpc(figures)}
            </Text>
          </View>
          <View role="cell" style={styles.kept}>
            <Text bold color={SERIES.kept.color}>
              {formatKept(figures)}
            </Text>
          </View>
          <View role="cell" style={styles.commonest}>
            <Text variant="caption">{commonestReason(wording, figures)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  striped: { paddingLeft: space.sm, borderLeftWidth: 4 },
  company: { width: '30%' },
  ppc: { width: '13%' },
  kept: { width: '20%' },
  commonest: { flex: 1 },
});
