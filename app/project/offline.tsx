import type { ReactElement } from 'react';

import { LastCopyCard } from '@/components/sync/LastCopyCard';
import { QueueRow } from '@/components/sync/QueueRow';
import { SaveFailuresButton, SaveQueueButton } from '@/components/sync/SaveButtons';
import { ShortList } from '@/components/sync/ShortList';
import { SnapshotCard } from '@/components/sync/SnapshotCard';
import { StorageRiskCard, useIsAtRisk } from '@/components/sync/StorageRisk';
import { Banner, Button, Card, Page, Text } from '@/components/ui';
import { useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { QueueItem } from '@/services/sync/types';

const drawRow = (item: QueueItem): ReactElement => <QueueRow key={item.change.id} item={item} />;

export function OfflineScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useProjectState((state) => state.queue);
  const damaged = useProjectState((state) => state.damagedEntries);
  const pause = useProjectState((state) => state.pause);
  const isForgotten = useProjectState((state) => state.absence !== null);
  const isAtRisk = useIsAtRisk();
  const project = useProjectSync();
  const pending = queue.filter((item) => item.state === 'pending');
  const setAside = queue.filter((item) => item.state !== 'pending');
  const needsAttention = setAside.length + damaged > 0;

  return (
    <Page>
      {isForgotten && <LastCopyCard />}
      <SnapshotCard />
      {needsAttention && (
        <Card title={t('sync.queue.attention')}>
          {setAside.length > 0 && <Text secondary>{t('sync.queue.attentionIntro')}</Text>}
          {damaged > 0 && <Banner tone="danger" message={t('sync.queue.damaged', { count: damaged })} />}
          {setAside.length > 1 && !isForgotten && (
            <Button
              variant="secondary"
              icon="refresh-outline"
              label={t('sync.queue.retryAll')}
              onPress={() => project.retryChanges(setAside.map(({ change }) => change.id))}
            />
          )}
          <ShortList items={setAside} draw={drawRow} />
          {!isAtRisk && <SaveQueueButton />}
        </Card>
      )}
      {isAtRisk && <StorageRiskCard />}
      <Card title={t('sync.queue.title', { count: pending.length })}>
        {pending.length === 0 ? (
          <Text secondary>{t(needsAttention ? 'sync.queue.noOthers' : 'sync.queue.none')}</Text>
        ) : (
          <>
            {(pause === 'lapsed' || pause === 'forgotten') && <Text secondary>{t(`sync.pause.${pause}`)}</Text>}
            <ShortList items={pending} draw={drawRow} />
            {!needsAttention && !isAtRisk && <SaveQueueButton />}
          </>
        )}
      </Card>
      <SaveFailuresButton />
    </Page>
  );
}
