import { useOpenProject, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { memberOf } from '@/models/plan/setup';
import type { Notice } from '@/services/sync/types';

export interface NoticeText {
  /** What was changed: an activity's title, or "Company: Concrete". */
  subject: string;
  /** Whose change stands: a colleague's, the user's own from another device, or nobody's. */
  winner: 'other' | 'self' | 'nobody';
  intro: string;
}

/** Words a lost change. */
export function useNoticeText(): (notice: Notice) => NoticeText {
  const { t } = useTranslation();
  const { userId } = useOpenProject();
  const setup = useSetup();

  function subjectOf(notice: Notice): string {
    if (notice.activity) return notice.activity.title;
    return `${t(`sync.change.kind.${notice.kind}`)}: ${'code' in notice.row ? notice.row.code : notice.row.name}`;
  }

  return (notice) => {
    const { lostTo, isUndo, week } = notice.conflict;
    const winner = lostTo === userId ? 'self' : lostTo ? 'other' : 'nobody';
    const name = memberOf(setup, lostTo)?.displayName ?? t('sync.conflict.someone');
    const stillCounts = Boolean(week) && notice.activity?.doneIn === week;
    const intro = t(`sync.conflict.${winner}.${isUndo ? 'undo' : stillCounts ? 'done' : 'intro'}`, { name });
    return { subject: subjectOf(notice), winner, intro };
  };
}
