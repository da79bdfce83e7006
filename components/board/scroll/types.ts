import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Point } from '@/models/board/layout';

export interface ScrollerHandle {
  /** Jumps there, or as near as the content allows. */
  scrollTo(offset: Partial<Point>): void;
}

/** Scrolls both ways. `head` stays at the top and moves sideways with the content. */
export interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  width: number;
  height: number;
  sideways: boolean;
  head: ReactNode;
  children: ReactNode;
  onScroll(offset: Partial<Point>): void;
}

export interface Pin {
  /** Where the parent begins in the content, and how far the pinned part can slide inside it. */
  from: number;
  room: number;
  /** How far from the scroller's edge the pinned part comes to rest. */
  inset: number;
}

/** Stays in view while its parent scrolls by, as far as the parent reaches. */
export interface PinnedProps {
  x?: Pin;
  y?: Pin;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
