import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { restText } from '@/components/activity/moveText';
import { Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { DropContext } from '@/models/board/drop';
import { lengthOf } from '@/models/moves/spans';

import { useBoardTools } from '../BoardContext';
import { joinParts } from '../cardFace';
import { obstacleText } from './obstacleText';
import { useLanding } from './useLanding';

export const CAPTION_WIDTH = 320;

/** Says in words what letting go would do. It stands on its parent's top edge. */
export function DropCaption({ context }: { context: DropContext }): ReactElement | null {
  const { t } = useBoardTools();
  const format = useFormat();
  const landing = useLanding(context);
  if (!landing) return null;
  const { promised, rest, farFrom, obstacle } = landing;
  const [first, last] = [promised.plannedStart, promised.plannedFinish].map((day) => format.day(day, 'EEE d'));
  const days = joinParts([
    first === last ? first : `${first} – ${last}`,
    t('board.add.days', { count: lengthOf(promised, context.setup.project) }),
  ]);
  const notes = [
    rest && restText(t, format, rest),
    farFrom && t('board.drop.far', { dates: format.range(farFrom.plannedStart, farFrom.plannedFinish) }),
  ];
  return (
    <View style={styles.place}>
      <View testID="drop-caption" style={[styles.caption, obstacle && styles.refused]}>
        <Text variant="small" bold color={colors.onPrimary}>
          {obstacle ? obstacleText(t, obstacle) : days}
        </Text>
        {!obstacle && notes.some(Boolean) && (
          <Text variant="small" color={colors.onPrimary}>
            {joinParts(notes, '\n')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', bottom: 0, width: CAPTION_WIDTH, alignItems: 'center' },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.text,
  },
  refused: { backgroundColor: colors.danger },
});
