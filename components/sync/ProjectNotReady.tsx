import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TopBar } from '@/components/TopBar';
import { Button, EmptyState, Loading, Page, Text } from '@/components/ui';
import { useWorkspaceState } from '@/hooks/useAccount';
import { useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { SaveFailuresButton } from './SaveButtons';
import { StorageUnreadable } from './StorageUnreadable';
import { StrandedChanges } from './StrandedChanges';
import { useUpdateOffer } from './useUpdateOffer';

/** Stands in for a project's screens while there is no plan to show. */
export function ProjectNotReady(): ReactElement {
  const { t } = useTranslation();
  const { id } = useProjectSync();
  const name = useWorkspaceState((state) => state.projects.find((project) => project.id === id)?.name);
  return (
    <>
      <TopBar title={name || t('common.appName')} />
      <Cause />
    </>
  );
}

function Cause(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProjectSync();
  const { status, pause, absence, downloadedBytes } = useProjectState((state) => state);

  if (status === 'unreadable') return <StorageUnreadable onRetry={() => project.sync()} />;
  const missingFor = status === 'missing' && downloadedBytes === null && (absence ?? pause);
  const cause = status === 'needsUpdate' ? 'updateNeeded' : status === 'appFault' ? status : missingFor;
  if (!cause || cause === 'lapsed' || cause === 'signedOut') {
    const kilobytes = downloadedBytes === null ? null : Math.round(downloadedBytes / 1000);
    return <Loading message={kilobytes === null ? undefined : t('sync.downloading', { kilobytes })} />;
  }

  const isAbsent = cause === 'removed' || cause === 'forgotten';
  const hasOwnWords = isAbsent || cause === 'offline' || cause === 'storageFull';
  const words = isAbsent ? 'removed' : cause === 'offline' ? cause : 'storageFull';
  return (
    <Page>
      <EmptyState
        icon={cause === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t(hasOwnWords ? `sync.notReady.${words}.title` : `sync.state.${cause}`)}
        message={t(hasOwnWords ? `sync.notReady.${words}.message` : `sync.pause.${cause}`)}
      >
        {cause === 'updateNeeded' ? (
          <UpdateOffer />
        ) : (
          !isAbsent && <Button label={t('common.retry')} onPress={() => project.sync()} />
        )}
        <Button
          variant="secondary"
          label={t('account.projects.goTo')}
          onPress={() => navigation.dispatch(StackActions.popTo('Projects'))}
        />
      </EmptyState>
      <StrandedChanges />
      {!hasOwnWords && <SaveFailuresButton />}
    </Page>
  );
}

function UpdateOffer(): ReactElement {
  const { t } = useTranslation();
  const { action } = useUpdateOffer();
  return action ? <Button {...action} /> : <Text secondary>{t('sync.update.fromStore')}</Text>;
}
