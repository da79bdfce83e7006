import { type ReactElement, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton, Loading, showToast, useToastAboveKeyboard, View } from '@/components/ui';
import { colors, LARGE_TEXT, radius, shadow, space } from '@/constants/theme';
import { useBoardChoices } from '@/hooks/board/useBoardChoices';
import { useHeldStill } from '@/hooks/board/useHeldStill';
import { useLanes } from '@/hooks/board/useLanes';
import { useSelection } from '@/hooks/board/useSelection';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { firstOpenColumn } from '@/models/board/columns';
import { withLaneFor } from '@/models/board/lanes';
import type { Picks } from '@/models/board/selection';
import { filterSize } from '@/models/plan/filters';
import { live } from '@/models/plan/setup';
import type { Activity, Day, Week } from '@/models/types';

import { BacklogTray } from './backlog/BacklogTray';
import { BoardContext, type BoardTools } from './BoardContext';
import type { CardFace } from './cards/cardFace';
import { CardInHand } from './drag/CardInHand';
import { useDrag } from './drag/useDrag';
import { EmptyWeek, SetupNeeded } from './EmptyBoard';
import { Grid } from './grid/Grid';
import { ROOM_SCREEN, TRAY } from './metrics';
import { PpcSummary } from '@/components/insights/PpcSummary';
import { QuickAddBar } from './quickAdd/QuickAddBar';
import { SelectionBar } from './selection/SelectionBar';
import { ONE_TOOL_ROW, SpanSwitch, ViewChips, WeekSelector } from './tools/Toolbar';
import { useQuickAdd } from './quickAdd/useQuickAdd';

interface Props {
  shown: ShownWeek;
  /** Without a week, the board goes back to following the calendar. */
  onWeek(week?: Week): void;
  onOpen(activityId: string, week?: Week): void;
}

