import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, shadow, space } from '@/constants/theme';

import { View, type ViewProps } from '../base/plain';
import { Text } from '../base/Text';

export function Card({ title, children, style, ...rest }: ViewProps & { title?: string }): ReactElement {
  return (
    <View {...rest} style={[styles.card, style]}>
      {title ? <Text variant="heading">{title}</Text> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.md, backgroundColor: colors.surface, ...shadow },
});
