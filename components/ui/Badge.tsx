import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, space, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './base/Icon';
import { View } from './base/plain';
import { Text } from './base/Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'info', icon, style }: Props): ReactElement {
  const { fill, mark } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={14} color={mark} />}
      <Text variant="caption" bold color={mark} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
