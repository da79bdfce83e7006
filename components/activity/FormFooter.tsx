import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { Banner, Button, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useTranslation } from '@/hooks/useTranslation';
import { changedMeanwhile, FORM_FIELDS, type FormTarget, type FormValues } from '@/models/moves/activityForm';

interface Props {
  control: Control<FormValues>;
  target: FormTarget;
  onSave: () => unknown;
}

/** Save, and what stands in its way. It stays in view however far the fields are scrolled. */
export function FormFooter({ control, target, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useFieldText();
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const typed = useWatch({ control }) as FormValues;
  const wrong = FORM_FIELDS.filter((field) => errors[field]).map(text.name);
  const newer = changedMeanwhile(target, typed).map(({ field, value }) =>
    t('activity.history.set', { field: text.name(field), to: text.value(field, value) }),
  );
  return (
    <>
      {newer.length > 0 && (
        <Banner
          icon="git-compare-outline"
          message={t('activity.detail.changedMeanwhile', { values: newer.join(' · ') })}
          lines={5}
        />
      )}
      {wrong.length > 0 && (
        <Text variant="small" bold color={colors.danger}>
          {t('activity.detail.correctFirst', { fields: wrong.join(', ') })}
        </Text>
      )}
      <Button label={t('common.save')} disabled={'seen' in target && !isDirty} busy={isSubmitting} onPress={onSave} />
    </>
  );
}
