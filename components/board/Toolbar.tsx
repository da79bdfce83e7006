import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, IconButton, type IconName, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import type { BoardChoices } from '@/hooks/board/useBoardChoices';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';
import { filterSize } from '@/models/plan/filters';
import type { Week } from '@/models/types';
import { addWeeks } from '@/models/plan/weeks';

import { FilterSheet } from './FilterSheet';

/** From this window width the tool bar has room for all its words, and below the other not even for its icons. */
const ROOMY = 1100;
const CRAMPED = 360;

interface WeekProps {
  shown: ShownWeek;
  onWeek(week: Week): void;
}

export const WeekSelector = memo(function WeekSelector({ shown, onWeek }: WeekProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const roomy = useWindowDimensions().width >= ROOMY;
  const { week, thisWeek, days } = shown;
  const range = format.range(days[0], days[6], { year: roomy });
  return (
    <View style={styles.week}>
      <IconButton icon="chevron-back" label={t('board.week.previous')} onPress={() => onWeek(addWeeks(week, -1))} />
      <Text
        testID="week"
        style={roomy && styles.range}
        aria-live="polite"
        variant="small"
        bold
        color={week === thisWeek ? undefined : colors.primaryText}
      >
        {roomy ? `${range} · ${week.slice(5)}` : range}
      </Text>
      <IconButton icon="chevron-forward" label={t('board.week.next')} onPress={() => onWeek(addWeeks(week, 1))} />
    </View>
  );
});

interface ChipsProps {
  choices: BoardChoices;
  onToday(): void;
}

export const ViewChips = memo(function ViewChips({ choices, onToday }: ChipsProps): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const icon = (name: IconName): IconName | undefined => (width < CRAMPED ? undefined : name);
  const [filtering, setFiltering] = useState(false);
  const { filter, grouping, oneLine, choose } = choices;
  const count = filterSize(filter);
  const today = <Chip label={t(wide ? 'board.week.thisWeek' : 'board.week.today')} onPress={onToday} />;
  const oneLineSwitch = { role: 'switch', onPress: () => choose('oneLine', !oneLine) } as const;
  return (
    <View style={styles.chips}>
      {wide && today}
      <Chip
        icon={icon(count > 0 ? 'funnel' : 'funnel-outline')}
        label={count > 0 ? t('board.filter.on', { count }) : t('board.filter.title')}
        selected={count > 0}
        onPress={() => setFiltering(true)}
      />
      <Chip
        icon={icon(grouping === 'company' ? 'business-outline' : 'location-outline')}
        trailingIcon={width >= ROOMY ? 'swap-horizontal' : undefined}
        label={t(`board.grouping.${grouping}`)}
        accessibilityHint={t('board.grouping.hint')}
        onPress={() => choose('grouping', grouping === 'company' ? 'location' : 'company')}
      />
      {!wide && today}
      {width >= ROOMY ? (
        <Chip {...oneLineSwitch} icon="chevron-collapse-outline" label={t('board.oneLine')} selected={oneLine} />
      ) : (
        <IconButton
          {...oneLineSwitch}
          aria-checked={oneLine}
          icon="chevron-collapse-outline"
          label={t('board.oneLine')}
          color={oneLine ? colors.onPrimary : undefined}
          style={oneLine ? styles.switchOn : styles.pill}
        />
      )}
      {filtering && (
        <FilterSheet filter={filter} onChange={(next) => choose('filter', next)} onClose={() => setFiltering(false)} />
      )}
    </View>
  );
});

const pill = {
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.round,
  backgroundColor: colors.surface,
};

const styles = StyleSheet.create({
  pill,
  week: { ...pill, flexDirection: 'row', alignItems: 'center' },
  // As wide as the longest range, so that the arrow stays under the mouse from week to week.
  range: { minWidth: 176, textAlign: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6, rowGap: space.sm },
  switchOn: { backgroundColor: colors.primary },
});
