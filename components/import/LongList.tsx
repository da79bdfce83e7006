import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string | number;
  children(item: Item): ReactNode;
}

const FIRST_ROWS = 8;
const MORE_ROWS = 100;

/** The first few of what may be thousands, and more on request. */
export function LongList<Item>({ items, keyOf, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <>
      <View role="list">
        {items.slice(0, shown).map((item) => (
          <View key={keyOf(item)} role="listitem" style={styles.item}>
            {children(item)}
          </View>
        ))}
      </View>
      {items.length > shown && (
        <Button
          variant="plain"
          label={t('import.more', { count: items.length - shown })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.border },
});
