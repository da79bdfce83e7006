import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { type ReactElement, useMemo } from 'react';
import { Controller } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';
import { Button, type Option, Select, showToast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSetup } from '@/hooks/useProject';
import { useSetupForm } from '@/components/setup/useSetupForm';
import { useTranslation } from '@/hooks/useTranslation';
import { workingDaysOf } from '@/models/plan/workingDays';

import { FormText } from './FormText';
import { useWeekStart } from './useWeekStart';
import { WEEKDAYS, WorkingDays } from './WorkingDays';

/** `New York (America)`: with the city first, typing its name finds it. Hermes cannot list zones itself. */
function zoneOptions(current: string): Option<string>[] {
  return [...new Set([current, 'UTC', ...zoneNames])]
    .map((value) => {
      const [city, ...region] = value.replace(/_/g, ' ').split('/').reverse();
      return { value, label: region.length > 0 ? `${city} (${region.join(', ')})` : city };
    })
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}

export function ProjectSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { project } = useSetup();
  const { id, name, timeZone } = project;
  const weekStart = useWeekStart();
  const { control, formState, submit } = useSetupForm(
    { kind: 'project', targetId: id },
    { name, weekStartDay: weekStart.day, workingDays: [...workingDaysOf(project)].sort(), timeZone },
    () => {
      onClose();
      showToast({ message: t('setup.project.saved') });
    },
    ({ weekStartDay }) => weekStartDay === undefined || weekStart.confirmChange(weekStartDay),
  );
  const zones = useMemo(() => zoneOptions(timeZone), [timeZone]);
  const weekdays = WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }));

  return (
    <FormSheet
      title={t('setup.project.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormText control={control} name="name" label={t('setup.project.name')} onSubmitEditing={submit} />
      <Controller
        control={control}
        name="weekStartDay"
        render={({ field, fieldState }) => (
          <Select
            label={t('activity.field.weekStartDay')}
            hint={
              fieldState.isDirty
                ? weekStart.preview(field.value)
                : weekStart.isWaiting
                  ? t('activity.calendar.waiting')
                  : undefined
            }
            error={fieldState.error?.message}
            options={weekdays}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="workingDays"
        render={({ field, fieldState }) => (
          <WorkingDays value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <Select
            label={t('activity.field.timeZone')}
            hint={t('setup.project.timeZoneHint')}
            error={fieldState.error?.message}
            options={zones}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
