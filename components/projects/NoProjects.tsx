import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, Button, Card, EmptyState, Loading, Page, Text } from '@/components/ui';
import { useAccount, useWorkspaceState } from '@/hooks/useAccount';
import { useCreateProject } from '@/hooks/useCreateProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  onNew: () => void;
  onJoin: () => void;
  onOpen: (projectId: string) => void;
}

export function NoProjects({ onNew, onJoin, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { workspace, subscription } = useAccount();
  const listed = useWorkspaceState((state) => state.listed);
  const listFailure = useWorkspaceState((state) => state.listFailure);
  const gateUndecided = useStore(subscription) === 'asking';
  const { createSample } = useCreateProject();
  const { run, busy, failure } = useServerCall();

  // A list that never arrived is not an empty list.
  if (!listed && listFailure) {
    const message = t(listFailure === 'offline' ? 'account.projects.notListed' : `sync.pause.${listFailure}`);
    return (
      <Page maxWidth={440}>
        <EmptyState icon="cloud-offline-outline" message={message} />
        <Button label={t('common.retry')} onPress={() => workspace.refreshList()} />
      </Page>
    );
  }
  if (!listed || gateUndecided) return <Loading />;

  return (
    <Page maxWidth={440}>
      <EmptyState icon="albums-outline" message={t('account.projects.empty')} />
      <Button icon="add" label={t('account.projects.new')} onPress={onNew} />
      <Button variant="secondary" icon="key-outline" label={t('account.join.enterCode')} onPress={onJoin} />
      <Card title={t('account.sample.title')}>
        <Text secondary>{t('account.sample.detail')}</Text>
        {failure && <Banner tone="danger" message={failure} />}
        <Button
          variant="secondary"
          label={t('account.sample.action')}
          busy={busy}
          onPress={() => run(async (requestId) => onOpen(await createSample(t('account.sample.name'), requestId)))}
        />
      </Card>
    </Page>
  );
}
