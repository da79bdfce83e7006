import { useMemo } from 'react';

import { useProjectState, useProjectSync, useSetup } from '@/hooks/useProject';
import { readFilter } from '@/models/board/choices';
import type { Grouping } from '@/models/board/lanes';
import { type Filter, withoutDeleted } from '@/models/plan/filters';

interface Choices {
  filter: Filter;
  grouping: Grouping;
  oneLine: boolean;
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
  const oneLine = useProjectState(({ preferences }) => preferences.oneLine === true);
  const filter = useMemo(() => withoutDeleted(readFilter(storedFilter), setup), [storedFilter, setup]);
  return useMemo(
    () => ({ filter, grouping, oneLine, choose: (name, value) => sync.setPreference(name, value) }),
    [filter, grouping, oneLine, sync],
  );
}
