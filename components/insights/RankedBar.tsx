import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';

import { Bar } from './Bar';

interface Props {
  name: string;
  count: number;
  /** The count of the ranking's first. */
  most: number;
  icon: IconName;
  color: string;
  caption?: string;
  testID?: string;
  onPress(): void;
}

/** One line of a ranking, which opens the promises behind it. */
export function RankedBar({ name, count, most, icon, color, caption, ...target }: Props): ReactElement {
  return (
    <Touchable {...target} aria-label={`${name} (${count})`} style={styles.row}>
      <Icon name={icon} size={24} />
      <View style={styles.figure}>
        <View style={styles.words}>
          <Text variant="small" bold style={styles.name}>
            {name}
          </Text>
          <Text variant="small" bold>
            {count}
          </Text>
        </View>
        <Bar share={count / most} color={color} />
        {caption ? (
          <Text variant="caption" secondary>
            {caption}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  figure: { flex: 1, gap: 3 },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
