import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { View } from '@/components/ui';
import { size } from '@/constants/theme';
import { useMe, useProjectState, useReadOnly, useSetup } from '@/hooks/useProject';
import { heldFromBacklog } from '@/models/board/drop';
import { type Box, contains } from '@/models/board/layout';
import { canEditWorkOf } from '@/models/plan/rights';
import type { Activity } from '@/models/types';

import { ActivityCard, LiftedCard } from './ActivityCard';
import { useBoardTools } from './BoardContext';
import { backlogFaces, type CardFace, type CardFit, fitOf } from './cardFace';
import { DragSurface } from './drag/DragSurface';
import { usePane } from './drag/usePane';
import { TRAY } from './metrics';

interface Props {
  activities: readonly Activity[];
  width: number;
}

interface Row {
  activity: Activity;
  face: CardFace;
  fit: CardFit;
  box: Box;
}

/** How many more cards the list takes on each time its end comes near. */
const PAGE = 40;
const keyOf = ({ face }: Row): string => face.id;

export const BacklogList = memo(function BacklogList({ activities, width }: Props): ReactElement {
  const { t } = useBoardTools();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const { fontScale } = useWindowDimensions();
  const scrolled = useRef(0);
  const cardWidth = width - 2 * TRAY.pad;
  const faceOf = useMemo(() => backlogFaces(setup, t), [setup, t]);

  // Sizing thousands of cards would hold up the board, so the list grows as it is scrolled.
  const [pages, setPages] = useState(1);
  const rows = useMemo(() => {
    let top = 0;
    return activities.slice(0, pages * PAGE).map((activity): Row => {
      const face = faceOf(activity);
      const fit = fitOf(face, cardWidth, fontScale);
      const box = { left: TRAY.pad, top, width: cardWidth, height: fit.height };
      top += fit.height + TRAY.gap;
      return { activity, face, fit, box };
    });
  }, [activities, pages, faceOf, cardWidth, fontScale]);

  const frame = usePane({
    cardAt({ x, y }) {
      const row = rows.find(({ box }) => contains(box, { x, y: y + scrolled.current }));
      if (!row || readOnly || !canEditWorkOf(setup, me, row.activity.companyId)) return null;
      const { activity, face, fit, box } = row;
      const drawing = <LiftedCard face={face} fit={fit} />;
      return { drawing, held: heldFromBacklog(activity), box: { ...box, top: box.top - scrolled.current } };
    },
    targetAt: () => 'backlog',
  });

  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <DragSurface style={styles.fill}>
        <FlatList
          data={rows}
          keyExtractor={keyOf}
          renderItem={drawRow}
          getItemLayout={(_, index) => ({
            index,
            offset: rows[index].box.top,
            length: rows[index].box.height + TRAY.gap,
          })}
          initialNumToRender={8}
          maxToRenderPerBatch={4}
          windowSize={3}
          onEndReached={() => rows.length < activities.length && setPages(pages + 1)}
          onEndReachedThreshold={2}
          onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          testID="backlog-list"
        />
      </DragSurface>
    </View>
  );
});

const drawRow = ({ item: { face, fit, box } }: ListRenderItemInfo<Row>): ReactElement => (
  <BacklogCard face={face} fit={fit} width={box.width} />
);

const BacklogCard = memo(function BacklogCard(props: Pick<Row, 'face' | 'fit'> & { width: number }): ReactElement {
  const { face, fit } = props;
  const pending = useProjectState((state) => state.pendingIds.has(face.id));
  const inHand = useStore(useBoardTools().drag.state, ({ lifted }) => lifted?.held.activity.id === face.id);
  return (
    <View style={[styles.slot, { height: fit.height }]}>
      <ActivityCard {...props} {...{ pending, inHand }} left={0} top={0} height={fit.height} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingBottom: size.roundButton + 2 * TRAY.gap },
  slot: { position: 'relative', marginHorizontal: TRAY.pad, marginBottom: TRAY.gap },
});
