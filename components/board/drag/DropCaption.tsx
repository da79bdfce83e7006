import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { DropContext } from '@/models/board/drop';

import { useBoardTools } from '../BoardContext';
import { landingText } from './landingText';
import { useLanding } from './useLanding';

export const CAPTION_WIDTH = 320;

/** Says in words what letting go would do. It stands on its parent's top edge. */
export function DropCaption({ context }: { context: DropContext }): ReactElement | null {
  const { t } = useBoardTools();
  const format = useFormat();
  const landing = useLanding(context);
  if (!landing) return null;
  const [heading, effects] = landingText(landing, context.setup, t, format);
  return (
    <View style={styles.place}>
      <View testID="drop-caption" style={[styles.caption, landing.obstacle && styles.refused]}>
        <Text variant="small" bold color={colors.onPrimary}>
          {heading}
        </Text>
        {effects !== '' && (
          <Text variant="small" color={colors.onPrimary}>
            {effects}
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
