import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useProjectState, useProjectSync } from '@/hooks/useProject';
import { type ServerAnswer, useServerAnswer } from '@/hooks/useServerAnswer';
import { fetchRoster, type Roster } from '@/services/api/calls';

/** Emails and open invites are for planners, so they are not in the plan. They are read after each sync while shown. */
export function useRoster(): ServerAnswer<Roster> {
  const { api } = useAccount();
  const { id } = useProjectSync();
  const ask = useCallback(() => fetchRoster(api, id), [api, id]);
  return useServerAnswer(
    useIsFocused() ? ask : null,
    useProjectState((state) => state.syncedAt),
  );
}
