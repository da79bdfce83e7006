import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatKept } from '@/components/insights/ppcWording';
import { Text, View } from '@/components/ui';
import { colors, space, tones } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useWording } from '@/hooks/useWording';
import type { CompanyFigures } from '@/models/insights/report';
import { companyOf } from '@/models/plan/setup';
import { formatPpc } from '@/models/ppc/ppc';

import { commonestReason, companyName } from './insightsWording';

const COLUMNS = ['company', 'ppc', 'kept', 'commonest'] as const;

export function CompanyTable({ companies }: { companies: CompanyFigures[] }): ReactElement {
  const wording = useWording();
  const { t, setup } = wording;
  // On a phone the commonest reason stands under the company's name.
  const wide = useIsWide();
  return (
    <View role="table" aria-label={t('insights.companies')}>
      <View role="row" style={styles.row}>
        {COLUMNS.filter((column) => wide || column !== 'commonest').map((column) => (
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
              {!wide && figures.commonest && ` · ${commonestReason(wording, figures)}`}
            </Text>
          </View>
          <View role="cell" style={styles.ppc}>
            <Text bold color={colors.badgeText}>
              {formatPpc(figures)}
            </Text>
          </View>
          <View role="cell" style={styles.kept}>
            <Text bold color={tones.warning.mark}>
              {formatKept(figures)}
            </Text>
          </View>
          {wide && (
            <View role="cell" style={styles.commonest}>
              <Text variant="caption">{commonestReason(wording, figures)}</Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  striped: { paddingLeft: space.sm, borderLeftWidth: 4 },
  company: { flex: 1 },
  ppc: { width: '17%' },
  kept: { width: '24%' },
  commonest: { width: '28%' },
});
