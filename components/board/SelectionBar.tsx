import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { Icon, IconButton, type IconName, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import type { Selection } from '@/hooks/board/useSelection';
import { useIsShort } from '@/hooks/useIsShort';
import { useTranslation } from '@/hooks/useTranslation';

import { SELECTION_BAR } from './metrics';

const ACTIONS = {
  push: 'arrow-forward',
  completeAll: 'checkmark-circle-outline',
  incompleteAll: 'close-circle-outline',
  copyToNextWeek: 'copy-outline',
  toBacklog: 'file-tray-outline',
  changeOwner: 'person-outline',
} as const satisfies Record<string, IconName>;
type ActionName = keyof typeof ACTIONS;
const [, ...LESSER] = Object.keys(ACTIONS) as ActionName[];

/** From this width all its buttons share one line, and from the other their words stand at full size. */
const ONE_LINE = 720;
const FULL_WORDS = 1060;
export const selectionBarHeight = (width: number): number =>
  width >= ONE_LINE ? SELECTION_BAR.oneLine : SELECTION_BAR.twoLines;

/** Says how many cards are selected, and what can be done with them. A card that the filter hides is left alone. */
export function SelectionBar({ selection, width }: { selection: Selection; width: number }): ReactElement {
  const { t } = useTranslation();
  const actions = useActivityActions();
  const ids = useStore(selection.selectedIds, (state) => state.ids);
  const all = selection.cardsIn('all');
  const cards = all.filter(({ activity }) => ids?.has(activity.id));
  const oneLine = useIsShort() || width >= ONE_LINE;

  const button = (name: ActionName): ReactElement => {
    const main = name === 'push';
    const stacked = !main && width < FULL_WORDS;
    const color = main ? colors.onPrimary : colors.primaryText;
    return (
      <Touchable
        key={name}
        disabled={cards.length === 0}
        onPress={async () => (await actions[name](cards)) && selection.end()}
        style={[styles.button, main && styles.main, stacked && styles.stacked]}
      >
        {(main || stacked) && <Icon name={ACTIONS[name]} size={18} color={color} />}
        <Text variant={stacked ? 'caption' : 'small'} color={color} style={stacked ? styles.smallLabel : styles.label}>
          {t(`board.select.${name}`)}
        </Text>
      </Touchable>
    );
  };

  return (
    <View role="toolbar" aria-label={t('board.select.region')} style={styles.bar}>
      <View style={styles.line}>
        <Text aria-live="polite" variant="small" bold={cards.length > 0} color={colors.onPrimary} style={styles.count}>
          {cards.length > 0 ? t('board.select.count', { count: cards.length }) : t('board.select.hint')}
        </Text>
        {cards.length > 0 ? (
          button('push')
        ) : (
          <Touchable disabled={all.length === 0} onPress={() => selection.toggle('all')} style={styles.all}>
            <Text variant="small" bold color={colors.tabActive}>
              {t('board.select.all')}
            </Text>
          </Touchable>
        )}
        {oneLine && LESSER.map(button)}
        <IconButton icon="close" label={t('board.select.end')} color={colors.onPrimary} onPress={selection.end} />
      </View>
      {!oneLine && <View style={styles.lesser}>{LESSER.map(button)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, padding: space.sm, backgroundColor: colors.text },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lesser: { flexDirection: 'row', gap: space.xs },
  count: { flex: 1, paddingLeft: 6 },
  all: { justifyContent: 'center', paddingHorizontal: space.md },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.roundButton,
  },
  main: { backgroundColor: colors.primary },
  stacked: { flexGrow: 1, flexBasis: 0, flexDirection: 'column', gap: 0, minHeight: 58, paddingHorizontal: 2 },
  label: { flexShrink: 1, fontWeight: '600', textAlign: 'center' },
  smallLabel: { fontWeight: '600', lineHeight: 14, textAlign: 'center' },
});
