import type { ReactElement } from 'react';

import { QueueRow } from '@/components/sync/QueueRow';
import { SaveQueueButton } from '@/components/sync/SaveQueueButton';
import { ShortList } from '@/components/sync/ShortList';
import { SnapshotCard } from '@/components/sync/SnapshotCard';
import { Banner, Card, Page, Text } from '@/components/ui';
import { useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { QueueItem } from '@/services/sync/types';

const drawRow = (item: QueueItem): ReactElement => <QueueRow key={item.change.id} item={item} />;

export function OfflineScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useProjectState((state) => state.queue);
  const damaged = useProjectState((state) => state.damagedEntries);
  const pause = useProjectState((state) => state.pause);
  const pending = queue.filter((item) => item.state === 'pending');
  const setAside = queue.filter((item) => item.state !== 'pending');
  const needsAttention = setAside.length + damaged > 0;

  return (
    <Page>
      <SnapshotCard />
      {needsAttention && (
        <Card title={t('sync.queue.attention')}>
          {setAside.length > 0 && <Text secondary>{t('sync.queue.attentionIntro')}</Text>}
          {damaged > 0 && <Banner tone="danger" message={t('sync.queue.damaged', { count: damaged })} />}
          <ShortList items={setAside} draw={drawRow} />
          <SaveQueueButton />
        </Card>
      )}
      <Card title={t('sync.queue.title', { count: pending.length })}>
        {pending.length === 0 ? (
          <Text secondary>{t(needsAttention ? 'sync.queue.noOthers' : 'sync.queue.none')}</Text>
        ) : (
          <>
            {(pause === 'lapsed' || pause === 'removed') && <Text secondary>{t(`sync.pause.${pause}`)}</Text>}
            <ShortList items={pending} draw={drawRow} />
            {!needsAttention && <SaveQueueButton />}
          </>
        )}
      </Card>
    </Page>
  );
}
