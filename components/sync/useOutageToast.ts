import { useEffect } from 'react';

import { hideToast, showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import type { Workspace } from '@/services/sync/contracts';

/** The topic of each toast that says that the server is out of reach. */
export const OUTAGE = 'outage';

function showOutage(workspace: Workspace): void {
  const retry = async (): Promise<void> => {
    await workspace.syncAll();
    if (workspace.state.getState().offline) showOutage(workspace);
  };
  showToast({
    topic: OUTAGE,
    waits: true,
    message: i18n.t('sync.outage'),
    action: { label: i18n.t('common.retry'), onPress: retry },
  });
}

/** One toast when the server goes out of reach, however many attempts fail after that. It goes when the server answers. */
export function useOutageToast(workspace: Workspace): void {
  useEffect(
    () =>
      workspace.state.subscribe(({ offline }, before) => {
        if (offline && !before.offline) showOutage(workspace);
        if (before.offline && !offline) hideToast(OUTAGE);
      }),
    [workspace],
  );
}
