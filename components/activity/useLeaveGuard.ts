import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { askDiscard } from '@/components/activity/questions';

import { useTranslation } from '@/hooks/useTranslation';
import { useUnloadGuard } from '@/hooks/useUnloadGuard';

/** Asks before the screen, or the browser's tab, closes over unsaved text. The result closes it without asking. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (finished.current || (await askDiscard(t))) navigation.dispatch(data.action);
  });

  useUnloadGuard(unsaved);

  return () => {
    finished.current = true;
    navigation.goBack();
  };
}
