import { memo, type ReactElement, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useReadOnly } from '@/hooks/useProject';
import type { DropContext } from '@/models/board/drop';
import type { Lane } from '@/models/board/lanes';
import { layOut, overlaps } from '@/models/board/layout';
import { canEditWorkOf } from '@/models/rights';
import { weekdayOf } from '@/models/weeks';

import { useBoardTools } from './BoardContext';
import { weekFaces } from './cardFace';
import { DayHeads } from './DayHeads';
import { DragSurface } from './drag/DragSurface';
import { DropPreview } from './drag/DropPreview';
import { gridPane } from './drag/gridPane';
import { usePane } from './drag/usePane';
import { LaneView } from './LaneView';
import { geometryFor, startsOn } from './metrics';
import { Scroller } from './scroll/Scroller';
import { useViewport } from './scroll/useViewport';
import { spacingFor } from './spacing';

interface Props {
  lanes: readonly Lane[];
  shown: ShownWeek;
  context: DropContext;
  width: number;
  oneLine: boolean;
  filterSize: number;
  /** Counts the taps on "Today". */
  homings: number;
  /** The lane and day that quick add is on. */
  addingTo: string | null;
  addingOn: number | null;
  /** Left out for someone who may add nothing. */
  onAdd?: (laneId: string, column?: number) => void;
}

/** The last lane can be scrolled clear of the round button. */
const END_ROOM = 40;

/** The days and lanes. Only what is near the viewport is drawn. */
export const Grid = memo(function Grid(props: Props): ReactElement {
  const { lanes, shown, context, width, oneLine, filterSize, homings, addingTo, addingOn, onAdd } = props;
  const { setup, me, grouping } = context;
  const { week, thisWeek, days, todayColumn } = shown;
  const { t, drag } = useBoardTools();
  const format = useFormat();
  const readOnly = useReadOnly();
  const { fontScale } = useWindowDimensions();
  const inHand = useStore(drag.state, ({ lifted }) => lifted?.held ?? null);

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
  const faceOf = useMemo(() => weekFaces({ setup, grouping, week, thisWeek }, t), [setup, grouping, week, thisWeek, t]);
  const layout = useMemo(
    () => layOut(lanes, spacingFor(geometry, faceOf, t, addingTo)),
    [lanes, geometry, faceOf, t, addingTo],
  );

  const viewport = useViewport(geometry.edges, layout.height, `${week} ${oneLine} ${filterSize}`);
  const { from, to, hiddenDays, scroller, onScroll } = viewport;
  const frame = usePane(
    gridPane({
      ...{ layout, geometry, viewport, faceOf },
      mayMove: ({ companyId }) => !readOnly && canEditWorkOf(setup, me, companyId),
    }),
  );

  // Yesterday shows beside today, since its work is what a foreman marks in the morning.
  const home = geometry.fitted ? 0 : geometry.edges[Math.max(todayColumn - (width > 2 * geometry.edges[1] ? 1 : 0), 0)];
  const homed = useRef('');
  useLayoutEffect(() => {
    // Effects run again when the user comes back from another tab, which must not scroll.
    const visit = `${week} ${homings} ${home}`;
    if (homed.current !== visit) scroller.current?.scrollTo({ x: home });
    homed.current = visit;
  }, [week, homings, home, scroller]);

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
          onScroll={onScroll}
          head={<DayHeads geometry={geometry} dayNames={dayNames} todayColumn={todayColumn} />}
        >
          {layout.lanes.map((placed) => {
            const { lane, top, height } = placed;
            const keepId = inHand?.from?.laneId === lane.id ? inHand.activity.id : null;
            if (!keepId && !overlaps(placed, from, to)) return null;
            return (
              <LaneView
                key={lane.id}
                {...{ placed, geometry, faceOf, dayNames, hiddenDays, keepId }}
                from={Math.max(from - top, 0)}
                to={Math.min(to - top, height)}
                chosenColumn={lane.id === addingTo ? addingOn : null}
                onAdd={mayAddTo(lane) ? onAdd : undefined}
              />
            );
          })}
          <DropPreview layout={layout} laneHead={geometry.laneHead} context={context} />
        </Scroller>
      </DragSurface>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
