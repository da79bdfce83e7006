import { useMe, useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { causeOfLoss } from '@/models/changes/conflicts';
import { labelOf } from '@/models/plan/kinds';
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
  const me = useMe();
  const thisWeek = useProjectState((state) => state.thisWeek);
  const setup = useSetup();

  function subjectOf(notice: Notice): string {
    if (notice.activity) return notice.activity.title;
    return `${t(`sync.change.kind.${notice.kind}`)}: ${labelOf(notice.kind, notice.row)}`;
  }

  return (notice) => {
    const { lostTo, isUndo } = notice.conflict;
    const winner = lostTo === me.userId ? 'self' : lostTo ? 'other' : 'nobody';
    const name = memberOf(setup, lostTo)?.displayName ?? t('sync.conflict.someone');
    const cause = notice.activity && causeOfLoss(notice.activity, notice.conflict, { setup, me, thisWeek });
    const intro =
      cause && !isUndo
        ? t(`sync.conflict.cause.${cause}`)
        : t(`sync.conflict.${winner}.${isUndo ? 'undo' : 'intro'}`, { name });
    return { subject: subjectOf(notice), winner, intro };
  };
}
