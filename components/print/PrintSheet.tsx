import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { weekDates } from '@/components/insights/insightsWording';
import { CheckRow, Icon, type IconName, Row, Segmented, Sheet, Text, View } from '@/components/ui';
import { type Language, LANGUAGES } from '@/config/i18n';
import { colors, space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { type Filter, filterSize } from '@/models/plan/filters';
import type { Week } from '@/models/types';

import { filterWording } from './filterWording';
import { PrintControls } from './PrintControls';
import { type Export, useExport } from './useExport';
import { useHandOver } from './useHandOver';
import type { Printer } from './usePrinter';

const ICONS: Record<Export, IconName> = {
  workbook: 'grid-outline',
  lookahead: 'calendar-outline',
  constraints: 'flag-outline',
  plan: 'document-text-outline',
  ppc: 'stats-chart-outline',
};

export interface PrintChoices {
  pages: 'plan' | 'constraints';
  language: Language;
}

interface Props {
  weeks: readonly Week[];
  filter: Filter;
  printer: Printer;
  choices: PrintChoices;
  pagePerCompany: boolean;
  onChoose(choices: PrintChoices): void;
  onPagePerCompany(on: boolean): void;
  onClose(): void;
}

export function PrintSheet(props: Props): ReactElement {
  const { weeks, filter, printer, choices, pagePerCompany, onChoose, onPagePerCompany, onClose } = props;
  const wording = useWording();
  const { t, setup } = wording;
  const [scope, setScope] = useState<'week' | 'job'>('week');
  const handOver = useHandOver<Export | 'pages'>(onClose);
  const exportAs = useExport();
  const count = weeks.length;
  const hasConstraints = setup.constraints?.some(({ deleted }) => !deleted);
  const planName = count > 1 ? t('print.lookahead.title', { count }) : t('print.week.title');
  const exports: Export[] = [
    ...(count > 1 && scope === 'week' ? (['lookahead'] as const) : []),
    ...(['workbook', 'plan', 'ppc'] as const),
    ...(hasConstraints ? (['constraints'] as const) : []),
  ];

  return (
    <Sheet title={t('print.open')} onClose={onClose}>
      {hasConstraints && (
        <Segmented
          label={t('print.print')}
          value={choices.pages}
          options={(['plan', 'constraints'] as const).map((value) => ({
            value,
            label: t(`print.export.sheet.${value}`),
          }))}
          onChange={(pages) => onChoose({ ...choices, pages })}
        />
      )}
      <View>
        <Text bold>
          {choices.pages === 'plan'
            ? `${planName} · ${weekDates(wording, weeks[0], weeks[count - 1])}`
            : t('print.constraints.title')}
        </Text>
        {filterSize(filter) > 0 && (
          <Text variant="small" secondary>
            {t('print.filtered', { filter: filterWording(wording, filter) })}
          </Text>
        )}
        {choices.pages === 'plan' && (
          <CheckRow label={t('print.pagePerCompany')} checked={pagePerCompany} onChange={onPagePerCompany} />
        )}
      </View>
      <Segmented
        label={t('print.language')}
        value={choices.language}
        options={(Object.keys(LANGUAGES) as Language[]).map((value) => ({ value, label: LANGUAGES[value] }))}
        onChange={(language) => onChoose({ ...choices, language })}
      />
      <PrintControls printer={printer} handOver={handOver} />
      <Text bold style={styles.export}>
        {t('print.export.title')}
      </Text>
      <Segmented
        label={t('print.export.title')}
        value={scope}
        options={(['week', 'job'] as const).map((value) => ({
          value,
          label: value === 'job' ? t('print.export.job') : t('print.export.shown', { count }),
        }))}
        onChange={setScope}
      />
      <View>
        {exports.map((kind) => (
          <Row
            key={kind}
            icon={ICONS[kind]}
            label={t(`print.export.file.${kind}`)}
            detail={kind === 'workbook' || kind === 'lookahead' ? t(`print.export.holds.${kind}`) : undefined}
            disabled={!printer.ready}
            trailing={
              handOver.busy === kind ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon name="download-outline" color={colors.textMuted} />
              )
            }
            onPress={() => handOver.run(kind, () => exportAs(kind, scope === 'week' ? { weeks, filter } : null))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  export: { marginTop: space.xs, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
