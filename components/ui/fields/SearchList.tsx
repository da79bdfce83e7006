import { type ReactElement, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { foldText } from '@/models/text';

import { View } from '../base/plain';
import { Text } from '../base/Text';
import { SearchField } from './SearchField';

/** A list with more entries than this is quicker to search than to read. */
export const LONG_LIST = 15;

interface ListRow<Item> {
  /** The row above, among those that match. */
  before: Item | undefined;
  /** Rows are missing, so an indent no longer says what this one lies in. */
  searching: boolean;
}

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** Every word typed must occur in this, whatever its case and accents. */
  textOf(item: Item): string;
  renderRow(item: Item, row: ListRow<Item>): ReactElement;
  /** Enter picks the first match, and the field takes the focus at once. */
  onPick?(item: Item): void;
}

/** The body of a sheet that brings its own list: it draws the rows in view, and can be searched when it is long. */
export function SearchList<Item>({ items, keyOf, textOf, renderRow, onPick }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(foldText(typed));
  const searchable = items.length > LONG_LIST || typed !== '';
  const searching = search !== '';

  function matching(folded: string): readonly Item[] {
    if (!folded) return items;
    const words = folded.split(' ');
    return items.filter((item) => {
      const text = foldText(textOf(item));
      return words.every((word) => text.includes(word));
    });
  }
  const shown = matching(search);

  function pickFirst(): void {
    const [first] = typed.trim() ? matching(foldText(typed)) : [];
    if (first !== undefined) onPick?.(first);
  }

  return (
    // As tall as the sheet allows, so that the field stays put while the matches dwindle.
    <View style={[styles.list, searchable && { height }]}>
      {searchable && (
        <SearchField
          label={t('search.label')}
          autoFocus={Boolean(onPick)}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={pickFirst}
        />
      )}
      <FlatList
        data={shown}
        keyExtractor={keyOf}
        initialNumToRender={LONG_LIST + 1}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text secondary>{t('search.noMatch')}</Text>}
        renderItem={({ item, index }) => renderRow(item, { before: shown[index - 1], searching })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, gap: space.sm } });
