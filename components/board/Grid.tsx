import { memo, type ReactElement, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { View } from '@/components/ui';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useReadOnly } from '@/hooks/useProject';
import type { DropContext } from '@/models/board/drop';
import type { Lane } from '@/models/board/lanes';
import { layOutWith, type Point } from '@/models/board/layout';
import { canEditWorkOf } from '@/models/plan/rights';
import { weekdayOf } from '@/models/plan/weeks';

import { useBoardTools } from './BoardContext';
import { weekFaces } from './cardFace';
import { DayHeads } from './DayHeads';
import { DragSurface } from './drag/DragSurface';
import { DropPreview } from './drag/DropPreview';
import { gridPane } from './drag/gridPane';
import { usePane } from './drag/usePane';
import { DrawnLanes } from './DrawnLanes';
import { geometryFor, startsOn } from './metrics';
import { Scroller } from './scroll/Scroller';
import type { ScrollerHandle } from './scroll/types';
import { useFirstView } from './scroll/useFirstView';
import { spacingFor } from './spacing';

interface Props {
  lanes: readonly Lane[];
  shown: ShownWeek;
  context: DropContext;
  width: number;
  oneLine: boolean;
  filterSize: number;
  /** Counts the taps on "Today". */
  returnsToToday: number;
  /** The lane and day that quick add is on. */
  addingTo: string | null;
  addingOn: number | null;
  /** Left out for someone who may add nothing. */
  onAdd?: (laneId: string, column?: number) => void;
}

/** The last lane can be scrolled clear of the round button. */
const END_ROOM = 40;

/** The days and lanes. */
export const Grid = memo(function Grid(props: Props): ReactElement {
  const { lanes, shown, context, width, oneLine, filterSize, returnsToToday, addingTo, addingOn, onAdd } = props;
  const { setup, me, grouping } = context;
  const { week, today, days, todayColumn } = shown;
  const { t } = useBoardTools();
  const format = useFormat();
  const readOnly = useReadOnly();
  const { fontScale } = useWindowDimensions();

  const dayNames = useMemo(() => days.map((day) => format.day(day, 'EEE d')), [days, format]);
  const idleWeekend = useMemo(
    () =>
      days.reduce(
        (bits, day, column) => (weekdayOf(day) % 6 === 0 && !startsOn(lanes, column) ? bits | (1 << column) : bits),
        0,
      ),
    [days, lanes],
  );
  const geometry = useMemo(
    () => geometryFor({ viewWidth: width, fontScale, oneLine, idleWeekend }),
    [width, fontScale, oneLine, idleWeekend],
  );
  const faceOf = useMemo(() => weekFaces({ setup, grouping, week, today }, t), [setup, grouping, week, today, t]);
  const layOut = useMemo(() => layOutWith(spacingFor(geometry, faceOf, t, addingTo)), [geometry, faceOf, t, addingTo]);

  const scroller = useRef<ScrollerHandle>(null);
  const [offset] = useState(() => createStore<Point>(() => ({ x: 0, y: 0 })));

  // Yesterday shows beside today, since its work is what a foreman marks in the morning.
  const homeColumn = Math.max(todayColumn - (width > 2 * geometry.edges[1] ? 1 : 0), 0);
  const home = Math.max(Math.min(geometry.edges[homeColumn], geometry.contentWidth - width), 0);
  const visit = `${week} ${returnsToToday} ${home}`;
  const homed = useRef('');
  useLayoutEffect(() => {
    // Effects run again when the user comes back from another tab, which must not scroll.
    if (homed.current !== visit && offset.getState().x !== home) scroller.current?.scrollTo({ x: home });
    homed.current = visit;
  }, [visit, home, offset]);

  const firstView = useFirstView({ offset, width, subject: `${week} ${oneLine} ${filterSize}`, visit, home });
  const until = firstView ? firstView.top + firstView.height : Infinity;
  const layout = useMemo(() => layOut(lanes, until), [layOut, lanes, until]);
  const frame = usePane(
    gridPane({
      ...{ layout, geometry, offset, faceOf },
      scrollTo: (to) => scroller.current?.scrollTo(to),
      mayMove: ({ companyId }) => !readOnly && canEditWorkOf(setup, me, companyId),
    }),
  );

  const mayAddTo = ({ id, deleted }: Lane): boolean =>
    !deleted && (grouping === 'location' || canEditWorkOf(setup, me, id));
  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <DragSurface style={styles.fill}>
        <Scroller
          ref={scroller}
          width={geometry.contentWidth}
          height={layout.height + (geometry.fitted ? 0 : END_ROOM)}
          sideways={!geometry.fitted}
          onScroll={(to) => offset.setState(to)}
          head={<DayHeads geometry={geometry} dayNames={dayNames} todayColumn={todayColumn} />}
        >
          <DrawnLanes
            {...{ layout, offset, firstView, geometry, faceOf, dayNames, addingTo, addingOn, mayAddTo, onAdd }}
          />
          <DropPreview layout={layout} laneHead={geometry.laneHead} context={context} />
        </Scroller>
      </DragSurface>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
