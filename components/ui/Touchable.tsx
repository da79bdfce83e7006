import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/constants/theme';

import { PressTarget, type PressTargetProps } from './plain';

export interface TouchableProps extends PressTargetProps {
  /** Not dimmed while disabled, for a line whose text is still there to be read. */
  keepContrast?: boolean;
}

/** The base of every control: a button unless told otherwise, large enough for a glove, dimmed while pressed. */
export function Touchable({ role = 'button', keepContrast, style, ...rest }: TouchableProps): ReactElement {
  const faded = rest.disabled && !keepContrast;
  return <PressTarget role={role} {...rest} style={[styles.target, style, faded && styles.disabled]} />;
}

const styles = StyleSheet.create({
  // With a z-index, a browser need not lay it out again to dim it.
  target: { zIndex: 0, minHeight: size.target, minWidth: size.target },
  disabled: { opacity: 0.45 },
});
