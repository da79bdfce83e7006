import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, View } from '@/components/ui';
import { colors, radius } from '@/constants/theme';
import type { DropContext } from '@/models/board/drop';
import { type BoardLayout, spanBox } from '@/models/board/layout';

import { useBoardTools } from '../BoardContext';
import { useLanding } from './useLanding';

interface Props {
  layout: BoardLayout;
  laneHead: number;
  context: DropContext;
}

/** Outlines the days that the card in the hand would take: blue, or red where the drop would be refused. */
export function DropPreview({ layout, laneHead, context }: Props): ReactElement | null {
  const laneId = useStore(useBoardTools().drag.state, ({ target }) => target !== 'backlog' && target?.lane.id);
  const landing = useLanding(context);
  const placed = layout.lanes.find(({ lane }) => lane.id === laneId);
  if (!landing || !placed) return null;
  const { obstacle, continues } = landing;
  const colour = obstacle ? colors.danger : colors.primary;
  const box = {
    ...spanBox(layout.edges, landing),
    top: placed.top + laneHead + 1,
    height: placed.height - laneHead - 3,
  };
  return (
    <View
      testID={obstacle ? 'drop-refused' : 'drop-preview'}
      style={[styles.preview, { borderColor: colour, backgroundColor: `${colour}24` }, box]}
    >
      {continues && <Icon name="arrow-forward" />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
});
