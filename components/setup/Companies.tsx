import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field, Icon, Touchable, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useProjectSync, useSetup } from '@/hooks/useProject';
import { useSetupEdits } from '@/components/setup/useSetupEdits';
import { useSetupForm } from '@/components/setup/useSetupForm';
import { useTranslation } from '@/hooks/useTranslation';
import { inLaneOrder } from '@/models/plan/laneOrder';
import { companyOf, live } from '@/models/plan/setup';
import { COMPANY_COLOURS, nextCompanyColour } from '@/models/plan/setupLists';
import type { Company } from '@/models/types';

import { AddEntry } from './AddEntry';
import { EditSheet } from './EditSheet';
import { EntryRow } from './EntryRow';
import { FormText } from './FormText';
import { ListCard } from './ListCard';
import { useLaneOrder } from './useLaneOrder';

export function Companies(): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const sync = useProjectSync();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = companyOf(setup, openId);
  const renderRow = ({ id, name, colour }: Company): ReactElement => (
    <EntryRow
      label={name}
      leading={<View style={[styles.dot, { backgroundColor: colour }]} />}
      onPress={() => setOpenId(id)}
    />
  );
  return (
    <ListCard
      title={t('setup.companies.title')}
      hint={t('setup.companies.hint')}
      entries={inLaneOrder(live(setup.companies))}
      textOf={({ name }) => name}
      renderRow={renderRow}
    >
      <AddEntry
        kind="company"
        fields={[{ name: 'name', label: t('setup.companies.new') }]}
        more={() => ({ colour: nextCompanyColour(sync.state.getState().plan?.setup ?? setup) })}
        buttonLabel={t('setup.companies.add')}
      />
      {open && <CompanySheet company={open} onClose={() => setOpenId(null)} />}
    </ListCard>
  );
}

function CompanySheet({ company, onClose }: { company: Company; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { deleteCompany } = useSetupEdits();
  const { id, name, colour } = company;
  const order = useLaneOrder('company', inLaneOrder(live(useSetup().companies)), id);
  const finish = async (): Promise<unknown> => (await order.save()) && onClose();
  const { control, formState, submit } = useSetupForm({ kind: 'company', targetId: id }, { name, colour }, finish);
  return (
    <EditSheet
      title={t('setup.companies.edit')}
      dirty={formState.isDirty || order.dirty}
      gone={company.deleted}
      onSave={submit}
      onDelete={() => deleteCompany(company)}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('activity.field.name')} onSubmitEditing={submit} />
      <Controller
        control={control}
        name="colour"
        render={({ field, fieldState }) => (
          <Swatches value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      {order.field}
    </EditSheet>
  );
}

interface SwatchesProps {
  value: string;
  onChange: (colour: string) => void;
  error?: string;
}

function Swatches({ value, onChange, error }: SwatchesProps): ReactElement {
  const { t } = useTranslation();
  const names = Object.keys(COMPANY_COLOURS) as (keyof typeof COMPANY_COLOURS)[];
  return (
    <Field label={t('activity.field.colour')} error={error}>
      {(control) => (
        <View role="radiogroup" {...control} style={styles.swatches}>
          {names.map((name) => {
            const colour = COMPANY_COLOURS[name];
            const checked = colour === value.toLowerCase();
            return (
              <Touchable
                key={name}
                role="radio"
                aria-checked={checked}
                aria-label={t(`setup.colour.${name}`)}
                onPress={() => onChange(colour)}
                style={[styles.swatch, { backgroundColor: colour }]}
              >
                {checked && <Icon name="checkmark-circle" size={28} color={colors.onPrimary} />}
              </Touchable>
            );
          })}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  dot: { width: 16, height: 16, borderRadius: radius.round },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, maxWidth: 324 },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
