import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { askLeave, askOwner } from '@/components/activity/questions';
import { type Action, showToast } from '@/components/ui';
import * as moves from '@/models/changes/drafts';
import { leaveChoices, type LeaveChoice } from '@/models/moves/leaving';
import { promiseFor } from '@/models/ppc/promises';
import {
  type Destination,
  type LaneChange,
  ownerAfterMove,
  type Relocation,
  relocationDrafts,
  replanWeek,
  suggestDestination,
} from '@/models/moves/relocation';
import { memberOf } from '@/models/plan/setup';
import type { Activity, Draft, Member, Reason, Span, Week } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { fieldText, type FieldText } from '@/hooks/useFieldText';
import { type Format, useFormat } from '@/hooks/useFormat';
import { problemText } from '@/hooks/useProblemText';
import { type OpenProject, useOpenProject } from '@/hooks/useProject';
import { askReason } from '@/hooks/useReasonQuestion';
import { useTranslation } from '@/hooks/useTranslation';

/** Each resolves to true once the change is stored, and to false when it was refused or the user cancelled. */
export interface ActivityActions {
  /** Says why when refused. With a `message`, toasts it with Undo. */
  save(drafts: readonly Draft[], options?: { message?: string; offer?: Action }): Promise<boolean>;
  /** A null destination is the backlog. Asks for an owner, and what becomes of an open promise, where it must. */
  moveTo(activity: Activity, destination: Destination, lane?: LaneChange): Promise<boolean>;
  duplicateTo(activity: Activity, destination: Destination, lane?: LaneChange): Promise<boolean>;
  /** Commits it to that week, on the days that `suggestSpan` gives. */
  commitTo(activity: Activity, week: Week): Promise<boolean>;
  /** `week` is the week of the card that was tapped. */
  markComplete(activity: Activity, week: Week): Promise<boolean>;
  markIncomplete(activity: Activity, week: Week): Promise<boolean>;
  reopen(activity: Activity, week: Week): Promise<boolean>;
  /** "Re-plan next week", for work that was missed in `week`. */
  replanAction(activity: Activity, week: Week): Action;
}

type WriteMove = (leaving?: Relocation['leaving']) => Promise<boolean>;

// A device without a haptic engine rejects, which must not fail the edit.
export const buzz = (type: NotificationFeedbackType): void => void notificationAsync(type).catch(() => {});

