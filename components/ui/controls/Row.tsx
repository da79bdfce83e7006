import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';

import { Icon, type IconName } from '../base/Icon';
import { View } from '../base/plain';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  color?: string;
  /** Drawn before and after the label. Neither may hold a control. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A line of a menu or a list that can be tapped. */
export function Row({ label, detail, icon, color, leading, trailing, style, ...rest }: RowProps): ReactElement {
  return (
    <Touchable {...rest} style={[styles.row, style]}>
      {icon && <Icon name={icon} size={24} color={color} />}
      {leading}
      <View style={styles.words}>
        <Text color={color}>{label}</Text>
        {detail ? (
          <Text variant="small" secondary>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface CheckRowProps extends Omit<RowProps, 'onPress' | 'icon' | 'role'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: keyof typeof MARKS;
}

export function CheckRow({ checked, onChange, role = 'checkbox', leading, ...rest }: CheckRowProps): ReactElement {
  return (
    <Row
      {...rest}
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={
        <>
          <Icon
            name={MARKS[role][checked ? 'on' : 'off']}
            size={24}
            color={checked ? colors.primary : colors.textMuted}
          />
          {leading}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
});
