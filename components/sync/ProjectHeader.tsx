import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TopBar } from '@/components/TopBar';
import { Badge, IconButton, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { usePause, usePlan, useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { Notices } from './Notices';
import { type SyncLook, syncLook } from './syncLook';
import { useSyncNow } from './useSyncNow';

/** What stands above every tab of a project: its name, the state of its sync, and any notices. */
export function ProjectHeader(): ReactElement {
  return (
    <>
      <TopBar inProject title={usePlan((plan) => plan.setup.project.name)}>
        <SyncIndicator />
      </TopBar>
      <Notices />
    </>
  );
}

function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useIsWide();
  const syncNow = useSyncNow();
  const queue = useProjectState((state) => state.queue);
  const damaged = useProjectState((state) => state.damagedEntries);
  const absence = useProjectState((state) => state.absence);
  const confirmedAt = useProjectState((state) => state.confirmedAt);
  const pause = usePause();
  const now = useNow(useProjectSync());
  const pending = queue.filter((item) => item.state === 'pending').length;
  const needsAttention = queue.length - pending + damaged;
  const syncing: SyncLook = {
    label: t('sync.syncing'),
    shortLabel: t('sync.syncing'),
    tone: 'neutral',
    icon: 'sync-outline',
  };
  const { label, shortLabel, tone, icon } =
    syncLook(t, { pending, needsAttention, pause, absence, confirmedAt }, now) ?? syncing;

  return (
    <>
      <Touchable
        testID="sync-indicator"
        aria-label={label}
        style={styles.indicator}
        onPress={() => navigation.navigate('Tabs', { screen: 'Offline' })}
      >
        <Badge label={wide ? label : shortLabel} tone={tone} icon={icon} style={styles.badge} />
      </Touchable>
      {wide && <IconButton icon="refresh-outline" label={t('sync.refresh')} onPress={syncNow} />}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { justifyContent: 'center', paddingHorizontal: space.xs },
  badge: { minHeight: 30, paddingHorizontal: 10 },
});
