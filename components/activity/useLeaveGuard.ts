import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { askDiscard } from '@/components/activity/questions';

import { useTranslation } from '@/hooks/useTranslation';

/** Asks before the screen, or the browser's tab, closes over unsaved text. The result closes it without asking. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (finished.current || (await askDiscard(t))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return () => {
    finished.current = true;
    navigation.goBack();
  };
}
