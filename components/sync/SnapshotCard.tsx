import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Button, Card, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { usePause, usePlan, useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { isTimeZone } from '@/models/plan/weeks';
import { appFiles } from '@/services/platform/appFiles';
import type { Pause } from '@/services/sync/types';

import { useSyncNow } from './useSyncNow';

const HAS_OWN_BANNER: Pause[] = ['lapsed', 'forgotten', 'updateNeeded', 'storageFull'];

export function SnapshotCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(useProjectSync());
  const { syncedAt, downloadedBytes, history } = useProjectState((state) => state);
  const pause = usePause();
  const hasAppFiles = useStore(appFiles, (files) => files.stored);
  const timeZone = usePlan(({ setup }) => setup.project.timeZone);
  const actions = { sync: useSyncNow('sync'), download: useSyncNow('download') };
  const [running, setRunning] = useState<keyof typeof actions | null>(null);

  async function run(action: keyof typeof actions): Promise<void> {
    setRunning(action);
    await actions[action]();
    setRunning(null);
  }

  return (
    <Card title={t('sync.snapshot.title')}>
      <View style={styles.words}>
        <Text>
          {t(`sync.snapshot.${syncedAt === null ? 'notStored' : hasAppFiles ? 'stored' : 'storedWithoutApp'}`)}
        </Text>
        {syncedAt !== null && (
          <Text variant="small" secondary>
            {t('sync.snapshot.time', { ago: format.ago(syncedAt, now), time: format.instant(syncedAt) })}
          </Text>
        )}
      </View>
      {pause && !HAS_OWN_BANNER.includes(pause) && (
        <Banner icon={pause === 'offline' ? 'cloud-offline-outline' : undefined} message={t(`sync.pause.${pause}`)} />
      )}
      {!isTimeZone(timeZone) && <Banner icon="globe-outline" message={t('sync.snapshot.unknownZone', { timeZone })} />}
      {history !== 'complete' && <Banner tone="info" icon="time-outline" message={t(`sync.snapshot.${history}`)} />}
      <View style={styles.buttons}>
        <Button
          icon="sync-outline"
          label={t('sync.syncNow')}
          busy={running === 'sync'}
          style={styles.button}
          onPress={() => run('sync')}
        />
        <Button
          variant="secondary"
          icon="cloud-download-outline"
          label={t('sync.download')}
          busy={running === 'download'}
          style={styles.button}
          onPress={() => run('download')}
        />
      </View>
      {downloadedBytes !== null && (
        <Text variant="small" secondary>
          {t('sync.downloading', { kilobytes: Math.round(downloadedBytes / 1000) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 220 },
});
