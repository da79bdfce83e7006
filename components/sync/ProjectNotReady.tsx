import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TopBar } from '@/components/TopBar';
import { Button, EmptyState, Loading, Page } from '@/components/ui';
import { useWorkspaceState } from '@/hooks/useAccount';
import { useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { StorageUnreadable } from './StorageUnreadable';
import { StrandedChanges } from './StrandedChanges';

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
  const { status, pause, downloadedBytes } = useProjectState((state) => state);

  if (status === 'unreadable') return <StorageUnreadable onRetry={() => project.sync()} />;
  const cause = status === 'needsUpdate' ? status : status === 'missing' && downloadedBytes === null && pause;
  if (!cause || cause === 'lapsed' || cause === 'signedOut') {
    const kilobytes = downloadedBytes === null ? null : Math.round(downloadedBytes / 1000);
    return <Loading message={kilobytes === null ? undefined : t('sync.downloading', { kilobytes })} />;
  }

  return (
    <Page>
      <EmptyState
        icon={cause === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t(`sync.notReady.${cause}.title`)}
        message={t(`sync.notReady.${cause}.message`)}
      >
        {(cause === 'offline' || cause === 'storageFull') && (
          <Button label={t('common.retry')} onPress={() => project.sync()} />
        )}
        <Button
          variant="secondary"
          label={t('account.projects.goTo')}
          onPress={() => navigation.dispatch(StackActions.popTo('Projects'))}
        />
      </EmptyState>
      <StrandedChanges />
    </Page>
  );
}
