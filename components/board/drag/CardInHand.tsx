import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { radius } from '@/constants/theme';
import type { Point } from '@/models/board/layout';

import { useBoardTools } from '../BoardContext';
import type { Lifted } from './createDrag';
import { Follower } from './Follower';

/** The lifted card, above the whole board. */
export function CardInHand(): ReactElement | null {
  const { drag } = useBoardTools();
  const lifted = useStore(drag.state, (state) => state.lifted);
  return lifted && <Layer lifted={lifted} />;
}

function Layer({ lifted: { drawing, box } }: { lifted: Lifted }): ReactElement {
  const { drag } = useBoardTools();
  const layer = useRef<View>(null);
  // The drag's points are in the window, where this layer begins below the header.
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  useLayoutEffect(() => {
    const rect = layer.current?.getBoundingClientRect();
    if (rect) setOrigin({ x: rect.left, y: rect.top });
  }, []);
  return (
    <View ref={layer} aria-hidden style={styles.layer}>
      <Follower point={drag.corner}>
        <View testID="card-in-hand" style={{ left: -origin.x, top: -origin.y, width: box.width, height: box.height }}>
          <View style={styles.lifted}>{drawing}</View>
        </View>
      </Follower>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  lifted: { flex: 1, borderRadius: radius.sm, opacity: 0.92, boxShadow: '0 8px 16px rgba(0, 0, 0, 0.3)' },
});
