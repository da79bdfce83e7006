import { useMemo } from 'react';

import { useProjectState, useSetup } from '@/hooks/useProject';
import { daysOfWeeks } from '@/models/board/bars';
import { readSpan } from '@/models/board/choices';
import { addWeeks, isWeek } from '@/models/plan/weeks';
import type { Day, Week } from '@/models/types';

export interface ShownWeek {
  /** The first of `weeks`. */
  week: Week;
  weeks: readonly Week[];
  thisWeek: Week;
  today: Day;
  /** Of all those weeks. */
  days: readonly Day[];
  /** -1 when today is not among them. */
  todayColumn: number;
}

/** `asked` comes from the address, so it may be anything. Without a week there, the board follows the calendar. */
export function useShownWeek(asked: string | undefined): ShownWeek {
  const calendar = useSetup().project;
  const today = useProjectState((state) => state.today);
  const thisWeek = useProjectState((state) => state.thisWeek);
  const span = useProjectState(({ preferences }) => readSpan(preferences.span));
  const week = asked && isWeek(asked) ? asked : thisWeek;
  return useMemo(() => {
    const weeks = Array.from({ length: span }, (_, index) => addWeeks(week, index));
    const days = daysOfWeeks(weeks, calendar);
    return { week, weeks, thisWeek, today, days, todayColumn: days.indexOf(today) };
  }, [week, span, thisWeek, calendar, today]);
}
