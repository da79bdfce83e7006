import { useEffect } from 'react';

import type { Action } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { CAN_UPDATE_ITSELF, lookForUpdate, updateNow } from '@/services/platform/appFiles';

/** While an update is needed: looks for one, and gives the words and the button that tell the user. */
export function useUpdateOffer(): { message: string; action?: Action } {
  const { t } = useTranslation();
  useEffect(() => void lookForUpdate(), []);
  const message = t('sync.pause.updateNeeded');
  if (!CAN_UPDATE_ITSELF) return { message: `${message} ${t('sync.update.fromStore')}` };
  return { message, action: { label: t('sync.update.now'), onPress: updateNow } };
}
