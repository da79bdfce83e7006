import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode, useEffect, useState } from 'react';

import { Card, EmptyState, Page } from '@/components/ui';
import { restoreLanguage } from '@/config/i18n';
import { useIsDragging } from '@/hooks/useIsDragging';
import { TranslationProvider, useTranslation } from '@/hooks/useTranslation';
import { keepUpToDate } from '@/services/platform/appFiles';
import { announceLanguage, beginLaunch, canRunHere, finishLaunch } from '@/services/platform/launch';

beginLaunch();

/** Holds the first screen back until it can be drawn once, in the user's language. */
export const Startup = ({ children }: { children: ReactNode }): ReactNode => (
  <TranslationProvider>
    <OnceReady>{children}</OnceReady>
  </TranslationProvider>
);

function OnceReady({ children }: { children: ReactNode }): ReactNode {
  const { t, language } = useTranslation();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), Ionicons.loadFont()]).then(() => {
      setReady(true);
      finishLaunch();
      // Only now, so that storing the app's files does not compete with the first screen.
      keepUpToDate(useIsDragging.getState);
    });
  }, []);
  useEffect(() => announceLanguage(language), [language]);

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
