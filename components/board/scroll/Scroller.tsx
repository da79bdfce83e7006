import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { ScrollOffset } from './scrollOffset';
import type { ScrollerProps } from './types';

/** A phone's scroll view moves one way, so the lanes scroll down inside one that scrolls sideways with the head. */
export function Scroller({ ref, width, height, sideways, head, children, onScroll }: ScrollerProps): ReactElement {
  const across = useAnimatedRef<Animated.ScrollView>();
  const down = useAnimatedRef<Animated.ScrollView>();
  const x = useScrollOffset(across);
  const y = useScrollOffset(down);
  const offset = useMemo(() => ({ x, y }), [x, y]);
  // A jump asked for before the content has its width goes nowhere, so it is made again then.
  const askedX = useRef(0);
  const laidOutWidth = useRef(0);
  const jumpAgain = (contentWidth: number): void => {
    if (contentWidth !== laidOutWidth.current) across.current?.scrollTo({ x: askedX.current, animated: false });
    laidOutWidth.current = contentWidth;
  };
  useImperativeHandle(
    ref,
    () => ({
      scrollTo(to) {
        if (to.x !== undefined) across.current?.scrollTo({ x: (askedX.current = to.x), animated: false });
        if (to.y !== undefined) down.current?.scrollTo({ y: to.y, animated: false });
      },
    }),
    [across, down],
  );
  const shared = { scrollEventThrottle: 16, keyboardShouldPersistTaps: 'handled', bounces: false } as const;
  return (
    <Animated.ScrollView
      {...shared}
      ref={across}
      horizontal
      scrollEnabled={sideways}
      onContentSizeChange={jumpAgain}
      onScroll={({ nativeEvent }) => onScroll({ x: nativeEvent.contentOffset.x })}
    >
      <View style={{ width }}>
        {head}
        <Animated.ScrollView
          {...shared}
          ref={down}
          testID="board-scroller"
          contentContainerStyle={{ height }}
          onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
        >
          <ScrollOffset value={offset}>{children}</ScrollOffset>
        </Animated.ScrollView>
      </View>
    </Animated.ScrollView>
  );
}
