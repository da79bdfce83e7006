import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import type { Box, Point } from '@/models/board/layout';

/** The least of the window's height that the header, tool bar, day heads and tabs take. */
const AROUND_LANES = 200;

export const useViewHeight = (): number => Math.max(useWindowDimensions().height - AROUND_LANES, 0);

interface Viewing {
  offset: StoreApi<Point>;
  width: number;
  /** Changes when other cards take the place of these. */
  subject: string;
  /** Changes when the scroller is about to be sent sideways to `home`. */
  visit: string;
  home: number;
}

/** The first frame of a new subject lays out and draws only what can be seen. This is that part, and null afterwards. */
export function useFirstView({ offset, width, subject, visit, home }: Viewing): Box | null {
  const settled = useDeferredValue(subject, '') === subject;
  const arrived = useDeferredValue(visit, '') === visit;
  const left = useStore(offset, ({ x }) => (settled || !arrived ? home : x));
  const top = useStore(offset, ({ y }) => (settled ? 0 : y));
  const height = useViewHeight();
  return settled ? null : { left, top, width, height };
}
