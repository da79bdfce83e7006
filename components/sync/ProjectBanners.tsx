import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useMe, usePlan, useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { memberOf } from '@/models/plan/setup';
import { isStale } from '@/models/plan/snapshotAge';

import { bannerStyles } from './bannerStyles';
import { StorageRiskBanner, useIsAtRisk } from './StorageRisk';
import { useSyncNow } from './useSyncNow';
import { useUpdateOffer } from './useUpdateOffer';

/** Says why the plan takes no edits, or may be out of date. */
export function ProjectBanners(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const syncNow = useSyncNow();
  const now = useNow(useProjectSync());
  const pause = useProjectState((state) => state.pause);
  const staleSince = useProjectState(({ syncedAt }) => (isStale(syncedAt, now) ? syncedAt : null));
  const subscribed = usePlan((plan) => plan.setup.project.subscribed);
  const isForgotten = useProjectState((state) => state.absence !== null);
  const isAtRisk = useIsAtRisk();

  if (isForgotten) return <ForgottenBanner />;
  return (
    <>
      {!subscribed && <LapsedBanner />}
      {pause === 'updateNeeded' && <UpdateBanner />}
      {isAtRisk && <StorageRiskBanner />}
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

function ForgottenBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('sync.lastCopy.open'), onPress: () => navigation.navigate('Tabs', { screen: 'Offline' }) };
  return (
    <Banner
      tone="danger"
      icon="lock-closed-outline"
      message={t('sync.forgotten')}
      action={action}
      style={bannerStyles.strip}
    />
  );
}

function UpdateBanner(): ReactElement {
  return <Banner icon="arrow-up-circle-outline" {...useUpdateOffer()} style={bannerStyles.strip} />;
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
