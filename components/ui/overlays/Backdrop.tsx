import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable } from '../taps/Pressable';

/** Takes a tap outside a sheet. */
export const Backdrop = ({ onPress }: { onPress: () => void }): ReactElement => (
  <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={() => onPress()} />
);
