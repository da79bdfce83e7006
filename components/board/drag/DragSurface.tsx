import { type ReactElement, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useBoardTools } from '../BoardContext';
import { holdAndDrag } from './dragGesture';

/** One gesture serves all the cards inside, which keeps each card cheap. It must hold no text field. */
export function DragSurface(props: ViewProps): ReactElement {
  const { drag } = useBoardTools();
  const gesture = useMemo(() => holdAndDrag(drag), [drag]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
