import type { ReactElement } from 'react';

import { Segmented, showToast } from '@/components/ui';
import { type Language, LANGUAGES, setLanguage } from '@/config/i18n';
import { useTranslation } from '@/hooks/useTranslation';

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value: value as Language, label }));

export function LanguageSwitch(): ReactElement {
  const { t, language } = useTranslation();
  return (
    <Segmented
      label={t('account.settings.language')}
      options={OPTIONS}
      value={language}
      onChange={(chosen) => setLanguage(chosen).catch(() => showToast({ message: t('common.notSaved') }))}
    />
  );
}
