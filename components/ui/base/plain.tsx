// The parts that a screen has hundreds of. On the web they have lighter twins, so each takes only the props that both know.
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import {
  type AccessibilityProps,
  KeyboardAvoidingView as NativeKeyboardAvoidingView,
  type KeyboardAvoidingViewProps,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type ViewProps as NativeViewProps,
  View as NativeView,
  type ViewStyle,
} from 'react-native';

import { Pressable as GuardedPressable } from '../taps/Pressable';

type Shared = Extract<keyof AccessibilityProps, `aria-${string}`> | 'role' | 'id' | 'testID' | 'style' | 'children';

export type ViewProps = Pick<NativeViewProps, Shared | 'accessible' | 'collapsable'> & { ref?: Ref<NativeView> };
export type TextProps = Pick<
  NativeTextProps,
  Shared | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier' | 'allowFontScaling'
>;

export interface PressTargetProps extends Omit<ViewProps, 'style' | 'accessible' | 'collapsable'> {
  onPress: () => void;
  disabled?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface Touch {
  pressed: boolean;
  /** Only a mouse hovers. */
  hovered?: boolean;
}

export interface PressableProps extends Omit<PressTargetProps, 'style' | 'children'> {
  tabIndex?: 0 | -1;
  style: (touch: Touch) => StyleProp<ViewStyle>;
  children: ReactNode | ((touch: Touch) => ReactNode);
}

type KeyboardRoomProps = Pick<
  KeyboardAvoidingViewProps,
  'behavior' | 'enabled' | 'keyboardVerticalOffset' | 'style' | 'children'
>;

/** For the web's sake, give `position: 'relative'` to one whose children are placed absolutely. */
export const View: ComponentType<ViewProps> = NativeView;
export const Text: ComponentType<TextProps> = NativeText;
export const Pressable: ComponentType<PressableProps> = GuardedPressable;
export const KeyboardAvoidingView: ComponentType<KeyboardRoomProps> = NativeKeyboardAvoidingView;

export type ScrollBodyProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'automaticallyAdjustKeyboardInsets' | 'children'
>;

/** Scrolls up and down. A tap on a control in it counts although the phone's keyboard is open. */
export const ScrollBody = (props: ScrollBodyProps): ReactElement => (
  <ScrollView keyboardShouldPersistTaps="handled" {...props} />
);

/** Dimmed while pressed, unless its style has an opacity. */
export const PressTarget = ({ style, onPress, ...rest }: PressTargetProps): ReactElement => (
  <GuardedPressable {...rest} onPress={() => onPress()} style={({ pressed }) => [pressed && styles.pressed, style]} />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
