import { showToast } from '@/components/ui';
import { useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { OUTAGE } from './useOutageToast';

/** A sync, or a fresh download, that the user asked for. Unlike one in the background, it always says how it went. */
export function useSyncNow(action: 'sync' | 'download' = 'sync'): () => Promise<void> {
  const { t } = useTranslation();
  const project = useProjectSync();

  return async function syncNow() {
    const succeeded = await project[action]();
    const { pause, queue, damagedEntries } = project.state.getState();
    const count = queue.filter(({ state }) => state !== 'pending').length + damagedEntries;
    const message = count > 0 ? t('sync.done.butRefused', { count }) : t(`sync.done.${action}`);
    if (succeeded) return showToast({ message });
    showToast({
      ...(pause === 'offline' && { topic: OUTAGE, waits: true }),
      message: t(pause ? `sync.pause.${pause}` : 'sync.done.withoutHistory'),
      action: { label: t('common.retry'), onPress: syncNow },
    });
  };
}
