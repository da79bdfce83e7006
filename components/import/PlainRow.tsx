import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, View } from '@/components/ui';
import { space } from '@/constants/theme';

/** A line of the preview that has nothing to tick. */
export const PlainRow = ({ title, detail }: { title: string; detail: string }): ReactElement => (
  <View style={styles.words}>
    <Text numberOfLines={3}>{title}</Text>
    <Text variant="small" secondary>
      {detail}
    </Text>
  </View>
);

const styles = StyleSheet.create({ words: { paddingVertical: space.xs } });
