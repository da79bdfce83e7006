import { memo, type ReactElement, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { View } from '@/components/ui';
import { size } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useMe, useProjectState, useReadOnly, useSetup } from '@/hooks/useProject';
import { type BacklogGroup, type GroupedBacklog, promisableIn } from '@/models/board/backlogGroups';
import { heldFromBacklog } from '@/models/board/drop';
import { edit, restore } from '@/models/changes/drafts';
import { firstOpenDay } from '@/models/moves/suggestions';
import type { Activity, Week } from '@/models/types';

import { useBoardTools } from '../BoardContext';
import { DragSurface } from '../drag/DragSurface';
import { usePane } from '../drag/usePane';
import { TRAY } from '../metrics';
import { BacklogCard, LiftedBacklogCard } from './BacklogCard';
import { GroupHeading } from './GroupHeading';
import { type BacklogRow, useBacklogRows } from './useBacklogRows';

interface Props {
  groups: GroupedBacklog;
  openGroups: Record<BacklogGroup, boolean>;
  onToggle(group: BacklogGroup): void;
  week: Week;
  width: number;
}

/** How many more rows the list takes on each time its end comes near. */
const PAGE = 40;
const ROWS_IN_VIEW = { beside: 14, below: 5 };
const keyOf = ({ key }: BacklogRow): string => key;

export const BacklogList = memo(function BacklogList({
  groups,
  openGroups,
  onToggle,
  week,
  width,
}: Props): ReactElement {
  const { t } = useBoardTools();
  const actions = useActivityActions();
  const wide = useIsWide();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const today = useProjectState((state) => state.today);
  const scrolled = useRef(0);
  const cardWidth = width - 2 * TRAY.pad;
  const [limit, setLimit] = useState(PAGE);
  const rows = useBacklogRows(groups, openGroups, cardWidth, limit);

  const canPromise = !readOnly && firstOpenDay(week, setup.project, today) !== undefined;
  const promisable = (group: BacklogGroup): Activity[] =>
    canPromise && (group === 'missed' || group === 'planned') ? promisableIn(groups[group], week, setup, me) : [];
  const promiseAll = useLatestCallback((group: BacklogGroup) =>
    (group === 'missed' ? actions.carryAll : actions.commitAll)(promisable(group), week),
  );

  const pressSide = useLatestCallback((id: string) => {
    const { card } = rows.find((row) => row.card?.entry.activity.id === id) ?? {};
    if (!card) return;
    const { activity, miss } = card.entry;
    const dismissing = card.side === 'dismiss';
    const draft = miss ? edit(activity, { dismissedMiss: dismissing ? miss.promise.week : null }) : restore(activity);
    const message = t(dismissing ? 'moves.done.dismissed' : 'moves.done.restored', { title: activity.title });
    return actions.save(draft ? [draft] : [], { message });
  });

  const frame = usePane({
    cardAt(point) {
      const y = point.y + scrolled.current;
      const { card, top = 0 } = rows.find((row) => y >= row.top && y < row.top + row.length) ?? {};
      if (!card?.canEdit || card.entry.activity.deleted) return null;
      return {
        held: heldFromBacklog(card.entry.activity),
        drawing: <LiftedBacklogCard {...card.face} />,
        box: { left: TRAY.pad, top: top - scrolled.current, width: cardWidth, height: card.height },
      };
    },
    targetAt: () => 'backlog',
  });

  const drawRow = ({ item: { group, length, card } }: ListRenderItemInfo<BacklogRow>): ReactElement =>
    card ? (
      <BacklogCard
        {...card.face}
        id={card.entry.activity.id}
        height={card.height}
        side={card.side}
        onSide={pressSide}
      />
    ) : (
      <GroupHeading
        {...{ group, onToggle }}
        count={groups[group].length}
        open={openGroups[group]}
        height={length}
        onPromise={promisable(group).length > 0 ? promiseAll : undefined}
      />
    );

  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <DragSurface style={styles.fill}>
        <FlatList
          data={rows}
          keyExtractor={keyOf}
          renderItem={drawRow}
          getItemLayout={(_, index) => ({ index, offset: rows[index].top, length: rows[index].length })}
          initialNumToRender={wide ? ROWS_IN_VIEW.beside : ROWS_IN_VIEW.below}
          maxToRenderPerBatch={6}
          windowSize={3}
          onEndReached={() => rows.length >= limit && setLimit(limit + PAGE)}
          onEndReachedThreshold={2}
          onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={styles.list}
          testID="backlog-list"
        />
      </DragSurface>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Room to scroll the last card clear of a toast.
  list: { paddingBottom: size.roundButton + 2 * TRAY.gap },
});
