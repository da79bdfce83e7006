import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fontSize } from '@/constants/theme';

import { Text as PlainText, type TextProps } from './plain';

interface Props extends TextProps {
  /** 24, 18, 16, 14 and 12 px. `title` and `heading` are bold, and headings to a screen reader. */
  variant?: 'title' | 'heading' | 'body' | 'small' | 'caption';
  bold?: boolean;
  secondary?: boolean;
  color?: string;
}

export function Text({ variant = 'body', bold, secondary, color, style, ...rest }: Props): ReactElement {
  return (
    <PlainText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        bold && styles.bold,
        secondary && styles.secondary,
        color ? { color } : null,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text },
  title: { fontSize: fontSize.title, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: fontSize.heading, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: fontSize.body, lineHeight: 22 },
  small: { fontSize: fontSize.small, lineHeight: 19 },
  caption: { fontSize: fontSize.caption, lineHeight: 16 },
  bold: { fontWeight: '700' },
  secondary: { color: colors.textSecondary },
});
