import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui';

import { Text } from './plain';
import { TITLE } from './metrics';

/** A card's icon as one character. `Icon` is three components deep and checks its font, which start-up has loaded. */
export const Glyph = ({ name, color }: { name: IconName; color: string }): ReactElement => (
  <Text aria-hidden style={[styles.glyph, { color }]}>
    {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
  </Text>
);

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontSize: 16, lineHeight: TITLE.lineHeight },
});
