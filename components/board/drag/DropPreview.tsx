import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radius } from '@/constants/theme';
import { type DropContext, dropOn } from '@/models/board/drop';
import { type BoardLayout, spanBox } from '@/models/board/layout';

import { useBoardTools } from '../BoardContext';

interface Props {
  layout: BoardLayout;
  laneHead: number;
  context: DropContext;
}

/** Outlines the days that the card in the hand would take: blue, or red where the drop would be refused. */
export function DropPreview({ layout, laneHead, context }: Props): ReactElement | null {
  const { target, lifted } = useStore(useBoardTools().drag.state);
  if (!lifted || !target || target === 'backlog') return null;
  const placed = layout.lanes.find(({ lane }) => lane.id === target.lane.id);
  if (!placed) return null;
  const refused = dropOn(target, lifted.held, context).kind === 'refused';
  const colour = refused ? colors.danger : colors.primary;
  const box = {
    ...spanBox(layout.edges, target),
    top: placed.top + laneHead + 1,
    height: placed.height - laneHead - 3,
  };
  return (
    <View
      testID={refused ? 'drop-refused' : 'drop-preview'}
      style={[styles.preview, box, { borderColor: colour, backgroundColor: `${colour}24` }]}
    />
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', borderWidth: 2, borderRadius: radius.sm, pointerEvents: 'none' },
});
