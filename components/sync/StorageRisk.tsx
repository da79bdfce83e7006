import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Banner, Button, Card, Text } from '@/components/ui';
import { useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { storageSafety } from '@/services/platform/storageSafety';

import { bannerStyles } from './bannerStyles';
import { SaveQueueButton } from './SaveButtons';

/** The banner pushes the screen down, so it waits until the user has stopped editing for this long. */
const QUIET_MS = 8_000;

/** Changes are waiting, in a browser that has not promised to keep them. */
export function useIsAtRisk(): boolean {
  const isKept = useStore(storageSafety, (state) => state.isKept);
  const isWaiting = useProjectState(({ queue, pause }) => queue.some(({ state }) => pause || state !== 'pending'));
  return isWaiting && !isKept;
}

export function StorageRiskBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useProjectState((state) => state.queue);
  const [stage, setStage] = useState<'waiting' | 'shown' | 'followed'>('waiting');
  useEffect(() => {
    const timer = setTimeout(() => setStage((now) => (now === 'waiting' ? 'shown' : now)), QUIET_MS);
    return () => clearTimeout(timer);
  }, [queue]);
  if (stage !== 'shown') return null;

  function follow(): void {
    setStage('followed');
    navigation.navigate('Tabs', { screen: 'Offline' });
  }
  const action = { label: t('sync.risk.protect'), onPress: follow };
  return <Banner message={t('sync.risk.title')} action={action} style={bannerStyles.strip} />;
}

export function StorageRiskCard(): ReactElement {
  const { t } = useTranslation();
  const install = useStore(storageSafety, (state) => state.install);
  return (
    <Card title={t('sync.risk.title')}>
      <Text secondary>{t('sync.risk.message')}</Text>
      {install ? (
        <Button icon="download-outline" label={t('sync.risk.install')} onPress={install} />
      ) : (
        <Text secondary>{t('sync.risk.howToInstall')}</Text>
      )}
      <SaveQueueButton variant="secondary" />
    </Card>
  );
}
