import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Banner, BelowTheFold, Sheet, Text } from '@/components/ui';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useActivityForm } from '@/components/activity/useActivityForm';
import { WaitsForPanel } from '@/components/waiting/WaitsForPanel';
import { useFieldText } from '@/hooks/useFieldText';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useLeaveGuard } from '@/components/activity/useLeaveGuard';
import { useCanEditWorkOf, useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { restore } from '@/models/changes/drafts';
import { datesLock, formValuesOf, shownInForm } from '@/models/moves/activityForm';
import { cardToShow } from '@/models/plan/taskWeeks';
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
import { TaskWeeks } from './TaskWeeks';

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
  const today = useProjectState((state) => state.today);
  const calendar = useSetup().project;
  const hasRight = useCanEditWorkOf(activity.companyId);
  const canEdit = hasRight && !activity.deleted;

  const shownWeek = week ?? activity.committedWeek ?? thisWeek;
  const commitment = useMemo(
    () => cardToShow(activity, shownWeek, thisWeek, calendar),
    [activity, shownWeek, thisWeek, calendar],
  );
  // From a faded card, the form and the moves act on the work where it is now.
  const workWeek = commitment?.movedOn ? activity.committedWeek : (commitment?.promise.week ?? null);
  const task = useMemo(
    () => ({ activity, week: workWeek, calendar, today, thisWeek }),
    [activity, workWeek, calendar, today, thisWeek],
  );

  // An untouched form follows the plan. From the first keystroke it keeps the activity as the user saw it.
  const [seen, setSeen] = useState(task);
  const target = { seen, latest: task };
  const { form, submit, followCompany } = useActivityForm(target, formValuesOf(shownInForm(seen)));
  const { isDirty } = form.formState;
  if (!isDirty && seen !== task) setSeen(task);
  const leave = useLatestCallback(useLeaveGuard(isDirty));

  // The status answers a tap first; the form and the history, further down, follow.
  const forHistory = useDeferredValue(activity);
  const lock = useDeferredValue(datesLock(task));

  // Whatever was typed is saved first, so that an owner just chosen counts for Commit.
  const run: RunAction = useLatestCallback(async (action) => (await submit()) && action());
  const save = useLatestCallback(() => submit(t('activity.done.saved')));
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
          message={t(
            `activity.detail.${isDirty ? 'deletedMeanwhile' : activity.creationUndone ? 'creationUndone' : 'deleted'}`,
          )}
          action={
            hasRight && !isDirty && !activity.creationUndone
              ? { label: t('activity.action.restore'), onPress: bringBack }
              : undefined
          }
        />
      )}
      {commitment && <PromisePanel commitment={commitment} run={run} />}
      {(!commitment || activity.status === 'backlog') && !activity.deleted && (
        <BacklogPanel {...{ activity, shownWeek, onShowWeek }} control={form.control} run={canEdit ? run : undefined} />
      )}
      {activity.waitsFor.length > 0 && <WaitsForPanel {...{ activity, canEdit, run }} />}
      {canEdit && <MoreActions {...{ task, shownWeek, run, onShowWeek }} onDeleted={leave} />}
      <TaskWeeks
        task={task}
        shownWeek={commitment?.promise.week ?? shownWeek}
        onShowWeek={(chosen) => run(() => onShowWeek(chosen))}
      />
      <BelowTheFold>
        {showsForm ? (
          <ActivityFields
            control={form.control}
            onCompanyChosen={followCompany}
            onSubmit={save}
            datesLockedBy={lock && t(`activity.detail.datesLock.${lock}`)}
          />
        ) : (
          <ActivityFacts activity={shownInForm(task)} />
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
