import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { handToFullForm } from '@/components/activity/fullForm';
import { LinesField } from '@/components/import/LinesField';
import { Button, IconButton } from '@/components/ui';
import { NEW_ACTIVITY } from '@/config/routes';
import { colors, radius, shadow, space } from '@/constants/theme';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useIsWide } from '@/hooks/useIsWide';
import { useProblemText } from '@/hooks/useProblemText';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { detailsOf, type QuickAddValues, fullFormValues } from '@/models/board/quickAdd';
import { fieldProblems } from '@/models/changes/checkFields';
import { linesOf } from '@/models/import/lines';

import { useBoardTools } from '../BoardContext';
import { DetailFields, PlaceFields } from './EntryFields';
import type { QuickAdd } from './useQuickAdd';

interface Props {
  quickAdd: QuickAdd;
  shown: ShownWeek;
  /** Gives the keyboard's focus a new place. */
  onClosed(): void;
}

/** Stays mounted while closed, so that a half-typed title is still there when it opens again. */
export function QuickAddBar({ quickAdd, shown, onClosed }: Props): ReactElement | null {
  const { entry, opening, change, add } = quickAdd;
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { project } = useSetup();
  const { openActivity } = useBoardTools();
  const wide = useIsWide();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [expanded, setExpanded] = useState(false);
  const byKeyboard = useRef(false);
  useEffect(() => input.current?.focus(), [opening]);
  if (!entry) return null;

  const [crewProblem] = fieldProblems('activity', { crewSize: detailsOf(entry).crewSize });
  const titleError = (titles: readonly string[]): string | undefined => {
    for (const [index, title] of (titles.length > 0 ? titles : ['']).entries()) {
      const problem = fieldProblems('activity', { title })
        .map((each) => problemText(each))
        .at(0);
      if (problem) return titles.length > 1 ? t('board.add.inLine', { line: index + 1, problem }) : problem;
    }
  };
  const submit = async (): Promise<void> => {
    input.current?.focus();
    const titles = linesOf(text);
    const wrong = titleError(titles);
    setError(wrong);
    if (wrong || crewProblem) return;
    // The field is free for the next title at once, and gets this one back if it cannot be saved.
    setText('');
    if (!(await add(titles))) setText((next) => (next ? `${text}\n${next}` : text));
  };
  const openFullForm = (): void => {
    const [title = '', ...others] = linesOf(text);
    handToFullForm({
      values: fullFormValues(title, entry, shown.weeks, project),
      onSaved: () => setText(others.join('\n')),
    });
    openActivity(NEW_ACTIVITY);
  };
  const close = (): void => {
    quickAdd.close();
    onClosed();
  };
  const choose = (values: Partial<QuickAddValues>): void => {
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
  const showsDetails = wide || expanded || Boolean(crewProblem);

  return (
    <View role="form" aria-label={t('board.add.region')} {...(keys as object)} style={styles.bar}>
      <View style={styles.line}>
        <LinesField
          ref={input}
          hideLabel
          label={t('board.add.title')}
          placeholder={t('board.add.placeholder')}
          enterKeyHint="next"
          value={text}
          error={error}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
          onSubmitEditing={submit}
          style={styles.title}
        />
        <Button label={t('common.add')} onPress={submit} />
        {wide && <IconButton icon="expand-outline" label={t('activity.fullForm')} onPress={openFullForm} />}
        <IconButton icon="close" label={t('board.add.close')} color={colors.textSecondary} onPress={close} />
      </View>
      <View style={[styles.line, styles.fields]}>
        <PlaceFields entry={entry} shown={shown} onChoose={choose} />
        {!wide && (
          <IconButton
            icon={showsDetails ? 'chevron-up' : 'ellipsis-horizontal'}
            label={t('board.add.more')}
            aria-expanded={showsDetails}
            onPress={() => setExpanded(!expanded)}
          />
        )}
        {showsDetails && (
          <DetailFields
            entry={entry}
            crewError={crewProblem && problemText(crewProblem)}
            onChoose={choose}
            onCrew={(crew) => change({ crew })}
            onSubmit={submit}
          />
        )}
        {showsDetails && !wide && (
          <Button variant="plain" icon="expand-outline" label={t('activity.fullForm')} onPress={openFullForm} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: 6,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    ...shadow,
  },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  fields: { flexWrap: 'wrap' },
  title: { flex: 1 },
});
