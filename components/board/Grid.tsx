import { memo, type ReactElement, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { View } from '@/components/ui';
import type { BoardChoices } from '@/hooks/board/useBoardChoices';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useReadOnly } from '@/hooks/useProject';
import { idleColumns } from '@/models/board/columns';
import type { DropContext } from '@/models/board/drop';
import type { Lane } from '@/models/board/lanes';
import { layOutWith, type Point } from '@/models/board/layout';
import { filterSize } from '@/models/plan/filters';
import { canEditWorkOf } from '@/models/plan/rights';

import { useBoardTools } from './BoardContext';
import { weekFaces } from './cardFace';
import { DayHeads, DayLines } from './DayHeads';
import { DragSurface } from './drag/DragSurface';
import { DropPreview } from './drag/DropPreview';
import { gridPane } from './drag/gridPane';
import { usePane } from './drag/usePane';
import { DrawnLanes } from './DrawnLanes';
import { Scroller } from './scroll/Scroller';
import type { ScrollerHandle } from './scroll/types';
import { useFirstView } from './scroll/useFirstView';
import { spacingFor } from './spacing';
import { useGeometry } from './useGeometry';

interface Props {
  lanes: readonly Lane[];
  crew: readonly number[];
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
}

/** The last lane can be scrolled clear of the round button. */
const END_ROOM = 40;

/** The days and lanes. */
export const Grid = memo(function Grid(props: Props): ReactElement {
  const { lanes, crew, shown, context, choices, width, selectable, selecting } = props;
  const { returnsToToday, addingTo, addingOn, onAdd } = props;
  const { setup, me, grouping } = context;
  const { week, today, days, worked, todayColumn } = shown;
  const { oneLine, daysOff, filter, choose } = choices;
  const { t } = useBoardTools();
  const format = useFormat();
  const readOnly = useReadOnly();
  const mayEdit = (companyId: string): boolean => !readOnly && canEditWorkOf(setup, me, companyId);

  const dayNames = useMemo(() => days.map((day) => format.day(day, 'EEE d')), [days, format]);
  const idle = useMemo(() => idleColumns(days, lanes, setup.project), [days, lanes, setup]);
  const faceOf = useMemo(() => weekFaces({ setup, grouping, week, today }, t), [setup, grouping, week, today, t]);
  const takesRoom = days.map((_, column) => daysOff || column === addingOn || !idle.includes(column));
  const room = { viewWidth: width, oneLine, shown: takesRoom, hasDaysOff: idle.length > 0, selecting };
  const geometry = useGeometry(room, lanes, faceOf);
  const layOut = useMemo(() => layOutWith(spacingFor(geometry, faceOf, t, addingTo)), [geometry, faceOf, t, addingTo]);

  const scroller = useRef<ScrollerHandle>(null);
  const [offset] = useState(() => createStore<Point>(() => ({ x: 0, y: 0 })));

  // Yesterday shows beside today, since its work is what a foreman marks in the morning.
  const { edges, dayWidth, contentWidth, sideways } = geometry;
  const yesterday = edges[Math.max(todayColumn, 0)] - (width > 2 * dayWidth ? dayWidth : 0);
  const home = sideways ? Math.max(Math.min(yesterday, contentWidth - width), 0) : 0;
  const visit = `${week} ${today} ${returnsToToday} ${width}`;
  const homed = useRef('');
  useLayoutEffect(() => {
    // Effects run again when the user comes back from another tab, which must not scroll.
    if (homed.current !== visit && offset.getState().x !== home) scroller.current?.scrollTo({ x: home });
    homed.current = visit;
  }, [visit, home, offset]);

  const firstView = useFirstView({ offset, width, subject: `${week} ${oneLine} ${filterSize(filter)}`, visit, home });
  const until = firstView ? firstView.top + firstView.height : Infinity;
  const layout = useMemo(() => layOut(lanes, until), [layOut, lanes, until]);
  const frame = usePane(
    gridPane({
      ...{ layout, geometry, offset, faceOf },
      scrollTo: (to) => scroller.current?.scrollTo(to),
      mayMove: ({ companyId }) => !selecting && mayEdit(companyId),
    }),
  );

  const mayAddTo = ({ id, deleted }: Lane): boolean => !deleted && (grouping === 'location' || mayEdit(id));
  const head = (
    <DayHeads
      {...{ geometry, dayNames, todayColumn, crew, selectable }}
      daysOff={idle.map((column) => format.day(days[column], 'EEE'))}
      showsDaysOff={daysOff}
      onDaysOff={() => choose('daysOff', !daysOff)}
    />
  );
  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <DragSurface style={styles.fill}>
        <Scroller
          ref={scroller}
          width={contentWidth}
          height={layout.height + (sideways ? END_ROOM : 0)}
          onScroll={(to) => offset.setState(to)}
          {...{ sideways, head }}
        >
          <View style={[styles.lines, { height: layout.height }]}>
            <DayLines geometry={geometry} worked={worked} />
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
