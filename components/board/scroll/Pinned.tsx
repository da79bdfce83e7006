import { type ReactElement, useContext } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ScrollOffset } from './scrollOffset';
import type { Pin, PinnedProps } from './types';

function slide(pin: Pin | undefined, scrolled = 0): number {
  'worklet';
  return pin ? Math.min(Math.max(scrolled - pin.from, 0), pin.room) : 0;
}

export function Pinned({ x, y, style, children }: PinnedProps): ReactElement {
  const offset = useContext(ScrollOffset);
  const pinned = useAnimatedStyle(() => ({
    transform: [{ translateX: slide(x, offset?.x.value) }, { translateY: slide(y, offset?.y.value) }],
  }));
  return <Animated.View style={[style, pinned]}>{children}</Animated.View>;
}
