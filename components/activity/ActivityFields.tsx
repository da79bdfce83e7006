import { memo, type ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateField, Select, Text, TextField, type TextFieldProps, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { type FormField, type FormValues, isWholeNumber } from '@/models/moves/activityForm';

import { type ChosenField, useOptions } from './useOptions';

interface Props {
  control: Control<FormValues>;
  onCompanyChosen: (companyId: string) => void;
  onSubmit: () => void;
  /** Makes the dates read-only, and says why. */
  datesLockedBy?: string;
}

/** One column on a phone, two on a wide screen. */
export const ActivityFields = memo(function ActivityFields({
  control,
  onCompanyChosen,
  onSubmit,
  datesLockedBy,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [companyId, ownerId] = useWatch({ control, name: ['companyId', 'ownerId'] });
  const options = useOptions(companyId, ownerId);

  const typed = (name: FormField, props: Partial<TextFieldProps> = {}): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(`activity.field.${name}`)}
          value={field.value}
          onChangeText={field.onChange}
          inputMode={isWholeNumber(name) ? 'numeric' : undefined}
          keepFocus={!props.multiline}
          onSubmitEditing={props.multiline ? undefined : onSubmit}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );

  const chosen = (name: ChosenField): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Select
          ref={field.ref}
          label={t(`activity.field.${name}`)}
          value={field.value}
          options={options[name]}
          onChange={(id) => {
            if (name === 'companyId') onCompanyChosen(id);
            field.onChange(id);
          }}
          placeholder={name === 'wbsId' ? t('common.none') : undefined}
          error={fieldState.error?.message}
          style={styles.half}
        />
      )}
    />
  );

  const dated = (name: 'plannedStart' | 'plannedFinish'): ReactElement => (
    <Controller
      control={control}
      name={name}
      rules={{ deps: ['plannedStart', 'plannedFinish'] }}
      render={({ field, fieldState }) => (
        <DateField
          ref={field.ref}
          label={t(`activity.field.${name}`)}
          value={field.value || null}
          disabled={Boolean(datesLockedBy)}
          onChange={(day) => field.onChange(day ?? '')}
          error={fieldState.error?.message}
          style={styles.short}
        />
      )}
    />
  );

  return (
    <View style={styles.fields}>
      {typed('title')}
      {datesLockedBy ? (
        <Text variant="small" secondary>
          {datesLockedBy}
        </Text>
      ) : null}
      <View style={styles.row}>
        {dated('plannedStart')}
        {dated('plannedFinish')}
        {typed('crewSize', { style: styles.short })}
      </View>
      <View style={styles.row}>
        {chosen('ownerId')}
        {chosen('companyId')}
        {chosen('locationId')}
        {chosen('wbsId')}
      </View>
      {typed('description', { multiline: true })}
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  short: { flexBasis: 160, flexGrow: 1, flexShrink: 1 },
});
