import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import {
  agendaOf,
  type AgendaSection,
  countNeedingReason,
  isInScope,
  type Scope,
  scopeOf,
} from '@/models/ppc/commitments';
import { tally, type Tally } from '@/models/ppc/ppc';
import { commitmentsIn } from '@/models/ppc/promises';

import { useMe, usePlan, useProjectState, useProjectSync } from './useProject';

const PREFERENCE = 'commitmentsScope';
const NONE: ReadonlySet<string> = new Set();

function useScope(): Scope {
  const me = useMe();
  return useProjectState((state) => scopeOf(me, state.preferences[PREFERENCE]));
}

/** The count on the tab: what the list would show under "Needs reason". */
export function useNeedsReasonCount(): number {
  const member = useMe();
  const scope = useScope();
  return useProjectState(({ plan, thisWeek }) =>
    plan?.isWhole && member.role !== 'viewer' ? countNeedingReason(plan, { member, scope, thisWeek }) : 0,
  );
}

export interface Commitments {
  scope: Scope;
  setScope: (scope: Scope) => void;
  /** Null until the whole plan has been read. */
  agenda: { sections: AgendaSection[]; tally: Tally } | null;
  /** Keeps the row with this key in its place, though marked, until the user leaves the screen. */
  hold: (key: string) => void;
}

export function useCommitments(): Commitments {
  const sync = useProjectSync();
  const plan = usePlan((whole) => whole);
  const member = useMe();
  const scope = useScope();
  const today = useProjectState((state) => state.today);
  const thisWeek = useProjectState((state) => state.thisWeek);
  const [held, setHeld] = useState(NONE);
  const hold = useCallback((key: string) => setHeld((keys) => new Set(keys).add(key)), []);
  useFocusEffect(useCallback(() => () => setHeld(NONE), []));

  const agenda = useMemo(() => {
    if (!plan.isWhole) return null;
    const running = commitmentsIn(plan.week(thisWeek), thisWeek, thisWeek);
    return {
      sections: agendaOf(plan, { member, scope, today, thisWeek }, held),
      tally: tally(running.filter((commitment) => isInScope(commitment, scope, member))),
    };
  }, [plan, member, scope, today, thisWeek, held]);

  return { scope, setScope: (chosen) => sync.setPreference(PREFERENCE, chosen), agenda, hold };
}
