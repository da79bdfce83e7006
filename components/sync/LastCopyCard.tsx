import type { ReactElement } from 'react';

import { Button, Card, confirm, Text } from '@/components/ui';
import { usePlan, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { SavePlanButton } from './SaveButtons';

/** For a project that the server has forgotten. Only its user may remove what could be the last copy. */
export function LastCopyCard(): ReactElement {
  const { t } = useTranslation();
  const project = useProjectSync();
  const isWhole = usePlan((plan) => plan.isWhole);

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('sync.lastCopy.removeTitle'),
      message: t('sync.queue.discardWarning'),
      confirmLabel: t('sync.lastCopy.remove'),
      destructive: true,
    });
    if (agreed) await project.removeSnapshot();
  }

  return (
    <Card title={t('sync.lastCopy.title')}>
      <Text secondary>{t('sync.lastCopy.message')}</Text>
      {isWhole && <SavePlanButton />}
      <Button variant="danger" label={t('sync.lastCopy.remove')} onPress={remove} />
    </Card>
  );
}
