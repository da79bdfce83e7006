import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

const HEIGHT = 10;

/** `share` runs from 0 to 1. The text beside a bar gives its figure. */
export function Bar({ share, color }: { share: number; color: string }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.page} />
      <Rect width={`${share * 100}%`} height={HEIGHT} rx={HEIGHT / 2} fill={color} />
    </Svg>
  );
}
