import { showToast } from '@/components/ui';
import { useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

/** A sync, or a fresh download, that the user asked for. Unlike one in the background, it always says how it went. */
export function useSyncNow(action: 'sync' | 'download' = 'sync'): () => Promise<void> {
  const { t } = useTranslation();
  const project = useProjectSync();

  return async function syncNow() {
    if (await project[action]()) return showToast({ message: t(`sync.done.${action}`) });
    const pause = project.state.getState().pause ?? 'offline';
    showToast({ message: t(`sync.pause.${pause}`), action: { label: t('common.retry'), onPress: syncNow } });
  };
}
