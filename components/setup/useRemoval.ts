import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

/**
 * Closes a row's sheet once the row is `gone`, and says so unless that was the user's own doing.
 * The result runs the user's own removal, which resolves to false if they cancel.
 */
export function useRemoval(gone: boolean, onClose: () => void): (remove: () => Promise<boolean>) => Promise<void> {
  const { t } = useTranslation();
  const isOwnDoing = useRef(false);
  const close = useEffectEvent(() => {
    onClose();
    if (!isOwnDoing.current) showToast({ message: t('setup.goneMeanwhile') });
  });
  useEffect(() => {
    if (gone) close();
  }, [gone]);

  return async (remove) => {
    isOwnDoing.current = true;
    let removed = false;
    try {
      removed = await remove();
    } finally {
      isOwnDoing.current = removed;
    }
    if (removed) onClose();
  };
}
