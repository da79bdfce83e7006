import type { Action } from '@/components/ui';
import { askReason } from '@/hooks/useReasonQuestion';
import * as draftTo from '@/models/changes/drafts';
import { daysAfter } from '@/models/plan/days';
import { canEditWorkOf, canMark } from '@/models/plan/rights';
import { commitmentOf, continues, isCutShort, promiseFor, resultOf } from '@/models/plan/promises';
import type { Activity, Reason, Week } from '@/models/types';

import { restText, sentences } from '../moveText';
import type { MoveActions } from './moving';
import { refuse, type Tools } from './tools';

/** `week` is the week of the card that was tapped. */
export interface MarkActions {
  markComplete(activity: Activity, week: Week): Promise<boolean>;
  markIncomplete(activity: Activity, week: Week): Promise<boolean>;
  /** For a miss that has a reason already. `activity` is as the user saw it. */
  correctReason(activity: Activity, week: Week, reason: Reason): Promise<boolean>;
  /** Takes back that week's result, and says what stands in its place. */
  reopen(activity: Activity, week: Week): Promise<boolean>;
  /** "All of it is done", where the task goes on after that week's card and the user may drop its other days. */
  allDoneAction(activity: Activity, week: Week): Action | undefined;
}

export function markActions(tools: Tools, { replanAction }: MoveActions): MarkActions {
  const { t, format, sync, save, latest, context } = tools;

  function reopenedText(activity: Activity, week: Week): string {
    const { title } = activity;
    const card = commitmentOf(latest(activity), week, context().thisWeek);
    if (card?.standing === 'open') return t('activity.done.reopened', { title });
    if (card?.standing === 'unmarked') return t('moves.done.needsReason', { title });
    return t('activity.done.undone');
  }

  function completeText(activity: Activity, week: Week, said: string): string {
    const after = latest(activity);
    const promise = promiseFor(after, week);
    const rest = after.finished ? [] : daysAfter(after.days, week, context().plan.setup.project);
    return sentences([said, promise && isCutShort(promise) && t('moves.done.stillMissed'), restText(t, format, rest)]);
  }

  function allDoneAction(activity: Activity, week: Week): Action | undefined {
    const { plan, me, thisWeek } = context();
    const card = commitmentOf(latest(activity), week, thisWeek);
    if (!card || !continues(card) || card.activity.finished || card.promise.outcome === 'incomplete') return undefined;
    if (!canMark(plan.setup, me, card.promise) || !canEditWorkOf(plan.setup, me, card.activity.companyId))
      return undefined;
    const message = (): string => completeText(activity, week, t('activity.done.allDone', { title: activity.title }));
    return {
      label: t('activity.action.allDone'),
      onPress: () => save([draftTo.complete(latest(activity), week, { allDone: true })], { message }),
    };
  }

  /** A reason must not replace the result that somebody gave while its picker was open. */
  async function giveReason(
    seen: Activity,
    week: Week,
    reason: Reason,
    draftOf: typeof draftTo.incomplete,
  ): Promise<boolean> {
    const activity = latest(seen);
    if (resultOf(promiseFor(seen, week)) !== resultOf(promiseFor(activity, week))) {
      refuse(t('moves.markedMeanwhile'));
      return false;
    }
    return save([draftOf(activity, week, reason)], {
      message: t('activity.done.incomplete', { reason: t(`common.reason.${reason.category}`) }),
      offer: () => replanAction(activity, week),
    });
  }

  return {
    allDoneAction,
    markComplete: (activity, week) =>
      save([draftTo.complete(latest(activity), week)], {
        message: () => completeText(activity, week, t('activity.done.complete', { title: activity.title })),
        offer: () => allDoneAction(activity, week),
      }),
    markIncomplete(activity, week) {
      const seen = latest(activity);
      const accept = (reason: Reason): Promise<boolean> => giveReason(seen, week, reason, draftTo.incomplete);
      return askReason({ title: seen.title, about: [seen], given: null, accept });
    },
    correctReason: (activity, week, reason) => giveReason(activity, week, reason, draftTo.correctReason),
    reopen: (activity, week) =>
      save(sync.undoOf(activity.id, week) ?? [draftTo.reopen(latest(activity), week)], {
        message: () => reopenedText(activity, week),
      }),
  };
}
