import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { View } from '../plain';
import type { PinnedProps } from './types';

export function Pinned({ x, y, style, children }: PinnedProps): ReactElement {
  const sticky = { position: 'sticky', left: x?.inset, top: y?.inset };
  return <View style={[style, sticky as unknown as ViewStyle]}>{children}</View>;
}
