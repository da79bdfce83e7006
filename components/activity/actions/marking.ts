import { askReason } from '@/hooks/useReasonQuestion';
import * as moves from '@/models/changes/drafts';
import { reasonDraft, reopenDrafts } from '@/models/moves/corrections';
import { commitmentsIn, promiseFor } from '@/models/ppc/promises';
import type { Activity, Reason, Week } from '@/models/types';

import { sentences } from '../moveText';
import type { MoveActions } from './moving';
import type { Tools } from './tools';

/** `week` is the week of the card that was tapped. */
export interface MarkActions {
  markComplete(activity: Activity, week: Week): Promise<boolean>;
  markIncomplete(activity: Activity, week: Week): Promise<boolean>;
  /** For a miss that has a reason already. */
  correctReason(activity: Activity, week: Week, reason: Reason): Promise<boolean>;
  /** Takes back that week's result, and says what stands in its place. */
  reopen(activity: Activity, week: Week): Promise<boolean>;
  /** For work that is already done: takes it back to the week in which it was completed. */
  takeBack(activity: Activity): Promise<boolean>;
}

export function markActions(tools: Tools, { replanAction }: MoveActions): MarkActions {
  const { t, sync, save, latest, context, text } = tools;

  function reopenedText(activity: Activity, week: Week): string {
    const { title } = activity;
    const [card] = commitmentsIn([latest(activity)], week, context().thisWeek);
    if (card?.standing === 'open') return t('activity.done.reopened', { title });
    if (card?.standing === 'unmarked') return t('moves.done.needsReason', { title });
    return t('activity.done.undone');
  }

  return {
    markComplete(activity, week) {
      const isCutShort = promiseFor(latest(activity), week)?.cutShort;
      const said = t('activity.done.complete', { title: activity.title });
      return save([moves.complete(activity, week)], {
        message: sentences([said, isCutShort && t('moves.done.stillMissed')]),
      });
    },
    markIncomplete: (activity, week) =>
      askReason({
        title: latest(activity).title,
        given: null,
        accept: (reason) =>
          save([moves.incomplete(activity, week, reason)], {
            message: t('activity.done.incomplete', { reason: t(`common.reason.${reason.category}`) }),
            offer: latest(activity).committedWeek === week ? replanAction(activity, week) : undefined,
          }),
      }),
    correctReason: (activity, week, reason) =>
      save([reasonDraft(latest(activity), week, reason)], {
        message: t('activity.done.incomplete', { reason: t(`common.reason.${reason.category}`) }),
      }),
    reopen: (activity, week) =>
      save(sync.undoOf(activity.id, week) ?? reopenDrafts(latest(activity), week), {
        message: () => reopenedText(activity, week),
      }),
    takeBack(activity) {
      const week = activity.doneIn as Week;
      return save([moves.complete(activity, week)], {
        message: t('moves.done.takenBack', { title: activity.title, week: text().week(week) }),
      });
    },
  };
}
