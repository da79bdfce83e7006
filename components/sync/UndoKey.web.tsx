import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui';
import { topSheet } from '@/components/ui/overlays/openSheets';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import type * as Native from './UndoKey';
import { useRecentUndo } from './useRecentUndo';

function isUndoKey({ ctrlKey, metaKey, shiftKey, altKey, key, code }: KeyboardEvent): boolean {
  // A layout in another script has no letter Z, and uses the key in its place.
  const isZ = /^[a-z]$/i.test(key) ? key.toLowerCase() === 'z' : code === 'KeyZ';
  return (ctrlKey || metaKey) && !shiftKey && !altKey && isZ;
}

const isTyping = (): boolean => Boolean(document.activeElement?.matches('input, textarea'));

/** Ctrl+Z takes back the user's latest action. A text field keeps the key, and an open question ignores it. */
export const UndoKey: typeof Native.UndoKey = () => {
  const { t } = useTranslation();
  const sync = useProjectSync();
  const { undo } = useRecentUndo();
  const isUndoing = useRef(false);

  const onKey = useLatestCallback(async (event: KeyboardEvent) => {
    if (!isUndoKey(event) || isTyping() || topSheet()?.onBack) return;
    event.preventDefault();
    if (event.repeat || isUndoing.current) return;
    const [latest] = sync.state.getState().recent;
    if (!latest) return showToast({ message: t('sync.recent.none') });
    isUndoing.current = true;
    await undo(latest);
    isUndoing.current = false;
  });

  useEffect(() => {
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [onKey]);
  return null;
};
