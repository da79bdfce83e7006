import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Text } from '@/components/ui';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Text variant="title">{t('account.title')}</Text>
    </Page>
  );
}
