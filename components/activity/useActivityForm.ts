import { type UseFormReturn, useForm } from 'react-hook-form';

import { UNREADABLE_DATE } from '@/components/ui';
import { formDraft, formProblems, type FormTarget, type FormValues } from '@/models/moves/activityForm';
import type { Problem } from '@/models/changes/problems';

import { useActivityActions } from './useActivityActions';
import { useFieldText } from '@/hooks/useFieldText';
import { useProblemText } from '@/hooks/useProblemText';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

export interface ActivityForm {
  form: UseFormReturn<FormValues>;
  /** True once what was typed is stored, or when nothing was changed. Otherwise the form keeps it and says why. */
  submit: (message?: string) => Promise<boolean>;
}

/** The form is filled again whenever `values` changes. */
export function useActivityForm(target: FormTarget, values: FormValues): ActivityForm {
  const { t } = useTranslation();
  const setup = useSetup();
  const member = useMe();
  const text = useFieldText();
  const problemText = useProblemText();
  const { save } = useActivityActions();
  const activity = 'seen' in target ? target.latest : undefined;

  function worded(problem: Problem, typed: string): string {
    if (typed === UNREADABLE_DATE)
      return t('activity.detail.unreadableDate', { field: text.name(problem.field ?? '') });
    const week = problem.code === 'dates_outside_week' && activity?.committedWeek;
    return week
      ? t('activity.detail.useMove', { problem: problemText(problem), dates: text.weekDates(week) })
      : problemText(problem);
  }

  const form = useForm<FormValues>({
    values,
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

  async function submit(message?: string): Promise<boolean> {
    if (!formDraft(target, form.getValues())) {
      if (form.formState.isDirty) form.reset();
      return true;
    }
    let saved = false;
    await form.handleSubmit(async (typed) => {
      const draft = formDraft(target, typed);
      saved = await save(draft ? [draft] : [], { message });
    })();
    if (saved) form.reset(form.getValues());
    return saved;
  }

  return { form, submit };
}
