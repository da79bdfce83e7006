import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { GRIP } from '../metrics';

/** Added to the style of a card that has `CardEnds`. */
export const withEnds: ViewStyle = {};

/** Shows that a card's ends can be pulled. */
export const CardEnds = (): ReactElement => (
  <View style={styles.finish}>
    <View style={styles.grip} />
  </View>
);

const styles = StyleSheet.create({
  finish: { position: 'absolute', top: 0, bottom: 0, right: GRIP.inset, justifyContent: 'center' },
  grip: { width: GRIP.width, height: GRIP.height, backgroundColor: GRIP.colour },
});
