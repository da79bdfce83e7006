import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { Drag } from './createDrag';

const HOLD_MS = 350;

/** Passes a pan's events on to the drag. */
export function panFor(drag: Drag): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => drag.press({ x: absoluteX, y: absoluteY }))
    .onStart(({ absoluteX, absoluteY }) => {
      drag.lift();
      drag.move({ x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => drag.move({ x: absoluteX, y: absoluteY }))
    .onEnd((_, finished) => {
      if (finished) drag.drop();
      drag.release();
    });
}

/** With a smaller least distance, a swipe would start the drag before it had ruled out the long press. */
export const holdAndDrag = (drag: Drag): PanGesture =>
  panFor(drag).withTestId('drag').minDistance(50).activateAfterLongPress(HOLD_MS);
