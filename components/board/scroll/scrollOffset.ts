import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/** The phone's scroll position, on the UI thread. */
export const ScrollOffset = createContext<{ x: SharedValue<number>; y: SharedValue<number> } | null>(null);
