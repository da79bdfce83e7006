import type { ReactElement } from 'react';

import { Card, Text } from '@/components/ui';
import { usePlan, useReadOnly } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { ImportButton } from './ImportButton';

/** A new project opens in Setup, whose lists a spreadsheet fills by itself. Gone once there is any work. */
export function ImportOffer(): ReactElement | null {
  const { t } = useTranslation();
  const isEmpty = usePlan((plan) => plan.isWhole && plan.weeks().length === 0 && plan.backlog().length === 0);
  if (useReadOnly() || !isEmpty) return null;
  return (
    <Card>
      <Text secondary>{t('import.offer')}</Text>
      <ImportButton />
    </Card>
  );
}
