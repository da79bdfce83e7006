import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { radius, space } from '@/constants/theme';
import { type DropContext, isStretching } from '@/models/board/drop';
import type { Point } from '@/models/board/layout';

import { useBoardTools } from '../BoardContext';
import type { InHand } from './createDrag';
import { CAPTION_WIDTH, DropCaption } from './DropCaption';
import { Follower } from './Follower';

/** The lifted card and its caption, above the whole board. */
export function CardInHand({ context }: { context: DropContext }): ReactElement | null {
  const { drag } = useBoardTools();
  const lifted = useStore(drag.state, (state) => state.lifted);
  return lifted && <Layer lifted={lifted} context={context} />;
}

function Layer({ lifted, context }: { lifted: InHand; context: DropContext }): ReactElement {
  const { drawing, box, held, grip } = lifted;
  const { drag } = useBoardTools();
  const { width } = useWindowDimensions();
  const layer = useRef<View>(null);
  // The drag's points are in the window, where this layer begins below the header.
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  useLayoutEffect(() => {
    const rect = layer.current?.getBoundingClientRect();
    if (rect) setOrigin({ x: rect.left, y: rect.top });
  }, []);

  // The caption is over the finger, and never off the screen.
  const [caption] = useState(() => createStore<Point>(() => drag.corner.getState()));
  useLayoutEffect(() => {
    const follow = ({ x, y }: Point): void =>
      caption.setState({
        x: Math.max(Math.min(x + grip.x - CAPTION_WIDTH / 2, width - CAPTION_WIDTH), 0),
        y: y - space.md,
      });
    follow(drag.corner.getState());
    return drag.corner.subscribe(follow);
  }, [drag, caption, grip, width]);

  const shift = { left: -origin.x, top: -origin.y };
  return (
    <View ref={layer} aria-hidden style={styles.layer}>
      {!isStretching(held) && (
        <Follower point={drag.corner}>
          <View testID="card-in-hand" style={[styles.lifted, shift, { width: box.width, height: box.height }]}>
            {drawing}
          </View>
        </Follower>
      )}
      <Follower point={caption}>
        <View style={[shift, { width: CAPTION_WIDTH }]}>
          <DropCaption context={context} />
        </View>
      </Follower>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  lifted: { borderRadius: radius.sm, opacity: 0.92, boxShadow: '0 8px 16px rgba(0, 0, 0, 0.3)' },
});
