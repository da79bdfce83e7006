import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { HATCH } from '../metrics';

/** Stripes down the whole height of its parent, for days on which no work is done. */
export const Hatch = (box: { left: number; width: number }): ReactElement => (
  <View testID="hatch" style={[styles.hatch, box]}>
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern
          id="hatch"
          width={2 * HATCH}
          height={2 * HATCH}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Rect width={HATCH} height={2 * HATCH} fill={colors.border} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#hatch)" />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  hatch: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surfaceAlt, pointerEvents: 'none' },
});
