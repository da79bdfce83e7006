import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, hideToast, Icon, Sheet, Text, TextField, Touchable, View } from '@/components/ui';
import { LateCompanyButton, NamedCauses } from '@/components/waiting/NamedCauses';
import { colors, LARGE_TEXT, radius, space, tones } from '@/constants/theme';
import { useProblemText } from '@/hooks/useProblemText';
import { type OpenReasonQuestion, useReasonQuestion } from '@/hooks/useReasonQuestion';
import { useTranslation } from '@/hooks/useTranslation';
import { draftProblems } from '@/models/changes/checkFields';
import { cleanText } from '@/models/text';
import { REASON_CATEGORIES, type Reason } from '@/models/types';
import { withCategory } from '@/models/waiting/choices';

import { askDiscard } from './questions';
import { REASON_ICONS } from './reasonIcons';

/** Draws the picker that `askReason` opens. One per open project. */
export function ReasonPickerHost(): ReactElement | null {
  const question = useReasonQuestion();
  useEffect(() => () => useReasonQuestion.getState()?.close(false), []);
  return question && <ReasonPicker {...question} />;
}

function ReasonPicker({ title, heading, about, given, accept, skip, close }: OpenReasonQuestion): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const [typed, setTyped] = useState(given?.note ?? '');
  // The last action's toast would read as part of this question.
  useLayoutEffect(() => hideToast(), []);
  const saving = useRef(false);
  const note = cleanText(typed) || null;
  const [problem] = draftProblems({ kind: 'activity', set: {}, reason: { category: 'other', note } });

  async function answer(save: () => Promise<boolean>): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    if (await save()) close(true);
    saving.current = false;
  }

  async function pick(reason: Reason): Promise<void> {
    if (!problem) await answer(() => accept({ ...reason, note }));
  }

  const hasLargeText = useWindowDimensions().fontScale > LARGE_TEXT;
  const isEdited = note !== (given?.note ?? null);
  const saveNote = (): unknown => given && (isEdited ? pick(given) : close(false));
  const mayDropNote = async (): Promise<boolean> => !isEdited || askDiscard(t);

  async function cancel(): Promise<void> {
    if (await mayDropNote()) close(false);
  }

  return (
    <Sheet
      title={heading ?? t('activity.reasonPicker.title')}
      onClose={cancel}
      footer={given && <Button label={t('common.save')} onPress={saveNote} />}
    >
      <Text secondary>{title}</Text>
      <TextField
        label={t('activity.reasonPicker.note')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={saveNote}
        error={problem && problemText(problem)}
      />
      <NamedCauses about={about} onPick={pick} />
      <Text variant="small" bold secondary>
        {t(`activity.reasonPicker.${given ? 'change' : 'prompt'}`)}
      </Text>
      <View style={styles.tiles}>
        {REASON_CATEGORIES.map((category) => {
          const isGiven = category === given?.category;
          return (
            <Touchable
              key={category}
              onPress={() => pick(withCategory(given, category))}
              style={[styles.tile, hasLargeText && styles.ownRow, isGiven && styles.given]}
            >
              <Icon name={REASON_ICONS[category]} size={24} color={isGiven ? tones.danger.mark : colors.primary} />
              <Text variant="small" bold style={styles.label}>
                {t(`common.reason.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <LateCompanyButton onPick={pick} />
      {skip && (
        <Button
          variant="secondary"
          label={t('activity.reasonPicker.skip')}
          onPress={async () => (await mayDropNote()) && answer(skip)}
        />
      )}
      <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceAlt,
  },
  ownRow: { flexBasis: '100%' },
  given: { borderColor: tones.danger.mark, backgroundColor: tones.danger.fill },
  label: { maxWidth: '100%', textAlign: 'center' },
});
