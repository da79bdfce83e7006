import { Children, isValidElement, type ReactElement, type ReactNode, type Ref, useId, useRef } from 'react';
import { type GestureResponderEvent, Pressable as NativePressable, type PressableProps, type View } from 'react-native';

import { isSecondTap, type Tap } from './secondTap';

const wordsIn = (node: ReactNode): string =>
  Children.toArray(node)
    .map((child) => (isValidElement<{ children?: ReactNode }>(child) ? wordsIn(child.props.children) : String(child)))
    .join('');

let first: (Tap & { control: string }) | undefined;

/** The phone's Pressable. A second tap counts only on the control that took the first, while its words are the same. */
export function Pressable({ onPress, onPressIn, ...rest }: PressableProps & { ref?: Ref<View> }): ReactElement {
  const id = useId();
  const touchedAt = useRef<number>(undefined);

  function pressIn(event: GestureResponderEvent): void {
    touchedAt.current = event.nativeEvent.timestamp;
    onPressIn?.(event);
  }

  function press(event: GestureResponderEvent): void {
    // A screen reader or a keyboard presses with no finger.
    const touch = event?.nativeEvent;
    if (touch?.pageX !== undefined) {
      const words = rest['aria-label'] ?? (typeof rest.children === 'function' ? '' : wordsIn(rest.children));
      const tap = { x: touch.pageX, y: touch.pageY, at: touch.timestamp, control: `${id}/${words}` };
      if (first && isSecondTap(first, { ...tap, at: touchedAt.current ?? tap.at }) && first.control !== tap.control)
        return;
      first = tap;
    }
    onPress?.(event);
  }

  return <NativePressable {...rest} onPressIn={pressIn} onPress={press} />;
}
