import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import type { Lane } from '@/models/board/lanes';
import { type Picked, type Picks, picksIn, toggled, withoutPicks } from '@/models/board/selection';
import { canEditWorkOf, canMark, editableCompanies } from '@/models/plan/rights';
import type { Day, Week } from '@/models/types';

import { useSelectionKeys } from './useSelectionKeys';

interface SelectionState {
  /** Null unless work is being selected. */
  picks: Picks | null;
  /** The days whose heads have been tapped, in order. */
  days: readonly Day[];
}

/** A store, so that a tap redraws one lane. */
export type SelectionStore = StoreApi<SelectionState>;

export interface Selection {
  /** False for someone who may change nothing. */
  available: boolean;
  active: boolean;
  store: SelectionStore;
  start(): void;
  end(): void;
  /** True when the tap that is being handled selects: while selecting, or with Shift. */
  takesTap(): boolean;
  /** What the user may select there. */
  picksAt(picked: Picked): Picks;
  toggle(tapped: Picks): void;
  toggleDay(day: Day): void;
}

const NOTHING: Picks = new Map();

export function useSelection(lanes: readonly Lane[], week: Week, span: number): Selection {
  const setup = useSetup();
  const me = useMe();
  const available = !useReadOnly() && editableCompanies(setup, me).length > 0;
  const [store] = useState(() => createStore<SelectionState>(() => ({ picks: null, days: [] })));
  const active = useStore(store, ({ picks }) => picks !== null);
  const start = useCallback(() => store.setState({ picks: NOTHING, days: [] }), [store]);
  const end = useCallback(() => store.setState(store.getInitialState()), [store]);
  const keys = useSelectionKeys(end);
  // Nothing stays selected out of sight.
  useEffect(end, [end, week, span, available]);

  const picksAt = (picked: Picked): Picks =>
    picksIn(lanes, picked, ({ activity }, { card }) =>
      card ? canMark(setup, me, card.promise) : canEditWorkOf(setup, me, activity.companyId),
    );
  return {
    ...{ available, active, store, start, end, picksAt },
    takesTap: () => active || (available && keys.isShiftClick()),
    toggle: (tapped) => store.setState(({ picks }) => ({ picks: toggled(picks ?? NOTHING, tapped) })),
    toggleDay(day) {
      const { picks, days } = store.getState();
      const others = days.filter((each) => each !== day);
      const isNew = others.length === days.length;
      const tapped = picksAt({ day });
      const staying = others.flatMap((each) => [...picksAt({ day: each })].filter(([id]) => picks?.has(id)));
      store.setState({
        days: isNew ? [...days, day].sort() : others,
        picks: new Map([...withoutPicks(picks ?? NOTHING, tapped), ...(isNew ? tapped : []), ...staying]),
      });
    },
  };
}
