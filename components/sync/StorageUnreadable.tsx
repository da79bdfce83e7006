import type { ReactElement } from 'react';

import { Button, EmptyState, Page } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

export function StorageUnreadable({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page centred>
      <EmptyState icon="warning-outline" title={t('sync.unreadable.title')} message={t('sync.unreadable.message')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}
