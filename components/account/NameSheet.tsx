import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';
import { Button, showToast, TextField } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import { nameProblem } from '@/models/account';
import { renameAccount } from '@/services/api/calls';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api, session } = useAccount();
  const { run, busy, failure } = useServerCall();
  const { control, handleSubmit } = useForm({ defaultValues: { name: useUser().displayName } });

  function validate(name: string): string | true {
    const problem = nameProblem(name);
    return problem ? t(`account.settings.${problem}`, { max: LIMITS.name }) : true;
  }

  const { field, fieldState } = useController({ control, name: 'name', rules: { validate } });
  const submit = handleSubmit(({ name }) =>
    run(async () => {
      // Another device may have changed it since the sheet opened.
      if (!fieldState.isDirty) return onClose();
      await session.updateUser(await renameAccount(api, name));
      onClose();
      showToast({ message: t('account.settings.nameSaved') });
    }),
  );

  return (
    <FormSheet
      dirty={fieldState.isDirty}
      title={t('account.settings.name')}
      onClose={onClose}
      footer={<Button label={t('account.settings.saveName')} busy={busy} onPress={submit} />}
    >
      <TextField
        autoFocus
        keepFocus
        hideLabel
        autoComplete="name"
        label={t('account.settings.name')}
        error={fieldState.error?.message ?? failure ?? undefined}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
