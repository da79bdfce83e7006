import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useMe, usePlan, useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { memberOf } from '@/models/plan/setup';
import { isStale } from '@/models/plan/snapshotAge';

import { useSyncNow } from './useSyncNow';

export const bannerStyles = StyleSheet.create({ strip: { borderRadius: 0 } });

/** Says why the plan takes no edits, or may be out of date. */
export function ProjectBanners(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const syncNow = useSyncNow();
  const now = useNow(useProjectSync());
  const pause = useProjectState((state) => state.pause);
  const staleSince = useProjectState(({ syncedAt }) => (isStale(syncedAt, now) ? syncedAt : null));
  const subscribed = usePlan((plan) => plan.setup.project.subscribed);

  if (pause === 'removed') {
    return <Banner tone="danger" icon="lock-closed-outline" message={t('sync.removed')} style={bannerStyles.strip} />;
  }
  return (
    <>
      {!subscribed && <LapsedBanner />}
      {pause === 'storageFull' && (
        <Banner tone="danger" message={t('sync.pause.storageFull')} style={bannerStyles.strip} />
      )}
      {staleSince !== null && (
        <Banner
          icon="time-outline"
          message={t('sync.stale', { ago: format.ago(staleSince, now) })}
          action={{ label: t('sync.syncNow'), onPress: syncNow }}
          style={bannerStyles.strip}
        />
      )}
    </>
  );
}

function LapsedBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owner = usePlan(({ setup }) => memberOf(setup, setup.project.ownerId));
  const isMine = useMe().userId === owner?.userId;
  return (
    <Banner
      icon="lock-closed-outline"
      message={isMine ? t('sync.lapsedMine') : t('sync.lapsed', { name: owner?.displayName })}
      action={
        isMine ? { label: t('account.subscription.renew'), onPress: () => navigation.navigate('Gate') } : undefined
      }
      style={bannerStyles.strip}
    />
  );
}
