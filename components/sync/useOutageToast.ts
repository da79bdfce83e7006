import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import type { Workspace } from '@/services/sync/contracts';

function showOutage(workspace: Workspace): void {
  const retry = async (): Promise<void> => {
    await workspace.syncAll();
    if (workspace.state.getState().offline) showOutage(workspace);
  };
  showToast({ message: i18n.t('sync.outage'), action: { label: i18n.t('common.retry'), onPress: retry } });
}

/** One toast when the server goes out of reach, however many attempts fail after that. */
export function useOutageToast(workspace: Workspace): void {
  useEffect(
    () => workspace.state.subscribe((now, before) => now.offline && !before.offline && showOutage(workspace)),
    [workspace],
  );
}
