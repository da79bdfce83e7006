import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented, showToast } from '@/components/ui';
import { type Language, LANGUAGES, setLanguage } from '@/config/i18n';

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value: value as Language, label }));

export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Segmented
      label={t('account.settings.language')}
      options={OPTIONS}
      value={i18n.language as Language}
      onChange={(language) => setLanguage(language).catch(() => showToast({ message: t('common.notSaved') }))}
    />
  );
}
