import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { usePlan, useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { isMove, writesOutcome } from '@/models/changes/applyChange';
import { rowOf } from '@/models/plan/setup';
import type { ActivitySet, Change } from '@/models/types';
import type { Plan } from '@/services/sync/types';

export interface ChangeText {
  /** What was changed: an activity's title, or "Company: Concrete". */
  subject: string;
  /** What was done to it. */
  action: string;
}

function nameInPlan({ kind, targetId }: Change, plan: Plan): string | undefined {
  const { setup } = plan;
  if (kind === 'activity') return plan.activity(targetId)?.title;
  if (kind === 'workBreakdown') return rowOf(setup.workBreakdowns, targetId)?.code;
  if (kind === 'project') return setup.project.name;
  return rowOf<{ id: string; name: string }>(kind === 'company' ? setup.companies : setup.locations, targetId)?.name;
}

function nameGiven({ set }: Change): string | undefined {
  const { code, title, name } = set as Record<string, string | undefined>;
  return code ?? title ?? name;
}

/** Words a queued change. */
export function useChangeText(): (change: Change) => ChangeText {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const plan = usePlan((whole) => whole);
  const queue = useProjectState((state) => state.queue);
  const firstFor = (targetId: string): Change | undefined =>
    queue.find((item) => item.change.targetId === targetId)?.change;

  const fields = (set: object): string[] =>
    Object.entries(set).map(([field, value]) => `${text.name(field)}: ${text.value(field, value)}`);

  function activityActions({ set, reason }: Change<'activity'>, isNew: boolean): string[] {
    const { status, committedWeek, plannedStart, plannedFinish, ...others }: ActivitySet = set;
    const dates = plannedStart && plannedFinish ? format.range(plannedStart, plannedFinish) : null;
    const rest = isNew ? [] : fields(others);
    if (isMove(set)) {
      return committedWeek ? [t('sync.change.committed', { dates }), ...rest] : [t('sync.change.toBacklog')];
    }
    if (writesOutcome(set)) {
      const outcome = t(`sync.change.${status === 'complete' || status === 'incomplete' ? status : 'reopened'}`);
      return [reason ? `${outcome}: ${text.value('reason', reason.category)}` : outcome, ...rest];
    }
    if (plannedStart === undefined || isNew) return rest;
    return [...(dates ? [t('sync.change.moved', { dates })] : fields({ plannedStart, plannedFinish })), ...rest];
  }

  function actions(change: Change): string[] {
    if ('deleted' in change.set) return [t(change.set.deleted ? 'sync.change.deleted' : 'sync.change.restored')];
    const isNew = !change.rev && change.kind !== 'project' && firstFor(change.targetId)?.id === change.id;
    const added = isNew ? [t('sync.change.created')] : [];
    if (change.kind === 'activity') return [...added, ...activityActions(change, isNew)];
    return isNew ? added : fields(change.set);
  }

  return (change) => {
    // Something whose creation was refused is not in the plan, so its name comes from the queue.
    const name = nameInPlan(change, plan) ?? nameGiven(firstFor(change.targetId) ?? change);
    const kind = t(`sync.change.kind.${change.kind}`);
    const subject = name && change.kind !== 'activity' ? `${kind}: ${name}` : (name ?? kind);
    return { subject, action: actions(change).join(' · ') };
  };
}
