import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Text } from '@/components/ui';

export default function OfflineScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Text variant="title">{t('sync.title')}</Text>
    </Page>
  );
}
