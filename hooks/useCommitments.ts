import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { filterSize, NO_FILTER } from '@/models/plan/filters';
import { addWeeks } from '@/models/plan/weeks';
import {
  agendaOf,
  type AgendaSection,
  type AgendaView,
  commitmentKey,
  countNeedingReason,
  type Held,
  huddleOf,
  isShown,
  leftElsewhere,
  type LeftToMark,
  placeOf,
  type Scope,
  scopeOf,
  widestScope,
} from '@/models/ppc/commitments';
import { tally, type Tally } from '@/models/ppc/ppc';
import { type Commitment, commitmentsIn } from '@/models/plan/promises';

import { useBoardChoices } from './board/useBoardChoices';
import { useMe, usePlan, useProjectState, useProjectSync } from './useProject';

const PREFERENCES = { scope: 'commitmentsScope', view: 'commitmentsView' };
const NONE: Held = new Map();

function useScope(): Scope {
  const me = useMe();
  return useProjectState((state) => scopeOf(me, state.preferences[PREFERENCES.scope]));
}

/** The count on the tab: what My week would show under "Needs reason" with no filter. */
export function useNeedsReasonCount(): number {
  const member = useMe();
  const scope = useScope();
  return useProjectState(({ plan, thisWeek }) =>
    plan?.isWhole && member.role !== 'viewer' ? countNeedingReason(plan, { member, scope, thisWeek }) : 0,
  );
}

export interface Commitments {
  view: AgendaView;
  setView: (view: AgendaView) => void;
  /** The huddle is the whole site's, whatever was chosen for My week. */
  scope: Scope;
  setScope: (scope: Scope) => void;
  isFiltered: boolean;
  /** Shows all that the user can mark. */
  showAll: () => void;
  /** Null until the whole plan has been read. While `closingOut`, the tally is last week's. */
  agenda: { sections: AgendaSection[]; tally: Tally; closingOut: boolean; elsewhere: LeftToMark } | null;
  /** Keeps this row in its place, however it is marked, until the user leaves the screen. */
  hold: (commitment: Commitment) => void;
}

export function useCommitments(): Commitments {
  const sync = useProjectSync();
  const plan = usePlan((whole) => whole);
  const member = useMe();
  const { filter, choose } = useBoardChoices();
  const view = useProjectState(({ preferences }) => (preferences[PREFERENCES.view] === 'huddle' ? 'huddle' : 'week'));
  const chosenScope = useScope();
  const scope = view === 'huddle' ? 'everyone' : chosenScope;
  const today = useProjectState((state) => state.today);
  const thisWeek = useProjectState((state) => state.thisWeek);

  const [held, setHeld] = useState(NONE);
  const hold = useCallback((row: Commitment) => {
    const key = commitmentKey(row);
    setHeld((rows) => (rows.has(key) ? rows : new Map(rows).set(key, placeOf(row))));
  }, []);
  useFocusEffect(useCallback(() => () => setHeld(NONE), []));

  const agenda = useMemo(() => {
    if (!plan.isWhole) return null;
    const query = { member, scope, filter, setup: plan.setup, today, thisWeek };
    const sections = (view === 'huddle' ? huddleOf : agendaOf)(plan, query, held);
    const lastWeek = addWeeks(thisWeek, -1);
    // Rows that have just been marked keep their section, so the last tap shows the week's final figure.
    const closingOut = sections.some((section) => section.kind === 'needsReason' && section.week === lastWeek);
    const week = closingOut ? lastWeek : thisWeek;
    return {
      sections,
      closingOut,
      tally: tally(commitmentsIn(plan.week(week), week, thisWeek).filter((each) => isShown(each, query))),
      elsewhere: leftElsewhere(plan, query, sections),
    };
  }, [plan, member, view, scope, filter, today, thisWeek, held]);

  const setScope = (chosen: Scope): void => sync.setPreference(PREFERENCES.scope, chosen);
  return {
    ...{ view, scope, setScope, agenda, hold },
    setView: (chosen) => sync.setPreference(PREFERENCES.view, chosen),
    isFiltered: filterSize(filter) > 0,
    showAll() {
      choose('filter', NO_FILTER);
      // The huddle lists a task once, and My week each of its promises.
      sync.setPreference(PREFERENCES.view, 'week');
      setScope(widestScope(member));
    },
  };
}
