import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Fills it blue. With the role `radio`, `checkbox` or `switch`, a screen reader hears it as checked. */
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  selected = false,
  role = 'button',
  style,
  ...rest
}: Props): ReactElement {
  const textColor = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? colors.onPrimary : colors.primary} />}
      <Text variant="small" color={textColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1, fontWeight: '500' },
});
