import { useEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';

import { useFieldText } from '@/hooks/useFieldText';
import { useTranslation } from '@/hooks/useTranslation';

import { type FieldErrors, type SetupDraft, useSetupEdits } from './useSetupEdits';

interface SetupForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Saves the fields that the user changed, then calls `onSaved`. */
  submit: () => Promise<void>;
}

/**
 * Edits a row of the setup. What others change meanwhile flows into the fields that the user has not touched.
 * In a field that the user has touched, it stops the first Save. With a `message`, a save is toasted with Undo.
 */
export function useSetupForm<Values extends FieldValues>(
  { message: toast, ...target }: Pick<SetupDraft, 'kind' | 'targetId'> & { message?: string },
  values: Values,
  onSaved: () => void,
  mayChange: (changed: Partial<Values>) => boolean | Promise<boolean> = () => true,
): SetupForm<Values> {
  const { t } = useTranslation();
  const text = useFieldText();
  const edits = useSetupEdits();
  const form = useForm<Values>({ values, resetOptions: { keepDirtyValues: true, keepErrors: true } });
  const { dirtyFields } = form.formState;
  const seen = useRef<FieldValues>({ ...values });
  useEffect(() => {
    for (const field of Object.keys(values)) if (!(field in dirtyFields)) seen.current[field] = values[field];
  });

  function tellOfUnseen(fields: string[]): FieldErrors {
    const errors: FieldErrors = {};
    for (const field of fields.filter((each) => String(seen.current[each]) !== String(values[each]))) {
      seen.current[field] = values[field];
      errors[field] = t('setup.changedMeanwhile', { value: text.value(field, values[field]) });
    }
    return errors;
  }

  async function save(typed: Values): Promise<void> {
    const changed = Object.keys(dirtyFields).filter((field) => String(typed[field]) !== String(values[field]));
    const draft = { ...target, set: Object.fromEntries(changed.map((field) => [field, typed[field]])) } as SetupDraft;
    const errors = Object.entries({ ...tellOfUnseen(changed), ...edits.check(draft) });
    for (const [field, message] of errors) form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    if (errors.length > 0 || !(await mayChange(draft.set as Partial<Values>))) return;
    if (changed.length > 0 && !(await edits.save(draft, toast))) return;
    form.reset(typed as DefaultValues<Values>, { keepDirtyValues: false });
    onSaved();
  }

  return { ...form, submit: () => form.handleSubmit(save)() };
}
