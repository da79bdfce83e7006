import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { colors } from '@/constants/theme';

import { Text } from './plain';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
  /** Grows with the user's font scale, like the text beside it. */
  scales?: boolean;
  style?: StyleProp<TextStyle>;
}

/** One character of the font that start-up loads. The library's own component searches the style sheets for it. */
export function Icon({ name, size = 20, color = colors.primary, label, scales = false, style }: Props): ReactElement {
  return (
    <Text
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={label ? undefined : true}
      allowFontScaling={scales}
      style={[styles.icon, { fontSize: size, color }, style]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), fontWeight: 'normal', userSelect: 'none' },
});
