import { confirm } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState, useProjectSync, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { previewNewStart } from '@/models/plan/newStartPreview';
import type { Plan, ProjectState } from '@/services/sync/types';

const WEEK_NAMES = ['thisWeek', 'nextWeek', 'weekAfter'] as const;

interface WeekStart {
  /** The day last asked for. It is in force only once the server has accepted it. */
  day: number;
  isWaiting: boolean;
  /** The next weeks under that day, a line each. */
  preview(day: number): string;
  /** Asks only when there are promises to think of. */
  confirmChange(day: number): Promise<boolean>;
}

const queuedStartDay = ({ queue }: ProjectState): number | undefined =>
  queue
    .flatMap(({ change, state }) =>
      state === 'pending' && change.kind === 'project' ? (change.set.weekStartDay ?? []) : [],
    )
    .at(-1);

export function useWeekStart(): WeekStart {
  const { t } = useTranslation();
  const format = useFormat();
  const sync = useProjectSync();
  const { project } = useSetup();
  const day = useProjectState(queuedStartDay) ?? project.weekStartDay;
  const promisedWeeks = (): readonly string[] => (sync.state.getState().plan as Plan).weeks();

  function preview(chosen: number): string {
    const { today } = sync.state.getState();
    const { atOnce, weeks } = previewNewStart(project, chosen, { today, promisedWeeks: promisedWeeks() });
    const lines = weeks.map(({ first, last, days }, index) =>
      t('activity.calendar.week', {
        name: t(`activity.calendar.${WEEK_NAMES[index]}`),
        first: format.day(first),
        last: format.day(last),
        count: days,
      }),
    );
    return [t(atOnce ? 'activity.calendar.atOnce' : 'activity.calendar.begunWeeksStay'), ...lines].join('\n');
  }

  return {
    day,
    isWaiting: day !== project.weekStartDay,
    preview,
    confirmChange: async (chosen) =>
      promisedWeeks().length === 0 ||
      confirm({
        title: t('activity.calendar.startOn', { day: format.weekday(chosen) }),
        message: `${preview(chosen)}\n\n${t('activity.calendar.promisesFollow')}`,
        confirmLabel: t('activity.calendar.change'),
      }),
  };
}
