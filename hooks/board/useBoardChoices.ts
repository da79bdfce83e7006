import { useMemo } from 'react';

import { useProjectState, useProjectSync, useSetup } from '@/hooks/useProject';
import { type BoardSpan, readFilter, readSpan } from '@/models/board/choices';
import type { Grouping } from '@/models/board/bars';
import { type Filter, withoutDeleted } from '@/models/plan/filters';

interface Choices {
  filter: Filter;
  grouping: Grouping;
  span: BoardSpan;
  oneLine: boolean;
  /** Days off are shown even while they hold no work. */
  daysOff: boolean;
  /** Whether the backlog is open beside the board. Null until the user has chosen. */
  trayOpen: boolean | null;
}

export interface BoardChoices extends Choices {
  choose<Name extends keyof Choices>(name: Name, value: Choices[Name]): void;
}

/** How the board is shown. Kept per project on this device. */
export function useBoardChoices(): BoardChoices {
  const sync = useProjectSync();
  const setup = useSetup();
  const storedFilter = useProjectState(({ preferences }) => preferences.filter);
  const grouping = useProjectState(({ preferences }) => (preferences.grouping === 'location' ? 'location' : 'company'));
  const span = useProjectState(({ preferences }) => readSpan(preferences.span));
  const oneLine = useProjectState(({ preferences }) => preferences.oneLine === true);
  const daysOff = useProjectState(({ preferences }) => preferences.daysOff === true);
  const trayOpen = useProjectState(({ preferences: { trayOpen: open } }) => (typeof open === 'boolean' ? open : null));
  const filter = useMemo(() => withoutDeleted(readFilter(storedFilter), setup), [storedFilter, setup]);
  return useMemo(
    () => ({
      filter,
      grouping,
      span,
      oneLine,
      daysOff,
      trayOpen,
      choose: (name, value) => sync.setPreference(name, value),
    }),
    [filter, grouping, span, oneLine, daysOff, trayOpen, sync],
  );
}
