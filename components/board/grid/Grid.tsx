import { memo, type ReactElement, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { View } from '@/components/ui';
import type { BoardChoices } from '@/hooks/board/useBoardChoices';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useReadOnly } from '@/hooks/useProject';
import { idleColumns, type Load } from '@/models/board/columns';
import type { DropContext } from '@/models/board/drop';
import type { Lane } from '@/models/board/lanes';
import { layOutWith, type Point } from '@/models/board/layout';
import { filterSize } from '@/models/plan/filters';
import { canEditWorkOf } from '@/models/plan/rights';
import type { Week } from '@/models/types';

import { useBoardTools } from '../BoardContext';
import { boardFaces } from '../cards/cardFace';
import { DayHeads } from './DayHeads';
import { DayLines } from './DayLines';
import { DragSurface } from '../drag/DragSurface';
import { DropPreview } from '../drag/DropPreview';
import { gridPane } from '../drag/gridPane';
import { usePane } from '../drag/usePane';
import { DrawnLanes } from './DrawnLanes';
import { Scroller } from '../scroll/Scroller';
import type { ScrollerHandle } from '../scroll/types';
import { useFirstView } from '../scroll/useFirstView';
import { spacingFor } from './spacing';
import { useGeometry } from './useGeometry';
import { WeekHeads } from './WeekHeads';

interface Props {
  lanes: readonly Lane[];
  load: Load;
  shown: ShownWeek;
  context: DropContext;
  choices: BoardChoices;
  width: number;
  /** False for someone who may select nothing. */
  selectable: boolean;
  selecting: boolean;
  /** Counts the taps on "Today". */
  returnsToToday: number;
  /** The lane and day that quick add is on. */
  addingTo: string | null;
  addingOn: number | null;
  /** Left out for someone who may add nothing. */
  onAdd?: (laneId: string, column: number) => void;
  /** Leaves the lookahead for that week. */
  onWeekView(week: Week): void;
}

/** The days and lanes. */
export const Grid = memo(function Grid(props: Props): ReactElement {
  const { lanes, load, shown, context, choices, width, selectable, selecting } = props;
  const { returnsToToday, addingTo, addingOn, onAdd, onWeekView } = props;
  const { setup, me, grouping } = context;
  const { week, today, days, todayColumn } = shown;
  const { oneLine, span, daysOff, filter, choose } = choices;
  const { t } = useBoardTools();
  const format = useFormat();
  const readOnly = useReadOnly();
  const mayEdit = (companyId: string): boolean => !readOnly && canEditWorkOf(setup, me, companyId);

  const isLookahead = span > 1;
  const dayNames = useMemo(
    () => days.map((day) => format.day(day, isLookahead ? 'EEE d MMM' : 'EEE d')),
    [days, isLookahead, format],
  );
  const idle = useMemo(() => idleColumns(days, load.work, setup.project), [days, load, setup]);
  const faceOf = useMemo(
    () => boardFaces({ setup, grouping, today, isLookahead }, t, format),
    [setup, grouping, today, isLookahead, t, format],
  );
  const takesRoom = days.map((_, column) => daysOff || column === addingOn || !idle.includes(column));
  const room = { viewWidth: width, oneLine, span, shown: takesRoom, hasDaysOff: idle.length > 0, selecting };
  const geometry = useGeometry(room, lanes, faceOf);
  const layOut = useMemo(() => layOutWith(spacingFor(geometry, faceOf, t, addingTo)), [geometry, faceOf, t, addingTo]);

  const scroller = useRef<ScrollerHandle>(null);
  const [offset] = useState(() => createStore<Point>(() => ({ x: 0, y: 0 })));

  // Yesterday shows beside today, since its work is what a foreman marks in the morning.
  const { edges, dayWidth, contentWidth, sideways } = geometry;
  const yesterday = edges[Math.max(todayColumn, 0)] - (width > 2 * dayWidth ? dayWidth : 0);
  const home = sideways && !isLookahead ? Math.max(Math.min(yesterday, contentWidth - width), 0) : 0;
  const visit = `${week} ${span} ${today} ${returnsToToday} ${width}`;
  const homed = useRef('');
  useLayoutEffect(() => {
    // Effects run again when the user comes back from another tab, which must not scroll.
    if (homed.current !== visit && offset.getState().x !== home) scroller.current?.scrollTo({ x: home });
    homed.current = visit;
  }, [visit, home, offset]);

  const firstView = useFirstView({
    offset,
    width,
    subject: `${week} ${span} ${oneLine} ${filterSize(filter)}`,
    visit,
    home,
  });
  const until = firstView ? firstView.top + firstView.height : Infinity;
  const layout = useMemo(() => layOut(lanes, until), [layOut, lanes, until]);
  const frame = usePane(
    gridPane({
      ...{ layout, geometry, offset, faceOf },
      calendar: setup.project,
      scrollTo: (to) => scroller.current?.scrollTo(to),
      mayMove: ({ companyId }) => !selecting && mayEdit(companyId),
    }),
  );

  const mayAddTo = ({ id, deleted }: Lane): boolean => !deleted && (grouping === 'location' || mayEdit(id));
  const head = (
    <DayHeads
      {...{ geometry, shown, dayNames, selectable }}
      crew={load.crew}
      daysOff={[...new Set(idle.map((column) => format.day(days[column], 'EEE')))]}
      showsDaysOff={daysOff}
      onDaysOff={() => choose('daysOff', !daysOff)}
    >
      {isLookahead && <WeekHeads {...{ geometry, shown, lanes, mayEdit }} onWeek={onWeekView} />}
    </DayHeads>
  );
  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <DragSurface style={styles.fill}>
        <Scroller
          ref={scroller}
          width={contentWidth}
          height={layout.height}
          onScroll={(to) => offset.setState(to)}
          {...{ sideways, head }}
        >
          <View style={[styles.lines, { height: layout.height }]}>
            <DayLines geometry={geometry} shown={shown} />
          </View>
          <DrawnLanes
            {...{ layout, offset, firstView, geometry, faceOf, dayNames, addingTo, addingOn, mayAddTo, onAdd }}
          />
          <DropPreview layout={layout} laneHead={geometry.laneHead} context={context} />
        </Scroller>
      </DragSurface>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lines: { position: 'absolute', top: 0, left: 0, right: 0 },
});
