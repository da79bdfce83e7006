import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ActivityDetail } from '@/components/activity/ActivityDetail';
import { NewActivity } from '@/components/activity/NewActivity';
import { EmptyState, Loading, Sheet } from '@/components/ui';
import { NEW_ACTIVITY, type ProjectParams } from '@/config/routes';
import { usePlan } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { isWeek } from '@/models/plan/weeks';

export function ActivityScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<ProjectParams, 'Activity'>): ReactElement {
  const { t } = useTranslation();
  const activity = usePlan((plan) => plan.activity(params.activityId));
  const isWhole = usePlan((plan) => plan.isWhole);
  // The address is typed by people too.
  const week = params.week && isWeek(params.week) ? params.week : undefined;
  const close = (): void => navigation.goBack();

  if (params.activityId === NEW_ACTIVITY) return <NewActivity week={week} onClose={close} />;
  if (activity) {
    return (
      <ActivityDetail
        key={activity.id}
        activity={activity}
        week={week}
        onShowWeek={(shown) => navigation.setParams({ week: shown })}
        onClose={close}
      />
    );
  }
  return (
    <Sheet large hasAddress title={t('activity.title')} onClose={close}>
      {isWhole ? (
        <EmptyState
          icon="help-outline"
          title={t('activity.detail.missing')}
          message={t('activity.detail.missingHelp')}
        />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
