import { type ReactElement, useState } from 'react';

import { Card, Text } from '@/components/ui';
import { useFieldText } from '@/hooks/useFieldText';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { workingDaysOf } from '@/models/plan/workingDays';

import { EntryRow } from './EntryRow';
import { ProjectSheet } from './ProjectSheet';
import { useWeekStart } from './useWeekStart';
import { WEEKDAYS } from './WorkingDays';

/** Shows only what is saved. It is edited in a sheet, where Save stays in view and leaving asks first. */
export function ProjectCard(): ReactElement {
  const { t } = useTranslation();
  const text = useFieldText();
  const { project } = useSetup();
  const weekStart = useWeekStart();
  const [open, setOpen] = useState(false);
  const calendar = {
    weekStartDay: weekStart.day,
    workingDays: WEEKDAYS.filter((day) => workingDaysOf(project).includes(day)),
    timeZone: project.timeZone,
  };
  const lines = Object.entries(calendar).map(([field, value]) => `${text.name(field)}: ${text.value(field, value)}`);

  return (
    <Card title={t('setup.project.title')}>
      <EntryRow label={project.name} detail={lines.join('\n')} onPress={() => setOpen(true)} />
      {weekStart.isWaiting && (
        <Text variant="small" secondary>
          {t('activity.calendar.waiting')}
        </Text>
      )}
      {open && <ProjectSheet onClose={() => setOpen(false)} />}
    </Card>
  );
}
