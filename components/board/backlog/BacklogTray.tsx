import {
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, SearchField, Text, View } from '@/components/ui';
import { colors, radius, shadow, space } from '@/constants/theme';
import { useHeldStill } from '@/hooks/board/useHeldStill';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePlan, useProjectState } from '@/hooks/useProject';
import { countWaiting, searchBacklog, searchPlan, startsOpen } from '@/models/board/backlog';
import { BACKLOG_GROUPS, type BacklogGroup, groupBacklog, type GroupedBacklog } from '@/models/board/backlogGroups';
import type { Filter } from '@/models/plan/filters';
import type { Week } from '@/models/types';

import { BacklogList } from './BacklogList';
import { TrayHead } from './TrayHead';
import { useBoardTools } from '../BoardContext';
import { usePane } from '../drag/usePane';
import { TRAY } from '../metrics';

interface Props {
  filter: Filter;
  /** The week that the board shows. */
  week: Week;
  width: number;
  /** Beside the board, or else below it. */
  beside: boolean;
  open: boolean;
  onToggle: () => void;
  /** Left out for someone who may add nothing. */
  onAdd?: () => void;
  /** Shown in its bar or rail while it is folded. */
  tools?: ReactNode;
}

type OpenGroups = Record<BacklogGroup, boolean>;

const isEmpty = (groups: GroupedBacklog): boolean => BACKLOG_GROUPS.every((group) => groups[group].length === 0);

/** A folded tray shows only a count, which can follow the lanes. An open one has buttons that act on its rows. */
function useLaterIf<Value>(isFolded: boolean, value: Value): Value {
  const deferred = useDeferredValue(value);
  return isFolded ? deferred : value;
}

export const BacklogTray = memo(function BacklogTray(props: Props): ReactElement {
  const { filter, width, beside, open, onToggle, onAdd, tools } = props;
  const { t, drag } = useBoardTools();
  const dragging = useStore(drag.state, ({ lifted }) => lifted !== null);
  const aimedAt = useStore(drag.state, ({ target, lifted }) => target === 'backlog' && Boolean(lifted?.held.card));
  const thisWeek = useProjectState((state) => state.thisWeek);
  const latest = useHeldStill(
    usePlan((whole) => whole),
    dragging,
  );
  const plan = useLaterIf(!open, latest);
  const week = useLaterIf(!open, props.week);
  const { setup, isWhole } = plan;
  const [search, setSearch] = useState('');
  const searched = useDeferredValue(open ? search.trim() : '');
  const all = useMemo(() => groupBacklog(plan, week, thisWeek, setup.project), [plan, week, thisWeek, setup]);
  // Reading the whole plan again can wait until an edit has been drawn.
  const planToSearch = useDeferredValue(searched ? plan : null) ?? plan;
  const foundIds = useMemo(() => searchPlan(planToSearch, searched), [planToSearch, searched]);
  const groups = useMemo(
    () => searchBacklog(all, plan, filter, searched, foundIds),
    [all, plan, filter, searched, foundIds],
  );
  const frame = usePane({ cardAt: () => null, targetAt: () => 'backlog' });

  const [chosen, setChosen] = useState<Partial<OpenGroups>>({});
  const openGroups = useMemo(() => {
    const isOpen = (group: BacklogGroup): boolean => chosen[group] ?? (searched !== '' || startsOpen(group, groups));
    return Object.fromEntries(BACKLOG_GROUPS.map((group) => [group, isOpen(group)])) as OpenGroups;
  }, [chosen, searched, groups]);
  const toggleGroup = useLatestCallback((group: BacklogGroup) => setChosen({ ...chosen, [group]: !openGroups[group] }));

  // Below the board a keyboard would cover the search, so the tray rises over the lanes until they are needed again.
  const [searching, setSearching] = useState(false);
  if (searching && (dragging || !open || beside)) setSearching(false);
  useLayoutEffect(() => {
    if (drag.state.getState().lifted) for (const pane of drag.panes) pane.measure();
  }, [drag, searching]);
  useEffect(() => (searching ? Keyboard.dismiss : undefined), [searching]);

  function add(): void {
    setSearching(false);
    setChosen({ ...chosen, undated: true });
    onAdd?.();
  }

  const emptyText = !isEmpty(all) || searched ? 'noMatch' : onAdd ? 'empty' : 'emptyForReader';
  return (
    <View
      ref={frame}
      collapsable={false}
      role="region"
      aria-label={t('moves.backlog.title')}
      style={[
        beside ? [styles.beside, { width: open ? width : TRAY.rail }] : [styles.below, open && styles.raised],
        searching && styles.overLanes,
        aimedAt && styles.aimedAt,
      ]}
    >
      <TrayHead {...{ open, beside, aimedAt, onToggle, tools }} count={isWhole ? countWaiting(groups) : null} />
      {open && (
        <>
          <View style={styles.tools}>
            <SearchField
              label={t('moves.backlog.search')}
              value={search}
              onChangeText={(text) => {
                setSearch(text);
                setChosen({});
              }}
              onFocus={() => setSearching(!beside)}
              onSubmitEditing={() => setSearching(false)}
              style={styles.grow}
            />
            {onAdd && (
              <Button
                variant="secondary"
                label={t('common.add')}
                aria-label={t('moves.backlog.add')}
                onPress={add}
                style={styles.add}
              />
            )}
          </View>
          {/* A part of the plan would offer to carry or commit only some of the work. */}
          {isWhole && !isEmpty(groups) ? (
            <BacklogList {...{ plan, groups, openGroups, week, width }} onToggle={toggleGroup} />
          ) : (
            <Text variant="small" secondary style={styles.empty}>
              {t(isWhole ? `moves.backlog.${emptyText}` : 'common.loading')}
            </Text>
          )}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  beside: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.surface, ...shadow },
  below: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  raised: { flex: 1, minHeight: 190 },
  overLanes: { position: 'absolute', inset: 0, zIndex: 3 },
  aimedAt: { backgroundColor: colors.roundButton, boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  grow: { flex: 1 },
  tools: { flexDirection: 'row', gap: TRAY.gap, paddingHorizontal: TRAY.pad, paddingBottom: 6 },
  add: { paddingHorizontal: space.sm },
  empty: { paddingHorizontal: TRAY.pad, paddingVertical: space.sm },
});
