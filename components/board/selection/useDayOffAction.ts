import type { SelectionAction } from '@/components/board/selection/useSelectionActions';
import { useMe } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { isClosable } from '@/models/moves/daysOff';
import type { Days } from '@/models/plan/days';
import { isPlanner } from '@/models/plan/rights';

import { useWaitingActions } from '@/components/waiting/useWaitingActions';

/** For the days whose heads a planner has tapped: "No work", or "Reopen" once all of them are off. */
export function useDayOffAction(days: Days): SelectionAction | false {
  const { t, setup, thisWeek } = useWording();
  const actions = useWaitingActions();
  const { project } = setup;
  if (!isPlanner(useMe()) || days.length === 0 || !days.every((day) => isClosable(day, project, thisWeek)))
    return false;
  const open = days.filter((day) => !project.daysOff?.includes(day));
  return open.length > 0
    ? { label: t('waiting.dayOff.close'), icon: 'ban-outline', run: () => actions.closeDays(open) }
    : { label: t('waiting.dayOff.open'), icon: 'calendar-outline', run: () => actions.openDays(days) };
}
