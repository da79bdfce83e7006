import type { ClipboardEvent, ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps, View } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { pastedLines } from '@/models/import/lines';
import type { ImportField } from '@/models/import/table';

const BREAK = '↵';
const shown = (text: string): string => text.replaceAll('\n', BREAK);
const meant = (text: string): string => text.replace(/\r\n?/g, '\n').replaceAll(BREAK, '\n');

interface Props extends TextFieldProps {
  /** What is taken from a pasted table. A code comes with its title. */
  holds?: ImportField;
  value: string;
  onChangeText(text: string): void;
}

/** A one-line field that keeps the breaks between pasted lines, as `\n` in its value and `↵` on the screen. */
export function LinesField({ holds = 'title', value, onChangeText, style, hint, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { lines, hasMore } = pastedLines(value, holds);
  const notes = [
    lines.length > 1 && t('import.lines', { count: lines.length }),
    hasMore && holds !== 'code' && t('import.oneColumn', { first: lines[0] }),
  ];

  // A browser would join the lines before the field sees them.
  function onPaste(event: ClipboardEvent): void {
    const pasted = meant(event.clipboardData.getData('text/plain'));
    if (!pasted.trim().includes('\n')) return;
    event.preventDefault();
    const { selectionStart, selectionEnd } = event.target as HTMLInputElement;
    onChangeText(
      value.slice(0, selectionStart ?? 0) + pasted.replace(/^\n+|\s+$/g, '') + value.slice(selectionEnd ?? 0),
    );
  }

  return (
    <View style={style} {...(Platform.OS === 'web' && { onPaste })}>
      <TextField
        {...field}
        keepFocus
        // A phone keeps pasted breaks only in a multiline field. Enter still submits.
        multiline={Platform.OS !== 'web'}
        value={shown(value)}
        hint={notes.filter(Boolean).join(' ') || hint}
        onChangeText={(text) => onChangeText(meant(text))}
      />
    </View>
  );
}
