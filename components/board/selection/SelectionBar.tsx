import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { nameOf } from '@/components/activity/moveText';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { Icon, IconButton, Text, Touchable, View } from '@/components/ui';
import { WaitsForSheet } from '@/components/waiting/WaitsForSheet';
import { colors, radius, space } from '@/constants/theme';
import type { Selection } from '@/hooks/board/useSelection';
import { useIsShort } from '@/hooks/useIsShort';
import { usePlan } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { Lane } from '@/models/board/lanes';
import { chosenOf } from '@/models/board/selection';
import { shiftMoves } from '@/models/board/selectionMoves';
import type { Filter } from '@/models/plan/filters';
import type { Week } from '@/models/types';

import { ShiftSheet } from '@/components/activity/ShiftSheet';
import { type SelectionAction, type SelectionQuestion, useSelectionActions } from './useSelectionActions';

/** From this width all its buttons share one line. */
const ONE_LINE = 1000;
/** With this much for each, their words stand beside their icons. */
const FULL_BUTTON = 170;
const NARROWEST_BUTTON = 74;
/** A lower window needs its height for the lanes, so there the buttons scroll in one row. */
const ROOM_TO_WRAP = 700;

interface Props {
  selection: Selection;
  lanes: readonly Lane[];
  filter: Filter;
  week: Week;
  width: number;
}

/** Says how much is selected, and what can be done with it. */
export function SelectionBar({ selection, lanes, filter, week, width }: Props): ReactElement {
  const { t } = useTranslation();
  const { moveChosen, context } = useActivityActions();
  const plan = usePlan((latest) => latest);
  const { picks, days } = useStore(selection.store);
  const chosen = picks ? chosenOf(picks, days, lanes, plan, filter) : [];
  const [asking, setAsking] = useState<SelectionQuestion | null>(null);
  const [main, ...lesser] = useSelectionActions({ chosen, days, week }, setAsking);
  const oneLine = useIsShort() || width >= ONE_LINE;
  const wraps = useWindowDimensions().height >= ROOM_TO_WRAP && !oneLine;
  const isStacked = width < (lesser.length + 2) * FULL_BUTTON;
  const lines = Math.ceil((lesser.length * NARROWEST_BUTTON) / (width - 2 * space.sm));
  const share = { flexBasis: `${Math.floor(90 / Math.ceil(lesser.length / lines))}%` } as const;

  const finish = async (done: Promise<boolean> | void): Promise<unknown> => (await done) && selection.end();
  const shift = (count: number): Promise<unknown> => {
    setAsking(null);
    return finish(moveChosen(shiftMoves(chosen, count, context()), 'moved', chosen.length));
  };

  const button = (action: SelectionAction): ReactElement => {
    const stacked = action !== main && isStacked;
    const color = action === main ? colors.onPrimary : colors.primaryText;
    return (
      <Touchable
        key={action.label}
        onPress={() => finish(action.run())}
        style={[
          styles.button,
          action === main ? styles.main : wraps && styles.growing,
          stacked && styles.stacked,
          stacked && wraps && [share, styles.snug],
        ]}
      >
        <Icon name={action.icon} size={stacked ? 16 : 18} color={color} />
        <Text variant={stacked ? 'caption' : 'small'} color={color} style={stacked ? styles.smallLabel : styles.label}>
          {action.label}
        </Text>
      </Touchable>
    );
  };

  const others = wraps ? (
    <View style={styles.lesser}>{lesser.map(button)}</View>
  ) : (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.inStrip}>
      {lesser.map(button)}
    </ScrollView>
  );

  return (
    <View role="toolbar" aria-label={t('board.select.region')} style={styles.bar}>
      <View style={styles.line}>
        <Text aria-live="polite" variant="small" bold={chosen.length > 0} color={colors.onPrimary} style={styles.count}>
          {chosen.length > 0 ? t('board.select.count', { count: chosen.length }) : t('board.select.hint')}
        </Text>
        {main ? (
          button(main)
        ) : (
          <Touchable onPress={() => selection.toggle(selection.picksAt('all'))} style={styles.all}>
            <Text variant="small" bold color={colors.tabActive}>
              {t('board.select.all')}
            </Text>
          </Touchable>
        )}
        {oneLine && lesser.length > 0 && others}
        <IconButton icon="close" label={t('board.select.end')} color={colors.onPrimary} onPress={selection.end} />
      </View>
      {!oneLine && lesser.length > 0 && others}
      {asking === 'waitsFor' && (
        <WaitsForSheet
          activities={chosen.flatMap(({ activity }) => (activity.finished ? [] : activity))}
          onClose={(saved) => (saved ? selection.end() : setAsking(null))}
        />
      )}
      {asking === 'shift' && (
        <ShiftSheet
          subject={nameOf(
            t,
            chosen.map(({ activity }) => activity),
          )}
          onChoose={shift}
          onClose={() => setAsking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, padding: space.sm, backgroundColor: colors.text },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lesser: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  strip: { flexGrow: 0, flexShrink: 1 },
  inStrip: { gap: space.xs },
  count: { flex: 1, minWidth: 64, paddingLeft: 6 },
  all: { justifyContent: 'center', paddingHorizontal: space.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.roundButton,
  },
  main: { maxWidth: '55%', backgroundColor: colors.primary },
  snug: { paddingHorizontal: 0 },
  growing: { flexGrow: 1 },
  stacked: { flexDirection: 'column', gap: 0, minWidth: NARROWEST_BUTTON - space.xs, paddingHorizontal: space.xs },
  label: { flexShrink: 1, fontWeight: '600', textAlign: 'center' },
  smallLabel: { fontSize: 11, fontWeight: '600', lineHeight: 13, textAlign: 'center' },
});
