import { type ReactElement, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Loading, RoundButton, showToast, useToastAtTop, useToastClearance, View } from '@/components/ui';
import { colors, LARGE_TEXT, radius, shadow, space } from '@/constants/theme';
import { useBoardChoices } from '@/hooks/board/useBoardChoices';
import { useHeldStill } from '@/hooks/board/useHeldStill';
import { useSelection } from '@/hooks/board/useSelection';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useWeekLanes } from '@/hooks/board/useWeekLanes';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { firstOpenColumn } from '@/models/board/columns';
import { withLaneFor } from '@/models/board/lanes';
import type { Picked } from '@/models/board/selection';
import { filterSize } from '@/models/plan/filters';
import { live } from '@/models/plan/setup';
import type { Week } from '@/models/types';

import { BacklogTray } from './BacklogTray';
import { BoardContext, type BoardTools } from './BoardContext';
import { CardInHand } from './drag/CardInHand';
import { useDrag } from './drag/useDrag';
import { EmptyWeek, SetupNeeded } from './EmptyBoard';
import { Grid } from './Grid';
import { ROOM_SCREEN, TRAY } from './metrics';
import { PpcSummary } from './PpcSummary';
import { QuickAddBar } from './QuickAddBar';
import { SelectionBar, selectionBarHeight } from './SelectionBar';
import { ONE_TOOL_ROW, ViewChips, WeekSelector } from './Toolbar';
import { useQuickAdd } from './useQuickAdd';

interface Props {
  shown: ShownWeek;
  /** Without a week, the board goes back to following the calendar. */
  onWeek(week?: Week): void;
  onOpen(activityId: string): void;
}

