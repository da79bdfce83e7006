import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { size } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Not dimmed while disabled, for a line whose text is still there to be read. */
  keepContrast?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a button unless told otherwise, large enough for a glove, dimmed while pressed. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  keepContrast,
  style,
  ...rest
}: TouchableProps): ReactElement {
  // react-native-web answers Space on buttons only, but check boxes, radios and switches must too.
  const keys = {
    onKeyDown(event: { key?: string; preventDefault: () => void }): void {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(role === 'button' ? null : (keys as object))}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !keepContrast && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
