import { type ReactElement, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Loading, RoundButton, useToastClearance, View } from '@/components/ui';
import { colors, radius, shadow, space } from '@/constants/theme';
import { useBoardChoices } from '@/hooks/board/useBoardChoices';
import { useHeldStill } from '@/hooks/board/useHeldStill';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useQuickAdd } from '@/components/board/useQuickAdd';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useWeekLanes } from '@/hooks/board/useWeekLanes';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { filterSize } from '@/models/plan/filters';
import { live } from '@/models/plan/setup';
import type { Week } from '@/models/types';

import { BacklogTray } from './BacklogTray';
import { BoardContext, type BoardTools } from './BoardContext';
import { CardInHand } from './drag/CardInHand';
import { useDrag } from './drag/useDrag';
import { EmptyWeek, SetupNeeded } from './EmptyBoard';
import { Grid } from './Grid';
import { TRAY } from './metrics';
import { PpcSummary } from './PpcSummary';
import { QuickAddBar } from './QuickAddBar';
import { ViewChips, WeekSelector } from './Toolbar';

interface Props {
  shown: ShownWeek;
  /** Without a week, the board goes back to following the calendar. */
  onWeek(week?: Week): void;
  onOpen(activityId: string): void;
}

export function Board({ shown, onWeek, onOpen }: Props): ReactElement {
  const { week, thisWeek, days, todayColumn } = shown;
  const { t } = useTranslation();
  const wide = useIsWide();
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const setup = useSetup();
  const me = useMe();
  const choices = useBoardChoices();
  const { filter, grouping, oneLine } = choices;
  const context = useMemo(() => ({ setup, me, week, grouping }), [setup, me, week, grouping]);
  const drag = useDrag(context);
  const dragging = useStore(drag.state, ({ lifted }) => lifted !== null);
  const weekLanes = useHeldStill(useWeekLanes(shown, choices), dragging);
  const quickAdd = useQuickAdd(week, filter);
  const { entry, available } = quickAdd;
  // The lanes answer a change of filter first.
  const trayFilter = useDeferredValue(filter);
  const [trayOpen, setTrayOpen] = useState(false);
  const [returnsToToday, setReturnsToToday] = useState(0);
  const addButton = useRef<NativeView>(null);
  useToastClearance(wide ? 0 : TRAY.bar + space.lg);

  const laneField = grouping === 'company' ? 'companyId' : 'locationId';
  const firstFreeDay = Math.max(todayColumn, 0);
  const addToLane = useLatestCallback((laneId: string, column: number = firstFreeDay) =>
    quickAdd.open({ [laneField]: laneId, column }),
  );
  const addToBacklog = useLatestCallback(() => quickAdd.open({ column: null }));
  const toggleTray = useLatestCallback(() => setTrayOpen(!trayOpen));
  const showWeek = useLatestCallback(onWeek);
  const showToday = useLatestCallback(() => {
    onWeek();
    setReturnsToToday(returnsToToday + 1);
  });
  const openActivity = useLatestCallback(onOpen);
  const tools = useMemo((): BoardTools => ({ t, drag, openActivity }), [t, drag, openActivity]);

  const filtered = filterSize(filter) > 0;
  const hasCards = weekLanes?.lanes.some(({ rows }) => rows.length > 0);
  const missing =
    live(setup.companies).length === 0 ? 'noCompanies' : live(setup.locations).length === 0 ? 'noLocations' : null;
  const chips = <ViewChips choices={choices} onToday={showToday} />;
  return (
    <BoardContext value={tools}>
      <View style={[styles.board, { marginLeft: left, marginRight: right }]}>
        <View style={styles.toolbar}>
          <View style={styles.toolRow}>
            <WeekSelector shown={shown} onWeek={showWeek} />
            {wide && chips}
            <PpcSummary
              tally={weekLanes?.tally ?? null}
              running={week === thisWeek}
              filtered={filtered}
              style={[styles.ppc, wide && styles.ppcWide]}
            />
          </View>
          {!wide && !entry && chips}
        </View>
        <QuickAddBar quickAdd={quickAdd} days={days} onClosed={() => addButton.current?.focus()} />
        {/* Before the lanes, so that the keyboard reaches it without passing every card. */}
        {available && (wide || !trayOpen) && (
          <RoundButton
            ref={addButton}
            icon="add"
            label={t('board.add.open')}
            onPress={() => quickAdd.open({ column: firstFreeDay })}
            style={[styles.add, wide && styles.addWide]}
          />
        )}
        <View style={wide ? styles.besideTray : styles.board}>
          <View style={[styles.lanes, !wide && styles.lanesOnPhone]}>
            {!weekLanes ? (
              <Loading />
            ) : missing && !hasCards ? (
              <SetupNeeded missing={missing} />
            ) : (
              <>
                <Grid
                  key={grouping}
                  {...{ shown, context, oneLine, returnsToToday }}
                  filterSize={filterSize(filter)}
                  lanes={weekLanes.lanes}
                  width={width - (wide ? TRAY.width + 3 * space.md : space.md)}
                  addingTo={entry && entry.column !== null ? entry[laneField] : null}
                  addingOn={entry?.column ?? null}
                  onAdd={available ? addToLane : undefined}
                />
                {!hasCards && !entry && (
                  <EmptyWeek why={filtered ? 'filtered' : available ? 'week' : 'weekForReader'} />
                )}
              </>
            )}
          </View>
          <BacklogTray
            filter={trayFilter}
            width={wide ? TRAY.width : width}
            open={wide || trayOpen}
            onToggle={wide ? undefined : toggleTray}
            onAdd={available ? addToBacklog : undefined}
          />
        </View>
      </View>
      <CardInHand />
    </BoardContext>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, position: 'relative' },
  toolbar: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
  toolRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  ppc: { marginLeft: 'auto' },
  ppcWide: { flexShrink: 0, maxWidth: '32%' },
  besideTray: { flex: 1, flexDirection: 'row', gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md },
  lanes: { flex: 1.25, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.surface, ...shadow },
  lanesOnPhone: { marginLeft: space.md, borderRadius: 0, borderTopLeftRadius: radius.md },
  add: { position: 'absolute', zIndex: 1, right: space.md, bottom: space.sm },
  addWide: { right: 28, bottom: 28 },
});
