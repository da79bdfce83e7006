import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, size, space, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './base/Icon';
import { View } from './base/plain';
import { Text } from './base/Text';
import { Touchable } from './controls/Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** At most this many, for a message that quotes users' text. */
  lines?: number;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  lines,
  style,
}: Props): ReactElement {
  const { fill, mark } = tones[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: fill }, style]}>
      <Icon name={icon} color={mark} />
      <Text variant="small" numberOfLines={lines} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="small" bold color={mark}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { justifyContent: 'center', alignItems: 'center', maxWidth: '40%' },
});
