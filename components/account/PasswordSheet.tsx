import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';
import { Banner, Button, showToast, TextField, type TextFieldProps } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import { PASSWORD_MAX_BYTES, PASSWORD_MIN_LENGTH, passwordProblem } from '@/models/account';
import { changePassword } from '@/services/api/calls';
import { hasCode } from '@/services/api/transport';

const EMPTY = { currentPassword: '', newPassword: '' };
const LENGTHS = { min: PASSWORD_MIN_LENGTH, max: PASSWORD_MAX_BYTES };

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { run, busy, failure } = useServerCall();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: EMPTY });

  const submit = handleSubmit((passwords) =>
    run(async () => {
      try {
        await changePassword(api, passwords);
      } catch (error) {
        if (!hasCode(error, 'wrong_password')) throw error;
        return setError('currentPassword', { message: t('account.failure.wrong_password') }, { shouldFocus: true });
      }
      onClose();
      showToast({ message: t('account.settings.passwordChanged') });
    }),
  );

  function checkNew(password: string): string | true {
    const problem = passwordProblem(password);
    return problem ? t(`account.settings.${problem}`, LENGTHS) : true;
  }

  const passwordField = (
    name: keyof typeof EMPTY,
    validate: (typed: string) => string | true,
    props: Partial<TextFieldProps>,
  ): ReactElement => (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          secureTextEntry
          keepFocus
          autoCapitalize="none"
          ref={field.ref}
          label={t(`account.settings.${name}`)}
          error={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => submit()}
        />
      )}
    />
  );

  return (
    <FormSheet
      dirty={formState.isDirty}
      title={t('account.settings.changePassword')}
      onClose={onClose}
      footer={<Button label={t('account.settings.savePassword')} busy={busy} onPress={submit} />}
    >
      {passwordField('currentPassword', (typed) => typed !== '' || t('account.settings.currentMissing'), {
        autoFocus: true,
        autoComplete: 'current-password',
        hint: t('account.settings.forgotten'),
      })}
      {passwordField('newPassword', checkNew, {
        autoComplete: 'new-password',
        hint: t('account.settings.passwordHint', LENGTHS),
      })}
      {failure && <Banner tone="danger" message={failure} />}
    </FormSheet>
  );
}
