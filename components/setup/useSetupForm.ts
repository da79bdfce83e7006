import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';

import { type SetupDraft, useSetupEdits } from './useSetupEdits';

interface SetupForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Saves the fields that the user changed, then calls `onSaved`. */
  submit: () => Promise<void>;
}

/** Edits a row of the setup. What others change meanwhile flows into the fields that the user has not touched. */
export function useSetupForm<Values extends FieldValues>(
  target: Pick<SetupDraft, 'kind' | 'targetId'>,
  values: Values,
  onSaved: () => void,
  mayChange: (changed: Partial<Values>) => boolean | Promise<boolean> = () => true,
): SetupForm<Values> {
  const edits = useSetupEdits();
  const form = useForm<Values>({ values, resetOptions: { keepDirtyValues: true, keepErrors: true } });
  const { dirtyFields } = form.formState;

  const submit = form.handleSubmit(async (typed) => {
    const changed = Object.keys(dirtyFields).filter((field) => String(typed[field]) !== String(values[field]));
    const draft = { ...target, set: Object.fromEntries(changed.map((field) => [field, typed[field]])) } as SetupDraft;
    const errors = Object.entries(edits.check(draft));
    for (const [field, message] of errors) form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    if (errors.length > 0 || !(await mayChange(draft.set as Partial<Values>))) return;
    if (changed.length > 0 && !(await edits.save(draft))) return;
    form.reset(typed as DefaultValues<Values>, { keepDirtyValues: false });
    onSaved();
  });
  return { ...form, submit: () => submit() };
}
