import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, View } from '@/components/ui';
import { colors, radius } from '@/constants/theme';
import { initialsOf } from '@/models/text';

import { EntryRow } from './EntryRow';

/** A member, or a foreman without an account. */
export function PersonRow(props: ComponentProps<typeof EntryRow> & { name: string }): ReactElement {
  return (
    <EntryRow
      {...props}
      leading={
        <View style={styles.avatar}>
          <Text variant="caption" bold color={colors.badgeText} maxFontSizeMultiplier={1.2}>
            {initialsOf(props.name)}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.badge,
  },
});
