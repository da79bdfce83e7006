import { useMemo } from 'react';

import { useProjectState, useSetup } from '@/hooks/useProject';
import type { Day, Week } from '@/models/types';
import { daysOf, isWeek } from '@/models/plan/weeks';
import { isWorkingDay } from '@/models/plan/workingDays';

export interface ShownWeek {
  week: Week;
  thisWeek: Week;
  today: Day;
  days: readonly Day[];
  /** For each day, whether it is a working day. */
  worked: boolean[];
  /** -1 in any week but this one. */
  todayColumn: number;
}

/** `asked` comes from the address, so it may be anything. Without a week there, the board follows the calendar. */
export function useShownWeek(asked: string | undefined): ShownWeek {
  const calendar = useSetup().project;
  const today = useProjectState((state) => state.today);
  const thisWeek = useProjectState((state) => state.thisWeek);
  const week = asked && isWeek(asked) ? asked : thisWeek;
  return useMemo(() => {
    const days = daysOf(week, calendar);
    const worked = days.map((day) => isWorkingDay(day, calendar));
    return { week, thisWeek, today, days, worked, todayColumn: days.indexOf(today) };
  }, [week, thisWeek, calendar, today]);
}
