import type { ClipboardEvent, ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps, View } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { linesOf } from '@/models/import/lines';

const BREAK = '↵';
const shown = (text: string): string => text.replaceAll('\n', BREAK);
const meant = (text: string): string => text.replace(/\r\n?/g, '\n').replaceAll(BREAK, '\n');

interface Props extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** A one-line field that keeps the breaks between pasted lines, as `\n` in its value and `↵` on the screen. */
export function LinesField({ value, onChangeText, style, hint, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const count = linesOf(value).length;

  // A browser would join the lines before the field sees them.
  function onPaste(event: ClipboardEvent): void {
    const pasted = meant(event.clipboardData.getData('text/plain'));
    if (!pasted.trim().includes('\n')) return;
    event.preventDefault();
    const { selectionStart, selectionEnd } = event.target as HTMLInputElement;
    onChangeText(value.slice(0, selectionStart ?? 0) + pasted.trim() + value.slice(selectionEnd ?? 0));
  }

  return (
    <View style={style} {...(Platform.OS === 'web' && { onPaste })}>
      <TextField
        {...field}
        keepFocus
        // A phone keeps pasted breaks only in a multiline field. Enter still submits.
        multiline={Platform.OS !== 'web'}
        value={shown(value)}
        hint={count > 1 ? t('import.lines', { count }) : hint}
        onChangeText={(text) => onChangeText(meant(text))}
      />
    </View>
  );
}
