import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { Button, IconButton, TextField } from '@/components/ui';
import { NEW_ACTIVITY } from '@/config/routes';
import { colors, radius, shadow, space } from '@/constants/theme';
import type { QuickAdd } from '@/components/board/useQuickAdd';
import { useIsWide } from '@/hooks/useIsWide';
import { useProblemText } from '@/hooks/useProblemText';
import { useTranslation } from '@/hooks/useTranslation';
import type { Entry } from '@/models/board/quickAdd';
import { fieldProblems } from '@/models/changes/checkFields';
import type { Day } from '@/models/types';

import { useBoardTools } from './BoardContext';
import { EntryFields } from './EntryFields';

interface Props {
  quickAdd: QuickAdd;
  days: readonly Day[];
  /** Gives the keyboard's focus a new place. */
  onClosed(): void;
}

/** Stays mounted while closed, so that a half-typed title is still there when it opens again. */
export function QuickAddBar({ quickAdd, days, onClosed }: Props): ReactElement | null {
  const { entry, opening, change, add } = quickAdd;
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { openActivity } = useBoardTools();
  const wide = useIsWide();
  const input = useRef<TextInput>(null);
  const [title, setTitle] = useState('');
  const [error, setError] = useState<string>();
  const byKeyboard = useRef(false);
  useEffect(() => input.current?.focus(), [opening]);
  if (!entry) return null;

  const submit = async (): Promise<void> => {
    input.current?.focus();
    const [problem] = fieldProblems('activity', { title });
    setError(problem && problemText(problem));
    if (problem) return;
    // The field is free for the next title at once, and gets this one back if it cannot be saved.
    setTitle('');
    if (!(await add(title))) setTitle((next) => (next ? `${title} ${next}` : title));
  };
  const close = (): void => {
    quickAdd.close();
    onClosed();
  };
  const choose = (values: Partial<Entry>): void => {
    change(values);
    // Arrow keys change a list at every step, so the cursor goes back to the title only after a tap or click.
    if (Platform.OS === 'web' && !byKeyboard.current) input.current?.focus();
  };
  const keys = {
    onPointerDown: () => (byKeyboard.current = false),
    onKeyDownCapture({ key }: { key: string }): void {
      byKeyboard.current = true;
      if (key === 'Escape') close();
    },
  };
  const closeButton = (
    <IconButton icon="close" label={t('board.add.close')} color={colors.textSecondary} onPress={close} />
  );

  return (
    <View role="form" aria-label={t('board.add.region')} {...(keys as object)} style={styles.bar}>
      <View style={styles.entry}>
        <TextField
          ref={input}
          hideLabel
          keepFocus
          label={t('board.add.title')}
          placeholder={t('board.add.placeholder')}
          enterKeyHint="next"
          value={title}
          error={error}
          onChangeText={(text) => {
            setTitle(text);
            setError(undefined);
          }}
          onSubmitEditing={submit}
          style={styles.title}
        />
        <Button label={t('common.add')} onPress={submit} />
        {wide && (
          <IconButton icon="expand-outline" label={t('activity.fullForm')} onPress={() => openActivity(NEW_ACTIVITY)} />
        )}
        {!wide && closeButton}
      </View>
      <EntryFields entry={entry} days={days} onChange={choose} />
      {wide && closeButton}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 6,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: 6,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    ...shadow,
  },
  entry: { flexGrow: 4, flexShrink: 1, flexBasis: 400, flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  title: { flex: 1 },
});
