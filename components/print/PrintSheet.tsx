import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { weekDates } from '@/components/charts/insightsWording';
import { CheckRow, Icon, type IconName, Row, Segmented, Sheet, Text, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { type Filter, filterSize } from '@/models/plan/filters';
import type { Week } from '@/models/types';

import { filterWording } from './filterWording';
import { PrintControls } from './PrintControls';
import { type Export, EXPORTS, useExport } from './useExport';
import { useHandOver } from './useHandOver';
import type { Printer } from './usePrinter';

const ICONS: Record<Export, IconName> = {
  workbook: 'grid-outline',
  plan: 'document-text-outline',
  ppc: 'stats-chart-outline',
};

interface Props {
  week: Week;
  filter: Filter;
  printer: Printer;
  pagePerCompany: boolean;
  onPagePerCompany(on: boolean): void;
  onClose(): void;
}

export function PrintSheet({ week, filter, printer, pagePerCompany, onPagePerCompany, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [scope, setScope] = useState<'week' | 'job'>('week');
  const handOver = useHandOver<Export | 'pages'>(onClose);
  const exportAs = useExport();

  return (
    <Sheet title={t('print.open')} onClose={onClose}>
      <View>
        <Text bold>{`${t('print.week.title')} · ${weekDates(wording, week)}`}</Text>
        {filterSize(filter) > 0 && (
          <Text variant="small" secondary>
            {t('print.filtered', { filter: filterWording(wording, filter) })}
          </Text>
        )}
        <CheckRow label={t('print.pagePerCompany')} checked={pagePerCompany} onChange={onPagePerCompany} />
      </View>
      <PrintControls printer={printer} handOver={handOver} />
      <Text bold style={styles.export}>
        {t('print.export.title')}
      </Text>
      <Segmented
        label={t('print.export.title')}
        value={scope}
        options={(['week', 'job'] as const).map((value) => ({ value, label: t(`print.export.${value}`) }))}
        onChange={setScope}
      />
      <View>
        {EXPORTS.map((kind) => (
          <Row
            key={kind}
            icon={ICONS[kind]}
            label={t(`print.export.file.${kind}`)}
            detail={kind === 'workbook' ? t('print.export.workbookHolds') : undefined}
            disabled={!printer.ready}
            trailing={
              handOver.busy === kind ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon name="download-outline" color={colors.textMuted} />
              )
            }
            onPress={() => handOver.run(kind, () => exportAs(kind, scope === 'week' ? { week, filter } : null))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  export: { marginTop: space.xs, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
