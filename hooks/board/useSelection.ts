import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import type { Lane } from '@/models/board/lanes';
import { cardsPicked, isSelectable, type Picked, toggled } from '@/models/board/selection';
import { canEditWorkOf, editableCompanies } from '@/models/plan/rights';
import type { Commitment } from '@/models/ppc/promises';
import type { Week } from '@/models/types';

import { useSelectionKeys } from './useSelectionKeys';

/** Null unless cards are being selected. A store, so that a tap redraws one lane. */
export type SelectedIds = StoreApi<{ ids: ReadonlySet<string> | null }>;

export interface Selection {
  /** False for someone who may change nothing. */
  available: boolean;
  active: boolean;
  selectedIds: SelectedIds;
  start(): void;
  end(): void;
  /** True when the tap that is being handled selects: while selecting, or with Shift. */
  takesTap(): boolean;
  /** The cards there that the user may select. */
  cardsIn(picked: Picked): Commitment[];
  toggle(picked: Picked): void;
}

export function useSelection(lanes: readonly Lane[], week: Week): Selection {
  const setup = useSetup();
  const me = useMe();
  const available = !useReadOnly() && editableCompanies(setup, me).length > 0;
  const [selectedIds] = useState((): SelectedIds => createStore(() => ({ ids: null })));
  const active = useStore(selectedIds, ({ ids }) => ids !== null);
  const start = useCallback(() => selectedIds.setState({ ids: new Set() }), [selectedIds]);
  const end = useCallback(() => selectedIds.setState({ ids: null }), [selectedIds]);
  const keys = useSelectionKeys(end);
  // A selection is of one week's cards.
  useEffect(end, [end, week, available]);

  const cardsIn = (picked: Picked): Commitment[] =>
    cardsPicked(lanes, picked).filter(
      (card) => isSelectable(card) && canEditWorkOf(setup, me, card.activity.companyId),
    );
  return {
    ...{ available, active, selectedIds, start, end, cardsIn },
    takesTap: () => active || (available && keys.isShiftClick()),
    toggle(picked) {
      const tapped = cardsIn(picked).map(({ activity }) => activity.id);
      selectedIds.setState(({ ids }) => ({ ids: toggled(ids ?? new Set(), tapped) }));
    },
  };
}
