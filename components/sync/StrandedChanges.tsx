import type { ReactElement } from 'react';

import { Button, Card, confirm, Text } from '@/components/ui';
import { useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { SaveQueueButton } from './SaveButtons';

/** Unsent changes of a project whose plan is not on this device, so that they cannot be listed by name. */
export function StrandedChanges(): ReactElement | null {
  const { t } = useTranslation();
  const project = useProjectSync();
  const { queue, damagedEntries, absence } = useProjectState((state) => state);
  const count = queue.length + damagedEntries;
  if (count === 0) return null;

  async function discardAll(): Promise<void> {
    const agreed = await confirm({
      title: t('sync.queue.discardAllTitle', { count: queue.length }),
      message: t('sync.queue.discardWarning'),
      confirmLabel: t('sync.queue.discard'),
      destructive: true,
    });
    if (agreed) await project.discardChanges(queue.map(({ change }) => change.id));
  }

  return (
    <Card title={t('sync.queue.title', { count })}>
      <Text secondary>{t(absence ? 'sync.queue.keptForReturn' : 'sync.queue.kept')}</Text>
      <SaveQueueButton />
      {absence && queue.length > 0 && (
        <Button variant="danger" label={t('sync.queue.discardAll')} onPress={discardAll} />
      )}
    </Card>
  );
}
