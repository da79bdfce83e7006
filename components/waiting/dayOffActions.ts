import { runMoves } from '@/components/activity/actions/moving';
import { refuse, type Tools } from '@/components/activity/actions/tools';
import { sentences } from '@/components/activity/moveText';
import { choose } from '@/components/ui';
import { closeDay, isClosable, openDay, pushesOff } from '@/models/moves/daysOff';
import { planMoves } from '@/models/moves/planMoves';
import type { Days } from '@/models/plan/days';
import type { Plan } from '@/services/sync/types';

export interface DayOffActions {
  /** "No work". It offers to push what lies on those days, in the same edit. */
  closeDays(days: Days): Promise<boolean>;
  openDays(days: Days): Promise<boolean>;
}

export function dayOffActions(tools: Tools): DayOffActions {
  const { t, format, sync, save, context } = tools;
  const plan = (): Plan => sync.state.getState().plan as Plan;

  async function close(days: Days): Promise<boolean> {
    const { project } = plan().setup;
    const isAllowed = days.every((day) => isClosable(day, project, context().thisWeek));
    // A part of the plan cannot tell what lies on a day.
    if (!isAllowed || !plan().isWhole) {
      refuse(t(isAllowed ? 'waiting.dayOff.stillReading' : 'activity.problem.day_closed'));
      return false;
    }
    const dates = days.length === 1 ? format.day(days[0]) : format.days(days);
    const closing = {
      drafts: days.map((day) => closeDay(project, day)),
      message: t('waiting.dayOff.closed', { dates }),
    };
    const closeOnly = (): Promise<boolean> => save(closing.drafts, { message: closing.message });

    const pushes = pushesOff(days, plan().backlog(), context());
    const { moved } = planMoves(pushes, {}, context());
    if (pushes.length === 0) return closeOnly();
    const misses = moved.filter(({ missed }) => missed).length;
    const stuck = pushes.length - moved.length;
    const choice = await choose({
      title: t('waiting.dayOff.question', { dates }),
      message: sentences([
        t('waiting.dayOff.work', { count: pushes.length }),
        stuck > 0 && t('waiting.dayOff.stuck', { count: stuck }),
        misses > 0 ? t('waiting.dayOff.misses', { count: misses }) : t('waiting.dayOff.noMisses'),
      ]),
      options: [
        ...(moved.length > 0 ? [{ value: 'push', label: t('waiting.dayOff.push'), variant: 'primary' } as const] : []),
        { value: 'leave', label: t('waiting.dayOff.leave'), variant: 'secondary' },
      ],
    });
    if (choice !== 'push') return choice === 'leave' && closeOnly();
    // Work may have been planned or marked while the question was open.
    return runMoves(tools, 'pushed', pushesOff(days, plan().backlog(), context()), { first: closing });
  }

  return {
    closeDays: close,
    openDays: (days) =>
      save(
        days.map((day) => openDay(plan().setup.project, day)),
        {
          message: t('waiting.dayOff.opened', { dates: format.days(days) }),
        },
      ),
  };
}
