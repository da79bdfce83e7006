import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { TFunction } from 'i18next';

import { type Action, showToast } from '@/components/ui';
import { fieldText, type FieldText } from '@/hooks/useFieldText';
import type { Format } from '@/hooks/useFormat';
import { problemText } from '@/hooks/useProblemText';
import type { OpenProject } from '@/hooks/useProject';
import type { Task } from '@/models/moves/moveDays';
import type { MoveContext } from '@/models/moves/moveTypes';
import { memberOf } from '@/models/plan/setup';
import type { Activity, Draft, Member, Week } from '@/models/types';
import type { ProjectSync } from '@/services/sync/contracts';
import type { Plan } from '@/services/sync/types';

export interface SaveOptions {
  /** A function is called once the change is part of the plan, so that it can tell what came of it. */
  message?: string | (() => string);
  /** A second button for the toast, asked for once the change is part of the plan. */
  offer?: (undo: readonly Draft[]) => Action | undefined;
  /** The Undo of an earlier edit that this one completes. Its own Undo then takes back both. */
  joins?: readonly Draft[];
}

/** Says why when refused. With a `message`, toasts it with Undo. */
export type Save = (drafts: readonly Draft[], options?: SaveOptions) => Promise<boolean>;

/** What the actions share. The plan is read afresh at every step, since it goes on changing while a question is open. */
export interface Tools {
  sync: ProjectSync;
  t: TFunction;
  format: Format;
  text(): FieldText;
  context(): MoveContext;
  latest(activity: Activity): Activity;
  /** The activity as it stands now, seen from that week's card. */
  task(activity: Activity, week: Week | null): Task;
  save: Save;
}

// A device without a haptic engine rejects, which must not fail the edit.
export const buzz = (type: NotificationFeedbackType): void => void notificationAsync(type).catch(() => {});

export function refuse(message: string): void {
  buzz(NotificationFeedbackType.Error);
  showToast({ message });
}

export function createTools({ sync, userId }: OpenProject, t: TFunction, format: Format): Tools {
  const plan = (): Plan => sync.state.getState().plan as Plan;
  const latest: Tools['latest'] = (activity) => plan().activity(activity.id) ?? activity;

  const save: Save = async (drafts, { message, offer, joins } = {}) => {
    if (drafts.length === 0) return true;
    const words = typeof message === 'string' ? () => message : message;
    const result = await sync.edit(drafts, words, joins);
    if (!result.saved) {
      refuse(problemText(t, result.problem));
    } else if (words) {
      buzz(NotificationFeedbackType.Success);
      const undo = async (): Promise<void> => {
        if (await save(result.undo)) showToast({ message: t('activity.done.undone') });
      };
      const action = result.undo.length > 0 ? { label: t('common.undo'), onPress: undo } : undefined;
      showToast({ message: words(), action, secondAction: offer?.(result.undo) });
    }
    return result.saved;
  };

  return {
    ...{ sync, t, format, save, latest },
    text: () => fieldText(t, format, plan().setup),
    task(activity, week) {
      const { today, thisWeek } = sync.state.getState();
      return { activity: latest(activity), week, today, thisWeek, calendar: plan().setup.project };
    },
    context() {
      const { today, thisWeek } = sync.state.getState();
      const me = memberOf(plan().setup, userId) as Member;
      return { plan: plan(), me, today, thisWeek, now: sync.now(), newId: () => sync.newId() };
    },
  };
}
