import type { Commitment } from '../ppc/promises';
import { isOnSite } from './columns';
import type { Lane } from './lanes';
import type { PackedCard } from './packRows';

/** No action on many cards applies to a withdrawn promise, or to work that is already done. */
export const isSelectable = ({ standing }: Commitment): boolean => standing !== 'withdrawn' && standing !== 'done';

/** What a tap names. */
export type Picked = { activityId: string } | { laneId: string } | { column: number; worked: boolean } | 'all';

export function cardsPicked(lanes: readonly Lane[], picked: Picked): Commitment[] {
  const isPicked = (card: PackedCard, lane: Lane): boolean => {
    if (picked === 'all') return true;
    if ('activityId' in picked) return card.commitment.activity.id === picked.activityId;
    return 'laneId' in picked ? lane.id === picked.laneId : isOnSite(card, picked.column, picked.worked);
  };
  return lanes.flatMap((lane) => lane.rows.flat().flatMap((card) => (isPicked(card, lane) ? [card.commitment] : [])));
}

/** Adds these, or takes them out when all of them are in already. */
export function toggled(selected: ReadonlySet<string>, ids: readonly string[]): Set<string> {
  if (!ids.every((id) => selected.has(id))) return new Set([...selected, ...ids]);
  const rest = new Set(selected);
  for (const id of ids) rest.delete(id);
  return rest;
}
