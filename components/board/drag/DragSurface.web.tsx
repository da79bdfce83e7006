import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { Framed, FramedContent } from '@/components/ui/layout/Framed';

import { useBoardTools } from '../BoardContext';
import { holdAndDrag, panFor } from './dragGesture';

const MOUSE_SLOP = 8;

export function DragSurface({ style, children }: ViewProps): ReactElement {
  const { drag } = useBoardTools();
  const view = useRef<View>(null);
  const gesture = useMemo(() => {
    // A mouse cannot swipe, so it need not wait.
    const byMouse = panFor(drag)
      .minDistance(MOUSE_SLOP)
      .onTouchesDown(({ pointerType }, manager) => pointerType !== PointerType.MOUSE && manager.fail());
    return Gesture.Race(holdAndDrag(drag), byMouse);
  }, [drag]);

  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    const capturing = { ...options, capture: true };
    // The browser decides at the touch's start whether anything may stop its scrolling, so these are always there.
    for (const type of ['touchmove', 'touchend', 'contextmenu']) {
      element.addEventListener(type, (event) => !drag.isTap() && event.cancelable && event.preventDefault(), options);
    }
    // The gesture does not report the move on which the pointer leaves this element, and that may be the last one.
    element.addEventListener('pointerup', ({ clientX: x, clientY: y }) => drag.move({ x, y }), capturing);
    // The gesture takes Enter and Space for a finger, and would wait for ever for one that opened a sheet to lift.
    element.addEventListener(
      'keydown',
      (event) => ['Enter', ' '].includes(event.key) && event.stopPropagation(),
      capturing,
    );
    window.addEventListener('keydown', ({ key }) => key === 'Escape' && drag.cancel(), options);
    return () => listening.abort();
  }, [drag]);

  // Each redraw of the detector would configure its gestures again.
  const detector = useMemo(
    () => (
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View ref={view} style={style}>
          <FramedContent />
        </View>
      </GestureDetector>
    ),
    [gesture, style],
  );
  return <Framed frame={detector}>{children}</Framed>;
}
