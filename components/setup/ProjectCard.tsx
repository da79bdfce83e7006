import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { type ReactElement, useMemo } from 'react';
import { Controller } from 'react-hook-form';

import { Button, Card, type Option, Select, showToast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useReadOnly, useSetup } from '@/hooks/useProject';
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

export function ProjectCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const readOnly = useReadOnly();
  const { project } = useSetup();
  const { id, name, timeZone } = project;
  const weekStart = useWeekStart();
  const { control, formState, submit, reset } = useSetupForm(
    { kind: 'project', targetId: id },
    { name, weekStartDay: weekStart.day, workingDays: [...workingDaysOf(project)].sort(), timeZone },
    () => showToast({ message: t('setup.project.saved') }),
    ({ weekStartDay }) => weekStartDay === undefined || weekStart.confirmChange(weekStartDay),
  );
  const zones = useMemo(() => zoneOptions(timeZone), [timeZone]);
  const weekdays = WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }));

  return (
    <Card title={t('setup.project.title')}>
      <FormText
        control={control}
        name="name"
        label={t('setup.project.name')}
        readOnly={readOnly}
        onSubmitEditing={submit}
      />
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
            options={weekdays}
            value={field.value}
            onChange={field.onChange}
            disabled={readOnly}
          />
        )}
      />
      <Controller
        control={control}
        name="workingDays"
        render={({ field, fieldState }) => (
          <WorkingDays
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            disabled={readOnly}
          />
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
            disabled={readOnly}
          />
        )}
      />
      {formState.isDirty && (
        <>
          <Button label={t('common.save')} onPress={submit} />
          <Button
            variant="plain"
            label={t('common.cancel')}
            onPress={() => reset(undefined, { keepDirtyValues: false, keepErrors: false })}
          />
        </>
      )}
    </Card>
  );
}