function createActions({ sync, userId }: OpenProject, t: TFunction, format: Format): ActivityActions {
  // Read afresh at every step: the plan goes on changing while a question is open.
  const plan = (): Plan => sync.state.getState().plan as Plan;
  const latest = (activity: Activity): Activity => plan().activity(activity.id) ?? activity;
  const text = (): FieldText => fieldText(t, format, plan().setup);
  const datesOf = (span: Span): string => format.range(span.plannedStart, span.plannedFinish);

  const save: ActivityActions['save'] = async (drafts, { message, offer } = {}) => {
    if (drafts.length === 0) return true;
    const result = await sync.edit(drafts);
    if (!result.saved) {
      buzz(NotificationFeedbackType.Error);
      showToast({ message: problemText(t, result.problem) });
    } else if (message) {
      buzz(NotificationFeedbackType.Success);
      const undo = async (): Promise<void> => {
        if (await save(result.undo)) showToast({ message: t('activity.done.undone') });
      };
      const action = result.undo.length > 0 ? { label: t('common.undo'), onPress: undo } : undefined;
      showToast({ message, action, secondAction: offer });
    }
    return result.saved;
  };

  function movedMessage(before: Activity, { destination, leaving, ownerId }: Relocation): string {
    const copied = leaving?.choice === 'continue';
    if (!destination) return t(copied ? 'activity.done.copiedToBacklog' : 'activity.done.toBacklog');
    const dates = datesOf(destination);
    if (copied) return t('activity.done.copied', { dates });
    if (!before.committedWeek) return t('activity.done.committed', { dates });
    if (ownerId === before.ownerId) return t('activity.done.moved', { dates });
    return t('activity.done.movedToOwner', { dates, owner: text().value('ownerId', ownerId) });
  }

  /** Settles the owner, and gives the function that writes the move. Null when the user names no owner. */
  async function prepare(activity: Activity, destination: Destination, lane: LaneChange): Promise<WriteMove | null> {
    const owner = (): string | null => ownerAfterMove(plan().setup, latest(activity), lane, userId);
    const mustAsk = destination !== null && owner() === null;
    const { title, companyId } = { ...latest(activity), ...lane };
    const chosen = mustAsk ? await askOwner(t, plan().setup, title, companyId) : null;
    if (mustAsk && !chosen) return null;
    return (leaving) => {
      const relocation = { destination, lane, leaving, ownerId: chosen ?? owner() };
      const now = latest(activity);
      return save(relocationDrafts(now, relocation), { message: movedMessage(now, relocation) });
    };
  }

  function choicesFor(activity: Activity, destination: Destination): LeaveChoice[] {
    const { today, thisWeek } = sync.state.getState();
    const me = memberOf(plan().setup, userId) as Member;
    return destination?.week === activity.committedWeek ? [] : leaveChoices(activity, me, today, thisWeek);
  }

  const moveTo: ActivityActions['moveTo'] = async (activity, destination, lane = {}) => {
    const write = await prepare(activity, destination, lane);
    if (!write) return false;
    const asked = latest(activity);
    const choices = choicesFor(asked, destination);
    if (choices.length === 0) return write();
    const choice = await askLeave(t, choices, { title: asked.title, week: text().week(asked.committedWeek as Week) });
    if (!choice) return false;

    // "Missed" must not overwrite the "complete" that somebody tapped meanwhile.
    const isOvertaken = (): boolean => {
      const now = latest(activity);
      const overtaken = now.committedWeek !== asked.committedWeek || !choicesFor(now, destination).includes(choice);
      if (overtaken) showToast({ message: t('activity.done.overtaken') });
      return overtaken;
    };
    if (isOvertaken()) return false;
    if (choice !== 'missed') return write(choice === 'continue' ? { choice, copyId: sync.newId() } : { choice });
    let moved = false;
    const accept = async (reason: Reason): Promise<boolean> =>
      isOvertaken() || (moved = await write({ choice, reason }));
    await askReason({ title: asked.title, given: null, accept });
    return moved;
  };

  const commitTo: ActivityActions['commitTo'] = (activity, week) => {
    const { today } = sync.state.getState();
    return moveTo(activity, suggestDestination(latest(activity), week, plan().setup.project, today));
  };

  const replanAction: ActivityActions['replanAction'] = (activity, week) => {
    const { thisWeek } = sync.state.getState();
    const target = replanWeek(week, thisWeek);
    const label = t(target === thisWeek ? 'activity.action.replanThis' : 'activity.action.replanNext');
    return { label, onPress: () => void commitTo(activity, target) };
  };

  return {
    save,
    moveTo,
    commitTo,
    replanAction,
    async duplicateTo(activity, destination, lane = {}) {
      const write = await prepare(activity, destination, lane);
      return write ? write({ choice: 'continue', copyId: sync.newId() }) : false;
    },
    markComplete: (activity, week) =>
      save([moves.complete(activity, week)], { message: t('activity.done.complete', { title: activity.title }) }),
    markIncomplete: (activity, week) =>
      askReason({
        title: latest(activity).title,
        given: promiseFor(latest(activity), week)?.reason ?? null,
        accept: (reason) =>
          save([moves.incomplete(activity, week, reason)], {
            message: t('activity.done.incomplete', { reason: t(`common.reason.${reason.category}`) }),
            offer: latest(activity).committedWeek === week ? replanAction(activity, week) : undefined,
          }),
      }),
    reopen: (activity, week) =>
      save([moves.reopen(activity, week)], { message: t('activity.done.reopened', { title: activity.title }) }),
  };
}

/** Keeps its identity until the language changes, and no change of the plan redraws its caller. */
export function useActivityActions(): ActivityActions {
  const { sync, userId } = useOpenProject();
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => createActions({ sync, userId }, t, format), [sync, userId, t, format]);
}
