import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PrintButton } from '@/components/print/PrintButton';
import { CheckRow, Chip, IconButton, type IconName, Segmented, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import type { BoardChoices } from '@/hooks/board/useBoardChoices';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { SPANS } from '@/models/board/choices';
import type { Week } from '@/models/types';
import { addWeeks, daysOf } from '@/models/plan/weeks';
import { isWorkingWeekday } from '@/models/plan/workingDays';

import { FilterChip } from './FilterChip';

/** Window widths from which the tool bar has room for a single line, the spans' names, icons, the week's number, and all its words. */
export const ONE_TOOL_ROW = 1020;
const SPANS_IN_FULL = 1200;
const WITH_ICONS = 1560;
const ROOMY = 1400;
const ALL_IN_WORDS = 1760;
/** A narrower window names only the first week, to leave room for its PPC. */
const WHOLE_RANGE = 380;

interface WeekProps {
  shown: ShownWeek;
  onWeek(week: Week): void;
}

export const WeekSelector = memo(function WeekSelector({ shown, onWeek }: WeekProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const { project } = useSetup();
  const roomy = width >= ROOMY;
  const { week, thisWeek, days } = shown;
  const named = width < WHOLE_RANGE ? daysOf(week, project) : days;
  const worked = named.filter((day) => isWorkingWeekday(day, project));
  const range = format.range(worked[0] ?? named[0], worked.at(-1) ?? named[named.length - 1], { year: roomy });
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
        {range}
      </Text>
      <IconButton icon="chevron-forward" label={t('board.week.next')} onPress={() => onWeek(addWeeks(week, 1))} />
    </View>
  );
});

/** Week, 3 weeks or 6 weeks. */
export function SpanSwitch({ choices, compact }: { choices: BoardChoices; compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('board.span.label')}
      value={choices.span}
      onChange={(span) => choices.choose('span', span)}
      options={SPANS.map((count) => ({
        value: count,
        label: t('board.span.weeks', { count }),
        shortLabel: compact ? t('board.span.short', { count }) : undefined,
      }))}
    />
  );
}

interface ChipsProps {
  week: Week;
  choices: BoardChoices;
  selecting: boolean;
  onToday(): void;
  /** Left out for someone who may change nothing. */
  onSelect?: () => void;
}

export const ViewChips = memo(function ViewChips(props: ChipsProps): ReactElement {
  const { week, choices, selecting, onToday, onSelect } = props;
  const { t } = useTranslation();
  const short = useIsShort();
  const wide = useIsWide() && !short;
  const { width } = useWindowDimensions();
  const { filter, grouping, oneLine, choose } = choices;
  const icon = (name: IconName): IconName | undefined => (width >= WITH_ICONS ? name : undefined);
  const snug = wide ? width < SPANS_IN_FULL && styles.tight : styles.snug;
  const today = <Chip style={snug} label={t(wide ? 'board.week.thisWeek' : 'board.week.today')} onPress={onToday} />;
  const oneLineSwitch = {
    role: 'switch',
    icon: 'chevron-collapse-outline',
    label: t('board.oneLine'),
    onPress: () => choose('oneLine', !oneLine),
  } as const;
  return (
    <View style={[styles.chips, !wide && styles.snugChips]}>
      {wide && <SpanSwitch choices={choices} compact={width < SPANS_IN_FULL} />}
      {wide && today}
      <FilterChip style={snug} withIcon={width >= WITH_ICONS}>
        {short && <SpanSwitch choices={choices} />}
        {!wide && <CheckRow label={t('board.oneLine')} checked={oneLine} onChange={(on) => choose('oneLine', on)} />}
      </FilterChip>
      <Chip
        icon={icon(grouping === 'company' ? 'business-outline' : 'location-outline')}
        label={t(`board.grouping.${grouping}`)}
        style={snug}
        accessibilityHint={t('board.grouping.hint')}
        onPress={() => choose('grouping', grouping === 'company' ? 'location' : 'company')}
      />
      {!wide && today}
      {onSelect && (
        <Chip
          icon={icon('checkbox-outline')}
          label={t('board.select.start')}
          selected={selecting}
          style={snug}
          onPress={onSelect}
        />
      )}
      <PrintButton week={week} filter={filter} compact={width < ALL_IN_WORDS} />
      {width >= ALL_IN_WORDS ? (
        <Chip {...oneLineSwitch} selected={oneLine} />
      ) : (
        wide && (
          <IconButton
            {...oneLineSwitch}
            aria-checked={oneLine}
            color={oneLine ? colors.onPrimary : undefined}
            style={oneLine ? styles.switchOn : styles.pill}
          />
        )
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
  // A phone's chips share one line.
  snugChips: { columnGap: space.xs },
  snug: { flexGrow: 1, paddingHorizontal: 6 },
  tight: { paddingHorizontal: space.sm },
  switchOn: { backgroundColor: colors.primary },
});
