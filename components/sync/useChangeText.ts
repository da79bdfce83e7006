import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { usePlan, useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { isCommand } from '@/models/changes/conflicts';
import { setsWeek, writesOutcome } from '@/models/changes/steps/step';
import { daysIn } from '@/models/plan/days';
import { labelOf } from '@/models/plan/kinds';
import { setupRowOf } from '@/models/changes/applySetupChange';
import type { ActivitySet, Change } from '@/models/types';
import type { Plan } from '@/services/sync/types';

export interface ChangeText {
  /** What was changed: an activity's title, or "Company: Concrete". */
  subject: string;
  /** What was done to it. */
  action: string;
}

const nameInPlan = (change: Change, plan: Plan): string | undefined =>
  labelOf(change.kind, change.kind === 'activity' ? plan.activity(change.targetId) : setupRowOf(plan.setup, change));

const withoutBlanks = (set: object): object =>
  Object.fromEntries(Object.entries(set).filter(([, value]) => value !== null));

/** Words a queued change. `inFull` adds what a new thing was given, and a reason's note. */
export function useChangeText(): (change: Change, inFull: boolean) => ChangeText {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const plan = usePlan((whole) => whole);
  const queue = useProjectState((state) => state.queue);
  const firstFor = (targetId: string): Change | undefined =>
    queue.find((item) => item.change.targetId === targetId)?.change;

  const fields = (set: object): string[] =>
    Object.entries(set).map(([field, value]) => `${text.name(field)}: ${text.value(field, value)}`);

  function activityActions({ set, reason }: Change<'activity'>, isNew: boolean, inFull: boolean): string[] {
    const { status, committedWeek, plannedStart, plannedFinish, days, ...written }: ActivitySet = set;
    const others = Object.fromEntries(Object.entries(written).filter(([field]) => !isCommand(field)));
    const details = isNew && !inFull ? [] : fields(isNew ? withoutBlanks(others) : others);
    const rest = inFull && reason?.note ? [...details, ...fields({ reasonNote: reason.note })] : details;
    const withReason = (said: string): string => (reason ? `${said}: ${text.value('reason', reason.category)}` : said);
    if (committedWeek) {
      const promised = daysIn(days ?? [], committedWeek, plan.setup.project);
      if (promised.length > 0 || !days?.length) {
        const dates = format.days(promised) || text.week(committedWeek);
        return [withReason(t('sync.change.committed', { dates })), ...rest];
      }
    } else if (setsWeek(set)) return [withReason(t('sync.change.toBacklog')), ...(inFull ? rest : [])];
    if (writesOutcome(set)) {
      const outcome = t(`sync.change.${status === 'complete' || status === 'incomplete' ? status : 'reopened'}`);
      return [withReason(set.allDone ? t('activity.action.allDone') : outcome), ...rest];
    }
    if (set.cutShort && !days) return [withReason(text.name('cutShort')), ...rest];
    const dates = days ? format.days(days) : plannedStart && format.range(plannedStart, plannedFinish ?? plannedStart);
    if (dates === undefined || (isNew && !(inFull && dates))) return rest;
    return [...(dates ? [withReason(t('sync.change.moved', { dates }))] : fields({ days: null })), ...rest];
  }

  function actions(change: Change, inFull: boolean): string[] {
    if (change.undoes) return [t('sync.change.undone')];
    if ('deleted' in change.set) return [t(change.set.deleted ? 'sync.change.deleted' : 'sync.change.restored')];
    const isFirst = !change.rev && change.kind !== 'project' && firstFor(change.targetId)?.id === change.id;
    const isNew = change.creates ?? isFirst;
    const added = isNew ? [t('sync.change.created')] : [];
    if (change.kind === 'activity') return [...added, ...activityActions(change, isNew, inFull)];
    return [...added, ...(isNew && !inFull ? [] : fields(change.set))];
  }

  return (change, inFull) => {
    // Something whose creation was refused is not in the plan, so its name comes from the queue.
    const name = nameInPlan(change, plan) ?? labelOf(change.kind, (firstFor(change.targetId) ?? change).set);
    const kind = t(`sync.change.kind.${change.kind}`);
    const subject = name && change.kind !== 'activity' ? `${kind}: ${name}` : (name ?? kind);
    return { subject, action: actions(change, inFull).join(' · ') };
  };
}
