import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Page } from '@/components/ui';
import { restoreLanguage } from '@/config/i18n';
import { announceLanguage, beginLaunch, canRunHere, finishLaunch } from '@/services/platform/launch';

beginLaunch();

/** Holds the first screen back until it can be drawn once, in the user's language. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), Ionicons.loadFont()]).then(() => {
      setReady(true);
      finishLaunch();
    });
  }, []);
  useEffect(() => announceLanguage(i18n.language), [i18n.language]);

  if (!ready) return null;
  if (canRunHere()) return children;
  return (
    <Page centred maxWidth={480}>
      <Card>
        <EmptyState
          icon="lock-closed-outline"
          title={t('common.needsHttps.title')}
          message={t('common.needsHttps.message')}
        />
      </Card>
    </Page>
  );
}
