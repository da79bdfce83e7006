import { memo, type ReactElement, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { View } from '@/components/ui';
import { size } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useMe, useProjectState, useReadOnly } from '@/hooks/useProject';
import {
  type BacklogGroup,
  type GroupedBacklog,
  promisableIn,
  weekToDismiss,
  weekToOpen,
} from '@/models/board/backlogGroups';
import { heldFromBacklog } from '@/models/board/drop';
import { edit, restore } from '@/models/changes/drafts';
import type { PlanView } from '@/models/moves/moveTypes';
import { canEditWorkOf } from '@/models/plan/rights';
import { firstOpenDay } from '@/models/moves/suggestions';
import type { Activity, Week } from '@/models/types';

import { useBoardTools } from '../BoardContext';
import { DragSurface } from '../drag/DragSurface';
import { usePane } from '../drag/usePane';
import { TRAY } from '../metrics';
import { BacklogCard, LiftedBacklogCard } from './BacklogCard';
import { type GroupAction, GroupHeading } from './GroupHeading';
import { type BacklogRow, type CardRow, useBacklogRows } from './useBacklogRows';

interface Props {
  plan: PlanView;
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
  plan,
  groups,
  openGroups,
  onToggle,
  week,
  width,
}: Props): ReactElement {
  const { t, selection, pressRow, selectRows } = useBoardTools();
  const selecting = useStore(selection, ({ picks }) => picks !== null);
  const actions = useActivityActions();
  const wide = useIsWide();
  const { setup } = plan;
  const me = useMe();
  const readOnly = useReadOnly();
  const today = useProjectState((state) => state.today);
  const scrolled = useRef(0);
  const cardWidth = width - 2 * TRAY.pad;
  const [limit, setLimit] = useState(PAGE);
  const rows = useBacklogRows(groups, openGroups, cardWidth, limit, { plan, today });

  const canPromise = !readOnly && firstOpenDay(week, setup.project, today) !== undefined;
  const promisable = (group: BacklogGroup): Activity[] =>
    canPromise && (group === 'missed' || group === 'planned') ? promisableIn(groups[group], week, setup, me) : [];
  const selectable = (group: BacklogGroup): Activity[] =>
    (group === 'deleted' || group === 'elsewhere' ? [] : groups[group])
      .map(({ activity }) => activity)
      .filter(({ companyId }) => canEditWorkOf(setup, me, companyId));
  const actionOf = (group: BacklogGroup): GroupAction | undefined => {
    if ((selecting ? selectable : promisable)(group).length === 0) return undefined;
    return selecting ? 'selectAll' : group === 'missed' ? 'carryAll' : 'commitAll';
  };
  const pressAction = useLatestCallback((group: BacklogGroup) => {
    const action = actionOf(group);
    return action === 'selectAll' ? selectRows(selectable(group)) : action && actions[action](promisable(group), week);
  });

  const cardOf = (rowKey: string): CardRow | undefined => rows.find(({ key }) => key === rowKey)?.card;
  const pressCard = useLatestCallback((rowKey: string) => {
    const card = cardOf(rowKey);
    if (card) pressRow(card.entry.activity, weekToOpen(card.entry, setup.project), card.movable);
  });
  const pressSide = useLatestCallback((rowKey: string) => {
    const card = cardOf(rowKey);
    if (!card) return;
    const { group, activity } = card.entry;
    const dismissedMiss = card.side === 'dismiss' ? weekToDismiss(card.entry, setup.project) : null;
    const draft = group === 'deleted' ? restore(activity) : edit(activity, { dismissedMiss });
    const done = !dismissedMiss
      ? 'moves.done.restored'
      : group === 'missed'
        ? 'moves.done.dismissed'
        : 'board.dismissed';
    return actions.save(draft ? [draft] : [], { message: t(done, { title: activity.title }) });
  });

  const frame = usePane({
    cardAt(point) {
      const y = point.y + scrolled.current;
      const { card, top = 0 } = rows.find((row) => y >= row.top && y < row.top + row.length) ?? {};
      if (!card?.movable || selecting) return null;
      return {
        held: heldFromBacklog(card.entry),
        drawing: <LiftedBacklogCard {...card.face} />,
        box: { left: TRAY.pad, top: top - scrolled.current, width: cardWidth, height: card.face.height },
      };
    },
    targetAt: () => 'backlog',
  });

  const drawRow = ({ item: { key, group, length, card } }: ListRenderItemInfo<BacklogRow>): ReactElement =>
    card ? (
      <BacklogCard
        {...card.face}
        id={card.entry.activity.id}
        rowKey={key}
        movable={card.movable}
        onPress={pressCard}
        side={selecting ? undefined : card.side}
        onSide={pressSide}
      />
    ) : (
      <GroupHeading
        {...{ group, onToggle }}
        count={groups[group].length}
        open={openGroups[group]}
        height={length}
        action={actionOf(group)}
        onAction={pressAction}
      />
    );

  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <DragSurface style={styles.fill}>
        <FlatList
          data={rows}
          extraData={selecting}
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
