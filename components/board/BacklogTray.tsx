import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Badge, Icon, IconButton, Text, TextField, Touchable, View } from '@/components/ui';
import { colors, radius, shadow, space } from '@/constants/theme';
import { useHeldStill } from '@/hooks/board/useHeldStill';
import { usePlan, useSetup } from '@/hooks/useProject';
import { searchBacklog, sortBacklog } from '@/models/board/backlog';
import type { Filter } from '@/models/plan/filters';

import { BacklogList } from './BacklogList';
import { useBoardTools } from './BoardContext';
import { usePane } from './drag/usePane';
import { TRAY } from './metrics';

interface Props {
  filter: Filter;
  width: number;
  /** Beside the board the tray is always open. Below it, it is a bar that `onToggle` opens. */
  open: boolean;
  onToggle?: () => void;
  /** Left out for someone who may add nothing. */
  onAdd?: () => void;
}

export const BacklogTray = memo(function BacklogTray(props: Props): ReactElement {
  const { filter, width, open, onToggle, onAdd } = props;
  const { t, drag } = useBoardTools();
  const setup = useSetup();
  const dragging = useStore(drag.state, ({ lifted }) => lifted !== null);
  const aimedAt = useStore(drag.state, ({ target, lifted }) => target === 'backlog' && Boolean(lifted?.held.from));
  const backlog = useHeldStill(
    usePlan((plan) => plan.backlog()),
    dragging,
  );
  const isWhole = usePlan((plan) => plan.isWhole);
  const [search, setSearch] = useState('');
  const searched = useDeferredValue(open ? search : '');
  const sorted = useMemo(() => sortBacklog(backlog), [backlog]);
  const shown = useMemo(() => searchBacklog(sorted, setup, filter, searched), [sorted, setup, filter, searched]);
  const frame = usePane({ cardAt: () => null, targetAt: () => 'backlog' });

  const heading = (
    <>
      {onToggle && <Icon name="file-tray-outline" />}
      <Text variant="small" bold style={styles.shrink}>
        {t(aimedAt ? 'board.drop.toBacklog' : 'board.backlog.title')}
      </Text>
      {isWhole && !aimedAt && <Badge label={String(shown.length)} />}
    </>
  );
  const emptyText = backlog.length > 0 ? 'noMatch' : onAdd ? 'empty' : 'emptyForReader';
  return (
    <View
      ref={frame}
      collapsable={false}
      role="region"
      aria-label={t('board.backlog.title')}
      style={[onToggle ? [styles.below, open && styles.raised] : [styles.beside, { width }], aimedAt && styles.aimedAt]}
    >
      {onToggle ? (
        <Touchable aria-expanded={open} onPress={onToggle} style={[styles.heading, styles.bar]}>
          {heading}
          <Icon name={open ? 'chevron-down' : 'chevron-up'} color={colors.text} />
        </Touchable>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {open && (
        <>
          <View style={[styles.tools, onToggle && styles.toolsInRow]}>
            {(backlog.length > 0 || search !== '') && (
              <TextField
                hideLabel
                label={t('board.backlog.search')}
                placeholder={t('board.backlog.search')}
                icon="search-outline"
                inputMode="search"
                autoCorrect={false}
                value={search}
                onChangeText={setSearch}
                style={onToggle && styles.grow}
              />
            )}
            {onAdd && <AddButton iconOnly={Boolean(onToggle) && backlog.length > 0} onPress={onAdd} />}
          </View>
          {shown.length > 0 ? (
            <BacklogList activities={shown} width={width} />
          ) : (
            <Text variant="small" secondary style={styles.empty}>
              {t(isWhole ? `board.backlog.${emptyText}` : 'common.loading')}
            </Text>
          )}
        </>
      )}
    </View>
  );
});

function AddButton({ iconOnly, onPress }: { iconOnly: boolean; onPress: () => void }): ReactElement {
  const label = useBoardTools().t('board.backlog.add');
  if (iconOnly) return <IconButton icon="add" label={label} onPress={onPress} style={styles.addIcon} />;
  return (
    <Touchable onPress={onPress} style={styles.add}>
      <Icon name="add" />
      <Text variant="small" secondary style={styles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  beside: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.surface, ...shadow },
  below: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  raised: { flex: 1, minHeight: 190 },
  aimedAt: { backgroundColor: colors.roundButton, boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 38, paddingHorizontal: TRAY.pad },
  bar: { minHeight: TRAY.bar, paddingHorizontal: space.lg },
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
  tools: { gap: TRAY.gap, paddingHorizontal: TRAY.pad, paddingBottom: TRAY.gap },
  toolsInRow: { flexDirection: 'row' },
  add: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: TRAY.pad,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.input,
  },
  addIcon: { backgroundColor: colors.roundButton },
  empty: { paddingHorizontal: TRAY.pad, paddingVertical: space.sm },
});
