import { useMemo } from 'react';

import { createTools, type Tools } from '@/components/activity/actions/tools';
import { nameOf, sentences, skippedText } from '@/components/activity/moveText';
import { useFormat } from '@/hooks/useFormat';
import { useOpenProject } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { canEditWorkOf } from '@/models/plan/rights';
import type { Activity, Constraint, Draft, ReasonCategory, SetByKind } from '@/models/types';
import { openConstraintNamed } from '@/models/waiting/choices';
import { waitsFor } from '@/models/waiting/links';
import { attach, detach } from '@/models/changes/drafts';

import { dayOffActions, type DayOffActions } from './dayOffActions';

/** A constraint, or a task that is followed. */
interface Awaited {
  id: string;
  name: string;
}

/** Each resolves to true once the change is stored, and toasts it with one Undo. */
export interface WaitingActions extends DayOffActions {
  waitFor(activities: readonly Activity[], awaited: Awaited): Promise<boolean>;
  stopWaiting(activity: Activity, awaited: Awaited): Promise<boolean>;
  /** Makes a constraint for these tasks, unless an open one has that name. */
  raise(activities: readonly Activity[], name: string, category: ReasonCategory): Promise<boolean>;
  setCleared(constraint: Constraint, cleared: boolean): Promise<boolean>;
  remove(constraint: Constraint): Promise<boolean>;
}

const constraintDraft = (targetId: string, set: SetByKind['constraint']): Draft => ({
  kind: 'constraint',
  targetId,
  set,
});

function waitingActions(tools: Tools): WaitingActions {
  const { t, save, context, latest } = tools;

  function link(activities: readonly Activity[], { id, name }: Awaited, first: Draft[] = []): Promise<boolean> {
    const { plan, me } = context();
    const own = activities.map(latest).filter((each) => !each.deleted && canEditWorkOf(plan.setup, me, each.companyId));
    const said = t('waiting.done.waits', { count: own.length, title: nameOf(t, own), name });
    const links = own.filter((each) => !waitsFor(each, id)).map((each) => attach(each, id));
    return save([...first, ...links], { message: sentences([said, skippedText(t, activities.length - own.length)]) });
  }

  return {
    ...dayOffActions(tools),
    waitFor: link,
    stopWaiting: (activity, { id, name }) =>
      save([detach(activity, id)], { message: t('waiting.done.stopped', { title: activity.title, name }) }),
    raise(activities, name, category) {
      const known = openConstraintNamed(name, context().plan.setup);
      if (known) return link(activities, known);
      const id = context().newId();
      return link(activities, { id, name }, [constraintDraft(id, { name, category })]);
    },
    setCleared: ({ id, name }, cleared) =>
      save([constraintDraft(id, { cleared })], {
        message: t(`waiting.done.${cleared ? 'cleared' : 'reopened'}`, { name }),
      }),
    remove: ({ id, name }) =>
      save([constraintDraft(id, { deleted: true })], { message: t('activity.done.deleted', { title: name }) }),
  };
}

export function useWaitingActions(): WaitingActions {
  const { sync, userId } = useOpenProject();
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => waitingActions(createTools({ sync, userId }, t, format)), [sync, userId, t, format]);
}
