import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { View } from '@/components/ui/base/plain';

import type { PinnedProps } from './types';

export function Pinned({ x, y, style, children }: PinnedProps): ReactElement {
  // Each sticky element is a layer of its own, so one with nowhere to slide stays an ordinary one. They are
  // painted last, or each would split the cards around it into further layers.
  const sticky = x?.room || y?.room ? { position: 'sticky', zIndex: 1, left: x?.inset, top: y?.inset } : null;
  return <View style={[sticky as unknown as ViewStyle, style]}>{children}</View>;
}
