import { useActivityActions } from '@/components/activity/useActivityActions';
import { useTranslation } from '@/hooks/useTranslation';
import type { RecentEdit } from '@/services/sync/types';

import { useChangeText } from './useChangeText';

export interface RecentUndo {
  /** What the toast said, or else what the edit's first change did. A move's toast does not name its activity. */
  wordsOf(edit: RecentEdit): string;
  /** Takes all of it back, and says what that was. */
  undo(edit: RecentEdit): Promise<boolean>;
}

export function useRecentUndo(): RecentUndo {
  const { t } = useTranslation();
  const { save } = useActivityActions();
  const changeText = useChangeText();

  function wordsOf({ words, first, undo }: RecentEdit): string {
    const { subject, action } = changeText(first, false);
    const isOfOne = undo.every(({ targetId }) => targetId === first.targetId);
    if (!words) return isOfOne ? `${subject} · ${action}` : t('sync.conflict.many', { count: undo.length });
    return isOfOne && !words.includes(subject) ? `${subject} · ${words}` : words;
  }

  return { wordsOf, undo: (edit) => save(edit.undo, { message: t('sync.recent.undone', { words: wordsOf(edit) }) }) };
}
