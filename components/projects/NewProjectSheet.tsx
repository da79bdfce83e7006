import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';
import { Banner, Button, Select, TextField } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { type NewProject, useCreateProject } from '@/hooks/useCreateProject';
import { useProblemText } from '@/hooks/useProblemText';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import { fieldProblems } from '@/models/changes/checkFields';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

interface Props {
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function NewProjectSheet({ onCreated, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { createEmpty } = useCreateProject();
  const { run, busy, failure } = useServerCall();
  const { control, formState, handleSubmit } = useForm<NewProject>({ defaultValues: { name: '', weekStartDay: 1 } });
  const submit = handleSubmit((values) => run(async (requestId) => onCreated(await createEmpty(values, requestId))));

  function checkName(name: string): string | true {
    const [problem] = fieldProblems('project', { name });
    return problem ? problemText(problem, t('account.projects.name')) : true;
  }

  return (
    <FormSheet
      dirty={formState.isDirty}
      title={t('account.projects.new')}
      onClose={onClose}
      footer={<Button label={t('account.projects.create')} busy={busy} onPress={submit} />}
    >
      <Controller
        control={control}
        name="name"
        rules={{ validate: checkName }}
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            keepFocus
            ref={field.ref}
            label={t('account.projects.name')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submit()}
          />
        )}
      />
      <Controller
        control={control}
        name="weekStartDay"
        render={({ field }) => (
          <Select
            label={t('account.projects.weekStart')}
            options={WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {failure && <Banner tone="danger" message={failure} />}
    </FormSheet>
  );
}
