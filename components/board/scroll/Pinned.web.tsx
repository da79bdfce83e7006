import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { PinnedProps } from './types';

export function Pinned({ x, y, style, children }: PinnedProps): ReactElement {
  const sticky = { position: 'sticky', left: x?.inset, top: y?.inset };
  return <View style={[style, sticky as unknown as ViewStyle]}>{children}</View>;
}
