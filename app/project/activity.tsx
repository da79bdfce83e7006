import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, Text } from '@/components/ui';
import type { ProjectParams } from '@/config/routes';

export default function ActivityScreen({
  navigation,
  route,
}: NativeStackScreenProps<ProjectParams, 'Activity'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet large title={t('activity.title')} onClose={navigation.goBack}>
      <Text>{route.params.activityId}</Text>
    </Sheet>
  );
}
