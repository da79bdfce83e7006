import { type ReactElement, useState } from 'react';

import { EmptyState, Segmented, Sheet } from '@/components/ui';
import { useActivityForm } from '@/components/activity/useActivityForm';
import { useLeaveGuard } from '@/components/activity/useLeaveGuard';
import { useMe, useProjectState, useProjectSync, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { formValuesOf } from '@/models/moves/activityForm';
import { firstOpenDay } from '@/models/moves/suggestions';
import { firstDayOf } from '@/models/plan/weeks';
import { editableCompanies } from '@/models/plan/rights';
import { defaultOwnerId } from '@/models/plan/owners';
import { live } from '@/models/plan/setup';
import { cleanText } from '@/models/text';
import type { Week } from '@/models/types';

import { ActivityFields } from './ActivityFields';
import { EditNotice } from './EditNotice';
import { FormFooter } from './FormFooter';
import { useHandedEntry } from './fullForm';

const onlyId = (rows: { id: string }[]): string | undefined => (rows.length === 1 ? rows[0].id : undefined);

/** The full form for a new activity. `week` is the one shown on the board. */
export function NewActivity({
  week: shownWeek,
  onClose,
}: {
  week: Week | undefined;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const sync = useProjectSync();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const today = useProjectState((state) => state.today);
  const thisWeek = useProjectState((state) => state.thisWeek);
  const calendar = setup.project;
  const week = shownWeek ?? thisWeek;
  const companies = editableCompanies(setup, me);
  const locations = live(setup.locations);

  const handed = useHandedEntry();
  const [newId] = useState(() => sync.newId());
  const [blank] = useState(() =>
    formValuesOf({ companyId: onlyId(companies), locationId: onlyId(locations), ...handed?.values }),
  );
  const [status, setStatus] = useState<'backlog' | 'committed'>(
    handed?.values.status === 'committed' ? 'committed' : 'backlog',
  );
  const target = { newId, committed: status === 'committed', calendar };
  const { form, submit, followCompany } = useActivityForm(target, blank);
  const { isDirty, isSubmitting } = form.formState;
  const leave = useLeaveGuard(isDirty);

  function chooseStatus(chosen: typeof status): void {
    setStatus(chosen);
    if (chosen === 'backlog') return form.clearErrors(['plannedStart', 'plannedFinish', 'ownerId']);
    const typed = form.getValues();
    const start =
      typed.plannedStart ||
      firstOpenDay(week, calendar, today) ||
      (week === thisWeek ? today : firstDayOf(week, calendar));
    const fill = { shouldDirty: true };
    form.setValue('plannedStart', start, fill);
    form.setValue('plannedFinish', typed.plannedFinish || start, fill);
    form.setValue('ownerId', typed.ownerId || defaultOwnerId(setup, typed.companyId, me.userId), fill);
  }

  async function save(): Promise<void> {
    if (isSubmitting) return;
    if (!(await submit(t('activity.done.created', { title: cleanText(form.getValues('title')) })))) return;
    handed?.onSaved?.();
    leave();
  }

  const showsForm = isDirty || (!readOnly && companies.length > 0 && locations.length > 0);
  return (
    <Sheet
      large
      hasAddress
      title={t('activity.newTitle')}
      onClose={onClose}
      footer={showsForm && <FormFooter control={form.control} target={target} onSave={save} />}
    >
      <EditNotice />
      {showsForm ? (
        <>
          <Segmented
            label={t('activity.field.status')}
            value={status}
            options={(['backlog', 'committed'] as const).map((value) => ({
              value,
              label: t(`common.status.${value}`),
            }))}
            onChange={chooseStatus}
          />
          <ActivityFields control={form.control} onCompanyChosen={followCompany} onSubmit={save} />
        </>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('activity.detail.cannotCreate')}
          message={readOnly ? undefined : t('activity.detail.cannotCreateHelp')}
        />
      )}
    </Sheet>
  );
}
