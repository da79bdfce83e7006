import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { View } from '../base/plain';
import type { Option } from '../fields/Select';
import { Text } from '../base/Text';
import { Touchable } from './Touchable';

interface Props<T> {
  /** The group's name to a screen reader. */
  label: string;
  value: T;
  /** Where room is short, a choice shows its `shortLabel`. A screen reader still hears the whole one. */
  options: readonly (Option<T> & { shortLabel?: string })[];
  onChange: (value: NoInfer<T>) => void;
  /** Its choices are views of the screen, not values. */
  tabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One of a few choices, all in view. */
export function Segmented<T extends string | number>({
  label,
  value,
  options,
  onChange,
  tabs,
  style,
}: Props<T>): ReactElement {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': checked } : { role: 'radio', 'aria-checked': checked })}
            aria-label={option.shortLabel && option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, (tabs || Boolean(option.shortLabel)) && styles.snug, checked && styles.checked]}
          >
            <Text variant="small" bold color={checked ? colors.onPrimary : colors.text} style={styles.label}>
              {option.shortLabel ?? option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  snug: { paddingHorizontal: 6 },
  checked: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
});
