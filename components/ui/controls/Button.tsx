import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, shadow, size, space, tones } from '@/constants/theme';

import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, mark: colors.onPrimary },
  secondary: { fill: colors.roundButton, mark: colors.primaryText },
  plain: { fill: 'transparent', mark: colors.primaryText },
  /** Solid red, for the step that destroys something. */
  destructive: { fill: colors.danger, mark: colors.onPrimary },
  success: tones.success,
  warning: tones.warning,
  danger: tones.danger,
};
export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { fill, mark } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={mark} /> : icon && <Icon name={icon} color={mark} />}
      <Text bold color={mark} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Its name to a screen reader. */
  label: string;
  color?: string;
}

export function IconButton({ icon, label, color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.icon, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

/** A screen's floating main action. The caller places it. */
export function RoundButton({ style, ...rest }: IconButtonProps): ReactElement {
  return <IconButton color={colors.roundButtonIcon} {...rest} style={[styles.round, style]} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  round: { width: size.roundButton, height: size.roundButton, backgroundColor: colors.roundButton, ...shadow },
});
