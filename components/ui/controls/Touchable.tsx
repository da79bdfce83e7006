import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/constants/theme';

import { PressTarget, type PressTargetProps } from '../base/plain';
import { SECOND_TAP_MS } from '../taps/secondTap';

export interface TouchableProps extends PressTargetProps {
  /** When it gives a promise, a second tap does not start the same work again while that is under way. */
  onPress: () => unknown;
  /** Not dimmed while disabled, for a line whose text is still there to be read. */
  keepContrast?: boolean;
}

/** The base of every control: a button unless told otherwise, large enough for a glove, dimmed while pressed. */
export function Touchable({ role = 'button', keepContrast, onPress, style, ...rest }: TouchableProps): ReactElement {
  const workingSince = useRef(-Infinity);

  async function press(): Promise<void> {
    if (performance.now() - workingSince.current < SECOND_TAP_MS) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    workingSince.current = performance.now();
    await work.finally(() => (workingSince.current = -Infinity));
  }

  const faded = rest.disabled && !keepContrast;
  return <PressTarget role={role} {...rest} onPress={press} style={[styles.target, style, faded && styles.disabled]} />;
}

const styles = StyleSheet.create({
  // With a z-index, a browser need not lay it out again to dim it.
  target: { zIndex: 0, minHeight: size.target, minWidth: size.target },
  disabled: { opacity: 0.45 },
});
