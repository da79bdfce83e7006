import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState, Loading, Page } from '@/components/ui';
import { useAccount, useWorkspaceState } from '@/hooks/useAccount';

interface Props {
  onNew: () => void;
  onJoin: () => void;
  onOpen: (projectId: string) => void;
}

export function NoProjects({ onNew, onJoin }: Props): ReactElement {
  const { t } = useTranslation();
  const { workspace, subscription } = useAccount();
  const listed = useWorkspaceState((state) => state.listed);
  const offline = useWorkspaceState((state) => state.offline);
  const gateUndecided = useStore(subscription) === 'asking';

  // A list that never arrived is not an empty list.
  if (!listed && offline) {
    return (
      <Page maxWidth={440}>
        <EmptyState icon="cloud-offline-outline" message={t('account.projects.notListed')} />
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
    </Page>
  );
}
