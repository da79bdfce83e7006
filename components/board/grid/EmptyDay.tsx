import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui';
import { Pressable } from '@/components/ui/base/plain';
import { colors, radius } from '@/constants/theme';
import type { Box } from '@/models/board/layout';

import { useBoardTools } from '../BoardContext';

interface Props extends Box {
  laneId: string;
  laneName: string;
  column: number;
  dayName: string;
  /** Quick add's next entry goes here. */
  chosen: boolean;
  onAdd(laneId: string, column: number): void;
}

/** Left out of the tab order, which it would make seven times as long: quick add has its own choice of day. */
export const EmptyDay = memo(function EmptyDay(props: Props): ReactElement {
  const { laneId, laneName, column, dayName, chosen, onAdd, ...box } = props;
  const { t, drag } = useBoardTools();
  const isLit = (state: { pressed: boolean; hovered?: boolean }): boolean =>
    chosen || state.pressed || Boolean(state.hovered && drag.isTap());
  return (
    <Pressable
      role="button"
      tabIndex={-1}
      aria-label={t('board.add.toDay', { lane: laneName, day: dayName })}
      onPress={() => onAdd(laneId, column)}
      style={(state) => [styles.day, isLit(state) && styles.lit, chosen && styles.chosen, box]}
    >
      {(state) => isLit(state) && <Icon name="add" />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  day: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  lit: { backgroundColor: colors.badge },
  chosen: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
});
