import { useEffect, useRef } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { shallow } from 'zustand/vanilla/shallow';

import { UNREADABLE_DATE } from '@/components/ui';
import { formEdit, formProblems, type FormTarget, type FormValues, ownerForCompany } from '@/models/moves/activityForm';
import type { Problem } from '@/models/problems';

import { restText, sentences } from './moveText';
import { useActivityActions } from './useActivityActions';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useProblemText } from '@/hooks/useProblemText';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

export interface ActivityForm {
  form: UseFormReturn<FormValues>;
  /** True once what was typed is stored, or when nothing was changed. Otherwise the form keeps it and says why. */
  submit: (message?: string) => Promise<boolean>;
  /** Hands the work to someone who can mark it for the company just chosen. */
  followCompany: (companyId: string) => void;
}

/** The form is filled again whenever `values` changes. */
export function useActivityForm(target: FormTarget, values: FormValues): ActivityForm {
  const { t } = useTranslation();
  const format = useFormat();
  const setup = useSetup();
  const member = useMe();
  const text = useFieldText();
  const problemText = useProblemText();
  const { save, move } = useActivityActions();
  const activity = 'seen' in target ? target.latest.activity : undefined;

  function worded(problem: Problem, typed: string): string {
    if (typed === UNREADABLE_DATE)
      return t('activity.detail.unreadableDate', { field: text.name(problem.field ?? '') });
    return problemText(problem);
  }

  const form = useForm<FormValues>({
    defaultValues: values,
    resolver(typed) {
      const problems = [...formProblems(target, typed, { setup, member, activity })];
      if (problems.length === 0) return { values: typed, errors: {} };
      const errors = problems.map(([field, problem]) => [
        field,
        { type: problem.code, message: worded(problem, typed[field]) },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) };
    },
  });

  // The form's own `values` option also resets it when it is new, which draws every field twice.
  const filledWith = useRef(values);
  useEffect(() => {
    if (!shallow(filledWith.current, values)) form.reset(values, { keepFieldsRef: true });
    filledWith.current = values;
  }, [form, values]);

  const editNow = useLatestCallback(() => formEdit(target, form.getValues()));

  function store(message?: string): Promise<boolean> {
    const { draft, redate, rev, rest = [] } = editNow();
    if (redate) return move(redate, 'moved', rev);
    return save(draft ? [draft] : [], { message: sentences([message, restText(t, format, rest)]) });
  }

  async function submit(message?: string): Promise<boolean> {
    if (!editNow().draft) {
      if (form.formState.isDirty) form.reset();
      return true;
    }
    let saved = false;
    await form.handleSubmit(async () => (saved = await store(message)))();
    if (saved) form.reset(form.getValues());
    return saved;
  }

  const followCompany = useLatestCallback((companyId: string) => {
    const ownerId = ownerForCompany(setup, { companyId, ownerId: form.getValues('ownerId') }, activity, member.userId);
    form.setValue('ownerId', ownerId, { shouldDirty: true });
  });

  return { form, submit, followCompany };
}
