import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Banner, BelowTheFold, Sheet, Text } from '@/components/ui';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useActivityForm } from '@/components/activity/useActivityForm';
import { useFieldText } from '@/hooks/useFieldText';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useLeaveGuard } from '@/components/activity/useLeaveGuard';
import { useCanEditWorkOf, useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { restore } from '@/models/changes/drafts';
import { formValuesOf } from '@/models/moves/activityForm';
import { commitmentsIn } from '@/models/ppc/promises';
import type { Destination } from '@/models/moves/relocation';
import type { Activity, Week } from '@/models/types';

import { ActivityFacts } from './ActivityFacts';
import { ActivityFields } from './ActivityFields';
import { BacklogPanel } from './BacklogPanel';
import { EditNotice } from './EditNotice';
import { FormFooter } from './FormFooter';
import { HistoryLog } from './HistoryLog';
import type { RunAction } from './MarkButtons';
import { MoreActions } from './MoreActions';
import { PromisePanel } from './PromisePanel';

interface Props {
  activity: Activity;
  /** The week in which the user saw it. On a faded card, the status buttons act on that week. */
  week: Week | undefined;
  onShowWeek: (week: Week) => void;
  onClose: () => void;
}

export function ActivityDetail({ activity, week, onShowWeek, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useFieldText();
  const actions = useActivityActions();
  const thisWeek = useProjectState((state) => state.thisWeek);
  const hasRight = useCanEditWorkOf(activity.companyId);
  const canEdit = hasRight && !activity.deleted;

  // An untouched form follows the plan. From the first keystroke it keeps the activity as the user saw it.
  const [seen, setSeen] = useState(activity);
  const target = { seen, latest: activity };
  const { form, submit, followCompany } = useActivityForm(target, formValuesOf(seen));
  const { isDirty } = form.formState;
  if (!isDirty && seen !== activity) setSeen(activity);
  const leave = useLatestCallback(useLeaveGuard(isDirty));

  // The status answers a tap first; the history, further down, follows.
  const forHistory = useDeferredValue(activity);
  const shownWeek = week ?? activity.committedWeek ?? thisWeek;
  const [commitment] = useMemo(
    () =>
      [shownWeek, activity.committedWeek].flatMap((each) => (each ? commitmentsIn([activity], each, thisWeek) : [])),
    [activity, shownWeek, thisWeek],
  );
  const currentWeek = commitment?.movedOn ? activity.committedWeek : null;

  // Whatever was typed is saved first, so that an owner just chosen counts for Commit.
  const run: RunAction = useLatestCallback(async (action) => (await submit()) && action());
  const save = useLatestCallback(() => submit(t('activity.done.saved')));
  const commit = (destination: NonNullable<Destination>): unknown =>
    run(async () => (await actions.moveTo(activity, destination)) && onShowWeek(destination.week));
  const bringBack = (): Promise<boolean> =>
    actions.save([restore(activity)], { message: t('activity.done.restored', { title: activity.title }) });
  // Typed text stays in view even if the right to save it is lost meanwhile.
  const showsForm = canEdit || isDirty;

  return (
    <Sheet
      large
      hasAddress
      title={activity.title}
      onClose={onClose}
      footer={showsForm && <FormFooter control={form.control} target={target} onSave={save} />}
    >
      <EditNotice companyId={activity.companyId} />
      {activity.deleted && (
        <Banner
          icon="trash-outline"
          message={t(`activity.detail.${isDirty ? 'deletedMeanwhile' : activity.unmade ? 'unmade' : 'deleted'}`)}
          action={
            hasRight && !isDirty && !activity.unmade
              ? { label: t('activity.action.restore'), onPress: bringBack }
              : undefined
          }
        />
      )}
      {commitment && <PromisePanel commitment={commitment} run={canEdit ? run : undefined} />}
      {currentWeek && (
        <Banner
          tone="info"
          icon="arrow-redo-outline"
          message={t('activity.detail.nowIn', { week: text.week(currentWeek) })}
          action={{ label: t('activity.action.showWeek'), onPress: () => onShowWeek(currentWeek) }}
        />
      )}
      {activity.committedWeek === null && !activity.deleted && (
        <BacklogPanel {...{ activity, shownWeek }} control={form.control} onCommit={canEdit ? commit : undefined} />
      )}
      {canEdit && <MoreActions {...{ activity, shownWeek, run, onShowWeek }} onDeleted={leave} />}
      <BelowTheFold>
        {showsForm ? (
          <ActivityFields control={form.control} onCompanyChosen={followCompany} onSubmit={save} />
        ) : (
          <ActivityFacts activity={activity} />
        )}
        {activity.reference ? (
          <Text selectable variant="small" secondary>
            {t('activity.history.set', { field: text.name('reference'), to: activity.reference })}
          </Text>
        ) : null}
        <HistoryLog activity={forHistory} />
      </BelowTheFold>
    </Sheet>
  );
}