export function Board({ shown, onWeek, onOpen }: Props): ReactElement {
  const { week, thisWeek, today, days, worked } = shown;
  const { t } = useTranslation();
  const short = useIsShort();
  const isWide = useIsWide();
  const { left, right } = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - left - right;
  const setup = useSetup();
  const me = useMe();
  const choices = useBoardChoices();
  const { filter, grouping } = choices;
  const context = useMemo(() => ({ setup, me, week, grouping, filter }), [setup, me, week, grouping, filter]);
  const drag = useDrag(context);
  const held = useStore(drag.state, ({ lifted }) => lifted?.held);
  const weekLanes = useHeldStill(useWeekLanes(context, thisWeek), held !== undefined);
  const lanes = useMemo(() => {
    const own = weekLanes?.lanes ?? [];
    return held && !held.from ? withLaneFor(held.activity, own, context) : own;
  }, [weekLanes, held, context]);
  const selection = useSelection(lanes, week);
  const selecting = selection.active;
  // A short window has no room for the tray below the lanes, and needs its whole width for the selection's buttons.
  const wide = short ? !selecting : isWide;
  const quickAdd = useQuickAdd(week, filter, days.length);
  const { entry, available } = quickAdd;
  const [returnsToToday, setReturnsToToday] = useState(0);
  const addButton = useRef<NativeView>(null);

  // The lanes answer a change of filter first.
  const trayFilter = useDeferredValue(filter);
  const [trayRaised, setTrayRaised] = useState(false);
  const trayOpen = wide ? (choices.trayOpen ?? width >= ROOM_SCREEN) : trayRaised;
  const lanesWidth = width - (wide ? (trayOpen ? TRAY.width : TRAY.rail) + 3 * space.md : space.md);
  const toggleTray = useLatestCallback(() => (wide ? choices.choose('trayOpen', !trayOpen) : setTrayRaised(!trayOpen)));
  // On a phone the foot of the screen holds cards to drag, or the keyboard.
  useToastAtTop(!wide || short);
  useToastClearance(wide && selecting ? selectionBarHeight(lanesWidth) + space.md : 0);

  const laneField = grouping === 'company' ? 'companyId' : 'locationId';
  const openColumn = firstOpenColumn(days, today, setup.project);
  const addToLane = useLatestCallback((laneId: string, column: number) =>
    quickAdd.open({ [laneField]: laneId, column }),
  );
  const addToBacklog = useLatestCallback(() => quickAdd.open({ column: null }));
  const showWeek = useLatestCallback(onWeek);
  const showToday = useLatestCallback(() => {
    onWeek();
    setReturnsToToday(returnsToToday + 1);
  });

  const select = (picked: Picked): void => {
    if (selection.cardsIn(picked).length === 0) return showToast({ message: t('board.select.nothingThere') });
    quickAdd.close();
    selection.toggle(picked);
  };
  const toggleSelecting = useLatestCallback(() => {
    quickAdd.close();
    return selecting ? selection.end() : selection.start();
  });
  const openActivity = useLatestCallback(onOpen);
  const pressCard = useLatestCallback((id: string) => (selection.takesTap() ? select({ activityId: id }) : onOpen(id)));
  const pressLane = useLatestCallback((laneId: string) =>
    selection.takesTap() ? select({ laneId }) : addToLane(laneId, openColumn),
  );
  const pressDay = useLatestCallback((column: number) => select({ column, worked: worked[column] }));
  const { selectedIds } = selection;
  const tools = useMemo(
    (): BoardTools => ({ t, drag, selectedIds, openActivity, pressCard, pressLane, pressDay }),
    [t, drag, selectedIds, openActivity, pressCard, pressLane, pressDay],
  );

  const filtered = filterSize(filter) > 0;
  const hasCards = lanes.some(({ rows }) => rows.length > 0);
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
              tally={weekLanes?.tally ?? null}
              running={week === thisWeek}
              filtered={filtered}
              style={[styles.ppc, oneToolRow ? styles.ppcBesideChips : largeText && !wide && styles.ppcBelow]}
            />
          </View>
          {!oneToolRow && <View style={entry && !wide && styles.hidden}>{chips}</View>}
        </View>
        <QuickAddBar quickAdd={quickAdd} days={days} onClosed={() => addButton.current?.focus()} />
        {/* Before the lanes, so that the keyboard reaches it without passing every card. */}
        {available && !selecting && ((wide && !short) || !trayOpen) && (
          <RoundButton
            ref={addButton}
            icon="add"
            label={t('board.add.open')}
            onPress={() => quickAdd.open({ column: openColumn })}
            style={[
              styles.add,
              wide && (trayOpen ? styles.addInTray : short ? styles.addBesideRail : styles.addOnRail),
            ]}
          />
        )}
        <View style={wide ? [styles.besideTray, short && styles.toFoot] : styles.board}>
          <View style={[styles.lanes, !wide && styles.lanesOnPhone]}>
            {!weekLanes ? (
              <Loading />
            ) : missing && !hasCards ? (
              <SetupNeeded missing={missing} />
            ) : (
              <>
                <Grid
                  key={grouping}
                  {...{ lanes, shown, context, choices, selecting, returnsToToday }}
                  crew={weekLanes.crew}
                  width={lanesWidth}
                  selectable={selection.available}
                  addingTo={entry && entry.column !== null ? entry[laneField] : null}
                  addingOn={entry?.column ?? null}
                  onAdd={available ? addToLane : undefined}
                />
                {!hasCards && !entry && !selecting && (wide || !trayOpen) && (
                  <EmptyWeek why={filtered ? 'filtered' : available ? 'week' : 'weekForReader'} />
                )}
              </>
            )}
            {selecting && wide && <SelectionBar selection={selection} width={lanesWidth} />}
          </View>
          {selecting && !wide ? (
            <SelectionBar selection={selection} width={width} />
          ) : (
            <BacklogTray
              filter={trayFilter}
              week={week}
              beside={wide}
              width={wide ? TRAY.width : width}
              open={trayOpen}
              onToggle={toggleTray}
              onAdd={available ? addToBacklog : undefined}
            />
          )}
        </View>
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
  add: { position: 'absolute', zIndex: 1, right: space.md, bottom: space.sm },
  addInTray: { right: 28, bottom: 28 },
  addBesideRail: { right: TRAY.rail + 2 * space.md + space.xs },
  addOnRail: { right: space.sm, bottom: 20 },
});
