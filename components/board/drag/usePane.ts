import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useBoardTools } from '../BoardContext';
import type { MountedPane, Pane } from './createDrag';

/** Makes the view that gets the returned ref a pane of the drag. */
export function usePane(pane: Pane): RefObject<View | null> {
  const { drag } = useBoardTools();
  const view = useRef<View>(null);
  const latest = useRef(pane);
  useLayoutEffect(() => {
    latest.current = pane;
  });
  useEffect(() => {
    const mounted: MountedPane = {
      pane: () => latest.current,
      frame: null,
      measure() {
        const rect = view.current?.getBoundingClientRect();
        mounted.frame = rect ? { left: rect.left, top: rect.top, width: rect.width, height: rect.height } : null;
      },
    };
    drag.panes.add(mounted);
    return () => void drag.panes.delete(mounted);
  }, [drag]);
  return view;
}
