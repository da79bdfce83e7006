import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

import type { Point } from '@/models/board/layout';

export interface FollowerProps {
  point: StoreApi<Point>;
  children: ReactNode;
}

/** Moves with a point, without being drawn again. */
export function Follower({ point, children }: FollowerProps): ReactElement {
  const at = useSharedValue(point.getState());
  useEffect(() => point.subscribe((next) => at.set(next)), [point, at]);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: at.get().x }, { translateY: at.get().y }] }));
  return <Animated.View style={[styles.follower, moved]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ follower: { position: 'absolute', top: 0, left: 0 } });