export function Board({ shown, onWeek, onOpen }: Props): ReactElement {
  const { week, weeks, thisWeek, today, days } = shown;
  const { t } = useTranslation();
  const format = useFormat();
  const short = useIsShort();
  // A short window has no room for the tray below the lanes.
  const wide = useIsWide() || short;
  const { left, right } = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - left - right;
  const setup = useSetup();
  const me = useMe();
  const choices = useBoardChoices();
  const { filter, grouping, span } = choices;
  const context = useMemo(
    () => ({ setup, me, weeks, thisWeek, grouping, filter }),
    [setup, me, weeks, thisWeek, grouping, filter],
  );
  const drag = useDrag(context);
  const held = useStore(drag.state, ({ lifted }) => lifted?.held);
  const board = useHeldStill(useLanes(context, today), held !== undefined);
  const lanes = useMemo(() => {
    const own = board?.lanes ?? [];
    return held && !held.from ? withLaneFor(held.activity, own, context) : own;
  }, [board, held, context]);
  const selection = useSelection(lanes, week, span);
  const selecting = selection.active;
  const quickAdd = useQuickAdd(weeks, filter, days.length);
  const { entry, available } = quickAdd;
  const [returnsToToday, setReturnsToToday] = useState(0);
  const addButton = useRef<NativeView>(null);

  // The lanes answer a change of filter first.
  const trayFilter = useDeferredValue(filter);
  // The lookahead needs the whole width, so there the tray is open only for as long as it is wanted.
  const [trayWanted, setTrayWanted] = useState(false);
  const keepsTray = wide && span === 1;
  const trayOpen = keepsTray ? (choices.trayOpen ?? width >= ROOM_SCREEN) : trayWanted;
  const lanesWidth = width - (wide ? (trayOpen ? TRAY.width : TRAY.rail) + 3 * space.md : space.md);
  const toggleTray = useLatestCallback(() =>
    keepsTray ? choices.choose('trayOpen', !trayOpen) : setTrayWanted(!trayOpen),
  );
  useToastAboveKeyboard(Boolean(entry));

  const laneField = grouping === 'company' ? 'companyId' : 'locationId';
  const openColumn = firstOpenColumn(days, today, setup.project);
  const addToLane = useLatestCallback((laneId: string, column: number) =>
    quickAdd.open({ [laneField]: laneId, column }),
  );
  const addToBacklog = useLatestCallback(() => {
    selection.end();
    quickAdd.open({ column: null });
  });
  const showWeek = useLatestCallback(onWeek);
  const showToday = useLatestCallback(() => {
    onWeek();
    setReturnsToToday(returnsToToday + 1);
  });

  const showWeekView = useLatestCallback((alone: Week) => {
    choices.choose('span', 1);
    onWeek(alone);
  });

  const select = (tapped: Picks): void => {
    if (tapped.size === 0) return showToast({ message: t('board.select.nothingThere') });
    quickAdd.close();
    selection.toggle(tapped);
  };
  const toggleSelecting = useLatestCallback(() => {
    quickAdd.close();
    return selecting ? selection.end() : selection.start();
  });
  const openActivity = useLatestCallback(onOpen);
  const pressCard = useLatestCallback(({ bar }: CardFace) =>
    selection.takesTap() ? select(selection.picksAt({ barKey: bar.key })) : onOpen(bar.activity.id, bar.lead.week),
  );
  const selectRows = useLatestCallback((rows: readonly Activity[]) =>
    select(new Map(rows.map(({ id }) => [id, null]))),
  );
  const pressRow = useLatestCallback((activity: Activity, at: Week | undefined, isSelectable: boolean) =>
    selection.takesTap() ? selectRows(isSelectable ? [activity] : []) : onOpen(activity.id, at),
  );
  const pressLane = useLatestCallback((laneId: string) =>
    selection.takesTap() ? select(selection.picksAt({ laneId })) : addToLane(laneId, openColumn),
  );
  const pressDay = useLatestCallback((day: Day) => {
    quickAdd.close();
    selection.toggleDay(day);
  });
  const { store } = selection;
  const tools = useMemo(
    (): BoardTools => ({
      t,
      drag,
      selection: store,
      openActivity,
      pressCard,
      pressRow,
      pressLane,
      pressDay,
      selectRows,
    }),
    [t, drag, store, openActivity, pressCard, pressRow, pressLane, pressDay, selectRows],
  );

  const openQuickAdd = useLatestCallback(() => {
    selection.end();
    quickAdd.open({ column: openColumn });
  });
  const add = useMemo(
    () =>
      available && (
        <IconButton
          ref={addButton}
          icon="add"
          label={t('board.add.open')}
          color={colors.onPrimary}
          onPress={openQuickAdd}
          style={styles.add}
        />
      ),
    [available, openQuickAdd, t],
  );
  // Where the tool bar is full, these stand in the folded tray.
  const trayTools = useMemo(
    () =>
      (short || !wide) && (
        <View style={[styles.trayTools, !short && styles.inBar]}>
          {!short && <SpanSwitch compact choices={choices} />}
          {add}
        </View>
      ),
    [short, wide, choices, add],
  );

  const filtered = filterSize(filter) > 0;
  const hasCards = lanes.some(({ bars }) => bars.length > 0);
  const missing =
    live(setup.companies).length === 0 ? 'noCompanies' : live(setup.locations).length === 0 ? 'noLocations' : null;
  const oneToolRow = short || width >= ONE_TOOL_ROW * fontScale;
  const largeText = fontScale > LARGE_TEXT;
  const chips = (
    <ViewChips
      {...{ week, choices, selecting }}
      onToday={showToday}
      onSelect={selection.available ? toggleSelecting : undefined}
    />
  );
  return (
    <BoardContext value={tools}>
      <View style={[styles.board, { marginLeft: left, marginRight: right }]}>
        <View style={[styles.toolbar, short && (selecting || entry ? styles.hidden : styles.lowToolbar)]}>
          <View style={[styles.toolRow, largeText && styles.wrapping]}>
            <WeekSelector shown={shown} onWeek={showWeek} />
            {oneToolRow && chips}
            <PpcSummary
              tally={board?.tally ?? null}
              running={week === thisWeek}
              name={
                span > 1 && week !== thisWeek
                  ? t('board.ppc.ofWeek', { start: format.day(days[0], 'd MMM') })
                  : undefined
              }
              filtered={filtered}
              style={[styles.ppc, oneToolRow ? styles.ppcBesideChips : largeText && !wide && styles.ppcBelow]}
            />
            {!trayTools && add}
          </View>
          {!oneToolRow && <View style={entry && !wide && styles.hidden}>{chips}</View>}
        </View>
        <QuickAddBar quickAdd={quickAdd} shown={shown} onClosed={() => addButton.current?.focus()} />
        <View style={wide ? [styles.besideTray, short && styles.toFoot] : styles.board}>
          <View style={[styles.lanes, !wide && styles.lanesOnPhone]}>
            {!board ? (
              <Loading />
            ) : missing && !hasCards ? (
              <SetupNeeded missing={missing} />
            ) : (
              <>
                <Grid
                  key={grouping}
                  {...{ lanes, shown, context, choices, selecting, returnsToToday }}
                  load={board}
                  onWeekView={showWeekView}
                  width={lanesWidth}
                  selectable={selection.available}
                  addingTo={entry && entry.column !== null ? entry[laneField] : null}
                  addingOn={entry?.column ?? null}
                  onAdd={available ? addToLane : undefined}
                />
                {!hasCards && !entry && !selecting && (wide || !trayOpen) && (
                  <EmptyWeek why={filtered ? 'filtered' : !available ? 'weekForReader' : span > 1 ? 'weeks' : 'week'} />
                )}
              </>
            )}
          </View>
          <BacklogTray
            filter={trayFilter}
            week={week}
            beside={wide}
            width={wide ? TRAY.width : width}
            open={trayOpen}
            onToggle={toggleTray}
            onAdd={available ? addToBacklog : undefined}
            tools={trayTools}
          />
        </View>
        {selecting && <SelectionBar {...{ selection, lanes, filter, week, width }} />}
      </View>
      <CardInHand context={context} />
    </BoardContext>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, position: 'relative' },
  hidden: { display: 'none' },
  toolbar: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
  lowToolbar: { paddingVertical: space.xs },
  toFoot: { paddingBottom: 0 },
  toolRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  ppcBelow: { width: '100%' },
  ppc: { marginLeft: 'auto' },
  ppcBesideChips: { flexShrink: 0, maxWidth: '28%' },
  besideTray: { flex: 1, flexDirection: 'row', gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md },
  lanes: { flex: 1.25, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.surface, ...shadow },
  lanesOnPhone: { marginLeft: space.md, borderRadius: 0, borderTopLeftRadius: radius.md },
  add: { backgroundColor: colors.primary },
  inBar: { paddingRight: space.sm },
  trayTools: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: 2 },
});
