import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';
import { Banner, Button, confirm, Select, TextField } from '@/components/ui';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf, live } from '@/models/plan/setup';
import type { Member } from '@/models/types';

import { EditSheet } from './EditSheet';
import { useHandOverText } from './useHandOverText';
import { useSetupEdits } from './useSetupEdits';
import { useSetupForm } from './useSetupForm';

type Values = { name: string; companyId: string };

export function NewForemanSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, formState, submit } = useSetupForm(
    { kind: 'foreman', targetId: id },
    { name: '', companyId: '' },
    onClose,
  );
  return (
    <FormSheet
      dirty={formState.isDirty}
      title={t('setup.foremen.add')}
      onClose={onClose}
      footer={<Button label={t('setup.foremen.save')} onPress={submit} />}
    >
      <ForemanFields autoFocus control={control} onSubmit={submit} />
    </FormSheet>
  );
}

interface EditProps {
  foreman: Member;
  onInvite: () => void;
  onClose: () => void;
}

export function EditForemanSheet({ foreman, onInvite, onClose }: EditProps): ReactElement {
  const { t } = useTranslation();
  const { save } = useSetupEdits();
  const handOverText = useHandOverText();
  const { userId: targetId, displayName: name } = foreman;
  const company = companyOf(useSetup(), foreman.companyId);
  const companyId = company?.deleted === false ? company.id : '';
  const { control, formState, submit } = useSetupForm({ kind: 'foreman', targetId }, { name, companyId }, onClose);
  const handOver = handOverText(targetId, { companyId: useWatch({ control, name: 'companyId' }) });

  async function remove(): Promise<boolean> {
    const agreed = await confirm({
      title: t('setup.team.removeTitle', { name }),
      message: `${handOverText(targetId, { deleted: true })} ${t('setup.foremen.removeMessage')}`.trim(),
      confirmLabel: t('setup.team.remove'),
      destructive: true,
    });
    return agreed && save({ kind: 'foreman', targetId, set: { deleted: true } });
  }

  return (
    <EditSheet
      title={t('setup.foremen.edit')}
      dirty={formState.isDirty}
      gone={foreman.deleted || foreman.hasAccount !== false}
      onSave={submit}
      onDelete={remove}
      onClose={onClose}
    >
      <ForemanFields control={control} onSubmit={submit} />
      {handOver !== '' && <Banner tone="info" icon="swap-horizontal-outline" message={handOver} />}
      {companyId === '' && <Banner message={t('setup.foremen.needsCompany', { name })} />}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('setup.foremen.invite', { name })}
        disabled={formState.isDirty || companyId === ''}
        onPress={onInvite}
      />
    </EditSheet>
  );
}

interface FieldsProps {
  control: Control<Values>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

function ForemanFields({ control, autoFocus, onSubmit }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const companies = live(useSetup().companies).map(({ id, name }) => ({ value: id, label: name }));
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name', rules: { required: t('setup.foremen.nameRequired') } });
  const company = useController({
    control,
    name: 'companyId',
    rules: { required: t(companies.length > 0 ? 'setup.foremen.companyRequired' : 'setup.team.addCompanyFirst') },
  });
  return (
    <>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        label={t('account.settings.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      <Select
        label={t('activity.field.companyId')}
        value={company.field.value}
        options={companies}
        onChange={company.field.onChange}
        error={company.fieldState.error?.message}
      />
    </>
  );
}
